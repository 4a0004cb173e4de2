"""Checks of the shipped templates against the shipped species."""

from pathlib import Path

import numpy as np
import pytest
import yaml

from florula_content.drawings.engine.model import collect_points
from florula_content.drawings.layout import lay_out_details, lay_out_habit
from florula_content.drawings.records import build_drawing_record, load_drawing_templates

CONTENT_DIRECTORY = Path(__file__).parents[4] / "content"


@pytest.fixture(scope="module")
def templates():
    return load_drawing_templates(CONTENT_DIRECTORY / "drawings")


@pytest.fixture(scope="module")
def records(templates):
    """Map (family, scientific name) to the record of every species."""
    records = {}
    for path in sorted(CONTENT_DIRECTORY.glob("species/*/*.yaml")):
        species = yaml.load(path.read_bytes(), yaml.CSafeLoader)
        family, name = path.parent.name, species["scientific_name"]
        records[family, name] = build_drawing_record(
            templates, name, family, tuple(species["height_cm"]), species["traits"]
        )
    return records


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
        assert np.isfinite(collect_points(lay_out_habit(record))).all(), types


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
