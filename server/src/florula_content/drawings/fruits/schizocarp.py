"""Fruits that split into one-seeded parts."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, group_by_depth, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import UP, place_whorl
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS
from florula_content.drawings.fruits.seeds import build_persistent_calyx
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import PISTIL_COLOR, SEED_COLOR, HexColor
from florula_content.drawings.traits import Traits


class Schizocarp(Fruit):
    type: str = "schizocarp"
    color: HexColor = "#a59a58"
    part_count: int = Field(default=2, ge=2, le=20)
    width_ratio: float = Field(default=0.4, gt=0, le=1.2)  # of one part
    rib_count: int = Field(default=8, ge=0, le=16)
    beak_ratio: float = Field(default=0.16, ge=0, le=8)
    groove_depth: float = Field(default=0.14, ge=0, le=0.8)
    has_hairs: bool = False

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
        model = place_whorl(part, self.part_count, 0, radius=radius, phase=8)
        model += stack_layers(
            build_ellipsoid(length * 0.4, radius * 1.1, plant.stem_color, taper=-0.4), -UP * length
        )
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
        if self.has_hairs or plant.traits.has_any("fruit_appendage", "hooks", "spines"):
            part += build_hairs(
                part,
                int(size * 0.6),
                size * 0.13,
                plant.create_random("bristles"),
                lean=0,
                color=SEED_COLOR,
                opacity=0.8,
            )
        return part
