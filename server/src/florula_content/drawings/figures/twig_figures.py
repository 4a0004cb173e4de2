"""Twigs of woody plants in bud, in flower and in fruit."""

import numpy as np

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import ORIGIN, place
from florula_content.drawings.habits.twig import BARK_COLORS, TwigHabit
from florula_content.drawings.habits.woody import WoodyHabit
from florula_content.drawings.organs import DrawingRecord

TWIG_LENGTH = 330
FRUIT_ENLARGEMENT = 1.6


def _get_woody_habit(plant: DrawingRecord) -> WoodyHabit:
    return plant.habit if isinstance(plant.habit, WoodyHabit) else TwigHabit()


def build_winter_twig_figure(plant: DrawingRecord, size: float) -> Model:
    habit = _get_woody_habit(plant)
    path = trace_arcs(ORIGIN, 4, size * 1.3, -8)[0]
    nodes = np.array([0.25, 0.72] if habit.leaves_per_node > 1 else [0.2, 0.48, 0.76])
    return habit.build_wood(plant, path, size / 22) + habit.build_buds(
        plant, path, nodes, size / 6.5 / habit.bud_elongation**0.4
    )


def build_flowering_twig_figure(plant: DrawingRecord, size: float) -> Model:
    habit = _get_woody_habit(plant)
    is_main = size > TWIG_LENGTH
    scale = 1.7 if is_main else 1.2
    path = trace_arcs(ORIGIN, 14, TWIG_LENGTH * (1.5 if is_main else 0.4), -16)[0]
    if habit.flower_position == "terminal":
        path = path * 0.25
        flowers = place(plant.inflorescence.build(plant, habit.flower_scale * scale), path[-1])
    else:
        flowers = habit.build_lateral_flowers(
            plant,
            path,
            np.linspace(0.95, 0.3, min(habit.cluster_count, 5) if is_main else 1),
            scale,
        )
        flowers += habit.build_buds(plant, path, np.array([0.15]), 11)
    return habit.build_wood(plant, path, 7 if is_main else 5) + flowers


def build_fruiting_twig_figure(plant: DrawingRecord, size: float) -> Model:
    habit = _get_woody_habit(plant)
    is_main = size > TWIG_LENGTH
    path = trace_arcs(ORIGIN, 50, TWIG_LENGTH * (0.7 if is_main else 0.25), -25)[0]
    model = habit.build_wood(plant, path, 6) + habit.build_fruits(
        plant, path[-4], 1, FRUIT_ENLARGEMENT
    )
    if is_main:
        leafy = habit.model_copy(
            update={"leaf_size": min(habit.leaf_size * FRUIT_ENLARGEMENT, 300)}
        )
        model += leafy.build_foliage(
            plant,
            [(path, np.array([1.0] if habit.leaves_per_node > 1 else [1.0, 0.85]))],
        )
    return model


def build_inflorescence_detail_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the inflorescence without a peduncle, so that it may hang."""
    return plant.inflorescence.build(plant, max(1.0, size * 1.4 / plant.inflorescence.length), 1)


def build_sessile_fruit_figure(plant: DrawingRecord, size: float) -> Model:
    return place(
        plant.fruit.build(plant, size), direction=(0.08, -1 if plant.fruit.is_pendent else 1, 0.1)
    )


def build_leafy_twig_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the arrangement of small leaves."""
    habit = _get_woody_habit(plant).model_copy(update={"leaf_size": size * 0.42})
    path = trace_arcs(ORIGIN, 3, size * 1.2, -6)[0]
    return habit.build_wood(plant, path, size / 48) + habit.build_foliage(
        plant, [(path, habit.compute_node_fractions(path, 0.1))]
    )


def build_bark_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a white trunk with its lenticels, and dark fissures if the bark is also furrowed."""
    random = plant.create_random("bark")
    model = build_tube(
        stack_points(0, np.linspace(0, size * 1.5, 4)), size * 0.3, BARK_COLORS["white"]
    )
    lenticel = build_lens(size * 0.17, size * 0.018, "#77685c", ink=0)
    model += place(
        lenticel,
        stack_points(random.uniform(-0.29, 0.11, 26), np.linspace(0.04, 1.46, 26)) * size,
        (1, 0, 0),
    )
    if plant.traits.has_any("bark", "furrowed"):
        fissure = build_lens(size * 0.36, size * 0.1, "#3a3430")
        model += place(
            fissure,
            stack_points(np.resize([-0.2, 0.06, 0.22, -0.07], 9), np.linspace(0, 1, 9) ** 1.8)
            * size,
        )
    return stack_layers(model)
