"""Fruits that split into one-seeded parts."""

from typing import Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, group_by_depth, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    build_lines,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    ORIGIN,
    UP,
    compute_directions,
    cross,
    normalize,
    place,
    place_whorl,
)
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS, build_sepals
from florula_content.drawings.fruits.hooked_bur import build_hooked_bristles
from florula_content.drawings.fruits.seeds import build_persistent_calyx
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import PISTIL_COLOR, SEED_COLOR, HexColor
from florula_content.drawings.traits import Traits

MericarpSurface = Literal["smooth", "wrinkled", "granular", "warty", "bristly", "hooked"]

RELIEF_COUNTS = {"wrinkled": 130, "granular": 300, "warty": 150, "hooked": 170}
MIN_SIZE_FOR_RELIEF = 100
HOOK_COLOR = "#5c553c"


class Schizocarp(Fruit):
    type: str = "schizocarp"
    color: HexColor = "#a59a58"
    part_count: int = Field(default=2, ge=2, le=20)
    width_ratio: float = Field(default=0.4, gt=0, le=1.2)  # of one part
    rib_count: int = Field(default=8, ge=0, le=16)
    beak_ratio: float = Field(default=0.16, ge=0, le=8)
    groove_depth: float = Field(default=0.14, ge=0, le=0.8)
    surface: MericarpSurface = "smooth"
    has_calyx_crown: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "split_fruit")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults: Defaults = {
            "width_ratio": traits.look_up(
                "fruit_shape", {"round": 0.85, "elongated": 0.2, "flat": 0.5}, 0.42
            )
        }
        if not traits.is_typically("inflorescence", "compound_umbel"):
            defaults |= {"rib_count": 0, "beak_ratio": 0.0}
        if traits.has_any("fruit_appendage", "hooks", "spines"):
            has_hooks = traits.is_typically("fruit_appendage", "hooks")
            defaults |= {"surface": "hooked" if has_hooks else "bristly"}
        if traits.has_any("fruit_appendage", "beak") and traits.is_typically(
            "ovary_position", "superior"
        ):
            defaults |= {"part_count": 5, "beak_ratio": 3.5, "width_ratio": 0.6, "size_ratio": 1.1}
        return defaults

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        length = size / (1 + self.beak_ratio)
        radius = length * self.width_ratio * max(0.42, self.part_count / 9)
        part = group_by_depth(self.build_detail(plant, length), UP * length / 2)
        # The parts are not rotated, because only their front has a relief.
        centres = (
            compute_directions(8 + np.arange(self.part_count) * 360 / self.part_count, 90) * radius
        )
        model = place(part, centres)
        model += stack_layers(
            build_ellipsoid(length * 0.4, radius * 1.1, plant.stem_color, taper=-0.4), -UP * length
        )
        if self.has_calyx_crown and size > MIN_SIZE_FOR_STAMENS:
            teeth = build_sepals(3, length * 0.38, plant.stem_color, 32, 0.4, 10)
            model += place(teeth, centres + UP * length * 0.92)
        if self.beak_ratio > 1:
            beak = build_tube(
                stack_points(0, np.linspace(length / 2, size, 8)),
                np.array([1, 0.8, 0.7, 0.6, 0.15]) * length / 4,
                self.color,
                rib_count=5,
            )
            return model + beak + build_persistent_calyx(plant, length * 1.5)
        if self.beak_ratio and size > MIN_SIZE_FOR_STAMENS:
            style = build_tube(
                stack_points(0, np.linspace(0, length * self.beak_ratio * 1.4, 5)),
                np.array([4, 2, 1, 1, 1]) * length / 70,
                PISTIL_COLOR,
            )
            model += place_whorl(style, self.part_count, 30, length * 0.95, radius * 0.5, phase=8)
        return model

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        rib_count = self.rib_count if size > MIN_SIZE_FOR_STAMENS else 0
        part = build_ellipsoid(
            size,
            size * self.width_ratio,
            self.color,
            tip_color=mix_colors(self.color, SEED_COLOR, 0.35),
            rib_count=rib_count,
            groove_depth=self.groove_depth * bool(rib_count),
        )
        return part + self._build_surface(plant, part, size)

    def _build_surface(self, plant: DrawingRecord, part: Model, size: float) -> Model:
        """Build the bristles or the relief of the mericarp `part`, which is `size` long."""
        random = plant.create_random("bristles")
        if self.surface == "bristly" or (self.surface == "hooked" and size < MIN_SIZE_FOR_RELIEF):
            return build_hairs(
                part, int(size * 0.6), size * 0.13, random, lean=0, color=SEED_COLOR, opacity=0.8
            )
        if self.surface == "smooth" or size < MIN_SIZE_FOR_RELIEF:
            return []
        count = RELIEF_COUNTS[self.surface]
        positions, normals = distribute_on_ellipsoid(count, size * self.width_ratio, size)
        is_near = normals[:, 2] > -0.3
        positions, normals = positions[is_near] + UP * size / 2, normals[is_near]
        if self.surface == "hooked":
            hook = build_hooked_bristles(ORIGIN, np.zeros(1), size * 0.15, HOOK_COLOR)
            return place(hook, positions, normals)
        if self.surface == "wrinkled":
            tangents = normalize(cross(normals, UP + random.normal(0, 0.5, normals.shape)))
            steps = np.linspace(-0.05, 0.05, 4)[:, None] * tangents[:, None]
            paths = (
                positions[:, None]
                + (
                    steps
                    + random.normal(0, 0.005, steps.shape)
                    + normals[:, None] * 0.004
                    + FRONT * 0.02
                )
                * size
            )
            return build_lines(paths, deepen_color(self.color, 0.6), 1 + size / 300, 0.6)
        radius = size * 0.5 / count**0.5
        color = deepen_color(self.color, -0.2)
        if self.surface == "granular":
            return place(
                build_disc(np.full(8, radius * 0.9), color, ink=0.6), positions + FRONT * radius
            )
        wart = build_lens(radius * 1.9, radius * 1.8, color, widest_at=0.25)
        return place(
            wart, positions + (FRONT - normals * 0.5) * radius, normals * (1, 1, 0.3) + UP * 0.05
        )
