"""The fruiting heads of cotton grasses."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, as_array, stack_layers
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import (
    FRONT,
    ORIGIN,
    UP,
    compute_directions,
    place,
    warp,
)
from florula_content.drawings.flowers.sedge_flower import build_glume
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.fruits.utricle import COTTON_COLOR, COTTON_SHADOW_COLOR
from florula_content.drawings.habits.graminoid import get_grass_blade
from florula_content.drawings.organs import DrawingRecord, Inflorescence
from florula_content.drawings.traits import Traits

HAIR_TUFT_COUNT = 46


class CottonHeads(Inflorescence):
    type: str = "cotton_heads"
    length: float = Field(default=110, gt=0)
    head_count: int = Field(default=1, ge=1, le=12)
    head_size: float = Field(default=90, gt=0)
    spread: float = Field(default=60, ge=10, le=170)  # of the hairs, in degrees

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("sedge_spikes", "cotton")

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        random = plant.create_random("cotton", variant)
        head = self._build_head(plant, self.head_size * scale, random)
        if self.head_count == 1:
            return head
        offsets = np.linspace(-1, 1, self.head_count) + 0.12
        stalks = trace_arcs(
            ORIGIN,
            offsets * 38,
            self.length * scale * random.uniform(0.6, 1.25, self.head_count),
            np.sign(offsets) * 125 * np.abs(offsets) ** 0.4,
        )
        bracts = get_grass_blade(plant).build_blades(
            plant, trace_arcs(ORIGIN, [-8, 14], as_array([1, 0.6]) * self.length * scale, 0), 0.7
        )
        return (
            bracts
            + build_lines(stalks, deepen_color(plant.stem_color, 0.4), 1.4)
            + place(
                head,
                stalks[:, -1] + FRONT * random.uniform(5, 20, (self.head_count, 1)),
                stalks[:, -1] - stalks[:, -2],
            )
        )

    def _build_head(self, plant: DrawingRecord, size: float, random: np.random.Generator) -> Model:
        count = HAIR_TUFT_COUNT if self.head_count == 1 else HAIR_TUFT_COUNT // 3
        headings = random.permutation(np.linspace(-self.spread, self.spread, count))
        lift = max(0.08, (self.spread - 60) / 230)
        tuft = build_lens(
            size * (1 - lift), size * 0.2, MEMBRANE_COLOR, COTTON_COLOR, widest_at=0.62, ink=0.22
        )
        tufts = place(
            warp(tuft, size, sway=14),
            UP * size * lift,
            compute_directions(0, headings),
            scale=np.linspace(1, 0.7, count),
        )
        hairs = trace_arcs(
            UP * size * lift, headings + 3, size * (1.08 - lift), random.normal(8, 14, count), 5
        )[:, 2:]
        glumes = place(
            build_glume(plant, size * 0.26), direction=compute_directions(0, [-32, 32, 0])
        )
        return stack_layers(build_lines(hairs, COTTON_SHADOW_COLOR, opacity=0.8) + tufts + glumes)
