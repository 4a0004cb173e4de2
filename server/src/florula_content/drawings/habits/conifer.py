"""Conifers, shown as a branch with cones beside a silhouette."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.curves import interpolate_path, resample_path
from florula_content.drawings.engine.model import Array, Model
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, compute_directions, place
from florula_content.drawings.habits.silhouette import Crown, build_silhouette
from florula_content.drawings.leaves.needle import get_needle
from florula_content.drawings.organs import DrawingRecord, Habit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

BRANCH_LENGTH = 740


class ConiferHabit(Habit):
    insets: ClassVar[tuple[str, ...]] = ("sessile_fruit", "needle")

    type: str = "conifer"
    crown: Crown = "conical"
    bark_color: HexColor = "#7d6550"
    branch_count: int = Field(default=6, ge=0, le=14)
    branch_length: float = Field(default=250, gt=0, le=400)
    branch_angle: float = Field(default=50, ge=10, le=90)
    twig_count: int = Field(default=2, ge=0, le=8)  # on each branch
    is_opposite: bool = True
    cone_size: float = Field(default=150, gt=0, le=320)
    cone_count: int = Field(default=1, ge=1, le=24)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "conifer")

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("branch")
        needle = get_needle(plant)
        axis = trace_arcs((-35, 40, 0), 8, BRANCH_LENGTH - needle.length * 0.6, -12, 19)[0]
        index = np.arange(self.branch_count)
        levels = (index // 2 * 2 if self.is_opposite else index) / max(self.branch_count, 1)
        sides = -alternate_signs(self.branch_count)
        fractions = 0.27 + 0.65 * levels
        lengths = self.branch_length * (1 - 0.6 * levels) * random.uniform(0.9, 1.05, len(index))
        branches = trace_arcs(
            interpolate_path(axis, fractions) - FRONT * 14,
            get_headings(axis, fractions) + sides * self.branch_angle,
            lengths,
            -sides * 20,
        )
        shoots = [resample_path(axis[4:], 10), *branches]
        for branch, length in zip(branches, lengths, strict=True):
            count = round(self.twig_count * length / self.branch_length)
            forks = np.linspace(0.4, 0.72, count)
            shoots += list(
                trace_arcs(
                    interpolate_path(branch, forks) - FRONT * 14,
                    get_headings(branch, forks) + alternate_signs(count) * self.branch_angle * 0.85,
                    length * (1 - forks) * 0.75,
                    0,
                )
            )
        model = build_tube(axis[1:7], (6, 3.4), needle.shoot_color) + needle.build_shoots(
            plant, shoots, radius=3.2 if needle.length > 25 else 1.6
        )
        silhouette = build_silhouette(
            self.crown, 200, needle.color, self.bark_color, plant.create_random("crown")
        )
        return model + place(silhouette, (150, 20, 60)) + self._build_cones(plant, axis, branches)

    def _build_cones(self, plant: DrawingRecord, axis: Array, branches: Array) -> Model:
        cone = plant.fruit.build(plant, self.cone_size)
        index = np.arange(self.cone_count)
        if len(branches):
            starts = branches[index % len(branches), (4 + index // len(branches) * 3) % 9]
        else:
            starts = interpolate_path(axis, 0.5 + 0.1 * index)
        posture = plant.traits.get_typical("cone_posture", "hanging")
        heading = {"upright": 4, "spreading": 100}.get(posture, 172)
        return place(
            cone,
            starts + FRONT * 70,
            compute_directions(0, -alternate_signs(self.cone_count) * heading),
        )
