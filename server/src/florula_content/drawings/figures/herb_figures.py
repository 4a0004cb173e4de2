"""Umbels, internodes, whorls and rosettes of herbs."""

import numpy as np

from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place
from florula_content.drawings.figures.flower_figures import add_peduncle
from florula_content.drawings.figures.prickle_figures import build_prickles
from florula_content.drawings.habits.cushion import build_decussate_shoot
from florula_content.drawings.habits.foliage import LEAVES_PER_WHORL
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.habits.tight_rosettes import TightRosettesHabit, build_tight_rosette
from florula_content.drawings.inflorescences.compound_umbel import CompoundUmbel
from florula_content.drawings.organs import DrawingRecord

STEM_PITH_COLOR = "#e6e8c4"
STEM_CAVITY_COLOR = "#faf6e8"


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
    if plant.stem.has_retrorse_prickles:
        prickles = build_prickles(path + stack_points(radius, 0), size * 0.11, "retrorse")
        stem = stack_layers(prickles + build_tube(path, radius, plant.stem_color, rib_count=4))
    else:
        random = plant.create_random("internode")
        stem = build_stem(plant, path, (radius, radius * 0.92), random, 2.6)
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


def build_decussate_shoot_figure(plant: DrawingRecord, size: float) -> Model:
    stem = build_tube(
        stack_points(0, np.linspace(-0.15, 0.8, 12) * size), size / 50, plant.stem_color
    )
    return stem + build_decussate_shoot(plant, size * 0.32, 11)


def build_tight_rosette_figure(plant: DrawingRecord, size: float) -> Model:
    has_cobweb = isinstance(plant.habit, TightRosettesHabit) and plant.habit.has_cobweb
    return build_tight_rosette(plant, size * 0.55, 30, 78, has_cobweb=has_cobweb)
