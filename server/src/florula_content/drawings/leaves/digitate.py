"""Trifoliate and digitate leaves."""

from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.model import Model, Surface, stack_points
from florula_content.drawings.engine.transforms import UP, place, warp
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.outlines import TOOTH_COUNTS, TOOTH_DEPTHS
from florula_content.drawings.leaves.palmately_divided import place_fan
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

DIGITATE_LEAFLET_COUNTS = {"2_to_4": 4, "5_to_9": 5, "10_to_20": 11}
DEGREES_PER_LEAFLET = 25
MAX_SPREAD = 155
LEAFLET_RATIO = 0.86
# Leaflets that are widest lower down would overlap their neighbours.
MIN_WIDEST_AT = 0.48


class DigitateLeaf(BladeLeaf):
    petiole_ratios: ClassVar[tuple[float, float]] = (0.36, 0.56)

    type: str = "digitate"
    leaflet_count: int = Field(default=3, ge=2, le=17)
    spread: float = Field(default=82, ge=10, le=170)
    leaflet_lobe_count: int = Field(default=0, ge=0, le=10)
    has_chevron: bool = False  # a pale V on each leaflet
    terminal_stalk: float = Field(default=0.0, ge=0, le=0.5)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "trifoliate", "digitate")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults = super().derive_defaults(traits) | {
            "tooth_count": round(0.9 * traits.look_up("leaf_margin", TOOTH_COUNTS, 0)),
            "tooth_depth": 1.15 * traits.look_up("leaf_margin", TOOTH_DEPTHS, 0.0),
        }
        if traits.is_typically("leaf_division", "trifoliate"):
            return defaults | ({"spread": 112} if defaults["shape"] == "heart" else {})
        count = traits.look_up("leaflet_count", DIGITATE_LEAFLET_COUNTS, 5)
        return defaults | {
            "leaflet_count": count,
            "spread": min(count * DEGREES_PER_LEAFLET - 15, MAX_SPREAD),
        }

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        shape = replace(
            self.get_outline(plant),
            venation="pinnate",
            base_width=0,
            lobe_count=self.leaflet_lobe_count,
            lobe_start=0.3,
            lobe_exponent=1.0,
        )
        if self.shape == "heart":
            shape = replace(
                shape,
                width_ratio=1.0,
                widest_at=0.72,
                base_exponent=1.25,
                apex_exponent=0.45,
                base_lobe=0,
                notch=0.2,
                vein_angle=30,
            )
        elif shape.widest_at < MIN_WIDEST_AT and not self.widest_at:
            shape = replace(
                shape, widest_at=MIN_WIDEST_AT, base_exponent=max(shape.base_exponent, 0.9)
            )
        elif self.shape == "obovate" and self.leaflet_count == 3 and not self.width_ratio:
            shape = replace(shape, width_ratio=0.68, base_exponent=1.0)
        stalk_length = length * self.terminal_stalk
        leaflet = self.build_blade(plant, shape, (length - stalk_length) * LEAFLET_RATIO)
        if self.has_chevron:
            leaflet += self._build_chevron(shape, (length - stalk_length) * LEAFLET_RATIO)
        leaflet = warp(leaflet, length, fold=0.15)
        if not stalk_length:
            return place_fan(
                leaflet, self.leaflet_count, self.spread, 0.9 if self.leaflet_count < 5 else 0.66
            )
        laterals = place_fan(leaflet, self.leaflet_count - 1, self.spread, 0.88)
        return (
            self.build_axis(plant, stalk_length + 1, length, 0.9)
            + laterals
            + place(leaflet, UP * stalk_length)
        )

    def _build_chevron(self, shape: BladeShape, length: float) -> Model:
        x = np.array([-0.36, 0, 0.36]) * shape.width_ratio
        grid = stack_points(x, np.array([[0.38, 0.5, 0.38], [0.44, 0.64, 0.44]])) * length
        color = mix_colors(self.color, self.spot_color, 0.75)
        return [Surface(grid[None], color, outline="none", ink=0.0)]
