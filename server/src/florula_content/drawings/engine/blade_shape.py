"""The outline of a blade, as rows that run from the midrib to the margin."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from florula_content.drawings.engine.curves import (
    count_samples,
    interpolate_path,
    measure_path,
    resample_path,
)
from florula_content.drawings.engine.model import Array, as_array, stack_points

Margin = Literal[
    "entire", "serrate", "double_serrate", "toothed", "crenate", "wavy", "spiny", "rolled"
]
Venation = Literal["pinnate", "palmate", "parallel", "midrib_only", "fan", "none"]

DENSE_SAMPLE_COUNT = 90
MIN_TOOTH_SPACING = 5.5
SHOULDER_POSITION = 0.5
SHOULDER_HALF_WIDTH = 0.25
SMOOTH_MARGINS = ("entire", "rolled", "wavy")


@dataclass(frozen=True)
class BladeShape:
    """Proportions of a leaf, petal or bract, in multiples of its length."""

    width_ratio: float = 0.4
    widest_at: float = 0.45
    base_exponent: float = 0.9  # 0.5 is round, 1 wedge-shaped and 2 clawed
    apex_exponent: float = 0.95  # 0.5 is round, 1 pointed and 1.6 long-pointed
    angularity: float = 0.0  # 1 gives straight sides
    base_lobe: float = 0.0  # backward extent of a heart- or arrow-shaped base
    base_width: float = 0.0  # share of the full width that remains at the base
    notch: float = 0.0
    asymmetry: float = 0.0
    margin: Margin = "entire"
    tooth_count: int = 14  # per side
    tooth_depth: float = 0.022
    tooth_start: float = 0.05  # share of the margin below the first tooth
    lobe_count: int = 0  # per side; in total for a palmate blade
    lobe_depth: float = 0.5
    lobe_exponent: float = 0.7  # 0.5 is round, 1.5 pointed and 2.5 long-pointed
    lobe_gap: float = 0.0  # share of the lobe spacing that the sinus takes
    lobe_skew: float = 0.0  # steepens the basal side of each lobe, up to 0.9
    lobe_shoulder: float = 0.0  # height of a side lobe on each flank, per lobe height
    lobe_start: float = 0.0  # share of the margin below the first lobe
    terminal_lobe: float = 0.0  # share of the margin that belongs to an undivided end lobe
    palmate_spread: float = 0.0  # degrees from apex to basal margin; 0 for a blade with a midrib
    venation: Venation = "pinnate"
    traced_outline: tuple[tuple[float, float], ...] = ()  # replaces the outline and lobe fields
    traced_vein_tips: tuple[int, ...] = ()  # indices into traced_outline
    vein_count: int = 6
    vein_angle: float = 48.0  # degrees from the midrib; lobes and teeth follow it


@dataclass(frozen=True)
class BladeRows:
    """The right half of a blade of length 1, from base to apex."""

    origins: Array  # (rows, 3) on the midrib
    spans: Array  # (rows, 3) from the origin to the unlobed outline
    lobe_reach: Array  # share of each span inside the lobes
    tooth_cut: Array  # share of each span that the teeth remove
    tooth_limit: Array  # upper bound of tooth_cut
    vein_phase: Array  # an integer on each lateral vein


def compute_rows(shape: BladeShape, length: float) -> BladeRows:
    """Sample `shape` finely enough for a blade of `length` pixels."""
    if shape.traced_outline:
        return _compute_traced_rows(shape, length)
    outline = _trace_palmate_outline(shape) if shape.palmate_spread else _trace_outline(shape)
    perimeter = float(measure_path(outline)[-1]) * length
    tooth_count = _count_visible_teeth(shape, perimeter)
    lobe_count = shape.lobe_count / 2 if shape.palmate_spread else shape.lobe_count
    step_count = count_samples(perimeter**0.7, 2.1, 3, 48)
    if lobe_count:
        step_count = max(
            step_count,
            round(
                lobe_count
                * 2
                * count_samples(perimeter / lobe_count, 4.5 if shape.lobe_gap else 8, 1, 12)
            ),
        )
    if shape.lobe_shoulder:
        step_count = round(lobe_count * 24)
    if tooth_count:
        per_tooth = 2 * count_samples(
            perimeter / tooth_count, 9, 1, 4 if shape.margin == "crenate" else 2
        )
        step_count = tooth_count * max(per_tooth, 2 * round(step_count / tooth_count / 2))

    position = _distribute_rows(shape, step_count, has_teeth=bool(tooth_count))
    margin = interpolate_path(resample_path(outline, DENSE_SAMPLE_COUNT), position)
    return _span_rows(shape, margin, position, tooth_count, *_compute_lobes(shape, position))


def _count_visible_teeth(shape: BladeShape, perimeter: float) -> int:
    count = min(shape.tooth_count, int(perimeter / MIN_TOOTH_SPACING))
    return 0 if shape.margin in SMOOTH_MARGINS or count < 3 else count


def _compute_traced_rows(shape: BladeShape, length: float) -> BladeRows:
    """Return a row at every point of the traced outline, and four rows per tooth."""
    outline = stack_points(*as_array(shape.traced_outline).T)
    distances = measure_path(outline)
    knots = distances / distances[-1]
    tooth_count = _count_visible_teeth(shape, float(distances[-1]) * length)
    position = np.unique(np.append(knots, np.linspace(0, 1, 4 * tooth_count + 1)).round(3))
    margin = interpolate_path(outline, np.interp(position, knots, np.linspace(0, 1, len(knots))))
    tips = np.concatenate([[0], knots[list(shape.traced_vein_tips)], [1]])
    vein_phase = np.interp(position, tips, np.arange(len(tips)))
    return _span_rows(shape, margin, position, tooth_count, np.ones_like(position), vein_phase)


def _span_rows(
    shape: BladeShape,
    margin: Array,
    position: Array,
    tooth_count: int,
    lobe_reach: Array,
    vein_phase: Array,
) -> BladeRows:
    origins = np.zeros_like(margin)
    if not shape.palmate_spread:
        heights = margin[:, 1] - margin[:, 0] / np.tan(np.radians(shape.vein_angle))
        if shape.traced_outline:
            heights = np.maximum(heights, _find_outward_intercepts(margin))
        origins[:, 1] = np.clip(np.maximum.accumulate(heights), 0, margin[-1, 1])
    spans = margin - origins
    span_lengths = np.hypot(spans[:, 0], spans[:, 1]) + 1e-6
    limit = np.minimum(shape.tooth_depth / span_lengths, 0.45 * lobe_reach) * bool(tooth_count)
    limit *= lobe_reach * np.clip((position - shape.tooth_start) * 9, 0, 1)
    cut = limit * (1 - _compute_tooth_heights(shape.margin, position * tooth_count))
    return BladeRows(origins, spans, lobe_reach, cut, limit, vein_phase)


def _find_outward_intercepts(margin: Array) -> Array:
    """Return where each outward edge meets the midrib; a row from below that would fold over."""
    steps = np.diff(margin, axis=0, append=margin[-1:])
    intercepts = margin[:, 1] - margin[:, 0] * steps[:, 1] / np.maximum(steps[:, 0], 1e-6)
    return as_array(np.where((steps[:, 0] > 0) & (steps[:, 1] > 0), intercepts + 0.005, 0))


def _distribute_rows(shape: BladeShape, step_count: int, *, has_teeth: bool) -> Array:
    """Return row positions along the margin. A coarse lobed blade gets a row at every sinus."""
    if has_teeth or shape.palmate_spread or not shape.lobe_count:
        return np.linspace(0, 1, step_count + 1)
    end = _get_last_sinus(shape)
    lobed_count = 2 * shape.lobe_count * max(1, round(step_count / shape.lobe_count / 2.6))
    base_count = int(np.ceil(shape.lobe_start * step_count / 2))
    apex_count = max(2, round((1 - end) * step_count))
    return np.concatenate(
        [
            np.linspace(0, shape.lobe_start, base_count, endpoint=False),
            np.linspace(shape.lobe_start, end, lobed_count, endpoint=False),
            np.linspace(end, 1, apex_count + 1),
        ]
    )


def _get_last_sinus(shape: BladeShape) -> float:
    return 1 - max(shape.terminal_lobe, (1 - shape.lobe_start) / (1.5 * shape.lobe_count + 1))


def _trace_outline(shape: BladeShape) -> Array:
    t = (1 - np.cos(np.linspace(0, np.pi, DENSE_SAMPLE_COUNT))) / 2
    is_basal = t < shape.widest_at
    ramp = np.where(is_basal, t / shape.widest_at, (1 - t) / (1 - shape.widest_at)).clip(0, 1)
    exponent = np.where(is_basal, shape.base_exponent, shape.apex_exponent)
    width = (
        np.sin(ramp * np.pi / 2) * (1 - shape.angularity) + ramp * shape.angularity
    ) ** exponent
    width = np.where(is_basal, shape.base_width + (1 - shape.base_width) * width, width)
    width[0] = 0
    y = t - shape.base_lobe * width**0.9 * (1 - t) ** 3
    y -= shape.notch * (1 - width) ** 1.6 * ~is_basal
    return stack_points(width * shape.width_ratio / 2, y)


def _trace_palmate_outline(shape: BladeShape) -> Array:
    angles = np.radians(np.linspace(shape.palmate_spread, 0, DENSE_SAMPLE_COUNT))
    radii = 1 - 0.42 * (angles / np.pi) ** 1.8
    return stack_points(radii * np.sin(angles) * shape.width_ratio, radii * np.cos(angles))


def _compute_lobes(shape: BladeShape, position: Array) -> tuple[Array, Array]:
    """Return the reach of each row and its phase, which is an integer at each lobe tip."""
    if shape.palmate_spread:
        phase = (position - 1) * max(shape.lobe_count, 1) / 2
        depth = np.full_like(position, shape.lobe_depth)
    elif shape.lobe_count:
        end = _get_last_sinus(shape)
        phase = (position - shape.lobe_start) / (end - shape.lobe_start) * shape.lobe_count + 0.5
        has_lobes = (phase > (1 if shape.lobe_start else 0)) & (phase < shape.lobe_count + 1)
        depth = np.where(has_lobes, shape.lobe_depth, 0.0)
    else:
        return np.ones_like(position), position * (shape.vein_count + 1) + 0.3
    offset = (phase - np.round(phase)) * 2 / (1 - shape.lobe_gap)
    distance = np.minimum(np.abs(offset) / np.where(offset < 0, 1 - shape.lobe_skew, 1), 1)
    heights = compute_lobe_heights(distance, shape.lobe_exponent)
    flank = np.minimum(np.abs(distance - SHOULDER_POSITION) / SHOULDER_HALF_WIDTH, 1)
    heights += shape.lobe_shoulder * compute_lobe_heights(flank, shape.lobe_exponent)
    return 1 - depth * (1 - heights), phase


def compute_lobe_heights(distance: Array, exponent: float) -> Array:
    """Return a lobe's profile from 1 at its tip (`distance` 0) to 0 at the sinus (`distance` 1)."""
    sharpness = min(max(exponent - 0.5, 0), 1)
    power = 1.3 - 0.6 * max(exponent - 1.5, 0)
    return as_array(np.sqrt(1 - distance**2) * (1 - sharpness) + (1 - distance**power) * sharpness)


def _compute_tooth_heights(margin: Margin, position: Array) -> Array:
    """Return 1 at tooth tips and 0 between them. The apex, at an integer position, is a tip."""
    phase = (position + 1e-9) % 1
    if margin == "crenate":
        return as_array(np.abs(np.cos(np.pi * phase)) ** 0.75)
    if margin in ("toothed", "spiny"):
        return as_array(np.abs(2 * phase - 1) ** (2.6 if margin == "spiny" else 1.1))
    sawtooth = np.interp(phase, (0, 0.25, 1), (1, 0, 1))
    if margin == "double_serrate":
        return as_array(
            0.55 * sawtooth
            + 0.45 * np.interp((position - position[-1]) / 3 % 1, (0, 0.1, 1), (1, 0, 1))
        )
    return as_array(sawtooth)
