"""Climbing, trailing and arching shoots that flower from their leaf axils."""

from typing import Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings
from florula_content.drawings.engine.curves import (
    interpolate_path,
    resample_path,
    sample_bezier,
    sample_spline,
)
from florula_content.drawings.engine.model import Array, Model, stack_points
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    normalize,
    place,
)
from florula_content.drawings.flowers.part_shapes import Pairs
from florula_content.drawings.habits.foliage import (
    build_leaves_along,
    build_rosette,
    build_stem_leaf,
    pose_leaves,
)
from florula_content.drawings.habits.roots import build_root_fibers, build_roots
from florula_content.drawings.habits.stems import build_stem
from florula_content.drawings.inflorescences.stalked import (
    MIN_FRUIT_MATURITY,
    Skeleton,
    StalkedInflorescence,
    attach_flowers,
)
from florula_content.drawings.leaves.pinnate import build_tendril
from florula_content.drawings.organs import DrawingRecord, Habit
from florula_content.drawings.traits import Traits

Posture = Literal["erect", "bushy", "scrambling", "twining", "arching", "ascending", "trailing"]

# The (x, y) knots of each shoot, the main shoot first.
SHOOT_KNOTS: dict[Posture, tuple[Pairs, ...]] = {
    "erect": (((0, 0), (-8, 230), (8, 460), (0, 680)),),
    "bushy": (
        ((0, 0), (-6, 240), (10, 480), (0, 700)),
        ((-3, 60), (-90, 170), (-150, 320), (-170, 470)),
        ((-5, 130), (90, 230), (150, 370), (175, 520)),
    ),
    "scrambling": (((0, 0), (-30, 170), (20, 350), (-20, 530), (25, 700)),),
    "twining": (((0, 0), (-10, 250), (12, 500), (0, 760)),),
    "arching": (((-150, 0), (-150, 260), (-95, 500), (40, 650), (230, 680)),),
    "ascending": (
        ((0, 0), (45, 60), (70, 260), (60, 560)),
        ((0, 0), (-80, 35), (-135, 170), (-150, 380)),
    ),
    "trailing": (
        ((-200, 0), (-90, 25), (60, 5), (205, 60)),
        ((-200, 0), (-150, 140), (10, 235), (185, 300)),
        ((-200, 0), (-210, 220), (-90, 450), (120, 570)),
    ),
}
COIL_RADIUS = 20
COIL_COUNT = 4.5
SUPPORT_COLOR = "#b9a57c"


class LeafyShootsHabit(Habit):
    """Sizes are layout units. With `flowers_per_axil` of 0, an axil bears the inflorescence."""

    type: str = "leafy_shoots"
    posture: Posture = "scrambling"
    node_count: int = Field(default=7, ge=2, le=30)
    leaf_start: float = Field(default=0.12, ge=0, le=0.9)
    leaf_size: float = Field(default=170, gt=0, le=400)
    upper_leaf_scale: float = Field(default=0.72, gt=0, le=2)
    leaf_inclination: float = Field(default=62, ge=5, le=120)
    leaves_per_whorl: int = Field(default=4, ge=3, le=12)
    basal_leaf_count: int = Field(default=0, ge=0, le=12)
    flowering_range: tuple[float, float] = (0.5, 1.0)
    flowers_per_axil: int = Field(default=0, ge=0, le=8)
    stalk_length: float = Field(default=90, ge=1, le=400)
    stalk_inclination: float = Field(default=38, ge=0, le=180)
    flower_size: float = Field(default=60, gt=0, le=260)
    is_paired: bool = False  # both axils of a node bear flowers
    fruit_count: int = Field(default=0, ge=0, le=12)  # the lowest axils bear fruits
    tendril_length: float = Field(default=0, ge=0, le=250)
    is_rooting: bool = False
    is_rootless: bool = False  # a stem parasite

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("growth_form", "climber")

    @override
    def build(self, plant: DrawingRecord) -> Model:
        shoots = SHOOT_KNOTS[self.posture]
        base = stack_points(*shoots[0][0])
        rosette = build_rosette(
            plant, self.basal_leaf_count, self.leaf_size * 1.3, 70, plant.create_random("rosette")
        )
        model = [] if self.is_rootless else place(build_roots(plant) + rosette, base)
        for index, knots in enumerate(shoots):
            path = resample_path(
                stack_points(*sample_spline(knots, 40).T), 48 if self.posture == "twining" else 22
            )
            if self.posture == "twining":
                model += build_tube(path[::6] * 1.08, (6.5, 5), SUPPORT_COLOR)
                turns = np.linspace(0, 2 * np.pi * COIL_COUNT, len(path))
                path = path + stack_points(np.sin(turns), 0, -np.cos(turns)) * COIL_RADIUS
            model += self._build_shoot(plant, path, index)
        return model

    def _build_shoot(self, plant: DrawingRecord, path: Array, variant: int) -> Model:
        random = plant.create_random("shoot", variant)
        scale = 0.88 if variant else 1.0
        radius = plant.stem.radius * scale
        fractions = np.linspace(
            self.leaf_start + 0.12 * bool(variant),
            0.98,
            round(self.node_count * (0.72 if variant and self.posture != "trailing" else 1)),
        )
        sizes = self.leaf_size * scale * np.linspace(1, self.upper_leaf_scale, len(fractions))
        axis = (
            np.linspace(path[0], path[-1], len(path)) * 0.75 + path * 0.25
            if self.posture == "twining"
            else path
        )
        model = build_stem(plant, path, (radius, radius * 0.5), random)
        model += self._build_leaves(plant, path, axis, fractions, sizes, random)
        nodes = interpolate_path(path, fractions)
        sides = alternate_signs(len(nodes))
        if self.is_rooting and not variant:
            model += build_root_fibers(nodes[: len(nodes) // 2].repeat(3, axis=0), 55, 35, random)
        if self.tendril_length:
            tendril = build_tendril(self.tendril_length, plant.stem_color)
            model += place(tendril, nodes[1:], compute_directions(0, -sides[1:] * 70))
        is_flowering = (fractions >= self.flowering_range[0]) & (
            fractions <= self.flowering_range[1]
        )
        nodes, sides = nodes[is_flowering], sides[is_flowering]
        if self.is_paired:
            nodes, sides = nodes.repeat(2, axis=0), alternate_signs(2 * len(nodes))
        if not len(nodes):
            return model
        build_flowers = (
            self._build_single_flowers if self.flowers_per_axil else self._build_inflorescences
        )
        return model + build_flowers(
            plant, nodes, sides, 0 if variant else self.fruit_count, random
        )

    def _build_leaves(
        self,
        plant: DrawingRecord,
        path: Array,
        axis: Array,
        fractions: Array,
        sizes: Array,
        random: np.random.Generator,
    ) -> Model:
        """Build the leaves at `fractions` of `path`, oriented relative to the uncoiled `axis`."""
        if self.posture not in ("twining", "arching") or plant.traits.is_typically(
            "leaf_arrangement", "whorled"
        ):
            return build_leaves_along(
                plant,
                path,
                fractions,
                sizes,
                random,
                inclination=self.leaf_inclination,
                leaves_per_whorl=self.leaves_per_whorl,
                first_azimuth=0,
            )
        per_node = 2 if plant.traits.is_typically("leaf_arrangement", "opposite") else 1
        fractions, sizes = fractions.repeat(per_node), sizes.repeat(per_node)
        is_left = np.arange(len(fractions)) % 2 == 1
        right_share = 0.25 if self.posture == "arching" else -1.0
        angles = get_headings(axis, fractions) - self.leaf_inclination * np.where(
            is_left, 1, right_share
        )
        size = float(sizes.max())
        return pose_leaves(
            build_stem_leaf(plant, size, 0.3),
            size,
            interpolate_path(path, fractions),
            compute_directions(random.uniform(-20, 20, len(angles)), angles),
            sizes / size,
            random,
        )

    def _build_single_flowers(
        self,
        plant: DrawingRecord,
        nodes: Array,
        sides: Array,
        fruit_count: int,
        random: np.random.Generator,
    ) -> Model:
        per_axil = self.flowers_per_axil
        starts = nodes.repeat(per_axil, axis=0)
        fan = np.tile(np.arange(per_axil) - (per_axil - 1) / 2, len(nodes)) * 24
        lean = 1 if self.posture == "arching" else sides.repeat(per_axil)
        stalks = compute_directions(
            0, lean * self.stalk_inclination + fan + random.normal(0, 6, len(starts))
        )
        ends = (
            starts
            + stalks * self.stalk_length * random.uniform(0.8, 1.15, (len(starts), 1))
            + FRONT * min(self.stalk_length, 45)
        )
        maturities = np.where(
            np.arange(len(starts)) < fruit_count * per_axil, MIN_FRUIT_MATURITY, 0.5
        )
        return attach_flowers(
            plant,
            Skeleton([], starts, ends, maturities),
            self.flower_size,
            min(plant.stem.radius * 0.45, self.flower_size / 40),
            random,
        )

    def _build_inflorescences(
        self,
        plant: DrawingRecord,
        nodes: Array,
        sides: Array,
        fruit_count: int,
        random: np.random.Generator,
    ) -> Model:
        stalks = compute_directions(
            0, sides * self.stalk_inclination + random.normal(0, 6, len(nodes))
        )
        ends = nodes + stalks * self.stalk_length + FRONT * 55
        directions = normalize(stalks + UP * 0.7 * np.sign(stalks[:, 1:2]))
        paths = sample_bezier(nodes, ends - directions * self.stalk_length * 0.45, ends, count=7)
        model = build_tube(paths, plant.stem.radius * 0.55, plant.stem_color)
        inflorescence = plant.inflorescence
        scales = np.linspace(1, 0.85, len(nodes))
        is_fruiting = np.arange(len(nodes)) < fruit_count
        if fruit_count and isinstance(inflorescence, StalkedInflorescence):
            fruits = inflorescence.build_in_season(plant, 0.7, 2, is_fruiting=True)
            model += place(fruits, ends[is_fruiting], directions[is_fruiting])
        flowers = inflorescence.build(plant, 1.0)
        is_open = ~is_fruiting
        return model + place(flowers, ends[is_open], directions[is_open], scale=scales[is_open])
