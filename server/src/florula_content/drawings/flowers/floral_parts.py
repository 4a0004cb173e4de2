"""Whorls that most flower types share: calyx, stamens and pistil."""

from dataclasses import replace

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape, compute_lobe_heights
from florula_content.drawings.engine.colors import WHITE, Color, deepen_color, mix_colors
from florula_content.drawings.engine.curves import (
    count_samples,
    interpolate_path,
    resample_path,
    sample_bezier,
    sample_spline,
)
from florula_content.drawings.engine.model import Model, Surface
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    build_lines,
    build_tube,
    distribute_on_ellipsoid,
    revolve_profile,
)
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    normalize,
    place,
    place_whorl,
    warp,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import PISTIL_COLOR
from florula_content.drawings.traits import Traits

PETAL_COUNTS = {"two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "many": 11}
STAMEN_COUNTS = {
    "one_to_three": 2,
    "four": 4,
    "five": 5,
    "six": 6,
    "seven_to_twelve": 10,
    "many": 42,
}
STYLE_COUNTS = {"one": 1, "two": 2, "three": 3, "four_or_five": 5, "many": 24}
MIN_SIZE_FOR_STAMENS = 26
SEPAL_SHAPE = BladeShape(0.45, 0.35, 0.7, 1.1, base_width=0.5, venation="midrib_only")
FILAMENT_COLOR = "#f0ecc8"


def get_petal_count(traits: Traits) -> int:
    return traits.look_up("petal_count", PETAL_COUNTS, 5)


def anchor_whorl(model: Model, height: float, radius: float) -> Model:
    """Move the depth keys of a whorl onto a ring around the y axis.

    Whorls on nested rings paint in the right order from every side: outer whorls get a lower
    `height` and a larger `radius`.
    """
    anchored: Model = []
    for batch in model:
        centres = batch.points.reshape(len(batch.points), -1, 3).mean(axis=1)
        outward = normalize((centres if batch.anchors is None else batch.anchors) * (1, 0, 1))
        anchored.append(replace(batch, anchors=outward * radius + UP * height))
    return anchored


def build_sepals(
    count: int,
    length: float,
    color: Color,
    inclination: float = 75,
    width_ratio: float = 0.45,
    bend: float = -20,
    phase: float = 90,
) -> Model:
    """Build a whorl of free sepals or bracts."""
    sepal = build_blade(replace(SEPAL_SHAPE, width_ratio=width_ratio), length, BladePaint(color))
    return place_whorl(
        warp(sepal, length, bend=bend, cup=0.8),
        count,
        inclination,
        radius=length * 0.06,
        phase=phase,
    )


def build_lobed_tube(
    profile: ArrayLike,
    size: float,
    lobe_count: int,
    lobe_depth: float,
    colors: tuple[Color, Color],
    lobe_exponent: float = 1.0,
) -> Model:
    """Build an open tube with a lobed rim: a fused corolla or calyx.

    `profile` holds (height, radius) pairs in multiples of `size`, `colors` the base and rim
    colours. `lobe_exponent` is 0.5 for round lobes and 1.5 for narrow teeth.
    """
    curve = resample_path(sample_spline(profile, 30), 30) * size
    samples_per_lobe = 2 * count_samples((curve[:, 1].max() / lobe_count) ** 0.75, 1.7, 1, 9)
    phase = np.linspace(0, lobe_count, lobe_count * samples_per_lobe + 1)
    distance = np.abs(phase % 1 * 2 - 1)
    lobes = compute_lobe_heights(distance, lobe_exponent)
    rows = np.linspace(0, 1, count_samples(size**0.7, 3, 4, 18))[:, None]
    fractions = rows * (1 - lobe_depth) + rows**4 * lobe_depth * lobes
    points = interpolate_path(curve, fractions)
    radii = points[..., 1] * (1 - 0.05 * distance**2)
    grid = revolve_profile(points[..., 0], radii, len(phase) - 1)
    outside = deepen_color(mix_colors(*colors, fractions * 2.2), 0.14 * distance**2 - 0.05)
    inside = deepen_color(outside, 0.6 * (0.75 - fractions))
    return [
        Surface(
            grid[None],
            outside,
            inside,
            outline="rim",
            rib_step=samples_per_lobe // 2 if size > MIN_SIZE_FOR_STAMENS else 0,
        )
    ]


def build_stamens(
    count: int,
    length: float,
    spread: float,
    color: Color,
    random: np.random.Generator,
    anther_ratio: float = 0.26,
) -> Model:
    """Build stamens that diverge by up to `spread` degrees; many form several rings."""
    is_ring = count <= STAMEN_COUNTS["seven_to_twelve"]
    count = count if is_ring else min(count, int(length * 1.1))
    index = np.arange(count)
    azimuths = index * 360 / max(count, 1) + 36 if is_ring else index * GOLDEN_ANGLE
    inclinations = spread * (np.ones(count) if is_ring else np.sqrt(0.3 + 0.7 * index / count))
    directions = compute_directions(azimuths + random.normal(0, 4, count), inclinations)
    tips = directions * length * random.uniform(0.85, 1.05, (count, 1))
    filaments = sample_bezier(tips * (0.12, 0, 0.12), tips * (0.45, 0.55, 0.45), tips, count=3)
    anther_length = max(length * anther_ratio * (1 if is_ring else 0.7), 2.5)
    if anther_length < 9:
        anthers = build_lines(
            np.stack([tips, tips + directions * anther_length], axis=1),
            deepen_color(color, 0.25),
            anther_length * 0.45 + 0.8,
        )
    else:
        anther = build_ellipsoid(anther_length, anther_length * 0.55, color, rib_count=2)
        anthers = place(anther, tips, directions + random.normal(0, 0.3, (count, 3)))
    return (
        build_tube(filaments, length / 55, mix_colors(FILAMENT_COLOR, color, 0.3), ink=0.5)
        + anthers
    )


def build_pistil(
    style_count: int, ovary_size: float, style_length: float, color: Color = PISTIL_COLOR
) -> Model:
    """Build an ovary with its styles, or a head of carpels if there are many styles."""
    ovary = build_ellipsoid(ovary_size, ovary_size * 0.9, color, taper=0.15)
    if ovary_size < 13:
        return ovary
    if style_count >= STYLE_COUNTS["many"]:
        positions, normals = distribute_on_ellipsoid(
            min(style_count, int(ovary_size)), ovary_size * 0.85, ovary_size, (0, 105)
        )
        carpel = build_ellipsoid(ovary_size * 0.34, ovary_size * 0.26, color, taper=0.4)
        return ovary + place(carpel, positions + UP * ovary_size * 0.45, normals + UP * 0.4)
    base = UP * ovary_size * 0.95
    directions = compute_directions(
        np.arange(style_count) * 360 / style_count, 32 * (style_count > 1)
    )
    tips = base + directions * style_length
    styles = build_tube(
        sample_bezier(base, base + UP * style_length * 0.6, tips, count=5),
        ovary_size / 16,
        mix_colors(color, WHITE, 0.4),
        ink=0.6,
    )
    stigma = build_ellipsoid(
        ovary_size * 0.2, ovary_size * 0.24, mix_colors(color, FILAMENT_COLOR, 0.5)
    )
    return ovary + styles + place(stigma, tips, directions)


def build_bud(plant: DrawingRecord, size: float, elongation: float = 1.25) -> Model:
    """Build a closed bud for a flower of `size`, with the petal colour showing at its tip."""
    width = size * 0.27
    green = mix_colors(plant.stem_color, PISTIL_COLOR, 0.4)
    return build_ellipsoid(
        width * elongation,
        width,
        mix_colors(green, plant.flower_color, 0.15),
        tip_color=mix_colors(green, plant.flower_color, 0.95),
        taper=0.1,
        rib_count=5 if width > 10 else 0,
    )
