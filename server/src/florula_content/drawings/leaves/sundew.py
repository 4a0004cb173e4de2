"""Leaves covered with stalked, sticky glands."""

from dataclasses import replace

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.blade import build_blade
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import GOLDEN_ANGLE, UP, compute_directions
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord

TENTACLE_COLOR = "#c2303c"


class SundewLeaf(BladeLeaf):
    type: str = "sundew"

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        random = plant.create_random("tentacles")
        blade = build_blade(
            replace(self.get_outline(plant), venation="none"), length, self.get_paint(plant)
        )
        count = count_samples(length, 0.7, 30, 150)
        distances = np.sqrt(np.linspace(0.02, 1, count))[:, None]
        spokes = compute_directions(0, np.arange(count) * GOLDEN_ANGLE)
        roots = UP * length / 2 + spokes * distances * length * 0.47
        tips = roots + spokes * distances**2 * length * random.uniform(0.18, 0.3, (count, 1))
        stalks = build_lines(
            np.stack([roots, tips], axis=1), TENTACLE_COLOR, max(1, length / 110), 0.85
        )
        gland_size = max(2.5, length / 32)
        return (
            blade
            + stalks
            + build_lines(
                np.stack([tips, tips + spokes * gland_size], axis=1), TENTACLE_COLOR, gland_size
            )
        )
