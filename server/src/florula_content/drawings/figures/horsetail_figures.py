"""Nodes, stem sections and cones of horsetails."""

import numpy as np

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import compute_directions, place
from florula_content.drawings.figures.graminoid_leaf_figures import PITH_COLOR
from florula_content.drawings.figures.leaf_sheath_figures import LIGULE_COLOR
from florula_content.drawings.habits.horsetail import HorsetailHabit
from florula_content.drawings.leaves.horsetail_sheath import HorsetailSheath
from florula_content.drawings.organs import DrawingRecord


def _get_horsetail_habit(plant: DrawingRecord) -> HorsetailHabit:
    return plant.habit if isinstance(plant.habit, HorsetailHabit) else HorsetailHabit()


def _get_horsetail_sheath(plant: DrawingRecord) -> HorsetailSheath:
    return plant.leaf if isinstance(plant.leaf, HorsetailSheath) else HorsetailSheath()


def build_horsetail_cone_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the cone above the uppermost sheath of its shoot."""
    return _get_horsetail_habit(plant).build_fertile_shoot(plant, size * 0.7, internode_count=2)


def build_horsetail_node_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a stem sheath beside the first internodes of the branches."""
    habit, sheath = _get_horsetail_habit(plant), _get_horsetail_sheath(plant)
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
        if plant.traits.is_typically("horsetail_branches", "branched"):
            sides = alternate_signs(4)
            forks = stack_points(0, heights[1:].repeat(2) - length * 0.12)
            paths = trace_arcs(forks, sides * 28, length * 0.42, sides * 30, 5)
            branch = build_tube(paths, length / 45, habit.branch_color) + branch
        model += place(
            branch,
            stack_points(np.array([-1, 1]) * length / 3, 0),
            compute_directions(0, [-22, 22]),
        )
    return stack_layers(model)


def build_horsetail_section_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a cut through the stem with its ridges and canals."""
    sheath = _get_horsetail_sheath(plant)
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
