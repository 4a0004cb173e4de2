"""The fruiting catkin of willows and poplars, with capsules that release plumed seeds."""

from typing import ClassVar

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import ORIGIN, compute_directions, place
from florula_content.drawings.fruits.seeds import build_seed
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor

SEED_HAIR_COLOR = "#b9b8ac"
CAPSULE_COUNT = 34


class SeedCatkin(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("fruiting_twig", "fruit", "seed")

    type: str = "seed_catkin"
    color: HexColor = "#a3b56c"

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        heights = np.linspace(0.85, 0.08, CAPSULE_COUNT) * size
        sides = np.resize([-1, 0.35, 1, -0.35], CAPSULE_COUNT)
        length = size * 1.25 / CAPSULE_COUNT**0.5
        capsule = build_lens(
            length, length * 0.4, self.color, deepen_color(self.color, -0.25), widest_at=0.28
        )
        directions = compute_directions(0, sides * 52)
        tips = (stack_points(0, heights) + directions * length)[::5].repeat(14, axis=0)
        random = plant.create_random("seed hairs")
        hairs = build_lines(
            trace_arcs(
                tips,
                random.uniform(-140, 140, len(tips)),
                length * 0.6,
                random.normal(0, 60, len(tips)),
                4,
            ),
            SEED_HAIR_COLOR,
            opacity=0.7,
        )
        axis = build_tube(stack_points(0, [0, size * 0.85]), size / 80, self.color)
        return stack_layers(axis + place(capsule, stack_points(0, heights), directions) + hairs)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        random = plant.create_random("seed hairs")
        hairs = trace_arcs(
            ORIGIN,
            np.linspace(-50, 50, 60),
            size * random.uniform(0.7, 1, 60),
            random.normal(0, 25, 60),
        )
        return stack_layers(
            build_lines(hairs, SEED_HAIR_COLOR) + build_seed(size * 0.25, width_ratio=0.4)
        )
