"""The cyathium of a spurge between its two bracts."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model, as_array, group_by_depth, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, place, place_whorl, warp
from florula_content.drawings.flowers.floral_parts import anchor_whorl, build_stamens
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import ANTHER_COLOR, PISTIL_COLOR, HexColor

MIN_SIZE_FOR_GLANDS = 70
OVARY_GREEN = "#8fae58"


def build_cyathial_bracts(color: Color, length: float, width_ratio: float) -> Model:
    """Build two opposite bracts that open towards +y."""
    shape = BladeShape(width_ratio, 0.38, 0.5, 0.7, base_width=0.5, venation="fan")
    bract = build_blade(
        shape,
        length,
        BladePaint(color, base_color=deepen_color(color, 0.2), relief=0.5, vein_opacity=0.3),
    )
    return anchor_whorl(place_whorl(warp(bract, length, cup=0.4), 2, 76, phase=0), 0, length * 0.02)


class Cyathium(Flower):
    type: str = "cyathium"
    bract_width: float = Field(default=1.2, gt=0, le=2)
    gland_color: HexColor = "#dcc030"
    horn_length: float = Field(default=0.0, ge=0, le=0.2)  # 0 gives oval glands

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        bracts = build_cyathial_bracts(plant.flower_color, size / 2, self.bract_width)
        if size < MIN_SIZE_FOR_GLANDS:
            glands = build_disc(
                np.tile([0.17, 0.17, 0.08], 4) * size, self.gland_color, plant.stem_color
            )
            return bracts + place(glands, UP * size * 0.1, FRONT, UP)
        across = np.linspace(-1, 1, 11)
        path = stack_points(
            across * size * 0.07, size * (0.1 + self.horn_length * np.abs(across) ** 2.5)
        )
        gland = build_tube(
            path,
            (np.sqrt(1.01 - across**2) ** (3 if self.horn_length else 1)) * size * 0.034,
            self.gland_color,
            gloss=0.5,
        )
        cup = build_ellipsoid(size * 0.15, size * 0.17, PISTIL_COLOR)
        stamens = build_stamens(5, size * 0.08, 40, ANTHER_COLOR, plant.create_random("stamens"))
        stalk = sample_bezier(
            UP * size * 0.1, UP * size * 0.25, as_array((0, 0.2, -0.17)) * size, count=6
        )
        ovary = build_ellipsoid(
            size * 0.17, size * 0.19, OVARY_GREEN, rib_count=3, groove_depth=0.3
        )
        parts = (
            cup
            + place_whorl(gland, 4, 88, size * 0.13, phase=45)
            + place(stamens, UP * size * 0.13)
        )
        parts += build_tube(stalk, size / 90, PISTIL_COLOR) + place(ovary, stalk[-1], (0, 0.2, -1))
        return bracts + group_by_depth(parts, UP * size * 0.1)
