"""A raceme that flowers in a flat cluster at its top while fruits ripen below."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    compute_directions,
    normalize,
    place,
)
from florula_content.drawings.inflorescences.stalked import (
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    spread_azimuths,
)
from florula_content.drawings.organs import DrawingRecord


class CruciferRaceme(StalkedInflorescence):
    """`flower_count` includes the fruits. Angles are degrees from the axis."""

    type: str = "crucifer_raceme"
    fruit_share: float = Field(default=0.5, ge=0, le=0.9)
    cluster_share: float = Field(default=0.16, gt=0, le=1)  # share of the length in flower
    pedicel_angle: float = Field(default=50, ge=0, le=120)
    fruit_angle: float = Field(default=30, ge=0, le=160)
    fruit_pedicel_length: float = Field(default=26, gt=0, le=120)
    side_branch_count: int = Field(default=0, ge=0, le=6)  # stiffly spreading racemes

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        model = super().build(plant, scale, variant)
        if not self.side_branch_count or variant:
            return model
        index = np.arange(self.side_branch_count)
        positions = stack_points(0, (index * 0.07 - 0.12) * self.length * scale)
        directions = compute_directions(index * 180, 66 - index * 5)
        return model + place(super().build(plant, scale * 0.55, 1), positions, directions)

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        count = max(count, round(self.flower_count * min(length / self.length, 1)))
        fruit_count = int(count * self.fruit_share)
        age = np.linspace(1, 0, count - fruit_count)
        spokes = compute_directions(np.arange(len(age)) * GOLDEN_ANGLE, 8 + 66 * age**0.6)
        flower_starts = stack_points(0, length * (1 - self.cluster_share * age**1.3))
        reach = flower_size * self.pedicel_ratio * 1.7 * (0.5 + 0.5 * age[:, None] ** 0.5)
        is_bud = age < 0.25
        facings = np.where(is_bud[:, None], spokes, spokes * 0.7 + FRONT * 0.9)
        azimuths = spread_azimuths(fruit_count, random)
        fruit_starts = stack_points(
            0, np.linspace(0.02, 0.94 - self.cluster_share, fruit_count) * length
        )
        fruit_ends = (
            fruit_starts
            + compute_directions(azimuths, self.pedicel_angle) * self.fruit_pedicel_length
        )
        fruit_directions = compute_directions(
            azimuths, self.fruit_angle + random.normal(0, 3, fruit_count)
        )
        return Skeleton(
            [build_straight_axis(length)],
            np.concatenate([fruit_starts, flower_starts]),
            np.concatenate([fruit_ends, flower_starts + spokes * reach]),
            np.concatenate([np.ones(fruit_count), np.where(is_bud, 0.0, OPEN_MATURITY)]),
            directions=normalize(np.concatenate([fruit_directions, facings])),
        )
