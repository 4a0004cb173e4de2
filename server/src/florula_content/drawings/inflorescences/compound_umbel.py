"""Rays from one point that each end in an umbellet."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    ORIGIN,
    UP,
    compute_directions,
    place,
    place_whorl,
    tilt,
)
from florula_content.drawings.leaves.pinnate import place_pairs
from florula_content.drawings.organs import Defaults, DrawingRecord, Inflorescence
from florula_content.drawings.palette import PISTIL_COLOR, STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

UMBEL_RAY_COUNTS = {"up_to_7": 6, "8_to_15": 11, "over_15": 21}
UMBEL_BRACT_COUNTS = {"none": 0, "one_or_two": 1, "few": 3, "several": 7, "divided": 8}
UMBEL_VIEW_TILT = 17
UMBEL_BRACT_COLOR = "#6c9450"
MIN_FLORET_SIZE_FOR_LOBES = 9
MIN_FLORET_SIZE_FOR_PETALS = 30


class CompoundUmbel(Inflorescence):
    """Bract lengths are multiples of the ray length, bracteole lengths of the umbellet radius."""

    type: str = "compound_umbel"
    length: float = Field(default=130, gt=0)
    radius: float = Field(default=100, gt=0)
    ray_count: int = Field(default=11, ge=2, le=60)
    spread: float = Field(default=56, ge=10, le=130)
    flatness: float = Field(default=0.5, ge=0, le=1)
    ray_variation: float = Field(default=0.04, ge=0, le=0.5)
    umbellet_ratio: float = Field(default=0.7, gt=0, le=1.5)  # 1 makes umbellets touch
    umbellet_spread: float = Field(default=66, ge=10, le=170)
    floret_count: int = Field(default=13, ge=3, le=50)
    outer_floret_scale: float = Field(default=1.0, ge=1, le=2.5)
    bract_count: int = Field(default=0, ge=0, le=16)
    bract_length: float = Field(default=0.28, gt=0, le=1.5)
    bract_inclination: float = Field(default=105, ge=10, le=170)
    has_divided_bracts: bool = False
    bracteole_count: int = Field(default=0, ge=0, le=12)
    bracteole_length: float = Field(default=0.8, gt=0, le=3)
    bracteole_width: float = Field(default=0.2, gt=0, le=0.6)
    bracteole_inclination: float = Field(default=110, ge=10, le=175)
    center_floret_color: HexColor | None = None
    fruiting_spread: float | None = Field(default=None, ge=5, le=130)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "compound_umbel")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "ray_count": round(traits.look_up_mean("umbel_ray_count", UMBEL_RAY_COUNTS, 11)),
            "bract_count": traits.look_up("umbel_bracts", UMBEL_BRACT_COUNTS, 0),
            "has_divided_bracts": traits.has_any("umbel_bracts", "divided"),
            "bracteole_count": traits.look_up("umbel_bracteoles", UMBEL_BRACT_COUNTS, 0),
        }

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        return self.build_umbel(plant, scale, variant, is_fruiting=False)

    def build_umbel(
        self, plant: DrawingRecord, scale: float, variant: int, *, is_fruiting: bool
    ) -> Model:
        random = plant.create_random("umbel", variant)
        count = max(3, round(self.ray_count * min(scale, 1) ** 0.7))
        spread = (self.fruiting_spread if is_fruiting else None) or self.spread
        radius = self.radius * scale**0.75
        ray_length = radius * 0.82 / np.sin(np.radians(min(self.spread, 90)))
        _, directions = distribute_on_ellipsoid(count, 1, 1, (0, spread))
        lengths = ray_length * (
            1 - self.flatness * (directions[:, 1:2] - np.cos(np.radians(spread)))
        )
        ends = directions * lengths * (1 + random.normal(0, self.ray_variation, (count, 1)))
        rays = sample_bezier(ORIGIN, ends * (0.58, 0.42, 0.58), ends, count=5)
        umbellet = self.build_umbellet(
            plant, radius * self.umbellet_ratio / count**0.5 * 1.15, is_fruiting=is_fruiting
        )
        crown = build_tube(rays, 0.62 * scale**0.8, plant.stem_color) + self._build_bracts(
            ray_length
        )
        crown += place(
            umbellet,
            ends,
            directions * (1 - self.flatness * 0.6) + UP * 0.5,
            FRONT,
            random.uniform(0.88, 1.05, count),
        )
        if self.center_floret_color and not is_fruiting:
            floret = stack_layers(
                build_ellipsoid(radius * 0.09, radius * 0.1, self.center_floret_color), UP * radius
            )
            crown += place(floret, ends[0] * (0, 1.2, 0))
        hub = UP * max(self.length * scale - ray_length, 12)
        stalk = build_tube(
            sample_bezier(ORIGIN, hub, count=3),
            plant.stem.get_peduncle_radius(scale),
            plant.stem_color,
        )
        return stalk + place(tilt(crown, UMBEL_VIEW_TILT), hub)

    def build_umbellet(
        self, plant: DrawingRecord, radius: float, *, is_fruiting: bool = False
    ) -> Model:
        count = min(self.floret_count, max(6, int(radius * 0.45))) // (1 + is_fruiting)
        _, directions = distribute_on_ellipsoid(count, 1, 1, (0, self.umbellet_spread))
        ends = directions * radius * 0.9 * (1, 0.85, 1)
        model = build_tube(sample_bezier(ORIGIN, ends, count=2), radius / 70, plant.stem_color)
        size = radius * 1.85 / count**0.5 * max(1, self.umbellet_spread / 100)
        if is_fruiting:
            length = radius * 0.75
            fruit = (
                plant.fruit.build(plant, length)
                if length > MIN_FLORET_SIZE_FOR_PETALS
                else build_lens(length, length * 0.45, STRAW_COLOR)
            )
            model += place(fruit, ends, directions + UP * 0.5)
        else:
            scales = 1 + (self.outer_floret_scale - 1) * np.linspace(-0.3, 1, count).clip(0) ** 2
            model += place(
                self._build_floret(plant, size),
                ends,
                directions * 0.5 + UP * 0.5 + FRONT * 1.1,
                UP,
                scales,
            )
        if self.bracteole_count:
            length = radius * self.bracteole_length
            bracteole = build_lens(length, length * self.bracteole_width, UMBEL_BRACT_COLOR)
            is_one_sided = self.bracteole_count <= UMBEL_BRACT_COUNTS["few"]
            azimuths = (
                np.arange(self.bracteole_count)
                * (55 if is_one_sided else 360 / self.bracteole_count)
                + 10
            )
            model += place(
                bracteole, direction=compute_directions(azimuths, self.bracteole_inclination)
            )
        return model

    def _build_floret(self, plant: DrawingRecord, size: float) -> Model:
        if size > MIN_FLORET_SIZE_FOR_PETALS:
            return plant.flower.build(plant, size)
        rim = np.tile([0.6, 0.6, 0.3], 5) if size > MIN_FLORET_SIZE_FOR_LOBES else np.full(5, 0.56)
        center_color = mix_colors(plant.flower_color, PISTIL_COLOR, 0.22)
        return place(
            build_disc(rim * size, plant.flower_color, center_color, ink=0.75),
            direction=FRONT,
            facing=UP,
        )

    def _build_bracts(self, ray_length: float) -> Model:
        if not self.bract_count:
            return []
        length = ray_length * self.bract_length
        bract = build_lens(
            length, length * (0.05 if self.has_divided_bracts else 0.15), UMBEL_BRACT_COLOR
        )
        if self.has_divided_bracts:
            bract += place_pairs(bract, np.array([0.35, 0.6]) * length, 38, np.array([0.5, 0.36]))
        return place_whorl(bract, self.bract_count, self.bract_inclination, phase=12)
