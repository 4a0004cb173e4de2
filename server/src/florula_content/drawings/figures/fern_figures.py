"""Details of ferns and horsetails."""

import numpy as np

from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import compute_directions, place, warp
from florula_content.drawings.figures.graminoid_figures import LIGULE_COLOR, PITH_COLOR
from florula_content.drawings.habits.fern import build_crozier
from florula_content.drawings.habits.horsetail import HorsetailHabit
from florula_content.drawings.leaves.frond import get_frond
from florula_content.drawings.leaves.horsetail_sheath import HorsetailSheath
from florula_content.drawings.leaves.pinnate import place_pairs
from florula_content.drawings.organs import DrawingRecord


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
    return stack_layers(
        pinnae
        + build_tube(stack_points(0, [0, heights[-1] + spacing / 2]), size / 55, frond.rachis_color)
    )


def build_sori_figure(plant: DrawingRecord, size: float) -> Model:
    return plant.flower.build(plant, size * 1.5)


def build_crozier_figure(plant: DrawingRecord, size: float) -> Model:
    return build_crozier(plant, size)


def build_horsetail_node_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a stem sheath beside the first internodes of the branches."""
    habit = plant.habit if isinstance(plant.habit, HorsetailHabit) else HorsetailHabit()
    sheath = plant.leaf if isinstance(plant.leaf, HorsetailSheath) else HorsetailSheath()
    length = size * 0.45
    stem = build_tube(
        stack_points(0, np.linspace(-size * 0.55, size, 5)),
        length / 3.1,
        plant.stem_color,
        rib_count=sheath.ridge_count or sheath.tooth_count,
    )
    model = stem + sheath.build(plant, length)
    if habit.branch_count:
        first = length * habit.first_internode_ratio
        heights = np.array([0, first, first + length * 0.8])
        joint = build_lens(
            length * 0.2, length * 0.16, sheath.color, sheath.tooth_color, widest_at=0.8
        )
        branch = stack_layers(
            build_tube(stack_points(0, heights), length / 17, habit.branch_color, rib_count=4)
            + place(joint, stack_points(0, heights[1:] - length * 0.12))
        )
        model += place(
            branch,
            stack_points(np.array([-1, 1]) * length / 3, 0),
            compute_directions(0, [-22, 22]),
        )
    return stack_layers(model)


def build_horsetail_section_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a cut through the stem with its ridges and canals."""
    sheath = plant.leaf if isinstance(plant.leaf, HorsetailSheath) else HorsetailSheath()
    count, radius = sheath.ridge_count or sheath.tooth_count, size / 2
    wall = build_disc(
        radius * (1 + np.tile([1, 0.3, -1, 0.3], count) * 0.7 / count), plant.stem_color, PITH_COLOR
    )
    canal = build_disc(radius * min(1.35 / count, (1 - sheath.cavity_ratio) * 0.22), LIGULE_COLOR)
    centres = (
        compute_directions(0, (np.arange(count) + 0.5) * 360 / count)
        * radius
        * (0.48 + sheath.cavity_ratio * 0.5)
    )
    return stack_layers(
        wall + build_disc(radius * sheath.cavity_ratio, LIGULE_COLOR) + place(canal, centres)
    )
