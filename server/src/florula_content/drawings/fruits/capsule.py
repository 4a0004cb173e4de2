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
from florula_content.drawings.flowers.part_shapes import FloralPart, build_parts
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
VISIBLE_SEED_COUNT = 14
CALYX_TUBE_RADII = ((-0.04, 0.1), (0.07, 0.7), (0.4, 1.0), (0.75, 0.97), (1, 0.86))


class Capsule(Fruit):
    type: str = "capsule"
    color: HexColor = STRAW_COLOR
    seed_color: HexColor = SEED_COLOR
    width_ratio: float = Field(default=0.62, gt=0, le=1.6)
    valve_count: int = Field(default=3, ge=2, le=16)
    opening: Literal["valves", "teeth", "pores", "basal_pores", "lid", "closed"] = "valves"
    beak_ratio: float = Field(default=0.12, ge=0, le=4)
    calyx_ratio: float = Field(default=0.55, ge=0, le=2)
    sepal_width: float = Field(default=0.45, gt=0, le=1.2)
    calyx_tube_width: float | None = Field(default=None, ge=1, le=3)  # per capsule width
    seeds_per_chamber: int = Field(default=4, ge=1, le=10)  # in one cross-section
    parts: tuple[FloralPart, ...] = ()  # further remains of the flower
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
            body += self._build_enclosed_seeds(size)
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
        body += self._build_calyx_tube(plant, size) + build_parts(plant, self.parts, size)
        body = group_by_depth(body, UP * size * 0.1)
        if plant.traits.is_typically("fruit_shape", "flat", "heart"):
            body = stretch(body, z=0.45)
        return body if self.calyx_tube_width else body + self._build_sepals(plant, size)

    def _build_sepals(self, plant: DrawingRecord, size: float) -> Model:
        length = size * self.calyx_ratio
        if plant.traits.is_typically("ovary_position", "inferior"):
            crown = build_persistent_calyx(plant, length * 0.7, 50, self.sepal_width)
            return place(crown, UP * size * 0.9)
        calyx = build_persistent_calyx(plant, length, 40 + 40 * self.width_ratio, self.sepal_width)
        return anchor_whorl(calyx, 0, size * 0.3)

    def _build_calyx_tube(self, plant: DrawingRecord, size: float) -> Model:
        if not self.calyx_tube_width:
            return []
        radius = self.calyx_tube_width * self.width_ratio / 2
        color = mix_colors(plant.stem_color, STRAW_COLOR, 0.35)
        profile = as_array(CALYX_TUBE_RADII) * (self.calyx_ratio, radius)
        lobe_count = min(get_petal_count(plant.traits), 5)
        return build_lobed_tube(profile, size, lobe_count, 0.2, (plant.stem_color, color), 1.4)

    def _build_enclosed_seeds(self, size: float) -> Model:
        is_few_seeded = self.seeds_per_chamber <= 2 and self.seed_form != "flat"
        count = self.valve_count * self.seeds_per_chamber if is_few_seeded else VISIBLE_SEED_COUNT
        radius = size * self.width_ratio / 2
        length = radius * (0.6 if is_few_seeded else 0.34)
        positions, _ = distribute_on_ellipsoid(count, radius * 0.8, size * 0.2, (0, 100))
        seed = build_seed(length, self.seed_color, form=self.seed_form)
        return place(seed, positions + UP * (size * 0.62 + radius * 0.34 - length))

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
            self.seeds_per_chamber,
            self.seed_form,
        )
        return section + place(
            build_seed(size * 0.3, self.seed_color, form=self.seed_form),
            (size * 0.42, -size * 0.62, 0),
        )
