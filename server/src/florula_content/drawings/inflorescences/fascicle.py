"""Flowers whose pedicels arise together from one bud of a twig."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.transforms import FRONT, compute_directions
from florula_content.drawings.inflorescences.stalked import (
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
)
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

FASCICLE_COUNTS = {"one": 1, "2_to_5": 3, "6_to_20": 7, "over_20": 12}


class Fascicle(StalkedInflorescence):
    type: str = "fascicle"
    spread: float = Field(default=50, ge=0, le=170)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return (
            traits.is_typically("plant_group", "woody")
            and traits.is_typically("inflorescence", "axillary")
            and not traits.is_typically("growth_form", "climber")
        )

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return super().derive_defaults(traits) | {
            "flower_count": traits.look_up("flower_count", FASCICLE_COUNTS, 3),
            "length": 70,
        }

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        headings = np.linspace(-self.spread, self.spread, count) * (count > 1)
        reach = (
            flower_size * self.pedicel_ratio * (1 - 0.35 * (np.arange(count) % 2) * (count > 3)) + 2
        )
        ends = compute_directions(0, headings) * reach[:, None] + FRONT * random.uniform(
            0, 6, (count, 1)
        )
        return Skeleton([], np.zeros((count, 3)), ends, np.full(count, OPEN_MATURITY))
