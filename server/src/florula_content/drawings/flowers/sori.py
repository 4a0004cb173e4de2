"""The underside of a fertile fern segment, which stands in for the flower."""

from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.blade import BladePaint
from florula_content.drawings.engine.blade_shape import BladeShape, compute_rows
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Array, Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    place,
    stretch,
)
from florula_content.drawings.habits.fern import build_fertile_panicle
from florula_content.drawings.leaves.blade_leaf import PALE_UNDERSIDE_COLOR
from florula_content.drawings.leaves.frond import get_frond
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

SORUS_COLOR = "#96602c"
INDUSIUM_COLOR = "#e2dcc4"
SPORANGIUM_COUNT = 14
MIN_SIZE_FOR_SPORANGIA = 40


class Sori(Flower):
    figures: ClassVar[tuple[str, ...]] = ("sori", "pinna")

    type: str = "sori"
    pair_count: int = Field(default=4, ge=1, le=20)
    color: HexColor = SORUS_COLOR
    sorus_size: float = Field(default=0.11, gt=0, le=1)  # of the segment's length
    sorus_angle: float = Field(default=40, ge=0, le=90)  # from the midrib
    sorus_offset: float = Field(default=0.46, gt=0, le=1)  # 1 is on the margin
    sorus_range: tuple[float, float] = (0.14, 0.72)  # of the segment's length
    segment_width: float | None = Field(default=None, gt=0, le=1.5)  # if fertile segments differ
    has_hooded_indusium: bool = False  # over a round sorus
    is_paired: bool = False  # each stripe consists of two linear sori that face each other
    ripe_scale: float = Field(default=1.25, ge=1, le=4)  # of a sorus's width

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "fern")

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        if plant.traits.is_typically("sori", "separate_part"):
            return build_fertile_panicle(plant, size)
        return self.build_segment(plant, size)

    def build_segment(self, plant: DrawingRecord, size: float, *, is_ripe: bool = False) -> Model:
        """Build the underside of an ultimate segment. Ripe sori push their indusia aside."""
        frond, kind = get_frond(plant), plant.traits.get_typical("sori", "round")
        shape = frond.get_segment_shape()
        shape = replace(shape, width_ratio=self.segment_width or shape.width_ratio)
        color = mix_colors(frond.color, PALE_UNDERSIDE_COLOR, 0.35)
        paint = BladePaint(color, vein_color=deepen_color(frond.color, 0.4))
        blade = frond.build_ultimate_segment(shape, size, paint)
        margin = _trace_plain_margin(shape, size)
        if kind == "marginal":
            rims = np.stack([margin, margin * (-1, 1, 1)])[:, margin[:, 1] > size * 0.02]
            band = build_tube(rims * (0.74, 0.96, 1), size / (26 if is_ripe else 40), self.color)
            return stack_layers(blade + band + build_tube(rims * (0.95, 1, 1), size / 60, color))
        sides = alternate_signs(2 * self.pair_count)
        if frond.segment_shape == "fan":
            headings = sides * np.linspace(0.3, 1, self.pair_count).repeat(2) * self.sorus_angle
            positions = compute_directions(0, headings) * size * np.mean(self.sorus_range)
        else:
            headings = sides * self.sorus_angle
            heights = np.linspace(*self.sorus_range, self.pair_count).repeat(2) * size
            half_widths = np.interp(heights, np.maximum.accumulate(margin[:, 1]), margin[:, 0])
            positions = stack_points(sides * half_widths * self.sorus_offset, heights)
        sorus = self._build_sorus(kind, size, is_ripe=is_ripe)
        facing = stack_points(0, 0, sides)  # mirrors the left sori
        return stack_layers(
            blade + place(sorus, positions, compute_directions(0, headings), facing)
        )

    def _build_sorus(self, kind: str, segment_length: float, *, is_ripe: bool) -> Model:
        size, swelling = segment_length * self.sorus_size, self.ripe_scale if is_ripe else 1
        if kind == "linear":
            width = min(size * 0.25, segment_length * 0.045) * swelling
            model = build_lens(size, width, self.color, bluntness=1)
            if self.is_paired:
                model += build_lines(stack_points(0, [0, size]), INDUSIUM_COLOR, max(1, width / 9))
            elif not is_ripe:
                flap = build_lens(size, width * 0.6, INDUSIUM_COLOR, bluntness=0.6, ink=0.5)
                model += place(flap, (width * 0.32, 0, 0))
            return place(model, -UP * size / 2)
        if kind == "hooked":
            path = trace_arcs(-UP * size * 0.6, -8, size * 1.4, 150)
            profile = np.array([0.3, 0.9, 1, 0.6]) * size
            return build_tube(path, profile * 0.22 * swelling, self.color) + build_tube(
                path, profile * 0.12, INDUSIUM_COLOR
            )
        model = self._build_sporangium_cluster(size * swelling)
        if kind == "kidney":
            angles = np.linspace(0, 2 * np.pi, 28, endpoint=False)
            sinus = np.exp(-12 * (angles - np.pi) ** 2)
            radii = size * (0.3 if is_ripe else 0.43) * (1 - 0.92 * sinus)
            model += stretch(build_disc(radii, INDUSIUM_COLOR, "#b5aa94"), y=0.88)
        if self.has_hooded_indusium and not is_ripe:
            hood = build_lens(size * 1.05, size * 0.8, INDUSIUM_COLOR, widest_at=0.3)
            model += place(hood, -UP * size * 0.68)
        return model

    def _build_sporangium_cluster(self, size: float) -> Model:
        index = np.arange(SPORANGIUM_COUNT)
        positions = (
            compute_directions(0, index * GOLDEN_ANGLE) * np.sqrt(index)[:, None] * size / 10
        )
        disc = build_disc(
            np.tile([0.5, 0.43], 12) * size, self.color, deepen_color(self.color, -0.4)
        )
        if size < MIN_SIZE_FOR_SPORANGIA:
            return disc
        sporangium = build_disc(size * 0.07, deepen_color(self.color, 0.3), ink=0.3)
        return disc + place(sporangium, positions)


def _trace_plain_margin(shape: BladeShape, size: float) -> Array:
    """Return the right margin of `shape` without its lobes and teeth."""
    rows = compute_rows(replace(shape, margin="entire", lobe_count=0), size)
    return (rows.origins + rows.spans) * size
