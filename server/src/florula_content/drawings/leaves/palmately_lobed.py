"""Leaves whose lobes and main veins radiate from the petiole."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.outlines import TOOTH_COUNTS
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

RADIUS_RATIO = 0.68


class PalmatelyLobedLeaf(BladeLeaf):
    petiole_ratios: ClassVar[tuple[float, float]] = (0.38, 0.55)

    type: str = "palmately_lobed"
    lobe_count: int = Field(default=5, ge=3, le=13)
    lobe_depth: float = Field(default=0.45, ge=0, le=0.9)
    lobe_exponent: float = Field(default=1.9, ge=0.5, le=2.5)
    spread: float = Field(default=155, ge=50, le=180)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "palmately_lobed")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults = super().derive_defaults(traits)
        if traits.is_typically("leaf_tip", "rounded", "notched"):
            defaults |= {"lobe_exponent": 0.5, "lobe_depth": 0.4, "lobe_count": 7, "spread": 168}
        return defaults | {"tooth_count": 2 * traits.look_up("leaf_margin", TOOTH_COUNTS, 0)}

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        shape = BladeShape(
            width_ratio=self.width_ratio or 1.0,
            margin=self.margin,
            tooth_count=self.tooth_count,
            tooth_depth=self.tooth_depth * 1.8,
            lobe_count=self.lobe_count,
            lobe_depth=self.lobe_depth,
            lobe_exponent=self.lobe_exponent,
            palmate_spread=self.spread,
            venation="palmate",
        )
        return self.build_blade(plant, shape, length * RADIUS_RATIO)
