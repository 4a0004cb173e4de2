"""Fronds, pinnae, sori and stalks of ferns."""

import numpy as np

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    place,
    warp,
)
from florula_content.drawings.figures.graminoid_leaf_figures import PITH_COLOR
from florula_content.drawings.flowers.sori import Sori
from florula_content.drawings.habits.fern import build_crozier
from florula_content.drawings.leaves.blade_leaf import PALE_UNDERSIDE_COLOR
from florula_content.drawings.leaves.frond import Frond, get_frond
from florula_content.drawings.leaves.pinnate import place_pairs
from florula_content.drawings.organs import DrawingRecord

BUNDLE_COLOR = "#8a7040"
MAX_BUNDLES_IN_ARC = 8
MAX_FERTILE_PAIR_COUNT = 4


def build_frond_figure(plant: DrawingRecord, size: float) -> Model:
    return warp(plant.leaf.build(plant, size * 1.6), size * 1.6, sway=12, bend=14)


def build_pinna_figure(plant: DrawingRecord, size: float) -> Model:
    """Show one pinna, or a piece of the rachis with its pinnae if they are undivided."""
    frond = get_frond(plant)
    if len(frond.segment_counts) != 1:
        return frond.build_segment(size * 1.7, min(1, len(frond.segment_counts)))
    length = size * 0.5
    spacing = length * frond.get_segment_shape().width_ratio * 1.15
    heights = np.arange(0.5, size * 1.3 / spacing) * spacing
    pinnae = place_pairs(
        frond.build_segment(length, 1), heights, frond.pinna_angle, np.ones(len(heights))
    )
    top = heights[-1] + spacing / 2
    rachis = build_tube(stack_points(0, [0, top]), size / 55, frond.rachis_color)
    return stack_layers(frond.build_wing(top, length, frond.color) + pinnae + rachis)


def build_sori_figure(plant: DrawingRecord, size: float) -> Model:
    return plant.flower.build(plant, size * 1.5)


def build_crozier_figure(plant: DrawingRecord, size: float) -> Model:
    return build_crozier(plant, size)


def build_stipe_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the base of the stalk with its scales, below a section with its vascular bundles."""
    frond, random = get_frond(plant), plant.create_random("stipe")
    length, radius, count = size * 1.05, size / 15, frond.scale_count // 2
    colors = mix_colors(frond.stalk_color, frond.rachis_color, np.linspace(-0.4, 0.7, 6))
    stalk = build_tube(stack_points(0, np.linspace(0, length, 6)), radius, colors, gloss=0.3)
    across = np.cos(np.radians(np.arange(count) * GOLDEN_ANGLE))
    scales = place(
        frond.build_stalk_scale(size * 0.3),
        stack_points(across * radius * 0.8, np.linspace(0.78, 0.02, count) * length),
        compute_directions(0, across * 42),
        scale=random.uniform(0.7, 1.1, count),
    )
    section = place(_build_stipe_section(frond, size * 0.2), UP * size * 1.36)
    return stack_layers(stalk + scales + section)


def _build_stipe_section(frond: Frond, radius: float) -> Model:
    count = frond.bundle_count
    wall = build_disc(radius, frond.stalk_color) + build_disc(radius * 0.88, PITH_COLOR, ink=0.3)
    if count == 2:
        strap = build_lens(radius * 1.05, radius * 0.24, BUNDLE_COLOR, bluntness=1)
        starts = stack_points([-0.2, 0.2], -0.52) * radius
        return wall + place(strap, starts, compute_directions(0, [-14, 14]))
    if count > MAX_BUNDLES_IN_ARC:
        index = np.arange(count)
        distances = np.sqrt((index + 0.5) / count)[:, None] * 0.7
        centres = compute_directions(0, index * GOLDEN_ANGLE) * distances
    else:
        centres = compute_directions(0, np.linspace(50, 310, count)) * 0.52 * (count > 1)
    return wall + place(build_disc(radius * 0.3 / count**0.4, BUNDLE_COLOR), centres * radius)


def build_fertile_pinna_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the underside of an axis whose ultimate segments bear ripe sori."""
    frond = get_frond(plant)
    sori = plant.flower if isinstance(plant.flower, Sori) else Sori()
    if not frond.segment_counts:
        return sori.build_segment(plant, size * 1.5, is_ripe=True)
    length = size * 0.4
    segment = sori.build_segment(plant, length, is_ripe=True)
    spacing = length * frond.get_segment_shape().width_ratio * 1.12
    scales = np.linspace(1, 0.7, min(frond.segment_counts[-1], MAX_FERTILE_PAIR_COUNT))
    heights = np.cumsum(scales * spacing) - scales * spacing / 2
    top = heights[-1] + spacing * 0.3
    underside = mix_colors(frond.color, PALE_UNDERSIDE_COLOR, 0.35)
    axis = build_tube(stack_points(0, [0, top]), (size / 90, size / 200), frond.rachis_color)
    return stack_layers(
        ([] if sori.segment_width else frond.build_wing(top, length, underside))
        + place_pairs(segment, heights, frond.pinna_angle, scales)
        + axis
        + place(segment, UP * top, scale=scales[-1])
    )
