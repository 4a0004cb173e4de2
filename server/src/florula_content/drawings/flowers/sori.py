"""The underside of a fertile fern segment, which stands in for the flower."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import GOLDEN_ANGLE, UP, compute_directions, place
from florula_content.drawings.habits.fern import build_fertile_panicle
from florula_content.drawings.leaves.blade_leaf import PALE_UNDERSIDE_COLOR
from florula_content.drawings.leaves.frond import get_frond
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

SORUS_COLOR = "#96602c"
INDUSIUM_COLOR = "#cfc6ac"


class Sori(Flower):
    figures: ClassVar[tuple[str, ...]] = ("sori", "pinna")

    type: str = "sori"
    pair_count: int = Field(default=4, ge=1, le=20)
    color: HexColor = SORUS_COLOR
    sorus_size: float = Field(default=0.11, gt=0, le=1)  # of the segment's length
    sorus_angle: float = Field(default=40, ge=0, le=90)  # from the midrib

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "fern")

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        kind = plant.traits.get_typical("sori", "round")
        if kind == "separate_part":
            return build_fertile_panicle(plant, size)
        frond = get_frond(plant)
        shape = frond.get_segment_shape()
        blade = build_blade(
            shape,
            size,
            BladePaint(
                mix_colors(frond.color, PALE_UNDERSIDE_COLOR, 0.35),
                vein_color=deepen_color(frond.color, 0.4),
            ),
        )
        margin = blade[0].points[0, :, -1]
        if kind == "marginal":
            rims = np.stack([margin[1:], margin[1:] * (-1, 1, 1)]) * (0.88, 0.98, 1)
            return stack_layers(blade + build_tube(rims, size / 38, self.color))
        heights = (
            np.linspace(
                *((0.35, 0.62) if shape.widest_at > 0.6 else (0.14, 0.72)), self.pair_count
            ).repeat(2)
            * size
        )
        if self.pair_count == 1:
            heights[:] = size * 0.45
        sides = alternate_signs(len(heights))
        offsets = np.interp(heights, np.maximum.accumulate(margin[:, 1]), margin[:, 0]) * 0.46
        return stack_layers(
            blade
            + place(
                self._build_sorus(kind, size * self.sorus_size),
                stack_points(sides * offsets, heights),
                compute_directions(0, sides * self.sorus_angle),
            )
        )

    def _build_sorus(self, kind: str, size: float) -> Model:
        if kind == "linear":
            return place(
                build_lens(size, min(size * 0.3, 16 + size * 0.03), self.color, bluntness=1),
                -UP * size / 2,
            )
        if kind == "hooked":
            path = trace_arcs(-UP * size * 0.5, -10, size * 1.5, 210)
            return build_tube(path, size * 0.22, self.color) + build_tube(
                path, size * 0.12, INDUSIUM_COLOR
            )
        cluster = build_disc(
            np.tile([0.5, 0.43], 12) * size, self.color, deepen_color(self.color, -0.4)
        )
        if kind == "kidney":
            angles = np.linspace(0, 2 * np.pi, 20, endpoint=False)
            return cluster + build_disc(
                size * 0.4 * (1 - 0.85 * np.exp(-((angles - np.pi) ** 2) * 9)),
                INDUSIUM_COLOR,
                "#8f8470",
            )
        grains = (
            compute_directions(0, np.arange(14) * GOLDEN_ANGLE)
            * np.sqrt(np.arange(14))[:, None]
            * size
            * 0.1
        )
        return cluster + place(
            build_disc(size * 0.07, deepen_color(self.color, 0.3), ink=0.3), grains
        )
