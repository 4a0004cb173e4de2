"""The utricle and the bristled nutlet of sedges."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import (
    build_body,
    build_ellipsoid,
    build_lines,
    build_tube,
)
from florula_content.drawings.engine.transforms import ORIGIN, UP, compute_directions, place, warp
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, HexColor
from florula_content.drawings.traits import Traits

MIN_SIZE_FOR_SOLID_UTRICLE = 52
STIGMA_COLOR = "#a8845c"
COTTON_COLOR = "#fffefa"
COTTON_SHADOW_COLOR = "#b5b4a8"


class Utricle(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("female_spike", "sessile_fruit", "inflorescence")

    type: str = "utricle"
    color: HexColor = "#a9bb66"
    width_ratio: float = Field(default=0.5, gt=0, le=1)
    beak_ratio: float = Field(default=0.1, ge=0, le=0.6)
    beak_curve: float = Field(default=0, ge=0, le=60)
    vein_count: int = Field(default=0, ge=0, le=16)
    wing_width: float = Field(default=0, ge=0, le=0.2)  # of the length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "utricle")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return (
            {"beak_ratio": 0.36, "width_ratio": 0.38}
            if traits.is_typically("utricle_beak", "long")
            else {"width_ratio": 0.56}
        )

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        body, radius = 1 - self.beak_ratio, self.width_ratio / 2
        if size < MIN_SIZE_FOR_SOLID_UTRICLE:
            lens = build_lens(
                size * body,
                size * self.width_ratio,
                deepen_color(self.color, 0.1),
                deepen_color(self.color, -0.2),
                bluntness=0.8 - self.beak_ratio * 2,
                ink=0.65,
            )
            return stack_layers(
                lens
                + build_lines(
                    stack_points(0, [size * body * 0.9, size]),
                    deepen_color(self.color, 0.7),
                    1.2,
                )
            )
        profile = [
            (0, 0.03),
            (body * 0.16, radius * 0.66),
            (body * 0.45, radius),
            (body * 0.78, radius * 0.68),
            (body, 0.05),
            (1, 0.03),
        ]
        model = build_body(
            profile,
            size,
            self.color,
            tip_color=mix_colors(self.color, STIGMA_COLOR, 0.3),
            rib_count=self.vein_count,
            gloss=0.2,
        )
        if plant.traits.is_typically("utricle_hairs", "hairy"):
            model += build_hairs(
                model, int(size * 2.5), size / 20, plant.create_random("utricle"), lean=0.7
            )
        if plant.traits.is_typically("utricle_beak", "long"):
            model += place(
                build_lens(size * 0.12, size * 0.03, self.color),
                UP * size * 0.96,
                compute_directions(0, [-16, 16]),
            )
        if self.wing_width:
            width = size * (self.width_ratio + 2 * self.wing_width)
            wing = build_lens(size * 0.85, width, mix_colors(self.color, MEMBRANE_COLOR, 0.6))
            model = stack_layers(place(wing, UP * size * 0.04) + model)
        return warp(model, size, sway=self.beak_curve)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        side_count = 2 if plant.traits.is_typically("stigma_count", "two") else 3
        nutlet = build_ellipsoid(
            size * 0.7, size * 0.48, "#a98450", taper=-0.2, rib_count=side_count, gloss=0.3
        )
        return nutlet + build_tube(stack_points(0, [size * 0.68, size]), size / 70, SEED_COLOR)


class BristledNutlet(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("inflorescence", "sessile_fruit")

    type: str = "bristled_nutlet"
    color: HexColor = "#a98450"
    bristle_count: int = Field(default=6, ge=0, le=90)
    style_radius: float = Field(default=0.015, gt=0, le=0.2)  # at its base, per nutlet size
    nutlet_ratio: float = Field(default=0.7, gt=0, le=1)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "sedge")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return (
            {"bristle_count": 70, "nutlet_ratio": 0.22}
            if traits.is_typically("sedge_spikes", "cotton")
            else {}
        )

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        headings = np.linspace(-34, 34, self.bristle_count)
        lengths = size * plant.create_random("bristles").uniform(0.8, 1, self.bristle_count)
        is_cotton = plant.traits.is_typically("sedge_spikes", "cotton")
        bristles = build_lines(
            trace_arcs(ORIGIN, headings, lengths, -headings * 0.7),
            COTTON_SHADOW_COLOR if is_cotton else STIGMA_COLOR,
            1 if is_cotton else max(1, size / 110),
        )
        return stack_layers(bristles + self.build_detail(plant, size * self.nutlet_ratio / 0.7))

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_tube(
            stack_points(0, [size * 0.64, size * 0.9]),
            (size * self.style_radius, size / 120),
            SEED_COLOR,
        ) + build_ellipsoid(size * 0.7, size * 0.46, self.color, taper=-0.25, gloss=0.3)
