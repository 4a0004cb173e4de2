"""Underground organs."""

import numpy as np

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Array, Model, stack_points
from florula_content.drawings.engine.solids import (
    build_body,
    build_lines,
    build_tube,
)
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR
from florula_content.drawings.habits.tubers import build_tuber
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import ROOT_COLOR

ROOT_LENGTH = 88
BULB_PROFILE = ((0, 0.06), (0.1, 0.32), (0.35, 0.42), (0.65, 0.27), (0.85, 0.12), (1.05, 0.08))
BULB_COLOR = "#dcc49a"


def build_root_fibers(
    origins: Array, length: float, spread: float, random: np.random.Generator, radius: float = 1.15
) -> Model:
    """Build one wavy, branched root below each of `origins`, up to `spread` degrees aside."""
    count = len(origins)
    headings = random.permutation(np.linspace(-spread, spread, count))[:, None] * np.linspace(
        1, 0.35, 9
    )
    steps = compute_directions(0, 180 + headings + random.normal(0, 15, (count, 9)))
    steps *= length / 9 * random.uniform(0.55, 1.1, (count, 1, 1))
    paths = origins[:, None] + steps.cumsum(axis=1) - steps[:, :1]
    forks = paths[:, [3, 5]].reshape(-1, 1, 3)
    branch_steps = compute_directions(
        0, 180 + random.normal(0, 45, (len(forks), 1)) + random.normal(0, 20, (len(forks), 4))
    )
    branches = forks + (branch_steps.cumsum(axis=1) - branch_steps[:, :1]) * length / 14
    return build_lines(branches, deepen_color(ROOT_COLOR, 0.5), opacity=0.7) + build_tube(
        paths, (radius, 0.1), ROOT_COLOR
    )


def build_roots(plant: DrawingRecord) -> Model:
    """Build the organ named by the underground_organ trait below the origin."""
    random = plant.create_random("roots")
    organ = plant.traits.get_typical("underground_organ", "fibrous")
    radius = plant.stem.radius
    if organ == "taproot":
        path = sample_bezier(
            UP * 3,
            (random.normal(0, 7), -35, 0),
            (random.normal(0, 12), -60, 0),
            (random.normal(0, 10), -ROOT_LENGTH * 1.15, 0),
        )
        root = build_tube(path, np.array([1.3, 1.8, 1.3, 0.7, 0.1]) * radius, ROOT_COLOR)
        return build_root_fibers(path[2:8] - FRONT * 9, ROOT_LENGTH * 0.55, 80, random, 0.9) + root
    if organ == "rhizome":
        side = random.choice([-1, 1])
        path = sample_bezier(
            UP * 4, (0, -20, 0), (side * 35, -16, 0), (side * 85, -28, 0), count=16
        )
        rings = (
            radius
            * (1.75 + 0.2 * (np.arange(16) % 2))
            * np.interp(np.arange(16), (0, 2, 13, 15), (0.7, 1, 1, 0.5))
        )
        return build_root_fibers(
            path[2:14] - FRONT * 9, ROOT_LENGTH * 0.7, 35, random
        ) + build_tube(path, rings, deepen_color(ROOT_COLOR, 0.15))
    if organ in ("bulb", "tuber"):
        origins = stack_points(np.linspace(-8, 8, 9), -50, -20)
        fibers = build_root_fibers(origins, ROOT_LENGTH * 0.55, 60, random, 0.9)
        if organ == "tuber":
            has_fibers = plant.stem.tuber_form in ("round", "corm", "spindle")
            return (fibers if has_fibers else []) + build_tuber(plant)
        bulb = build_body(BULB_PROFILE, 62, BULB_COLOR, tip_color=FILAMENT_COLOR, rib_count=12)
        return fibers + place(bulb, -UP * 54)
    return build_root_fibers(
        stack_points(np.linspace(-radius, radius, 12), 2), ROOT_LENGTH, 65, random
    )
