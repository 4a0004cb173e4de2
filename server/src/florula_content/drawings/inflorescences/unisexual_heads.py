"""The cylinder of a bulrush and the globular heads of a bur-reed, male above female."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, as_array, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_tube, distribute_on_ellipsoid
from florula_content.drawings.engine.transforms import FRONT, place
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.fruits.utricle import STIGMA_COLOR
from florula_content.drawings.habits.graminoid import get_grass_blade
from florula_content.drawings.organs import DrawingRecord, Inflorescence
from florula_content.drawings.palette import SEED_COLOR

POLLEN_COLOR = "#d9c27a"
FEMALE_SHARE = 0.52


class BulrushSpike(Inflorescence):
    type: str = "bulrush_spike"
    length: float = Field(default=320, gt=0)

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        length = self.length * scale
        random = plant.create_random("bulrush", variant)
        female = build_tube(
            stack_points(0, np.linspace(0, length * FEMALE_SHARE, 22)),
            as_array([0.3, *[1] * 18, 0.4]) * length * 0.065,
            plant.flower_color,
        )
        male = build_tube(
            stack_points(0, np.linspace(length * FEMALE_SHARE, length, 10)),
            as_array([0.8, 1, 0.9, 0.7, 0.1]) * length * 0.03,
            POLLEN_COLOR,
        )
        return (
            female
            + male
            + build_hairs(female, 500, 2, random, color=SEED_COLOR)
            + build_hairs(male, 500, 5 * scale, random, color=STIGMA_COLOR)
        )


class BurHeads(Inflorescence):
    type: str = "bur_heads"
    length: float = Field(default=330, gt=0)

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        starts = stack_points(0, as_array([0, 0, 0.3]) * self.length * scale)
        branches = trace_arcs(
            starts, [0, 48, -45], as_array([1, 0.68, 0.6]) * self.length * scale, [0, -30, 25], 13
        )
        positions, normals = distribute_on_ellipsoid(70, 20 * scale, 20 * scale)
        beak = build_lens(20 * scale, 8 * scale, plant.stem_color, MEMBRANE_COLOR, widest_at=0.3)
        is_near = normals[:, 2] > -0.2
        bur = place(beak, positions[is_near], normals[is_near])
        ball = build_disc(np.tile([9, 7], 9) * scale, MEMBRANE_COLOR, POLLEN_COLOR)
        bracts = get_grass_blade(plant).build_blades(
            plant, trace_arcs(starts[1:], [52, -50], 190 * scale, [10, -12]) - FRONT * 9, 0.7
        )
        females = branches[[0, 1, 1, 2], [6, 3, 7, 5]]
        return (
            bracts
            + build_tube(branches, (2.6, 1.2), plant.stem_color)
            + place(bur, females + FRONT * 14)
            + place(ball, branches[:, 9:].reshape(-1, 3) + FRONT * 6)
        )
