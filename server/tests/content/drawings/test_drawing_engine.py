import numpy as np
import pytest

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.canvas import Panel, fit_model, measure_model, paint_page
from florula_content.drawings.engine.curves import measure_path
from florula_content.drawings.engine.model import collect_points, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines
from florula_content.drawings.engine.transforms import FRONT, place, warp

RED, BLUE = "#d02020", "#2020d0"
PANEL = Panel(260, 350, 200, 200)


def get_dominant_center_channel(model):
    return np.argmax(paint_page(fit_model(model, PANEL), seed=0).getpixel((370, 440)))


def test_place_turns_the_y_axis_to_each_direction():
    line = build_lines(stack_points(0, [0, 10]), RED)
    [placed] = place(line, (1, 2, 3), [(1, 0, 0), (0, 0, 1)], scale=2)
    assert placed.points[:, -1] == pytest.approx(np.array([(21, 2, 3), (1, 2, 23)]))


def test_warp_preserves_the_length_of_the_axis():
    line = build_lines(stack_points(0, np.linspace(0, 100, 50)), RED)
    [bent] = warp(line, 100, bend=120)
    assert measure_path(bent.points[0])[-1] == pytest.approx(100, rel=1e-3)


def test_blade_has_the_requested_proportions():
    blade = build_blade(BladeShape(width_ratio=0.3), 200, BladePaint(RED))
    assert measure_model(blade) == pytest.approx((60, 200), rel=0.02)


def test_heart_shaped_base_extends_below_the_origin():
    blade = build_blade(BladeShape(0.9, 0.3, 0.5, base_lobe=0.4), 200, BladePaint(RED))
    assert collect_points(blade)[:, 1].min() < -10


def test_nearer_solid_covers_a_farther_one():
    near = place(build_ellipsoid(100, 100, RED), FRONT * 200)
    assert get_dominant_center_channel(near + build_ellipsoid(100, 100, BLUE)) == 0


def test_stacked_layers_ignore_depth():
    near = place(build_ellipsoid(100, 100, RED), FRONT * 200)
    assert get_dominant_center_channel(stack_layers(near + build_ellipsoid(100, 100, BLUE))) == 2


def test_reversed_blade_shows_its_back_color():
    blade = build_blade(BladeShape(0.9, venation="none"), 200, BladePaint(RED, back_color=BLUE))
    assert get_dominant_center_channel(place(blade, facing=-FRONT)) == 2
