"""Pinnately lobed leaves, including lyrate and runcinate ones."""

from dataclasses import replace
from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.outlines import TOOTH_COUNTS
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

MIN_WIDTH_RATIO = 0.42
EARED_BASE_SHARE = 0.07


class PinnatelyLobedLeaf(BladeLeaf):
    """`lobe_skew` with a `lobe_angle` above 90 is runcinate; a `terminal_lobe` is lyrate."""

    petiole_ratios: ClassVar[tuple[float, float]] = (0.12, 0.14)

    type: str = "pinnately_lobed"
    lobe_count: int = Field(default=6, ge=1, le=24)
    lobe_depth: float = Field(default=0.8, ge=0, le=0.97)
    lobe_exponent: float = Field(default=1.0, ge=0.5, le=2.5)
    lobe_gap: float = Field(default=0.36, ge=0, le=0.8)
    lobe_skew: float = Field(default=0.0, ge=0, le=0.9)
    lobe_angle: float = Field(default=58, ge=20, le=125)
    terminal_lobe: float = Field(default=0.0, ge=0, le=0.7)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "pinnately_lobed")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults = super().derive_defaults(traits)
        if traits.is_typically("leaf_tip", "rounded"):
            defaults |= {"lobe_exponent": 0.5, "lobe_depth": 0.6, "lobe_gap": 0.1}
        if traits.is_typically("leaf_shape", "obovate") and traits.is_typically(
            "plant_group", "herb"
        ):
            defaults |= {
                "terminal_lobe": 0.32,
                "lobe_gap": 0.32,
                "lobe_count": 4,
                "lobe_depth": 0.8,
                "lobe_angle": 78,
            }
        return defaults | {"tooth_count": 3 * traits.look_up("leaf_margin", TOOTH_COUNTS, 0)}

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        outline = self.get_outline(plant)
        shape = replace(
            outline,
            width_ratio=outline.width_ratio
            if self.width_ratio
            else max(outline.width_ratio, MIN_WIDTH_RATIO),
            lobe_count=self.lobe_count,
            lobe_depth=self.lobe_depth,
            lobe_exponent=self.lobe_exponent,
            lobe_gap=self.lobe_gap,
            lobe_start=EARED_BASE_SHARE if outline.base_width else 0.0,
            base_width=outline.base_width / 2,
            base_lobe=outline.base_lobe / 2,
            lobe_skew=self.lobe_skew,
            tooth_depth=outline.tooth_depth * 0.6,
            vein_angle=self.lobe_angle,
            terminal_lobe=self.terminal_lobe,
            venation="pinnate",
        )
        return self.build_blade(plant, shape, length)
