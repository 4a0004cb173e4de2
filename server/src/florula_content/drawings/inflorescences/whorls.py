"""Tiers of flowers in the axils of paired bracts or leaves."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place, warp
from florula_content.drawings.habits.foliage import build_stem_leaf
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits


class Whorls(StalkedInflorescence):
    typical_length: ClassVar[float] = 300
    count_factor: ClassVar[float] = 1.1

    type: str = "whorls"
    flowers_per_whorl: int = Field(default=6, ge=2, le=30)
    bract_ratio: float = Field(default=1.3, ge=0, le=5)  # in multiples of the flower size

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "whorls")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        tier_count = int(np.clip(round(count / self.flowers_per_whorl), 2, 9))
        age = np.linspace(0.95, 0.1 if tier_count > 3 else 0.4, tier_count)
        nodes = stack_points(0, length * (1 - np.linspace(0.92, 0, tier_count) ** 1.2))
        starts = nodes.repeat(self.flowers_per_whorl, axis=0)
        azimuths = np.arange(len(starts)) * 360 / self.flowers_per_whorl + random.normal(
            0, 9, len(starts)
        )
        ends = starts + compute_directions(azimuths, 68) * flower_size * self.pedicel_ratio * 0.55
        bracts: Model = []
        if self.bract_ratio:
            size = flower_size * self.bract_ratio
            bract = warp(build_stem_leaf(plant, size, 1.0), size, bend=35, fold=0.2)
            directions = compute_directions(np.tile([-12, 192], tier_count), 92)
            bracts = place(
                bract,
                nodes.repeat(2, axis=0),
                directions,
                FRONT + UP * 0.8,
                0.35 + 0.75 * age.repeat(2),
            )
        return Skeleton(
            [build_straight_axis(length)], starts, ends, age.repeat(self.flowers_per_whorl), bracts
        )
