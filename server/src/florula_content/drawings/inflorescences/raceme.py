"""Stalked flowers along one axis. Also the type of any plant that no other type matches."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model, as_array, stack_points
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    place,
)
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    spread_azimuths,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

CROWDING_EXPONENT = 1.35
MIN_SPIRAL_COUNT = 12


class Raceme(StalkedInflorescence):
    typical_length: ClassVar[float] = 290
    count_factor: ClassVar[float] = 1.0

    type: str = "raceme"
    is_secund: bool = False
    fruit_share: float = Field(default=0.0, ge=0, le=0.8)
    bract_ratio: float = Field(default=0.0, ge=0, le=3)  # in multiples of the flower size

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return True

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        age = np.linspace(1, 0, count) if count > 1 else np.array([0.5])
        starts = stack_points(0, length * (1 - age**CROWDING_EXPONENT))
        if self.is_secund:
            azimuths = random.uniform(-25, 65, count)
        elif count < MIN_SPIRAL_COUNT:
            azimuths = spread_azimuths(count, random)
        else:
            azimuths = as_array(np.arange(count) * GOLDEN_ANGLE)
        directions = compute_directions(azimuths, 25 + 42 * age**0.5)
        ends = starts + directions * flower_size * self.pedicel_ratio * (
            0.4 + 0.6 * age[:, None] ** 0.5
        )
        bracts: Model = []
        if self.bract_ratio:
            bract = build_blade(
                BladeShape(0.3), flower_size * self.bract_ratio, BladePaint(plant.stem_color)
            )
            bracts = place(bract, starts, directions - UP * 0.2, FRONT + UP, 0.5 + 0.5 * age)
        maturities = age * 0.99 / (1 - self.fruit_share) + (count < 4) * 0.2 * (1 - age)
        return Skeleton([build_straight_axis(length)], starts, ends, maturities, bracts)
