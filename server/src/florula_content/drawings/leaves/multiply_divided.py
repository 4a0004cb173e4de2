"""Leaves that are two to four times pinnate or ternate."""

from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, merge_outlines, stack_points
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.outlines import LEAF_OUTLINES
from florula_content.drawings.leaves.pinnate import place_pairs
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

# A level whose parts would be shorter than this is drawn as one lobed segment.
MIN_DIVIDED_LENGTH = 52
BROAD_SHAPES = ("ovate", "round", "obovate", "heart", "kidney")
NARROW_OUTLINE_WIDTHS = {"lanceolate": 0.42, "elliptic": 0.56}
PINNA_WIDTH_RATIO = 0.7


class MultiplyDividedLeaf(BladeLeaf):
    """`pair_counts` lists the pairs per level; (1, 1) is twice ternate."""

    petiole_ratios: ClassVar[tuple[float, float]] = (0.18, 0.32)

    type: str = "multiply_divided"
    pair_counts: tuple[int, ...] = Field(default=(5, 3), min_length=1, max_length=4)
    outline_width: float = Field(default=0.95, gt=0, le=1.6)
    outline_widest_at: float = Field(default=0.0, ge=0, lt=1)
    branch_angle: float = Field(default=56, ge=15, le=90)
    segment_width: float = Field(default=0.55, gt=0, le=1.3)
    lobe_count: int = Field(default=3, ge=0, le=8)
    lobe_depth: float = Field(default=0.72, ge=0, le=0.95)
    lobe_exponent: float = Field(default=1.1, ge=0.5, le=1.5)
    rachis_wing_width: float = Field(default=0.0, ge=0, le=0.3)  # per lamina length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "multiply_divided")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults = super().derive_defaults(traits)
        if traits.is_typically("leaf_tip", "rounded"):
            defaults |= {
                "lobe_exponent": 0.5,
                "lobe_count": 2,
                "lobe_depth": 0.5,
                "segment_width": 0.75,
            }
        if traits.is_typically("leaf_shape", "thread"):
            defaults |= {"segment_width": 0.05, "lobe_count": 0, "pair_counts": (5, 3, 1)}
        elif traits.is_typically("leaf_shape", "linear"):
            defaults |= {"segment_width": 0.14, "lobe_count": 0, "tooth_count": 0}
        elif width := traits.look_up("leaf_shape", NARROW_OUTLINE_WIDTHS, 0.0):
            defaults |= {"pair_counts": (7, 2), "outline_width": width, "outline_widest_at": 0.45}
        elif traits.is_typically("leaf_shape", *BROAD_SHAPES):
            defaults |= {"pair_counts": (3, 2), "outline_width": 1.05}
        return defaults

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        lamina = self._build_level(plant, length, 0)
        if not self.rachis_wing_width:
            return lamina
        shape = BladeShape(
            self.rachis_wing_width, 0.6, 0.5, 0.5, base_width=0.7, venation="midrib_only"
        )
        return merge_outlines(build_blade(shape, length * 0.93, self.get_paint(plant)) + lamina)

    def _build_level(self, plant: DrawingRecord, length: float, level: int) -> Model:
        is_too_small = length < MIN_DIVIDED_LENGTH * (1 if self.lobe_count else 0.4)
        if level == len(self.pair_counts) or (level and is_too_small):
            return self._build_segment(plant, length)
        pair_count = self.pair_counts[level]
        if pair_count == 1:
            positions, scales = np.array([0.3 if level else 0.0]), np.array([0.88])
            part_ratio, end = (0.56, 0.44) if level else (0.8, 0.2)
        else:
            width = PINNA_WIDTH_RATIO if level else self.outline_width
            widest_at = 0.0 if level else self.outline_widest_at
            end = 1 - 1.05 / (pair_count + 1)
            steps = np.arange(pair_count) / (pair_count - 0.6)
            start = 0.13 if level else 0.0
            positions = start + (end - start) * (1 - (1 - steps) ** (1.0 if widest_at else 1.15))
            scales = np.interp(positions, (-1e-6, widest_at, 1), (0.55, 1, 0.3))
            part_ratio = width / 2 / np.sin(np.radians(self.branch_angle))
        part = self._build_level(plant, length * part_ratio, level + 1)
        angle = self.branch_angle * (0.88 if level else 1)
        return (
            self.build_axis(plant, length * end + 1, length * (0.6 if level else 0.9))
            + place_pairs(part, positions * length, angle, scales)
            + place(part, UP * length * end, scale=min(1.0, (1 - end) / part_ratio))
        )

    def _build_segment(self, plant: DrawingRecord, length: float) -> Model:
        if self.segment_width < LEAF_OUTLINES["linear"].width_ratio:
            return build_lines(
                stack_points(0, [0, length]), deepen_color(self.color, 0.2), max(1.2, length / 22)
            )
        shape = BladeShape(
            self.segment_width,
            widest_at=0.42 if self.lobe_exponent > 0.8 else 0.6,
            base_exponent=1.1,
            apex_exponent=min(self.lobe_exponent, 1),
            margin="entire" if self.lobe_count else self.margin,
            tooth_count=self.tooth_count,
            tooth_depth=self.tooth_depth * 1.6,
            lobe_count=self.lobe_count,
            lobe_depth=self.lobe_depth,
            lobe_exponent=self.lobe_exponent,
            lobe_start=0.15,
            vein_angle=36,
        )
        return build_blade(shape, length, replace(self.get_paint(plant), ink=0.8))
