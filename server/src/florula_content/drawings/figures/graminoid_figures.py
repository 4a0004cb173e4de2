"""Flowers and fruiting inflorescences of grasses, sedges and rushes."""

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.hairs import HAIR_COLOR, build_hairs
from florula_content.drawings.engine.model import Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.figures.flower_figures import add_peduncle, get_inflorescence_scale
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR, get_spikelet
from florula_content.drawings.fruits.grain import Grain
from florula_content.drawings.inflorescences.grass_panicle import GrassPanicle
from florula_content.drawings.inflorescences.grass_spike import GrassSpike
from florula_content.drawings.inflorescences.sedge_spikes import SedgeSpikes
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import PISTIL_COLOR

CONTRACTED_BRANCH_ANGLE = 17


def build_flower_detail_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a spikelet or chaffy flower flat, on a short pedicel."""
    pedicel = build_tube(
        stack_points(0, [-size * 0.14, size * 0.03], -9), size / 75, plant.stem_color
    )
    return pedicel + plant.flower.build(plant, size)


def build_floret_figure(plant: DrawingRecord, size: float) -> Model:
    """Show an opened grass floret: the lemma on the right, the palea, stigmas and stamens."""
    spikelet = get_spikelet(plant)
    lemma_length, lemma_width = spikelet.compute_lemma_size(spikelet.floret_count)
    palea_width = size * 0.6 * lemma_width / lemma_length
    palea = build_lens(size * 0.8, palea_width, spikelet.base_color, MEMBRANE_COLOR)
    styles = build_tube(
        trace_arcs(UP * size * 0.18, [-12, 4], size * 0.36, [-40, 10]), 1.2, FILAMENT_COLOR
    )
    plumes = build_hairs(styles, 110, size / 18, plant.create_random("plumes"), lean=0.8)
    count = spikelet.stamen_count
    filaments = trace_arcs(
        UP * size * 0.15,
        as_array([-4, -12, -20])[:count],
        size * as_array([0.95, 0.8, 0.64])[:count],
        -85,
    )
    anther = build_lens(size * 0.26, size * 0.07, spikelet.anther_color, bluntness=1)
    return stack_layers(
        place(palea, direction=compute_directions(0, -24))
        + place(spikelet.build_floret(plant, size), direction=compute_directions(0, 14))
        + build_lines(filaments, HAIR_COLOR)
        + place(anther, filaments[:, -1], (-0.25, -1, 0))
        + styles
        + plumes
        + build_ellipsoid(size * 0.2, size * 0.11, PISTIL_COLOR)
    )


def build_ripe_inflorescence_figure(plant: DrawingRecord, size: float) -> Model:
    grain = plant.fruit if isinstance(plant.fruit, Grain) else Grain()
    ripe_plant, inflorescence = grain.ripen_plant(plant), plant.inflorescence
    if grain.is_panicle_contracted and isinstance(inflorescence, GrassPanicle):
        inflorescence = inflorescence.model_copy(update={"branch_angle": CONTRACTED_BRANCH_ANGLE})
    scale = get_inflorescence_scale(plant, size)
    return add_peduncle(ripe_plant, inflorescence.build(ripe_plant, scale, 2), scale)


def build_female_spike_figure(plant: DrawingRecord, size: float) -> Model:
    spikes = plant.inflorescence if isinstance(plant.inflorescence, SedgeSpikes) else SedgeSpikes()
    peduncle = build_tube(stack_points(0, [-size * 0.25, 0], -9), size / 80, plant.stem_color)
    return peduncle + spikes.build_spike(
        plant, min(size * 1.5 / spikes.spike_length, size * 0.55 / spikes.spike_width)
    )


def build_spike_detail_figure(plant: DrawingRecord, size: float) -> Model:
    """Show how a few spikelets sit on the rachis."""
    spike = plant.inflorescence if isinstance(plant.inflorescence, GrassSpike) else GrassSpike()
    section = {"length": size * 1.5, "spikelet_size": size * 0.55, "spikelet_count": 4, "nod": 0}
    return spike.model_copy(update=section).build(plant, 1)
