"""The characters that separate look-alike herbs appear in their figures."""

import numpy as np
import pytest

from florula_content.drawings.engine.model import Strokes, collect_points, stack_points
from florula_content.drawings.figures.prickle_figures import build_prickles
from florula_content.drawings.registry import FIGURES

SIZE = 400
COMPOSITE_TRAITS = {
    "flower_shape": ["composite_head"],
    "head_florets": ["strap_only"],
    "pappus": ["simple_hairs"],
}


def count_instances(record, figure_name):
    return sum(len(batch.points) for batch in FIGURES[figure_name](record, SIZE))


def measure_top(record, figure_name):
    return collect_points(FIGURES[figure_name](record, SIZE))[:, 1].max()


@pytest.mark.parametrize(("direction", "expected_sign"), [("antrorse", 1), ("retrorse", -1)])
def test_prickles_point_along_their_direction(direction, expected_sign):
    [prickles] = build_prickles(stack_points(10, [0, 200]), 20, direction)

    rises = prickles.points[:, -1, 0, 1] - prickles.points[:, 0, 0, 1]

    assert (np.sign(rises) == expected_sign).all()


def test_only_a_pointed_leaf_tip_ends_in_a_bristle(build_record):
    pointed, rounded = (build_record(leaf_tip=[tip]) for tip in ("pointed", "rounded"))

    assert measure_top(pointed, "leaf_tip") > measure_top(rounded, "leaf_tip") + 0.1 * SIZE


def test_awn_lengthens_the_petals(build_record):
    awned = build_record("family: {flower: {petal_awn_ratio: 0.5}}")

    assert measure_top(awned, "flower_front") > 1.3 * measure_top(build_record(), "flower_front")


@pytest.mark.parametrize(
    ("appendage", "expected_surface"),
    [("none", "smooth"), ("hooks", "hooked"), ("spines", "bristly")],
)
def test_fruit_appendage_selects_the_mericarp_surface(build_record, appendage, expected_surface):
    record = build_record(fruit_type=["split_fruit"], fruit_appendage=[appendage])

    assert record.fruit.surface == expected_surface


@pytest.mark.parametrize("surface", ["wrinkled", "granular", "warty", "bristly", "hooked"])
def test_mericarp_surface_adds_a_relief(build_record, surface):
    record = build_record(f"family: {{fruit: {{type: schizocarp, surface: {surface}}}}}")

    assert count_instances(record, "seed") > 50


@pytest.mark.parametrize("surface", ["cross_wrinkled", "hairy", "spiny_apex"])
def test_achene_surface_adds_a_relief(build_record, surface):
    smooth = build_record(**COMPOSITE_TRAITS)
    rough = build_record(f"family: {{fruit: {{surface: {surface}}}}}", **COMPOSITE_TRAITS)

    assert count_instances(rough, "seed") > count_instances(smooth, "seed") + 10


def test_involucre_figure_shows_each_peduncle_scale(build_record):
    bare = build_record(**COMPOSITE_TRAITS)
    scaly = build_record("family: {flower: {peduncle_scale_count: 3}}", **COMPOSITE_TRAITS)

    assert count_instances(scaly, "involucre") == count_instances(bare, "involucre") + 3


def test_involucre_hair_color_tints_hairs_and_glands(build_record):
    record = build_record(
        'family: {flower: {involucre_hair_color: "#ff0000"}}',
        **COMPOSITE_TRAITS,
        involucre_hairs=["glandular"],
    )

    bracts = record.flower.get_involucre(SIZE).build_bracts(record.create_random("test"))

    colors = [batch.color.tolist() for batch in bracts if isinstance(batch, Strokes)]
    assert colors == [[1, 0, 0], [1, 0, 0]]


def test_fruiting_branch_of_a_solitary_flower_bears_one_fruit(build_record):
    record = build_record(inflorescence=["solitary"], fruit_type=["drupe"])

    *_, fruits = FIGURES["fruiting_branch"](record, SIZE)

    assert len(fruits.points) == 1
