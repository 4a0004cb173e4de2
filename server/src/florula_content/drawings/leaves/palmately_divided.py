"""Leaves cut beyond the middle into radiating, lobed segments."""

from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, merge_outlines
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.pinnate import place_pairs
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

RADIUS_RATIO = 0.74
SIDE_LOBE_HEIGHT = 0.24
SIDE_LOBE_SCALE = 0.64
TOOTH_ANGLE = 27
MIN_TOOTHED_LOBE_LENGTH = 40


def place_fan(segment: Model, count: int, spread: float, outer_scale: float) -> Model:
    """Place `count` segments from -`spread` to `spread` degrees, the middle one last."""
    positions = np.linspace(-1, 1, count) if count > 1 else np.zeros(1)
    positions = positions[np.argsort(-np.abs(positions), kind="stable")]
    scales = 1 - (1 - outer_scale) * np.abs(positions) ** 1.5
    return place(segment, direction=compute_directions(0, positions * spread), scale=scales)


class PalmatelyDividedLeaf(BladeLeaf):
    """Each segment has two side lobes at `cleft_angle` degrees, or none if that is 0."""

    petiole_ratios: ClassVar[tuple[float, float]] = (0.36, 0.52)

    type: str = "palmately_divided"
    segment_count: int = Field(default=5, ge=3, le=11)
    segment_width: float = Field(default=0.17, gt=0, le=1.3)
    cleft_angle: float = Field(default=27, ge=0, le=50)
    lobe_count: int = Field(default=1, ge=0, le=8)
    lobe_depth: float = Field(default=0.42, gt=0, le=0.95)
    lobe_exponent: float = Field(default=0.95, ge=0.5, le=1.5)
    spread: float = Field(default=116, ge=20, le=160)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "palmately_divided")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults = super().derive_defaults(traits)
        if traits.is_typically("leaf_tip", "rounded"):
            defaults |= {"lobe_exponent": 0.55, "lobe_depth": 0.36, "segment_width": 0.26}
        return defaults

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        radius = length * RADIUS_RATIO
        segment = self._build_lobe(plant, radius)
        if self.cleft_angle:
            side_lobe = self._build_lobe(plant, radius * SIDE_LOBE_SCALE)
            directions = compute_directions([0, 180], self.cleft_angle)
            segment = place(side_lobe, UP * radius * SIDE_LOBE_HEIGHT, directions) + segment
        return merge_outlines(place_fan(segment, self.segment_count, self.spread, 0.8))

    def _build_lobe(self, plant: DrawingRecord, length: float) -> Model:
        shape = BladeShape(
            self.segment_width,
            widest_at=0.58,
            base_exponent=1.1,
            apex_exponent=self.lobe_exponent,
            base_width=0.2,
            margin="entire" if self.lobe_count else self.margin,
            tooth_count=self.tooth_count,
            tooth_depth=self.tooth_depth,
            venation="midrib_only" if self.lobe_count else "pinnate",
            vein_angle=30,
        )
        paint = replace(
            self.get_paint(plant),
            vein_color=deepen_color(self.color, 0.6),
            vein_opacity=0.45,
            relief=0.6,
        )
        lobe = build_blade(shape, length, paint)
        if not self.lobe_count or length < MIN_TOOTHED_LOBE_LENGTH:
            return lobe
        tooth_paint = replace(
            paint,
            color=mix_colors(
                paint.color, paint.color if paint.tip_color is None else paint.tip_color, 0.5
            ),
            relief=0.3,
        )
        tooth = build_blade(
            replace(shape, width_ratio=self.segment_width * 1.4),
            length * self.lobe_depth,
            tooth_paint,
        )
        heights = np.linspace(0.62, 0.3, 2 * self.lobe_count + 1)[1::2] * length
        return (
            place_pairs(tooth, heights, TOOTH_ANGLE, np.linspace(0.85, 1.1, self.lobe_count)) + lobe
        )
