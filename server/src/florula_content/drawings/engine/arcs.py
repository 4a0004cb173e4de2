"""Plane arcs for grass blades, fronds, twigs and panicle branches."""

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.curves import compute_tangents, interpolate_path
from florula_content.drawings.engine.model import Array, as_array
from florula_content.drawings.engine.transforms import compute_directions


def trace_arcs(
    starts: ArrayLike, headings: ArrayLike, lengths: ArrayLike, turns: ArrayLike, count: int = 10
) -> Array:
    """Return paths (n, count, 3) in the plane of the page.

    `headings` are degrees from +y towards +x. A path bends by `turns` degrees, most near its tip.
    """
    heading, length, turn = np.broadcast_arrays(
        *(np.atleast_1d(as_array(values))[:, None] for values in (headings, lengths, turns))
    )
    steps = compute_directions(0, heading + turn * np.linspace(0, 1, count) ** 1.6)
    steps *= length[..., None] / (count - 1)
    return as_array(as_array(starts).reshape(-1, 1, 3) + steps.cumsum(axis=1) - steps[:, :1])


def compute_headings(vectors: Array) -> Array:
    """Return the angles of `vectors` in the page plane, in degrees from +y towards +x."""
    return as_array(np.degrees(np.arctan2(vectors[..., 0], vectors[..., 1])))


def get_headings(path: Array, fractions: ArrayLike) -> Array:
    """Return the heading of `path` at `fractions`, in degrees from +y towards +x."""
    return compute_headings(interpolate_path(compute_tangents(path), fractions))


def alternate_signs(count: int) -> Array:
    """Return `count` values that alternate between 1 and -1."""
    return as_array(1 - 2 * (np.arange(count) % 2))
