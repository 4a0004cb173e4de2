"""Posing of leaves on stems and in rosettes."""

import numpy as np

from florula_content.drawings.engine.curves import compute_tangents, interpolate_path
from florula_content.drawings.engine.model import Array, Model
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    cross,
    normalize,
    place,
    warp,
)
from florula_content.drawings.habits.leaf_bases import build_leaf_bases
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord

LEAF_SIZES = {"under_2_cm": 52, "2_to_5_cm": 98, "5_to_15_cm": 165, "over_15_cm": 235}
MAX_LEAF_SIZE = 270
LEAVES_PER_WHORL = 6
# How far leaves turn their upper side to the viewer, as pressed specimens do.
FRONTAL_BIAS = 1.25
# Rosettes are seen from above: their near leaves point down the page.
ROSETTE_TILT = 0.5


def get_leaf_size(plant: DrawingRecord) -> float:
    """Return the length of a well-grown leaf in the habit view."""
    size = plant.traits.look_up_mean("leaf_length", LEAF_SIZES, LEAF_SIZES["5_to_15_cm"])
    return min(size * plant.magnification, MAX_LEAF_SIZE)


def build_stem_leaf(plant: DrawingRecord, size: float, height: float) -> Model:
    """Build a flat stem leaf. Its petiole shortens as `height` goes from 0 to 1."""
    leaf = plant.leaf
    if isinstance(leaf, BladeLeaf):
        leaf = leaf.model_copy(update={"petiole_ratio": leaf.petiole_ratio * (1 - 0.45 * height)})
    return leaf.build(plant, size)


def pose_leaves(
    leaf: Model,
    size: float,
    positions: Array,
    directions: Array,
    scales: Array,
    random: np.random.Generator,
    droop: float = 30.0,
) -> Model:
    """Place the flat `leaf` of length `size`, arching outwards by about `droop` degrees."""
    facing = normalize(UP - directions * directions[:, 1:2]) * 0.8 + FRONT * FRONTAL_BIAS
    facing += random.normal(0, 0.28, facing.shape)
    # Leaves share four poses, so that a plant needs few batches.
    poses = (directions[:, 0] > 0) * 2 + random.integers(0, 2, len(directions))
    model: Model = []
    for pose in np.unique(poses):
        side = 1 if pose >= 2 else -1
        posed = warp(
            leaf,
            size,
            bend=random.uniform(15, 50),
            fold=random.uniform(0.12, 0.32),
            twist=side * random.uniform(-30, 20),
            sway=side * droop * random.uniform(0.4, 1.3),
        )
        selected = poses == pose
        model += place(
            posed, positions[selected], directions[selected], facing[selected], scales[selected]
        )
    return model


def build_leaves_along(
    plant: DrawingRecord,
    path: Array,
    fractions: Array,
    sizes: Array,
    random: np.random.Generator,
    *,
    inclination: float = 52.0,
    leaves_per_whorl: int = LEAVES_PER_WHORL,
    first_azimuth: float | None = None,
    divergence: float = 180.0,
) -> Model:
    """Build the stem leaves of the nodes at `fractions` of `path`, arranged as the traits say."""
    if not len(fractions):
        return []
    arrangements = [
        value for value in plant.traits.get_values("leaf_arrangement") if value != "basal"
    ]
    per_node = {"opposite": 2, "whorled": leaves_per_whorl}.get(next(iter(arrangements), ""), 1)
    node = np.arange(len(fractions)).repeat(per_node)
    start = random.choice([0, 180]) if first_azimuth is None else first_azimuth
    if per_node == 1:
        azimuths = start + node * divergence + random.uniform(-38, 38, len(node))
    else:
        azimuths = np.arange(len(node)) * 360 / per_node + np.where(node % 2, 32, -12)
    angles = inclination + (per_node > 1) * 8 + (per_node > 2) * 16 + random.normal(0, 6, len(node))
    local = compute_directions(azimuths, angles)
    if per_node > 2:
        local[:, 1] -= local[:, 2] * ROSETTE_TILT
    tangents = interpolate_path(compute_tangents(path), fractions)[node]
    sideways = normalize(cross(tangents, FRONT))
    directions = normalize(
        sideways * local[:, :1] + tangents * local[:, 1:2] + FRONT * local[:, 2:]
    )
    positions = interpolate_path(path, fractions)[node]
    size = float(sizes.max())
    leaf = build_stem_leaf(plant, size, float(fractions.mean()))
    return build_leaf_bases(plant, path, fractions, sizes) + pose_leaves(
        leaf, size, positions, directions, sizes[node] / size, random, 26 if per_node < 3 else 8
    )


def build_rosette(
    plant: DrawingRecord, count: int, size: float, spread: float, random: np.random.Generator
) -> Model:
    """Build `count` basal leaves that lean up to `spread` degrees from the vertical."""
    if not count:
        return []
    index = np.arange(count)
    outer = (index // 2 + 1) / ((count + 1) // 2)
    azimuths = index % 2 * 180 + np.where(index % 2, -1, 1) * (
        outer * 75 - 55 + random.uniform(-22, 22, count)
    )
    inclinations = spread * (0.12 + 0.88 * outer) + random.normal(0, 4, count)
    if count > 7:
        azimuths[-2:], inclinations[-2:] = (58, 118), spread
    directions = compute_directions(azimuths, inclinations)
    directions[:, 1] -= np.maximum(directions[:, 2], 0) * ROSETTE_TILT * 0.6
    scales = random.uniform(0.78, 1.05, count) * (1 - 0.25 * np.maximum(directions[:, 2], 0))
    leaf = plant.basal_leaf.build(plant, size)
    return pose_leaves(leaf, size, directions * 2, normalize(directions), scales, random, 24)
