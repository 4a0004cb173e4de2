"""Aquatic plants whose leaves float on the water surface."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.canvas_format import PAPER_COLOR
from florula_content.drawings.engine.arcs import alternate_signs, get_headings
from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import (
    interpolate_path,
    resample_path,
    sample_bezier,
    sample_spline,
)
from florula_content.drawings.engine.model import (
    Model,
    Surface,
    as_array,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    place,
    stretch,
)
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR
from florula_content.drawings.habits.roots import build_roots
from florula_content.drawings.habits.stems import build_ochreae
from florula_content.drawings.organs import DrawingRecord, Habit
from florula_content.drawings.traits import Traits

WATER_COLOR = "#d3e3de"
RIPPLE_COLOR = "#8fb2b4"
SURFACE_SIZE = (500, 400)
# Centre (x, y) of each leaf on the water surface, and its heading in degrees.
FLOATING_LEAF_POSES = (
    (-120, 85, -50),
    (130, 60, 65),
    (-110, -85, -125),
    (115, -95, 130),
    (10, 135, 10),
    (0, -130, 175),
)
FORESHORTENING = 0.68
FLOATING_STEM_KNOTS = ((-135, -110, -30), (-70, -30, 0), (20, 10, 0), (100, 70, 0))
PEDUNCLE_LENGTH = 50


class FloatingHabit(Habit):
    """Sizes are layout units. A `depth` of 0 draws free-floating fronds with one root each."""

    type: str = "floating"
    leaf_count: int = Field(default=4, ge=1, le=40)
    leaf_size: float = Field(default=200, gt=0, le=400)
    depth: float = Field(default=480, ge=0, le=700)
    flower_count: int = Field(default=1, ge=0, le=3)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("growth_form", "floating")

    @override
    def build(self, plant: DrawingRecord) -> Model:
        if not self.depth:
            return _build_water() + self._build_fronds(plant)
        if plant.traits.is_typically("leaf_arrangement", "basal"):
            return _build_water() + self._build_rooted_plant(plant)
        return _build_water() + self._build_floating_stem(plant)

    def _build_floating_stem(self, plant: DrawingRecord) -> Model:
        """Build a stem that rises to the surface and bears alternate leaves along it."""
        root = as_array((-90, -self.depth, -60))
        knots = np.vstack([root, root * (1.5, 0.7, 1), FLOATING_STEM_KNOTS])
        path = resample_path(sample_spline(knots, 40), 30)
        radius = plant.stem.radius
        model = build_tube(path, radius, plant.stem_color) + place(build_roots(plant), root)
        fractions = np.linspace(0.52, 0.94, self.leaf_count)
        headings = get_headings(path, fractions) + alternate_signs(self.leaf_count) * 68
        nodes = interpolate_path(path, fractions)
        leaves = place(
            plant.leaf.build(plant, self.leaf_size * 1.15),
            nodes / (1, FORESHORTENING, 1),
            compute_directions(0, headings),
        )
        model += stretch(leaves, y=FORESHORTENING) + build_ochreae(plant, path, fractions, radius)
        peduncle_bases = np.vstack([path[-1], nodes[-2:-1]])[: self.flower_count] + FRONT * 20
        for index, peduncle_base in enumerate(peduncle_bases):
            scale = 1.1 if index else 1.5
            top = peduncle_base + UP * PEDUNCLE_LENGTH * scale
            model += build_tube(np.linspace(peduncle_base, top, 4), radius * 0.7, plant.stem_color)
            model += place(plant.inflorescence.build(plant, scale, index), top)
        return model

    def _build_rooted_plant(self, plant: DrawingRecord) -> Model:
        poses = as_array(FLOATING_LEAF_POSES[: self.leaf_count])
        directions = compute_directions(0, poses[:, 2])
        bases = (
            stack_points(poses[:, 0], poses[:, 1], -poses[:, 1] * 0.1)
            - directions * self.leaf_size * 0.25
        )
        blade = plant.leaf.model_copy(update={"petiole_ratio": 0.0, "stipule_ratio": 0.0}).build(
            plant, self.leaf_size
        )
        model = stretch(place(blade, bases, directions), y=FORESHORTENING)
        peduncle_bases = stack_points([0, -70, 85], [0, 20, -25], 60)[: self.flower_count]
        root = as_array((0, -self.depth, -80))
        tops = np.vstack([bases * (1, FORESHORTENING, 0), peduncle_bases * (1, 1, 0)]) - FRONT * 60
        paths = sample_bezier(
            root,
            root + tops * (1.3, 0, 0) + UP * 150,
            tops * (0.6, 1, 1) - UP * 130,
            tops,
            count=16,
        )
        model += build_tube(paths, plant.stem.radius * 0.8, plant.stem_color) + place(
            build_roots(plant), root, scale=1.4
        )
        for index, peduncle_base in enumerate(peduncle_bases):
            model += place(
                plant.inflorescence.build(plant, 0.75 if index else 1.0, index), peduncle_base
            )
        return model

    def _build_fronds(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("fronds")
        index = np.arange(self.leaf_count)
        centres = (
            compute_directions(0, index * GOLDEN_ANGLE)
            * np.sqrt((index + 0.3) / self.leaf_count)[:, None]
            * (195, 140, 0)
        )
        frond = plant.leaf.build(plant, self.leaf_size)
        colony = place(frond, direction=compute_directions(0, [0, 125, 230]), scale=[1, 0.8, 0.55])
        directions = compute_directions(0, random.uniform(0, 360, len(index)))
        model = stretch(
            place(colony, centres / (1, FORESHORTENING, 1), directions), y=FORESHORTENING
        )
        ends = centres + stack_points(
            random.normal(0, 18, len(index)), -random.uniform(200, 330, len(index))
        )
        roots = (
            sample_bezier(
                centres,
                (centres + ends) / 2 + stack_points(random.normal(0, 22, len(index)), 0),
                ends,
            )
            - FRONT * 50
        )
        return model + build_tube(roots, 1.3, FILAMENT_COLOR)


def _build_water() -> Model:
    angles = np.linspace(0, 2 * np.pi, 49)
    rings = np.linspace(0.01, 1, 6)[:, None]
    grid = stack_points(
        rings * np.cos(angles) * SURFACE_SIZE[0] / 2, rings * np.sin(angles) * SURFACE_SIZE[1] / 2
    )
    water: Model = [
        Surface(
            grid[None],
            mix_colors(WATER_COLOR, PAPER_COLOR, rings**4 * 0.6),
            outline="none",
            ink=0.0,
        )
    ]
    ripples = build_lines(
        np.stack([grid[3, 26:44], grid[4, 3:21], grid[4, 28:46]]), RIPPLE_COLOR, opacity=0.5
    )
    return stack_layers(water + ripples, -FRONT * 200)
