"""The anthela of rushes and club-rushes, whose side branches overtop the centre."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, compute_headings, trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, compute_directions, place
from florula_content.drawings.flowers.rush_flower import RushFlower
from florula_content.drawings.flowers.sedge_flower import build_glume
from florula_content.drawings.fruits.utricle import STIGMA_COLOR
from florula_content.drawings.habits.graminoid import get_grass_blade
from florula_content.drawings.organs import Defaults, DrawingRecord, Inflorescence
from florula_content.drawings.traits import Traits


class Anthela(Inflorescence):
    """A lateral anthela stands beside a bract that continues the stem."""

    type: str = "anthela"
    length: float = Field(default=200, gt=0)
    ray_count: int = Field(default=6, ge=1, le=24)
    ray_length: float = Field(default=120, gt=0)
    spread: float = Field(default=45, ge=0, le=170)
    droop: float = Field(default=0, ge=-60, le=120)
    fork_count: int = Field(default=3, ge=1, le=6)
    fork_depth: int = Field(default=1, ge=0, le=2)
    fork_angle: float = Field(default=35, ge=0, le=100)
    flowers_per_head: int = Field(default=1, ge=1, le=14)
    flower_size: float = Field(default=14, gt=0)
    is_lateral: bool = False
    bract_count: int = Field(default=1, ge=0, le=4)
    bract_length: float = Field(default=90, ge=0, le=400)
    bract_angle: float = Field(default=20, ge=0, le=100)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "rush")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        if traits.is_typically("rush_inflorescence", "lateral"):
            return {
                "is_lateral": True,
                "ray_length": 55,
                "ray_count": 10,
                "spread": 70,
                "flower_size": 10,
            }
        return {"flowers_per_head": 5} if traits.is_typically("rush_inflorescence", "heads") else {}

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        random = plant.create_random("anthela", variant)
        lean = -1 if variant % 2 else 1
        headings = (
            np.linspace(-self.spread, self.spread, self.ray_count) * (self.ray_count > 1)
            + 70 * lean * self.is_lateral
        )
        lengths = self.ray_length * scale * random.permutation(np.linspace(1, 0.35, self.ray_count))
        paths = trace_arcs(FRONT * 8, headings, lengths, np.sign(headings) * self.droop, 6)
        color = deepen_color(mix_colors(plant.stem_color, STIGMA_COLOR, 0.3), 0.4)
        model = build_lines(paths, color, 1.4 * max(scale, 1))
        ends = [paths[:, -2:]]
        for _ in range(self.fork_depth):
            steps = (paths[:, -1] - paths[:, -2]).repeat(self.fork_count, axis=0)
            headings = (
                compute_headings(steps)
                + np.resize(np.linspace(-1, 1, self.fork_count), len(steps)) * self.fork_angle
                + random.normal(0, 8, len(steps))
            )
            lengths = lengths.repeat(self.fork_count) * random.uniform(0.25, 0.6, len(steps))
            paths = trace_arcs(
                paths[:, -1].repeat(self.fork_count, axis=0),
                headings,
                lengths,
                np.sign(headings) * self.droop * 0.5,
                3,
            )
            model += build_lines(paths, color)
            ends.append(paths[:, -2:])
        tips = np.concatenate(ends)
        head = self._build_head(plant, self.flower_size * (scale if scale > 1 else scale**0.3))
        return (
            model
            + place(
                head,
                tips[:, 1] + FRONT * random.uniform(2, 9, (len(tips), 1)),
                tips[:, 1] - tips[:, 0],
            )
            + self._build_bracts(plant, scale)
        )

    def _build_head(self, plant: DrawingRecord, size: float) -> Model:
        flower = (
            plant.flower.build(plant, size)
            if isinstance(plant.flower, RushFlower)
            else build_glume(plant, size)
        )
        offsets = np.linspace(-1, 1, self.flowers_per_head) * min(
            16 * (self.flowers_per_head - 1), 150
        )
        index = np.arange(self.flowers_per_head)
        return place(
            flower,
            stack_points(0, index % 3 * size * 0.15, index % 3),
            compute_directions(0, offsets),
            scale=1 - index % 2 * 0.2,
        )

    def _build_bracts(self, plant: DrawingRecord, scale: float) -> Model:
        if self.is_lateral:
            return build_tube(
                stack_points(0, np.linspace(0, self.length * scale, 6)),
                (plant.stem.radius * 0.44 * max(scale, 1), 0.3),
                plant.stem_color,
            )
        sides = -alternate_signs(self.bract_count)
        paths = trace_arcs(
            ORIGIN,
            sides * self.bract_angle * (1 + np.arange(self.bract_count) // 2),
            self.bract_length * scale * 0.78 ** np.arange(self.bract_count),
            sides * 22,
        )
        return get_grass_blade(plant).build_blades(plant, paths, 0.7 * max(scale, 1))
