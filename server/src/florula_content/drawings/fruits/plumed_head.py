"""A twisted head of achenes whose styles grow into plumes."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.curves import compute_tangents, count_samples
from florula_content.drawings.engine.model import Array, Model, stack_layers
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, cross, place
from florula_content.drawings.fruits.seeds import build_persistent_calyx
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import PISTIL_COLOR, SEED_COLOR, HexColor

PLUME_COUNT = 24


class PlumedHead(Fruit):
    type: str = "plumed_head"
    size_ratio: float = Field(default=0.9, gt=0, le=8)
    color: HexColor = "#b0a58c"

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        random = plant.create_random("plumes")
        headings = np.linspace(-62, 50, PLUME_COUNT)
        paths = trace_arcs(
            UP * size * 0.1,
            headings,
            size * random.uniform(0.7, 1, PLUME_COUNT),
            35 - headings * 0.6,
            count_samples(size, 8, 10, 50),
        )
        achenes = place(
            build_lens(size * 0.2, size * 0.06, PISTIL_COLOR, self.color),
            direction=compute_directions(0, headings[::2]),
        )
        return stack_layers(
            build_persistent_calyx(plant, size * 0.3) + self._build_plumes(paths, size) + achenes
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        path = trace_arcs(UP * size * 0.15, 0, size, 55, 60)
        return stack_layers(
            self._build_plumes(path, size * 1.5)
            + build_lens(size * 0.2, size * 0.07, SEED_COLOR, self.color)
        )

    def _build_plumes(self, paths: Array, size: float) -> Model:
        roots, tangents = paths.reshape(-1, 3), compute_tangents(paths).reshape(-1, 3)
        tips = (
            roots
            + (tangents + cross(tangents, FRONT) * alternate_signs(len(roots))[:, None])
            * size
            * 0.04
        )
        return build_lines(
            np.stack([roots, tips], axis=1), self.color, max(1, size / 300), 0.7
        ) + build_lines(paths, deepen_color(self.color, 0.4), max(1, size / 220))
