"""Pedicels of equal length from one point."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.solids import distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.flowers.floral_parts import build_sepals
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    sample_maturities,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

MIN_SPIRAL_COUNT = 8


class Umbel(StalkedInflorescence):
    typical_length: ClassVar[float] = 130
    count_factor: ClassVar[float] = 1.2

    type: str = "umbel"
    spread: float = Field(default=68, ge=5, le=175)
    bract_ratio: float = Field(default=0.25, ge=0, le=2)  # in multiples of the pedicel length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "umbel", "compound_umbel")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        ray_length = flower_size * max(1.25, 0.46 * count**0.5) * self.pedicel_ratio / 0.6
        hub = UP * max(length - ray_length, 1)
        if count < MIN_SPIRAL_COUNT:
            fan = np.linspace(-1, 1, count) * self.spread * min(1, count / 5)
            directions = compute_directions(random.uniform(-35, 35, count), fan)
        else:
            _, directions = distribute_on_ellipsoid(count, 1, 1, (0, self.spread))
        ends = hub + directions * ray_length * random.uniform(0.85, 1.1, (count, 1))
        bracts: Model = []
        if self.bract_ratio:
            bracts = place(
                build_sepals(5, ray_length * self.bract_ratio, plant.stem_color, 70, 0.25), hub
            )
        return Skeleton(
            [build_straight_axis(hub[1])],
            np.tile(hub, (count, 1)),
            ends,
            sample_maturities(count, random),
            bracts,
        )
