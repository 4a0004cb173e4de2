"""The veins, hairs and awns of the glumes and lemmas of grasses."""

from dataclasses import replace

import numpy as np

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.curves import count_samples, resample_path
from florula_content.drawings.engine.hairs import HAIR_COLOR, build_hairs
from florula_content.drawings.engine.model import Array, Model, stack_points
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import compute_directions
from florula_content.drawings.fruits.seed_catkin import SEED_HAIR_COLOR

KNEE_ANGLE = 42


def build_bract_veins(bract: Model, count: int, color: Color) -> Model:
    """Build `count` veins that converge at the ends of the upright lens `bract`."""
    offsets = np.linspace(-1, 1, count + 2)[1:-1]
    veins = bract[0].points[0, :, -1] * stack_points(offsets, 1)[:, None]
    return build_lines(veins, deepen_color(color, 0.7), opacity=0.55)


def build_bract_hairs(
    bract: Model, count: int, length: float, random: np.random.Generator
) -> Model:
    """Build hairs on the lens `bract`, leaving out its ends, where the rows are dense."""
    grid = bract[0].points
    end_row_count = max(1, grid.shape[1] // 5)
    middle = replace(bract[0], points=grid[:, end_row_count:-end_row_count])
    return build_hairs([middle], count, length, random, lean=0.8, opacity=0.7)


def build_keel_cilia(bract: Model, side: float, length: float) -> Model:
    """Build stiff hairs on the right (`side` 1) or left (-1) edge of the upright lens `bract`."""
    roots = resample_path(bract[0].points[0, :, -1], 26)[5:-2] * (side, 1, 1)
    return build_lines(trace_arcs(roots, side * 62, length, 0, 2), HAIR_COLOR, opacity=0.95)


def build_callus_hairs(length: float, color: Color) -> Model:
    count = int(length / 10) + 2
    offsets = np.linspace(-1, 1, count)
    lengths = length * np.resize([1, 0.75, 0.9], count)
    return build_lines(
        trace_arcs(
            (0, 0, 0), offsets * 42, lengths, -offsets * 34, count_samples(length, 20, 2, 5)
        ),
        color,
    )


def trace_bent_awns(starts: Array, headings: Array, length: float) -> Array:
    knees = starts + compute_directions(0, headings) * length * 0.48
    bends = np.where(headings < 0, -KNEE_ANGLE, KNEE_ANGLE)
    ends = knees + compute_directions(0, headings + bends) * length * 0.52
    return np.stack([starts, knees, ends], axis=1)


def build_feathery_awn(start: Array, length: float, color: Color, width: float) -> Model:
    shaft = trace_arcs(start, 0, length, 105, 60)[0]
    headings = get_headings(shaft, np.linspace(0.2, 1, 96)) + alternate_signs(96) * 30
    barbs = trace_arcs(shaft[12:].repeat(2, axis=0), headings, length / 17, 0, 2)
    return build_lines(shaft[::3], color, width) + build_lines(barbs, SEED_HAIR_COLOR, 1.2)
