import pytest
from typing_extensions import override

from florula_content.drawings.records import build_drawing_record, load_drawing_templates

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

    @override
    def build(template="{}", name="Planta exempli", **traits):
        (tmp_path / "plantaceae.yaml").write_text(template)
        templates = load_drawing_templates(tmp_path)
        return build_drawing_record(templates, name, "Plantaceae", (20, 50), HERB_TRAITS | traits)

    return build
