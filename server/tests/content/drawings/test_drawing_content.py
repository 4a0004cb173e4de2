"""Checks of the shipped templates against the shipped species."""

import numpy as np
import pytest

from florula_content.drawings.engine.model import collect_points
from florula_content.drawings.layout import lay_out_details, lay_out_habit


def test_templates_name_only_existing_genera_and_species(templates, records):
    known = set(records) | {(family, name.split()[0]) for family, name in records}
    named = {
        (family, name)
        for family, template in templates.items()
        for name in (*template.genera, *template.species)
    }
    assert named - known == set()


def test_every_habit_type_lays_out_finite_geometry(records):
    samples = {
        (record.habit.type, record.inflorescence.type): record for record in records.values()
    }
    for types, record in samples.items():
        page, _ = lay_out_habit(record)
        assert np.isfinite(collect_points(page)).all(), types


@pytest.mark.parametrize("view", ["leaf", "flower", "fruit"])
def test_every_organ_type_lays_out_finite_geometry(records, view):
    samples = {
        (
            getattr(record, view).type,
            getattr(record.views, view) or getattr(record, view).figures,
        ): record
        for record in records.values()
    }
    for (organ_type, figure_names), record in samples.items():
        assert np.isfinite(collect_points(lay_out_details(record, figure_names))).all(), organ_type
