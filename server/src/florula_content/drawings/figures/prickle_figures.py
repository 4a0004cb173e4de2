"""Magnified prickles on leaf margins and stem angles, which separate the bedstraws."""

from typing import Literal

import numpy as np

from florula_content.drawings.engine.blade import build_blade
from florula_content.drawings.engine.curves import compute_tangents, interpolate_path, resample_path
from florula_content.drawings.engine.model import Array, Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    cross,
    map_points,
    place,
)
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.leaves.simple import SimpleLeaf
from florula_content.drawings.organs import DrawingRecord

# Antrorse prickles point towards the apex, retrorse ones towards the base.
PrickleDirection = Literal["antrorse", "retrorse"]

PRICKLE_COLOR = "#cfd6a4"
PRICKLES_PER_EDGE = 7
TIP_SHARE = 0.42  # of the blade length


def build_prickles(edge: Array, length: float, direction: PrickleDirection) -> Model:
    """Build prickles along `edge`, which ascends right of the y axis, and its mirror image."""
    fractions = np.linspace(0.12, 0.86, PRICKLES_PER_EDGE)
    path = resample_path(edge, 24)
    tangents = interpolate_path(compute_tangents(path), fractions)
    outward = cross(tangents, FRONT)
    roots = interpolate_path(path, fractions) - outward * length * 0.12
    directions = outward + tangents * (1.1 if direction == "antrorse" else -1.1)
    return place(
        build_lens(length, length * 0.36, PRICKLE_COLOR, widest_at=0.12, ink=1.0),
        np.concatenate([roots, roots * (-1, 1, 1)]),
        np.concatenate([directions, directions * (-1, 1, 1)]),
    )


def build_leaf_tip_figure(
    plant: DrawingRecord, size: float, prickle_direction: PrickleDirection | None = None
) -> Model:
    """Show the distal part of a leaf. A pointed leaf ends in a bristle."""
    leaf = plant.leaf if isinstance(plant.leaf, BladeLeaf) else SimpleLeaf()
    length = size / TIP_SHARE
    blade = build_blade(leaf.get_outline(plant), length, leaf.get_paint(plant))
    tip = map_points(
        blade, lambda points: _cut_below(points, blade[0].points[0, :, -1], length - size)
    )
    parts: Model = []
    if prickle_direction:
        margin = blade[0].points[0, :, -1]
        parts += build_prickles(
            margin[margin[:, 1] > length - size], size * 0.11, prickle_direction
        )
    if plant.traits.is_typically("leaf_tip", "pointed"):
        bristle = build_lens(size * 0.22, size * 0.035, PRICKLE_COLOR, widest_at=0.15, ink=1.0)
        parts += place(bristle, UP * (length - size * 0.05))
    return stack_layers(parts + tip)


def _cut_below(points: Array, margin: Array, height: float) -> Array:
    """Move the `points` below `height` onto the blade's cross-section at that height."""
    half_width = np.interp(height, margin[:, 1], margin[:, 0])
    x, y = points[..., 0], points[..., 1]
    return stack_points(
        np.where(y < height, x.clip(-half_width, half_width), x), np.maximum(y, height)
    )
