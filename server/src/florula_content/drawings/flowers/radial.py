"""Star, cross and salver flowers. Also the flower type of any plant that no other type matches."""

from dataclasses import replace

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.hairs import build_spots
from florula_content.drawings.engine.model import (
    Model,
    group_by_depth,
    merge_outlines,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import UP, place, place_whorl, warp
from florula_content.drawings.flowers.floral_parts import (
    FILAMENT_COLOR,
    MIN_SIZE_FOR_STAMENS,
    STAMEN_COUNTS,
    STYLE_COUNTS,
    anchor_whorl,
    build_bud,
    build_lobed_tube,
    build_pistil,
    build_sepals,
    build_stamens,
    get_petal_count,
)
from florula_content.drawings.organs import Defaults, DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import ANTHER_COLOR, DEFAULT_TINTS, PISTIL_COLOR, HexColor
from florula_content.drawings.traits import Traits

PETAL_WIDTHS = {2: 0.9, 3: 0.95, 4: 0.8, 5: 0.82, 6: 0.48}
MANY_PETAL_WIDTH = 0.3
NOTCH_DEPTHS = {"notched": 0.17, "deeply_split": 0.62}
CENTER_COLOR = "#f0cf45"
TUBE_RADIUS = 0.055
# A smaller petal has too few vertices to keep a second colour at its base.
MIN_SIZE_FOR_GRADIENT = 50
INFLATED_CALYX_RADIUS = 0.2


class RadialFlower(Flower):
    """Lengths are multiples of the flower's diameter."""

    type: str = "radial"
    many_petal_count: int = Field(default=11, ge=7, le=40)
    petal_width: float = Field(default=0.8, gt=0, le=1.6)
    petal_widest_at: float = Field(default=0.64, gt=0, lt=1)
    petal_inclination: float = Field(default=66, ge=5, le=150)
    petal_bend: float = Field(default=12, ge=-120, le=160)
    petal_awn_ratio: float = Field(default=0.0, ge=0, le=1)  # awn length per petal length
    petal_gloss: float = Field(default=0.0, ge=0, le=1)
    center_color: HexColor | None = None
    vein_color: HexColor | None = None
    tube_length: float = Field(default=0.0, ge=0, le=3)
    sepal_length: float = Field(default=0.26, ge=0, le=1.5)
    sepal_width: float = Field(default=0.45, gt=0, le=1.2)
    sepal_color: HexColor | None = None
    stamen_length: float = Field(default=0.19, ge=0, le=1.5)
    stamen_spread: float = Field(default=48, ge=0, le=90)
    anther_color: HexColor = ANTHER_COLOR
    ovary_size: float = Field(default=0.13, gt=0, le=0.6)
    style_length: float = Field(default=0.09, ge=0, le=1.5)
    petal_length: float = Field(default=0.5, gt=0, le=0.5)
    petal_notch: float | None = Field(default=None, ge=0, le=0.9)
    outer_petal_scale: float = Field(default=1.0, ge=1, le=3)  # enlarges the lower petals
    spot_color: HexColor | None = None
    ovary_color: HexColor = PISTIL_COLOR
    inferior_ovary_length: float = Field(default=0.0, ge=0, le=2)
    claw_length: float = Field(default=0.0, ge=0, le=1)  # enclosed by erect, free sepals
    stigma_lobe_count: int = Field(default=0, ge=0, le=6)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return True

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        width = PETAL_WIDTHS.get(get_petal_count(traits), MANY_PETAL_WIDTH)
        defaults: Defaults = {"petal_width": width}
        if traits.is_typically("petal_tip", "pointed"):
            defaults |= {"petal_width": width * 0.62, "petal_widest_at": 0.45}
        if traits.is_typically("flower_shape", "salver"):
            defaults |= {
                "tube_length": 0.6,
                "sepal_length": 0.46,
                "petal_inclination": 78,
                "stamen_length": 0.06,
                "ovary_size": 0.07,
                "style_length": 0.02,
            }
        if traits.is_typically("flower_shape", "cross"):
            defaults |= {"stamen_spread": 22, "stamen_length": 0.14, "ovary_size": 0.09}
        if traits.is_typically("flower_shape", "inconspicuous"):
            defaults |= {
                "petal_inclination": 42,
                "petal_width": 0.55,
                "stamen_length": 0.4,
                "stamen_spread": 28,
                "ovary_size": 0.24,
                "sepal_length": 0,
            }
        if traits.has_any("flower_markings", "contrasting_center"):
            is_yellow = traits.is_typically("flower_color", "yellow")
            defaults |= {"center_color": DEFAULT_TINTS["orange"] if is_yellow else CENTER_COLOR}
        return defaults

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        if stage == "bud":
            return build_bud(plant, size, 1.25 + 1.6 * self.tube_length)
        count = self.get_petal_count(plant)
        limb = self.build_corolla(plant, size, count) + self.build_center(plant, size)
        if self.claw_length:
            length = size * self.claw_length
            sepals = build_sepals(
                count, length * 1.1, self.sepal_color or plant.stem_color, 26, 0.42, -34, 45
            )
            return anchor_whorl(sepals, 0, size * 0.02) + place(limb, UP * length)
        if self.inferior_ovary_length:
            path = stack_points(0, np.linspace(0, self.inferior_ovary_length * size, 4))
            ovary = build_tube(path, size / 34, self.sepal_color or plant.stem_color)
            return ovary + place(self.build_calyx(plant, size, count) + limb, path[-1])
        if not self.tube_length:
            return self.build_calyx(plant, size, count) + limb
        calyx = self.build_calyx(plant, size, count)
        # The base of the calyx is narrower than the tube.
        start = min(self.sepal_length, self.tube_length) * 0.25 if calyx else 0.0
        path = stack_points(0, np.linspace(start, self.tube_length, 4) * size)
        tube = build_tube(
            path, TUBE_RADIUS * size, mix_colors(plant.flower_color, FILAMENT_COLOR, 0.35)
        )
        return stack_layers(tube, -UP * size * 0.1) + calyx + place(limb, path[-1])

    def get_petal_count(self, plant: DrawingRecord) -> int:
        is_many = plant.traits.is_typically("petal_count", "many")
        return self.many_petal_count if is_many else get_petal_count(plant.traits)

    def get_petal_shape(self, plant: DrawingRecord) -> BladeShape:
        tip = plant.traits.get_typical("petal_tip")
        is_fused = plant.traits.is_typically("petal_fusion", "fused")
        return BladeShape(
            self.petal_width,
            self.petal_widest_at,
            base_exponent=0.8 if is_fused else 1.15,
            apex_exponent=0.95 if tip == "pointed" else 0.48,
            notch=NOTCH_DEPTHS.get(tip, 0.0) if self.petal_notch is None else self.petal_notch,
            margin="toothed" if tip == "fringed" else "entire",
            tooth_count=9,
            tooth_depth=0.2,
            tooth_start=0.55,
            venation="fan",
            vein_angle=14 if tip in NOTCH_DEPTHS else 26,
        )

    def get_petal_paint(self, plant: DrawingRecord) -> BladePaint:
        color = plant.flower_color
        is_veined = plant.traits.has_any("flower_markings", "veined")
        return BladePaint(
            color,
            base_color=self.center_color
            or deepen_color(mix_colors(color, PISTIL_COLOR, 0.12), 0.3),
            base_extent=0.36 if self.center_color else 0.7,
            tip_color=deepen_color(color, -0.12),
            back_color=deepen_color(color, -0.15),
            vein_color=self.vein_color or deepen_color(color * 0.82, 0.6),
            vein_opacity=0.6 if is_veined else 0.16,
            relief=0.4,
            gloss=self.petal_gloss,
            ink=0.85,
        )

    def build_petal(self, plant: DrawingRecord, length: float, paint: BladePaint) -> Model:
        petal = build_blade(self.get_petal_shape(plant), length, paint)
        if not self.petal_awn_ratio:
            return petal
        awn = build_lens(
            length * (self.petal_awn_ratio + 0.1), length * 0.09, paint.color, widest_at=0.1
        )
        return merge_outlines(petal + place(awn, UP * length * 0.9))

    def build_corolla(self, plant: DrawingRecord, size: float, count: int) -> Model:
        length = size * self.petal_length
        random = plant.create_random("petals")
        paint = self.get_petal_paint(plant)
        if size < MIN_SIZE_FOR_GRADIENT:
            paint = replace(paint, base_color=None)
        petal = self.build_petal(plant, length, paint)
        if plant.traits.has_any("flower_markings", "spotted") and size > 2 * MIN_SIZE_FOR_STAMENS:
            spot_color = self.spot_color or deepen_color(plant.flower_color * 0.7, 0.9)
            petal = stack_layers(petal + build_spots(petal, 14, length / 50, spot_color, random))
        petal = warp(petal, length, bend=self.petal_bend, cup=0.55, twist=9)
        inclinations = self.petal_inclination + random.normal(0, 3, count)
        lower_shares = (0.2 - np.cos(np.arange(count) * 2 * np.pi / count)).clip(0, 1)
        scales = random.uniform(0.95, 1.03, count) * (
            1 + (self.outer_petal_scale - 1) * lower_shares
        )
        petals = place_whorl(petal, count, inclinations, scale=scales)
        return anchor_whorl(petals, 0, size * 0.08)

    def build_center(self, plant: DrawingRecord, size: float) -> Model:
        if size < MIN_SIZE_FOR_STAMENS:
            color = mix_colors(self.anther_color, PISTIL_COLOR, 0.4)
            return stack_layers(build_ellipsoid(size * 0.14, size * 0.16, color), UP * size * 0.1)
        traits = plant.traits
        model = build_pistil(
            traits.look_up("style_count", STYLE_COUNTS, 1),
            size * self.ovary_size,
            size * self.style_length,
            self.ovary_color,
        )
        if self.stigma_lobe_count:
            lobe = build_ellipsoid(size * 0.09, size * 0.04, FILAMENT_COLOR)
            height = size * (self.ovary_size + self.style_length)
            model += place_whorl(lobe, self.stigma_lobe_count, 80, height, phase=45)
        if self.stamen_length:
            count = traits.look_up("stamen_count", STAMEN_COUNTS, 5)
            model += build_stamens(
                count,
                size * self.stamen_length,
                self.stamen_spread,
                self.anther_color,
                plant.create_random("stamens"),
            )
        return group_by_depth(model, UP * size * 0.08)

    def build_calyx(self, plant: DrawingRecord, size: float, count: int) -> Model:
        traits = plant.traits
        length, color = size * self.sepal_length, self.sepal_color or plant.stem_color
        if traits.is_typically("calyx", "absent") or length < 5:
            return []
        count = min(count, 5)
        is_inflated = traits.has_any("calyx", "inflated")
        if self.tube_length or is_inflated:
            radius = (
                INFLATED_CALYX_RADIUS if is_inflated else TUBE_RADIUS * 1.7
            ) / self.sepal_length
            profile = [(0, 0.02), (0.1, radius * 0.7), (0.5, radius), (1, radius * 0.8)]
            calyx = build_lobed_tube(
                profile, length, count, 0.24, (color, mix_colors(color, FILAMENT_COLOR, 0.25)), 1.4
            )
            return group_by_depth(calyx, -UP * size * 0.1)
        inclination = 155 if traits.has_any("calyx", "reflexed") else self.petal_inclination + 10
        sepals = build_sepals(
            count, length, color, inclination, self.sepal_width, phase=90 + 180 / count
        )
        if traits.has_any("calyx", "epicalyx"):
            sepals = build_sepals(count, length * 0.75, color, inclination + 14, 0.28) + sepals
        return anchor_whorl(sepals, -size * 0.2, size * 0.11)
