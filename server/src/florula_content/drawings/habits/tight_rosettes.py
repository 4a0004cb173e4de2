"""Compact, many-leaved rosettes with offsets and upright flowering shoots."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model, as_array, stack_layers
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    ORIGIN,
    UP,
    compute_directions,
    place,
    tilt,
    warp,
)
from florula_content.drawings.habits.clump import ClumpHabit
from florula_content.drawings.organs import DrawingRecord

COBWEB_COLOR = "#f4f3ec"
ROSETTE_VIEW_TILT = 48
OFFSET_POSITIONS = ((-1.25, -0.1, 0.5), (1.3, 0.05, 0.2), (0.5, -0.65, 1.5), (-0.6, 0.5, -1.5))


def build_tight_rosette(
    plant: DrawingRecord, radius: float, leaf_count: int, spread: float, *, has_cobweb: bool = False
) -> Model:
    """Build a spiral of basal leaves, seen obliquely from above."""
    age = np.linspace(1, 0.08, leaf_count)
    azimuths = np.arange(leaf_count) * GOLDEN_ANGLE
    inclinations = spread * (0.2 + 0.8 * age)
    leaf = warp(plant.basal_leaf.build(plant, radius), radius, bend=-35)
    directions = compute_directions(azimuths, inclinations + 14)
    scales = 0.4 + 0.6 * age**0.7
    model = place(leaf, ORIGIN, directions, compute_directions(azimuths, inclinations - 76), scales)
    if has_cobweb:
        tips = (compute_directions(azimuths, inclinations - 4) * radius * scales[:, None] * 0.95)[
            leaf_count // 3 :
        ]
        threads = np.concatenate(
            [np.stack([tips[:-step], tips[step:]], axis=1) for step in (1, 2, 3, 5)]
        )
        model += stack_layers(build_lines(threads, COBWEB_COLOR, 1.2, 0.85), UP * radius)
    return tilt(model, ROSETTE_VIEW_TILT)


class TightRosettesHabit(ClumpHabit):
    """`basal_leaf_size` is the radius of the main rosette."""

    type: str = "tight_rosettes"
    offset_count: int = Field(default=3, ge=0, le=len(OFFSET_POSITIONS))
    has_cobweb: bool = False

    @override
    def build_basal_leaves(self, plant: DrawingRecord) -> Model:
        radius = self.basal_leaf_size
        rosette = build_tight_rosette(
            plant, radius, self.basal_leaf_count, self.basal_spread, has_cobweb=self.has_cobweb
        )
        positions = as_array([(0, 0, 0.3), *OFFSET_POSITIONS[: self.offset_count]]) * radius
        return place(rosette, positions, scale=(1, 0.72, 0.66, 0.55, 0.6)[: len(positions)])
