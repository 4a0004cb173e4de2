"""A dense, ovoid head of tiny flowers without petals."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    build_lines,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.organs import DrawingRecord, Inflorescence
from florula_content.drawings.palette import ANTHER_COLOR, HexColor


class BurnetHead(Inflorescence):
    type: str = "burnet_head"
    length: float = Field(default=60, gt=0)
    width: float = Field(default=44, gt=0)
    color: HexColor = "#6a1c2c"
    tip_color: HexColor = "#8a2c40"
    has_long_stamens: bool = False

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        factor = scale if scale > 1 else scale**0.4
        length, width = self.length * factor, self.width * factor
        positions, normals = distribute_on_ellipsoid(90, width * 0.88, length * 0.9)
        centres = positions[normals[:, 2] > -0.1] + UP * length / 2
        is_upper = centres[:, 1] > length * 0.55
        model = build_ellipsoid(length, width * 0.9, deepen_color(self.color, 0.5))
        for color, selected in ((self.color, ~is_upper), (self.tip_color, is_upper)):
            flower = build_disc(
                np.tile([0.12, 0.1, 0.05], 4) * width,
                deepen_color(color, -0.15),
                deepen_color(color, 0.6),
            )
            model += place(flower, centres[selected])
        if self.has_long_stamens:
            starts = centres[centres[:, 1] < length * 0.35].repeat(2, axis=0)
            sides = np.sign(starts[:, 0])
            headings = (
                plant.create_random("stamens", variant).uniform(100, 160, len(starts)) * sides
            )
            filaments = trace_arcs(starts, headings, width * 0.6, sides * 180 - headings, 5)
            model += build_lines(filaments, self.tip_color, opacity=0.6) + place(
                build_disc(width / 22, ANTHER_COLOR), filaments[:, -1]
            )
        return stack_layers(model)
