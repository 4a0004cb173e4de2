"""Bell, funnel, tube and urn flowers, as surfaces of revolution."""

from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import (
    count_samples,
    interpolate_path,
    resample_path,
    sample_spline,
)
from florula_content.drawings.engine.hairs import build_hairs, build_spots
from florula_content.drawings.engine.model import Model, Surface, group_by_depth, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    normalize,
    place,
)
from florula_content.drawings.flowers.floral_parts import (
    FILAMENT_COLOR,
    MIN_SIZE_FOR_STAMENS,
    STAMEN_COUNTS,
    anchor_whorl,
    build_bud,
    build_lobed_tube,
    build_pistil,
    build_sepals,
    build_stamens,
    get_petal_count,
)
from florula_content.drawings.flowers.part_shapes import MIN_SIZE_FOR_MARKS
from florula_content.drawings.organs import Defaults, DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import ANTHER_COLOR, HexColor
from florula_content.drawings.traits import Traits

Profile = tuple[tuple[float, float], ...]

COROLLA_PROFILES: dict[str, Profile] = {
    "bell": ((0, 0.04), (0.12, 0.2), (0.4, 0.27), (0.68, 0.3), (0.86, 0.37), (0.96, 0.5)),
    "funnel": ((0, 0.05), (0.25, 0.08), (0.52, 0.15), (0.74, 0.27), (0.86, 0.48)),
    "tube": ((0, 0.06), (0.2, 0.11), (0.55, 0.13), (0.85, 0.16), (1, 0.23)),
    "urn": ((0, 0.05), (0.12, 0.27), (0.42, 0.36), (0.72, 0.23), (0.8, 0.19), (0.88, 0.26)),
}
LOBE_DEPTHS = {"bell": 0.26, "funnel": 0.24, "tube": 0.14, "urn": 0.12}


class TubularFlower(Flower):
    """`profile` holds (height, radius) pairs; all lengths are multiples of the flower's size."""

    figures: ClassVar[tuple[str, ...]] = ("flower", "flower_front", "inflorescence")

    type: str = "tubular"
    profile: Profile = Field(default=COROLLA_PROFILES["bell"], min_length=3)
    lobe_depth: float = Field(default=0.25, ge=0, le=0.9)
    base_color: HexColor | None = None
    sepal_length: float = Field(default=0.32, ge=0, le=1.5)
    sepal_width: float = Field(default=0.3, gt=0, le=1.2)
    stamen_length: float = Field(default=0.45, ge=0, le=2)
    style_length: float = Field(default=0.68, ge=0, le=2)
    anther_color: HexColor = ANTHER_COLOR
    lobe_count: int | None = Field(default=None, ge=3, le=40)  # for a fringed rim
    lobe_exponent: float | None = Field(default=None, ge=0.5, le=1.5)
    sepal_inclination: float | None = Field(default=None, ge=0, le=170)  # None is appressed
    rim_hair_count: int = Field(default=0, ge=0, le=200)
    spot_count: int = Field(default=0, ge=0, le=200)
    spot_color: HexColor = "#4a2a45"
    display_direction: tuple[float, float, float] | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("flower_shape", *COROLLA_PROFILES)

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "profile": traits.look_up("flower_shape", COROLLA_PROFILES, COROLLA_PROFILES["bell"]),
            "lobe_depth": traits.look_up("flower_shape", LOBE_DEPTHS, 0.25),
        }

    @override
    def get_display_direction(self, plant: DrawingRecord) -> tuple[float, float, float]:
        if self.display_direction:
            return self.display_direction
        is_nodding = plant.traits.is_typically("flower_orientation", "nodding")
        return (0.35, -1.0, 0.4) if is_nodding else (0.35, 1.0, 0.55)

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        if stage == "bud":
            return build_bud(plant, size * 0.85, 2.3)
        traits, color = plant.traits, plant.flower_color
        count = get_petal_count(traits)
        colors = (self.base_color or mix_colors(color, FILAMENT_COLOR, 0.4), color)
        exponent = 0.6 if traits.is_typically("petal_tip", "rounded", "notched") else 1.25
        model = build_lobed_tube(
            self.profile,
            size,
            self.lobe_count or count,
            self.lobe_depth,
            colors,
            self.lobe_exponent or exponent,
        )
        model += self._build_marks(plant, model, size)
        if size > MIN_SIZE_FOR_STAMENS:
            stamen_count = min(traits.look_up("stamen_count", STAMEN_COUNTS, 5), 10)
            model += build_stamens(
                stamen_count,
                size * self.stamen_length,
                min(7, 4 / max(self.stamen_length, 0.1)),
                self.anther_color,
                plant.create_random("stamens"),
                min(0.2, 0.1 / max(self.stamen_length, 0.1)),
            )
            model += build_pistil(1, size * 0.12, size * self.style_length)
        model = group_by_depth(model, UP * size * 0.35)
        if self.sepal_length and not traits.is_typically("calyx", "absent"):
            model += self._build_calyx(plant, size, count)
        return model

    def _build_marks(self, plant: DrawingRecord, corolla: Model, size: float) -> Model:
        random = plant.create_random("corolla marks")
        model: Model = []
        if self.rim_hair_count:
            rim = replace(corolla[0], points=corolla[0].points[:, -2:])
            model += build_hairs([rim], self.rim_hair_count, size / 13, random, lean=1.5)
        if self.spot_count and size > MIN_SIZE_FOR_MARKS:
            spots = build_spots(corolla, self.spot_count, size / 70, self.spot_color, random)
            grid = spots[0].points
            centres = grid.mean(axis=(1, 2), keepdims=True)
            model += [
                replace(spots[0], points=grid + normalize(centres * (1, 0, 1)) * size * 0.014)
            ]
        return model

    def _build_calyx(self, plant: DrawingRecord, size: float, count: int) -> Model:
        """Build sepals that follow the corolla's profile, or spread at `sepal_inclination`."""
        if self.sepal_inclination is not None:
            sepals = build_sepals(
                count,
                size * self.sepal_length,
                plant.stem_color,
                self.sepal_inclination,
                self.sepal_width,
                15,
            )
            ovary = place(
                build_ellipsoid(size * 0.16, size * 0.17, plant.stem_color), -UP * size * 0.08
            )
            return anchor_whorl(sepals, size * 0.1, size * 0.45) + ovary
        curve = resample_path(sample_spline(self.profile, 30), 30)
        rows = np.linspace(0, 1, count_samples(size * self.sepal_length, 6, 4, 12))[:, None]
        heights, radii = (
            np.moveaxis(interpolate_path(curve, rows * self.sepal_length), -1, 0) * size
        )
        radii = radii + size * (0.015 + 0.04 * rows**3)
        half_widths = np.minimum(
            radii * np.pi / count, size * self.sepal_length * self.sepal_width * (1.01 - rows)
        )
        angles = half_widths / radii * np.linspace(-1, 1, 3)
        grid = stack_points(radii * np.sin(angles), heights - size * 0.015, radii * np.cos(angles))
        anchor = FRONT * size * 0.45
        sepal: Model = [Surface(grid[None], plant.stem_color, anchors=anchor[None], rib_step=1)]
        return place(sepal, facing=compute_directions(np.arange(count) * 360 / count + 70, 90))
