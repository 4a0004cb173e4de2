"""Blades, cross-sections and shoot bases of grasses, sedges and rushes."""

import numpy as np

from florula_content.drawings.engine.colors import deepen_color, parse_color
from florula_content.drawings.engine.curves import compute_tangents
from florula_content.drawings.engine.model import (
    Model,
    Surface,
    as_array,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_disc, build_lens, build_ribbons
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    cross,
    place,
    stretch,
)
from florula_content.drawings.figures.leaf_sheath_figures import (
    LIGULE_COLOR,
    build_leaf_sheath_figure,
    build_ridged_culm,
    compute_blade_half_width,
    compute_sheath_radius,
)
from florula_content.drawings.habits.graminoid import get_graminoid_habit, get_grass_blade
from florula_content.drawings.leaves.grass_blade import BLADE_BASE_COLOR, GrassBlade
from florula_content.drawings.leaves.grass_strip import build_grass_strip
from florula_content.drawings.organs import DrawingRecord

PITH_COLOR = "#eef0d6"
# Degrees from +y along one half of a cross-section, from the midrib to the margin.
SECTION_HEADINGS = {
    "flat": (80, 86, 90),
    "keeled": (42, 46, 54),
    "pleated": (38, 38, 38, 112, 118),
    "channelled": (90, 52, 4),
    "bristle": (90, 15, -12, -50),
}


def build_graminoid_leaf_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the leaf sheath beside the tip of the blade, or beside the pith of a rush."""
    blade = get_grass_blade(plant)
    half_width = compute_blade_half_width(blade, size)
    offset = max(half_width, compute_sheath_radius(plant, size)) + size * 0.19
    if plant.traits.is_typically("blade_form", "reduced", "cross_walled"):
        detail = place(build_pith_figure(plant, size * 0.66), (offset + size * 0.08, -size / 2, 0))
    else:
        tip = _build_blade_tip(plant, blade, half_width * 0.72, size)
        detail = place(tip, (offset + half_width * 0.6, -size * 0.55, 0))
    return build_leaf_sheath_figure(plant, size) + detail


def _build_blade_tip(
    plant: DrawingRecord, blade: GrassBlade, half_width: float, size: float
) -> Model:
    levels = np.sin(np.linspace(0, np.pi / 2, 8 if blade.tip == "tapering" else 18))
    exponent = 1.5 if blade.tip == "tapering" else size * 0.6 / half_width
    half_widths = half_width * (1 - levels**exponent) ** (1 if blade.tip == "tapering" else 0.6)
    uncrimped = blade.model_copy(update={"crimp": "none"})
    model = build_grass_strip(plant, uncrimped, levels * size, half_widths + 0.3, size)
    if blade.tip == "hooded":
        # The margins fuse at the tip into a shallow boat.
        rim = stack_points([-0.62, -0.3, 0, 0.3, 0.62], [-1.25, -0.85, -0.6, -0.85, -1.25])
        keel = stack_points(0, [-0.6, 0])
        for path in (rim, keel):
            model += build_lines(path * half_width + UP * size, deepen_color(blade.color, 0.9), 2.4)
    return stack_layers(model)


def build_blade_section_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a cross-section of the blade above one of the grass shoot or of the culm."""
    blade = get_grass_blade(plant)
    is_grass = plant.traits.is_typically("plant_group", "grass")
    model = _build_shoot_section(blade, size) if is_grass else _build_culm_section(plant, size)
    if plant.traits.is_typically("stem_section", "flattened"):
        model = stretch(model, x=0.55, y=1.15)
    if blade.section == "tubular":
        return model
    return model + place(_build_blade_section(blade, size), UP * size * 0.48)


def _build_blade_section(blade: GrassBlade, size: float) -> Model:
    is_bristle = blade.section == "bristle"
    knots = SECTION_HEADINGS[blade.section]
    headings = np.interp(
        np.linspace(0, 1, 42 if blade.rib_count or blade.has_double_groove else 20),
        np.linspace(0, 1, len(knots)),
        knots,
    )
    half = (
        compute_directions(0, headings).cumsum(axis=0)
        * size
        * (0.38 if is_bristle else 0.5)
        / len(headings)
    )
    path = np.concatenate([half[::-1] * (-1, 1, 1), half])
    across = np.linspace(-1, 1, len(path))[:, None]
    normals = cross(FRONT, compute_tangents(path)) * size * (1 - across**8) ** 0.5
    ribs = np.abs(np.sin((across + 1) / 2 * np.pi * blade.rib_count)) ** 0.7
    grooves = np.exp(-(((np.abs(across) - 0.13) / 0.05) ** 2)) * blade.has_double_groove
    keel = np.exp(-((across / 0.08) ** 2)) * (not is_bristle)
    upper = 0.02 + ribs * min(0.4 / max(blade.rib_count, 1), 0.03 if is_bristle else 1)
    lower = 0.07 if is_bristle else 0.018 + 0.03 * keel
    grid = np.stack([path - normals * lower, path + normals * (upper - 0.02 * grooves)])
    return [Surface(grid[None], parse_color(blade.color))]


def _build_shoot_section(blade: GrassBlade, size: float) -> Model:
    """Build a sheath around the youngest leaf, which is folded or rolled."""
    t = np.linspace(0, 1, 36)
    if blade.is_folded_in_bud:
        across = 2 * t - 1
        path = stack_points(np.tanh(across * 9) * (0.06 - 0.025 * across**2), np.abs(across) * 0.34)
        path -= UP * 0.17
    else:
        path = compute_directions(0, t * 760) * (0.045 + 0.135 * t[:, None])
    return stack_layers(
        build_disc(size * 0.26, blade.color)
        + build_disc(size * 0.225, LIGULE_COLOR, ink=0.4)
        + build_ribbons(path[None] * size, size / 30, deepen_color(blade.color, -0.3))
    )


def _build_culm_section(plant: DrawingRecord, size: float) -> Model:
    habit, rib_count = get_graminoid_habit(plant), get_grass_blade(plant).rib_count
    angles = np.linspace(0, 2 * np.pi, 132, endpoint=False)
    radii = size * 0.25 * (1 + 0.04 * np.cos(rib_count * angles))
    if plant.traits.is_typically("stem_section", "triangular"):
        triangle = 0.165 / np.cos(angles % (2 * np.pi / 3) - np.pi / 3)
        rounded = 0.225 + 0.026 * np.cos(3 * angles)
        radii = size * (rounded + (triangle - rounded) * habit.culm_angularity)
    model = build_disc(radii, plant.stem_color)
    model += build_disc(radii * 0.8, BLADE_BASE_COLOR, PITH_COLOR, 0.3)
    if habit.has_hollow_culm:
        model += build_disc(size * 0.1, LIGULE_COLOR)
    return stack_layers(model)


def build_shoot_base_figure(plant: DrawingRecord, size: float) -> Model:
    habit = get_graminoid_habit(plant)
    update = {
        "basal_leaf_length": min(habit.basal_leaf_length, size * 1.3),
        "basal_leaf_count": min(habit.basal_leaf_count, 24),
        "leaf_arch": habit.leaf_arch * (1 if habit.is_curled else 0.5),
    }
    return habit.model_copy(update=update).build_base(plant)


def build_pith_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a stem or tubular leaf cut lengthwise, with solid or chambered pith."""
    model = build_ridged_culm(plant, size * 1.5, size / 7)
    model += place(build_lens(size * 1.05, size / 4.6, PITH_COLOR, bluntness=1), UP * size * 0.4)
    is_cross_walled = plant.traits.is_typically("blade_form", "cross_walled")
    if is_cross_walled or get_graminoid_habit(plant).has_chambered_pith:
        chamber = build_disc(size / 13, deepen_color(plant.stem_color, 0.6))
        heights = as_array(np.linspace(0.62, 1.2, 3 if is_cross_walled else 7)) * size
        model += place(
            stretch(chamber, y=1.7 if is_cross_walled else 0.45), stack_points(0, heights)
        )
    return stack_layers(model)
