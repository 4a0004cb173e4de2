"""Herbaceous stems with their ridges, hairs and prickles."""

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import (
    count_samples,
    measure_path,
    resample_path,
    sample_bezier,
)
from florula_content.drawings.engine.hairs import build_hairs, sample_surface
from florula_content.drawings.engine.model import Array, Model, Surface, as_array, stack_points
from florula_content.drawings.engine.solids import build_body, build_tube
from florula_content.drawings.engine.transforms import UP, normalize, place
from florula_content.drawings.leaves.blade_leaf import FELT_COLOR
from florula_content.drawings.organs import DrawingRecord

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
            stem,
            int(length * density),
            hair_length * detail_scale,
            random,
            lean=lean,
            gland_color=gland_color,
        )
    if traits.has_any("armature", "prickles") and isinstance(stem[0], Surface):
        roots, normals, tangents = sample_surface(
            stem[0], int(length / PRICKLE_SPACING) + 1, random
        )
        prickle = build_body([(0, 0.26), (0.35, 0.11), (1, 0)], 8 * detail_scale, PRICKLE_COLOR)
        model += place(prickle, roots, normals - tangents * 0.4)
    return model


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
