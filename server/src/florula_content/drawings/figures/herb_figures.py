"""Details that separate composites, umbellifers and other herbs."""

import numpy as np

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place, warp
from florula_content.drawings.figures.flower_figures import add_peduncle, mount_on_stalk
from florula_content.drawings.flowers.capitulum import get_capitulum
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR, build_lobed_tube
from florula_content.drawings.fruits.cypsela import PAPPUS_SHADOW_COLOR
from florula_content.drawings.habits.foliage import LEAVES_PER_WHORL
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.habits.tight_rosettes import TightRosettesHabit, build_tight_rosette
from florula_content.drawings.inflorescences.compound_umbel import CompoundUmbel
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import PISTIL_COLOR

STEM_PITH_COLOR = "#e6e8c4"
STEM_CAVITY_COLOR = "#faf6e8"


def build_head_floret_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the ligulate and the tubular floret of a head, as far as it has them."""
    head = get_capitulum(plant)
    corollas: list[Model] = []
    if head.ray_count and head.form != "discoid":
        width = size * min(head.ray_width * 2.2, 0.5)
        corollas.append(warp(head.build_ray(plant, size, width), size, sway=-10))
    if head.form != "ligulate":
        color = parse_color(head.disc_color or plant.flower_color)
        profile = [(0, 0.05), (0.45, 0.05), (0.62, 0.11), (0.85, 0.13), (1, 0.24)]
        tube = build_lobed_tube(
            profile, size * 0.6, 5, 0.22, (mix_colors(color, FILAMENT_COLOR, 0.6), color), 1.3
        )
        style = trace_arcs(UP * size * 0.45, [-2, 2], size * 0.36, [-110, 110])
        corollas.append(tube + build_tube(style, size / 110, deepen_color(color, 0.3)))
    ovary = place(
        build_ellipsoid(size * 0.2, size * 0.08, PISTIL_COLOR, taper=-0.2), -UP * size * 0.19
    )
    if plant.traits.is_typically("pappus", "simple_hairs", "feathery"):
        angles = np.linspace(-1, 1, 14)
        ovary += build_lines(
            trace_arcs(-FRONT * size * 0.1, angles * 17, size * 0.38, angles * 14, 5),
            PAPPUS_SHADOW_COLOR,
            1,
            0.7,
        )
    return [
        batch
        for index, corolla in enumerate(corollas)
        for batch in place(ovary + corolla, (index * size * 0.42, 0, 0))
    ]


def build_involucre_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a half-closed head from the side, so that its involucre is large."""
    head = get_capitulum(plant)
    half_closed = head.model_copy(
        update={"ray_inclination": 24, "ray_length": min(head.ray_length or 0.3, 0.34)}
    )
    return mount_on_stalk(plant, half_closed.build(plant, size * 1.3), size * 0.8, (0.1, 1, -0.14))


def _get_umbel(plant: DrawingRecord) -> CompoundUmbel:
    return (
        plant.inflorescence if isinstance(plant.inflorescence, CompoundUmbel) else CompoundUmbel()
    )


def build_umbellet_figure(plant: DrawingRecord, size: float) -> Model:
    umbellet = _get_umbel(plant).build_umbellet(plant, size * 0.48)
    return build_tube(stack_points(0, [-size * 0.5, 0]), size / 90, plant.stem_color) + umbellet


def build_fruiting_umbel_figure(plant: DrawingRecord, size: float) -> Model:
    umbel = _get_umbel(plant)
    scale = size / umbel.radius / 2
    return add_peduncle(plant, umbel.build_umbel(plant, scale, 2, is_fruiting=True), scale)


def build_stem_detail_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a magnified internode with its hairs, spots or wings, and its cross-section."""
    radius = size * 0.085
    path = stack_points(0, np.linspace(0, size * 1.05, 10))
    stem = build_stem(plant, path, (radius, radius * 0.92), plant.create_random("internode"), 2.6)
    section = plant.traits.get_typical("stem_section")
    corner_count = plant.stem.ridge_count or {
        "square": 4,
        "winged": 4,
        "ridged": 9,
        "triangular": 3,
    }.get(section, 0)
    corners = np.abs(np.cos(np.linspace(0, np.pi * corner_count, 72, endpoint=False)))
    relief = (
        0.45 * corners**24
        if section == "winged"
        else (0.3 if section == "square" else 0.13) * corners**6
    )
    cut = build_disc(radius * 2 * (1 + relief), plant.stem_color, STEM_PITH_COLOR)
    if plant.traits.is_typically("stem_interior", "hollow"):
        cut += build_disc(radius * 1.3, STEM_CAVITY_COLOR)
    return stem + place(stack_layers(cut), -UP * size * 0.3)


def build_leaf_whorl_figure(plant: DrawingRecord, size: float) -> Model:
    """Show one whorl from above, so that its leaves can be counted."""
    count = plant.habit.leaves_per_whorl if isinstance(plant.habit, HerbHabit) else LEAVES_PER_WHORL
    directions = compute_directions(0, np.arange(count) * 360 / count + 8)
    return place(plant.leaf.build(plant, size * 0.55), direction=directions) + place(
        build_disc(size / 36, plant.stem_color), FRONT * size
    )


def build_tight_rosette_figure(plant: DrawingRecord, size: float) -> Model:
    has_cobweb = isinstance(plant.habit, TightRosettesHabit) and plant.habit.has_cobweb
    return build_tight_rosette(plant, size * 0.55, 30, 78, has_cobweb=has_cobweb)
