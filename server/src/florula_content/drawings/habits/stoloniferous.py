"""A rosette whose arching runner roots and bears single, long-stalked flowers."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import sample_spline
from florula_content.drawings.engine.model import Model, as_array
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place
from florula_content.drawings.habits.foliage import pose_leaves
from florula_content.drawings.habits.roots import build_root_fibers, build_roots
from florula_content.drawings.habits.stems import trace_stem
from florula_content.drawings.organs import DrawingRecord, Habit

STOLON_KNOTS = ((0, 0, 40), (60, 26, 40), (130, 0, 40), (190, 24, 40), (250, 0, 40), (290, 30, 40))
# Node of the runner, tip of the peduncle and flower size.
STOLON_FLOWERS = ((2, (110, 520, 70), 125), (4, (240, 340, 70), 105))


class StoloniferousHabit(Habit):
    type: str = "stoloniferous"
    leaf_size: float = Field(default=300, gt=0, le=420)

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("stolon")
        knots = as_array(STOLON_KNOTS)
        model = build_tube(sample_spline(knots, 26), 2.4, plant.stem_color) + build_roots(plant)
        starts = knots[[0, 0, 0, 0, 2, 4]] * (1, 1, 0)
        directions = compute_directions(0, [-2, -22, -48, 24, 16, 12])
        scales = as_array([1.3, 0.95, 0.6, 0.85, 0.55, 0.42])
        model += pose_leaves(
            plant.basal_leaf.build(plant, self.leaf_size),
            self.leaf_size,
            starts,
            directions,
            scales,
            random,
            14,
        )
        for node, top, size in STOLON_FLOWERS:
            path = trace_stem(knots[node], top, UP, random)
            model += build_tube(path, 1.9, plant.stem_color) + build_root_fibers(
                np.tile(knots[node], (5, 1)), 55, 40, random
            )
            model += place(
                plant.flower.build(plant, size), path[-1] + FRONT * 25, (0.1, 0.55, 1), UP
            )
        return model
