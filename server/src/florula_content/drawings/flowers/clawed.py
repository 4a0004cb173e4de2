"""Flowers of the pinks and campions: clawed petals on a tubular or inflated calyx."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.blade import BladePaint
from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import sample_spline
from florula_content.drawings.engine.model import (
    Model,
    as_array,
    merge_outlines,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_body, build_lines
from florula_content.drawings.engine.transforms import (
    ORIGIN,
    UP,
    compute_directions,
    place,
    place_whorl,
)
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS, anchor_whorl
from florula_content.drawings.flowers.radial import RadialFlower
from florula_content.drawings.leaves.palmately_divided import place_fan
from florula_content.drawings.organs import DrawingRecord, FlowerStage
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

MIN_SIZE_FOR_CALYX_TEETH = 110


class ClawedFlower(RadialFlower):
    """`segment_count` cuts each petal into narrow segments. `tube_length` is the calyx length."""

    type: str = "clawed"
    tube_length: float = Field(default=0.6, gt=0, le=3)
    calyx_radius: float = Field(default=0.1, gt=0, le=0.5)
    calyx_mouth: float = Field(default=0.8, gt=0, le=1.5)  # in multiples of calyx_radius
    calyx_vein_count: int = Field(default=10, ge=0, le=30)
    calyx_vein_color: HexColor = "#5d6b3c"
    epicalyx_ratio: float = Field(default=0.0, ge=0, le=1.2)
    epicalyx_color: HexColor | None = None
    segment_count: int = Field(default=0, ge=0, le=15)
    segment_width: float = Field(default=0.12, gt=0, le=0.6)
    segment_spread: float = Field(default=30, ge=0, le=70)
    corona_color: HexColor | None = None
    ring_color: HexColor | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return False

    @override
    def get_display_direction(self, plant: DrawingRecord) -> tuple[float, float, float]:
        return (0.35, 0.65, 0.72)

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        if stage == "bud":
            return self._build_calyx_tube(plant, size * 0.75, 0.1)
        limb = self.build_corolla(plant, size, 5) + self.build_center(plant, size)
        if self.corona_color and size > MIN_SIZE_FOR_STAMENS:
            scale = build_lens(size * 0.1, size * 0.05, self.corona_color, bluntness=0.7)
            limb += anchor_whorl(
                place_whorl(scale, 10, 40, 0, size * 0.05), size * 0.06, size * 0.03
            )
        return self._build_calyx_tube(plant, size, self.calyx_mouth) + place(
            limb, UP * size * self.tube_length
        )

    @override
    def build_petal(self, plant: DrawingRecord, length: float, paint: BladePaint) -> Model:
        if self.segment_count:
            segment = build_lens(
                length * 0.76,
                length * self.segment_width,
                plant.flower_color,
                widest_at=0.6,
                bluntness=0.7,
            )
            claw = build_lens(
                length * 0.6, length * 0.2, self.center_color or plant.flower_color, widest_at=0.7
            )
            fan = place_fan(segment, self.segment_count, self.segment_spread, 0.72)
            return merge_outlines(place(fan, UP * length * 0.26) + claw)
        petal = super().build_petal(plant, length, paint)
        if self.ring_color:
            zigzag = (
                stack_points(np.linspace(-0.15, 0.15, 7), 0.36 + 0.025 * alternate_signs(7), 0.02)
                * length
            )
            petal = stack_layers(petal + build_lines(zigzag, self.ring_color, length / 20))
        return petal

    def _build_calyx_tube(self, plant: DrawingRecord, size: float, mouth: float) -> Model:
        length, color = size * self.tube_length, self.sepal_color or plant.stem_color
        radii = (
            as_array((0.2, 0.8, 1, (1 + mouth) / 2 + 0.08, mouth))
            * self.calyx_radius
            / self.tube_length
        )
        profile = np.column_stack([(0, 0.12, 0.42, 0.75, 0.97), radii])
        model = build_body(
            profile, length, mix_colors(color, plant.stem_color, 0.3), tip_color=color
        )
        curve = sample_spline(profile, 9) * length
        count = min(self.calyx_vein_count, int(size * self.calyx_radius * 1.2))
        veins = (
            compute_directions(np.arange(count) * 360 / max(count, 1), 90)[:, None]
            * curve[:, 1:]
            * 1.05
            + UP * curve[:, :1]
        )
        parts = build_lines(veins, self.calyx_vein_color, max(1, size / 200), 0.6)
        if size > MIN_SIZE_FOR_CALYX_TEETH:
            radius = size * self.calyx_radius * mouth
            tooth = build_lens(length * 0.24, radius * 1.2, color, widest_at=0.3)
            parts += place_whorl(tooth, 5, 8, length * 0.84, radius * 1.08)
        if self.epicalyx_ratio:
            scale = build_lens(
                length * self.epicalyx_ratio,
                size * self.calyx_radius * 1.7,
                self.epicalyx_color or color,
            )
            parts += place_whorl(scale, 4, 6, 0, size * self.calyx_radius * 0.7, phase=45)
        return stack_layers(model, ORIGIN) + anchor_whorl(parts, 0, size * 0.005)
