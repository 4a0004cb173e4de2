"""Legumes that are wound into a helix or curved into a kidney shape."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import place
from florula_content.drawings.flowers.floral_parts import build_sepals
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import STRAW_COLOR, HexColor


class CoiledPod(Fruit):
    type: str = "coiled_pod"
    color: HexColor = "#9a9450"
    turn_count: float = Field(default=2.5, ge=0.5, le=6)

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        t = np.linspace(0, 1, count_samples(size * self.turn_count, 10, 8, 90))
        angles = 2 * np.pi * self.turn_count * t
        radius = size * 0.3
        path = stack_points(
            radius * np.sin(angles),
            radius * (1 - np.cos(angles)),
            size * 0.22 * (self.turn_count - 0.5) * t,
        )
        coil = build_tube(
            path,
            np.array([0.3, 1, 1, 1, 1, 1, 0.9, 0.1]) * size * 0.15 / self.turn_count**0.4,
            self.color,
            rib_count=4,
            gloss=0.2,
            ink=1.0,
        )
        return place(coil, facing=(0.8 * (self.turn_count > 1), 0, 1)) + build_sepals(
            5, size * 0.3, plant.stem_color, 55, 0.3
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, STRAW_COLOR)
