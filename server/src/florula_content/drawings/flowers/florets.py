"""The ligulate and tubular florets of a composite head."""

import numpy as np

from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.curves import count_samples, sample_bezier
from florula_content.drawings.engine.model import Array, Model, Surface, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import (
    build_body,
    build_lines,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    cross,
    place,
)
from florula_content.drawings.palette import PISTIL_COLOR

MIN_WIDTH_FOR_LIGULE_TEETH = 9
MIN_DISC_RADIUS_FOR_DOTS = 6
MIN_DISC_RADIUS_FOR_FLORETS = 17
MIN_TUFT_LENGTH_FOR_TUBES = 70
LIGULE_SHADOW_COLOR = "#8f9a78"


def build_ligule(
    length: float, width: float, color: Color, back_color: Color | None, tooth_count: int
) -> Model:
    """Build a ray with a rounded tip, or a truncate strap if `tooth_count` is 5."""
    is_strap = tooth_count == 5
    has_teeth = width > MIN_WIDTH_FOR_LIGULE_TEETH
    along = np.sin(np.linspace(0, np.pi / 2, count_samples(length**0.7, 3.4, 3, 7)))[:, None]
    across = np.linspace(-1, 1, 2 * tooth_count + 1 if has_teeth else 2)
    profile = (0.4, 0.75, 0.95, 1, 1) if is_strap else (0.45, 0.85, 1, 0.88, 0.42)
    half_widths = np.interp(along, (0, 0.3, 0.6, 0.87, 1), profile) * width / 2
    notches = (1 - np.arange(len(across)) % 2) * has_teeth * width * (0.17 if is_strap else 0.07)
    grid = stack_points(
        half_widths * across, along * length - along**8 * notches, half_widths * across**2 * 0.25
    )
    base_color = deepen_color(mix_colors(color, LIGULE_SHADOW_COLOR, 0.07), 0.25)
    colors = mix_colors(base_color, color, along * 1.5 + 0 * across)
    ink = 1.0 if parse_color(color).min() > 0.85 else min(0.3 + width / 30, 0.8)
    # The back of a strap is coloured only in a median stripe.
    stripe = np.clip(1.7 - 2.2 * np.abs(across), 0, 1) if is_strap and has_teeth else 1 + 0 * across
    back_colors = (
        None if back_color is None else mix_colors(colors, back_color, (along + 0.3) * stripe)
    )
    return stack_layers(
        [Surface(grid[None], colors, back_colors, ink=ink, rib_step=2 * (width > 14))],
        (0, length / 2, 0),
    )


def build_floret_dome(radius: float, height: float, color: Array) -> Model:
    """Build the disc of a head, covered with florets that open from the rim inwards."""
    angles = np.linspace(0, np.pi / 2, 5)
    profile = np.column_stack([np.sin(angles) * height / radius, np.cos(angles)])
    dome = build_body(
        profile, radius, deepen_color(color, 0.25), tip_color=mix_colors(color, PISTIL_COLOR, 0.25)
    )
    if radius < MIN_DISC_RADIUS_FOR_DOTS:
        return dome
    count = min(int(radius * 2.4), 130)
    positions, normals = distribute_on_ellipsoid(count, radius * 2, height * 2, (0, 88))
    floret_radius = 1.05 * (radius * (radius + height * 0.8) / count) ** 0.5
    if radius < MIN_DISC_RADIUS_FOR_FLORETS:
        dots = np.stack([positions + normals, positions + normals * 2.6], axis=1)
        return dome + build_lines(dots, deepen_color(color * 0.85, 0.6), 1.5)
    rim = (
        np.tile([1.1, 0.62], 5) * floret_radius if floret_radius > 7 else np.full(5, floret_radius)
    )
    floret = build_disc(rim, color, deepen_color(color * 0.95, 0.45), ink=0.6)
    return dome + place(
        floret, positions + normals * floret_radius * 0.6, cross(normals, FRONT + 0.3), normals
    )


def build_floret_tuft(
    length: float, base_radius: float, spread: float, color: Color, random: np.random.Generator
) -> Model:
    """Build a brush of tubular florets that diverge by up to `spread` degrees."""
    count = int(np.clip(length * 2.4, 9, 120))
    distances = np.sqrt((np.arange(count) + 0.5) / count)
    azimuths = np.arange(count) * GOLDEN_ANGLE
    starts = compute_directions(azimuths, 90) * distances[:, None] * base_radius * 0.9
    ends = starts + compute_directions(azimuths, distances * spread) * length * random.uniform(
        0.8, 1.05, (count, 1)
    )
    paths = sample_bezier(
        starts, starts + (ends - starts) * (0.3, 0.55, 0.3), ends, count=3 if length < 30 else 5
    )
    if length > MIN_TUFT_LENGTH_FOR_TUBES:
        colors = deepen_color(color, np.linspace(0.45, -0.3, 5))
        return build_tube(paths, np.array([0.6, 0.7, 1.3, 1.2, 0.4]) * length / 44, colors, ink=0.6)
    width = 1.5 + length / 36
    return [
        batch
        for index, (factor, tone) in enumerate(((0.8, 0.5), (0.98, 0.1), (1, -0.25)))
        for batch in build_lines(
            paths[index::3], deepen_color(parse_color(color) * factor, tone), width
        )
    ]


def build_funnel_floret(length: float, color: Color, lobe_ratio: float) -> Model:
    """Build a flat, five-lobed marginal floret whose lobes take `lobe_ratio` of `length`."""
    lobe_length = length * (lobe_ratio + 0.16)
    lobe = build_lens(
        lobe_length,
        length * (0.2 - 0.17 * lobe_ratio),
        deepen_color(color, 0.15),
        deepen_color(color, -0.1),
        ink=0.6,
    )
    tube = build_lens(length * 0.8, length * 0.1, deepen_color(color, -0.2), widest_at=0.8, ink=0.6)
    lobes = place(lobe, UP * (length - lobe_length), compute_directions(0, [-30, 30, -15, 15, 0]))
    return stack_layers(tube + lobes)
