"""Leaves cut beyond the middle into radiating, lobed segments."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model, merge_outlines
from florula_content.drawings.engine.transforms import compute_directions, place
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

RADIUS_RATIO = 0.8


def place_fan(segment: Model, count: int, spread: float, outer_scale: float) -> Model:
    """Place `count` segments from -`spread` to `spread` degrees, the middle one on top."""
    positions = np.linspace(-1, 1, count) if count > 1 else np.zeros(1)
    positions = positions[np.argsort(-np.abs(positions), kind="stable")]
    scales = 1 - (1 - outer_scale) * np.abs(positions) ** 1.5
    directions = compute_directions(0, positions * spread)
    return [
        batch
        for direction, scale in zip(directions, scales, strict=True)
        for batch in place(segment, direction=direction, scale=scale)
    ]


class PalmatelyDividedLeaf(BladeLeaf):
    petiole_ratios: ClassVar[tuple[float, float]] = (0.28, 0.55)

    type: str = "palmately_divided"
    segment_count: int = Field(default=5, ge=3, le=11)
    segment_width: float = Field(default=0.62, gt=0, le=1.3)
    lobe_count: int = Field(default=3, ge=0, le=8)
    lobe_depth: float = Field(default=0.55, ge=0, le=0.95)
    lobe_exponent: float = Field(default=1.2, ge=0.5, le=1.5)
    spread: float = Field(default=112, ge=20, le=160)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "palmately_divided")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults = super().derive_defaults(traits)
        if traits.is_typically("leaf_tip", "rounded"):
            defaults |= {"lobe_exponent": 0.55, "lobe_depth": 0.4}
        return defaults

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        shape = BladeShape(
            self.segment_width,
            widest_at=0.66,
            base_exponent=1.3,
            apex_exponent=0.75,
            angularity=0.3,
            base_width=0.05,
            lobe_count=self.lobe_count,
            lobe_depth=self.lobe_depth,
            lobe_exponent=self.lobe_exponent,
            lobe_start=0.36,
            vein_angle=27,
        )
        segment = self.build_blade(plant, shape, length * RADIUS_RATIO)
        return merge_outlines(place_fan(segment, self.segment_count, self.spread, 0.78))
