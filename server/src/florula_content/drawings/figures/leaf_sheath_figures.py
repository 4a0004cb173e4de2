"""The junction of sheath and blade in grasses, sedges and rushes, seen from the open side."""

import numpy as np

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.hairs import HAIR_COLOR, build_hairs
from florula_content.drawings.engine.model import (
    Array,
    Model,
    Surface,
    as_array,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, place, stretch
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.habits.graminoid import get_graminoid_habit, get_grass_blade
from florula_content.drawings.leaves.blade_leaf import FELT_COLOR
from florula_content.drawings.leaves.grass_blade import BLADE_BASE_COLOR, GrassBlade
from florula_content.drawings.leaves.grass_strip import build_grass_strip, trace_parallels
from florula_content.drawings.organs import DrawingRecord

# Share of the ligule's length, from its centre to its edge.
LIGULE_PROFILES = {
    "truncate": (1, 1, 0.98, 0.95, 0.8),
    "rounded": (1, 0.98, 0.93, 0.84, 0.68, 0.35),
    "pointed": (1, 0.82, 0.6, 0.36, 0.1),
    "torn": (0.78, 1, 0.66, 0.92, 0.6, 0.78, 0.5, 0.3),
    "mucronate": (1, 0.62, 0.6, 0.58, 0.54, 0.4),
    "side_toothed": (1, 0.96, 0.84, 0.6, 0.9, 0.3),
    "two_lobed": (0.2, 0.2, 0.3, 0.85, 1, 0.9, 0.4),
}
LIGULE_COLOR = "#fbf9ec"
# Lengths per figure size.
MILLIMETRE = 0.05
SHEATH_LENGTH = 0.62
BLADE_LENGTH = 0.72
AURICLE_CONTROL_POINTS = ((0, 0, 0), (0.55, -0.55, 0), (-0.6, -0.6, 0), (-1.35, -1.55, 0))


def compute_sheath_radius(plant: DrawingRecord, size: float) -> float:
    return float(size * 0.041 * plant.stem.radius**0.6)


def compute_blade_half_width(blade: GrassBlade, size: float) -> float:
    return float(size * (0.012 if blade.section == "bristle" else 0.021) * blade.width**0.72)


def build_leaf_sheath_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the ligule, auricles and sheath of a leaf whose culm is cut off below the ligule."""
    blade, radius = get_grass_blade(plant), compute_sheath_radius(plant, size)
    if plant.traits.is_typically("blade_form", "reduced"):
        return stack_layers(_build_bladeless_sheath(plant, radius, size))
    heights = np.linspace(0, size * BLADE_LENGTH, 10)
    transition = np.sin(np.minimum(heights / (size * 0.3), 1) * np.pi / 2)
    half_widths = radius + (compute_blade_half_width(blade, size) - radius) * transition
    stub = build_tube(
        stack_points(0, [-radius * 4, -radius * 0.5]), radius * 0.74, plant.stem_color
    )
    corner_count = 3 if plant.traits.is_typically("stem_section", "triangular") else 20
    rim = np.full(corner_count, radius * (0.85 if corner_count == 3 else 0.74))
    cut_face = stretch(build_disc(rim, BLADE_BASE_COLOR, LIGULE_COLOR), y=0.45)
    return stack_layers(
        build_grass_strip(plant, blade, heights, half_widths, size)
        + build_tube(stack_points(0, [-radius * 4, radius * 0.12]), radius, BLADE_BASE_COLOR)
        + _build_ligule(plant, radius, size)
        + stub
        + place(cut_face, -UP * radius * 0.5)
        + _build_node(plant, radius, size)
        + _build_sheath(plant, radius, size)
        + _build_collar_appendages(plant, radius, size)
    )


def _build_bladeless_sheath(plant: DrawingRecord, radius: float, size: float) -> Model:
    blade, sheath_color = get_grass_blade(plant), get_graminoid_habit(plant).sheath_color
    path = stack_points(0, np.linspace(-0.7, 0.05, 6) * size)
    model = build_ridged_culm(plant, size * 0.8, radius * 0.8)
    model += build_tube(path, (radius, radius, radius * 0.88), sheath_color, gloss=0.3)
    if blade.spur_length:
        stub = trace_arcs((radius * 0.7, 0, 0), 12, blade.spur_length * MILLIMETRE * size, 0, 4)
        model += build_tube(stub, (radius * 0.3, radius * 0.22, 0.5), blade.color)
    return model


def build_ridged_culm(plant: DrawingRecord, length: float, radius: float) -> Model:
    """Build a piece of culm with the visible half of the leaf's `rib_count` ridges."""
    rib_count = get_grass_blade(plant).rib_count
    path = stack_points(0, np.linspace(0, length, 4))
    offsets = np.cos(np.linspace(0, np.pi, rib_count // 2 + 2))[1:-1]
    furrows = trace_parallels(path + stack_points(radius, 0), offsets)
    return build_tube(path, radius, plant.stem_color, gloss=0.35 * (not rib_count)) + build_lines(
        furrows, deepen_color(plant.stem_color, 0.7), radius / 16, 0.8
    )


def _build_ligule(plant: DrawingRecord, radius: float, size: float) -> Model:
    blade = get_grass_blade(plant)
    if plant.traits.is_typically("ligule", "hairs"):
        offsets = np.linspace(-1, 1, int(radius / 3) + 4)
        lengths = size * plant.create_random("ligule").uniform(0.06, 0.11, len(offsets))
        hairs = trace_arcs(
            stack_points(offsets * radius, radius * 0.1), offsets * 18, lengths, 0, 2
        )
        return build_lines(hairs, LIGULE_COLOR, size / 340)
    if not blade.ligule_length:
        return []
    profile = as_array(LIGULE_PROFILES[blade.ligule_shape])
    heights = np.concatenate([profile[:0:-1], profile]) * blade.ligule_length * MILLIMETRE * size
    across = np.linspace(-radius, radius, len(heights))
    grid = stack_points(across, np.array([[0], [1]]) * heights + radius * 0.1)
    return [
        Surface(
            grid[None], mix_colors(BLADE_BASE_COLOR, LIGULE_COLOR, [[0.55], [0.92]]), rib_step=2
        )
    ]


def _build_node(plant: DrawingRecord, radius: float, size: float) -> Model:
    if get_grass_blade(plant).sheath_base != "node":
        return []
    habit, top = get_graminoid_habit(plant), -size * SHEATH_LENGTH
    culm = build_tube(stack_points(0, [top - size * 0.2, top]), radius * 0.8, plant.stem_color)
    node = build_tube(
        stack_points(0, np.linspace(top - size * 0.08, top, 5)),
        as_array([0.82, 1.02, 1.08, 1.05, 0.98]) * radius,
        habit.get_node_color(plant),
    )
    if habit.has_hairy_nodes:
        node += _build_pubescence(plant, node, int(size / 2), size * 0.05)
    return culm + node


def _build_sheath(plant: DrawingRecord, radius: float, size: float) -> Model:
    """Build the front of the sheath. An open sheath has a deep mouth and an overlapping margin."""
    blade, habit = get_grass_blade(plant), get_graminoid_habit(plant)
    length = size * (SHEATH_LENGTH if blade.sheath_base == "node" else SHEATH_LENGTH + 0.2)
    levels = np.linspace(0, 1, 9)[:, None]
    angles = np.linspace(-np.pi / 2, np.pi / 2, 11)
    mouth = -radius * (
        0.95 * np.cos(angles)
        if blade.is_sheath_closed
        else 3.2 * (1 - np.abs(np.sin(angles))) ** 1.3
    )
    is_inflated = habit.has_inflated_sheaths and blade.sheath_base == "node"
    radii = radius * (1 + 0.45 * is_inflated * np.sin(levels**1.4 * np.pi))
    grid = stack_points(
        radii * np.sin(angles), -length + (length + mouth) * levels, radii * np.cos(angles)
    )
    base_color = {"node": blade.color, "striped": MEMBRANE_COLOR}.get(
        blade.sheath_base, habit.sheath_color
    )
    colors = mix_colors(base_color, deepen_color(blade.color, -0.2), (levels - 0.45) * 2.5)
    model: Model = [Surface(grid[None], colors, rib_step=1)]
    model += _build_sheath_pattern(plant, grid, size)
    if not blade.is_sheath_closed:
        seam = grid[:, 5] + stack_points(radius * 0.45 * (1 - levels[:, 0]) ** 0.6, 0)
        model += build_lines(seam, deepen_color(blade.color, 0.8), size / 130)
        model += build_lines(seam - (size / 150, 0, 0), MEMBRANE_COLOR, size / 150, 0.85)
    if plant.traits.is_typically("sheath_hairs", "hairy") or blade.has_hairy_sheath:
        model += _build_pubescence(plant, model, int(size), size * 0.04)
    return model


def _build_sheath_pattern(plant: DrawingRecord, grid: Array, size: float) -> Model:
    """Build the coloured veins or the fibres of a basal sheath whose surface is `grid`."""
    sheath_base = get_grass_blade(plant).sheath_base
    color = get_graminoid_habit(plant).sheath_color
    if sheath_base == "striped":
        stripes = grid[:7, 2:-2].swapaxes(0, 1)
        return build_lines(stripes, deepen_color(color, 0.5), size / 110)
    if sheath_base == "netted":
        spine = np.linspace(grid[0, 5], grid[5, 5], 14)
        radius = grid[0, -1, 0]
        reach = radius * 0.6 * np.sin(np.linspace(0.3, 2.7, len(spine)))[:, None, None]
        fibers = spine[:, None] + stack_points([-1, 0, 1], [0.8, 0, 0.8]) * reach
        split = build_lens(float(np.ptp(spine[:, 1])) + radius, radius * 1.3, MEMBRANE_COLOR)
        return place(split, spine[0]) + build_lines(
            [*fibers[1:], spine[[0, 7, -1]]], deepen_color(color, 0.5), size / 230
        )
    if sheath_base == "fibrous":
        random, offsets = plant.create_random("fibers"), np.linspace(-1, 1, 44)
        fibers = trace_arcs(
            grid[0, -1] * stack_points(offsets, 1),
            offsets * 6 + random.normal(0, 4, len(offsets)),
            size * random.uniform(0.3, 0.55, len(offsets)),
            offsets * 22,
            5,
        )
        return build_lines(fibers, deepen_color(color, 0.5), size / 280, 0.9)
    return []


def _build_pubescence(plant: DrawingRecord, model: Model, count: int, length: float) -> Model:
    """Build dark hairs that show against the paper, and pale ones that show against `model`."""
    random = plant.create_random("sheath hairs")
    return build_hairs(model, count, length, random, lean=-0.3) + build_hairs(
        model, count // 2, length * 0.6, random, lean=-0.6, color=FELT_COLOR, opacity=0.8
    )


def _build_collar_appendages(plant: DrawingRecord, radius: float, size: float) -> Model:
    blade, random = get_grass_blade(plant), plant.create_random("collar")
    model: Model = []
    if plant.traits.is_typically("auricles", "present"):
        curve = sample_bezier(*AURICLE_CONTROL_POINTS, count=12) * blade.auricle_size + (1, 0.1, 0)
        paths = np.stack([curve, curve * (-1, 1.1, 1)]) * radius
        auricles = build_tube(
            paths, as_array([0.3, 0.24, 0.13, 0.01]) * radius, blade.auricle_color
        )
        model += auricles
        if blade.has_fringed_auricles:
            model += build_hairs(auricles, int(size / 11), size * 0.05, random, opacity=1)
    if blade.has_bearded_collar:
        sides = alternate_signs(int(size / 18))
        hairs = trace_arcs(
            stack_points(sides * radius, random.normal(0, radius * 0.12, len(sides))),
            sides * random.uniform(20, 115, len(sides)),
            size * random.uniform(0.07, 0.13, len(sides)),
            sides * 15,
            3,
        )
        model += build_lines(hairs, HAIR_COLOR, opacity=0.9)
    if blade.spur_length:
        length = blade.spur_length * MILLIMETRE * size + radius
        spur = trace_arcs(-UP * radius, -6, length, -16, 5)
        model += build_tube(spur, as_array([0.24, 0.1, 0.02]) * radius, BLADE_BASE_COLOR)
    return model
