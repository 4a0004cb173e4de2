"""Berries, drupes, pomes and hips."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors, parse_color
from florula_content.drawings.engine.model import Array, Model
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS, build_sepals
from florula_content.drawings.fruits.cross_section import build_cross_section
from florula_content.drawings.fruits.seeds import build_persistent_calyx
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import DEFAULT_TINTS, SEED_COLOR, STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

FLESHY_WIDTHS = {"round": 1.0, "egg": 0.74, "elongated": 0.48}
FLESH_COLOR = "#f1e6b8"
CROWN_COLOR = "#5d4a35"
CHAMBER_COUNTS = {"drupe": 1, "pome": 5, "hip": 5}


class FleshyFruit(Fruit):
    type: str = "fleshy"
    is_pendent: bool = True
    size_ratio: float = Field(default=0.75, gt=0, le=8)
    width_ratio: float = Field(default=1.0, gt=0, le=1.6)
    taper: float = Field(default=0.0, ge=-0.7, le=0.7)
    color: HexColor | None = None  # for a fruit without a fruit_color trait
    rib_count: int = Field(default=0, ge=0, le=20)
    gloss: float = Field(default=0.7, ge=0, le=1)
    calyx_ratio: float = Field(default=0.3, ge=0, le=2)
    chamber_count: int = Field(default=3, ge=1, le=10)
    seeds_per_chamber: int = Field(default=1, ge=1, le=16)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "berry", "drupe", "pome", "hip", "berry_cone")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "width_ratio": traits.look_up("fruit_shape", FLESHY_WIDTHS, 1.0),
            "chamber_count": traits.look_up("fruit_type", CHAMBER_COUNTS, 3),
            "calyx_ratio": 0.0 if traits.is_typically("fruit_type", "drupe") else 0.3,
        }

    def get_color(self, plant: DrawingRecord) -> Array:
        if self.color is not None and not plant.traits.get_values("fruit_color"):
            return parse_color(self.color)
        color_name = plant.traits.get_typical("fruit_color", "red")
        is_dull_blue = color_name == "blue" and color_name not in plant.tints
        return mix_colors(plant.get_tint(color_name), DEFAULT_TINTS["black"], 0.55 * is_dull_blue)

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        body = build_ellipsoid(
            size,
            size * self.width_ratio,
            self.get_color(plant),
            taper=self.taper,
            rib_count=self.rib_count,
            gloss=self.gloss,
        )
        traits = plant.traits
        if size < MIN_SIZE_FOR_STAMENS or not self.calyx_ratio:
            return body
        if traits.is_typically("fruit_type", "pome", "hip") or traits.is_typically(
            "ovary_position", "inferior"
        ):
            return body + place(
                build_sepals(5, size * self.calyx_ratio * 0.6, CROWN_COLOR, 55), UP * size * 0.98
            )
        return body + build_persistent_calyx(plant, size * self.calyx_ratio, 92)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        color = self.get_color(plant)
        flesh = mix_colors(
            FLESH_COLOR, color, 0.05 if plant.traits.is_typically("fruit_type", "pome") else 0.4
        )
        seed_color = STRAW_COLOR if self.chamber_count == 1 else SEED_COLOR
        return build_cross_section(
            size,
            self.chamber_count,
            color,
            flesh,
            seed_color,
            self.seeds_per_chamber,
            self.seed_form,
        )
