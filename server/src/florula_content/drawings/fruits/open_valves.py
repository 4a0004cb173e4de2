"""A capsule that has split into spreading, boat-shaped valves, as in violets."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.transforms import compute_directions, place
from florula_content.drawings.fruits.seeds import build_seed, build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR, HexColor

VALVE_HEADINGS = (-8, 112, 232)
SEPAL_HEADINGS = (28, 100, 172, 244, 316)


class OpenValves(Fruit):
    """The valves face the viewer, so that their seeds are visible."""

    type: str = "open_valves"
    color: HexColor = STRAW_COLOR
    seed_color: HexColor = SEED_COLOR
    seeds_per_valve: int = Field(default=7, ge=1, le=12)

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        length = size * 0.7
        valve = build_lens(
            length,
            length * 0.4,
            deepen_color(self.color, -0.3),
            widest_at=0.48,
            bluntness=0.3,
            edge_color=deepen_color(self.color, 0.3),
        )
        positions = stack_points(
            alternate_signs(self.seeds_per_valve) * 0.055,
            np.linspace(0.2, 0.66, self.seeds_per_valve),
        )
        valve += place(build_seed(length * 0.14, self.seed_color), positions * length)
        sepal = build_lens(length * 0.45, length * 0.15, plant.stem_color)
        return stack_layers(
            place(sepal, direction=compute_directions(0, SEPAL_HEADINGS))
            + place(valve, direction=compute_directions(0, VALVE_HEADINGS))
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, self.seed_color)
