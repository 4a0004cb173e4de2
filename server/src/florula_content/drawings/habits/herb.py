"""The base of herb habits: leafy shoots that end in an inflorescence."""

import numpy as np
from numpy.typing import ArrayLike
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import compute_tangents, interpolate_path, measure_path
from florula_content.drawings.engine.model import Array, Model, as_array, stack_points
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.habits.foliage import (
    LEAF_SIZES,
    MAX_LEAF_SIZE,
    build_leaves_along,
    build_rosette,
    get_leaf_size,
)
from florula_content.drawings.habits.stems import build_ochreae, build_stem, trace_stem
from florula_content.drawings.leaves.blade_leaf import LONG_STALKED_SHAPES, BladeLeaf
from florula_content.drawings.organs import Defaults, DrawingRecord, Habit
from florula_content.drawings.traits import Traits

NODE_COUNTS = {"leafless": 0, "few_leaves": 4, "leafy": 7}
MIN_STEM_SHARE = 0.3
MAX_ROSETTE_RADIUS = 270
BRANCH_REACH = 125
BRANCH_SCALE = 0.52
BRANCH_VARIANT = 100


def has_basal_leaves(traits: Traits) -> bool:
    return traits.is_typically("basal_rosette", "present") or traits.has_any(
        "leaf_arrangement", "basal"
    )


class HerbHabit(Habit):
    height: float = Field(default=620, ge=100, le=900)
    node_count: int = Field(default=7, ge=0, le=40)
    leaf_range: tuple[float, float] = (0.12, 0.94)  # shares of the stem that bear leaves
    leaf_scale: float = Field(default=1.0, gt=0, le=4)
    upper_leaf_scale: float = Field(default=0.55, gt=0, le=2)
    leaf_inclination: float = Field(default=52, ge=5, le=120)
    leaves_per_whorl: int = Field(default=6, ge=3, le=12)
    basal_leaf_count: int = Field(default=0, ge=0, le=40)
    basal_leaf_scale: float = Field(default=1.25, gt=0, le=5)
    basal_spread: float = Field(default=72, ge=5, le=100)
    has_false_whorls: bool = False  # axillary tufts make opposite leaves look whorled
    leaf_divergence: float = Field(default=180, ge=60, le=180)  # degrees between alternate leaves
    branch_reach: float = Field(default=BRANCH_REACH, gt=0, le=260)
    shoot_count: int = Field(default=1, ge=1, le=12)
    branch_count: int = Field(default=0, ge=0, le=8)

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        node_count: float = traits.look_up("stem_leafiness", NODE_COUNTS, NODE_COUNTS["leafy"])
        if node_count == NODE_COUNTS["leafy"]:
            node_count *= (
                LEAF_SIZES["5_to_15_cm"] / traits.look_up_mean("leaf_length", LEAF_SIZES, 165)
            ) ** 0.5
            node_count *= (
                1.6 if traits.is_typically("leaf_shape", "linear", "needle", "thread") else 1.1
            )
        if traits.has_any("leaf_arrangement", "opposite", "whorled"):
            node_count *= 0.6
        is_simple = traits.is_typically("leaf_division", "simple", "pinnately_lobed", "")
        is_few_leaved = traits.is_typically("stem_leafiness", "few_leaves")
        is_broad = not is_simple or traits.is_typically("leaf_shape", *LONG_STALKED_SHAPES)
        defaults: Defaults = {
            "node_count": round(node_count * (0.68 if is_broad else 1)),
            "basal_leaf_count": (8 if is_simple else 4) * has_basal_leaves(traits),
            "leaf_range": (
                0.28 if has_basal_leaves(traits) else 0.12,
                0.85 if is_few_leaved else 0.95,
            ),
            "leaf_scale": (0.8 if is_few_leaved else 1.0) * (1 if is_simple else 1.2),
            "branch_count": 2 * traits.is_typically("stem_branching", "above"),
            "shoot_count": 3 if traits.is_typically("stem_branching", "from_base") else 1,
        }
        if traits.has_any("leaf_arrangement", "whorled") and not is_simple:
            defaults |= {"leaves_per_whorl": 3, "node_count": 1, "leaf_range": (0.9, 0.9)}
        return defaults

    def build_basal_leaves(self, plant: DrawingRecord) -> Model:
        size = min(get_leaf_size(plant) * self.basal_leaf_scale, MAX_LEAF_SIZE * 1.2)
        if isinstance(plant.basal_leaf, BladeLeaf):
            size *= 1 + 0.5 * plant.basal_leaf.petiole_ratio
        return build_rosette(
            plant,
            self.basal_leaf_count,
            min(size, MAX_ROSETTE_RADIUS),
            self.basal_spread,
            plant.create_random("rosette"),
        )

    def build_shoot(
        self,
        plant: DrawingRecord,
        start: ArrayLike,
        top: ArrayLike,
        start_direction: ArrayLike,
        variant: int,
        scale: float = 1.0,
        branch_count: int = 0,
    ) -> Model:
        """Build a shoot whose inflorescence reaches about `top`. `scale` is its vigour."""
        random = plant.create_random("shoot", variant)
        span = as_array(top) - as_array(start)
        share = max(MIN_STEM_SHARE, 1 - plant.inflorescence.length * scale / max(float(span[1]), 1))
        path = trace_stem(
            start, as_array(start) + span * (0.5 + share / 2, share, 1), start_direction, random
        )
        radius = plant.stem.radius * scale**0.6
        model = build_stem(plant, path, (radius, radius * 0.58), random)
        density = min(1.0, float(measure_path(path)[-1]) / (self.height * 0.55))
        node_count = round(self.node_count * density * scale**0.5)
        fractions = np.linspace(*self.leaf_range, node_count)
        fractions += random.normal(0, 0.1 / max(node_count, 1), node_count)
        sizes = (
            get_leaf_size(plant)
            * self.leaf_scale
            * scale**0.7
            * np.linspace(1, self.upper_leaf_scale, node_count)
        )
        whorled_traits = plant.traits.replace(leaf_arrangement="whorled")
        model += build_leaves_along(
            plant.model_copy(update={"traits": whorled_traits}) if self.has_false_whorls else plant,
            path,
            fractions,
            sizes,
            random,
            inclination=self.leaf_inclination,
            leaves_per_whorl=self.leaves_per_whorl,
            divergence=self.leaf_divergence,
        )
        model += build_ochreae(plant, path, fractions, radius * 0.85)
        direction = compute_tangents(path)[-1] + UP * 0.6
        model += place(plant.inflorescence.build(plant, scale, variant), path[-1], direction)
        return model + self._build_branches(plant, path, fractions, branch_count, as_array(top))

    def _build_branches(
        self, plant: DrawingRecord, path: Array, nodes: Array, count: int, top: Array
    ) -> Model:
        random = plant.create_random("branches")
        model: Model = []
        for index in range(count):
            fraction = 0.66 - 0.17 * index * min(1, 4 / count)
            if len(nodes):
                fraction = float(nodes[np.abs(nodes - fraction).argmin()])
            start = interpolate_path(path, fraction)
            side = -1 if index % 2 else 1
            rise = (top[1] - start[1]) * random.uniform(0.62, 0.8) * 0.85 ** (index // 2)
            end = start + stack_points(
                side * (self.branch_reach + 14 * index), rise, random.uniform(-40, 30)
            )
            model += self.build_shoot(
                plant, start, end, (side, 1.1, 0), BRANCH_VARIANT + index, BRANCH_SCALE
            )
        return model
