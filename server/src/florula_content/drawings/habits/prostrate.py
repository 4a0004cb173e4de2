"""Stems that radiate flat on the ground from one root, seen from above."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import ORIGIN, compute_directions, place
from florula_content.drawings.habits.foliage import build_rosette, get_leaf_size
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.organs import DrawingRecord

PROSTRATE_STEM_LENGTH = 400
MAT_WIDTH_RATIO = 0.6


class ProstrateHabit(HerbHabit):
    type: str = "prostrate"
    stem_count: int = Field(default=7, ge=3, le=14)
    leaf_size: float = Field(default=50, gt=0, le=200)

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        scaled_habit = self.model_copy(
            update={
                "leaf_scale": self.leaf_size / get_leaf_size(plant),
                "height": PROSTRATE_STEM_LENGTH / 2,
            }
        )
        headings = (np.arange(self.stem_count) + 0.2) * 360 / self.stem_count + random.normal(
            0, 5, self.stem_count
        )
        spokes = compute_directions(0, headings) * (MAT_WIDTH_RATIO, 1, 1)
        is_lateral = np.linalg.norm(spokes, axis=1) < (1 + MAT_WIDTH_RATIO) / 2
        model = build_rosette(plant, self.basal_leaf_count, self.leaf_size * 1.5, 100, random)
        for variant, selected in enumerate((~is_lateral, is_lateral)):
            share = MAT_WIDTH_RATIO if variant else 1.0
            shoot = scaled_habit.build_shoot(
                plant,
                ORIGIN,
                (20, PROSTRATE_STEM_LENGTH * share, 0),
                (-0.35, 1, 0),
                variant,
                share**0.6,
            )
            model += place(
                shoot, direction=spokes[selected], scale=random.uniform(0.88, 1.02, selected.sum())
            )
        return model
