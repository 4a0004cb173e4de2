"""Simple leaves with a tightly curled margin."""

from dataclasses import replace

from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord


class CrispedLeaf(BladeLeaf):
    type: str = "crisped"

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        shape = replace(
            self.get_outline(plant), lobe_count=13, lobe_depth=0.3, lobe_exponent=0.6, vein_angle=75
        )
        return self.build_blade(plant, shape, length)
