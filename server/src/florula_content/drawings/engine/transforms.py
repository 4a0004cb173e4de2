"""Rigid placement, instancing and bending of models."""

from collections.abc import Callable
from dataclasses import replace

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.model import Array, Model, Surface, as_array, stack_points

ORIGIN = np.zeros(3)
UP = np.array([0.0, 1.0, 0.0])
FRONT = np.array([0.0, 0.0, 1.0])
GOLDEN_ANGLE = 137.508
EPSILON = 1e-9
# Keeps the frame defined when `facing` is parallel to `direction`.
FACING_PERTURBATION = np.array([1e-5, 2e-4, -1e-3])


def normalize(vectors: ArrayLike) -> Array:
    values = as_array(vectors)
    return as_array(values / (np.sqrt((values * values).sum(axis=-1, keepdims=True)) + EPSILON))


def cross(a: Array, b: Array) -> Array:
    """Return the cross product; several times faster than `np.cross` on small arrays."""
    ax, ay, az, bx, by, bz = a[..., 0], a[..., 1], a[..., 2], b[..., 0], b[..., 1], b[..., 2]
    return stack_points(ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx)


def compute_directions(azimuth: ArrayLike, inclination: ArrayLike) -> Array:
    """Return unit vectors `inclination` degrees from +y. Azimuth 0 is +x and 90 is +z."""
    turn, tilt = np.radians(as_array(azimuth)), np.radians(as_array(inclination))
    return stack_points(np.cos(turn) * np.sin(tilt), np.cos(tilt), np.sin(turn) * np.sin(tilt))


def place(
    model: Model,
    position: ArrayLike = ORIGIN,
    direction: ArrayLike = UP,
    facing: ArrayLike = FRONT,
    scale: ArrayLike = 1.0,
) -> Model:
    """Move the origin to `position`, turn +y to `direction` and +z towards `facing`.

    Arguments with a leading axis of length k produce k instances at little extra cost.
    """
    y_axis = normalize(direction)
    x_axis = normalize(cross(y_axis, as_array(facing) + FACING_PERTURBATION))
    axes = np.stack(np.broadcast_arrays(x_axis, y_axis, cross(x_axis, y_axis)), axis=-2)
    matrices = axes.reshape(-1, 3, 3) * as_array(scale).reshape(-1, 1, 1)
    offsets = as_array(position).reshape(-1, 1, 3)
    if not len(matrices) or not len(offsets):
        return []
    count = max(len(matrices), len(offsets))

    def transform(points: Array) -> Array:
        return (points.reshape(-1, 3) @ matrices + offsets).reshape(-1, *points.shape[1:])

    return [
        replace(
            batch,
            colors=_repeat_colors(batch.colors, count),
            back_colors=None
            if batch.back_colors is None
            else _repeat_colors(batch.back_colors, count),
        )
        if count > 1 and isinstance(batch, Surface)
        else batch
        for batch in map_points(model, transform)
    ]


def _repeat_colors(colors: Array, count: int) -> Array:
    is_per_instance = colors.ndim == 4 and len(colors) > 1
    return np.tile(colors, (count, 1, 1, 1)) if is_per_instance else colors


def place_whorl(
    model: Model,
    count: int,
    inclination: ArrayLike,
    height: float = 0.0,
    radius: float = 0.0,
    phase: float = 90.0,
    scale: ArrayLike = 1.0,
) -> Model:
    """Place `count` instances around the y axis with their +z sides facing the axis."""
    azimuths = phase + np.arange(count) * 360 / max(count, 1)
    positions = compute_directions(azimuths, 90) * radius + UP * height
    directions = compute_directions(azimuths, inclination)
    facing = compute_directions(azimuths, as_array(inclination) - 90)
    return place(model, positions, directions, facing, scale)


def map_points(model: Model, transform: Callable[[Array], Array]) -> Model:
    """Apply `transform` to all points and anchors."""
    return [
        replace(
            batch,
            points=transform(batch.points),
            anchors=None if batch.anchors is None else transform(batch.anchors),
        )
        for batch in model
    ]


def stretch(model: Model, x: float = 1.0, y: float = 1.0, z: float = 1.0) -> Model:
    """Scale by a positive factor per axis."""
    return map_points(model, lambda points: points * (x, y, z))


def tilt(model: Model, degrees: float) -> Model:
    """Rotate about the x axis so that the top leans towards the viewer."""
    return place(
        model,
        direction=compute_directions(90, degrees),
        facing=compute_directions(90, degrees + 90),
    )


def warp(
    model: Model,
    length: float,
    *,
    bend: float = 0.0,
    fold: float = 0.0,
    cup: float = 0.0,
    twist: float = 0.0,
    sway: float = 0.0,
) -> Model:
    """Deform a model that extends `length` along +y.

    `bend` arches it towards -z, `sway` towards +x and `twist` turns it about its axis, each in
    degrees at the tip. `fold` (V section) and `cup` (U section) raise the sides towards +z.
    """

    def transform(points: Array) -> Array:
        x, y, z = points[..., 0], points[..., 1], points[..., 2]
        z = z + fold * np.abs(x) + cup * x * x / length
        if twist:
            angle = np.radians(twist) * y / length
            x, z = x * np.cos(angle) - z * np.sin(angle), x * np.sin(angle) + z * np.cos(angle)
        if sway:
            y, x = _curve_axis(y, x, -length / np.radians(sway))
        if bend:
            y, z = _curve_axis(y, z, length / np.radians(bend))
        return stack_points(x, y, z)

    return map_points(model, transform)


def _curve_axis(along: Array, across: Array, radius: float) -> tuple[Array, Array]:
    angle = along / radius
    return (radius + across) * np.sin(angle), (radius + across) * np.cos(angle) - radius
