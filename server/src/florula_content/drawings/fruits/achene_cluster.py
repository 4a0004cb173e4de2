"""Heads of many achenes, with beaks, hooks or feathery styles."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, group_by_depth
from florula_content.drawings.engine.solids import build_ellipsoid, distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import FRONT, UP, place
from florula_content.drawings.flowers.floral_parts import (
    anchor_whorl,
    build_sepals,
    get_petal_count,
)
from florula_content.drawings.fruits.achene import build_achene
from florula_content.drawings.fruits.seeds import build_persistent_calyx
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

PLUME_COLOR = "#b9ad98"
SEPAL_COLOR = "#8fa45c"


class AcheneCluster(Fruit):
    type: str = "achene_cluster"
    color: HexColor = "#a9ad58"
    achene_count: int = Field(default=42, ge=2, le=160)
    elongation: float = Field(default=1.1, ge=0.5, le=6)
    beak_ratio: float = Field(default=0.3, ge=0, le=8)
    has_calyx: bool = True
    is_enclosed: bool = False  # by the calyx and epicalyx
    beak_curve: float = Field(default=45, ge=0, le=300)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "achene_cluster")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        if traits.has_any("fruit_appendage", "feathery_style"):
            return {"beak_ratio": 4.0, "beak_curve": 70, "achene_count": 30, "size_ratio": 1.0}
        if traits.has_any("fruit_appendage", "hooks"):
            return {"beak_ratio": 1.3, "beak_curve": 130, "size_ratio": 0.8}
        return {}

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        width = size * 0.62 / (1 + self.beak_ratio * 0.4) / self.elongation**0.5
        count = min(self.achene_count, int(size * 0.4) + 2)
        length = width * min(0.9, 3.1 * (self.elongation / count) ** 0.5)
        positions, normals = distribute_on_ellipsoid(
            count, width, width * self.elongation, (0, 100 if self.is_enclosed else 145)
        )
        centre = UP * width * self.elongation / 2
        facing = plant.create_random("achenes").normal(0, 0.5, (count, 3)) + FRONT
        achenes = place(
            self.build_detail(plant, length), positions * 0.75 + centre, normals + UP * 0.45, facing
        )
        core = build_ellipsoid(width * self.elongation, width * 0.9, deepen_color(self.color, 0.4))
        if self.is_enclosed:
            head = group_by_depth(place(core + achenes, scale=0.62), centre)
            return head + self._build_enclosing_calyx(plant, width)
        calyx = build_persistent_calyx(plant, width * 0.55, 125) if self.has_calyx else []
        return core + achenes + calyx

    def _build_enclosing_calyx(self, plant: DrawingRecord, width: float) -> Model:
        count = min(get_petal_count(plant.traits), 5)
        color = mix_colors(SEPAL_COLOR, plant.stem_color, 0.25)
        sepals = build_sepals(count, width * 1.5, color, 80, 0.42, -100, 90 + 180 / count)
        epicalyx = build_sepals(count, width * 1.1, color, 100, 0.26, -50)
        return anchor_whorl(sepals, 0, width) + anchor_whorl(epicalyx, -width, width * 1.6)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        achene = build_achene(size, 0.68, self.color, self.beak_ratio, self.beak_curve)
        if plant.traits.has_any("fruit_appendage", "feathery_style"):
            count = count_samples(size, 0.8, 6, 160)
            achene += build_hairs(
                achene, count, size * 0.4, plant.create_random("plume"), lean=1.0, color=PLUME_COLOR
            )
        return achene
