"""The spikelet of a grass: two glumes, and lemmas in two ranks with their awns."""

from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.model import Array, Model, as_array, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens, build_ribbons
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import ORIGIN, UP, compute_directions, place
from florula_content.drawings.flowers.grass_bracts import (
    build_bract_hairs,
    build_bract_veins,
    build_callus_hairs,
    build_feathery_awn,
    build_keel_cilia,
    trace_bent_awns,
)
from florula_content.drawings.organs import Defaults, DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import LEAF_COLORS, HexColor
from florula_content.drawings.traits import Traits

FLORET_COUNTS = {"one": 1, "two_or_three": 3, "four_or_more": 6}
AWN_LENGTHS = {"short": 0.25, "long": 0.9, "bent": 0.75, "feathery": 7.0}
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
LEMMA_WIDEST_AT = 0.42
MIN_SIZE_FOR_LEMMAS = 19
MIN_SIZE_FOR_VEINS = 100


class Spikelet(Flower):
    """Lengths are multiples of the spikelet's length without awns."""

    figures: ClassVar[tuple[str, ...]] = ("flower_detail", "inflorescence", "grass_floret")

    type: str = "spikelet"
    floret_count: int = Field(default=5, ge=1, le=16)
    width_ratio: float = Field(default=0.34, gt=0, le=1.3)
    glume_length: float = Field(default=0.4, gt=0, le=1.2)
    glume_count: int = Field(default=2, ge=0, le=2)
    lower_glume_ratio: float = Field(default=0.88, gt=0, le=1)  # of the upper glume
    glume_widest_at: float = Field(default=0.42, gt=0, lt=1)
    glume_awn_length: float = Field(default=0, ge=0, le=3)
    lemma_length: float | None = Field(default=None, gt=0, le=1)
    lemma_width_ratio: float | None = Field(default=None, gt=0, le=1)  # of `lemma_length`
    lemma_tooth_count: int = Field(default=0, ge=0, le=5)
    vein_count: int = Field(default=1, ge=0, le=9)
    margin_pallor: float = Field(default=0.35, ge=0, le=1)  # 1 is a white, papery margin
    awn_length: float = Field(default=0, ge=0, le=9)  # beyond the tip of the lemma
    awn_origin: float = Field(default=1, ge=0, le=1)  # along the lemma; below 1 on its back
    has_wavy_awns: bool = False
    awn_count: int | None = Field(default=None, ge=1, le=16)  # default: one per floret
    bluntness: float = Field(default=0.1, ge=0, le=1)
    bristle_length: float = Field(default=0, ge=0, le=4)
    callus_hair_length: float = Field(default=0, ge=0, le=2)  # of `lemma_length`
    callus_hair_color: HexColor = "#9c9c8c"
    has_fringed_keels: bool = False
    hairy_bracts: Literal["none", "glumes", "all"] = "none"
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
            "awn_origin": 0.45 if traits.has_any("awn", "bent") else 1,
        }

    def get_tip_color(self, plant: DrawingRecord) -> Array:
        names = plant.traits.get_values("flower_color") or ("green",)
        colors = [plant.tints.get(name, SPIKELET_TINTS.get(name, MEMBRANE_COLOR)) for name in names]
        return mix_colors(colors[0], colors[-1], 0.25)

    def compute_lemma_size(self, floret_count: int) -> tuple[float, float]:
        """Return the length and width of a lemma if `floret_count` florets are drawn."""
        length = self.lemma_length or min(
            0.88, max(2.1 / (floret_count + 1.2) + 0.12, self.width_ratio * 0.55)
        )
        if self.lemma_width_ratio:
            return length, length * self.lemma_width_ratio
        return length, min(self.width_ratio * 0.52, length * 0.55)

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        tip_color, width = self.get_tip_color(plant), size * self.width_ratio
        count = self.floret_count if size > 60 else min(self.floret_count, max(3, int(size / 6)))
        length, lemma_width = as_array(self.compute_lemma_size(count)) * size
        lowest = size * 0.06 * bool(self.glume_count)
        scales = np.linspace(0.75 if count > 4 else 1, 1, count)
        reach = (
            self.glume_length if plant.traits.is_typically("glume_length", "enclosing") else 1.05
        )
        highest = min(size * reach - length * scales[0], lowest + (count - 1) * length * 0.42)
        bases = stack_points(0, np.linspace(max(highest, lowest), lowest, count))
        divergence = np.degrees(np.arcsin(min(0.97, width * 0.5 / length))) * (count > 1)
        headings = alternate_signs(count)[::-1] * divergence * np.linspace(0.45, 1, count)
        awns = self._build_awns(plant, size, bases, headings, length * scales, lemma_width)
        if size < MIN_SIZE_FOR_LEMMAS:
            base_color = mix_colors(self.base_color, tip_color, 0.3)
            model = build_lens(
                size, width, base_color, tip_color, bluntness=self.bluntness, ink=0.55
            )
            model += awns
        else:
            lemma = self._build_lemma(plant, size, length, lemma_width)
            has_rachilla = size > MIN_SIZE_FOR_VEINS and count > 1
            model = build_tube(bases, size / 110, self.base_color) if has_rachilla else []
            model += place(lemma, bases, compute_directions(0, headings), scale=scales)
            model += awns + self._build_glumes(plant, size)
        if self.bristle_length:
            bristles = trace_arcs(ORIGIN, [-18, 16], size * self.bristle_length, 0, 2)
            color = deepen_color(tip_color, 0.6)
            model = build_lines(bristles, color, _compute_awn_width(size), 0.8) + model
        if self.is_viviparous:
            fan = np.array([-14, 4, 20])
            model += build_ribbons(
                trace_arcs(UP * size * 0.6, fan, size * as_array([0.8, 1.3, 0.6]), fan * 3, 5),
                (size / 12, size / 12, 0),
                parse_color(LEAF_COLORS["green"]),
                0.4,
            )
        return stack_layers(model)

    def build_floret(self, plant: DrawingRecord, length: float) -> Model:
        """Build one lemma of `length` with its teeth, hairs and awn."""
        length_ratio, width_ratio = self.compute_lemma_size(self.floret_count)
        size = length / length_ratio
        width = size * width_ratio
        offsets = np.arange(self.lemma_tooth_count) - (self.lemma_tooth_count - 1) / 2
        teeth = place(
            build_lens(length * 0.17, width * 0.16, self.get_tip_color(plant)),
            stack_points(offsets * width * 0.1, length * 0.88),
            compute_directions(0, offsets * 10),
        )
        awn = self._build_awns(plant, size, ORIGIN[None], np.zeros(1), np.full(1, length), width)
        return stack_layers(teeth + self._build_lemma(plant, size, length, width) + awn)

    def _build_bract(
        self,
        plant: DrawingRecord,
        size: float,
        length: float,
        width: float,
        kind: Literal["glumes", "lemmas"],
    ) -> Model:
        """Build a glume or lemma with the detail that suits a spikelet of `size`."""
        tip_color = self.get_tip_color(plant)
        is_detailed = size > MIN_SIZE_FOR_VEINS
        edge_color = mix_colors(tip_color, MEMBRANE_COLOR, self.margin_pallor)
        bract = build_lens(
            length,
            width,
            mix_colors(self.base_color, tip_color, 0.3),
            tip_color,
            widest_at=self.glume_widest_at if kind == "glumes" else LEMMA_WIDEST_AT,
            bluntness=self.bluntness,
            edge_color=edge_color if is_detailed else None,
            ink=0.75,
        )
        if is_detailed:
            bract += build_bract_veins(bract, self.vein_count, self.base_color)
        if is_detailed and self.hairy_bracts in ("all", kind):
            random = plant.create_random("spikelet")
            bract += build_bract_hairs(bract, int(width * 1.5), length / 13, random)
        return bract

    def _build_lemma(self, plant: DrawingRecord, size: float, length: float, width: float) -> Model:
        lemma = self._build_bract(plant, size, length, width, "lemmas")
        if not self.callus_hair_length:
            return lemma
        return lemma + build_callus_hairs(length * self.callus_hair_length, self.callus_hair_color)

    def _build_glumes(self, plant: DrawingRecord, size: float) -> Model:
        is_detailed = size > MIN_SIZE_FOR_VEINS
        length, width = size * self.glume_length, size * self.width_ratio
        angle = np.degrees(np.arcsin(min(0.97, width * 0.46 / length)))
        glume = self._build_bract(plant, size, length, min(width * 0.52, length * 0.55), "glumes")
        if self.glume_awn_length:
            glume += build_lines(
                stack_points(0, [length, length + size * self.glume_awn_length]),
                deepen_color(self.get_tip_color(plant), 0.6),
                _compute_awn_width(size) * 1.4,
            )
        model: Model = []
        for side, scale in ((1, 1.0), (-1, self.lower_glume_ratio))[: self.glume_count]:
            has_cilia = is_detailed and self.has_fringed_keels
            cilia = build_keel_cilia(glume, side, size / 17) if has_cilia else []
            model += place(
                glume + cilia, direction=compute_directions(0, side * angle), scale=scale
            )
        return model

    def _build_awns(
        self,
        plant: DrawingRecord,
        size: float,
        bases: Array,
        headings: Array,
        lemma_lengths: Array,
        lemma_width: float,
    ) -> Model:
        """Build the awns of the lowest lemmas. The arrays list the lemmas top first."""
        if not self.awn_length:
            return []
        count = self.awn_count or len(bases)
        bases, headings, lemma_lengths = bases[-count:], headings[-count:], lemma_lengths[-count:]
        sides = np.where(headings < 0, -1, 1)
        starts = bases + compute_directions(0, headings) * lemma_lengths[:, None] * self.awn_origin
        if self.awn_origin < 1:
            starts += stack_points(sides * lemma_width * 0.45 * np.sin(np.pi * self.awn_origin), 0)
            headings = headings + sides * 8
        length = size * self.awn_length + lemma_lengths[-1] * (1 - self.awn_origin)
        width = _compute_awn_width(size)
        color = deepen_color(self.get_tip_color(plant), 0.75)
        if plant.traits.is_typically("awn", "feathery"):
            return build_feathery_awn(starts[0], length, color, width)
        if plant.traits.has_any("awn", "bent"):
            paths = trace_bent_awns(starts, headings, length)
            return build_lines(paths, deepen_color(color, 0.3), width, 0.85)
        sample_count = 14 if self.has_wavy_awns else 3
        paths = trace_arcs(starts, headings * 0.8, length, headings * 0.4 + sides * 6, sample_count)
        if self.has_wavy_awns:
            paths[..., 0] += np.sin(np.linspace(0, 4 * np.pi, sample_count)) * length / 45
        return build_lines(paths, color, width, 0.75)


def _compute_awn_width(size: float) -> float:
    return min(max(1.0, size / 110), 2.6)


def get_spikelet(plant: DrawingRecord) -> Spikelet:
    return plant.flower if isinstance(plant.flower, Spikelet) else Spikelet()
