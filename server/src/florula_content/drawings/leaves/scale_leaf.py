"""Sessile, entire stem leaves on a plant whose basal leaves have another form."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model
from florula_content.drawings.organs import DrawingRecord, Leaf
from florula_content.drawings.palette import LEAF_COLORS, HexColor


class ScaleLeaf(Leaf):
    type: str = "scale_leaf"
    color: HexColor = LEAF_COLORS["green"]
    tip_color: HexColor | None = None
    width_ratio: float = Field(default=0.28, gt=0, le=1)

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        shape = BladeShape(self.width_ratio, 0.3, base_width=0.6, venation="parallel")
        return build_blade(shape, size, BladePaint(self.color, tip_color=self.tip_color))
