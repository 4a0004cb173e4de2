"""Details of grasses, sedges and rushes."""

import numpy as np

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color, parse_color
from florula_content.drawings.engine.hairs import HAIR_COLOR, build_hairs
from florula_content.drawings.engine.model import (
    Model,
    Surface,
    as_array,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, compute_directions, place, stretch
from florula_content.drawings.figures.flower_figures import add_peduncle, get_inflorescence_scale
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR, get_spikelet
from florula_content.drawings.habits.graminoid import GraminoidHabit, get_grass_blade
from florula_content.drawings.inflorescences.grass_spike import GrassSpike
from florula_content.drawings.inflorescences.sedge_spikes import SedgeSpikes
from florula_content.drawings.leaves.grass_blade import BLADE_BASE_COLOR
from florula_content.drawings.organs import DrawingRecord, Stem
from florula_content.drawings.palette import PISTIL_COLOR, STRAW_COLOR

LIGULE_LENGTHS = {"very_short": 0.025, "medium": 0.11, "long": 0.3}
LIGULE_COLOR = "#fbf9ec"
PITH_COLOR = "#eef0d6"
SECTION_SIDES = {"triangular": 3, "ridged": 14}


def build_flower_detail_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a spikelet or chaffy flower flat, on a short pedicel."""
    pedicel = build_tube(
        stack_points(0, [-size * 0.14, size * 0.03], -9), size / 75, plant.stem_color
    )
    return pedicel + plant.flower.build(plant, size)


def build_floret_figure(plant: DrawingRecord, size: float) -> Model:
    """Show an opened grass floret with its feathery stigmas and its stamens."""
    spikelet = get_spikelet(plant)
    husk = build_lens(
        size,
        size * 0.28,
        spikelet.base_color,
        spikelet.get_tip_color(plant),
        edge_color=MEMBRANE_COLOR,
    )
    styles = build_tube(
        trace_arcs(UP * size * 0.2, [-14, 14], size * 0.42, [-50, 50]), 1.2, FILAMENT_COLOR
    )
    plumes = build_hairs(styles, 150, size / 16, plant.create_random("plumes"), lean=0.8)
    ovary = build_ellipsoid(size * 0.22, size * 0.13, PISTIL_COLOR)
    husks = place(husk, direction=compute_directions(0, [-26, 24]), scale=[1, 0.82])
    return stack_layers(
        husks + styles + plumes + ovary + spikelet.build_anthers(size * 1.8, UP * size * 0.45)
    )


def build_ripe_inflorescence_figure(plant: DrawingRecord, size: float) -> Model:
    straw = "#d2b676"
    ripe = plant.model_copy(
        update={
            "stem": Stem(color=straw, radius=plant.stem.radius),
            "tints": dict.fromkeys(plant.traits.get_values("flower_color"), "#dcc592"),
            "flower": get_spikelet(plant).model_copy(update={"base_color": straw}),
        }
    )
    scale = get_inflorescence_scale(plant, size)
    return add_peduncle(ripe, plant.inflorescence.build(ripe, scale, 2), scale)


def build_female_spike_figure(plant: DrawingRecord, size: float) -> Model:
    spikes = plant.inflorescence if isinstance(plant.inflorescence, SedgeSpikes) else SedgeSpikes()
    peduncle = build_tube(stack_points(0, [-size * 0.25, 0], -9), size / 80, plant.stem_color)
    return peduncle + spikes.build_spike(
        plant, min(size * 1.5 / spikes.spike_length, size * 0.55 / spikes.spike_width)
    )


def build_leaf_sheath_figure(plant: DrawingRecord, size: float) -> Model:
    """Show where a blade leaves its sheath, with ligule, auricles and hairs."""
    traits, blade, random = plant.traits, get_grass_blade(plant), plant.create_random("sheath")
    radius = size / 15
    rib_count = 3 if traits.is_typically("stem_section", "triangular") else 10
    culm = build_tube(
        stack_points(0, np.linspace(0, size * 0.8, 4)),
        radius * 0.72,
        deepen_color(plant.stem_color, -0.15),
        rib_count=rib_count,
    )
    sheath = build_tube(
        stack_points(0, np.linspace(-size * 0.7, 0, 6)), radius, blade.color, rib_count=rib_count
    )
    if traits.is_typically("sheath_hairs", "hairy"):
        sheath += build_hairs(sheath, 420, size / 17, random, lean=-0.3)
    if traits.is_typically("blade_form", "reduced"):
        sheath_color = (
            plant.habit.sheath_color if isinstance(plant.habit, GraminoidHabit) else STRAW_COLOR
        )
        return stack_layers(
            culm
            + build_tube(
                stack_points(0, np.linspace(-size * 0.7, size * 0.1, 9)),
                as_array([1, 1, 1, 0.95, 0.72]) * radius,
                sheath_color,
                rib_count=10,
                gloss=0.3,
            )
        )
    path = trace_arcs((radius * 0.35, -radius * 0.3, 0), 27, size * 0.9, 10, 14)
    model = (
        blade.build_blades(plant, path, size / 70 * (10 / blade.width) ** 0.35, is_cut=True) + culm
    )
    ligule_length = traits.look_up("ligule", LIGULE_LENGTHS, 0.0) * size
    if ligule_length:
        rise = np.linspace(0, 1, 6)[:, None]
        across = np.linspace(-1, 1, 7)
        point = 0.75 if traits.is_typically("ligule", "long") else 0.25
        model.append(
            Surface(
                stack_points(
                    across * radius * 1.05 + 0 * rise,
                    rise * ligule_length * (1 - point * np.abs(across - 0.3) ** 1.5 / 1.5),
                )[None],
                parse_color(LIGULE_COLOR),
            )
        )
    if traits.is_typically("ligule", "hairs"):
        offsets = np.linspace(-1, 1, 26)
        model += build_lines(
            trace_arcs(
                stack_points(offsets * radius, 0),
                offsets * 55,
                size * random.uniform(0.07, 0.15, 26),
                0,
                2,
            ),
            HAIR_COLOR,
            1.2,
        )
    model += sheath + build_lines(
        stack_points([-radius, radius * 1.2], 0), BLADE_BASE_COLOR, size / 55
    )
    if traits.is_typically("auricles", "present"):
        claws = trace_arcs(
            stack_points(radius * 1.2, [0, -radius * 0.3]), [-80, -105], radius * 3.3, [55, -60]
        )
        model += build_tube(claws, (radius * 0.32, 0.3), MEMBRANE_COLOR)
    return stack_layers(model)


def build_blade_section_figure(plant: DrawingRecord, size: float) -> Model:
    """Show cross-sections of the culm and, above it, of the blade."""
    traits, color = plant.traits, get_grass_blade(plant).color
    side_count = traits.look_up("stem_section", SECTION_SIDES, 0)
    angles = np.linspace(0, 2 * np.pi, 84, endpoint=False)
    radii = size * 0.25 * (1 + 0.04 * np.cos(side_count * angles))
    if side_count == 3:
        radii = size * 0.18 / np.maximum(np.cos(angles % (2 * np.pi / 3) - np.pi / 3), 0.56)
    model = build_disc(radii, color) + build_disc(radii * 0.8, BLADE_BASE_COLOR, PITH_COLOR, 0.3)
    if traits.is_typically("plant_group", "grass"):
        model += build_disc(size * 0.12, LIGULE_COLOR)
    model = stretch(
        stack_layers(model), y=0.55 if traits.is_typically("stem_section", "flattened") else 1
    )
    if traits.is_typically("blade_form", "reduced", "round", "cross_walled"):
        return model
    opening = traits.look_up("blade_form", {"keeled": (52, 20), "bristle": (85, -150)}, (82, 6))
    arms = trace_arcs(
        UP * size * 0.45,
        as_array([-1, 1]) * opening[0],
        size * (0.25 if opening[1] < 0 else 0.45),
        as_array([-1, 1]) * opening[1],
    )
    return model + build_tube(arms, (size / 36, size / 48, size / 110), color)


def build_shoot_base_figure(plant: DrawingRecord, size: float) -> Model:
    habit = plant.habit if isinstance(plant.habit, GraminoidHabit) else GraminoidHabit()
    return habit.model_copy(
        update={
            "basal_leaf_length": size,
            "basal_leaf_count": min(habit.basal_leaf_count, 24),
            "leaf_arch": habit.leaf_arch * 0.5,
        }
    ).build_base(plant)


def build_pith_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a stem or tubular leaf cut lengthwise, with solid or chambered pith."""
    path = stack_points(0, np.linspace(0, size * 1.5, 6))
    rib_count = 22 if plant.traits.has_any("stem_section", "ridged") else 0
    model = build_tube(
        path, size / 7, plant.stem_color, rib_count=rib_count, gloss=0.3 * (not rib_count)
    )
    model += place(build_lens(size * 1.05, size / 4.6, PITH_COLOR, bluntness=1), UP * size * 0.4)
    if plant.traits.is_typically("blade_form", "cross_walled") or (
        isinstance(plant.habit, GraminoidHabit) and plant.habit.has_chambered_pith
    ):
        chamber = stretch(build_disc(size / 13, deepen_color(plant.stem_color, 0.6)), y=0.75)
        model += place(chamber, stack_points(0, np.linspace(0.6, 1.25, 5) * size))
    return stack_layers(model)


def build_spike_detail_figure(plant: DrawingRecord, size: float) -> Model:
    """Show how a few spikelets sit on the rachis."""
    spike = plant.inflorescence if isinstance(plant.inflorescence, GrassSpike) else GrassSpike()
    section = {"length": size * 1.5, "spikelet_size": size * 0.55, "spikelet_count": 4, "nod": 0}
    return spike.model_copy(update=section).build(plant, 1)
