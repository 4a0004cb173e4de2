"""Capsules. Also the fruit type of any plant that no other type matches."""

from typing import Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, as_array, group_by_depth, stack_points
from florula_content.drawings.engine.solids import (
    build_body,
    build_ellipsoid,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    UP,
    compute_directions,
    place,
    place_whorl,
    stretch,
)
from florula_content.drawings.flowers.floral_parts import (
    MIN_SIZE_FOR_STAMENS,
    STYLE_COUNTS,
    anchor_whorl,
    build_lobed_tube,
    get_petal_count,
)
from florula_content.drawings.fruits.cross_section import build_cross_section
from florula_content.drawings.fruits.seeds import (
    build_persistent_calyx,
    build_seed,
    build_seed_group,
)
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

CAPSULE_WIDTHS = {
    "round": 0.92,
    "egg": 0.62,
    "elongated": 0.24,
    "flat": 0.85,
    "heart": 0.95,
    "three_sided": 0.65,
}
CAPSULE_RADII = ((0, 0.12), (0.1, 0.66), (0.36, 1.0), (0.66, 0.9), (0.88, 0.52), (1, 0.04))
OPENING_COLOR = "#4a3524"
SECTION_COLOR = "#eadfb8"


class Capsule(Fruit):
    type: str = "capsule"
    color: HexColor = STRAW_COLOR
    seed_color: HexColor = SEED_COLOR
    width_ratio: float = Field(default=0.62, gt=0, le=1.6)
    valve_count: int = Field(default=3, ge=2, le=16)
    opening: Literal["valves", "teeth", "pores", "basal_pores", "lid", "closed"] = "valves"
    beak_ratio: float = Field(default=0.12, ge=0, le=4)
    calyx_ratio: float = Field(default=0.55, ge=0, le=2)
    has_two_beaks: bool = False
    is_unilocular: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return True

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_elongated = traits.is_typically("fruit_shape", "elongated")
        style_count = traits.look_up("style_count", STYLE_COUNTS, 1)
        return {
            "width_ratio": traits.look_up("fruit_shape", CAPSULE_WIDTHS, 0.62),
            "valve_count": min(style_count, 8)
            if style_count > 1
            else 2 + get_petal_count(traits) % 2,
            "beak_ratio": 0.55 if traits.has_any("fruit_appendage", "beak") else 0.12,
            "size_ratio": 1.1 if is_elongated else 0.55,
            "calyx_ratio": 0.22 if is_elongated else 0.55,
        }

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        profile = as_array(CAPSULE_RADII) * (1, self.width_ratio / 2)
        colors = (mix_colors(self.color, plant.stem_color, 0.55), self.color)
        if self.opening in ("valves", "teeth") and size > MIN_SIZE_FOR_STAMENS:
            is_toothed = self.opening == "teeth"
            radius = self.width_ratio / 2
            profile[-2:] = (
                [(0.88, radius * 0.55), (1, radius * 0.78)]
                if is_toothed
                else [(0.86, radius * 0.72), (1, radius * 0.45)]
            )
            count = self.valve_count * (2 if is_toothed else 1)
            body = build_lobed_tube(profile, size, count, 0.12 if is_toothed else 0.3, colors, 1.2)
            positions, _ = distribute_on_ellipsoid(14, size * radius * 0.8, size * 0.2, (0, 100))
            body += place(
                build_seed(size * radius * 0.34, self.seed_color), positions + UP * size * 0.62
            )
        else:
            body = build_body(
                profile,
                size,
                colors[0],
                tip_color=self.color,
                rib_count=self.valve_count * 2,
                groove_depth=0.07,
            )
            body += self._build_opening(size)
            body += build_tube(
                trace_arcs(UP * size * 0.93, [-18, 18], size * self.beak_ratio, [-35, 35])
                if self.has_two_beaks
                else stack_points(0, np.linspace(0.97, 1 + self.beak_ratio, 4) * size),
                (size / 40, size / 110),
                deepen_color(self.color, 0.3),
            )
        body = group_by_depth(body, UP * size * 0.1)
        if plant.traits.is_typically("fruit_shape", "flat", "heart"):
            body = stretch(body, z=0.45)
        if plant.traits.is_typically("ovary_position", "inferior"):
            return body + place(
                build_persistent_calyx(plant, size * self.calyx_ratio * 0.7, 50), UP * size * 0.9
            )
        calyx = build_persistent_calyx(plant, size * self.calyx_ratio, 40 + 40 * self.width_ratio)
        return body + anchor_whorl(calyx, 0, size * 0.3)

    def _build_opening(self, size: float) -> Model:
        height = {"pores": 0.8, "basal_pores": 0.2, "lid": 0.58}.get(self.opening)
        if height is None:
            return []
        radius = float(np.interp(height, *as_array(CAPSULE_RADII).T)) * size * self.width_ratio / 2
        if self.opening == "lid":
            ring = (
                compute_directions(np.linspace(0, 360, 41), 90) * radius * 1.07 + UP * height * size
            )
            return build_tube(ring, size / 110, deepen_color(self.color, 0.7))
        pore = build_ellipsoid(size * 0.1, size * 0.08, OPENING_COLOR)
        return place_whorl(
            pore, max(self.valve_count, 4), 0, (height - 0.05) * size, radius, phase=65
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        if self.is_unilocular:
            return build_seed_group(plant, size, self.seed_color, 0.85)
        section = build_cross_section(
            size * 0.8,
            self.valve_count,
            self.color,
            SECTION_COLOR,
            self.seed_color,
            4,
        )
        return section + place(
            build_seed(size * 0.3, self.seed_color), (size * 0.42, -size * 0.62, 0)
        )
