"""The base of inflorescences that carry one flower at the end of each stalk."""

from abc import abstractmethod
from dataclasses import dataclass, replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import WHITE
from florula_content.drawings.engine.curves import count_samples, sample_bezier
from florula_content.drawings.engine.model import Array, Model, Strokes, as_array, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, normalize, place, warp
from florula_content.drawings.organs import Defaults, DrawingRecord, Inflorescence
from florula_content.drawings.traits import Traits

FLOWER_SIZES = {
    "under_5_mm": 23,
    "5_to_10_mm": 38,
    "10_to_20_mm": 60,
    "20_to_40_mm": 88,
    "over_40_mm": 122,
}
FLOWER_COUNTS = {"one": 1, "2_to_5": 4, "6_to_20": 10, "over_20": 28}
MAX_BUD_MATURITY = 0.16
OPEN_MATURITY = 0.5
MIN_FRUIT_MATURITY = 1.0
# Flowers shrink until they cover at most this area, in square layout units.
MAX_FLOWER_AREA = 90_000


@dataclass(frozen=True)
class Skeleton:
    """Axes, and one pedicel per flower."""

    axes: list[Array]  # batches of paths (n, samples, 3), the thickest first
    starts: Array
    ends: Array
    maturities: Array  # up to MAX_BUD_MATURITY: bud; from MIN_FRUIT_MATURITY: fruit
    extras: Model | None = None  # bracts or leaves
    directions: Array | None = None  # flower axes; None follows the flower_orientation trait


def build_straight_axis(length: float) -> Array:
    return stack_points(0, np.linspace(0, length, 8))[None]


def spread_azimuths(count: int, random: np.random.Generator) -> Array:
    """Return azimuths that alternate between left and right and rarely face the viewer."""
    sides = (np.arange(count) + random.integers(2)) % 2
    return as_array(sides * 180 + random.uniform(-42, 42, count))


def sample_maturities(count: int, random: np.random.Generator, bud_share: float = 0.22) -> Array:
    """Return the maturities of open flowers with `bud_share` buds among them."""
    is_bud = random.permutation(count) < int(count * bud_share + 0.3)
    return as_array(np.where(is_bud, 0.0, OPEN_MATURITY))


class StalkedInflorescence(Inflorescence):
    flower_count: int = Field(default=8, ge=1, le=400)
    flower_size: float = Field(default=50, gt=0)
    pedicel_ratio: float = Field(default=0.6, ge=0, le=8)  # in multiples of the flower size
    nod: float = Field(default=0.0, ge=0, le=200)  # degrees by which the axis arches over

    # Length, and the factor on the flower count, that suit the type.
    typical_length: ClassVar[float] = 260
    count_factor: ClassVar[float] = 1.0

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        count = traits.look_up_mean("flower_count", FLOWER_COUNTS, 8)
        return {
            "flower_count": round(
                count * (cls.count_factor if count > FLOWER_COUNTS["6_to_20"] else 1)
            ),
            "flower_size": traits.look_up_mean("flower_size", FLOWER_SIZES, 30),
            "length": cls.typical_length * min(1, 0.4 + count / 16),
        }

    @abstractmethod
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        """Arrange about `count` flowers on an inflorescence of height `length`."""

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        return self.build_in_season(plant, scale, variant, is_fruiting=False)

    def build_in_season(
        self, plant: DrawingRecord, scale: float, variant: int, *, is_fruiting: bool
    ) -> Model:
        """A `scale` below 1 gives a side branch with fewer flowers of nearly full size."""
        count = max(1, round(self.flower_count * min(scale, 1) ** 1.8))
        size = min(
            self.flower_size * plant.magnification, (MAX_FLOWER_AREA / self.flower_count) ** 0.5
        )
        size *= scale if scale > 1 else scale**0.22
        random = plant.create_random("inflorescence", variant)
        length = self.length * scale
        skeleton = self.lay_out(plant, length, count, size, random)
        if is_fruiting:
            skeleton = replace(skeleton, maturities=np.full(len(skeleton.ends), MIN_FRUIT_MATURITY))
        skeleton = self._arch(skeleton, length, random)
        radius = plant.stem.get_peduncle_radius(scale)
        model = list(skeleton.extras or [])
        for order, paths in enumerate(skeleton.axes):
            model += build_tube(paths, np.array([1, 0.65]) * radius * 0.7**order, plant.stem_color)
        return model + attach_flowers(plant, skeleton, size, min(radius * 0.8, size / 38), random)

    def _arch(self, skeleton: Skeleton, length: float, random: np.random.Generator) -> Skeleton:
        sway = self.nod or random.uniform(-9, 9)

        def arch_points(points: Array) -> Array:
            return warp([Strokes(points, WHITE)], length, sway=sway)[0].points

        return Skeleton(
            [arch_points(paths) for paths in skeleton.axes],
            arch_points(skeleton.starts),
            arch_points(skeleton.ends),
            skeleton.maturities,
            warp(skeleton.extras or [], length, sway=sway),
            skeleton.directions,
        )


def attach_flowers(
    plant: DrawingRecord,
    skeleton: Skeleton,
    size: float,
    pedicel_radius: float,
    random: np.random.Generator,
) -> Model:
    """Build the pedicels of `skeleton` with a bud, flower or fruit on each."""
    starts, ends = skeleton.starts, skeleton.ends
    is_bud = skeleton.maturities <= MAX_BUD_MATURITY
    is_fruit = skeleton.maturities >= MIN_FRUIT_MATURITY
    is_open = ~is_bud & ~is_fruit
    stalks = normalize(ends - starts)
    directions = np.where(
        is_open[:, None], _orient_flowers(plant, stalks, random), normalize(stalks + UP * 0.6)
    )
    if skeleton.directions is not None:
        directions = skeleton.directions
    elif plant.fruit.is_pendent:
        directions[is_fruit] = normalize(stalks[is_fruit] * (0.5, 0, 0.5) - UP)
    lengths = np.linalg.norm(ends - starts, axis=1, keepdims=True)
    handles = np.minimum(lengths * 0.45, size * 0.6)
    paths = sample_bezier(
        starts,
        starts + stalks * lengths * 0.5 + UP * handles * 0.2,
        ends - directions * handles,
        ends,
        count=count_samples(float(lengths.max()), 7, 3, 12),
    )
    model = build_tube(paths, pedicel_radius, plant.stem_color)
    scales = random.uniform(0.9, 1.05, len(ends))
    if is_open.any():
        model += place(
            plant.flower.build(plant, size), ends[is_open], directions[is_open], UP, scales[is_open]
        )
    if is_bud.any():
        model += place(
            plant.flower.build(plant, size, "bud"),
            ends[is_bud],
            directions[is_bud],
            UP,
            scales[is_bud],
        )
    if is_fruit.any():
        fruit = plant.fruit.build(plant, size * plant.fruit.size_ratio)
        model += place(fruit, ends[is_fruit], directions[is_fruit], FRONT, scales[is_fruit])
    return model


def _orient_flowers(plant: DrawingRecord, stalks: Array, random: np.random.Generator) -> Array:
    """Follow the flower_orientation trait, turned to the viewer as far as the type needs."""
    outward = normalize(stalks * (1, 0, 1) + (0.05, 0, 0))
    frontality = max(0.0, float(normalize(plant.flower.get_display_direction(plant))[2])) ** 2
    orientation = plant.traits.get_typical("flower_orientation", "upright")
    if orientation == "nodding":
        directions = outward * 0.5 - UP + FRONT * (0.15 + 0.4 * frontality)
    elif orientation == "sideways":
        directions = outward + UP * 0.2 + FRONT * 1.1 * frontality
    else:
        directions = stalks * 0.6 + UP * 0.45 + FRONT * 1.65 * frontality
    return normalize(directions + random.normal(0, 0.16, stalks.shape))
