"""Branches from different heights that bring their flowers to one level."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import stack_points
from florula_content.drawings.engine.transforms import GOLDEN_ANGLE, compute_directions
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    sample_maturities,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

PACKING_RADIUS = 0.56
# The top is seen slightly from above.
VIEW_TILT = 0.42


class Corymb(StalkedInflorescence):
    typical_length: ClassVar[float] = 190
    count_factor: ClassVar[float] = 1.5

    type: str = "corymb"
    dome: float = Field(default=0.3, ge=0, le=1.2)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "corymb")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        radius = flower_size * PACKING_RADIUS * count**0.5
        distances = np.sqrt((np.arange(count) + 0.3) / count)
        spokes = compute_directions(np.arange(count) * GOLDEN_ANGLE, 90) * distances[:, None]
        heights = length - radius * (self.dome * distances**2 + VIEW_TILT * spokes[:, 2])
        ends = spokes * radius + stack_points(0, heights)
        branch_count = min(count, max(3, round(count / 5)))
        hubs = ends[np.linspace(0, count - 1, branch_count).astype(int)] * (0.72, 1, 0.72)
        hubs[:, 1] -= min(length * 0.3, flower_size * 1.6)
        nearest = np.linalg.norm(ends[:, None] - hubs, axis=2).argmin(axis=1)
        bases = stack_points(0, np.linspace(0.5, 0, branch_count) * length)[np.unique(nearest)]
        tips = hubs[np.unique(nearest)]
        branches = sample_bezier(bases, (bases + tips) * (0.62, 0.47, 0.62), tips, count=6)
        axes = [build_straight_axis(float(bases[:, 1].max()) + 1), branches]
        return Skeleton(axes, hubs[nearest], ends, sample_maturities(count, random, 0.08))
