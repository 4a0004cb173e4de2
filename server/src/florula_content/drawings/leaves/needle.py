"""Needles and scale leaves of conifers and clubmosses, singly and along shoots."""

from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape, Margin
from florula_content.drawings.engine.colors import deepen_color, parse_color
from florula_content.drawings.engine.curves import interpolate_path, measure_path
from florula_content.drawings.engine.model import Array, Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens, build_ribbons
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    ORIGIN,
    UP,
    compute_directions,
    place,
    warp,
)
from florula_content.drawings.organs import Defaults, DrawingRecord, Leaf
from florula_content.drawings.palette import LEAF_COLORS, HexColor
from florula_content.drawings.traits import Traits

NEEDLES_PER_BUNDLE = {"pairs": 2, "fives": 5, "tufts": 22}
STOMATA_COLOR = "#e6eee6"
NEEDLE_SHEATH_COLOR = "#a5855c"
MIN_LENGTH_FOR_STRIPES = 70


class Needle(Leaf):
    """`length`, `width` and `spacing` are layout units in the habit view."""

    figures: ClassVar[tuple[str, ...]] = ("needle_shoot", "needle")

    type: str = "needle"
    color: HexColor = LEAF_COLORS["green"]
    shoot_color: HexColor = "#96724a"
    length: float = Field(default=36, gt=0, le=200)
    width: float = Field(default=4, gt=0, le=20)
    spacing: float = Field(default=7, gt=0, le=80)
    angle: float = Field(default=55, ge=0, le=110)
    rank_count: int = Field(default=4, ge=2, le=6)  # 2 gives a flat, parted shoot
    curve: float = Field(default=0, ge=-90, le=90)
    edge: Margin = "entire"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "conifer", "clubmoss")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults: Defaults = {
            "color": traits.look_up("leaf_color", LEAF_COLORS, LEAF_COLORS["green"])
        }
        if traits.is_typically("needle_grouping", "pairs", "fives"):
            defaults |= {"length": 100, "width": 2.4, "spacing": 14, "angle": 42}
        return defaults

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        """Build one needle, or the bundle of a short shoot."""
        count = plant.traits.look_up("needle_grouping", NEEDLES_PER_BUNDLE, 1)
        width = self.width * (size / self.length) ** 0.85
        if count == 1:
            return warp(self.build_single(plant, size, width, "above"), size, sway=self.curve)
        offsets = np.linspace(-1, 1, count)
        paths = trace_arcs(
            ORIGIN,
            offsets * min(2.6 * count + 2, 78),
            size * (1 - 0.2 * (np.arange(count) % 2) * (count > 5)),
            self.curve + offsets * 5,
            4 if width < 3 else 9,
        )
        if width < 3:
            return build_lines(paths[::2], deepen_color(self.color, 0.2), width) + build_lines(
                paths[1::2], deepen_color(self.color, -0.15), width
            )
        model = build_ribbons(
            paths, as_array([0.8, 1, 1, 1, 1, 0.2]) * width, parse_color(self.color)
        )
        if plant.traits.is_typically("needle_stripes", "above"):
            model += build_lines(paths[:, :-1], STOMATA_COLOR, max(1, width / 5))
        return stack_layers(
            model
            + place(
                build_ellipsoid(size * 0.15, width * 2.6, NEEDLE_SHEATH_COLOR), -UP * size * 0.05
            )
        )

    def build_single(
        self, plant: DrawingRecord, length: float, width: float, side: Literal["above", "below"]
    ) -> Model:
        color = deepen_color(self.color, -0.3 * (side == "below"))
        is_blunt = plant.traits.is_typically("leaf_tip", "rounded", "notched")
        is_tapering = plant.traits.is_typically(
            "plant_group", "clubmoss"
        ) or plant.traits.is_typically("needle_grouping", "threes", "scales")
        if length < MIN_LENGTH_FOR_STRIPES:
            needle = build_lens(
                length,
                width,
                color,
                deepen_color(color, -0.2),
                widest_at=0.25 if is_tapering else 0.5,
                bluntness=0.2 if is_tapering else 1,
                ink=0.5,
            )
        else:
            shape = BladeShape(
                width / length,
                0.22 if is_tapering else 0.6,
                0.3,
                0.9 if is_tapering else 0.22 if is_blunt else 0.5,
                notch=0.05 * plant.traits.has_any("leaf_tip", "notched"),
                margin=self.edge,
                tooth_count=7,
                tooth_depth=width / length * (0.25 if self.edge == "spiny" else 0.08),
                venation="midrib_only",
            )
            needle = build_blade(shape, length, BladePaint(color, gloss=0.2))
        if plant.traits.is_typically("needle_stripes", side) and width > 4:
            offsets = np.array([[-0.2], [0.2]] if side == "below" else [[0.0]]) * width
            needle += build_lines(
                stack_points(
                    offsets, np.array([0.12, 0.5, 0.82 if side == "below" else 0.7]) * length
                ),
                STOMATA_COLOR,
                max(1, width * (0.19 if side == "below" else 0.3)),
                0.9,
            )
        return stack_layers(needle)

    def build_shoots(
        self, plant: DrawingRecord, paths: list[Array], scale: float = 1.0, radius: float = 2.4
    ) -> Model:
        """Build an axis with needles along each of `paths`, which have equal sample counts."""
        random = plant.create_random("needles", len(paths))
        is_tufted = plant.traits.is_typically("needle_grouping", "tufts")
        positions, headings, scales = [], [], []
        for path in paths:
            node_count = max(2, int(measure_path(path)[-1] / (self.spacing * scale)))
            fractions = np.linspace(0.04, 1, node_count).repeat(1 if is_tufted else self.rank_count)
            if is_tufted:
                across = alternate_signs(node_count)
            elif self.rank_count < 4:
                across = np.tile([-1, 1, 0.25][: self.rank_count], node_count)
            else:
                across = np.cos(np.radians(np.arange(len(fractions)) * GOLDEN_ANGLE))
            apical_taper = np.interp((1 - fractions) * node_count, (0, 3), (0.45, 1))
            positions.append(
                interpolate_path(path, fractions)
                + FRONT * (6 - 8 * np.abs(across) - 2 * fractions)[:, None] * scale
            )
            headings.append(
                get_headings(path, fractions)
                + np.sign(across) * np.abs(across) ** 0.6 * self.angle * apical_taper
                + random.normal(0, 3.5, len(across))
            )
            scales.append(
                (0.72 + 0.28 * np.abs(across))
                * random.uniform(0.88, 1.05, len(across))
                * (0.6 + 0.4 * apical_taper)
            )
        needles = place(
            self.build(plant, self.length * scale),
            np.concatenate(positions),
            compute_directions(0, np.concatenate(headings)),
            scale=np.concatenate(scales),
        )
        return (
            build_tube(np.stack(paths), (radius * scale, radius * scale * 0.6), self.shoot_color)
            + needles
        )


def get_needle(plant: DrawingRecord) -> Needle:
    return plant.leaf if isinstance(plant.leaf, Needle) else Needle()
