"""Four nutlets at the bottom of a persistent calyx."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Array, Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import UP, map_points, place, place_whorl, tilt
from florula_content.drawings.flowers.assembled import CalyxTubeFlower
from florula_content.drawings.flowers.floral_parts import (
    MIN_SIZE_FOR_STAMENS,
    build_lobed_tube,
    build_sepals,
)
from florula_content.drawings.flowers.part_shapes import build_parts
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

CALYX_PROFILE = ((0, 0.04), (0.14, 0.24), (0.5, 0.31), (0.8, 0.35), (1, 0.46))
# Degrees from the middle tooth of the upper lip.
LIP_SINUS_AZIMUTH = 108


def _split_into_lips(calyx: Model, size: float) -> Model:
    """Part a five-toothed `calyx` into a three-toothed and a two-toothed lip, seen sideways."""

    def transform(points: Array) -> Array:
        x, y, z = points[..., 0], points[..., 1], points[..., 2]
        distance = LIP_SINUS_AZIMUTH - np.abs(np.degrees(np.arctan2(x, z)))
        share = (y / size).clip(0, 1) ** 2
        shortening = 0.3 * np.exp(-((distance / 28) ** 2)) + 0.1 * (distance > 0)
        gape = 0.14 * size * np.tanh(distance / 25)
        return stack_points(x, y * (1 - shortening * share**0.5), z + gape * share)

    return place(map_points(calyx, transform), facing=(-1, 0, 0.15))


class Nutlets(Fruit):
    type: str = "nutlets"
    calyx_color: HexColor = "#a3a565"
    seed_color: HexColor = "#5f4630"
    calyx_width: float = Field(default=1.0, gt=0, le=2.5)
    tooth_depth: float = Field(default=0.38, ge=0, le=0.9)
    is_two_lipped: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "four_nutlets")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        if isinstance(plant.flower, CalyxTubeFlower):
            model = build_parts(
                plant, [plant.flower.create_calyx()], size / plant.flower.calyx_length
            )
        else:
            model = self._build_plain_calyx(plant, size)
        return _split_into_lips(model, size) if self.is_two_lipped else model

    def _build_plain_calyx(self, plant: DrawingRecord, size: float) -> Model:
        profile = as_array(CALYX_PROFILE) * (1, self.calyx_width)
        model = build_lobed_tube(
            profile, size, 5, self.tooth_depth, (plant.stem_color, self.calyx_color), 1.5
        )
        if size > 2 * MIN_SIZE_FOR_STAMENS and not plant.traits.is_typically(
            "stem_hairs", "hairless"
        ):
            model += build_hairs(
                model, int(size * 0.7), size**0.5 * 0.7, plant.create_random("calyx"), lean=0.5
            )
        return model

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        """Build the opened calyx with its nutlets, seen from above."""
        sepals = build_sepals(5, size * 0.55, self.calyx_color, 80, 0.55)
        nutlet = build_ellipsoid(size * 0.28, size * 0.24, self.seed_color, taper=-0.15, gloss=0.4)
        nutlets = place_whorl(nutlet, 4, 62, radius=size * 0.02, phase=45)
        return tilt(stack_layers(sepals, -UP * size) + nutlets, 72)
