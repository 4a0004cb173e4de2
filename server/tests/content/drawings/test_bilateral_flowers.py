"""Assembled flowers follow their traits and keep their median plane."""

import numpy as np
import pytest

from florula_content.drawings.engine.model import collect_points
from florula_content.drawings.flowers.part_shapes import FloralPart, build_parts
from florula_content.drawings.records import build_drawing_record

SIZE = 200


def create_record(**traits):
    values = {"plant_group": ["herb"], "flower_color": ["purple"]}
    values |= {code: [value] for code, value in traits.items()}
    return build_drawing_record({}, "Planta exemplaris", "Exemplaceae", (20, 40), values)


def collect_flower_points(**traits):
    record = create_record(**traits)
    return collect_points(record.flower.build(record, SIZE))


@pytest.mark.parametrize("flower_shape", ["pea", "two_lipped", "orchid"])
def test_flower_shape_selects_the_flower_type(flower_shape):
    assert create_record(flower_shape=flower_shape).flower.type == flower_shape


@pytest.mark.parametrize(
    ("growth_form", "expected_type"), [("climber", "leafy_shoots"), ("floating", "floating")]
)
def test_growth_form_selects_the_habit_type(growth_form, expected_type):
    assert create_record(growth_form=growth_form).habit.type == expected_type


@pytest.mark.parametrize("flower_shape", ["pea", "two_lipped", "orchid"])
def test_flower_extends_equally_on_both_sides_of_the_median_plane(flower_shape):
    x = collect_flower_points(flower_shape=flower_shape)[:, 0]
    assert x.max() == pytest.approx(-x.min(), rel=0.02)


@pytest.mark.parametrize("flower_shape", ["two_lipped", "orchid"])
def test_long_spur_extends_behind_the_flower_base(flower_shape):
    spurless = collect_flower_points(flower_shape=flower_shape, spur="none")
    spurred = collect_flower_points(flower_shape=flower_shape, spur="long")
    assert spurred[:, 1].min() < spurless[:, 1].min() - 0.2 * SIZE


def test_absent_upper_lip_lowers_the_flower_outline():
    hooded = collect_flower_points(flower_shape="two_lipped", upper_lip="hooded")
    lipless = collect_flower_points(flower_shape="two_lipped", upper_lip="absent")
    assert lipless[:, 2].max() < hooded[:, 2].max()


@pytest.mark.parametrize(("azimuth", "expected_sign"), [(0, 1), (180, -1)])
def test_azimuth_selects_the_upper_or_lower_side(azimuth, expected_sign):
    model = build_parts(create_record(), [FloralPart(azimuths=(azimuth,))], SIZE)
    assert np.sign(collect_points(model)[:, 2].mean()) == expected_sign


def test_part_is_omitted_below_its_min_size():
    assert build_parts(create_record(), [FloralPart(min_size=SIZE + 1)], SIZE) == []
