"""The base of woody habits: twigs with their leaves, buds, flowers and fruits."""

from typing import Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import interpolate_path, measure_path, sample_bezier
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import (
    Array,
    Model,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    compute_directions,
    normalize,
    place,
    warp,
)
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.inflorescences.bracted_cyme import build_peduncle_bract
from florula_content.drawings.inflorescences.catkin import Catkin
from florula_content.drawings.organs import Defaults, DrawingRecord, Habit, Stem
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

WOODY_LEAF_SIZES = {"under_2_cm": 75, "2_to_5_cm": 160, "5_to_15_cm": 255, "over_15_cm": 300}
BUD_COLORS = {
    "green": "#8fa650",
    "brown": "#8a5a36",
    "red": "#a8453a",
    "black": "#2b2728",
    "gray": "#a09c88",
}
SHOOT_COLOR = "#8d9150"
LENTICEL_COLOR = "#e2d8bc"
FRUIT_COUNTS = {"solitary": 1, "axillary": 3, "corymb": 12, "panicle": 14, "raceme": 9}
MAX_FRUIT_SPACING = 18
MAX_SPIKE_LENGTH = 140
FLOWER_LAYER = FRONT * 70


class WoodyHabit(Habit):
    """Sizes are layout units. `flower_inclination` is 0 for upright and 180 for hanging."""

    twig_color: HexColor = "#85694c"
    leaf_size: float = Field(default=200, gt=0, le=420)
    leaf_inclination: float = Field(default=56, ge=5, le=120)
    leaf_spacing: float = Field(default=0.42, gt=0, le=3)  # in multiples of leaf_size
    leaves_per_node: int = Field(default=1, ge=1, le=6)
    thorn_length: float = Field(default=0, ge=0, le=120)
    thorns_per_node: int = Field(default=1, ge=1, le=3)
    bud_elongation: float = Field(default=1.7, ge=1, le=8)
    flower_position: Literal["terminal", "lateral", "bare_twig"] = "terminal"
    flower_inclination: float = Field(default=35, ge=0, le=180)
    flower_scale: float = Field(default=1.0, gt=0, le=3)
    cluster_count: int = Field(default=3, ge=1, le=16)
    fruit_count: int = Field(default=0, ge=0, le=60)
    fruit_size: float = Field(default=32, gt=0, le=260)
    fruit_position: float = Field(default=0.3, ge=0, le=1)  # along the main twig
    fruit_stalk: float = Field(default=45, ge=0, le=200)
    fruit_pedicel: float = Field(default=0, ge=0, le=160)
    has_fruit_bract: bool = False
    has_fruit_spike: bool = False

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_lateral = traits.is_typically("inflorescence", "axillary", "catkin")
        is_bare = traits.is_typically("flowering_stage", "before_leaves")
        is_fleshy = traits.is_typically("fruit_type", "berry", "drupe", "pome", "hip", "aggregate")
        is_simple = traits.is_typically("leaf_division", "simple", "pinnately_lobed")
        per_node = traits.look_up("leaf_arrangement", {"opposite": 2, "whorled": 4}, 1)
        return {
            "leaf_size": traits.look_up_mean("leaf_length", WOODY_LEAF_SIZES, 200)
            * (1 if is_simple else 1.1),
            "leaves_per_node": per_node,
            "leaf_spacing": 0.33 if per_node == 1 else 0.66,
            "thorn_length": 48 * traits.has_any("armature", "thorns"),
            "flower_position": "bare_twig" if is_bare else "lateral" if is_lateral else "terminal",
            "flower_inclination": 55
            if traits.is_typically("inflorescence", "axillary")
            else 0
            if is_lateral
            else 35,
            "has_fruit_spike": traits.is_typically("inflorescence", "raceme"),
            "fruit_count": traits.look_up("inflorescence", FRUIT_COUNTS, 3) * is_fleshy,
        }

    def build_wood(self, plant: DrawingRecord, path: Array, radius: float) -> Model:
        """Build a twig along `path` that tapers from `radius`, with its hairs and prickles."""
        random = plant.create_random("wood")
        if plant.traits.is_typically("armature", "prickles") or plant.traits.is_typically(
            "stem_hairs", "spreading", "felted", "bristly"
        ):
            twig_record = plant.model_copy(update={"stem": Stem(color=self.twig_color)})
            return build_stem(
                twig_record,
                path,
                (radius, radius * 0.5),
                random,
                1.9 if plant.traits.has_any("armature", "prickles") else 0.8,
            )
        colors = mix_colors(self.twig_color, SHOOT_COLOR, np.linspace(-0.6, 0.4, len(path)))
        twig = build_tube(path, (radius, radius * 0.45), colors, gloss=0.12)
        return twig + build_hairs(
            twig, int(measure_path(path)[-1] / 9), 1.6, random, lean=2, color=LENTICEL_COLOR
        )

    def compute_node_fractions(self, path: Array, start: float, end: float = 0.97) -> Array:
        """Return the fractions of `path` from `start` to `end` that bear leaves."""
        length = float(measure_path(path)[-1]) * (end - start)
        return np.linspace(
            end, start, max(1, round(length / (self.leaf_size * self.leaf_spacing)) + 1)
        )[::-1]

    def build_foliage(
        self, plant: DrawingRecord, shoots: list[tuple[Array, Array]], *, has_end_leaf: bool = False
    ) -> Model:
        """Build the leaves and thorns of `shoots`, each a path with its node fractions."""
        random = plant.create_random("foliage")
        positions, headings, scales = [], [], []
        for index, (path, nodes) in enumerate(shoots):
            fractions = nodes.repeat(self.leaves_per_node)
            sides = alternate_signs(len(fractions))
            if self.leaves_per_node > 2:
                sides = np.tile(np.linspace(-1, 1, self.leaves_per_node), len(nodes))
            angles = self.leaf_inclination * np.interp(fractions, (0, 0.7, 1), (1.2, 0.95, 0.7))
            if (has_end_leaf or index) and self.leaves_per_node == 1:
                angles[-1] *= 0.15
            positions.append(interpolate_path(path, fractions))
            headings.append(
                get_headings(path, fractions) + sides * angles + random.normal(0, 4, len(sides))
            )
            scales.append(
                np.interp(fractions, (0, 0.5, 1), (0.88, 1, 0.86))
                * random.uniform(0.92, 1.04, len(sides))
                * (0.88 if index else 1)
            )
        points, heading = np.concatenate(positions), np.concatenate(headings)
        directions = compute_directions(0, heading) + FRONT * random.uniform(
            -0.2, 0.12, (len(heading), 1)
        )
        leaf = plant.leaf.build(plant, self.leaf_size)
        is_reversed = (np.arange(len(heading)) % 4 == 1) & plant.traits.has_any(
            "leaf_underside", "white_hairy", "rusty", "blue_green"
        )
        model: Model = []
        for side, selected in ((1, heading > 0), (-1, heading <= 0)):
            posed = warp(leaf, self.leaf_size, bend=24, fold=0.16, twist=side * 10, sway=side * 15)
            facing = (FRONT + random.normal(0, 0.17, directions.shape)) * np.where(
                is_reversed, -1, 1
            )[:, None]
            model += place(
                posed,
                points[selected],
                directions[selected],
                facing[selected],
                np.concatenate(scales)[selected],
            )
        return model + self.build_thorns(points, heading)

    def build_thorns(self, positions: Array, leaf_headings: Array) -> Model:
        if not self.thorn_length:
            return []
        thorn = build_tube(
            stack_points(0, np.linspace(0, self.thorn_length, 3)), (2.8, 1.7, 0.2), self.twig_color
        )
        fan = (np.arange(self.thorns_per_node) - (self.thorns_per_node - 1) / 2) * 55
        headings = (fan - np.sign(leaf_headings)[:, None] * 75).ravel()
        return place(
            thorn, positions.repeat(len(fan), axis=0), compute_directions(0, headings) + FRONT * 0.3
        )

    def build_buds(
        self, plant: DrawingRecord, path: Array, fractions: Array, width: float
    ) -> Model:
        """Build lateral winter buds at `fractions` of `path` and a larger terminal bud."""
        color = plant.traits.look_up("bud_color", BUD_COLORS, BUD_COLORS["brown"])
        length = width * self.bud_elongation
        bud = build_ellipsoid(length, width, color, taper=0.35, gloss=0.25)
        if width > 12:
            scale = build_lens(length * 0.55, width * 0.6, deepen_color(color, 0.15), color)
            bud = stack_layers(
                bud
                + place(
                    scale,
                    stack_points([0, -0.12 * width, 0.12 * width], [length * 0.2, 0, 0]),
                    compute_directions(0, [0, -9, 9]),
                )
            )
        nodes = np.append(fractions.repeat(min(self.leaves_per_node, 2)), 1)
        angles = np.append(alternate_signs(len(nodes) - 1) * 36, 0)
        return place(
            bud,
            interpolate_path(path, nodes),
            compute_directions(0, get_headings(path, nodes) + angles),
            scale=np.where(angles, 1, 1.3),
        )

    def build_lateral_flowers(
        self, plant: DrawingRecord, path: Array, fractions: Array, scale: float = 1.0
    ) -> Model:
        """Build an inflorescence in front of the leaves at each of `fractions` of `path`."""
        starts = interpolate_path(path, fractions)
        sides = -alternate_signs(len(starts))
        is_hanging = isinstance(plant.inflorescence, Catkin) and plant.inflorescence.is_pendent
        reach = (48 if self.flower_inclination > 90 or is_hanging else 5) * scale
        directions = compute_directions(0, sides * self.flower_inclination)
        ends = starts + stack_points(sides * reach, 0) + FLOWER_LAYER
        stalks = sample_bezier(starts, ends - directions * reach * 0.7, ends, count=7)
        flowers = plant.inflorescence.build(plant, self.flower_scale * scale)
        return build_tube(stalks, 1.6 * scale, plant.stem_color) + place(
            flowers, ends, directions, scale=np.linspace(1, 0.88, len(starts))
        )

    def build_fruits(
        self, plant: DrawingRecord, start: Array, side: float, scale: float = 1.0
    ) -> Model:
        """Build one stalked cluster of fruits that leaves `start` towards `side` (1 or -1)."""
        count, size = max(self.fruit_count, 1), self.fruit_size * scale
        axis = normalize((side * 0.3, -1, 0) if plant.fruit.is_pendent else (side * 0.75, 0.7, 0))
        stalk_length = self.fruit_stalk * scale + 3
        cluster_origin = (
            start
            + normalize(axis + stack_points(side * 0.8, 0)) * stalk_length
            + FLOWER_LAYER * 1.6
        )
        stalk = sample_bezier(
            start, cluster_origin - axis * stalk_length * 0.6, cluster_origin, count=8
        )
        index = np.arange(count)
        if self.has_fruit_spike and count > 4:
            bases = stack_points(
                0,
                index
                * min(size * 0.58, MAX_FRUIT_SPACING * scale, MAX_SPIKE_LENGTH * scale / count),
            )
            tips = bases + stack_points(
                alternate_signs(count) * (index % 3 + 1) * 4 * scale, 6 * scale, index % 3
            )
            directions = compute_directions(0, alternate_signs(count) * 40)
        elif count > 4:
            bases = np.zeros((count, 3))
            spiral = (
                compute_directions(0, index * GOLDEN_ANGLE)
                * np.sqrt(index + 0.4)[:, None]
                * size
                * 0.56
            )
            tips = spiral * (1.1, 0.8, 1) + stack_points(0, size * count**0.5 * 0.62, count - index)
            directions = normalize(tips * (0.6, 1, 0))
        else:
            bases = np.zeros((count, 3))
            directions = compute_directions(
                0, (index - (count - 1) / 2) * (32 if self.fruit_pedicel > self.fruit_size else 56)
            )
            tips = (
                directions * (self.fruit_pedicel * scale * (1 - 0.2 * (index % 2))[:, None] + 4)
                + FRONT * index[:, None]
            )
        pedicels = sample_bezier(bases * 0, bases, bases, tips, count=6) - FRONT * size
        fruit = plant.fruit.build(plant, size)
        cluster = build_tube(pedicels, 1.1 * scale, SHOOT_COLOR) + place(fruit, tips, directions)
        model = build_tube(stalk, 1.7 * scale, SHOOT_COLOR) + place(cluster, cluster_origin, axis)
        if self.has_fruit_bract:
            model += place(build_peduncle_bract(stalk_length * 1.5), stalk[1], (side, -0.15, 0))
        return model
