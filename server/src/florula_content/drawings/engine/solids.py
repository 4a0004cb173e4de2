"""Tubes, surfaces of revolution and lines."""

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.colors import Color, deepen_color, parse_color
from florula_content.drawings.engine.curves import compute_tangents, count_samples, sample_spline
from florula_content.drawings.engine.model import (
    Array,
    Model,
    Strokes,
    Surface,
    as_array,
    stack_points,
)
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    cross,
    normalize,
    place,
)

# Thinner tubes are drawn as lines, because their outlines would cover the fill.
MIN_TUBE_RADIUS = 0.95
THIN_TUBE_TONE = 0.4


def build_lines(paths: ArrayLike, color: Color, width: float = 1.0, opacity: float = 1.0) -> Model:
    """Build polylines from `paths` of shape (samples, 3) or (n, samples, 3)."""
    points = as_array(paths)
    if not points.size:
        return []
    return [Strokes(points.reshape(-1, *points.shape[-2:]), parse_color(color), width, opacity)]


def build_tube(
    paths: ArrayLike,
    radius: ArrayLike,
    color: Color,
    *,
    rib_count: int = 0,
    gloss: float = 0.0,
    ink: float = 0.85,
) -> Model:
    """Build tubes along `paths` of shape (samples, 3) or (n, samples, 3).

    `radius` is a number or a profile that is spread evenly from base to tip. `color` is one
    colour or one per sample.
    """
    points = as_array(paths)
    if not points.size:
        return []
    points = points.reshape(-1, *points.shape[-2:])
    profile = np.atleast_1d(as_array(radius))
    colors = parse_color(color).reshape(-1, 3)
    if profile.max() < MIN_TUBE_RADIUS:
        line_color = deepen_color(colors.mean(axis=0), THIN_TUBE_TONE)
        return build_lines(points, line_color, max(1.0, 2.2 * float(profile.mean())))
    radii = np.interp(np.linspace(0, 1, points.shape[1]), np.linspace(0, 1, len(profile)), profile)
    tangents = compute_tangents(points)
    reference = np.eye(3)[np.abs(tangents).max(axis=1).argmin(axis=1)][:, None]
    normals = normalize(cross(tangents, reference))[:, :, None]
    binormals = cross(normals, tangents[:, :, None])
    side_count, rib_step = _count_sides(count_samples(profile.max() ** 0.7, 0.45, 4, 20), rib_count)
    angles = np.linspace(0, 2 * np.pi, side_count + 1)[:, None] + 0.4
    rings = (normals * np.cos(angles) - binormals * np.sin(angles)) * radii[:, None, None]
    return [
        Surface(
            points[:, :, None] + rings,
            colors[:, None],
            outline="rim",
            ink=ink,
            gloss=gloss,
            is_closed=True,
            rib_step=rib_step,
        )
    ]


def _count_sides(side_count: int, rib_count: int) -> tuple[int, int]:
    """Return a side count that is a multiple of `rib_count`, and the sides per rib."""
    if not rib_count:
        return side_count, 0
    rib_step = max(1, round(side_count / rib_count))
    return rib_step * rib_count, rib_step


def revolve_profile(heights: Array, radii: Array, side_count: int) -> Array:
    """Return a grid (rows, side_count + 1, 3) around the y axis with its front outside.

    `heights` and `radii` have shape (rows, 1) or (rows, side_count + 1). The seam is at -z.
    """
    angles = np.linspace(-np.pi, np.pi, side_count + 1)
    return stack_points(radii * np.sin(angles), heights, radii * np.cos(angles))


def build_body(
    profile: ArrayLike,
    size: float,
    color: Color,
    *,
    tip_color: Color | None = None,
    rib_count: int = 0,
    groove_depth: float = 0.0,
    gloss: float = 0.0,
    is_open: bool = False,
) -> Model:
    """Build a solid of revolution from (height, radius) pairs in multiples of `size`.

    `groove_depth` indents the ribs. An open body shows its inside and may contain other parts.
    """
    curve = sample_spline(profile, count_samples(size**0.7, 1.7, 5, 26)) * size
    heights, radii = curve[:, :1], np.maximum(curve[:, 1:], 0.01)
    side_count, rib_step = _count_sides(count_samples(radii.max() ** 0.7, 0.55, 5, 40), rib_count)
    if groove_depth:
        bulges = np.abs(np.sin(np.linspace(0, np.pi * rib_count, side_count + 1)))
        radii = radii * (1 - groove_depth * (1 - bulges))
    base, tip = parse_color(color), parse_color(color if tip_color is None else tip_color)
    colors = base + (tip - base) * np.linspace(0, 1, len(curve))[:, None, None]
    return [
        Surface(
            revolve_profile(heights, radii, side_count)[None],
            colors,
            back_colors=deepen_color(colors, 0.5) if is_open else None,
            outline="rim",
            gloss=gloss,
            is_closed=not is_open,
            rib_step=rib_step,
        )
    ]


def build_ellipsoid(
    length: float,
    width: float,
    color: Color,
    *,
    taper: float = 0.0,
    tip_color: Color | None = None,
    rib_count: int = 0,
    groove_depth: float = 0.0,
    gloss: float = 0.0,
) -> Model:
    """Build an ellipsoid from the origin along +y. A positive `taper` narrows the tip."""
    angles = np.linspace(0, np.pi, 13)
    radii = np.sin(angles) * (1 + taper * np.cos(angles)) * width / length / 2
    return build_body(
        np.column_stack([(1 - np.cos(angles)) / 2, radii]),
        length,
        color,
        tip_color=tip_color,
        rib_count=rib_count,
        groove_depth=groove_depth,
        gloss=gloss,
    )


def distribute_on_ellipsoid(
    count: int, width: float, length: float, inclinations: tuple[float, float] = (0, 180)
) -> tuple[Array, Array]:
    """Return golden-angle positions and normals on an ellipsoid centred at the origin."""
    cosines = np.cos(np.radians(inclinations))
    heights = cosines[0] + (cosines[1] - cosines[0]) * (np.arange(count) + 0.5) / count
    spokes = compute_directions(np.arange(count) * GOLDEN_ANGLE, np.degrees(np.arccos(heights)))
    radii = np.array([width, length, width]) / 2
    return spokes * radii, normalize(spokes / radii)


def place_scales(model: Model, positions: Array, normals: Array, lift: float = 0.3) -> Model:
    """Imbricate instances of `model` with +z outwards; `lift` raises their tips."""
    tangents = normalize(UP - normals * normals[:, 1:2])
    return place(model, positions, tangents + normals * lift, normals)
