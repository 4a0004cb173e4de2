"""Inflorescences of sedges: spikes of one or both sexes with their bracts."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import interpolate_path
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    ORIGIN,
    compute_directions,
    place,
    warp,
)
from florula_content.drawings.flowers.sedge_flower import build_glume, get_glume_color
from florula_content.drawings.habits.graminoid import get_grass_blade
from florula_content.drawings.organs import Defaults, DrawingRecord, Inflorescence
from florula_content.drawings.palette import STRAW_COLOR
from florula_content.drawings.traits import Traits

# Length, width and flowers per spike.
FEMALE_SPIKE_FORMS = {
    "globose": (34, 30, 24),
    "short_cylindrical": (62, 22, 34),
    "long_cylindrical": (125, 20, 80),
    "loose": (88, 19, 16),
}
# Limits the triangles of a spike: larger utricles are built at a smaller size and scaled up.
MAX_MESH_AREA = 100_000


def _build_sedge_spike(
    plant: DrawingRecord,
    length: float,
    width: float,
    count: int,
    angle: float,
    glume_ratio: float,
    *,
    has_utricles: bool,
) -> Model:
    """Build a spike of `count` flowers that diverge by up to `angle` degrees."""
    size = min(width * (0.8 if has_utricles else 1.2), length * 0.6)
    levels = np.linspace(1, 0, count)
    is_dense = count > 20
    across = (
        np.cos(np.radians(np.arange(count) * GOLDEN_ANGLE))
        if is_dense
        else alternate_signs(count) * np.resize([1, 1, 0.3], count)
    )
    is_stellate = angle > 70
    headings = (
        np.sign(across)
        * np.abs(across) ** 0.6
        * angle
        * (1.35 - levels if is_stellate else np.interp(levels, (0, 0.85, 1), (1, 1, 0.3)))
    )
    positions = stack_points(
        across * width * 0.12 * is_dense,
        levels * (length - size * 0.8),
        6 - 3 * np.abs(across) - 4 * levels,
    )
    if not has_utricles:
        flower = build_lens(
            size,
            size * 0.42,
            get_glume_color(plant),
            mix_colors(get_glume_color(plant), STRAW_COLOR, 0.5),
            ink=0.5,
        )
    else:
        mesh_size = min(size, (MAX_MESH_AREA / count) ** 0.5)
        flower = plant.fruit.build(plant, mesh_size)
        if glume_ratio:
            glume = build_glume(plant, mesh_size * glume_ratio)
            flower = stack_layers(flower + place(glume, (0, -mesh_size * 0.12, 0), (0.12, 1, 0)))
        flower = place(flower, scale=size / mesh_size)
    axis = build_tube(
        stack_points(0, np.linspace(0, length - size * 0.7, 6), -width * 0.3),
        np.array([0.04, 0.17, 0.17, 0.17, 0.17, 0.17]) * width if is_dense else max(1, width / 45),
        deepen_color(plant.stem_color, 0.4),
    )
    return axis + place(flower, positions, compute_directions(0, headings))


class SedgeSpikes(Inflorescence):
    """Lateral spikes stand on `spike_range` of the axis, and male spikes at its tip."""

    type: str = "sedge_spikes"
    length: float = Field(default=300, gt=0)
    male_count: int = Field(default=1, ge=0, le=4)
    male_length: float = Field(default=80, gt=0)
    male_width: float = Field(default=11, gt=0)
    spike_count: int = Field(default=3, ge=0, le=40)
    spike_range: tuple[float, float] = (0.0, 0.72)
    spike_length: float = Field(default=62, gt=0)
    spike_width: float = Field(default=22, gt=0)
    spike_angle: float = Field(default=20, ge=0, le=90)
    upper_spike_scale: float = Field(default=0.85, gt=0, le=1.5)
    flower_count: int = Field(default=34, ge=2, le=140)
    flower_angle: float = Field(default=36, ge=5, le=130)
    glume_ratio: float = Field(default=0.75, ge=0, le=1.6)  # of the utricle's length
    has_utricles: bool = True
    peduncle_length: float = Field(default=14, ge=0, le=220)
    droop: float = Field(default=0, ge=0, le=170)
    bract_length: float = Field(default=150, ge=0, le=520)
    bract_angle: float = Field(default=18, ge=0, le=130)
    bract_count: int = Field(default=2, ge=0, le=6)
    nod: float = Field(default=6, ge=0, le=120)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically(
            "sedge_spikes", "single", "uniform", "distinct_sexes", "branched"
        )

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        if not traits.is_typically("sedge_spikes", "distinct_sexes"):
            is_single = traits.is_typically("sedge_spikes", "single")
            return {
                "length": 70 if is_single else 120,
                "male_count": 0,
                "spike_count": 1 if is_single else 6,
                "spike_range": (0, 1),
                "spike_length": 64 if is_single else 36,
                "spike_angle": 32,
                "flower_count": 21,
                "peduncle_length": 0,
                "bract_count": 0,
                "has_utricles": traits.is_typically("fruit_type", "utricle"),
            }
        length, width, count = traits.look_up(
            "female_spike_shape", FEMALE_SPIKE_FORMS, FEMALE_SPIKE_FORMS["loose"]
        )
        defaults: Defaults = {
            "spike_length": length,
            "spike_width": width,
            "flower_count": count,
            "length": 110 + 1.7 * length,
        }
        return defaults | (
            {"droop": 135, "peduncle_length": 90, "nod": 25}
            if traits.is_typically("spike_posture", "drooping")
            else {}
        )

    def build_spike(self, plant: DrawingRecord, scale: float) -> Model:
        return _build_sedge_spike(
            plant,
            self.spike_length * scale,
            self.spike_width * scale,
            self.flower_count,
            self.flower_angle,
            self.glume_ratio,
            has_utricles=self.has_utricles,
        )

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        lean = -1 if variant % 2 else 1
        organ_scale = scale if scale > 1 else scale**0.5
        tip_length = self.male_length if self.male_count else self.spike_length
        axis = trace_arcs(ORIGIN, 0, max(self.length - tip_length, 2) * scale, self.nod * lean)[0]
        model = build_tube(axis, (plant.stem.radius * 0.43 * max(scale, 1), 1), plant.stem_color)
        fractions = np.linspace(*self.spike_range, self.spike_count)
        sides = alternate_signs(self.spike_count) * lean * (fractions < 1) * (self.spike_count > 1)
        starts, headings = interpolate_path(axis, fractions), get_headings(axis, fractions)
        vigor = np.linspace(1, self.upper_spike_scale, self.spike_count)
        peduncles = trace_arcs(
            starts,
            headings + sides * self.spike_angle,
            self.peduncle_length * scale * np.linspace(1, 0.5, self.spike_count) + 1,
            sides * self.droop * 0.88 - headings * np.abs(sides) * self.droop / 150,
        )
        model += build_lines(peduncles, deepen_color(plant.stem_color, 0.4), 1.3 * max(scale, 1))
        spike = self.build_spike(plant, organ_scale)
        for side in np.unique(sides):
            selected = sides == side
            bent = warp(
                spike,
                self.spike_length * organ_scale,
                sway=side * min(self.droop * 0.26, 175 - self.droop),
            )
            model += place(
                bent,
                peduncles[selected, -1] + FRONT * (22 - 12 * fractions[selected, None]),
                (peduncles[:, -1] - peduncles[:, -2])[selected],
                scale=vigor[selected],
            )
        if self.male_count:
            male = _build_sedge_spike(
                plant,
                self.male_length * organ_scale,
                self.male_width * organ_scale,
                30,
                15,
                0,
                has_utricles=False,
            )
            ranks = np.arange(self.male_count)
            levels = 1 - 0.09 * ranks
            model += place(
                male,
                interpolate_path(axis, levels) + FRONT * 6,
                compute_directions(
                    0, get_headings(axis, levels) + alternate_signs(len(ranks)) * 17 * (ranks > 0)
                ),
                scale=np.where(ranks, 0.7, 1),
            )
        count = min(self.bract_count, self.spike_count)
        if count:
            bract_sides = np.where(sides[:count], -sides[:count], 1)
            paths = trace_arcs(
                starts[:count],
                headings[:count] + bract_sides * self.bract_angle,
                self.bract_length * scale * 0.62 ** np.arange(count),
                bract_sides * 16,
            )
            model += get_grass_blade(plant).build_blades(plant, paths, 0.62 * max(scale, 1))
        return model
