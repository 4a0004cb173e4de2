"""The geometry that organs produce and the rasteriser consumes.

Coordinates: x points right, y up and z towards the viewer. A model is a list of batches, so
models combine with `+`. Each batch holds `n` instances with the same topology.
"""

from dataclasses import dataclass, replace
from typing import Literal

import numpy as np
from numpy.typing import ArrayLike, NDArray

Array = NDArray[np.float64]
IndexArray = NDArray[np.intp]

# Inked grid boundaries. "margin" is the last column and "rim" the last row.
Outline = Literal["all", "margin", "rim", "none"]


@dataclass(frozen=True)
class Surface:
    """Shaded quad grids. The front faces +z when columns run along +x and rows along +y."""

    points: Array  # (n, rows, columns, 3)
    colors: Array  # broadcasts to points
    back_colors: Array | None = None
    anchors: Array | None = None  # (n, 3) depth sort keys; None sorts each quad separately
    outline: Outline = "all"
    ink: float = 1.0  # opacity of outlines and silhouettes
    gloss: float = 0.0
    is_closed: bool = False  # back faces are culled
    is_merged: bool = False  # instances with one anchor share a union outline
    is_grouped: bool = False  # instances with one anchor sort by depth, not by list order
    rib_step: int = 0  # inks every rib_step-th grid column faintly


@dataclass(frozen=True)
class Strokes:
    """Polylines whose width is in pixels at any scale."""

    points: Array  # (n, samples, 3)
    color: Array  # (3,)
    width: float = 1.0
    opacity: float = 1.0
    anchors: Array | None = None  # (n, 3) depth sort keys; None sorts each segment separately
    is_grouped: bool = False


Model = list[Surface | Strokes]


def as_array(values: ArrayLike) -> Array:
    return np.asarray(values, dtype=np.float64)


def stack_points(x: ArrayLike, y: ArrayLike, z: ArrayLike = 0.0) -> Array:
    """Broadcast coordinate arrays and stack them along a new last axis."""
    points = np.empty((*np.broadcast(x, y, z).shape, 3))
    points[..., 0], points[..., 1], points[..., 2] = x, y, z
    return points


def collect_points(model: Model) -> Array:
    return np.concatenate([batch.points.reshape(-1, 3) for batch in model])


def stack_layers(model: Model, anchor: ArrayLike | None = None) -> Model:
    """Paint `model` in list order, at the depth of `anchor` (default: its centroid)."""
    point = collect_points(model).mean(axis=0) if anchor is None else as_array(anchor)
    return [replace(batch, anchors=np.tile(point, (len(batch.points), 1))) for batch in model]


def merge_outlines(model: Model) -> Model:
    """Paint `model` in list order with one outline around the union of its surfaces."""
    return [
        replace(batch, is_merged=True) if isinstance(batch, Surface) else batch
        for batch in stack_layers(model)
    ]


def group_by_depth(model: Model, anchor: ArrayLike) -> Model:
    """Paint `model` as one unit at the depth of `anchor`, sorted by depth within itself.

    A group is painted over the other batches that have the same anchor.
    """
    return [replace(batch, is_grouped=True) for batch in stack_layers(model, anchor)]
