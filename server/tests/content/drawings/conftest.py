from pathlib import Path

import pytest
import yaml

from florula_content.drawings.records import build_drawing_record, load_drawing_templates

CONTENT_DIRECTORY = Path(__file__).parents[4] / "content"
HERB_TRAITS = {
    "plant_group": ["herb"],
    "growth_form": ["upright"],
    "flower_shape": ["star"],
    "flower_color": ["yellow"],
    "petal_count": ["five"],
    "leaf_arrangement": ["alternate"],
    "leaf_division": ["simple"],
    "leaf_shape": ["ovate", "lanceolate"],
    "leaf_margin": ["serrate"],
}


@pytest.fixture
def build_record(tmp_path):
    """Return a factory for the record of a plain herb, with a template and trait overrides."""

    def build(template="{}", name="Planta exempli", **traits):
        (tmp_path / "plantaceae.yaml").write_text(template)
        templates = load_drawing_templates(tmp_path)
        return build_drawing_record(templates, name, "Plantaceae", (20, 50), HERB_TRAITS | traits)

    return build


@pytest.fixture(scope="session")
def templates():
    return load_drawing_templates(CONTENT_DIRECTORY / "drawings")


@pytest.fixture(scope="session")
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
