"""The spikelet of a grass: two glumes, and lemmas in two ranks with their awns."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Array, Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens, build_ribbons
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import ORIGIN, UP, compute_directions, place
from florula_content.drawings.fruits.seed_catkin import SEED_HAIR_COLOR
from florula_content.drawings.organs import Defaults, DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import LEAF_COLORS, HexColor
from florula_content.drawings.traits import Traits

FLORET_COUNTS = {"one": 1, "two_or_three": 3, "four_or_more": 6}
AWN_LENGTHS = {"short": 0.25, "long": 0.9, "bent": 0.95, "feathery": 7.0}
SPIKELET_GREEN = "#8aa85a"
SPIKELET_TINTS = {
    "green": "#b0be76",
    "purple": "#8d6689",
    "brown": "#a5805e",
    "yellow": "#d6bd5c",
    "pink": "#d3a6b0",
    "blue": "#66739f",
}
MEMBRANE_COLOR = "#eeead2"
MIN_SIZE_FOR_LEMMAS = 19
MIN_SIZE_FOR_ANTHERS = 110
MAX_WIDTH_FOR_ANTHERS = 0.5


class Spikelet(Flower):
    """Lengths are multiples of the spikelet's length without awns."""

    figures: ClassVar[tuple[str, ...]] = ("inflorescence", "flower_detail", "grass_floret")

    type: str = "spikelet"
    floret_count: int = Field(default=5, ge=1, le=16)
    width_ratio: float = Field(default=0.34, gt=0, le=1.3)
    glume_length: float = Field(default=0.4, gt=0, le=1.2)
    glume_count: int = Field(default=2, ge=0, le=2)
    glume_awn_length: float = Field(default=0, ge=0, le=3)
    awn_length: float = Field(default=0, ge=0, le=9)
    awn_count: int | None = Field(default=None, ge=0, le=16)  # default: one per floret
    bluntness: float = Field(default=0.1, ge=0, le=1)
    bristle_length: float = Field(default=0, ge=0, le=4)
    has_callus_hairs: bool = False
    is_hairy: bool = False
    is_viviparous: bool = False
    base_color: HexColor = SPIKELET_GREEN
    stamen_count: int = Field(default=3, ge=1, le=3)
    anther_color: HexColor = "#e3c65a"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "grass")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "floret_count": traits.look_up("spikelet_florets", FLORET_COUNTS, 3),
            "width_ratio": 0.24 if traits.is_typically("spikelet_length", "over_10_mm") else 0.38,
            "glume_length": 0.95 if traits.is_typically("glume_length", "enclosing") else 0.42,
            "awn_length": traits.look_up("awn", AWN_LENGTHS, 0.0),
        }

    def get_tip_color(self, plant: DrawingRecord) -> Array:
        names = plant.traits.get_values("flower_color") or ("green",)
        colors = [plant.tints.get(name, SPIKELET_TINTS.get(name, MEMBRANE_COLOR)) for name in names]
        return mix_colors(colors[0], colors[-1], 0.25)

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        tip_color, width = self.get_tip_color(plant), size * self.width_ratio
        base_color = mix_colors(self.base_color, tip_color, 0.3)
        count = self.floret_count if size > 60 else min(self.floret_count, max(3, int(size / 6)))
        length = size * min(0.88, max(2.1 / (count + 1.2) + 0.12, self.width_ratio * 0.55))
        sides = alternate_signs(count)[::-1] * (count > 1)
        heights = np.linspace(size - length * 0.9, size * 0.06 * bool(self.glume_count), count)
        headings = (
            sides
            * np.degrees(np.arcsin(min(0.97, width * 0.5 / length)))
            * np.linspace(0.45, 1, count)
        )
        tips = stack_points(0, heights) + compute_directions(0, headings) * length
        if size < MIN_SIZE_FOR_LEMMAS:
            model = build_lens(
                size, width, base_color, tip_color, bluntness=self.bluntness, ink=0.55
            )
        else:
            edge_color = mix_colors(tip_color, MEMBRANE_COLOR, 0.6) if size > 60 else None
            lemma_width = min(width * 0.52, length * 0.55)
            lemma = build_lens(
                length,
                lemma_width,
                base_color,
                tip_color,
                bluntness=self.bluntness,
                edge_color=edge_color,
                ink=0.7,
            )
            model = place(lemma, stack_points(0, heights), compute_directions(0, headings))
            model += self._build_glumes(size, base_color, tip_color)
        if self.is_hairy and size > 40:
            model += build_hairs(
                model[-1:], int(size * 0.6), size / 22, plant.create_random("spikelet"), lean=1
            )
        model += self._build_awns(plant, size, tips, headings, tip_color)
        if self.has_callus_hairs and size > MIN_SIZE_FOR_LEMMAS:
            fan = np.linspace(-24, 24, int(size / 9) + 2)
            model = (
                build_lines(
                    trace_arcs(UP * size * 0.1, fan, size * 0.8, -fan * 0.3, 3), SEED_HAIR_COLOR
                )
                + model
            )
        if self.bristle_length:
            bristles = trace_arcs(ORIGIN, [-18, 16], size * self.bristle_length, 0, 2)
            model = (
                build_lines(bristles, deepen_color(tip_color, 0.6), max(1, size / 90), 0.7) + model
            )
        if self.is_viviparous:
            fan = np.array([-14, 4, 20])
            model += build_ribbons(
                trace_arcs(UP * size * 0.6, fan, size * as_array([0.8, 1.3, 0.6]), fan * 3, 5),
                (size / 12, size / 12, 0),
                parse_color(LEAF_COLORS["green"]),
                0.4,
            )
        if size > MIN_SIZE_FOR_ANTHERS and self.width_ratio < MAX_WIDTH_FOR_ANTHERS:
            model += self.build_anthers(size, tips[-1] * (1, 0.8, 1))
        return stack_layers(model)

    def build_anthers(self, size: float, start: Array) -> Model:
        filaments = trace_arcs(
            start,
            np.array([40, 62, 85]),
            size * as_array([0.42, 0.33, 0.26]),
            np.array([125, 105, 85]),
            7,
        )
        filaments = filaments[: self.stamen_count]
        anther = build_lens(size * 0.15, size * 0.04, self.anther_color, bluntness=1)
        return build_lines(filaments, SEED_HAIR_COLOR) + place(
            anther, filaments[:, -1], (0.1, -1, 0)
        )

    def _build_glumes(self, size: float, base_color: Array, tip_color: Array) -> Model:
        if not self.glume_count:
            return []
        length, width = size * self.glume_length, size * self.width_ratio
        angle = np.degrees(np.arcsin(min(0.97, width * 0.46 / length)))
        directions = compute_directions(0, np.array([angle, -angle])[: self.glume_count])
        glume = build_lens(
            length,
            min(width * 0.52, length * 0.55),
            deepen_color(base_color, 0.15),
            tip_color,
            bluntness=self.bluntness,
        )
        if size > 60:
            glume += build_lines(
                stack_points(0, [0, length * 0.95]), deepen_color(self.base_color, 0.7), opacity=0.6
            )
        if self.glume_awn_length:
            glume += build_lines(
                stack_points(0, [length, length + size * self.glume_awn_length]),
                deepen_color(tip_color, 0.6),
                max(1, size / 70),
            )
        return place(glume, direction=directions)

    def _build_awns(
        self, plant: DrawingRecord, size: float, tips: Array, headings: Array, color: Array
    ) -> Model:
        count = min(len(tips), len(tips) if self.awn_count is None else self.awn_count)
        if not self.awn_length or not count:
            return []
        starts, headings, length = tips[-count:], headings[-count:], size * self.awn_length
        width, ink = max(1.0, size / 90), deepen_color(color, 0.75)
        if plant.traits.is_typically("awn", "feathery"):
            shaft = trace_arcs(starts, 0, length, 105, 60)[0]
            barbs = trace_arcs(
                shaft[12:].repeat(2, axis=0),
                get_headings(shaft, np.linspace(0.2, 1, 96)) + alternate_signs(96) * 30,
                length / 17,
                0,
                2,
            )
            return build_lines(shaft[::3], ink, width) + build_lines(barbs, SEED_HAIR_COLOR, 1.2)
        if plant.traits.has_any("awn", "bent"):
            knees = starts * (1, 0.7, 1) + compute_directions(0, headings) * length * 0.5
            ends = (
                knees
                + compute_directions(0, headings + np.where(headings < 0, -42, 42)) * length * 0.65
            )
            return build_lines(
                np.stack([starts * (1, 0.6, 1), knees, ends], axis=1),
                deepen_color(ink, 0.3),
                width,
                0.85,
            )
        return build_lines(
            trace_arcs(starts, headings * 0.8 + (count == 1) * 8, length, headings * 0.4, 3),
            ink,
            width,
            0.75,
        )


def get_spikelet(plant: DrawingRecord) -> Spikelet:
    return plant.flower if isinstance(plant.flower, Spikelet) else Spikelet()
