"""Composite heads, compound umbels and their fruits follow the traits."""

import numpy as np
import pytest

from florula_content.drawings.engine.model import Strokes, collect_points
from florula_content.drawings.inflorescences.stalked import MIN_FRUIT_MATURITY

SIZE = 200
COMPOSITE_TRAITS = {"flower_shape": ["composite_head"], "involucre_rows": ["overlapping"]}


@pytest.mark.parametrize(
    ("head_florets", "expected_form"),
    [("rays_and_disc", "radiate"), ("strap_only", "ligulate"), ("tubular_only", "tufted")],
)
def test_head_florets_select_the_head_form(build_record, head_florets, expected_form):
    record = build_record(**COMPOSITE_TRAITS, head_florets=[head_florets])
    assert record.flower.form == expected_form


def test_tufted_head_keeps_a_single_phyllary_row(build_record):
    record = build_record(
        flower_shape=["composite_head"], head_florets=["tubular_only"], involucre_rows=["one_row"]
    )
    assert record.flower.phyllary_row_count == 1


def test_hooked_phyllaries_widen_the_involucre(build_record):
    def measure_width(tip):
        record = build_record(**COMPOSITE_TRAITS, involucre_tips=[tip])
        bracts = record.flower.get_involucre(SIZE).build_bracts(record.create_random("test"))
        return np.ptp(collect_points(bracts)[:, 0])

    assert measure_width("hooked") > 1.3 * measure_width("plain")


@pytest.mark.parametrize(
    ("pappus", "expected_stroke_batch_count"), [("none", 0), ("simple_hairs", 1), ("feathery", 2)]
)
def test_pappus_selects_hairs_and_barbs(build_record, pappus, expected_stroke_batch_count):
    record = build_record(**COMPOSITE_TRAITS, pappus=[pappus])
    model = record.fruit.build_detail(record, SIZE)
    assert sum(isinstance(batch, Strokes) for batch in model) == expected_stroke_batch_count


@pytest.mark.parametrize(("bracteoles", "expected_below_hub"), [("none", False), ("several", True)])
def test_only_bracteoles_extend_below_the_umbellet_hub(
    build_record, bracteoles, expected_below_hub
):
    record = build_record(inflorescence=["compound_umbel"], umbel_bracteoles=[bracteoles])
    points = collect_points(record.inflorescence.build_umbellet(record, 40))
    assert (points[:, 1].min() < -3) == expected_below_hub


def test_crucifer_raceme_bears_its_fruits_below_its_flowers(build_record):
    record = build_record("family: {inflorescence: {type: crucifer_raceme}}")
    skeleton = record.inflorescence.lay_out(record, 300, 20, 40, record.create_random("test"))
    is_fruit = skeleton.maturities >= MIN_FRUIT_MATURITY
    assert skeleton.starts[is_fruit, 1].max() < skeleton.starts[~is_fruit, 1].min()
