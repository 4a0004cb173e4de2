"""Herbs with a rooting horizontal stem and short upright shoots."""

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.curves import count_samples, interpolate_path, sample_spline
from florula_content.drawings.engine.model import Model, as_array
from florula_content.drawings.engine.transforms import compute_directions
from florula_content.drawings.habits.foliage import build_leaves_along, get_leaf_size, pose_leaves
from florula_content.drawings.habits.herb import HerbHabit, has_basal_leaves
from florula_content.drawings.habits.roots import build_root_fibers
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

RUNNER_KNOTS = ((-190, 70, 0), (-135, 10, 0), (-30, 0, 0), (75, 16, 0), (155, 4, 0), (200, 44, 0))
SHOOT_HEIGHT_SHARES = (0.74, 1.0, 0.62, 0.88)
MAX_RUNNER_LEAF_SIZE = 170


class CreepingHabit(HerbHabit):
    type: str = "creeping"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("growth_form", "creeping")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        node_count = traits.look_up("stem_leafiness", {"leafless": 0, "few_leaves": 2}, 5)
        return super().derive_defaults(traits) | {
            "height": 620,
            "shoot_count": 3,
            "node_count": node_count,
            "upper_leaf_scale": 0.75,
            "basal_leaf_count": 3 * has_basal_leaves(traits),
        }

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        runner = sample_spline(as_array(RUNNER_KNOTS) * (random.choice([-1, 1]), 1, 1), 26)
        radius = plant.stem.radius * 0.8
        model = build_stem(plant, runner, (radius, radius * 0.6), random) + self.build_basal_leaves(
            plant
        )
        size = min(get_leaf_size(plant) * self.leaf_scale, MAX_RUNNER_LEAF_SIZE)
        fractions = np.linspace(0.03, 0.97, count_samples(520, size * 0.8, 5, 12))
        if plant.traits.has_any("leaf_arrangement", "opposite", "whorled"):
            model += build_leaves_along(
                plant, runner, fractions, np.full(len(fractions), size * 0.7), random
            )
        else:
            directions = compute_directions(0, random.normal(0, 24, len(fractions)))
            positions = interpolate_path(runner, fractions)
            scales = random.uniform(0.7, 1.1, len(fractions))
            model += pose_leaves(
                plant.basal_leaf.build(plant, size), size, positions, directions, scales, random
            )
        for index, start in enumerate(
            interpolate_path(runner, np.linspace(0.22, 0.72, self.shoot_count))
        ):
            share = SHOOT_HEIGHT_SHARES[index % len(SHOOT_HEIGHT_SHARES)]
            top = (start[0] * 1.1, self.height * share, 0)
            model += build_root_fibers(np.tile(start, (5, 1)), 70, 45, random)
            model += self.build_shoot(
                plant, start, top, (start[0] / 260 + 0.25, 1, 0), index, 0.55 + 0.35 * share
            )
        return model
