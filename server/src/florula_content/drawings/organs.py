"""The drawing record and the base class of each organ kind.

An organ type is a frozen parameter model that builds its own geometry. Every organ starts at
the origin and grows along +y. Sizes are layout units, about one pixel each, so they also set
the level of detail.
"""

import zlib
from abc import abstractmethod
from collections.abc import Callable
from typing import ClassVar, Literal

import numpy as np
from pydantic import BaseModel, ConfigDict, Field, SerializeAsAny

from florula_content.drawings.engine.colors import parse_color
from florula_content.drawings.engine.model import Array, Model
from florula_content.drawings.palette import DEFAULT_TINTS, HexColor
from florula_content.drawings.traits import Traits

FlowerStage = Literal["bud", "open"]
TuberForm = Literal["round", "corm", "spindle", "clustered", "paired", "palmate"]
SeedForm = Literal["ovoid", "round", "kidney", "spindle", "flat", "winged"]
Defaults = dict[str, object]

REFERENCE_HEIGHT_CM = 35
MAGNIFICATION_EXPONENT = 0.28
MAGNIFICATION_RANGE = (0.72, 1.7)


class Parameters(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Organ(Parameters):
    """Subclasses give `type` a unique default and every other field a default."""

    type: str = ""

    @classmethod
    def matches(cls, traits: Traits) -> bool:  # noqa: ARG003
        """Return whether this type applies to `traits` when no template names a type."""
        return False

    @classmethod
    def derive_defaults(cls, traits: Traits) -> Defaults:  # noqa: ARG003
        """Return the field values that follow from `traits`. Templates override them."""
        return {}


class Habit(Organ):
    insets: ClassVar[tuple[str, ...]] = ("flower", "leaf")

    @abstractmethod
    def build(self, plant: "DrawingRecord") -> Model:
        """Build the whole plant, about 800 units high and at most 520 wide."""


class Leaf(Organ):
    figures: ClassVar[tuple[str, ...]] = ("leaf", "leaf_underside", "stem_node")

    @classmethod
    def derive_basal_defaults(cls, traits: Traits) -> Defaults:
        """Return the field values of a basal leaf that follow from `traits`."""
        return cls.derive_defaults(traits)

    @abstractmethod
    def build(self, plant: "DrawingRecord", size: float) -> Model:
        """Build a flat leaf of total length `size` with its upper side towards +z."""


class Inflorescence(Organ):
    length: float = Field(default=260, gt=0)

    @abstractmethod
    def build(self, plant: "DrawingRecord", scale: float, variant: int = 0) -> Model:
        """Build an inflorescence `length * scale` high; `variant` selects the random pose."""


class Flower(Organ):
    figures: ClassVar[tuple[str, ...]] = ("flower", "flower_side", "inflorescence")

    @abstractmethod
    def build(self, plant: "DrawingRecord", size: float, stage: FlowerStage = "open") -> Model:
        """Build a flower without pedicel that opens towards +y, its upper lip towards +z."""

    def get_display_direction(self, plant: "DrawingRecord") -> tuple[float, float, float]:  # noqa: ARG002
        """Return the direction of the flower's axis in the `flower` figure."""
        return (0.2, 0.45, 1.0)


class Fruit(Organ):
    figures: ClassVar[tuple[str, ...]] = ("fruit", "seed", "fruiting_branch")
    is_pendent: bool = False
    size_ratio: float = Field(default=0.5, gt=0, le=8)  # fruit length per flower size
    seed_form: SeedForm = "ovoid"

    @abstractmethod
    def build(self, plant: "DrawingRecord", size: float) -> Model:
        """Build a fruit of length `size` without pedicel, its best side towards +z."""

    @abstractmethod
    def build_detail(self, plant: "DrawingRecord", size: float) -> Model:
        """Build a seed, a single fruitlet or a section, seen from +z."""


class Stem(Parameters):
    color: HexColor = "#8ba35a"
    radius: float = Field(default=3.6, gt=0)
    spot_color: HexColor | None = None
    ridge_count: int = Field(default=0, ge=0, le=16)  # 0 follows the stem_section trait
    hair_scale: float = Field(default=1.0, gt=0, le=4)
    has_single_hair_line: bool = False
    has_retrorse_prickles: bool = False  # replaces the hairs in the stem_detail figure
    has_free_stipules: bool = False  # replaces the ochrea if the stipules trait is sheath
    spiny_wing_width: float = Field(default=0.0, ge=0, le=20)
    tuber_form: TuberForm = "round"  # applies if the underground_organ trait is tuber

    def get_peduncle_radius(self, scale: float) -> float:
        """Return the radius of the main axis of an inflorescence that is built at `scale`."""
        return float(self.radius * 0.58 * scale**0.6)


class Views(Parameters):
    """Figure names of each view, the main figure first. Empty selects the organ's default."""

    insets: tuple[str, ...] = Field(default=(), max_length=2)
    leaf: tuple[str, ...] = Field(default=(), max_length=3)
    flower: tuple[str, ...] = Field(default=(), max_length=3)
    fruit: tuple[str, ...] = Field(default=(), max_length=3)


class DrawingRecord(Parameters):
    """Everything that determines the drawings of one species."""

    seed: int
    height_cm: tuple[int, int]
    traits: Traits
    tints: dict[str, HexColor]
    stem: Stem
    views: Views
    habit: SerializeAsAny[Habit]
    leaf: SerializeAsAny[Leaf]
    basal_leaf: SerializeAsAny[Leaf]
    inflorescence: SerializeAsAny[Inflorescence]
    flower: SerializeAsAny[Flower]
    fruit: SerializeAsAny[Fruit]

    def create_random(self, organ_name: str, variant: int = 0) -> np.random.Generator:
        """Return a generator for one organ, so that editing another organ keeps its pose."""
        return np.random.default_rng([self.seed, zlib.crc32(organ_name.encode()), variant])

    def get_tint(self, color_name: str) -> Array:
        return parse_color(self.tints.get(color_name, DEFAULT_TINTS[color_name]))

    @property
    def flower_color(self) -> Array:
        return self.get_tint(self.traits.get_typical("flower_color", "green"))

    @property
    def stem_color(self) -> Array:
        return parse_color(self.stem.color)

    @property
    def magnification(self) -> float:
        """Factor for organ sizes in the habit view, which shows small plants enlarged."""
        ratio = REFERENCE_HEIGHT_CM / max(sum(self.height_cm) / 2, 1)
        return float(np.clip(ratio**MAGNIFICATION_EXPONENT, *MAGNIFICATION_RANGE))


# Builds a posed model of about the given size. The layout fits it to its panel.
Figure = Callable[[DrawingRecord, float], Model]
