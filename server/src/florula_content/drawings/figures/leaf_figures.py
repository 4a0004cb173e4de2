"""Leaves and their attachment to the stem."""

import numpy as np

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, place, warp
from florula_content.drawings.habits.foliage import (
    LEAVES_PER_WHORL,
    build_leaves_along,
    build_rosette,
)
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.stems import build_ochreae, build_stem
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.simple import SimpleLeaf
from florula_content.drawings.organs import DrawingRecord, Leaf

LEAF_ENLARGEMENT = 1.4
MAX_PETIOLE_RATIO = 0.34


def _pose_leaf(plant: DrawingRecord, leaf: Leaf, size: float) -> Model:
    sway = plant.create_random("leaf figure").uniform(5, 13)
    return warp(
        leaf.build(plant, size),
        size,
        bend=34,
        fold=0.26,
        cup=-0.6 if isinstance(leaf, SimpleLeaf) else -0.25,
        twist=-12,
        sway=sway,
    )


def _select_main_leaf(plant: DrawingRecord) -> Leaf:
    """Return the typical leaf, with a long petiole cut short to leave room for the blade."""
    is_basal = plant.traits.is_typically("leaf_arrangement", "basal") or plant.traits.is_typically(
        "stem_leafiness", "leafless", "few_leaves"
    )
    return _shorten_petiole(plant.basal_leaf if is_basal else plant.leaf)


def _shorten_petiole(leaf: Leaf) -> Leaf:
    if isinstance(leaf, BladeLeaf):
        return leaf.model_copy(update={"petiole_ratio": min(leaf.petiole_ratio, MAX_PETIOLE_RATIO)})
    return leaf


def build_leaf_figure(plant: DrawingRecord, size: float) -> Model:
    return _pose_leaf(plant, _select_main_leaf(plant), size * LEAF_ENLARGEMENT)


def build_stem_leaf_figure(plant: DrawingRecord, size: float) -> Model:
    return _pose_leaf(plant, _shorten_petiole(plant.leaf), size * LEAF_ENLARGEMENT)


def build_basal_leaf_figure(plant: DrawingRecord, size: float) -> Model:
    return _pose_leaf(plant, _shorten_petiole(plant.basal_leaf), size * LEAF_ENLARGEMENT)


def build_leaf_underside_figure(plant: DrawingRecord, size: float) -> Model:
    leaf = _select_main_leaf(plant)
    if not isinstance(leaf, BladeLeaf) or leaf.axil_tuft_color is None:
        return place(build_leaf_figure(plant, size), facing=-FRONT)
    length = size * LEAF_ENLARGEMENT
    heights = np.repeat([0.03, 0.17, 0.32, 0.47], 2) * (1 - leaf.petiole_ratio) + leaf.petiole_ratio
    tuft = build_disc(np.tile([1, 0.5], 9) * length / 48, leaf.axil_tuft_color, ink=0.3)
    tufts = place(tuft, stack_points(alternate_signs(len(heights)) / 46, heights) * length)
    return stack_layers(place(leaf.build(plant, length), facing=-FRONT) + tufts)


def build_stem_node_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the leaf arrangement and the stem's hairs, or the rosette of a leafless stem."""
    random = plant.create_random("node figure")
    path = sample_bezier(ORIGIN, (size * 0.04, size * 0.6, 0), (0, size * 1.15, 0), count=12)
    radius = size / 48
    model = build_stem(plant, path, (radius, radius * 0.85), random, 1.7)
    if plant.traits.get_values("leaf_arrangement") == ("basal",):
        return model + build_rosette(plant, 6, size * 0.8, 62, random)
    is_alternate = not plant.traits.has_any("leaf_arrangement", "opposite", "whorled")
    fractions = np.array([0.15, 0.45, 0.75] if is_alternate else [0.22, 0.74])
    sizes = np.linspace(0.68, 0.55, len(fractions)) * size
    per_whorl = (
        plant.habit.leaves_per_whorl if isinstance(plant.habit, HerbHabit) else LEAVES_PER_WHORL
    )
    model += build_ochreae(plant, path, fractions, radius * 1.2)
    return model + build_leaves_along(
        plant, path, fractions, sizes, random, inclination=46, leaves_per_whorl=per_whorl
    )
