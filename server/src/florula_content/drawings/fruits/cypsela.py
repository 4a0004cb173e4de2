"""The achene of a composite with its pappus, and the fruiting head."""

from dataclasses import replace
from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import (
    Array,
    Model,
    as_array,
    group_by_depth,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import (
    build_body,
    build_lines,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    ORIGIN,
    UP,
    compute_directions,
    cross,
    map_points,
    normalize,
    place,
    place_whorl,
)
from florula_content.drawings.flowers.capitulum import get_capitulum
from florula_content.drawings.flowers.floral_parts import build_sepals
from florula_content.drawings.flowers.florets import build_floret_dome
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

PappusForm = Literal["none", "simple_hairs", "feathery", "scales", "awns"]

AcheneApex = Literal["rounded", "tapered", "truncate"]

# Heights from base to apex, and the relative radii at these heights.
ACHENE_HEIGHTS = (0, 0.08, 0.4, 0.75, 0.96, 1)
ACHENE_RADII = {
    "rounded": (0.1, 0.5, 0.9, 1, 0.62, 0.1),
    "tapered": (0.1, 0.55, 1, 0.72, 0.36, 0.3),
    "truncate": (0.1, 0.55, 0.92, 1, 1, 0.95),
}
ACHENE_HAIR_COLOR = "#efe9d6"
WRINKLE_ROW_COUNT = 17
PAPPUS_SHADOW_COLOR = "#8c897c"
MIN_LENGTH_FOR_RELIEF = 50


class Cypsela(Fruit):
    """`beak_ratio` and `pappus_ratio` are multiples of the achene's length."""

    figures: ClassVar[tuple[str, ...]] = ("fruit", "seed", "leaf")

    type: str = "cypsela"
    size_ratio: float = Field(default=0.9, gt=0, le=8)
    color: HexColor = "#94744c"
    width_ratio: float = Field(default=0.26, gt=0, le=1)
    rib_count: int = Field(default=10, ge=0, le=20)
    apex: AcheneApex = "rounded"
    surface: Literal["smooth", "cross_wrinkled", "hairy", "spiny_apex"] = "smooth"
    curvature: float = Field(default=0, ge=0, le=60)  # degrees
    beak_color: HexColor = STRAW_COLOR
    beak_ratio: float = Field(default=0.0, ge=0, le=4)
    pappus: PappusForm = "simple_hairs"
    pappus_ratio: float = Field(default=1.4, gt=0, le=6)
    pappus_spread: float = Field(default=42, ge=5, le=95)
    pappus_color: HexColor = "#dcd8c8"
    head_spread: float = Field(default=65, ge=10, le=180)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("flower_shape", "composite_head")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        has_beak = traits.has_any("fruit_appendage", "beak")
        pappus = traits.get_typical("pappus", "none")
        return {
            "pappus": pappus,
            "beak_ratio": 1.1 * has_beak,
            "pappus_spread": 68 if has_beak else 42,
            "width_ratio": 0.38 if pappus in ("none", "scales") else 0.24,
            "head_spread": 120 if traits.is_typically("head_florets", "strap_only") else 65,
        }

    @property
    def has_hairs(self) -> bool:
        return self.pappus in ("simple_hairs", "feathery")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        random = plant.create_random("fruiting head")
        head = get_capitulum(plant)
        involucre = head.get_involucre(size)
        involucre = replace(involucre, color=mix_colors(involucre.color, STRAW_COLOR, 0.55))
        if not self.has_hairs or self.pappus_ratio < 1:
            radius = involucre.rim_radius
            dome = build_floret_dome(
                radius, radius * head.disc_height * 1.3, mix_colors(self.color, STRAW_COLOR, 0.4)
            )
            return involucre.build_bracts(random) + group_by_depth(
                place(dome, UP * involucre.height), UP * involucre.height
            )
        _, directions = distribute_on_ellipsoid(
            int(self.head_spread * 0.42), 1, 1, (0, self.head_spread)
        )
        achenes = place(
            self._build_achene(size * 0.55, 11), directions * involucre.rim_radius * 0.4, directions
        )
        if self.head_spread > 100:
            bracts = build_sepals(12, size * 0.24, involucre.color, 150, 0.2)
            return place(bracts + achenes, UP * size * 0.05)
        receptacle = build_disc(involucre.rim_radius, deepen_color(involucre.color, 0.5))
        return (
            stack_layers(place(receptacle, UP * involucre.height, FRONT, UP), -FRONT * size)
            + involucre.build_bracts(random)
            + group_by_depth(place(achenes, UP * involucre.height * 0.75), -UP * 0.1)
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        if not self.has_hairs:
            positions = stack_points([-0.3, 0.02, 0.32], [0.05, 0.42, 0]) * size
            return place(
                self._build_achene(size * 0.7, 0),
                positions,
                compute_directions(0, [-14, 2, 16]) + FRONT * 0.2,
            )
        return place(self._build_achene(size * 1.3, 46), direction=(0.12, 1, 0.25))

    def _build_achene(self, size: float, hair_count: int) -> Model:
        length = size / (1 + self.beak_ratio + self.pappus_ratio * self.has_hairs * 0.8)
        rib_count = self.rib_count if length > MIN_LENGTH_FOR_RELIEF else 0
        radii = as_array(ACHENE_RADII[self.apex]) * self.width_ratio / 2
        profile = np.column_stack([ACHENE_HEIGHTS, radii])
        model = build_body(
            profile,
            length,
            self.color,
            tip_color=deepen_color(self.color, -0.2),
            rib_count=rib_count,
            groove_depth=0.14 * bool(rib_count),
        )
        if length > MIN_LENGTH_FOR_RELIEF and self.surface != "smooth":
            model += self._build_surface(model, length, radii)
        if self.curvature:
            # The apex stays on the y axis, where the beak and the pappus continue.
            sag = length * np.radians(self.curvature) / 2
            model = map_points(
                model,
                lambda points: points + stack_points(sag * (1 - points[..., 1] / length) ** 2, 0),
            )
        top = length * (1 + self.beak_ratio)
        if self.beak_ratio:
            model += build_tube(
                stack_points(0, np.linspace(length * 0.95, top, 5)),
                np.array([3, 1, 1, 1, 1.2]) * length / 60,
                self.beak_color,
            )
        return model + place(self._build_pappus(length, hair_count), UP * top * 0.98)

    def _build_surface(self, body: Model, length: float, radii: Array) -> Model:
        """Build the hairs, wrinkles or spines of `body`, whose profile has `radii`."""
        if self.surface == "hairy":
            random = np.random.default_rng(0)
            return build_hairs(
                body,
                int(length),
                length / 11,
                random,
                lean=1.6,
                color=ACHENE_HAIR_COLOR,
                opacity=0.9,
            )
        is_spiny = self.surface == "spiny_apex"
        heights = (
            np.linspace(0.68, 0.92, 4) if is_spiny else np.linspace(0.1, 0.92, WRINKLE_ROW_COUNT)
        )
        spokes = compute_directions(np.linspace(0, 180, 7 if is_spiny else 13), 90)
        ring_radii = np.interp(heights, ACHENE_HEIGHTS, radii)[:, None, None]
        rings = (spokes * ring_radii + UP * heights[:, None, None]) * length
        if is_spiny:
            spine = build_lens(length * 0.08, length * 0.025, self.color, widest_at=0.1)
            directions = np.tile(spokes + UP * 1.2, (len(heights), 1))
            return place(spine, rings.reshape(-1, 3) + FRONT * length * 0.05, directions)
        rings += stack_points(0, alternate_signs(len(spokes)) * 0.004, 0.04) * length
        return build_lines(rings, deepen_color(self.color, 0.7), 1 + length / 260, 0.75)

    def _build_pappus(self, length: float, hair_count: int) -> Model:
        radius = length * self.width_ratio * 0.3
        if self.pappus == "none":
            return []
        if self.pappus == "scales":
            scale = build_lens(length * self.pappus_ratio * 0.06, radius * 0.8, self.pappus_color)
            return place_whorl(scale, 12, 20, radius=radius * 0.9)
        if self.pappus == "awns":
            paths = sample_bezier(
                stack_points([-radius, 0, radius], 0),
                stack_points(
                    [-radius * 1.6, 0, radius * 1.6], np.array([0.55, 0.25, 0.55]) * length
                ),
                count=5,
            )
            awns = build_tube(paths, (length / 45, length / 160), STRAW_COLOR)
            return awns + build_hairs(
                awns,
                40,
                length / 22,
                np.random.default_rng(0),
                lean=-1.6,
                color=self.color,
                opacity=1,
            )
        hair_length = length * self.pappus_ratio
        has_barbs = self.pappus == "feathery" and hair_count > 20
        count = 16 if has_barbs else hair_count
        index = np.arange(count)
        ends = (
            compute_directions(
                index * GOLDEN_ANGLE, self.pappus_spread * (0.7 + 0.3 * index / count)
            )
            * hair_length
        )
        hairs = sample_bezier(ORIGIN, ends * (0.45, 0.55, 0.45), ends, count=14 if has_barbs else 3)
        color = mix_colors(self.pappus_color, PAPPUS_SHADOW_COLOR, 0.55)
        model = build_lines(hairs, color, 1 + hair_length / 260, 0.85)
        if has_barbs:
            roots = hairs[:, 2:, None]
            sideways = normalize(cross(ends, FRONT))[:, None, None] * np.array([[-1], [1]])
            tips = roots + (sideways + normalize(ends)[:, None, None] * 0.8) * hair_length * 0.07
            model += build_lines(np.stack(np.broadcast_arrays(roots, tips), axis=-2), color, 1, 0.6)
        return model
