"""Hairs, bristles and dots scattered over existing surfaces."""

from dataclasses import replace

import numpy as np

from florula_content.drawings.engine.colors import Color, parse_color
from florula_content.drawings.engine.model import Array, Model, Strokes, Surface, stack_points
from florula_content.drawings.engine.transforms import cross, normalize, place

HAIR_COLOR = "#7d8468"
HAIR_OPACITY = 0.55
GLAND_SIZE = 2.0


def sample_surface(
    surface: Surface, count: int, random: np.random.Generator
) -> tuple[Array, Array, Array]:
    """Return `count` random points with their normals and row directions."""
    grid = surface.points
    instance, row, column = (
        random.integers(0, limit, count)
        for limit in (len(grid), grid.shape[1] - 1, grid.shape[2] - 1)
    )
    corner = grid[instance, row, column]
    along, across = (
        grid[instance, row + 1, column] - corner,
        grid[instance, row, column + 1] - corner,
    )
    points = corner + along * random.random((count, 1)) + across * random.random((count, 1))
    return points, normalize(cross(across, along)), normalize(along)


def build_hairs(
    model: Model,
    count: int,
    length: float,
    random: np.random.Generator,
    *,
    lean: float = 0.2,
    color: Color = HAIR_COLOR,
    opacity: float = HAIR_OPACITY,
    gland_color: Color | None = None,
    gland_size: float = GLAND_SIZE,
) -> Model:
    """Build `count` hairs on the first surface of `model`. `lean` tilts them towards its tip."""
    surface = next((batch for batch in model if isinstance(batch, Surface)), None)
    if surface is None or count < 1:
        return []
    roots, normals, tangents = sample_surface(surface, count, random)
    directions = normalize(normals + tangents * lean + random.normal(0, 0.22, (count, 3)))
    tips = roots + directions * length * random.uniform(0.6, 1.2, (count, 1))
    hairs = Strokes(np.stack([roots, tips], axis=1), parse_color(color), opacity=opacity)
    if gland_color is None:
        return [hairs]
    glands = np.stack([tips, tips + directions * gland_size], axis=1)
    return [hairs, replace(hairs, points=glands, color=parse_color(gland_color), width=gland_size)]


def build_margin_hairs(
    model: Model,
    count: int,
    length: float,
    random: np.random.Generator,
    *,
    color: Color = HAIR_COLOR,
    opacity: float = HAIR_OPACITY,
) -> Model:
    """Build `count` cilia along the margin of the blade that is first in `model`."""
    grid = model[0].points
    instance, row = random.integers(0, len(grid), count), random.integers(1, grid.shape[1], count)
    start, end = grid[instance, row - 1, -1], grid[instance, row, -1]
    roots = start + (end - start) * random.random((count, 1))
    outward = normalize(end - grid[instance, row, 0]) + random.normal(0, 0.25, (count, 3))
    tips = roots + outward * length * random.uniform(0.6, 1.2, (count, 1))
    return [Strokes(np.stack([roots, tips], axis=1), parse_color(color), opacity=opacity)]


def build_spots(
    model: Model, count: int, radius: float, color: Color, random: np.random.Generator
) -> Model:
    """Build `count` round marks on the first surface of `model`, away from its last column."""
    surface = next(batch for batch in model if isinstance(batch, Surface))
    inner = replace(surface, points=surface.points[:, :, : max(2, surface.points.shape[2] - 1)])
    centres, normals, tangents = sample_surface(inner, count, random)
    angles = np.linspace(0, np.pi, 6)[:, None]
    disc = stack_points(np.sin(angles) * (-1, 1), -np.cos(angles))[None] * radius
    spot: Model = [Surface(disc, parse_color(color), outline="none", ink=0.0)]
    return place(spot, centres, tangents, normals, random.uniform(0.5, 1.2, count))
