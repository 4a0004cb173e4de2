"""The composite head: radiate, ligulate, discoid or thistle-like."""

from dataclasses import replace
from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color, parse_color
from florula_content.drawings.engine.model import Model, group_by_depth, stack_layers
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import FRONT, UP, place, place_whorl, warp
from florula_content.drawings.flowers.floral_parts import anchor_whorl, build_sepals
from florula_content.drawings.flowers.florets import (
    build_floret_dome,
    build_floret_tuft,
    build_funnel_floret,
    build_ligule,
)
from florula_content.drawings.flowers.involucre import (
    Involucre,
    InvolucreForm,
    InvolucreHairs,
    PhyllaryTip,
)
from florula_content.drawings.organs import Defaults, DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

HeadForm = Literal["radiate", "ligulate", "discoid", "tufted"]

RAY_COUNTS = {"up_to_8": 6, "9_to_20": 14, "over_20": 26}
INVOLUCRE_ROW_COUNTS = {"one_row": 1, "two_rows": 2}
PHYLLARY_TIP_COLORS = {
    "dark": "#3d4030",
    "papery": "#cdbb8f",
    "fringed": "#3b2c22",
    "spiny": "#7f7a55",
}
HEAD_FORM_DEFAULTS: dict[HeadForm, Defaults] = {
    "radiate": {"involucre_form": "bowl", "involucre_height": 0.17, "involucre_radius": 0.18},
    "ligulate": {
        "involucre_form": "cylinder",
        "involucre_height": 0.32,
        "involucre_radius": 0.12,
        "ray_count": 22,
        "ray_width": 0.095,
        "ray_row_count": 3,
    },
    "discoid": {"involucre_form": "bowl", "involucre_height": 0.4, "involucre_radius": 0.42},
    "tufted": {
        "involucre_form": "globe",
        "involucre_height": 0.55,
        "involucre_radius": 0.26,
        "phyllary_row_count": 6,
        "ray_count": 0,
    },
}
HEAD_DIRECTIONS = {
    "radiate": (0.15, 0.55, 0.9),
    "ligulate": (0.2, 0.65, 0.8),
    "discoid": (0.15, 0.8, 0.6),
    "tufted": (0.12, 1.0, 0.22),
}
MIN_SIZE_FOR_HEAD_PARTS = 19
HALF_CLOSED_INCLINATION = 24


class Capitulum(Flower):
    """Lengths are multiples of the head's size. In a tufted head, rays are marginal florets."""

    figures: ClassVar[tuple[str, ...]] = ("flower", "involucre", "head_floret")

    type: str = "capitulum"
    form: HeadForm = "radiate"
    ray_count: int = Field(default=14, ge=0, le=80)  # in the outermost row
    ray_row_count: int = Field(default=1, ge=1, le=5)
    ray_width: float = Field(default=0.11, gt=0, le=0.5)
    ray_length: float | None = Field(default=None, gt=0, le=1)
    ray_inclination: float = Field(default=80, ge=0, le=160)
    ray_back_color: HexColor | None = None
    ray_lobe_ratio: float = Field(default=0.45, gt=0, le=0.8)
    disc_color: HexColor | None = None
    disc_height: float = Field(default=0.4, gt=0, le=2)  # in multiples of the disc radius
    tuft_length: float = Field(default=0.42, gt=0, le=1)
    tuft_spread: float = Field(default=48, ge=0, le=110)
    involucre_form: InvolucreForm = "bowl"
    involucre_height: float = Field(default=0.17, gt=0, le=1.2)
    involucre_radius: float = Field(default=0.18, gt=0, le=0.6)
    involucre_color: HexColor = "#86a05c"
    involucre_hairs: InvolucreHairs = "hairless"
    involucre_hair_color: HexColor | None = None
    involucre_hair_scale: float = Field(default=1.0, gt=0, le=4)
    phyllary_row_count: int = Field(default=4, ge=1, le=10)
    phyllary_count: int = Field(default=14, ge=4, le=30)
    outer_row_ratio: float = Field(
        default=0.48, ge=0.1, le=1
    )  # the shorter of two rows, per height
    phyllary_tip: PhyllaryTip = "plain"
    phyllary_tip_color: HexColor | None = None
    phyllary_edge_color: HexColor | None = None
    spine_length: float = Field(default=0.0, ge=0, le=0.6)
    outer_bract_count: int = Field(default=0, ge=0, le=24)
    outer_bract_length: float = Field(default=0.6, gt=0, le=1.5)
    outer_bract_width: float = Field(default=0.2, gt=0, le=0.6)
    outer_bract_inclination: float = Field(default=72, ge=0, le=170)
    outer_bract_position: float = Field(default=0.4, ge=0, le=1)  # share of the involucre's height
    peduncle_scale_count: int = Field(default=0, ge=0, le=8)
    has_receptacle_scales: bool = False
    is_seen_from_side: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("flower_shape", "composite_head")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        forms: dict[str, HeadForm] = {"rays_and_disc": "radiate", "strap_only": "ligulate"}
        form = traits.look_up("head_florets", forms, "tufted")
        tip = traits.get_typical("involucre_tips", "plain")
        defaults: Defaults = {
            "form": form,
            "ray_count": round(traits.look_up_mean("ray_count", RAY_COUNTS, 14)),
            "phyllary_tip": tip,
            "phyllary_tip_color": PHYLLARY_TIP_COLORS.get(tip),
            "spine_length": {"spiny": 0.1, "hooked": 0.16, "recurved": 0.12}.get(tip, 0.0),
            "involucre_hairs": traits.get_typical("involucre_hairs", "hairless"),
        } | HEAD_FORM_DEFAULTS[form]
        if row_count := traits.look_up("involucre_rows", INVOLUCRE_ROW_COUNTS, 0):
            defaults["phyllary_row_count"] = row_count
        if form == "radiate":
            defaults["disc_color"] = "#eebb24"
        return defaults

    @override
    def get_display_direction(self, plant: DrawingRecord) -> tuple[float, float, float]:
        if self.form == "tufted" and self.ray_count:
            return HEAD_DIRECTIONS["discoid"]
        return HEAD_DIRECTIONS["tufted" if self.is_seen_from_side else self.form]

    @property
    def is_half_closed(self) -> bool:
        return self.ray_inclination <= HALF_CLOSED_INCLINATION

    def get_involucre(self, size: float) -> Involucre:
        return Involucre(
            height=self.involucre_height * size,
            radius=self.involucre_radius * size,
            form=self.involucre_form,
            row_count=self.phyllary_row_count,
            outer_row_ratio=self.outer_row_ratio,
            phyllary_count=self.phyllary_count,
            tip=self.phyllary_tip,
            color=self.involucre_color,
            tip_color=self.phyllary_tip_color or self.involucre_color,
            edge_color=self.phyllary_edge_color,
            spine_length=self.spine_length * size,
            hair_type=self.involucre_hairs,
            hair_color=self.involucre_hair_color,
            hair_scale=self.involucre_hair_scale,
        )

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        random = plant.create_random("capitulum")
        if stage == "bud":
            return self._build_bud(plant, size, random)
        if size < MIN_SIZE_FOR_HEAD_PARTS:
            return self._build_small_head(plant, size)
        involucre = self.get_involucre(size)
        florets = self._build_rays(plant, size, involucre.rim_radius, random)
        florets += self._build_center(plant, size, involucre.rim_radius, random)
        model = involucre.build_bracts(random) + place(florets, UP * involucre.height * 0.97)
        if self.outer_bract_count:
            bracts = build_sepals(
                self.outer_bract_count,
                size * self.outer_bract_length,
                self.involucre_color,
                self.outer_bract_inclination,
                self.outer_bract_width,
                10,
            )
            bracts = place(bracts, UP * involucre.height * self.outer_bract_position)
            model += anchor_whorl(bracts, -size * 0.02, size * 0.01)
        return model

    def _build_bud(self, plant: DrawingRecord, size: float, random: np.random.Generator) -> Model:
        involucre = self.get_involucre(size * 0.8)
        bud = replace(involucre, form="globe", height=max(involucre.height, involucre.radius * 1.6))
        cap = build_ellipsoid(bud.radius * 0.9, bud.radius, plant.flower_color)
        return stack_layers(
            place(cap, UP * (bud.height - bud.radius * 0.45)), -UP * 0.01
        ) + bud.build_bracts(random)

    def _build_small_head(self, plant: DrawingRecord, size: float) -> Model:
        if self.form in ("radiate", "ligulate") and not self.is_seen_from_side:
            rim = np.tile([0.55, 0.38], 5) * size
            face = build_disc(rim, plant.flower_color, self.disc_color)
            return place(face, UP * size * 0.2, FRONT, UP)
        height, width = size * self.involucre_height * 1.2, size * self.involucre_radius * 2.3
        body = build_lens(
            height * 1.1, width, self.involucre_color, self.phyllary_tip_color, bluntness=0.7
        )
        cap = build_lens(size * 0.5, width, plant.flower_color, widest_at=0.6, bluntness=1)
        return stack_layers(place(cap, UP * height * 0.65) + body)

    def build_ray(self, plant: DrawingRecord, length: float, width: float) -> Model:
        if self.form == "tufted":
            return build_funnel_floret(length, plant.flower_color, self.ray_lobe_ratio)
        tooth_count = 5 if self.form == "ligulate" else 3
        return build_ligule(length, width, plant.flower_color, self.ray_back_color, tooth_count)

    def _build_rays(
        self, plant: DrawingRecord, size: float, rim_radius: float, random: np.random.Generator
    ) -> Model:
        if not self.ray_count or self.form == "discoid":
            return []
        is_open_ligulate = self.form == "ligulate" and not self.is_half_closed
        radius = rim_radius * (0.45 if is_open_ligulate else 0.85)
        length = size * self.ray_length if self.ray_length else size / 2 - radius
        ray = warp(self.build_ray(plant, length, size * self.ray_width), length, bend=16)
        model: Model = []
        for row in range(self.ray_row_count):
            shrinkage = row * (0.72 / self.ray_row_count if self.form == "ligulate" else 0.08)
            count = min(round(self.ray_count * (1 - shrinkage * 0.8)), int(size / 2.6))
            inclinations = self.ray_inclination * (1 - shrinkage * 0.6) + random.normal(0, 4, count)
            scales = (1 - shrinkage) * random.uniform(0.9, 1.05, count)
            whorl = place_whorl(
                ray, count, inclinations, 0, radius * (1 - shrinkage), 90 + row * 9, scales
            )
            model += anchor_whorl(
                whorl, size * 0.03 * row, size * (0.012 if self.form == "radiate" else 0.008)
            )
        return model

    def _build_center(
        self, plant: DrawingRecord, size: float, rim_radius: float, random: np.random.Generator
    ) -> Model:
        if self.form == "ligulate" and self.is_half_closed:
            return []
        color = parse_color(self.disc_color or plant.flower_color)
        if self.form == "tufted":
            center = build_floret_tuft(
                size * self.tuft_length, rim_radius, self.tuft_spread, color, random
            )
        elif self.form == "ligulate":
            center = build_floret_tuft(
                size * 0.13, rim_radius * 0.5, 50, deepen_color(color, 0.3), random
            )
        else:
            center = build_floret_dome(rim_radius * 1.05, rim_radius * self.disc_height, color)
        return group_by_depth(center, UP * size * (0.03 * self.ray_row_count + 0.02))


def get_capitulum(plant: DrawingRecord) -> Capitulum:
    """Return the head of `plant`, or a default head if its flower has another type."""
    return plant.flower if isinstance(plant.flower, Capitulum) else Capitulum()
