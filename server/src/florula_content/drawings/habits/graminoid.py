"""Grasses, sedges and rushes: a tuft or a creeping base with flowering culms."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors
from florula_content.drawings.engine.curves import compute_tangents, interpolate_path, sample_spline
from florula_content.drawings.engine.hairs import HAIR_COLOR, build_hairs
from florula_content.drawings.engine.model import Array, Model, as_array, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place
from florula_content.drawings.habits.roots import build_root_fibers
from florula_content.drawings.leaves.grass_blade import GrassBlade, is_graminoid
from florula_content.drawings.organs import Defaults, DrawingRecord, Habit
from florula_content.drawings.palette import STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits

# Heading, share of the height and inflorescence scale of each culm.
CULM_POSES: tuple[tuple[float, float, float], ...] = (
    (1, 1.0, 1.0),
    (-13, 0.74, 0.78),
    (14, 0.62, 0.7),
    (-6, 0.88, 0.85),
    (7, 0.84, 0.85),
    (-20, 0.56, 0.7),
    (21, 0.47, 0.65),
)
MAX_TUFT_REACH = 235
RHIZOME_COLOR = "#cdb98c"
DEAD_LEAF_COLOR = "#cdb682"


class GraminoidHabit(Habit):
    """Lengths are layout units and angles degrees."""

    insets: ClassVar[tuple[str, ...]] = ("flower_detail", "leaf_sheath")

    type: str = "graminoid"
    height: float = Field(default=780, ge=300, le=900)
    culm_count: int = Field(default=2, ge=1, le=len(CULM_POSES))
    culm_spread: float = Field(default=1.0, ge=0, le=3)
    culm_arch: float = Field(default=5, ge=0, le=120)
    is_geniculate: bool = False
    basal_leaf_count: int = Field(default=16, ge=0, le=120)
    basal_leaf_length: float = Field(default=330, gt=0, le=850)
    basal_spread: float = Field(default=26, ge=0, le=90)
    leaf_arch: float = Field(default=70, ge=0, le=200)
    is_curled: bool = False
    dead_leaf_count: int = Field(default=2, ge=0, le=40)
    culm_leaf_count: int = Field(default=3, ge=0, le=10)
    culm_leaf_length: float = Field(default=210, gt=0, le=500)
    culm_leaf_angle: float = Field(default=26, ge=0, le=100)
    culm_leaf_range: tuple[float, float] = (0.25, 0.75)
    sheath_color: HexColor = "#b9a673"
    base_width: float = Field(default=14, ge=0, le=90)
    has_bulbous_base: bool = False
    has_hairy_nodes: bool = False
    has_inflated_sheaths: bool = False
    has_chambered_pith: bool = False
    has_hollow_culm: bool = False  # of a sedge or rush
    culm_angularity: float = Field(default=0.6, ge=0, le=1)  # 1 is sharply triangular
    node_color: HexColor | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return is_graminoid(traits)

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults: Defaults = {
            "is_geniculate": traits.is_typically("growth_form", "ascending", "creeping")
        }
        if not traits.is_typically("growth_form", "tuft", "cushion"):
            defaults |= {"basal_leaf_count": 7, "base_width": 6, "dead_leaf_count": 1}
        if not traits.is_typically("plant_group", "grass"):
            defaults |= {"culm_leaf_count": 1, "culm_leaf_range": (0.22, 0.5)}
        if traits.is_typically("blade_form", "bristle"):
            defaults |= {
                "basal_leaf_count": 60,
                "leaf_arch": 28,
                "basal_leaf_length": 280,
                "culm_leaf_count": 1,
                "culm_leaf_length": 110,
                "dead_leaf_count": 8,
                "base_width": 22,
                "culm_count": 3,
            }
        if traits.is_typically("blade_form", "reduced"):
            defaults |= {
                "basal_leaf_count": 14,
                "leaf_arch": 4,
                "basal_spread": 15,
                "basal_leaf_length": 640,
                "culm_leaf_count": 0,
                "culm_count": 3,
                "base_width": 26,
                "dead_leaf_count": 0,
            }
        return defaults

    @override
    def build(self, plant: DrawingRecord) -> Model:
        model = self.build_base(plant)
        for index in range(self.culm_count):
            model += self._build_culm(plant, index)
        return model

    def get_node_color(self, plant: DrawingRecord) -> Color:
        return self.node_color or deepen_color(plant.stem_color * (1, 0.92, 0.85), 0.3)

    def build_base(self, plant: DrawingRecord) -> Model:
        """Build the basal leaves, sheaths, roots and runners."""
        random = plant.create_random("tuft")
        blade = get_grass_blade(plant)
        model = blade.build_blades(
            plant, self._trace_basal_leaves(self.basal_leaf_count, 1, random)
        )
        model += blade.build_blades(
            plant,
            self._trace_basal_leaves(self.dead_leaf_count, 0.55, random),
            0.75,
            DEAD_LEAF_COLOR,
        )
        offsets = np.linspace(-1, 1, 3 + int(self.base_width / 4))
        sheath = build_lens(
            62,
            26 if self.has_bulbous_base else 10,
            deepen_color(self.sheath_color, 0.2),
            mix_colors(self.sheath_color, blade.color, 0.3),
            widest_at=0.25,
        )
        model += place(
            sheath,
            stack_points(offsets * self.base_width, -4, 40),
            compute_directions(0, offsets * self.basal_spread * 0.7),
            scale=random.uniform(0.7, 1.2, len(offsets)),
        )
        model += build_root_fibers(
            stack_points(np.linspace(-1, 1, 11) * self.base_width, 0), 58, 60, random, 0.9
        )
        if plant.traits.is_typically("runners", "below_ground", "above_ground"):
            model += self._build_runner(plant, random)
        return model

    def _trace_basal_leaves(self, count: int, vigor: float, random: np.random.Generator) -> Array:
        offsets = np.linspace(-1, 1, count) + random.normal(0, 0.08, count)
        lengths = self.basal_leaf_length * vigor * random.uniform(0.6, 1.05, count)
        turns = (
            np.sign(offsets)
            * self.leaf_arch
            * vigor
            * random.uniform(0.15, 1.2, count)
            * (0.4 + 0.6 * np.abs(offsets))
        )
        if self.is_curled:
            turns = self.leaf_arch * random.uniform(-1, 1.5, count)
        starts = stack_points(offsets * self.base_width, 0, random.uniform(-60, 20, count))
        paths = trace_arcs(starts, offsets * self.basal_spread / vigor**0.6, lengths, turns, 11)
        reach = np.abs(paths[..., 0]).max(axis=1, initial=1)
        return as_array(paths * np.minimum(1, MAX_TUFT_REACH / reach)[:, None, None])

    def _build_runner(self, plant: DrawingRecord, random: np.random.Generator) -> Model:
        is_buried = plant.traits.is_typically("runners", "below_ground")
        depth = -26 if is_buried else 10
        path = sample_spline(
            [(0, 0, 0), (45, depth, 0), (105, depth + 4, 0), (155, depth, 0), (178, 8, 0)], 16
        )
        blade = get_grass_blade(plant)
        model = build_tube(
            path, 3.2 if is_buried else 2.2, RHIZOME_COLOR if is_buried else plant.stem_color
        )
        model += build_root_fibers(path[3:14:3].repeat(2, axis=0), 36, 40, random, 0.8)
        starts = (path[-1:] if is_buried else path[[7, 11, 15]]).repeat(3, axis=0)
        headings = np.resize([-16, 4, 22], len(starts))
        return model + blade.build_blades(
            plant,
            trace_arcs(starts, headings, random.uniform(70, 140, len(starts)), headings * 1.5),
            0.75,
        )

    def _build_culm(self, plant: DrawingRecord, index: int) -> Model:
        random = plant.create_random("culm", index)
        heading, share, scale = CULM_POSES[index]
        heading *= self.culm_spread * (1 if plant.inflorescence.length < 300 else 0.85)
        side = 1 if heading >= 0 else -1
        length = max(self.height * share - plant.inflorescence.length * scale, 90)
        start = stack_points(
            np.clip(heading / 14, -1, 1) * self.base_width * 0.7, 0, 25 - 6 * index
        )
        path = trace_arcs(
            start,
            heading - (self.culm_arch * 0.22 if index == 0 else 0),
            length,
            side * self.culm_arch,
            15,
        )[0]
        if self.is_geniculate:
            path[:, 0] += (
                side * np.interp(path[:, 1], (0, 40, 130), (0, 48, 72)) * (1 if index else 0.4)
            )
        radius = plant.stem.radius * 0.62
        model = build_tube(path, (radius * 1.2, radius * 0.7), plant.stem_color)
        if self.has_inflated_sheaths and not self.culm_leaf_count:
            sheath = build_lens(75, radius * 5, plant.stem_color, STRAW_COLOR, widest_at=0.75)
            model += place(sheath, path[9] + FRONT * 5, path[11] - path[9])
        head = place(
            plant.inflorescence.build(plant, scale, index), path[-1], compute_tangents(path)[-1]
        )
        return model + head + self._build_culm_leaves(plant, path, index, random)

    def _build_culm_leaves(
        self, plant: DrawingRecord, path: Array, index: int, random: np.random.Generator
    ) -> Model:
        count = max(self.culm_leaf_count - bool(index), min(self.culm_leaf_count, 1))
        if not count:
            return []
        fractions = np.linspace(*self.culm_leaf_range, count)
        sides = alternate_signs(count) * (-1 if index % 2 else 1)
        lengths = self.culm_leaf_length * np.linspace(1.1, 0.75, count) * CULM_POSES[index][2]
        paths = trace_arcs(
            interpolate_path(path, fractions),
            get_headings(path, fractions) + sides * self.culm_leaf_angle,
            lengths,
            sides * self.leaf_arch * random.uniform(0.3, 1.1, count),
        )
        model = get_grass_blade(plant).build_blades(plant, paths)
        if not plant.traits.is_typically("plant_group", "grass"):
            return model
        radius = plant.stem.radius * 0.62
        spans = (
            interpolate_path(
                path,
                fractions[:, None]
                - np.linspace(0.7 * float(np.ptp(fractions) or 0.25) / max(count - 1, 1), 0, 4),
            )
            + FRONT * 3
        )
        sheaths = build_tube(spans, radius * 1.45, get_grass_blade(plant).color)
        node = build_lens(7, radius * 3.2, self.get_node_color(plant), bluntness=1)
        if self.has_hairy_nodes:
            node += build_lines(
                trace_arcs(UP * 3, np.arange(0, 360, 18), 12, 0, 2), HAIR_COLOR, opacity=0.7
            )
        if plant.traits.is_typically("sheath_hairs", "hairy"):
            sheaths += build_hairs(sheaths, 70 * count, 5, random)
        return model + sheaths + place(node, spans[:, 0] + FRONT * 5)


def get_graminoid_habit(plant: DrawingRecord) -> GraminoidHabit:
    return plant.habit if isinstance(plant.habit, GraminoidHabit) else GraminoidHabit()


def get_grass_blade(plant: DrawingRecord) -> GrassBlade:
    return plant.leaf if isinstance(plant.leaf, GrassBlade) else GrassBlade()
