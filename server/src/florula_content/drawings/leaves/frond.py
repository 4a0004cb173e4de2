"""Fern fronds, divided up to three times."""

from dataclasses import replace
from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape, Margin
from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, compute_directions, place, warp
from florula_content.drawings.leaves.blade_leaf import SUNLIT_COLOR
from florula_content.drawings.leaves.pinnate import place_pairs
from florula_content.drawings.leaves.thistle_leaf import build_margin_spines
from florula_content.drawings.organs import Defaults, DrawingRecord, Leaf
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

SEGMENT_COUNTS = {
    "undivided": (),
    "lobed": (16,),
    "once_pinnate": (20,),
    "twice_pinnate": (18, 12),
    "thrice_pinnate": (12, 9, 5),
}
# Shorter segments are drawn as lobes of their parent.
MIN_SEGMENT_LENGTH = 17
MIN_LENGTH_FOR_BRISTLES = 60
STALK_SCALE_COLOR = "#b5854a"
SEGMENT_SHAPES = {
    "oblong": BladeShape(0.42, 0.35, 0.5, 0.5, base_width=0.75, vein_angle=36),
    "pointed": BladeShape(0.42, 0.25, 0.5, 0.7, base_width=0.3, vein_angle=36),
    "strap": BladeShape(0.2, 0.25, 0.5, 0.55, base_width=1),
    "round": BladeShape(0.75, 0.45, 0.7, 0.5),
    "fan": BladeShape(1.0, 0.72, 1.3, 0.45, venation="fan", vein_angle=22),
    "tongue": BladeShape(0.2, 0.45, 0.16, 0.7, base_lobe=0.07, vein_count=24, vein_angle=72),
}


class Frond(Leaf):
    """`segment_counts` lists the pairs of segments at each level of division."""

    figures: ClassVar[tuple[str, ...]] = ("frond", "pinna", "stipe")

    type: str = "frond"
    color: HexColor = "#5f9448"
    stalk_color: HexColor = "#a3ab62"
    rachis_color: HexColor = "#8aa555"
    scale_color: HexColor = STALK_SCALE_COLOR
    scale_stripe_color: HexColor | None = None
    scale_count: int = Field(default=7, ge=0, le=120)
    bundle_count: int = Field(default=2, ge=1, le=16)  # vascular bundles at the base of the stalk
    stalk_ratio: float = Field(default=0.22, ge=0.02, le=0.7)
    segment_counts: tuple[int, ...] = Field(default=(18, 12), max_length=3)
    width_ratio: float = Field(default=0.36, gt=0, le=1.6)
    widest_at: float = Field(default=0.4, ge=0, lt=1)
    base_ratio: float = Field(default=0.5, gt=0, le=1)  # of the lowest to the longest pinna
    apex_exponent: float = Field(default=0.85, gt=0, le=2)
    pinna_width: float = Field(default=0.26, gt=0, le=1.2)
    pinna_angle: float = Field(default=78, ge=20, le=100)
    segment_shape: Literal["oblong", "pointed", "strap", "round", "fan", "tongue"] = "oblong"
    segment_width: float | None = Field(default=None, gt=0, le=1.5)
    edge: Margin = "entire"
    tooth_count: int = Field(default=8, ge=3, le=40)
    tooth_depth: float = Field(default=0.07, ge=0, le=0.3)
    has_bristle_tips: bool = False
    lobe_count: int = Field(default=0, ge=0, le=12)  # on each side of an ultimate segment
    lobe_depth: float = Field(default=0.5, ge=0, le=0.9)
    wing_width: float = Field(default=0, ge=0, le=0.5)  # joins undivided pinnae; of their length
    is_alternate: bool = False
    basal_pinna_gap: float = Field(default=0, ge=0, le=0.4)  # makes the frond ternate
    tone: float = Field(default=0, ge=-1, le=1)  # pigment density; distant fronds are paler

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "fern")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults: Defaults = {
            "segment_counts": traits.look_up("frond_division", SEGMENT_COUNTS, (18, 12)),
            "scale_count": 70 if traits.is_typically("stalk_scales", "dense") else 7,
        }
        if traits.is_typically("frond_outline", "triangular"):
            defaults |= {
                "widest_at": 0,
                "base_ratio": 1,
                "width_ratio": 0.8,
                "stalk_ratio": 0.4,
                "pinna_width": 0.38,
            }
        return defaults

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        stalk_length = size * self.stalk_ratio
        radius = size**0.5 / 9
        stalk = build_tube(
            stack_points(0, np.linspace(0, stalk_length + 2, 9)),
            (radius * 1.3, radius),
            mix_colors(self.stalk_color, self.rachis_color, np.linspace(-0.5, 1, 9)),
        )
        count, random = self.scale_count, plant.create_random("stalk scales")
        scales = place(
            self.build_stalk_scale(radius * 4.2),
            stack_points(0, random.random(count) ** 1.6 * stalk_length * min(1, count / 20)),
            compute_directions(0, random.uniform(-55, 55, count)),
        )
        return stack_layers(
            stalk
            + scales
            + place(self._build_lamina(size - stalk_length, radius), UP * stalk_length)
        )

    def build_stalk_scale(self, length: float) -> Model:
        color = self.scale_stripe_color or self.scale_color
        return build_lens(
            length, length * 0.38, color, widest_at=0.28, edge_color=self.scale_color, ink=0.5
        )

    def get_segment_shape(self) -> BladeShape:
        shape = SEGMENT_SHAPES[self.segment_shape]
        return replace(
            shape,
            width_ratio=self.segment_width or shape.width_ratio,
            margin=self.edge,
            tooth_count=self.tooth_count,
            lobe_count=self.lobe_count,
            lobe_depth=self.lobe_depth,
            lobe_exponent=0.8,
            tooth_depth=self.tooth_depth,
            tooth_start=0.5 if self.segment_shape == "fan" else 0.1,
        )

    def get_paint(self) -> BladePaint:
        color = deepen_color(self.color, self.tone)
        return BladePaint(
            color, tip_color=mix_colors(color, SUNLIT_COLOR, 0.25), vein_opacity=0.45, ink=0.7
        )

    def build_ultimate_segment(self, shape: BladeShape, length: float, paint: BladePaint) -> Model:
        segment = build_blade(shape, length, paint, 0.07 * (not self.segment_counts))
        if self.has_bristle_tips and length > MIN_LENGTH_FOR_BRISTLES:
            bristles = build_margin_spines(segment, length / 30, deepen_color(self.color, 0.6))
            return stack_layers(segment + bristles)
        return segment

    def build_wing(self, length: float, pinna_length: float, color: Color) -> Model:
        """Build the strip of lamina along an axis of `length` that joins its pinnae."""
        if not self.wing_width:
            return []
        width = pinna_length * self.wing_width * 2
        return build_lens(length, width, color, widest_at=0.3, bluntness=1, ink=0.5)

    def build_segment(self, length: float, level: int) -> Model:
        """Build a segment of division `level`, where 1 is a pinna."""
        if level >= len(self.segment_counts):
            return self.build_ultimate_segment(self.get_segment_shape(), length, self.get_paint())
        count = self.segment_counts[level]
        width_ratio = self.pinna_width if level == 1 else 0.4
        child_length = length * width_ratio * 0.54
        if child_length < MIN_SEGMENT_LENGTH and count > 2:
            shape = BladeShape(
                width_ratio,
                0.15,
                0.4,
                0.8,
                base_width=0.7,
                lobe_count=max(2, min(count, int(length / 5.5))),
                lobe_depth=0.8,
                lobe_exponent=0.6 if self.segment_shape == "oblong" else 1.1,
                lobe_gap=0.1,
                vein_angle=70,
                venation="none",
            )
            return build_blade(shape, length, self.get_paint())
        levels = np.arange(count) / count
        heights = length * (
            0.3 / count**0.7 + 0.86 * (1 - (1 - levels) ** 1.15) * (1 - 0.3 / count**0.7)
        )
        scales = (1 - levels**2 * 0.8) if count > 2 else 1 - levels * 0.2
        child = self.build_segment(child_length, level + 1)
        tip_scale = float(scales[-1])
        tip = float(heights[-1]) + child_length * tip_scale * 0.5
        axis = build_lines(
            stack_points(0, np.linspace(0, tip, 5)),
            deepen_color(self.rachis_color, 0.3),
            max(1.2, length / 90),
        )
        return (
            place_pairs(child, heights, 68 if count > 2 else 52, scales)
            + axis
            + place(child, UP * tip, scale=tip_scale)
        )

    def _build_lamina(self, length: float, radius: float) -> Model:
        if not self.segment_counts:
            return self.build_segment(length, 0)
        count = self.segment_counts[0]
        steps = np.linspace(0, 1, 60)
        rising = self.base_ratio + (1 - self.base_ratio) * np.sin(
            np.minimum(steps / max(self.widest_at, 1e-3), 1) * np.pi / 2
        )
        falling = np.clip((1.04 - steps) / (1.04 - self.widest_at), 0, 1)
        profile = (
            rising
            * (falling if self.widest_at == 0 else np.sin(falling * np.pi / 2))
            ** self.apex_exponent
        )
        # Pinnae stand further apart where they are large.
        density = np.cumsum(1 / (0.25 + np.maximum(profile, steps < self.widest_at)))
        levels = np.interp(np.linspace(density[0], density[-1], count), density, steps).repeat(2)
        levels[2:] += self.basal_pinna_gap * (1 - levels[2:])
        sides = alternate_signs(len(levels))
        if self.is_alternate:
            levels[1:-1:2] += np.diff(levels[::2]) * 0.45
        scales = np.interp(levels, steps, profile)
        longest = length * self.width_ratio / 2
        directions = compute_directions(
            0, sides * self.pinna_angle * np.interp(levels, (0, 0.8, 1), (1.08, 0.92, 0.5))
        )
        model = self.build_wing(length, longest, self.get_paint().color)
        for low, high in ((0.7, 1.0), (0.4, 0.7), (0.0, 0.4)):
            pinna = self.build_segment(longest * high, 1)
            for side in (1, -1):
                selected = (scales > low) & (scales <= high) & (sides == side)
                model += place(
                    warp(pinna, longest * high, sway=-side * 14),
                    stack_points(0, levels[selected] * length * 0.96),
                    directions[selected],
                    scale=scales[selected] / high,
                )
        model += place(self.build_segment(longest * scales[-1], 1), UP * length * 0.96)
        return model + build_tube(
            stack_points(0, np.linspace(0, length * 0.97, 16)), (radius, 0.4), self.rachis_color
        )


def get_frond(plant: DrawingRecord) -> Frond:
    return plant.leaf if isinstance(plant.leaf, Frond) else Frond()
