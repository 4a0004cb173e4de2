"""The grain of a grass inside its lemma."""

from typing import ClassVar

from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import UP
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR, get_spikelet
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR
from florula_content.drawings.traits import Traits

GRAIN_COLOR = "#c1955a"


class Grain(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("ripe_inflorescence", "sessile_fruit", "seed")

    type: str = "grain"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "grain")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        spikelet = get_spikelet(plant)
        width = size * min(spikelet.width_ratio, 0.5) * 0.8
        lemma = build_ellipsoid(
            size, width, STRAW_COLOR, taper=0.35, tip_color=MEMBRANE_COLOR, rib_count=10
        )
        awn = trace_arcs(
            UP * size * 0.97,
            0,
            size * min(spikelet.awn_length, 1.6),
            50 if plant.traits.has_any("awn", "bent") else 8,
        )
        rachilla = build_tube(
            stack_points([0, width * 0.3], [0, size * 0.24], width), size / 55, STRAW_COLOR
        )
        return (
            lemma
            + rachilla
            + (build_tube(awn, (size / 90, 0.3), SEED_COLOR) if spikelet.awn_length else [])
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        width = size * min(get_spikelet(plant).width_ratio, 0.5)
        furrow = build_lines(stack_points(0, [size * 0.1, size * 0.9]), SEED_COLOR, size / 70)
        return stack_layers(build_ellipsoid(size, width, GRAIN_COLOR, gloss=0.25) + furrow)
