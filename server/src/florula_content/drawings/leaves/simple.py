"""Undivided leaves. Also the leaf type of any plant that no other type matches."""

from dataclasses import replace

from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

BROAD_BASE_ATTACHMENTS = ("clasping", "fused_pair", "decurrent")
REDUCED_LEAF_SCALE = 0.35


class SimpleLeaf(BladeLeaf):
    type: str = "simple"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return True

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        shape = self.get_outline(plant)
        if self.division == "reduced":
            length *= REDUCED_LEAF_SCALE
        if not self.petiole_ratio and plant.traits.has_any(
            "leaf_attachment", *BROAD_BASE_ATTACHMENTS
        ):
            is_auriculate = plant.traits.has_any("leaf_attachment", "clasping")
            shape = replace(
                shape,
                base_width=max(shape.base_width, 0.55),
                base_lobe=max(shape.base_lobe, 0.07 * is_auriculate),
            )
        return self.build_blade(plant, shape, length / max(1, shape.width_ratio * 0.9))
