"""The false umbel of a spurge: forked rays with paired bracts around each cyathium."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    place,
    place_whorl,
    tilt,
)
from florula_content.drawings.flowers.cyathium import build_cyathial_bracts
from florula_content.drawings.inflorescences.stalked import (
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
    spread_azimuths,
)
from florula_content.drawings.organs import DrawingRecord


class SpurgeUmbel(StalkedInflorescence):
    """`flower_count` is the number of rays. Lengths are layout units."""

    type: str = "spurge_umbel"
    length: float = Field(default=150, gt=0)
    ray_length: float = Field(default=95, gt=0)
    spread: float = Field(default=55, ge=10, le=90)
    fork_count: int = Field(default=2, ge=1, le=4)
    whorl_leaf_size: float = Field(default=70, gt=0)
    lateral_ray_count: int = Field(default=0, ge=0, le=12)

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        scale = (length / self.length) ** 0.7
        count = max(count, min(self.flower_count, 3))
        ray_length = self.ray_length * scale
        hub = UP * max(length - ray_length, 10)
        directions = compute_directions(
            np.arange(count) * 360 / count + 25,
            self.spread * np.where(np.arange(count) % 2 * (count > 6), 0.5, 1),
        )
        directions[:, 1] -= directions[:, 2] * 0.4
        lateral_count = round(self.lateral_ray_count * min(scale, 1) ** 2)
        bases = np.concatenate(
            [np.tile(hub, (count, 1)), hub * np.linspace(0, 0.8, lateral_count)[:, None]]
        )
        directions = np.concatenate(
            [directions, compute_directions(spread_azimuths(lateral_count, random), 52)]
        )
        forks = bases + directions * ray_length
        rays = sample_bezier(
            bases, bases + directions * ray_length * (0.6, 0.45, 0.6), forks, count=5
        )
        starts = forks.repeat(self.fork_count, axis=0)
        azimuths = np.arange(len(starts)) * 360 / self.fork_count + random.uniform(
            -40, 40, len(starts)
        )
        ends = (
            starts + compute_directions(azimuths, 48 * (self.fork_count > 1)) * flower_size * 0.75
        )
        leaf = plant.leaf.model_copy(update={"petiole_ratio": 0.0}).build(
            plant, self.whorl_leaf_size * scale
        )
        extras = place(tilt(place_whorl(leaf, count, 88, phase=25), 32), hub)
        if self.fork_count > 1:
            bracts = build_cyathial_bracts(
                mix_colors(plant.flower_color, plant.stem_color, 0.45), flower_size * 0.62, 0.9
            )
            extras += place(bracts, forks, UP + FRONT, UP)
        return Skeleton(
            [build_straight_axis(hub[1]), rays],
            starts,
            ends,
            np.full(len(ends), OPEN_MATURITY),
            extras,
        )
