"""Leaf bases that extend onto the stem: decurrent wings and the cups of fused pairs."""

import numpy as np

from florula_content.drawings.engine.colors import parse_color
from florula_content.drawings.engine.curves import interpolate_path, measure_path
from florula_content.drawings.engine.model import Array, Model, as_array
from florula_content.drawings.engine.patches import build_ribbons
from florula_content.drawings.engine.solids import build_body
from florula_content.drawings.engine.transforms import FRONT, place, tilt
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord

WING_WIDTHS = (0.07, 0.13, 0.17, 0.21, 0.26)  # per leaf length, from the lower end to the node
WING_LENGTH_RATIO = 0.55
CUP_PROFILE = ((-0.05, 0.02), (-0.02, 0.08), (0.04, 0.14), (0.11, 0.18))
CUP_TILT_DEGREES = 18


def build_leaf_bases(plant: DrawingRecord, path: Array, fractions: Array, sizes: Array) -> Model:
    """Build what the leaf_attachment trait adds to `path` at the nodes at `fractions`."""
    leaf, traits = plant.leaf, plant.traits
    if not isinstance(leaf, BladeLeaf):
        return []
    color = parse_color(leaf.get_paint(plant).color)
    if traits.is_typically("leaf_attachment", "decurrent") and not plant.stem.spiny_wing_width:
        spans = sizes * WING_LENGTH_RATIO / measure_path(path)[-1]
        samples = np.linspace(np.maximum(fractions - spans, 0), fractions, 6, axis=1)
        paths = interpolate_path(path, samples.ravel()).reshape(*samples.shape, 3)
        widths = as_array(WING_WIDTHS) * sizes.mean()
        return build_ribbons(paths - FRONT * widths.max(), widths, color)
    # The bases of a linear pair form a sheath that is no wider than the stem.
    if traits.is_typically("leaf_attachment", "fused_pair") and not traits.has_any(
        "leaf_shape", "linear", "needle", "thread"
    ):
        size = float(sizes.max())
        cup = tilt(build_body(CUP_PROFILE, size, color, is_open=True), CUP_TILT_DEGREES)
        return place(cup, interpolate_path(path, fractions), scale=sizes / size)
    return []
