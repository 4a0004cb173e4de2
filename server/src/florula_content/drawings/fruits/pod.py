"""Legumes and siliques: long fruits with a row of seeds."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import UP, place, stretch, warp
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS, build_lobed_tube
from florula_content.drawings.fruits.seeds import build_seed
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

POD_WIDTHS = {"round": 0.7, "egg": 0.48, "flat": 0.24, "elongated": 0.15}
SILIQUE_WIDTH = 0.065
VALVE_COLOR = "#e6e2b4"


class Pod(Fruit):
    """`constriction` narrows the pod between its seeds; `curvature` is in degrees."""

    type: str = "pod"
    size_ratio: float = Field(default=1.3, gt=0, le=8)
    color: HexColor = "#9db05c"
    seed_color: HexColor = SEED_COLOR
    width_ratio: float = Field(default=0.15, gt=0, le=1)
    thickness_ratio: float = Field(default=0.65, gt=0, le=1)
    seed_count: int = Field(default=6, ge=1, le=20)
    constriction: float = Field(default=0.1, ge=0, le=0.9)
    curvature: float = Field(default=18, ge=-360, le=360)
    beak_ratio: float = Field(default=0.1, gt=0, le=2)
    is_hairy: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "pod", "silique")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        beak_ratio = 0.25 if traits.has_any("fruit_appendage", "beak") else 0.08
        if traits.is_typically("fruit_type", "silique"):
            return {
                "width_ratio": SILIQUE_WIDTH,
                "seed_count": 11,
                "curvature": 9,
                "beak_ratio": beak_ratio,
                "size_ratio": 1.9,
            }
        width_ratio = traits.look_up("fruit_shape", POD_WIDTHS, POD_WIDTHS["elongated"])
        return {
            "width_ratio": width_ratio,
            "seed_count": max(1, int(0.95 / width_ratio)),
            "beak_ratio": beak_ratio,
            "size_ratio": 1.3 if width_ratio < POD_WIDTHS["egg"] else 0.55,
        }

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        t = np.linspace(0, 1, count_samples(size, 5, 6, 6 * self.seed_count + 14))
        waists = 1 - self.constriction * np.cos(np.pi * (t - 0.1) / 0.8 * self.seed_count) ** 2
        radii = (
            size
            * self.width_ratio
            / 2
            * (np.abs(np.sin(np.pi * t)) ** min(0.3 + self.width_ratio, 0.8) * waists + 0.08)
        )
        colors = mix_colors(self.color, STRAW_COLOR, t * 0.4)
        body = build_tube(stack_points(0, t * size), radii, colors, rib_count=2, gloss=0.2, ink=1.0)
        model = body + self._build_beak(size)
        if self.is_hairy:
            model += build_hairs(
                body, int(size * 0.8), size**0.5 / 2, plant.create_random("pod"), lean=0.6
            )
        model = warp(stretch(model, z=self.thickness_ratio), size, sway=self.curvature)
        if plant.traits.is_typically("fruit_type", "pod") and size > MIN_SIZE_FOR_STAMENS:
            radius = self.width_ratio * 2.6
            profile = [(0, 0.04), (0.3, radius * 0.7), (1, radius)]
            calyx = build_lobed_tube(
                profile, size * 0.18, 5, 0.45, (plant.stem_color, plant.stem_color), 1.4
            )
            model += place(calyx, -UP * size * 0.04)
        return model

    def _build_beak(self, size: float) -> Model:
        path = stack_points(0, np.linspace(0.98, 1 + self.beak_ratio, 4) * size)
        return build_tube(
            path,
            (size * min(self.width_ratio, 0.15) / 7, size / 400),
            deepen_color(self.color, 0.2),
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        """Build an opened valve with its seeds."""
        length, width_ratio = size * 1.5, max(self.width_ratio, 0.1)
        shape = BladeShape(width_ratio * 1.15, 0.5, 0.35, 0.4, venation="none")
        valve = build_blade(
            shape, length, BladePaint(VALVE_COLOR, base_color=self.color, base_extent=0.2)
        )
        seed_size = length * min(width_ratio * 0.75, 0.72 / self.seed_count)
        heights = (0.12 + 0.76 * (np.arange(self.seed_count) + 0.5) / self.seed_count) * length
        seeds = place(
            build_seed(seed_size, self.seed_color, 0.8, self.seed_form),
            stack_points(0, heights - seed_size / 2),
        )
        return stack_layers(
            warp(valve + self._build_beak(length) + seeds, length, sway=min(self.curvature, 60))
        )
