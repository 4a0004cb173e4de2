"""Parametric floral parts, from which bilateral and other complex flowers are assembled.

A part is defined in the median plane by (forward, outward) pairs in multiples of the flower's
size. It is then repeated around the axis at `azimuths`: 0 is the upper side, 180 the lower.
"""

from collections.abc import Iterable
from dataclasses import replace
from typing import Literal

import numpy as np
from pydantic import Field

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import (
    WHITE,
    Color,
    deepen_color,
    mix_colors,
    parse_color,
)
from florula_content.drawings.engine.curves import (
    compute_tangents,
    count_samples,
    sample_bezier,
    sample_spline,
)
from florula_content.drawings.engine.hairs import build_hairs, build_margin_hairs, build_spots
from florula_content.drawings.engine.model import (
    Array,
    Model,
    Surface,
    as_array,
    merge_outlines,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.solids import (
    MIN_TUBE_RADIUS,
    build_ellipsoid,
    build_lines,
    build_tube,
)
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    ORIGIN,
    UP,
    compute_directions,
    cross,
    normalize,
    place,
    stretch,
    warp,
)
from florula_content.drawings.flowers.floral_parts import STAMEN_COUNTS, build_lobed_tube
from florula_content.drawings.leaves.palmately_divided import place_fan
from florula_content.drawings.organs import DrawingRecord, Parameters
from florula_content.drawings.palette import HexColor

Pairs = tuple[tuple[float, float], ...]
# "flower" is the flower_color trait, "stem" the stem colour and "accent" the flower's accent_color.
PartColor = Literal["flower", "light", "pale", "dark", "accent", "stem"] | HexColor

MIN_SIZE_FOR_MARKS = 34
# Most parts face away from the light, which would darken the tint.
SHADING_OFFSET = -0.16
MIN_VEIN_VISIBILITY = 22  # flower size times vein opacity
MIN_MARK_RADIUS = 0.9
PART_HAIR_COLOR = "#a7a392"


class FloralPart(Parameters):
    """`form` selects the primitive; fields of the other forms are ignored."""

    form: Literal["blade", "shell", "cup", "stamens"] = "blade"
    color: PartColor = "flower"
    base_color: PartColor | None = None
    tip_color: PartColor | None = None
    origin: tuple[float, float] = (0.0, 0.0)
    azimuths: tuple[float, ...] = (0.0,)
    count: int = Field(default=1, ge=1, le=60)  # even repetitions of azimuths; stamens; cup lobes
    min_size: float = 0.0  # the part is omitted from a smaller flower
    mark_color: PartColor = "dark"
    spot_count: int = Field(default=0, ge=0, le=120)
    hair_count: int = Field(default=0, ge=0, le=300)
    hair_scale: float = Field(default=1.0, gt=0, le=4)  # of a shell or cup
    gloss: float = Field(default=0.0, ge=0, le=1)
    # Blades and stamens.
    length: float = Field(default=0.5, gt=0, le=4)
    inclination: float = Field(default=70, ge=-90, le=200)  # degrees from the flower's axis
    width: float = Field(default=0.6, gt=0, le=2.5)  # blade width per length; anther size
    base_width: float = Field(default=0.14, ge=0, le=1)  # share of the blade width
    widest_at: float = Field(default=0.6, gt=0, lt=1)
    apex: float = Field(default=0.5, ge=0.3, le=2)  # 0.5 is round and 1.2 pointed
    notch: float = Field(default=0.0, ge=0, le=0.95)  # also the lobe depth of a cup
    bend: float = 0.0  # degrees away from the axis
    cup: float = 0.5
    fold: float = 0.0
    twist: float = 0.0
    vein_opacity: float = Field(default=0.14, ge=0, le=1)
    lobe_count: int = Field(default=1, ge=1, le=5)
    lobe_spread: float = Field(default=50, ge=0, le=120)
    lobe_scale: float = Field(default=0.7, gt=0, le=2)
    # Shells follow `path` with `radii`; for a cup, `path` is the profile.
    path: Pairs = ((0.0, 0.0), (1.0, 0.0))
    radii: tuple[float, ...] = (0.0, 0.07, 0.1, 0.07, 0.0)
    wrap: float = Field(default=360, ge=-360, le=360)  # degrees; negative covers the inner side
    flattening: float = Field(default=1.0, gt=0, le=4)  # lateral scale of a shell or cup


def resolve_part_color(plant: DrawingRecord, name: str, accent: Color | None) -> Array:
    color = deepen_color(plant.flower_color, SHADING_OFFSET)
    named = {
        "flower": color,
        "light": deepen_color(color, -0.25),
        "pale": mix_colors(color, WHITE, 0.6),
        "dark": deepen_color(color * 0.8, 0.6),
        "accent": color if accent is None else accent,
        "stem": plant.stem_color,
    }
    return parse_color(named.get(name, name))


def build_parts(
    plant: DrawingRecord, parts: Iterable[FloralPart], size: float, accent: Color | None = None
) -> Model:
    """Build `parts` for a flower or fruit of `size`."""
    model: Model = []
    for part in parts:
        if size < part.min_size:
            continue
        names = (
            part.base_color or part.color,
            part.color,
            part.tip_color or part.color,
            part.mark_color,
        )
        colors = np.stack([resolve_part_color(plant, name, accent) for name in names])
        shape = PART_BUILDERS[part.form](part, size, colors, plant.create_random("part"))
        count = part.count if part.form in ("blade", "shell") else 1
        azimuths = np.add.outer(np.arange(count) * 360 / count, part.azimuths).ravel()
        shape = place(shape, stack_points(0, *part.origin) * size)
        model += place(shape, facing=compute_directions(90 - azimuths, 90))
    return model


def _build_blade_part(
    part: FloralPart, size: float, colors: Array, random: np.random.Generator
) -> Model:
    base, color, tip, mark = colors
    length = part.length * size
    shape = BladeShape(
        part.width,
        part.widest_at,
        base_exponent=0.95,
        apex_exponent=part.apex,
        base_width=part.base_width,
        notch=part.notch,
        venation="fan" if size * part.vein_opacity > MIN_VEIN_VISIBILITY else "none",
        vein_angle=16 if part.notch else 26,
    )
    paint = BladePaint(
        color,
        base_color=base if part.base_color else None,
        base_extent=0.55,
        tip_color=tip if part.tip_color else deepen_color(color, -0.12),
        vein_color=mark,
        vein_opacity=part.vein_opacity,
        relief=0.45,
        gloss=part.gloss,
        ink=0.9,
    )
    blade = build_blade(shape, length, paint)
    if part.lobe_count > 1:
        blade = merge_outlines(place_fan(blade, part.lobe_count, part.lobe_spread, part.lobe_scale))
    if size > MIN_SIZE_FOR_MARKS and part.spot_count:
        spots = build_spots(blade, part.spot_count, max(MIN_MARK_RADIUS, length / 42), mark, random)
        blade += stretch(spots, 0.8, 0.8)
    if size > MIN_SIZE_FOR_MARKS and part.hair_count:
        blade += build_margin_hairs(blade, part.hair_count, size**0.6 / 3, random)
    blade = warp(
        stack_layers(blade, UP * length / 2),
        length,
        bend=part.bend,
        cup=part.cup,
        fold=part.fold,
        twist=part.twist,
    )
    return place(
        blade,
        direction=compute_directions(90, part.inclination),
        facing=compute_directions(90, part.inclination - 90),
    )


def _build_shell_part(
    part: FloralPart, size: float, colors: Array, random: np.random.Generator
) -> Model:
    """Build a tube, hood, keel or pouch: circular arcs of `wrap` degrees around `path`."""
    row_count = count_samples(size**0.8, 4.2, 5, 36) * (1 + len(part.path) // 7)
    curve = sample_spline(part.path, row_count) * size
    path = stack_points(0, curve[:, 0], curve[:, 1])
    # Interpolating the squared radii rounds an end whose radius is 0.
    squared_radii = sample_spline(as_array(part.radii)[:, None] ** 2, row_count)
    radii = np.sqrt(np.maximum(squared_radii, min(part.radii) ** 2 / 2)) * size + 0.05
    if radii.max() < MIN_TUBE_RADIUS:
        return build_lines(path, deepen_color(colors[1], 0.3), max(1.0, 2 * float(radii.max())))
    column_count = count_samples(float(radii.max()) ** 0.7, 0.55, 5, 26)
    angles = np.radians(
        np.linspace(-0.5, 0.5, column_count) * abs(part.wrap) + 180 * (part.wrap < 0)
    )[:, None]
    sideways = as_array((1, 0, 0))
    normals = cross(sideways, compute_tangents(path))[:, None]
    grid = path[:, None] + radii[:, None] * (
        np.sin(angles) * sideways * part.flattening + np.cos(angles) * normals
    )
    along = np.linspace(0, 1, row_count)[:, None]
    outside = mix_colors(mix_colors(colors[0], colors[1], along * 2.2), colors[2], along * 3 - 1.7)
    is_tube = abs(part.wrap) == 360
    shell: Model = [
        Surface(
            grid[None],
            outside,
            deepen_color(outside, 0.3),
            outline="rim" if is_tube else "all",
            gloss=part.gloss,
            ink=0.9,
        )
    ]
    return _add_surface_marks(shell, part, size, colors[3], random)


def _build_cup_part(
    part: FloralPart, size: float, colors: Array, random: np.random.Generator
) -> Model:
    cup = build_lobed_tube(
        part.path, size, part.count, part.notch, (colors[0], colors[1]), part.apex
    )
    return stretch(_add_surface_marks(cup, part, size, colors[3], random), x=part.flattening)


def _build_stamens_part(
    part: FloralPart, size: float, colors: Array, random: np.random.Generator
) -> Model:
    """The filaments take the base colour and the anthers the main colour."""
    index = np.arange(part.count)
    is_ring = part.count <= STAMEN_COUNTS["seven_to_twelve"]
    directions = compute_directions(
        index * (360 / part.count if is_ring else GOLDEN_ANGLE) + 10,
        part.inclination * np.where(is_ring, 1, np.sqrt(0.15 + 0.85 * index / part.count)),
    )
    tips = directions * part.length * size * random.uniform(0.88, 1.05, (part.count, 1))
    filaments = sample_bezier(ORIGIN, tips * (0.35, 0.55, 0.35), tips, count=4)
    anther_length = max(size * part.width / 6, 2.0)
    anthers = (
        place(build_ellipsoid(anther_length, anther_length * 0.42, colors[1]), tips, directions)
        if anther_length > 7
        else build_lines(
            np.stack([tips, tips + directions * anther_length], axis=1),
            deepen_color(colors[1] * 0.92, 0.2),
            anther_length * 0.3 + 1,
        )
    )
    return build_tube(filaments, size / 130, colors[0] * 0.93, ink=0.55) + anthers


def _add_surface_marks(
    model: Model, part: FloralPart, size: float, color: Array, random: np.random.Generator
) -> Model:
    if size <= MIN_SIZE_FOR_MARKS:
        return model
    hairs = build_hairs(
        model,
        int(part.hair_count * min(1, size / 190) ** 2),
        size**0.6 / 2.6 * part.hair_scale,
        random,
        color=PART_HAIR_COLOR,
        opacity=0.8,
    )
    if not part.spot_count:
        return model + hairs
    spots = build_spots(model, part.spot_count, max(MIN_MARK_RADIUS, size / 75), color, random)
    return model + hairs + _lift_spots(spots, size / 25)


def _lift_spots(spots: Model, distance: float) -> Model:
    """Move the depth keys of `spots` along their normals, so that they cover their surface."""
    grid = spots[0].points
    normals = normalize(cross(grid[:, 2, 1] - grid[:, 2, 0], grid[:, -1, 0] - grid[:, 0, 0]))
    return [replace(spots[0], anchors=grid.mean(axis=(1, 2)) + normals * distance)]


PART_BUILDERS = {
    "blade": _build_blade_part,
    "shell": _build_shell_part,
    "cup": _build_cup_part,
    "stamens": _build_stamens_part,
}
