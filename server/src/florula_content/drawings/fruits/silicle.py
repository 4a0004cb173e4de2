"""Short, flattened fruits with a central partition."""

from dataclasses import replace

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import warp
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

SILICLE_OUTLINES = {
    "heart": BladeShape(0.95, 0.86, 1.05, 0.5, angularity=0.6, notch=0.17),
    "round": BladeShape(0.92, 0.5, 0.5, 0.5),
    "flat": BladeShape(0.9, 0.52, 0.55, 0.45, notch=0.1),
    "egg": BladeShape(0.62, 0.45, 0.55, 0.7),
    "elongated": BladeShape(0.38, 0.5, 0.65, 0.7),
}
INFLATION = 0.2


class Silicle(Fruit):
    type: str = "silicle"
    size_ratio: float = Field(default=0.8, gt=0, le=8)
    color: HexColor = "#a8b866"
    seed_color: HexColor = "#96602f"
    width_ratio: float | None = Field(default=None, gt=0, le=2)
    notch: float | None = Field(default=None, ge=0, le=0.5)
    style_ratio: float = Field(default=0.12, gt=0, le=1.5)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        is_flat_capsule = traits.is_typically("fruit_type", "capsule") and traits.is_typically(
            "fruit_shape", "heart"
        )
        return is_flat_capsule or traits.is_typically("fruit_type", "silicle")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        outline = plant.traits.look_up("fruit_shape", SILICLE_OUTLINES, SILICLE_OUTLINES["round"])
        shape = replace(
            outline,
            width_ratio=self.width_ratio or outline.width_ratio,
            notch=outline.notch if self.notch is None else self.notch,
            venation="midrib_only",
        )
        paint = BladePaint(
            self.color, tip_color=mix_colors(self.color, STRAW_COLOR, 0.5), relief=1.5, gloss=0.2
        )
        body = warp(build_blade(shape, size, paint), size, cup=-INFLATION * 4, bend=40)
        apex = (1 - shape.notch) * size
        style = build_tube(
            stack_points(0, np.linspace(apex * 0.99, apex + size * self.style_ratio, 3)),
            (size / 50, size / 80),
            deepen_color(self.color, 0.3),
        )
        return stack_layers(body + warp(style, size, bend=40))

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, self.seed_color)
