"""A slender capsule that splits into four curling valves and releases plumed seeds."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import ORIGIN, UP, compute_directions, place
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, HexColor

MIN_SIZE_FOR_VALVES = 170
SEED_PLUME_COLOR = "#a9a596"


class PlumedCapsule(Fruit):
    type: str = "plumed_capsule"
    size_ratio: float = Field(default=1.5, gt=0, le=8)
    color: HexColor = "#a8856c"

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        if size < MIN_SIZE_FOR_VALVES:
            return build_tube(
                trace_arcs(ORIGIN, 0, size, 10, 6),
                np.array([0.5, 1, 1, 0.6]) * size / 42,
                self.color,
            )
        base = build_tube(
            stack_points(0, np.linspace(0, size * 0.45, 5)),
            (size / 90, size / 46),
            self.color,
            rib_count=4,
        )
        valves = trace_arcs(UP * size * 0.44, [-7, -2, 3, 8], size * 0.6, [-120, -45, 55, 130], 16)
        random = plant.create_random("plumed seeds")
        positions = stack_points(random.normal(0, 0.05, 9), np.linspace(0.58, 0.95, 9)) * size
        seeds = place(
            self._build_seed(size * 0.16, 9),
            positions,
            compute_directions(0, random.normal(0, 35, 9)),
        )
        return base + build_tube(valves, (size / 110, size / 220), self.color) + seeds

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return self._build_seed(size, 36)

    def _build_seed(self, size: float, hair_count: int) -> Model:
        angles = np.linspace(-1, 1, hair_count)
        hairs = trace_arcs(UP * size * 0.2, angles * 24, size * 0.8, angles * 35, 6)
        return build_ellipsoid(size * 0.22, size * 0.08, SEED_COLOR, taper=-0.2) + build_lines(
            hairs, SEED_PLUME_COLOR, 1, 0.8
        )
