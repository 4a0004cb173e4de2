"""Single dry, one-seeded fruits."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import UP, place, warp
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR
from florula_content.drawings.fruits.cross_section import build_cross_section
from florula_content.drawings.fruits.fleshy import FLESH_COLOR
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

ACHENE_WIDTHS = {"round": 0.85, "egg": 0.6, "elongated": 0.3, "flat": 0.7, "three_sided": 0.6}


def build_achene(
    size: float,
    width_ratio: float,
    color: Color,
    beak_ratio: float,
    beak_curve: float = 40,
    rib_count: int = 0,
) -> Model:
    """Build a body of length `size` with a beak that curves by `beak_curve` degrees."""
    body = build_ellipsoid(
        size,
        size * width_ratio,
        color,
        taper=0.12,
        tip_color=deepen_color(color, -0.15),
        rib_count=rib_count,
        groove_depth=0.12 * bool(rib_count),
        gloss=0.15,
    )
    length = size * beak_ratio
    if length < 2:
        return body
    beak = build_tube(
        stack_points(0, np.linspace(0, length, count_samples(length, 4, 3, 12))),
        np.array([0.16, 0.06, 0.02]) * size * width_ratio,
        deepen_color(color, 0.2),
    )
    return place(warp(beak, length, sway=beak_curve), UP * size * 0.965) + body


class Achene(Fruit):
    type: str = "achene"
    color: HexColor = "#9a7549"
    width_ratio: float = Field(default=0.6, gt=0, le=1.5)
    rib_count: int = Field(default=0, ge=0, le=20)
    beak_ratio: float = Field(default=0.12, ge=0, le=4)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "achene", "nut", "grain", "utricle")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "width_ratio": traits.look_up("fruit_shape", ACHENE_WIDTHS, 0.6),
            "rib_count": traits.look_up("fruit_shape", {"three_sided": 3, "elongated": 8}, 0),
            "beak_ratio": 0.5 if traits.has_any("fruit_appendage", "beak") else 0.12,
        }

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        return build_achene(size, self.width_ratio, self.color, self.beak_ratio, 10, self.rib_count)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_cross_section(size, 1, self.color, FLESH_COLOR, FILAMENT_COLOR)
