"""Needles, needle-bearing shoots and their cones."""

import numpy as np

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.curves import interpolate_path
from florula_content.drawings.engine.model import Model, as_array, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.transforms import (
    FRONT,
    ORIGIN,
    compute_directions,
    place,
    stretch,
)
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.habits.clubmoss import ClubmossHabit
from florula_content.drawings.habits.fern import SPORANGIUM_COLOR
from florula_content.drawings.habits.horsetail import HorsetailHabit
from florula_content.drawings.leaves.needle import NEEDLES_PER_BUNDLE, get_needle
from florula_content.drawings.organs import DrawingRecord

MIN_SHOOT_DETAIL_SIZE = 340


def build_needle_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a bundle, a scaly shoot, or a single needle from above and from below."""
    needle = get_needle(plant)
    if plant.traits.is_typically("needle_grouping", "scales"):
        return needle.build_shoots(plant, [trace_arcs(ORIGIN, 0, size * 1.5, 8)[0]], size / 45, 1)
    if plant.traits.is_typically("needle_grouping", *NEEDLES_PER_BUNDLE):
        return needle.build(plant, size * 1.5)
    width = size * 1.5 * needle.width / needle.length * 0.85
    above, below = (
        needle.build_single(plant, size * 1.5, width, side) for side in ("above", "below")
    )
    return above + place(below, (width * 1.7, 0, 0), (0.06, 1, 0))


def build_needle_shoot_figure(plant: DrawingRecord, size: float) -> Model:
    needle = get_needle(plant)
    paths = [trace_arcs(ORIGIN, 5, size * 1.25, -12)[0]]
    return needle.build_shoots(
        plant, paths, max(size, MIN_SHOOT_DETAIL_SIZE) * 0.045 / needle.length**0.55
    )


def build_strobilus_shoot_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a shoot with its spore or pollen cones."""
    if isinstance(plant.habit, HorsetailHabit):
        return plant.habit.build_fertile_shoot(plant, size * 0.36)
    needle = get_needle(plant)
    path = trace_arcs(ORIGIN, -6, size, 12)[0]
    shoot = needle.build_shoots(plant, [path], size * 0.036 / needle.length**0.55)
    if not isinstance(plant.habit, ClubmossHabit):
        cone = plant.flower.build(plant, size * min(0.16, needle.length / 400 + 0.02))
        return shoot + place(
            cone,
            interpolate_path(path, np.linspace(0.85, 0.35, 9)) + FRONT * 60,
            compute_directions(0, alternate_signs(9) * 52),
        )
    if plant.habit.cone_length:
        return shoot + place(plant.flower.build(plant, size * 0.6), path[-1] + FRONT * 40)
    sporangium = stretch(build_disc(size / 46, SPORANGIUM_COLOR, MEMBRANE_COLOR), x=1.3)
    return shoot + place(
        sporangium,
        interpolate_path(path, np.linspace(0.55, 0.85, 12))
        + stack_points(alternate_signs(12) * size / 34, 0, 60),
    )


def build_berry_shoot_figure(plant: DrawingRecord, size: float) -> Model:
    positions = stack_points(
        as_array([-0.04, 0.07, 0.0]) * size, as_array([0.4, 0.62, 0.88]) * size, 90
    )
    berries = place(
        plant.fruit.build(plant, size * 0.19), positions, compute_directions(0, [-125, 125, -110])
    )
    return build_needle_shoot_figure(plant, size) + berries
