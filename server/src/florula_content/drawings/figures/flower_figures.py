"""Single flowers from several sides, and the inflorescence."""

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Array, Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, UP, normalize, place
from florula_content.drawings.habits.roots import build_roots
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.organs import DrawingRecord

SIDE_DIRECTION = (0.25, 1.0, -0.12)
BILATERAL_SIDE_DIRECTION = (1.0, 0.2, 0.0)
FRONT_DIRECTION = (0.08, 0.12, 1.0)
OBLIQUE_DIRECTION = (-1.0, 0.0, 0.42)
PEDUNCLE_LENGTH = 45
SESSILE_FLOWER_TILT = 0.3


def trace_stalk(size: float, direction: ArrayLike) -> Array:
    """Return a path from below or the side that reaches the origin along `direction`."""
    axis = normalize(direction)
    is_hanging = axis[1] < -0.5
    foot = (
        as_array((-0.42, 0.1, -0.2) if is_hanging else (-0.08, -0.42, -0.3)) * size
        - axis * (0.2, 0, 0.2) * size
    )
    if axis[2] > 0.6:
        foot[1] -= size * 0.1
    return sample_bezier(foot, foot + UP * size * 0.24, -axis * size * 0.22, ORIGIN, count=14)


def mount_on_stalk(
    plant: DrawingRecord, organ: Model, size: float, direction: ArrayLike, facing: ArrayLike = UP
) -> Model:
    """Turn `organ` to `direction` and add its stalk."""
    path = trace_stalk(size, direction)
    stalk = build_stem(
        plant, path, (size / 62, size / 58), plant.create_random("stalk"), size / 260 + 0.4
    )
    return stack_layers(stalk, -FRONT * size) + place(
        organ, direction=normalize(direction), facing=facing
    )


def build_flower_figure(plant: DrawingRecord, size: float) -> Model:
    return mount_on_stalk(
        plant, plant.flower.build(plant, size), size, plant.flower.get_display_direction(plant)
    )


def build_flower_front_figure(plant: DrawingRecord, size: float) -> Model:
    return place(plant.flower.build(plant, size), direction=FRONT_DIRECTION, facing=UP)


def build_flower_side_figure(plant: DrawingRecord, size: float) -> Model:
    is_bilateral = plant.traits.is_typically(
        "flower_symmetry", "bilateral"
    ) and not plant.traits.is_typically("flower_shape", "star")
    direction = BILATERAL_SIDE_DIRECTION if is_bilateral else SIDE_DIRECTION
    return mount_on_stalk(plant, plant.flower.build(plant, size), size, direction)


def add_peduncle(plant: DrawingRecord, inflorescence: Model, scale: float) -> Model:
    path = stack_points(0, np.linspace(-PEDUNCLE_LENGTH * scale, 0, 4))
    return build_tube(path, plant.stem.get_peduncle_radius(scale), plant.stem_color) + inflorescence


def get_inflorescence_scale(plant: DrawingRecord, size: float) -> float:
    return max(1.0, size / (plant.inflorescence.length + 120))


def build_inflorescence_figure(plant: DrawingRecord, size: float) -> Model:
    scale = get_inflorescence_scale(plant, size)
    return add_peduncle(plant, plant.inflorescence.build(plant, scale, variant=1), scale)


def build_sessile_flower_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the flower without a stalk, tilted so that a long one fills an upright panel."""
    direction = normalize(plant.flower.get_display_direction(plant))
    flower = place(plant.flower.build(plant, size), direction=direction, facing=UP)
    return place(flower, direction=(-SESSILE_FLOWER_TILT * np.round(direction[0] * 0.7), 1, 0))


def build_flower_oblique_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the face of a flower together with its spur or calyx."""
    return place(plant.flower.build(plant, size), direction=OBLIQUE_DIRECTION, facing=UP)


def build_flower_cluster_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a head or a short raceme without its peduncle."""
    inflorescence = plant.inflorescence.model_copy(
        update={"length": min(plant.inflorescence.length, size * 0.8)}
    )
    return inflorescence.build(plant, max(1.4, size / 200), variant=1)


def build_underground_organ_figure(plant: DrawingRecord, size: float) -> Model:
    stem = build_tube(
        stack_points(0, np.linspace(0, size * 0.3, 4)), plant.stem.radius, plant.stem_color
    )
    return stem + build_roots(plant)
