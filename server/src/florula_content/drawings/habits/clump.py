"""Herbs whose shoots and leaves have explicit sizes: bulbs, rosettes and leafy clumps."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import sample_spline
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, compute_directions
from florula_content.drawings.habits.foliage import (
    build_leaves_along,
    build_rosette,
    get_leaf_size,
    pose_leaves,
)
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.roots import build_root_fibers, build_roots
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.organs import DrawingRecord

RUNNER_PATH = ((0, 0, 0), (70, 10, 10), (140, -6, 10), (215, 4, 10))
MIN_ROSETTE_SPREAD = 58


class ClumpHabit(HerbHabit):
    """Sizes are layout units. `shoots` lists the (x, height) of each shoot's top."""

    type: str = "clump"
    shoots: tuple[tuple[float, float], ...] = Field(default=((0, 760),), min_length=1)
    side_shoot_scale: float = Field(default=0.78, gt=0, le=1)
    shoot_curve: float = Field(default=1.0, ge=0, le=6)  # how far side shoots start sideways
    leaf_size: float = Field(default=170, gt=0, le=600)
    basal_leaf_size: float = Field(default=230, gt=0, le=800)
    basal_droop: float = Field(default=24, ge=0, le=140)
    runner_leaf_size: float = Field(default=0, ge=0, le=200)

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        main_height = self.shoots[0][1]
        scaled_habit = self.model_copy(
            update={
                "leaf_scale": self.leaf_size / get_leaf_size(plant),
                "height": main_height * 0.5,
            }
        )
        model = build_roots(plant) + self.build_basal_leaves(plant) + self._build_runner(plant)
        for index, (x, height) in enumerate(self.shoots):
            direction = (x / 240 * self.shoot_curve + random.normal(0, 0.05), 1, 0)
            model += scaled_habit.build_shoot(
                plant,
                ORIGIN,
                (x, height, -12 * index),
                direction,
                index,
                self.side_shoot_scale if index else 1.0,
                0 if index else self.branch_count,
            )
        return model

    @override
    def build_basal_leaves(self, plant: DrawingRecord) -> Model:
        count, size = self.basal_leaf_count, self.basal_leaf_size
        random = plant.create_random("rosette")
        if self.basal_spread >= MIN_ROSETTE_SPREAD or not count:
            return build_rosette(plant, count, size, self.basal_spread, random)
        angles = np.linspace(-1, 1, count) if count > 1 else np.ones(1)
        directions = compute_directions(
            random.uniform(-25, 25, count), angles * self.basal_spread + random.normal(0, 2, count)
        )
        scales = random.uniform(0.82, 1.05, count) * (1 - 0.14 * np.abs(angles))
        return pose_leaves(
            plant.basal_leaf.build(plant, size),
            size,
            directions * 2 - FRONT * 14,
            directions,
            scales,
            random,
            self.basal_droop,
        )

    def _build_runner(self, plant: DrawingRecord) -> Model:
        if not self.runner_leaf_size:
            return []
        random = plant.create_random("runner")
        path = sample_spline(RUNNER_PATH, 14) + FRONT * 60
        radius = plant.stem.radius * 0.55
        leaves = build_leaves_along(
            plant,
            path,
            np.array([0.45, 0.72, 0.98]),
            self.runner_leaf_size * np.array([1, 0.9, 0.7]),
            random,
        )
        return (
            build_stem(plant, path, (radius, radius * 0.7), random)
            + leaves
            + build_root_fibers(np.tile(path[9], (4, 1)), 45, 35, random)
        )
