"""Heads of many achenes, with beaks, hooks or feathery styles."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.solids import build_ellipsoid, distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import FRONT, UP, place
from florula_content.drawings.fruits.achene import build_achene
from florula_content.drawings.fruits.seeds import build_persistent_calyx
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

PLUME_COLOR = "#b9ad98"


class AcheneCluster(Fruit):
    type: str = "achene_cluster"
    color: HexColor = "#a9ad58"
    achene_count: int = Field(default=42, ge=2, le=160)
    elongation: float = Field(default=1.1, ge=0.5, le=6)
    beak_ratio: float = Field(default=0.3, ge=0, le=8)
    has_calyx: bool = True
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
            count, width, width * self.elongation, (0, 145)
        )
        centre = UP * width * self.elongation / 2
        facing = plant.create_random("achenes").normal(0, 0.5, (count, 3)) + FRONT
        achenes = place(
            self.build_detail(plant, length), positions * 0.75 + centre, normals + UP * 0.45, facing
        )
        core = build_ellipsoid(width * self.elongation, width * 0.9, deepen_color(self.color, 0.4))
        calyx = build_persistent_calyx(plant, width * 0.55, 125) if self.has_calyx else []
        return core + achenes + calyx

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        achene = build_achene(size, 0.68, self.color, self.beak_ratio, self.beak_curve)
        if plant.traits.has_any("fruit_appendage", "feathery_style"):
            count = count_samples(size, 0.8, 6, 160)
            achene += build_hairs(
                achene, count, size * 0.4, plant.create_random("plume"), lean=1.0, color=PLUME_COLOR
            )
        return achene
