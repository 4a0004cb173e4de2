"""A furrowed receptacle crowned with hooked bristles."""

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.model import Array, Model, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_body, build_lines
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit

BUR_PROFILE = ((0, 0.04), (0.2, 0.16), (0.55, 0.28), (0.7, 0.24), (0.9, 0.04))
BUR_COLOR = "#97a058"
HOOK_COLOR = "#a5603f"


def build_hooked_bristles(starts: Array, headings: Array, length: float, color: str) -> Model:
    """Build bristles of `length` in the plane of the page, at `headings` degrees from +y."""
    shafts = trace_arcs(starts, headings, length, 0, 2)
    hooks = trace_arcs(shafts[:, -1], headings, length * 0.3, -np.copysign(220, headings), 5)
    return build_lines(np.concatenate([shafts, hooks], axis=1), color, max(1, length / 37))


class HookedBur(Fruit):
    type: str = "hooked_bur"
    is_pendent: bool = True

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        offsets = np.linspace(-1, 1, count_samples(size, 6, 7, 26))
        starts = stack_points(offsets * size * 0.26, size * 0.6)
        bristles = build_hooked_bristles(starts, offsets * 62, size * 0.34, HOOK_COLOR)
        return stack_layers(
            build_body(BUR_PROFILE, size, BUR_COLOR, rib_count=10, groove_depth=0.15) + bristles
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size)
