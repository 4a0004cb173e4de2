"""Aggregates of drupelets, and fleshy receptacles dotted with achenes."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, group_by_depth, stack_layers
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    distribute_on_ellipsoid,
    place_scales,
)
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.flowers.floral_parts import anchor_whorl
from florula_content.drawings.fruits.fleshy import FleshyFruit
from florula_content.drawings.fruits.seeds import build_persistent_calyx, build_seed_group
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.palette import STRAW_COLOR
from florula_content.drawings.traits import Traits

SURFACE_ACHENE_COLOR = "#e2c45a"


class AggregateFruit(FleshyFruit):
    type: str = "aggregate"
    drupelet_count: int = Field(default=48, ge=2, le=120)
    has_surface_achenes: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "aggregate")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "width_ratio": 0.9,
            "calyx_ratio": 0.5,
            "has_surface_achenes": traits.has_any("calyx", "epicalyx"),
        }

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        color, width = self.get_color(plant), size * self.width_ratio
        count = min(self.drupelet_count, int(size * 0.6) + 2)
        calyx = anchor_whorl(
            build_persistent_calyx(plant, size * self.calyx_ratio, 105), -size, size * 0.5
        )
        if self.has_surface_achenes:
            positions, normals = distribute_on_ellipsoid(count * 2, width, size)
            achenes = place_scales(
                build_ellipsoid(size * 0.06, size * 0.035, SURFACE_ACHENE_COLOR),
                positions * 1.02 + UP * size / 2,
                normals,
                0.1,
            )
            return calyx + build_ellipsoid(size, width, color, gloss=self.gloss) + achenes
        diameter = size * min(0.6, 1.75 / count**0.5)
        positions, normals = distribute_on_ellipsoid(
            count, width - diameter * 1.6, size - diameter * 1.6, (0, 150)
        )
        core = build_ellipsoid(size * 0.7, width * 0.7, deepen_color(color, 0.6))
        drupelet = group_by_depth(
            build_ellipsoid(diameter, diameter, color, gloss=self.gloss), UP * diameter / 2
        )
        return (
            calyx
            + stack_layers(place(core, UP * size * 0.1), UP * size * 0.45)
            + place(drupelet, positions + UP * size * 0.45, normals)
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, STRAW_COLOR)
