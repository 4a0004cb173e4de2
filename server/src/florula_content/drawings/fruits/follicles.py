"""Clusters of follicles."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model, as_array
from florula_content.drawings.engine.solids import build_body
from florula_content.drawings.engine.transforms import place_whorl, warp
from florula_content.drawings.flowers.floral_parts import STYLE_COUNTS
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

FOLLICLE_PROFILE = (
    (0, 0.04),
    (0.15, 0.11),
    (0.5, 0.135),
    (0.78, 0.09),
    (0.88, 0.025),
    (1.05, 0.006),
)


class Follicles(Fruit):
    type: str = "follicles"
    size_ratio: float = Field(default=0.7, gt=0, le=8)
    color: HexColor = "#a9a85e"
    seed_color: HexColor = "#4d3a2c"
    follicle_count: int = Field(default=5, ge=1, le=30)
    spread: float = Field(default=16, ge=0, le=90)
    thickness: float = Field(default=1.0, gt=0, le=3)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "follicle")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        count = min(traits.look_up("style_count", STYLE_COUNTS, 5), 9)
        return {"follicle_count": count, "spread": 4 + 3.5 * count}

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        profile = as_array(FOLLICLE_PROFILE) * (1, self.thickness)
        follicle = build_body(
            profile, size, self.color, tip_color=STRAW_COLOR, rib_count=4, groove_depth=0.1
        )
        return place_whorl(
            warp(follicle, size, bend=24),
            self.follicle_count,
            self.spread,
            radius=size * 0.035 * self.thickness * (self.follicle_count > 2),
            phase=20,
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, self.seed_color)
