"""Sessile flowers crowded on one axis."""

from typing import ClassVar

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.model import stack_points
from florula_content.drawings.engine.transforms import GOLDEN_ANGLE, compute_directions
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

SESSILE_PEDICEL_FACTOR = 0.5


class Spike(StalkedInflorescence):
    typical_length: ClassVar[float] = 230
    count_factor: ClassVar[float] = 1.6

    type: str = "spike"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "spike", "catkin", "spadix")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        age = np.linspace(0.99, 0, count) if count > 1 else np.array([0.5])
        starts = stack_points(0, length * (1 - age**1.15))
        directions = compute_directions(np.arange(count) * GOLDEN_ANGLE, 40 + 40 * age**0.4)
        ends = starts + directions * flower_size * self.pedicel_ratio * SESSILE_PEDICEL_FACTOR
        return Skeleton([build_straight_axis(length)], starts, ends, age)
