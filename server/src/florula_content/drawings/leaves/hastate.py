"""Spear-shaped leaves with two spreading lobes at the base."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model, merge_outlines
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord


class HastateLeaf(BladeLeaf):
    type: str = "hastate"
    lobe_angle: float = Field(default=88, ge=20, le=150)

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        width_ratio = self.width_ratio or 0.3
        shape = BladeShape(width_ratio, 0.5, 0.9, 0.8, base_width=0.35)
        lobe = self.build_blade(
            plant,
            BladeShape(0.25 + width_ratio * 0.6, 0.3, base_width=0.7),
            length * (0.24 + width_ratio * 0.3),
        )
        lobes = place(lobe, UP * length * 0.07, compute_directions([0, 180], self.lobe_angle))
        return merge_outlines(lobes + self.build_blade(plant, shape, length))
