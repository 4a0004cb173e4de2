"""A magnified, upright piece of a graminoid blade with its ribs, grooves and hairs."""

import numpy as np

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import interpolate_path, resample_path
from florula_content.drawings.engine.hairs import HAIR_COLOR
from florula_content.drawings.engine.model import Array, Model, Surface, as_array, stack_points
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.leaves.blade_leaf import FELT_COLOR
from florula_content.drawings.leaves.grass_blade import BLADE_BASE_COLOR, GrassBlade
from florula_content.drawings.organs import DrawingRecord

# Depth per half-width, from the midrib to the margin. The upper side faces +z.
STRIP_DEPTHS = {
    "flat": (0, 0.06, 0.1, 0.1, 0.06),
    "keeled": (0, 0.25, 0.5, 0.75, 1),
    "pleated": (0, 0.35, 0.7, 0.4, 0.1),
    "channelled": (0, 0.06, 0.25, 0.55, 1),
    "bristle": (0.7, 1, 0.9, 0.6, 0),
    "tubular": (1, 0.97, 0.87, 0.66, 0),
}
# Length and spacing on the margin per figure size, and hairs on the surface per unit of length.
STRIP_HAIRS = {
    "sparse": (0.035, 0.09, 0.16),
    "soft": (0.026, 0.012, 0.9),
    "ciliate": (0.075, 0.04, 0.0),
}
FAINT_VEIN_COUNT = 6


def build_grass_strip(
    plant: DrawingRecord, blade: GrassBlade, heights: Array, half_widths: Array, size: float
) -> Model:
    """Build the upper side of a blade with `half_widths` at `heights`, for a figure of `size`."""
    depths = as_array(STRIP_DEPTHS[blade.section])
    depths = np.concatenate([depths[:0:-1], depths])
    across = np.linspace(-1, 1, len(depths))
    grid = stack_points(
        half_widths[:, None] * across, heights[:, None], half_widths[:, None] * depths
    )
    surface = Surface(grid[None], deepen_color(blade.color, -0.12), gloss=0.3 * blade.is_glossy)
    margin = grid[:, -1] * (1, 1, 0)
    return [
        surface,
        *_build_veins(blade, margin, size),
        *_build_cross_lines(plant, blade, margin, size),
        *_build_hairs(plant, margin, size),
    ]


def trace_parallels(margin: Array, offsets: Array | list[float]) -> Array:
    """Return paths between the y axis (offset 0) and the right `margin` (offset 1)."""
    return as_array(margin * stack_points(offsets, 1)[:, None])


def _build_veins(blade: GrassBlade, margin: Array, size: float) -> Model:
    dark, pale = deepen_color(blade.color, 0.6), mix_colors(blade.color, BLADE_BASE_COLOR, 0.8)
    offsets = np.linspace(-1, 1, (blade.rib_count or FAINT_VEIN_COUNT) + 1)[1:-1]
    veins = trace_parallels(margin, offsets)
    if blade.section == "bristle":
        model = build_lines(trace_parallels(margin, [0]), dark, size / 180)
    elif blade.rib_count:
        width = float(margin[:, 0].mean()) * 0.5 / blade.rib_count
        ridges = trace_parallels(margin, offsets + 0.7 / blade.rib_count)
        model = build_lines(veins, dark, width, 0.85) + build_lines(ridges, pale, width, 0.7)
    else:
        model = build_lines(veins, dark, opacity=0.3)
    if blade.section in ("keeled", "pleated"):
        model += build_lines(trace_parallels(margin, [0]), dark, size / 200, 0.8)
    if blade.has_double_groove:
        model += build_lines(trace_parallels(margin, [-0.14, 0.14]), pale, size / 120)
    if blade.midrib_color:
        model += build_lines(trace_parallels(margin, [0]), blade.midrib_color, size / 50)
    if blade.margin_color:
        model += build_lines(trace_parallels(margin, [-0.93, 0.93]), blade.margin_color, size / 110)
    return model


def _build_cross_lines(
    plant: DrawingRecord, blade: GrassBlade, margin: Array, size: float
) -> Model:
    """Build the cross walls of a tubular blade, or the wrinkles of a flat one."""
    if plant.traits.is_typically("blade_form", "cross_walled"):
        fractions, rises = np.linspace(0.3, 0.9, 4), [0, -0.15, -0.2, -0.15, 0]
    elif blade.crimp == "wrinkles":
        fractions, rises = np.linspace(0.58, 0.82, 6), [0, 0.06, -0.04, 0.06, 0]
    elif blade.crimp == "w_shaped":
        fractions, rises = np.array([0.7]), [0.3, -0.3, 0.3, -0.3, 0.3]
    else:
        return []
    x, y, _ = interpolate_path(margin, fractions).T[:, :, None]
    lines = stack_points(x * np.linspace(-0.96, 0.96, len(rises)), y + x * as_array(rises))
    return build_lines(lines, deepen_color(blade.color, 0.7), size / 170, 0.7)


def _build_hairs(plant: DrawingRecord, margin: Array, size: float) -> Model:
    hair_type = plant.traits.get_typical("leaf_hairs")
    if hair_type not in STRIP_HAIRS:
        return []
    random = plant.create_random("strip hairs")
    length_ratio, spacing_ratio, density = STRIP_HAIRS[hair_type]
    length, margin_spacing = length_ratio * size, spacing_ratio * size
    height = float(np.ptp(margin[:, 1]))
    roots = resample_path(margin, int(height / margin_spacing) + 1)[1:-1]
    roots = np.concatenate([roots, roots * (-1, 1, 1)])
    headings = np.sign(roots[:, 0]) * random.normal(72, 9, len(roots))
    lengths = length * random.uniform(0.7, 1.1, len(roots))
    model = build_lines(trace_arcs(roots, headings, lengths, 0, 2), HAIR_COLOR, opacity=0.85)
    if density:
        roots = resample_path(margin, int(height * density))
        roots[:, 0] *= random.uniform(-1, 1, len(roots))
        hairs = trace_arcs(roots, random.normal(0, 28, len(roots)), length, 0, 2)
        model += build_lines(hairs, FELT_COLOR, opacity=0.8)
    return model
