"""A single flower at the end of the shoot."""

from typing import ClassVar

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.model import stack_points
from florula_content.drawings.inflorescences.stalked import (
    FLOWER_SIZES,
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

SOLITARY_ENLARGEMENT = 1.2


class SolitaryFlower(StalkedInflorescence):
    typical_length: ClassVar[float] = 110
    count_factor: ClassVar[float] = 1.0

    type: str = "solitary"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "solitary")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        end = stack_points(length * random.uniform(0.1, 0.3) * random.choice([-1, 1]), [length])
        if plant.traits.is_typically("flower_orientation", "nodding"):
            end[:, 0] = np.sign(end[:, 0]) * flower_size * 0.5
        start = stack_points(0, [length * 0.25])
        return Skeleton([build_straight_axis(length * 0.26)], start, end, np.array([OPEN_MATURITY]))

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        size = traits.look_up_mean("flower_size", FLOWER_SIZES, 50) * SOLITARY_ENLARGEMENT
        return {"flower_count": 1, "flower_size": size, "length": cls.typical_length}
