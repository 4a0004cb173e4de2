"""Once-pinnate leaves that end in a leaflet, a tendril or a point."""

from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.model import Array, Model, as_array, stack_points
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import (
    FRONT,
    ORIGIN,
    UP,
    compute_directions,
    place,
    warp,
)
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.outlines import TOOTH_COUNTS, TOOTH_DEPTHS
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

PAIR_COUNTS = {"2_to_4": 1, "5_to_9": 3, "10_to_20": 7, "over_20": 11}
MAX_LEAFLET_RATIO = 0.42
LEAFLET_OVERLAP = 0.98
TENDRIL_RATIO = 0.3


def place_pairs(part: Model, heights: Array, angle: float, scales: Array) -> Model:
    """Place `part` on both sides of the y axis at `heights`, `angle` degrees from it."""
    directions = compute_directions(np.tile([0, 180], len(heights)), angle)
    return place(part, stack_points(0, heights.repeat(2)), directions, scale=scales.repeat(2))


def build_tendril(length: float, color: Color) -> Model:
    """Build a three-branched tendril with coiled ends."""
    t = np.linspace(0, 1, 26)
    angles = 9.5 * t**4.5
    steps = stack_points(np.sin(angles), np.cos(angles)) * length / 17 * (1 - 0.6 * t[:, None])
    branch = np.concatenate([ORIGIN[None], steps.cumsum(axis=0)])
    line = build_lines(branch, deepen_color(color, 0.3), max(1.0, length / 70))
    positions = stack_points(0, [0, length * 0.25, length * 0.25])
    directions = compute_directions([0, 0, 180], [0, 48, 48])
    return place(line, positions, directions, [FRONT, FRONT, -FRONT], [1, 0.6, 0.6])


class PinnateLeaf(BladeLeaf):
    petiole_ratios: ClassVar[tuple[float, float]] = (0.14, 0.26)

    type: str = "pinnate"
    pair_count: int = Field(default=3, ge=1, le=20)
    leaflet_ratio: float | None = Field(default=None, gt=0, le=0.9)
    leaflet_angle: float = Field(default=64, ge=10, le=100)
    terminal_scale: float = Field(default=1.05, gt=0, le=3)
    basal_scale: float = Field(default=0.82, gt=0, le=2)
    leaflet_lobe_count: int = Field(default=0, ge=0, le=10)
    has_intercalary_leaflets: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("leaf_division", "pinnate")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return super().derive_defaults(traits) | {
            "pair_count": round(traits.look_up_mean("leaflet_count", PAIR_COUNTS, 3)),
            "tooth_count": round(0.7 * traits.look_up("leaf_margin", TOOTH_COUNTS, 0)),
            "tooth_depth": 1.7 * traits.look_up("leaf_margin", TOOTH_DEPTHS, 0.0),
        }

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        shape = replace(
            self.get_outline(plant), lobe_count=self.leaflet_lobe_count, lobe_exponent=1.2
        )
        end = plant.traits.get_typical("leaf_end", "leaflet")
        fitting_ratio = LEAFLET_OVERLAP / (max(shape.width_ratio, 0.3) * self.pair_count * 1.15 + 1)
        leaflet_length = length * (
            self.leaflet_ratio
            or min(fitting_ratio, MAX_LEAFLET_RATIO * (1.5 if self.pair_count == 1 else 1))
        )
        end_length = {
            "leaflet": leaflet_length * self.terminal_scale,
            "tendril": length * TENDRIL_RATIO,
        }
        rachis_length = max(length - end_length.get(end, leaflet_length * 0.6), length * 0.15)
        spacing = rachis_length / (self.pair_count - 0.55)
        heights = as_array(np.arange(self.pair_count) * spacing)
        scales = np.interp(heights / rachis_length, (0, 0.5, 1), (self.basal_scale, 1, 0.9))
        leaflet = warp(
            self.build_blade(plant, shape, leaflet_length), leaflet_length, fold=0.15, bend=18
        )
        model = self.build_axis(plant, rachis_length + 1, length * 0.8)
        if self.has_intercalary_leaflets:
            model += place_pairs(leaflet, heights[:-1] + spacing / 2, 80, scales[:-1] * 0.28)
        model += place_pairs(leaflet, heights, self.leaflet_angle, scales)
        if end == "leaflet":
            model += place(leaflet, UP * rachis_length, scale=self.terminal_scale)
        elif end == "tendril":
            model += place(build_tendril(length * TENDRIL_RATIO, self.color), UP * rachis_length)
        return model
