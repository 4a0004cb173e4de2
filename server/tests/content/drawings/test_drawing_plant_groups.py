"""Traits of graminoids, spore plants and woody plants that the geometry must show."""

import numpy as np
import pytest

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.blade_shape import BladeShape, compute_rows
from florula_content.drawings.engine.model import Strokes, Surface, collect_points
from florula_content.drawings.registry import FIGURES
from florula_content.drawings.templates import DrawingTemplateError

LIGULE_LIMITS_MM = {"very_short": (0, 1), "medium": (1, 4), "long": (4, 12)}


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


def count_strokes(model):
    return sum(len(batch.points) for batch in model if isinstance(batch, Strokes))


def build_grass(build_record, template="{}", **traits):
    return build_record(template, plant_group=["grass"], **traits)


def test_magnified_spikelet_shows_its_hairs(build_record):
    hairless, hairy = (
        build_grass(build_record, f"family: {{flower: {{hairy_bracts: {value}}}}}")
        for value in ("none", "all")
    )
    assert count_strokes(hairy.flower.build(hairy, 300)) > 100 + count_strokes(
        hairless.flower.build(hairless, 300)
    )


def test_zero_glume_length_is_rejected(build_record):
    with pytest.raises(DrawingTemplateError, match="glume_length = 0"):
        build_grass(build_record, "family: {flower: {type: spikelet, glume_length: 0}}")


def test_enclosing_glumes_are_longer_than_the_florets(build_record):
    record = build_grass(
        build_record, glume_length=["enclosing"], spikelet_florets=["two_or_three"]
    )
    lemmas, *glumes = (
        batch.points[..., 1].max()
        for batch in record.flower.build(record, 100)
        if isinstance(batch, Surface)
    )
    assert lemmas <= max(glumes) * 1.03


def test_ciliate_blade_has_hairs_on_both_margins(build_record):
    record = build_grass(build_record, leaf_hairs=["ciliate"])
    hairs = record.leaf.build_blades(record, trace_arcs((0, 0, 0), 0, 300, 0))[-1]
    assert set(np.sign(hairs.points[:, 0, 0])) == {-1, 1}


def test_ligule_lengths_agree_with_the_ligule_trait(records):
    conflicts = {
        name: record.leaf.ligule_length
        for (_, name), record in records.items()
        if (limits := record.traits.look_up("ligule", LIGULE_LIMITS_MM, None))
        and not limits[0] <= record.leaf.ligule_length <= limits[1]
    }
    assert conflicts == {}


def test_only_densely_scaly_fern_stalks_have_many_scales(records):
    conflicts = {
        name: record.leaf.scale_count
        for (_, name), record in records.items()
        if record.leaf.type == "frond"
        and (record.leaf.scale_count > 20) != record.traits.is_typically("stalk_scales", "dense")
    }
    assert conflicts == {}


def test_leaf_plates_of_the_grasses_are_all_different(records):
    """The random pose is the same for all, so only the characters can differ."""
    grasses = [record for (family, _), record in records.items() if family == "poaceae"]
    geometries = {
        collect_points(
            FIGURES["graminoid_leaf"](record.model_copy(update={"seed": 0}), 200)
        ).tobytes()
        for record in grasses
    }
    assert len(geometries) == len(grasses)


@pytest.mark.parametrize(("capsule_ratio", "is_exserted"), [(0.7, False), (1.3, True)])
def test_capsule_ratio_sets_whether_a_rush_capsule_exceeds_its_tepals(
    build_record, capsule_ratio, is_exserted
):
    template = f"family: {{flower: {{capsule_ratio: {capsule_ratio}}}}}"
    record = build_record(template, plant_group=["rush"])
    assert (collect_points(record.fruit.build(record, 100))[:, 1].max() > 100) == is_exserted
