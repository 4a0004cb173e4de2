"""Lobed leaves whose lobes and teeth end in spines."""

from dataclasses import replace

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import Color
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import UP, cross, normalize
from florula_content.drawings.leaves.pinnately_lobed import PinnatelyLobedLeaf
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

LEAF_SPINE_COLOR = "#9a8a48"


def build_margin_spines(blade: Model, length: float, color: Color = LEAF_SPINE_COLOR) -> Model:
    """Build a spine at each convex corner of the margin of the first surface of `blade`."""
    margin = blade[0].points[:, :, -1]
    incoming = normalize(margin[:, 1:-1] - margin[:, :-2])
    outgoing = normalize(margin[:, 2:] - margin[:, 1:-1])
    is_corner = cross(incoming, outgoing)[..., 2] > 0.45
    roots, directions = margin[:, 1:-1][is_corner], normalize(incoming - outgoing)[is_corner]
    roots, directions = np.vstack([roots, margin[0, -1]]), np.vstack([directions, UP])
    return build_lines(
        np.stack([roots - directions, roots + directions * length], axis=1), color, 1 + length / 16
    )


class ThistleLeaf(PinnatelyLobedLeaf):
    type: str = "thistle"
    lobe_tooth_depth: float = Field(default=0.08, ge=0, le=0.3)  # 0 keeps the margin trait
    spine_ratio: float = Field(default=0.04, gt=0, le=0.2)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return False

    @override
    def build_blade(self, plant: DrawingRecord, shape: BladeShape, length: float) -> Model:
        if self.lobe_tooth_depth:
            shape = replace(
                shape,
                margin="spiny",
                tooth_count=3 * self.lobe_count + 3,
                tooth_depth=self.lobe_tooth_depth,
            )
        blade = super().build_blade(plant, shape, length)
        return stack_layers(blade + build_margin_spines(blade, length * self.spine_ratio))
