"""Vein paths on the right half of a flat blade."""

import numpy as np
from numpy.typing import NDArray

from florula_content.drawings.engine.blade_shape import BladeRows, BladeShape
from florula_content.drawings.engine.curves import count_samples, interpolate_path, sample_bezier
from florula_content.drawings.engine.model import Array, stack_points
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, cross

VEIN_SAMPLE_COUNT = 7
NETWORK_SEED = 3
NETWORK_CELLS_PER_WIDTH = 17
NETWORK_JITTER = 0.24
SIDE_VEIN_POSITIONS = (0.3, 0.5, 0.7)
SIDE_VEIN_ANGLE = 34.0
MAX_BASAL_VEIN_POSITION = 0.62


def trace_lateral_veins(
    shape: BladeShape, half: Array, rows: BladeRows
) -> list[tuple[Array, float]]:
    """Return batches of vein paths with their relative weight. `half` is the blade's grid."""
    margin = half[:, -1]
    if shape.venation == "parallel":
        fractions = np.linspace(0, 1, max(shape.vein_count // 2, 1) + 2)[1:-1, None, None]
        margin = margin[:: max(1, len(margin) // 24)]
        heights = np.maximum(margin[:, 1], margin[:, 1] * fractions[..., 0] ** 2)
        return [(stack_points(margin[:, 0] * fractions[..., 0], heights), 0.9)]
    if shape.venation == "fan":
        tips = (
            interpolate_path(margin, np.linspace(0.5, 0.92, max(shape.vein_count // 2, 1))) * 0.88
        )
        return [
            (
                sample_bezier(
                    ORIGIN,
                    tips * (0.3, 0.55, 0),
                    tips,
                    count=count_samples(float(margin[:, 1].max()), 16, 2, VEIN_SAMPLE_COUNT),
                ),
                1.0,
            )
        ]
    phases = np.arange(np.ceil(rows.vein_phase[0] + 0.2), rows.vein_phase[-1] - 0.2)
    fractions = np.interp(phases, rows.vein_phase, np.linspace(0, 1, len(half)))
    indices = np.round(fractions * (len(half) - 1)).astype(int)
    starts, ends = half[indices, 0], half[indices, -1]
    middles = (half[indices, (half.shape[1] - 1) // 2] + half[indices, half.shape[1] // 2]) / 2
    if shape.venation == "palmate" and not shape.palmate_spread:
        is_basal = (fractions < MAX_BASAL_VEIN_POSITION)[:, None]
        starts = np.where(is_basal, 0, starts)
        middles = np.where(is_basal, ends * (0.56, 0.45, 0), middles)
    controls = (starts + ends) / 2 if shape.lobe_count else 2 * middles - (starts + ends) / 2
    count = count_samples(float(margin[:, 0].max()), 12, 2, VEIN_SAMPLE_COUNT + 3)
    paths = sample_bezier(starts, controls, controls + (ends - controls) * 0.8, count=count)
    if not shape.palmate_spread:
        return [(paths, 1.0)]
    return [(paths, 1.2), (_trace_side_veins(np.concatenate([ends, margin[-1:]]), shape), 0.7)]


def _trace_side_veins(lobe_tips: Array, shape: BladeShape) -> Array:
    positions = np.array(SIDE_VEIN_POSITIONS)[:, None, None]
    sector = np.radians(shape.palmate_spread) / max(shape.lobe_count, 3)
    along = lobe_tips * np.minimum(positions * sector * 1.3, (1 - positions) * 0.5)
    across = cross(along, FRONT) * np.tan(np.radians(SIDE_VEIN_ANGLE)) * (1 - shape.lobe_depth / 2)
    starts = lobe_tips * positions
    sides = [np.stack([starts, starts + along + across * side], axis=-2) for side in (-1, 1)]
    return np.concatenate(sides).reshape(-1, 2, 3)


def trace_vein_network(margin: Array, width: float) -> Array:
    """Return the segments of a jittered honeycomb inside the blade with right half `margin`."""
    cell = width / NETWORK_CELLS_PER_WIDTH
    x = np.arange(-width / 2, width / 2, cell)
    y = np.arange(margin[:, 1].min(), margin[:, 1].max(), cell * 1.3)[:, None]
    has_rung = (np.arange(len(x)) + np.arange(len(y))[:, None]) % 2 == 0
    nodes = stack_points(x, y + np.where(has_rung, 0.2, -0.2) * cell)
    jitter = np.random.default_rng(NETWORK_SEED).normal(0, NETWORK_JITTER * cell, nodes.shape)
    nodes[..., :2] += jitter[..., :2]
    inside = _find_inside(
        nodes, np.vstack([ORIGIN, margin[:: max(1, len(margin) // 80)], margin[-1]])
    )
    rails = np.stack([nodes[:, :-1], nodes[:, 1:]], axis=2)[inside[:, :-1] & inside[:, 1:]]
    rungs = np.stack([nodes[:-1], nodes[1:]], axis=2)[inside[:-1] & inside[1:] & has_rung[:-1]]
    return np.concatenate([rails, rungs])


def _find_inside(points: Array, margin: Array) -> NDArray[np.bool_]:
    """Apply the even-odd rule with rays that leave the midrib."""
    x, y = np.abs(points[..., :1]), points[..., 1:2]
    (x0, y0), (x1, y1) = margin[:-1, :2].T, margin[1:, :2].T
    crossing_x = x0 + (y - y0) * ((x1 - x0) / (y1 - y0 + 1e-9))
    return np.asarray((((y0 > y) != (y1 > y)) & (x < crossing_x)).sum(axis=-1) % 2 == 1)
