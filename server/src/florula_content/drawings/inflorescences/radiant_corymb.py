"""A corymb of small fertile flowers inside a ring of large sterile ones."""

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place
from florula_content.drawings.flowers.radial import RadialFlower
from florula_content.drawings.inflorescences.corymb import Corymb
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

STERILE_FLOWER_COUNT = 10


class RadiantCorymb(Corymb):
    type: str = "radiant_corymb"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return False

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        size = self.flower_size * scale * 2.3
        spokes = compute_directions(
            np.arange(STERILE_FLOWER_COUNT) * 360 / STERILE_FLOWER_COUNT + 10, 90
        )
        ends = spokes * size * 1.75 + stack_points(
            0, self.length * scale - size * (0.1 + spokes[:, 2] * 0.9)
        )
        sterile = RadialFlower(
            petal_width=1, petal_inclination=84, stamen_length=0, ovary_size=0.04, sepal_length=0
        ).build(plant, size)
        stalks = build_tube(
            sample_bezier(UP * self.length * scale * 0.3, ends * (0.6, 0.75, 0.6), ends),
            0.9 * scale,
            plant.stem_color,
        )
        return (
            super().build(plant, scale, variant)
            + stalks
            + place(sterile, ends, spokes * 0.3 + FRONT + UP * 0.4, UP)
        )
