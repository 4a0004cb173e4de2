"""Traits of graminoids, spore plants and woody plants that the geometry must show."""

import numpy as np
import pytest

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.blade_shape import BladeShape, compute_rows
from florula_content.drawings.engine.model import collect_points


@pytest.mark.parametrize(
    ("plant_group", "growth_form", "expected_type"),
    [
        ("woody", "tree", "twig"),
        ("woody", "dwarf_shrub", "dwarf_shrub"),
        ("conifer", "tree", "conifer"),
        ("grass", "tuft", "graminoid"),
        ("sedge", "upright", "graminoid"),
        ("fern", "tuft", "fern"),
        ("horsetail", "upright", "horsetail"),
        ("clubmoss", "creeping", "clubmoss"),
    ],
)
def test_plant_group_selects_the_habit(build_record, plant_group, growth_form, expected_type):
    record = build_record(plant_group=[plant_group], growth_form=[growth_form])
    assert record.habit.type == expected_type


def test_long_awn_extends_beyond_the_spikelet(build_record):
    records = [build_record(plant_group=["grass"], awn=[awn]) for awn in ("none", "long")]
    awnless_height, awned_height = (
        collect_points(record.flower.build(record, 100))[:, 1].max() for record in records
    )
    assert awned_height > 1.5 * awnless_height


def test_pendent_catkin_hangs_below_its_origin(build_record):
    record = build_record(plant_group=["woody"], growth_form=["tree"], inflorescence=["catkin"])
    heights = collect_points(record.inflorescence.build(record, 1))[:, 1]
    assert heights.min() < -0.9 * record.inflorescence.length


@pytest.mark.parametrize(("grouping", "expected_count"), [("pairs", 2), ("fives", 5)])
def test_needle_grouping_sets_the_needle_count(build_record, grouping, expected_count):
    record = build_record(plant_group=["conifer"], needle_grouping=[grouping])
    needles = record.leaf.build(record, 300)[0]
    assert len(needles.points) == expected_count


def test_traced_blade_passes_through_its_outline_points():
    outline = ((0, 0), (0.4, 0.3), (0.1, 0.4), (0.3, 0.7), (0, 1))
    rows = compute_rows(BladeShape(traced_outline=outline, traced_vein_tips=(1, 3)), 200)
    np.testing.assert_allclose((rows.origins + rows.spans)[:, :2], outline, atol=0.002)


def test_arc_length_is_independent_of_its_turn():
    paths = trace_arcs((0, 0, 0), 20, 100, [0, 90, 200])
    np.testing.assert_allclose(np.linalg.norm(np.diff(paths, axis=1), axis=2).sum(axis=1), 100)
