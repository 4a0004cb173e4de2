"""Polylines for stems, stalks and profiles."""

from itertools import pairwise

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.model import Array, as_array
from florula_content.drawings.engine.transforms import normalize


def count_samples(size: float, spacing: float, minimum: int, maximum: int) -> int:
    """Return the sample count for one sample per `spacing` units, within the limits."""
    return min(max(round(size / spacing), minimum), maximum)


def sample_bezier(*control_points: ArrayLike, count: int = 10) -> Array:
    """Sample Bezier curves. Control points of shape (n, 3) give a result of (n, count, 3)."""
    weight = np.linspace(0, 1, count)[:, None]
    points = [as_array(point)[..., None, :] for point in control_points]
    while len(points) > 1:
        points = [a + (b - a) * weight for a, b in pairwise(points)]
    return points[0]


def sample_spline(points: ArrayLike, count: int) -> Array:
    """Sample a Catmull-Rom spline through `points`, which may have any dimension."""
    knots = as_array(points)
    tangents = np.gradient(knots, axis=0)
    position = np.linspace(0, len(knots) - 1, count)
    index = np.minimum(position.astype(int), len(knots) - 2)
    t = (position - index)[:, None]
    return as_array(
        (1 + 2 * t) * (1 - t) ** 2 * knots[index]
        + t * (1 - t) ** 2 * tangents[index]
        + t**2 * (3 - 2 * t) * knots[index + 1]
        + t**2 * (t - 1) * tangents[index + 1]
    )


def interpolate_path(path: Array, fractions: ArrayLike) -> Array:
    """Return the points at `fractions` (0 to 1) of the sample range of `path`."""
    position = np.clip(as_array(fractions), 0, 1) * (len(path) - 1)
    index = np.minimum(position.astype(int), len(path) - 2)
    return as_array(path[index] + (path[index + 1] - path[index]) * (position - index)[..., None])


def compute_tangents(paths: Array) -> Array:
    """Return unit tangents of paths of shape (..., samples, 3)."""
    steps = paths[..., 1:, :] - paths[..., :-1, :]
    tangents = np.zeros(paths.shape)
    tangents[..., 1:, :] += steps
    tangents[..., :-1, :] += steps
    return normalize(tangents)


def measure_path(path: Array) -> Array:
    """Return the cumulative arc length at each sample of `path`."""
    return np.concatenate([[0.0], np.linalg.norm(np.diff(path, axis=0), axis=1).cumsum()])


def resample_path(path: Array, count: int) -> Array:
    """Return `count` points at equal arc length along `path`."""
    distances = measure_path(path)
    targets = np.linspace(0, distances[-1], count)
    return interpolate_path(path, np.interp(targets, distances, np.linspace(0, 1, len(path))))
