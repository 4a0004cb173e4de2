"""A pyramid of branched racemes."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import stack_points
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    normalize,
)
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    sample_maturities,
    spread_azimuths,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits


class Panicle(StalkedInflorescence):
    typical_length: ClassVar[float] = 300
    count_factor: ClassVar[float] = 2.0

    type: str = "panicle"
    width_ratio: float = Field(default=0.75, gt=0, le=2)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "panicle")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        branch_count = max(2, round(count**0.55))
        levels = np.linspace(0, 0.8, branch_count)
        bases = stack_points(0, levels * length)
        reach = (length * self.width_ratio * 0.62 * (1 - levels * 0.85))[:, None]
        tips = bases + compute_directions(spread_azimuths(branch_count, random), 48) * reach
        bases, tips = np.vstack([bases, UP * length * 0.7]), np.vstack([tips, UP * length])
        shares = np.append(1 - levels * 0.7, 0.7).cumsum()
        position = np.interp(
            (np.arange(count) + 1) / count * shares[-1], [0, *shares], np.arange(len(shares) + 1)
        )
        branch = np.ceil(position - 1e-6).astype(int) - 1
        is_last = np.append(np.diff(branch) > 0, True)
        along = np.where(is_last, 1, 0.35 + 0.65 * (position - branch))[:, None]
        starts = bases[branch] + (tips - bases)[branch] * along
        directions = (
            normalize(tips - bases)[branch]
            + compute_directions(np.arange(count) * GOLDEN_ANGLE, 70) * ~is_last[:, None]
        )
        ends = starts + normalize(directions) * flower_size * self.pedicel_ratio * 1.2
        used = np.unique(branch)
        axes = [build_straight_axis(length * 0.8), sample_bezier(bases[used], tips[used], count=5)]
        return Skeleton(axes, starts, ends, sample_maturities(count, random))
