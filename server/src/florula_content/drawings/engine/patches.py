"""Flat shapes with few triangles, for parts that occur in large numbers."""

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.colors import Color, mix_colors, parse_color
from florula_content.drawings.engine.curves import compute_tangents, count_samples
from florula_content.drawings.engine.model import (
    Array,
    Model,
    Surface,
    as_array,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    ORIGIN,
    compute_directions,
    cross,
    normalize,
)


def build_lens(
    length: float,
    width: float,
    color: Color,
    tip_color: Color | None = None,
    *,
    widest_at: float = 0.42,
    bluntness: float = 0.0,
    edge_color: Color | None = None,
    ink: float = 0.8,
) -> Model:
    """Build a convex scale along +y. `bluntness` from 0 to 1 rounds its ends."""
    t = (1 - np.cos(np.linspace(0, np.pi, count_samples(length**0.7, 1.7, 4, 30))))[:, None] / 2
    ramp = np.where(t < widest_at, t / widest_at, (1 - t) / (1 - widest_at))
    half_widths = np.sin(ramp.clip(0, 1) * np.pi / 2) ** (1 - 0.55 * bluntness) * width / 2 + 0.02
    across = np.linspace(-1, 1, 2 if width < 7 else 3 if width < 22 else 7)
    grid = stack_points(half_widths * across, t * length, half_widths * (1 - across**2) * 0.45)
    colors = mix_colors(
        color, color if tip_color is None else tip_color, (t - 0.15) * 1.4 + 0 * across
    )
    if edge_color is not None:
        colors = mix_colors(
            colors, edge_color, np.abs(across) ** 2 * (0.5 if len(across) == 2 else 1)
        )
    return stack_layers([Surface(grid[None], colors, ink=ink)], (0, length / 2, 0))


def build_disc(
    radii: ArrayLike, color: Color, center_color: Color | None = None, ink: float = 0.8
) -> Model:
    """Build a disc around the origin. `radii` is one radius, or one per step around the rim."""
    rim = np.atleast_1d(as_array(radii))
    if len(rim) == 1:
        rim = rim.repeat(count_samples(float(rim[0]) ** 0.6, 0.28, 6, 36))
    rim = np.append(rim, rim[0])
    ring = compute_directions(0, np.linspace(0, 360, len(rim))) * rim[:, None]
    colors = np.stack(
        [parse_color(color if center_color is None else center_color), parse_color(color)]
    )
    return stack_layers(
        [Surface(np.stack([ring * 0.001, ring])[None], colors[:, None], outline="rim", ink=ink)],
        ORIGIN,
    )


def build_ribbons(paths: Array, widths: ArrayLike, colors: Array, ink: float = 0.8) -> Model:
    """Build keeled strips along `paths` (n, samples, 3) that face the viewer.

    `widths` is a profile from base to tip. `colors` broadcasts to (n, samples, 3, 3).
    """
    profile = np.atleast_1d(as_array(widths))
    half_widths = (
        np.interp(np.linspace(0, 1, paths.shape[1]), np.linspace(0, 1, len(profile)), profile)[
            :, None, None
        ]
        / 2
    )
    sideways = normalize(cross(compute_tangents(paths), FRONT))[:, :, None]
    across = np.array([-1.0, 0.0, 1.0])[:, None]
    grid = paths[:, :, None] + (sideways * across + FRONT * np.abs(across) * 0.5) * half_widths
    return [
        Surface(grid, colors, anchors=paths.mean(axis=1), ink=ink, rib_step=int(profile.max() > 6))
    ]
