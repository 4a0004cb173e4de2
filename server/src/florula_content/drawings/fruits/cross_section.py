"""Transverse sections of fruits."""

import numpy as np

from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.model import Model, Surface, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import compute_directions, place
from florula_content.drawings.fruits.seeds import build_seed
from florula_content.drawings.organs import SeedForm
from florula_content.drawings.palette import SEED_COLOR


def build_cross_section(
    size: float,
    chamber_count: int,
    wall_color: Color,
    flesh_color: Color,
    seed_color: Color = SEED_COLOR,
    seeds_per_chamber: int = 1,
    seed_form: SeedForm = "ovoid",
) -> Model:
    """Build a cut through a round fruit with its seeds, seen from +z."""
    angles = np.linspace(0, -2 * np.pi, 41)
    ring = stack_points(np.cos(angles), np.sin(angles)) * size / 2
    radii = np.linspace(0.01, 1, 4)[:, None, None]
    flesh = mix_colors(flesh_color, wall_color, radii[..., 0] ** 3 * 0.3)
    model: Model = [
        Surface((ring * radii)[None], parse_color(wall_color), outline="rim"),
        Surface((ring * radii * 0.9)[None], flesh, outline="rim", ink=0.4),
    ]
    turns = np.arange(chamber_count) * 360 / chamber_count
    if chamber_count == seeds_per_chamber == 1:
        return stack_layers(
            model + place(build_seed(size * 0.52, seed_color, 0.8), (-size * 0.03, -size * 0.26, 0))
        )
    walls = (
        compute_directions(0, turns + 180 / chamber_count)[:, None]
        * np.array([0, size * 0.45])[:, None]
    )
    if chamber_count > 1:
        model += build_lines(walls, deepen_color(wall_color, 0.2), max(1, size / 90), 0.7)
    offsets = (
        (np.arange(seeds_per_chamber) - (seeds_per_chamber - 1) / 2)
        * (260 if chamber_count > 1 else 360)
        / chamber_count
        / seeds_per_chamber
    )
    directions = compute_directions(0, (turns[:, None] + offsets).ravel())
    length = size * min(0.26, 1.9 / len(directions))
    seed = build_seed(length, seed_color, form=seed_form)
    return stack_layers(model + place(seed, directions * size * 0.37, -directions))
