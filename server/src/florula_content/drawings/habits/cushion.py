"""Dense mounds of small rosettes with short flower stalks."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_body, distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    place,
    place_whorl,
    tilt,
    warp,
)
from florula_content.drawings.habits.foliage import get_leaf_size
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.roots import build_roots
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.palette import LEAF_COLORS
from florula_content.drawings.traits import Traits

CUSHION_WIDTH = 400
CUSHION_HEIGHT = 300
MOUND_TONE = 0.35
VIEW_TILT_DEGREES = 22
ROSETTE_LEAF_SIZE = 48


def _build_rosette(plant: DrawingRecord, size: float) -> Model:
    leaf = warp(plant.basal_leaf.build(plant, size), size, bend=20, fold=0.3)
    is_narrow = plant.traits.is_typically("leaf_shape", "linear", "needle", "thread")
    return place_whorl(leaf, 10 if is_narrow else 6, 52 if is_narrow else 66) + place_whorl(
        leaf, 4, 32, phase=20, scale=0.75
    )


def build_decussate_shoot(plant: DrawingRecord, leaf_size: float, pair_count: int) -> Model:
    """Build crowded leaf pairs in four ranks."""
    leaf = warp(plant.leaf.build(plant, leaf_size), leaf_size, bend=20, fold=0.3)
    nodes = np.arange(pair_count).repeat(2)
    azimuths = 20 + nodes * 90 + np.tile([0, 180], pair_count)
    inclinations = np.interp(nodes, (0, pair_count - 3, pair_count - 1), (58, 52, 26))
    return place(
        leaf,
        stack_points(0, nodes * leaf_size * 0.26),
        compute_directions(azimuths, inclinations),
        compute_directions(azimuths, inclinations - 90),
    )


class CushionHabit(HerbHabit):
    type: str = "cushion"
    rosette_count: int = Field(default=58, ge=5, le=120)
    stalk_length: float = Field(default=150, ge=0, le=500)
    sessile_flower_count: int = Field(default=0, ge=0, le=60)  # replaces the stalked shoots
    flower_size: float = Field(default=50, gt=0, le=200)
    is_decussate: bool = False  # four-ranked shoots replace the rosettes

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("growth_form", "cushion")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_solitary = traits.is_typically("inflorescence", "solitary")
        return super().derive_defaults(traits) | {
            "shoot_count": 11 if is_solitary else 5,
            "stalk_length": 70 if is_solitary else 300,
            "leaf_scale": 1.0,
            "node_count": 4,
        }

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        size = ROSETTE_LEAF_SIZE * self.leaf_scale
        rosette = (
            build_decussate_shoot(plant, size, 3)
            if self.is_decussate
            else _build_rosette(plant, size)
        )
        positions, normals = distribute_on_ellipsoid(
            self.rosette_count, CUSHION_WIDTH, CUSHION_HEIGHT, (0, 88)
        )
        is_visible = normals[:, 2] > -0.55
        leaf_color = plant.traits.look_up("leaf_color", LEAF_COLORS, LEAF_COLORS["green"])
        mound = build_body(
            [(0, 0.47), (0.16, 0.42), (0.29, 0.26), (0.34, 0)],
            CUSHION_WIDTH,
            deepen_color(leaf_color, MOUND_TONE),
        )
        rosettes = place(
            rosette,
            positions[is_visible],
            normals[is_visible] + UP * 0.4,
            random.normal(0, 1, (is_visible.sum(), 3)),
        )
        model = stack_layers(mound, -FRONT * CUSHION_WIDTH) + rosettes
        model = tilt(model, VIEW_TILT_DEGREES) + place(
            build_roots(plant), (0, -62, -CUSHION_WIDTH), scale=1.3
        )
        if self.sessile_flower_count:
            return model + self._build_sessile_flowers(plant, random)
        shoots = self.model_copy(update={"leaf_scale": size / get_leaf_size(plant)})
        for index, x in enumerate(np.linspace(-0.42, 0.42, self.shoot_count) * CUSHION_WIDTH):
            dome = CUSHION_HEIGHT / 2 * (1 - (2 * x / CUSHION_WIDTH) ** 2)
            start = as_array((x, dome * (0.95, 0.0, 0.5)[index % 3] - 25, CUSHION_WIDTH / 2))
            top = start + stack_points(
                x * self.stalk_length / 1000, (self.stalk_length + 40) * random.uniform(0.75, 1.15)
            )
            model += shoots.build_shoot(plant, start, top, (x / 400, 1, 0), index, 0.62)
        return model

    def _build_sessile_flowers(self, plant: DrawingRecord, random: np.random.Generator) -> Model:
        positions, normals = distribute_on_ellipsoid(
            self.sessile_flower_count * 3 // 2, CUSHION_WIDTH * 1.08, CUSHION_HEIGHT * 1.2, (0, 80)
        )
        is_visible = normals[:, 2] > -0.3
        positions = positions[is_visible] + random.normal(0, 7, (is_visible.sum(), 3))
        flowers = place(
            plant.flower.build(plant, self.flower_size),
            positions,
            normals[is_visible] + FRONT * 0.5,
            UP,
        )
        return place(tilt(flowers, VIEW_TILT_DEGREES), FRONT * ROSETTE_LEAF_SIZE)
