"""Racemes, spikes and tiers whose flowers have a set posture and are subtended by bracts."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Array, Model, as_array, stack_points
from florula_content.drawings.engine.transforms import (
    FRONT,
    compute_directions,
    normalize,
    place,
    place_whorl,
    tilt,
    warp,
)
from florula_content.drawings.habits.foliage import build_stem_leaf, pose_leaves
from florula_content.drawings.inflorescences.raceme import MIN_SPIRAL_COUNT
from florula_content.drawings.inflorescences.stalked import (
    MIN_FRUIT_MATURITY,
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

# Flowers on the far side of the axis would be hidden, so all are spread over the near side.
NEAR_SIDE_AZIMUTHS = (-25, 205)
SECUND_AZIMUTHS = (-10, 75)
INVOLUCRE_TILT = 48
GOLDEN_FRACTION = 0.381966


class BracteateRaceme(StalkedInflorescence):
    """Bract sizes are layout units at the lowest and the highest node."""

    type: str = "bracteate_raceme"
    pedicel_ratio: float = Field(default=0.15, ge=0, le=8)
    flowers_per_node: int = Field(default=1, ge=1, le=24)
    is_secund: bool = False
    flower_inclination: float = Field(default=78, ge=0, le=180)
    fan_angle: float = Field(default=0, ge=0, le=180)  # range of inclinations, as in an umbel
    frontality: float = Field(default=0.0, ge=0, le=3)  # turns the flowers to the viewer
    crowding: float = Field(default=1.25, ge=1, le=3)
    bud_share: float = Field(default=0.18, ge=0, le=0.9)
    fruit_share: float = Field(default=0.0, ge=0, le=0.8)
    bract_sizes: tuple[float, float] = (0, 0)
    bract_inclination: float = Field(default=70, ge=10, le=130)
    bract_color: HexColor | None = None  # of the highest bracts
    has_leafy_bracts: bool = False
    involucre_count: int = Field(default=0, ge=0, le=8)  # leaves in a whorl at the base
    involucre_inclination: float = Field(default=84, ge=10, le=120)
    involucre_size: float = Field(default=200, gt=0, le=400)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "spike", "spadix", "whorls")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_whorled = traits.is_typically("inflorescence", "whorls")
        return super().derive_defaults(traits) | {"flowers_per_node": 6 if is_whorled else 1}

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        per_node = self.flowers_per_node
        node_count = max(1, round(count / per_node))
        node_ages = np.linspace(1, 0, node_count) if node_count > 1 else np.array([0.5])
        first_height = 0.0 if node_count > 1 else 0.8
        nodes = stack_points(0, length * np.maximum(1 - node_ages**self.crowding, first_height))
        ages, starts = node_ages.repeat(per_node), nodes.repeat(per_node, axis=0)
        azimuths = self._spread_azimuths(len(ages), random)
        maturities = np.where(
            ages < self.bud_share,
            0.0,
            np.where(ages > 1 - self.fruit_share, MIN_FRUIT_MATURITY, OPEN_MATURITY),
        )
        is_open = maturities == OPEN_MATURITY
        inclinations = np.where(
            is_open,
            self.flower_inclination,
            np.where(
                maturities,
                150 if plant.fruit.is_pendent else 35,
                self.flower_inclination * (0.35 + 2 * ages.clip(0, 0.25)),
            ),
        )
        fan = self.fan_angle * (np.arange(len(ages)) * GOLDEN_FRACTION % 1 - 0.5)
        directions = compute_directions(
            azimuths, inclinations + fan + random.normal(0, 7, len(ages))
        )
        directions = normalize(directions + FRONT * self.frontality * is_open[:, None])
        reach = flower_size * max(self.pedicel_ratio, 0.05) * (0.5 + 0.5 * ages[:, None] ** 0.5)
        ends = (
            starts
            + compute_directions(azimuths, 30 + min(self.flower_inclination, 110) * 0.4 + fan)
            * reach
        )
        bracts = self._build_bracts(
            plant,
            nodes,
            node_ages,
            azimuths,
            min(1, length / self.length) ** 0.5 * max(1, length / self.length),
            random,
        )
        axis = build_straight_axis(float(nodes[-1, 1]))
        extras = bracts + self._build_involucre(plant, length / self.length)
        return Skeleton([axis], starts, ends, maturities, extras, directions)

    def _build_involucre(self, plant: DrawingRecord, scale: float) -> Model:
        if not self.involucre_count:
            return []
        size = self.involucre_size * scale
        leaf = warp(plant.leaf.build(plant, size), size, bend=20, fold=0.15)
        phase = 45 if self.involucre_count % 2 == 0 else 90
        whorl = tilt(
            place_whorl(leaf, self.involucre_count, self.involucre_inclination, phase=phase),
            INVOLUCRE_TILT,
        )
        return place(whorl, -FRONT * 4)

    def _spread_azimuths(self, count: int, random: np.random.Generator) -> Array:
        index, per_node = np.arange(count), self.flowers_per_node
        if per_node > 1:
            fractions = (index % per_node + 0.4) / (per_node - 0.2)
        elif count < MIN_SPIRAL_COUNT and not self.is_secund:
            fractions = np.abs(index % 2 - random.uniform(0.08, 0.32, count))
        else:
            fractions = (index * GOLDEN_FRACTION + 0.1) % 1
        low, high = SECUND_AZIMUTHS if self.is_secund else NEAR_SIDE_AZIMUTHS
        return as_array(low + (high - low) * fractions + random.normal(0, 7, count))

    def _build_bracts(
        self,
        plant: DrawingRecord,
        nodes: Array,
        ages: Array,
        azimuths: Array,
        scale: float,
        random: np.random.Generator,
    ) -> Model:
        size = max(self.bract_sizes) * scale
        if not size:
            return []
        if self.flowers_per_node > 1:
            nodes, ages = nodes.repeat(2, axis=0), ages.repeat(2)
            azimuths = as_array(
                np.arange(len(ages)) * 180 + np.where(np.arange(len(ages)) // 2 % 2, 22, -14)
            )
        elif self.is_secund:
            azimuths = as_array(np.arange(len(ages)) * 180.0)
        directions = compute_directions(
            azimuths,
            self.bract_inclination * (0.72 + 0.28 * ages**0.5) + random.normal(0, 5, len(ages)),
        )
        scales = np.interp(ages, (0, 1), self.bract_sizes[::-1]) / max(self.bract_sizes)
        model: Model = []
        groups = (
            [(ages >= 0.55, None), (ages < 0.55, self.bract_color)]
            if self.bract_color
            else [(ages >= 0, None)]
        )
        for selected, color in groups:
            if selected.any():
                model += pose_leaves(
                    self._build_bract(plant, size, color),
                    size,
                    nodes[selected] - FRONT * size * 0.12,
                    directions[selected],
                    scales[selected],
                    random,
                    22,
                )
        return model

    def _build_bract(self, plant: DrawingRecord, size: float, color: str | None) -> Model:
        if not self.has_leafy_bracts:
            return build_blade(
                BladeShape(0.26, 0.3, apex_exponent=1.2),
                size,
                BladePaint(color or plant.stem_color),
            )
        leaf = plant.leaf.model_copy(update={"color": color}) if color else plant.leaf
        return build_stem_leaf(plant.model_copy(update={"leaf": leaf}), size, 1.0)
