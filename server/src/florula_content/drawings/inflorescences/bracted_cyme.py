"""A few flowers on a long peduncle that is joined to a strap-shaped bract."""

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place, warp
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    sample_maturities,
)
from florula_content.drawings.organs import DrawingRecord

PEDUNCLE_BRACT_COLOR = "#cbd48c"


def build_peduncle_bract(length: float) -> Model:
    blade = build_blade(
        BladeShape(0.22, 0.55, 0.7, 0.5, vein_count=9),
        length,
        BladePaint(PEDUNCLE_BRACT_COLOR, vein_color="#93a55a"),
    )
    return warp(blade, length, sway=-18, fold=0.15)


class BractedCyme(StalkedInflorescence):
    type: str = "bracted_cyme"

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        hub = UP * length * 0.68
        reach = length * 0.36 * (1 - 0.35 * (np.arange(count) % 2))
        ends = (
            hub
            + compute_directions(0, np.linspace(-1, 1, count) * min(20 * count, 85))
            * reach[:, None]
        )
        bract = place(build_peduncle_bract(length * 0.85), -FRONT * 8, (-0.3, 1, 0))
        return Skeleton(
            [build_straight_axis(length * 0.68)],
            np.tile(hub, (count, 1)),
            ends,
            sample_maturities(count, random),
            bract,
        )
