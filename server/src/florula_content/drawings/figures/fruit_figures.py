"""Fruits, their contents and the fruiting inflorescence."""

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import FRONT, place
from florula_content.drawings.figures.flower_figures import (
    add_peduncle,
    get_inflorescence_scale,
    mount_on_stalk,
)
from florula_content.drawings.inflorescences.cyme import Cyme
from florula_content.drawings.inflorescences.stalked import StalkedInflorescence
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

UPRIGHT_DIRECTION = (0.14, 1.0, 0.3)
PENDENT_DIRECTION = (0.2, -1.0, 0.35)


def _has_sessile_achenes(traits: Traits) -> bool:
    """Return whether the fruit figure is one achene of a head; a composite shows the whole head."""
    return (
        traits.is_typically("inflorescence", "head")
        and traits.is_typically("fruit_type", "achene")
        and not traits.is_typically("flower_shape", "composite_head")
    )


def build_fruit_figure(plant: DrawingRecord, size: float) -> Model:
    direction = PENDENT_DIRECTION if plant.fruit.is_pendent else UPRIGHT_DIRECTION
    fruit = plant.fruit.build(plant, size)
    if _has_sessile_achenes(plant.traits):
        return place(fruit, direction=direction)
    return mount_on_stalk(plant, fruit, size * 0.75, direction, FRONT)


def build_seed_figure(plant: DrawingRecord, size: float) -> Model:
    return plant.fruit.build_detail(plant, size)


def build_fruiting_branch_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the inflorescence in fruit; a small cyme replaces a type that has no pedicels."""
    inflorescence = plant.inflorescence
    if not isinstance(inflorescence, StalkedInflorescence):
        inflorescence = Cyme(flower_count=3, flower_size=110 / plant.magnification, length=190)
    scale = get_inflorescence_scale(plant, size)
    return add_peduncle(
        plant, inflorescence.build_in_season(plant, scale, 2, is_fruiting=True), scale
    )
