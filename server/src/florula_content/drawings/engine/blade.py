"""The blade primitive: a flat, painted and veined sheet for leaves, petals and bracts."""

from dataclasses import dataclass

import numpy as np

from florula_content.drawings.engine.blade_shape import BladeRows, BladeShape, compute_rows
from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.model import Array, Model, Surface, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import map_points
from florula_content.drawings.engine.venation import trace_lateral_veins, trace_vein_network

ROW_CURVATURE = 0.3
MIDRIB_TONE_STEP = 0.17
INTERCOSTAL_TONE = 0.2
BASE_TONE = 0.24
WAVE_COUNT = 5.5
PALE_VEIN_COLOR = "#dfe8b0"
MIN_LENGTH_FOR_MIDRIB = 22
MIN_WIDTH_FOR_VEINS = 15
MIN_WIDTH_FOR_NETWORK = 95


@dataclass(frozen=True)
class BladePaint:
    color: Color
    base_color: Color | None = None
    base_extent: float = 0.5  # share of the length over which base_color fades out
    tip_color: Color | None = None
    back_color: Color | None = None
    vein_color: Color | None = None  # default: a paler `color`
    vein_opacity: float = 0.6
    relief: float = 1.0  # strength of the tone steps at the midrib and the veins
    has_vein_network: bool = False
    gloss: float = 0.0
    ink: float = 1.0


def build_blade(
    shape: BladeShape, length: float, paint: BladePaint, undulation: float = 0.0
) -> Model:
    """Build a blade from the origin along +y, its upper side towards +z.

    The first batch is the lamina. `undulation` is the wave height in multiples of the width.
    """
    rows = compute_rows(shape, length)
    width = float(rows.spans[:, 0].max()) * 2 * length
    columns = np.linspace(0, 1, count_samples(width, 34, 1, 4) + 1)
    reach = (rows.lobe_reach - rows.tooth_limit)[:, None] * columns
    reach[:, -1] = rows.lobe_reach - rows.tooth_cut
    curvature = 0.0 if shape.lobe_count or shape.palmate_spread else ROW_CURVATURE
    spans = rows.spans[:, None]
    rise = reach + curvature * (reach**2 - reach) * np.clip(rows.origins[:, None, 1] * 8, 0, 1)
    half = (
        stack_points(spans[..., 0] * reach, rows.origins[:, None, 1] + spans[..., 1] * rise)
        * length
    )
    # The left half lists its rows in reverse, so that both halves face +z.
    grid = np.stack([half, half[::-1] * (-1, 1, 1)])
    colors, back_colors = _paint_grid(grid / length, rows, columns, shape, paint)
    model: Model = [
        Surface(grid, colors, back_colors, outline="margin", ink=paint.ink, gloss=paint.gloss)
    ]
    if length >= MIN_LENGTH_FOR_MIDRIB and shape.venation != "none":
        model += _build_veins(shape, half, rows, length, width, paint)
    if undulation or shape.asymmetry:
        model = map_points(
            model, lambda points: _deform(points, length, width, undulation, shape.asymmetry)
        )
    return stack_layers(model, (0, length / 2, 0))


def _deform(
    points: Array, length: float, width: float, undulation: float, asymmetry: float
) -> Array:
    x, y = points[..., 0], points[..., 1]
    wave = (
        np.sin(y / length * 2 * np.pi * WAVE_COUNT + np.sign(x)) * (2 * x / width) ** 2 * undulation
    )
    shift = asymmetry * x * np.clip(1 - y / length, 0, 1) ** 2
    return stack_points(x * (1 + wave * 0.6), y + shift, wave * width * 0.3)


def _paint_grid(
    grid: Array, rows: BladeRows, columns: Array, shape: BladeShape, paint: BladePaint
) -> tuple[Array, Array | None]:
    distance = np.hypot(grid[..., 0], grid[..., 1])
    tone = (
        BASE_TONE * (0.5 - distance)
        + MIDRIB_TONE_STEP * (0.5 - columns) * np.array([-0.6, 1.6])[:, None, None]
    )
    if shape.venation in ("pinnate", "palmate") and len(rows.vein_phase) > 3 * np.ptp(
        rows.vein_phase
    ):
        sawtooth = (0.5 - rows.vein_phase % 1)[:, None] * np.minimum(columns * 2.5 + 0.3, 1)
        tone = tone + INTERCOSTAL_TONE * np.stack([sawtooth, sawtooth[::-1]])
    if shape.palmate_spread:
        tone = tone + BASE_TONE * (0.5 - distance)
    tone *= paint.relief
    colors = parse_color(paint.color)
    if paint.tip_color is not None:
        colors = mix_colors(colors, paint.tip_color, (distance - 0.4) / 0.6)
    if paint.base_color is not None:
        colors = mix_colors(colors, paint.base_color, 1.6 * (1 - distance / paint.base_extent))
    back = None if paint.back_color is None else deepen_color(paint.back_color, tone)
    return deepen_color(colors, tone), back


def _build_veins(
    shape: BladeShape, half: Array, rows: BladeRows, length: float, width: float, paint: BladePaint
) -> Model:
    color = (
        mix_colors(paint.color, PALE_VEIN_COLOR, 0.6)
        if paint.vein_color is None
        else paint.vein_color
    )
    opacity = paint.vein_opacity
    model: Model = []
    if width >= MIN_WIDTH_FOR_VEINS and shape.venation != "midrib_only":
        if (
            paint.has_vein_network
            and width >= MIN_WIDTH_FOR_NETWORK
            and shape.venation != "parallel"
        ):
            network = trace_vein_network(half[:, -1], width)
            model += build_lines(network, deepen_color(paint.color, 0.7), opacity=0.2)
        for paths, weight in trace_lateral_veins(shape, half, rows):
            mirrored = np.concatenate([paths, paths * (-1, 1, 1)])
            model += build_lines(
                mirrored, color, max(1, weight * width / 170), opacity * min(weight, 1)
            )
    apex = float(half[-1, -1, 1])
    if shape.venation == "fan" or width < 2 * MIN_WIDTH_FOR_VEINS or paint.vein_color is not None:
        midrib = stack_points(0, np.linspace(0, apex * 0.92, count_samples(length, 18, 3, 12)))
        return model + build_lines(midrib, color, opacity=opacity)
    heights = np.linspace(0, apex * 0.96, 14)[:, None]
    half_widths = np.linspace(min(width / 45, length / 170), 0.02, 14)[:, None]
    ribbon = stack_points(half_widths * (-1, 1), heights)
    return [*model, Surface(ribbon[None], parse_color(color), outline="none", ink=0.0)]
