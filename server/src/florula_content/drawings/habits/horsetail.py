"""Horsetails: jointed stems with whorls of branches, and their cone-bearing shoots."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.curves import compute_tangents, sample_spline
from florula_content.drawings.engine.model import Array, Model, stack_points
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, UP, compute_directions, place
from florula_content.drawings.habits.roots import build_root_fibers
from florula_content.drawings.organs import DrawingRecord, Habit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

PALE_SHOOT_COLOR = "#dfc3a0"
PALE_SHEATH_COLOR = "#c2b088"
DARK_RHIZOME_COLOR = "#54402f"
# Position on the rhizome, heading and height of each green shoot.
HORSETAIL_SHOOTS = ((30, 1, 760), (-70, -6, 590), (120, 6, 480), (-20, -2, 680), (75, 4, 640))


class HorsetailHabit(Habit):
    insets: ClassVar[tuple[str, ...]] = ("horsetail_node", "horsetail_section")

    type: str = "horsetail"
    shoot_count: int = Field(default=1, ge=1, le=len(HORSETAIL_SHOOTS))
    node_count: int = Field(default=12, ge=4, le=24)
    branch_count: int = Field(default=10, ge=0, le=30)
    branch_length: float = Field(default=170, gt=0, le=300)
    branch_range: tuple[float, float] = (0.15, 0.88)
    branch_angle: float = Field(default=55, ge=10, le=100)
    branch_turn: float = Field(default=-25, ge=-70, le=100)
    branch_color: HexColor = "#5f9448"
    first_internode_ratio: float = Field(default=1.3, gt=0, le=2)  # of a branch, per sheath length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "horsetail")

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("horsetail")
        rhizome = sample_spline([(-190, -14, 20), (-70, -2, 20), (60, -4, 20), (180, -18, 20)], 12)
        model = build_tube(rhizome, 5, DARK_RHIZOME_COLOR) + build_root_fibers(
            rhizome[1::2].repeat(2, axis=0), 48, 45, random, 0.9
        )
        has_pale_shoot = plant.traits.is_typically("horsetail_cone", "pale_shoot")
        for index, (x, heading, height) in enumerate(HORSETAIL_SHOOTS[: self.shoot_count]):
            start = (x, -4, -30 * index)
            path = trace_arcs(start, heading, height, heading, self.node_count + 1)[0]
            model += self._build_jointed_stem(
                plant, path, plant.stem.radius, plant.stem_color
            ) + self._build_branches(plant, path, height / 760, random)
            if not has_pale_shoot and index % 2 == 0:
                model += place(plant.flower.build(plant, 56), path[-1] + FRONT * 9)
        if has_pale_shoot:
            model += place(self.build_fertile_shoot(plant, 96), (-160, -10, 90), (-0.06, 1, 0))
        return model

    def _build_jointed_stem(
        self, plant: DrawingRecord, path: Array, radius: float, color: Color, taper: float = 0.4
    ) -> Model:
        sheaths = place(
            plant.leaf.build(plant, radius * 3),
            path[1:-1],
            compute_tangents(path)[1:-1],
            scale=np.linspace(1, taper, len(path))[1:-1] * 1.08,
        )
        return build_tube(path, (radius, radius * taper), color, rib_count=8) + sheaths

    def build_fertile_shoot(
        self, plant: DrawingRecord, cone_length: float, internode_count: int = 5
    ) -> Model:
        is_pale = plant.traits.is_typically("horsetail_cone", "pale_shoot")
        path = trace_arcs(ORIGIN, 0, cone_length * 0.63 * internode_count, 4, internode_count + 1)[
            0
        ]
        if is_pale:
            plant = plant.model_copy(
                update={"leaf": plant.leaf.model_copy(update={"color": PALE_SHEATH_COLOR})}
            )
        stem = self._build_jointed_stem(
            plant, path, cone_length / 10.5, PALE_SHOOT_COLOR if is_pale else plant.stem_color, 0.8
        )
        return stem + place(
            plant.flower.build(plant, cone_length), path[-1] + stack_points(0, -3, 14)
        )

    def _build_branches(
        self, plant: DrawingRecord, path: Array, vigor: float, random: np.random.Generator
    ) -> Model:
        levels = np.linspace(0, 1, len(path))
        nodes = np.flatnonzero(
            (levels >= self.branch_range[0]) & (levels <= self.branch_range[1])
        ).repeat(self.branch_count)
        if not len(nodes):
            return []
        azimuths = (
            np.arange(len(nodes)) * 360 / self.branch_count
            + nodes * 17
            + random.normal(0, 5, len(nodes))
        )
        lengths = (
            self.branch_length
            * vigor
            * np.interp(levels[nodes], (0, 0.35, 1), (0.75, 1, 0.25))
            * random.uniform(0.85, 1.05, len(nodes))
        )
        arcs = trace_arcs(ORIGIN, self.branch_angle, lengths, self.branch_turn, 7)
        spokes = compute_directions(azimuths, 90)[:, None]
        branches = (
            path[nodes, None]
            + arcs[..., :1] * (spokes * (1, 1, 0.3) - UP * spokes[..., 2:] * 0.2)
            + arcs * UP
        )
        is_forked = plant.traits.is_typically("horsetail_branches", "branched")
        is_near = spokes[:, 0, 2] > 0
        model = build_lines(
            branches[is_near], deepen_color(self.branch_color, 0.15), 1.6 if is_forked else 2.3
        ) + build_lines(
            branches[~is_near], deepen_color(self.branch_color, -0.25), 1.5 if is_forked else 2
        )
        if is_forked:
            forks = branches[:, 1:6].reshape(-1, 3).repeat(2, axis=0)
            sides = np.sign(forks[:, 0] - path[nodes, 0].repeat(10))
            model += build_lines(
                trace_arcs(
                    forks,
                    sides * (105 + alternate_signs(len(forks)) * 36),
                    lengths.repeat(10) * 0.22,
                    sides * 40,
                    3,
                ),
                self.branch_color,
                opacity=0.85,
            )
        return model
