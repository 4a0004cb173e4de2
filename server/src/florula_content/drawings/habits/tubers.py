"""Tubers and corms."""

import numpy as np

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.model import Model, merge_outlines, stack_points
from florula_content.drawings.engine.solids import build_body, build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import ROOT_COLOR

YOUNG_TUBER_COLOR = "#e6d6b0"
ROOT_RADIUS = 2.0
SPINDLE_PROFILE = ((0, 0.06), (0.12, 0.17), (0.35, 0.17), (0.7, 0.07), (1.1, 0.005))
CORM_PROFILE = ((0, 0.1), (0.12, 0.4), (0.38, 0.47), (0.68, 0.26), (0.9, 0.1))


def build_tuber(plant: DrawingRecord) -> Model:
    """Build the storage organ of `plant.stem.tuber_form` below the origin, without fine roots."""
    form = plant.stem.tuber_form
    if form == "corm":
        return place(build_body(CORM_PROFILE, 60, ROOT_COLOR, rib_count=18), -UP * 54)
    if form == "spindle":
        return place(build_body(SPINDLE_PROFILE, 110, ROOT_COLOR), UP * 3, -UP)
    if form == "clustered":
        club = build_ellipsoid(68, 18, YOUNG_TUBER_COLOR, taper=-0.55)
        return place(club, direction=compute_directions(0, np.linspace(118, 242, 6)))
    if form in ("paired", "palmate"):
        return _build_tuber_pair(is_palmate=form == "palmate")
    return place(build_ellipsoid(56, 50, ROOT_COLOR, tip_color=YOUNG_TUBER_COLOR), -UP * 54)


def _build_tuber_pair(*, is_palmate: bool) -> Model:
    """Build last year's and this year's tuber, with the unbranched roots that arise above them."""
    roots = trace_arcs(-FRONT * 30, [-84, -104, 88, 108], [78, 64, 70, 80], [-30, -26, 34, 24])
    model = build_tube(roots, (ROOT_RADIUS, ROOT_RADIUS * 0.6), YOUNG_TUBER_COLOR)
    for heading, color, scale in ((208, ROOT_COLOR, 0.88), (156, YOUNG_TUBER_COLOR, 1.0)):
        tuber = build_ellipsoid(54, 42, color, taper=-0.15)
        if is_palmate:
            offsets = np.linspace(-1, 1, 4)
            lobes = trace_arcs(stack_points(offsets * 13, 36), offsets * 13, 62, offsets * 12)
            tuber = merge_outlines(tuber + build_tube(lobes, (7.5, 6, 3.5, 1), color))
        model += place(tuber, FRONT * scale, compute_directions(0, heading), scale=scale)
    return model
