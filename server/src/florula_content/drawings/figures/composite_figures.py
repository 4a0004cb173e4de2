"""The florets and the involucre of a composite head."""

import numpy as np

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.curves import compute_tangents, interpolate_path
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, place, warp
from florula_content.drawings.figures.flower_figures import (
    mount_on_stalk,
    trace_stalk,
)
from florula_content.drawings.flowers.capitulum import HALF_CLOSED_INCLINATION, get_capitulum
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR, build_lobed_tube
from florula_content.drawings.fruits.cypsela import PAPPUS_SHADOW_COLOR
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import PISTIL_COLOR, STRAW_COLOR

RECEPTACLE_SCALE_COLOR = "#ece4c0"
INVOLUCRE_DIRECTION = (0.1, 1, -0.14)


def build_head_floret_figure(plant: DrawingRecord, size: float) -> Model:
    """Show the ligulate and the tubular floret of a head, as far as it has them."""
    head = get_capitulum(plant)
    corollas: list[Model] = []
    if head.ray_count and head.form != "discoid":
        width = size * min(head.ray_width * 2.2, 0.5)
        corollas.append(warp(head.build_ray(plant, size, width), size, sway=-10))
    if head.form != "ligulate":
        color = parse_color(head.disc_color or plant.flower_color)
        profile = [(0, 0.05), (0.45, 0.05), (0.62, 0.11), (0.85, 0.13), (1, 0.24)]
        tube = build_lobed_tube(
            profile, size * 0.6, 5, 0.22, (mix_colors(color, FILAMENT_COLOR, 0.6), color), 1.3
        )
        style = trace_arcs(UP * size * 0.45, [-2, 2], size * 0.36, [-110, 110])
        corollas.append(tube + build_tube(style, size / 110, deepen_color(color, 0.3)))
    ovary = place(
        build_ellipsoid(size * 0.2, size * 0.08, PISTIL_COLOR, taper=-0.2), -UP * size * 0.19
    )
    if plant.traits.is_typically("pappus", "simple_hairs", "feathery"):
        angles = np.linspace(-1, 1, 14)
        ovary += build_lines(
            trace_arcs(-FRONT * size * 0.1, angles * 17, size * 0.38, angles * 14, 5),
            PAPPUS_SHADOW_COLOR,
            1,
            0.7,
        )
    parts = [ovary + corolla for corolla in corollas]
    if head.has_receptacle_scales:
        scale = build_lens(
            size * 0.75, size * 0.09, RECEPTACLE_SCALE_COLOR, STRAW_COLOR, widest_at=0.25
        )
        parts.append(place(scale, -UP * size * 0.19))
    return [
        batch
        for index, part in enumerate(parts)
        for batch in place(part, (index * size * 0.42, 0, 0))
    ]


def build_involucre_figure(plant: DrawingRecord, size: float) -> Model:
    """Show a half-closed head from the side, so that its involucre is large."""
    head = get_capitulum(plant)
    half_closed = head.model_copy(
        update={
            "ray_inclination": HALF_CLOSED_INCLINATION,
            "ray_length": min(head.ray_length or 0.3, 0.34),
            "ray_row_count": min(head.ray_row_count, 2),
        }
    )
    stalk_size = size * 0.8
    model = mount_on_stalk(
        plant, half_closed.build(plant, size * 1.3), stalk_size, INVOLUCRE_DIRECTION
    )
    if not head.peduncle_scale_count:
        return model
    path = trace_stalk(stalk_size, INVOLUCRE_DIRECTION)
    fractions = np.linspace(0.78, 0.12, head.peduncle_scale_count)
    outward = stack_points(alternate_signs(len(fractions)) * 0.45, 0)
    scale = build_lens(
        size * 0.11, size * 0.028, plant.stem_color, head.involucre_color, widest_at=0.2
    )
    return model + place(
        scale,
        interpolate_path(path, fractions) + outward * size * 0.015,
        interpolate_path(compute_tangents(path), fractions) + outward,
    )
