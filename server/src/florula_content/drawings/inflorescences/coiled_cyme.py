"""A pair of one-sided branches that uncoil as their flowers open."""

from typing import ClassVar

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.curves import interpolate_path
from florula_content.drawings.engine.model import stack_points
from florula_content.drawings.engine.transforms import FRONT, compute_directions, cross, normalize
from florula_content.drawings.inflorescences.stalked import Skeleton, StalkedInflorescence
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

COIL_SAMPLE_COUNT = 18

COIL_DEGREES = 200


class CoiledCyme(StalkedInflorescence):
    typical_length: ClassVar[float] = 200
    count_factor: ClassVar[float] = 0.8

    type: str = "coiled_cyme"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "coiled_cyme")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        t = np.linspace(0, 1, COIL_SAMPLE_COUNT)
        per_branch = max(2, count // 2)
        age = np.linspace(0.95, 0, per_branch)
        fractions = 1 - 0.75 * age**1.2
        axes, starts, ends = [], [], []
        for side, reach in ((1, 1.3), (-1, 1.05)):
            steps = compute_directions(0, side * (14 + COIL_DEGREES * t**3))
            path = (steps.cumsum(axis=0) - steps[0]) * length * reach / COIL_SAMPLE_COUNT
            outward = cross(interpolate_path(steps, fractions), FRONT) * -side
            rows = stack_points(0, 0.3, np.where(np.arange(per_branch) % 2, 0.9, -0.2))
            axes.append(path)
            starts.append(interpolate_path(path, fractions))
            ends.append(
                starts[-1] + normalize(outward + rows) * flower_size * self.pedicel_ratio * 0.7
            )
        return Skeleton(
            [np.stack(axes)], np.concatenate(starts), np.concatenate(ends), np.tile(age - 0.1, 2)
        )
