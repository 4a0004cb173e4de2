"""Sessile flowers crowded into a ball."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.solids import build_ellipsoid, distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.flowers.floral_parts import build_sepals
from florula_content.drawings.inflorescences.stalked import (
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

PACKING_DIAMETER = 0.24


class Head(StalkedInflorescence):
    typical_length: ClassVar[float] = 100
    count_factor: ClassVar[float] = 1.5

    type: str = "head"
    coverage: float = Field(default=125, ge=30, le=180)  # degrees from the top
    bract_ratio: float = Field(default=0.9, ge=0, le=4)  # in multiples of the head's diameter

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "head")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        diameter = flower_size * PACKING_DIAMETER * count**0.5
        positions, normals = distribute_on_ellipsoid(count, diameter, diameter, (0, self.coverage))
        ends = positions + UP * length
        base = UP * (length - diameter * 0.4)
        extras = place(
            build_ellipsoid(
                diameter * 0.85,
                diameter * 0.85,
                deepen_color(mix_colors(plant.stem_color, plant.flower_color, 0.5), 0.3),
            ),
            base,
        )
        if self.bract_ratio:
            extras += place(
                build_sepals(7, diameter * self.bract_ratio, plant.stem_color, 88, 0.3), base
            )
        return Skeleton(
            [build_straight_axis(length)],
            ends - normals * 2,
            ends,
            np.full(count, OPEN_MATURITY),
            extras,
            normals,
        )
