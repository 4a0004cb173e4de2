"""Herbaceous stems with their ridges, hairs and prickles."""

from dataclasses import replace

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import (
    compute_tangents,
    count_samples,
    interpolate_path,
    measure_path,
    resample_path,
    sample_bezier,
)
from florula_content.drawings.engine.hairs import build_hairs, sample_surface
from florula_content.drawings.engine.model import Array, Model, Surface, as_array, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_body, build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, cross, normalize, place
from florula_content.drawings.leaves.blade_leaf import FELT_COLOR
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import LEAF_COLORS

RIB_COUNTS = {"square": 4, "triangular": 3, "ridged": 8, "winged": 4}
# Hair length, hairs per unit of stem length, and lean towards the tip.
STEM_HAIRS = {
    "appressed": (5.0, 0.5, 2.2),
    "spreading": (6.0, 0.6, 0.1),
    "glandular": (4.5, 0.5, 0.1),
    "felted": (3.5, 1.0, 0.8),
    "in_lines": (4.0, 0.3, 0.1),
    "bristly": (7.5, 0.5, 0.1),
}
GLAND_COLOR = "#8a5a4a"
PRICKLE_COLOR = "#b48a5c"
PRICKLE_SPACING = 26
OCHREA_COLOR = "#b99a74"
FREE_STIPULE_COLOR = "#dcdab4"


def build_stem(
    plant: DrawingRecord,
    path: Array,
    radii: tuple[float, float],
    random: np.random.Generator,
    detail_scale: float = 1.0,
) -> Model:
    """Build a stem along `path`. `detail_scale` magnifies its hairs and prickles."""
    traits = plant.traits
    hair_type = traits.get_typical("stem_hairs")
    color = mix_colors(plant.stem_color, FELT_COLOR, 0.5 * (hair_type == "felted"))
    rib_count = traits.look_up("stem_section", RIB_COUNTS, 0) if radii[0] > 3 else 0
    stem = build_tube(path, radii, color, rib_count=rib_count)
    length = float(measure_path(path)[-1])
    model = list(stem)
    if hair_type in STEM_HAIRS:
        hair_length, density, lean = STEM_HAIRS[hair_type]
        gland_color = GLAND_COLOR if hair_type == "glandular" else None
        model += build_hairs(
            _select_right_flank(stem) if plant.stem.has_single_hair_line else stem,
            int(length * density),
            hair_length * detail_scale * plant.stem.hair_scale,
            random,
            lean=lean,
            gland_color=gland_color,
        )
    if plant.stem.spot_color and isinstance(stem[0], Surface):
        centres, normals, tangents = sample_surface(stem[0], int(length * 0.55), random)
        starts = (
            centres
            + normals * (2 + radii[0]) * (0, 0, 1) * (normals[:, 2:] > 0)
            - normals * radii[1] * 0.15
        )
        spots = np.stack([starts, starts + tangents * 3.5 * detail_scale], axis=1)
        model += build_lines(
            spots[normals[:, 2] > 0], plant.stem.spot_color, 1.8 * detail_scale, 0.85
        )
    if plant.stem.spiny_wing_width:
        width = radii[0] + plant.stem.spiny_wing_width * detail_scale
        model = (
            _build_spiny_wings(path, width, mix_colors(color, LEAF_COLORS["green"], 0.7)) + model
        )
    if traits.has_any("armature", "prickles") and isinstance(stem[0], Surface):
        roots, normals, tangents = sample_surface(
            stem[0], int(length / PRICKLE_SPACING) + 1, random
        )
        prickle = build_body([(0, 0.26), (0.35, 0.11), (1, 0)], 8 * detail_scale, PRICKLE_COLOR)
        model += place(prickle, roots, normals - tangents * 0.4)
    return model


def _select_right_flank(stem: Model) -> Model:
    """Return the column of faces of the tube `stem` that lies furthest towards +x."""
    points = stem[0].points
    if not isinstance(stem[0], Surface):
        return []
    column = int((points[0, :, :-1, 0] + points[0, :, 1:, 0]).sum(axis=0).argmax())
    return [replace(stem[0], points=points[:, :, column : column + 2])]


def _build_spiny_wings(path: Array, width: float, color: Array) -> Model:
    """Build a toothed wing of `width` on each side of `path`, with a spine on every tooth."""
    count = 2 * max(2, int(measure_path(path)[-1] / width / 1.3)) + 1
    axis = resample_path(path, count) - FRONT * width
    sideways = normalize(cross(compute_tangents(axis), FRONT)) * np.array([1, -1])[:, None, None]
    index = np.arange(count)
    reach = np.where(index % 2, 1 + 0.2 * np.sin(index * 2.1), 0.5)[:, None] * width
    margins = axis + sideways * reach
    grid = np.stack(np.broadcast_arrays(axis, margins), axis=2)
    spines = np.stack([margins, margins + (sideways + UP * 0.4) * width * 0.55], axis=2)[:, 1::2]
    return [Surface(grid, color, outline="margin"), *build_lines(spines, PRICKLE_COLOR)]


def build_ochreae(plant: DrawingRecord, path: Array, fractions: Array, radius: float) -> Model:
    """Build the stipular sheath at each node of a plant that has them."""
    if not len(fractions) or not plant.traits.is_typically("stipules", "sheath"):
        return []
    if plant.stem.has_free_stipules:
        stipule = build_lens(radius * 15, radius * 2.4, FREE_STIPULE_COLOR, widest_at=0.25)
        sheath = place(stipule, direction=(0.22, 1, 0))
    else:
        sheath = build_tube(
            stack_points(0, np.array([-1, 0, 5]) * radius),
            np.array([1, 1.5, 1.4]) * radius,
            OCHREA_COLOR,
        )
    tangents = interpolate_path(compute_tangents(path), fractions)
    return place(sheath, interpolate_path(path, fractions) + FRONT * radius, tangents)


def trace_stem(
    start: ArrayLike, end: ArrayLike, start_direction: ArrayLike, random: np.random.Generator
) -> Array:
    """Return a path that leaves `start` along `start_direction` and turns upwards to `end`."""
    first, last = as_array(start), as_array(end)
    length = float(np.linalg.norm(last - first))
    end_direction = normalize(
        UP + normalize(last - first) * 0.6 + stack_points(random.normal(0, 0.11), 0)
    )
    handles = (
        first + normalize(start_direction) * length * 0.36,
        last - end_direction * length * 0.36,
    )
    return resample_path(
        sample_bezier(first, *handles, last, count=24), count_samples(length, 24, 6, 24)
    )
