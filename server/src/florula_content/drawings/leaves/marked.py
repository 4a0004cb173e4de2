"""Simple leaves with a dark blotch, a central stripe or gland dots."""

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.curves import resample_path
from florula_content.drawings.engine.hairs import build_spots
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.leaves.simple import SimpleLeaf
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits


class MarkedLeaf(SimpleLeaf):
    type: str = "marked"
    blotch_color: HexColor | None = None
    stripe_color: HexColor | None = None
    dot_color: HexColor | None = None
    rim_dot_color: HexColor | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return False

    @override
    def build_blade(self, plant: DrawingRecord, shape: BladeShape, length: float) -> Model:
        unspotted = plant.model_copy(update={"traits": plant.traits.replace(leaf_color="green")})
        blade = super().build_blade(unspotted, shape, length)
        marks: Model = []
        if self.blotch_color:
            half = build_lens(
                length * 0.2, length * shape.width_ratio * 0.34, self.blotch_color, ink=0
            )
            marks += place(half, UP * length * 0.56, compute_directions([0, 180], 160))
        if self.stripe_color:
            width = length * shape.width_ratio * 0.2
            marks += build_lens(length * 0.97, width, self.stripe_color, bluntness=1, ink=0)
        if self.dot_color and length > 90:
            marks += build_spots(
                blade, 70, length / 110, self.dot_color, plant.create_random("dots")
            )
        if self.rim_dot_color and length > 40:
            margin = resample_path(blade[0].points[0, :, -1], 16)[2:] * (0.88, 0.98, 1)
            marks += place(
                build_disc(length / 75, self.rim_dot_color, ink=0),
                np.vstack([margin, margin * (-1, 1, 1)]),
            )
        return stack_layers(blade + marks)
