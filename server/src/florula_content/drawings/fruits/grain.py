"""The grain of a grass, bare and inside its lemma."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.hairs import HAIR_COLOR
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.flowers.spikelet import get_spikelet
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits


class Grain(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("ripe_inflorescence", "sessile_fruit", "seed")

    type: str = "grain"
    color: HexColor = "#c1955a"
    chaff_color: HexColor = "#d2b676"  # of the ripe glumes and lemmas
    width_ratio: float = Field(default=0.36, gt=0, le=1)
    hilum_length: float = Field(default=0, ge=0, le=0.9)  # of the grain; 0 is a dot
    has_hairy_apex: bool = False
    is_panicle_contracted: bool = False  # the branches close up after flowering

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "grain")

    def ripen_plant(self, plant: DrawingRecord) -> DrawingRecord:
        """Return a copy of `plant` whose culm and spikelets have the colour of the chaff."""
        return plant.model_copy(
            update={
                "stem": plant.stem.model_copy(update={"color": self.chaff_color}),
                "tints": dict.fromkeys(plant.traits.get_values("flower_color"), self.chaff_color),
                "flower": get_spikelet(plant).model_copy(update={"base_color": self.chaff_color}),
            }
        )

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        ripe_plant = self.ripen_plant(plant)
        return get_spikelet(ripe_plant).build_floret(ripe_plant, size)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        model = build_ellipsoid(size, size * self.width_ratio, self.color, gloss=0.25)
        hilum_color = deepen_color(self.color, 0.8)
        if self.hilum_length:
            model += build_lines(
                stack_points(0, [size * 0.06, size * (0.06 + self.hilum_length)]),
                hilum_color,
                size / 60,
            )
        else:
            model += place(build_disc(size / 28, hilum_color, ink=0), UP * size * 0.13)
        if self.has_hairy_apex:
            offsets = np.linspace(-1, 1, 11)
            roots = stack_points(offsets * self.width_ratio * 0.22, 1 - 0.05 * offsets**2) * size
            model += build_lines(trace_arcs(roots, offsets * 32, size * 0.11, 0, 2), HAIR_COLOR)
        return stack_layers(model)
