"""Two-ranked spikes and racemes, and the cylindrical spike-like panicles of grasses."""

from typing import Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, as_array, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    ORIGIN,
    compute_directions,
    place,
    stretch,
)
from florula_content.drawings.flowers.spikelet import get_spikelet
from florula_content.drawings.organs import DrawingRecord, Inflorescence
from florula_content.drawings.traits import Traits

CYLINDER_PROFILES = {
    "blunt": (0.8, 1, 1, 1, 1, 0.75),
    "tapering": (0.4, 0.9, 1, 0.85, 0.55, 0.2),
    "ovoid": (0.5, 0.95, 1, 0.85, 0.4),
}


class GrassSpike(Inflorescence):
    type: str = "grass_spike"
    length: float = Field(default=300, gt=0)
    spikelet_size: float = Field(default=44, gt=0)
    spikelet_count: int = Field(default=14, ge=2, le=80)
    spikelet_angle: float = Field(default=20, ge=0, le=90)
    pedicel_ratio: float = Field(default=0.0, ge=0, le=3)
    nod: float = Field(default=6, ge=0, le=160)
    is_secund: bool = False
    is_broadside: bool = False  # the flat side of a spikelet faces the rachis
    has_pendent_spikelets: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("grass_inflorescence", "spike", "raceme")

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        size, lean = self.spikelet_size * scale**0.7, -1 if variant % 2 else 1
        count = max(2, round(self.spikelet_count * min(scale, 1) ** 0.5))
        axis_length = self.length * scale - size * 0.7
        axis = trace_arcs(ORIGIN, 0, axis_length, self.nod * lean, count + 1)[0]
        sides = np.full(count, lean) if self.is_secund else alternate_signs(count)
        axis[1:, 0] += sides * size * 0.04
        divergences = sides * self.spikelet_angle * np.append(np.ones(count - 1), 0.2)
        headings = get_headings(axis, np.linspace(0, 1, count + 1))[1:] + divergences
        turns = (lean * 165 - headings) * self.has_pendent_spikelets
        pedicels = trace_arcs(axis[1:], headings, size * self.pedicel_ratio + 1, turns, 6)
        spikelet = stretch(plant.flower.build(plant, size), x=0.62 if self.is_broadside else 1)
        positions = pedicels[:, -1] + stack_points(
            sides * size * 0.06 * self.is_broadside, 0, np.linspace(12, 3, count)
        )
        return (
            build_tube(axis, (plant.stem.radius * 0.42 * max(scale, 1), 0.9), plant.stem_color)
            + build_lines(pedicels, deepen_color(plant.stem_color, 0.4))
            + place(
                spikelet,
                positions,
                pedicels[:, -1] - pedicels[:, -2],
                scale=np.interp(np.linspace(0, 1, count), (0, 0.3, 1), (0.9, 1, 0.88)),
            )
        )


class GrassCylinder(Inflorescence):
    type: str = "grass_cylinder"
    length: float = Field(default=200, gt=0)
    width: float = Field(default=24, gt=0)
    outline: Literal["blunt", "tapering", "ovoid"] = "blunt"
    spikelet_size: float = Field(default=13, gt=0)
    spikelet_angle: float = Field(default=35, ge=0, le=90)
    anther_count: int = Field(default=0, ge=0, le=120)
    is_secund: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("grass_inflorescence", "cylindrical")

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        random = plant.create_random("cylinder", variant)
        spikelet = get_spikelet(plant)
        length, width, size = (
            self.length * scale,
            self.width * scale**0.7,
            self.spikelet_size * scale**0.7,
        )
        profile = as_array(CYLINDER_PROFILES[self.outline])
        count = int(np.clip(length * width / size**2 * 4.2, 12, 170))
        levels = np.linspace(1, 0, count)
        across = np.cos(np.radians(np.arange(count) * GOLDEN_ANGLE))
        if self.is_secund:
            across = across * 0.6 + 0.5
        radii = np.interp(levels, np.linspace(0, 1, len(profile)), profile)
        positions = stack_points(
            across * radii * width * 0.3,
            levels * (length - size * 0.8),
            width * (1.3 - np.abs(across) * 0.4 - levels * 0.5),
        )
        directions = compute_directions(0, across * self.spikelet_angle * (0.4 + 0.6 * radii))
        model = build_tube(
            stack_points(0, np.linspace(0, length - size * 0.5, 8)),
            profile * width * (0.08 if self.is_secund else 0.22),
            deepen_color(spikelet.base_color, 0.4),
        )
        model += place(spikelet.build(plant, size), positions, directions)
        if self.anther_count and variant == 0:
            sides = alternate_signs(self.anther_count)
            starts = stack_points(
                sides * width * random.uniform(0.2, 0.9, len(sides)),
                random.uniform(0.35, 0.85, len(sides)) * length,
                width * 2,
            )
            model += place(
                build_lens(8 * scale, 3 * scale, spikelet.anther_color, ink=0.3),
                starts,
                compute_directions(0, sides * random.uniform(100, 170, len(sides))),
            )
        return model
