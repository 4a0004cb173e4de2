"""Seed form, seed count and the persistent calyx appear in the fruit figures."""

import numpy as np
import pytest

from florula_content.drawings.engine.model import Strokes, collect_points
from florula_content.drawings.fruits.cross_section import build_cross_section
from florula_content.drawings.fruits.seeds import build_seed

SIZE = 400


def measure_extent(model):
    return np.ptp(collect_points(model), axis=0)


def build_fruit(build_record, fields):
    record = build_record(f"family: {{fruit: {{{fields}}}}}", calyx=["free"])
    return record.fruit.build(record, SIZE)


@pytest.mark.parametrize("form", ["flat", "winged"])
def test_flat_seed_has_no_depth(form):
    width, _, depth = measure_extent(build_seed(SIZE, form=form))

    assert depth < 0.01 * width


def test_kidney_seed_is_symmetric_about_its_middle():
    rows = build_seed(SIZE, form="kidney")[0].points[0]

    assert rows[-1, 0, 0] == pytest.approx(rows[0, 0, 0], abs=0.01 * SIZE)


def test_unilocular_section_has_all_seeds_and_no_septum():
    section = build_cross_section(SIZE, 1, "#aa0000", "#ffeecc", seeds_per_chamber=9)

    assert len(section[-1].points) == 9
    assert not any(isinstance(batch, Strokes) for batch in section)


def test_open_capsule_shows_no_more_seeds_than_it_has(build_record):
    capsule = build_fruit(
        build_record, "type: capsule, valve_count: 2, seeds_per_chamber: 2, calyx_ratio: 0"
    )

    assert len(capsule[-1].points) == 4


def test_calyx_tube_surrounds_the_capsule(build_record):
    bare = build_fruit(build_record, "type: capsule, calyx_ratio: 0")
    inflated = build_fruit(build_record, "type: capsule, calyx_tube_width: 1.5")

    assert measure_extent(inflated)[0] > 1.4 * measure_extent(bare)[0]


def test_enclosing_calyx_overtops_the_achenes(build_record):
    _, achenes, *calyx = build_fruit(
        build_record, "type: achene_cluster, is_enclosed: true, beak_ratio: 0"
    )

    assert collect_points(calyx)[:, 1].max() > achenes.points[..., 1].max()


def test_single_follicle_starts_at_its_pedicel(build_record):
    [follicle] = build_fruit(build_record, "type: follicles, follicle_count: 1")

    assert np.linalg.norm(follicle.points[0, 0].mean(axis=0)) < 0.01 * SIZE
