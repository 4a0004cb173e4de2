"""Thick, fleshy leaves."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.organs import DrawingRecord, Leaf
from florula_content.drawings.palette import HexColor


class SucculentLeaf(Leaf):
    type: str = "succulent"
    color: HexColor = "#8fb05c"
    tip_color: HexColor | None = None
    width_ratio: float = Field(default=0.32, gt=0, le=1)
    taper: float = Field(default=0.0, ge=-0.6, le=0.6)  # positive narrows the tip
    is_flat: bool = False

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        width = size * self.width_ratio
        if self.is_flat or size < 60:
            bluntness = 0.25 if self.is_flat else 1.0
            return build_lens(
                size,
                width,
                self.color,
                self.tip_color,
                widest_at=0.5 - self.taper / 2,
                bluntness=bluntness,
                edge_color=deepen_color(self.color, 0.2),
                ink=1,
            )
        body = build_ellipsoid(
            size, width, self.color, taper=self.taper, tip_color=self.tip_color, gloss=0.4
        )
        return stack_layers(body)
