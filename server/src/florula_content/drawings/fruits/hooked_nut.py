"""A pear-shaped nut that is covered with hooked bristles."""

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.solids import build_body, distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import ORIGIN, UP, place
from florula_content.drawings.fruits.hooked_bur import build_hooked_bristles
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit

NUT_PROFILE = ((0, 0.03), (0.2, 0.13), (0.55, 0.3), (0.82, 0.27), (1, 0))
NUT_COLOR = "#8fa462"
BRISTLE_COLOR = "#857a58"


class HookedNut(Fruit):
    type: str = "hooked_nut"
    is_pendent: bool = True

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        positions, normals = distribute_on_ellipsoid(
            count_samples(size, 1.6, 14, 170), size * 0.56, size * 0.72, (0, 150)
        )
        bristle = build_hooked_bristles(ORIGIN, np.zeros(1), size * 0.16, BRISTLE_COLOR)
        bristles = place(bristle, positions + UP * size * 0.62, normals)
        return build_body(NUT_PROFILE, size, NUT_COLOR) + bristles

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size)
