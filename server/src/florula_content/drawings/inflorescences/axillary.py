"""Flowers in the axils of the upper stem leaves."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import stack_points
from florula_content.drawings.engine.transforms import FRONT, compute_directions
from florula_content.drawings.habits.foliage import build_leaves_along, get_leaf_size
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits


class AxillaryFlowers(StalkedInflorescence):
    typical_length: ClassVar[float] = 330
    count_factor: ClassVar[float] = 0.7

    type: str = "axillary"
    leaf_ratio: float = Field(default=0.75, gt=0, le=2)  # in multiples of the stem leaf size

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "axillary")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        per_node = 1 if plant.traits.is_typically("leaf_arrangement", "alternate") else 2
        node_count = int(np.clip(round(count / per_node), 2, 8 // per_node + 1))
        age = np.linspace(0.9, 0.1 if node_count > 3 else 0.3, node_count)
        fractions = np.linspace(0.12, 0.97, node_count)
        axis = build_straight_axis(length)
        size = get_leaf_size(plant) * self.leaf_ratio * min(1, length / self.length) ** 0.5
        leaves = build_leaves_along(
            plant, axis[0], fractions, size * (0.45 + 0.6 * age), random, first_azimuth=0
        )
        per_axil = int(np.clip(round(count / node_count / per_node), 1, 4))
        repeat_count = per_node * per_axil
        starts = stack_points(0, fractions * length).repeat(repeat_count, axis=0)
        sides = np.arange(len(starts)) // per_axil % 2
        azimuths = np.where(sides, 160, 20) + random.normal(0, 12 * per_axil, len(starts))
        directions = compute_directions(
            azimuths, random.uniform(32, 50 + 12 * per_axil, len(starts))
        )
        ends = (
            starts + directions * flower_size * self.pedicel_ratio * 1.5 + FRONT * flower_size * 0.3
        )
        return Skeleton([axis], starts, ends, age.repeat(repeat_count), leaves)
