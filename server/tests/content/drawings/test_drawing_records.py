import pickle
import subprocess
import sys

import pytest

from florula_content.drawings.records import DrawingTemplateError


def test_traits_select_the_organ_type(build_record):
    assert build_record(leaf_division=["pinnate", "simple"]).leaf.type == "pinnate"


@pytest.mark.parametrize(("inflorescence", "expected_count"), [("spike", 1), ("whorls", 6)])
def test_inflorescence_trait_sets_the_flowers_per_node(build_record, inflorescence, expected_count):
    record = build_record(inflorescence=[inflorescence])

    assert record.inflorescence.flowers_per_node == expected_count


def test_species_overrides_genus_and_genus_overrides_family(build_record):
    record = build_record("""
family: {leaf: {tooth_count: 5, vein_count: 5, petiole_ratio: 0.5}}
genera: {Planta: {leaf: {tooth_count: 6, vein_count: 6}}}
species: {Planta exempli: {leaf: {tooth_count: 7}}}
""")
    leaf = record.leaf
    assert (leaf.petiole_ratio, leaf.vein_count, leaf.tooth_count) == (0.5, 6, 7)


def test_changing_the_type_discards_inherited_fields(build_record):
    record = build_record("""
family: {inflorescence: {type: raceme, length: 11}}
genera: {Planta: {inflorescence: {type: umbel}}}
""")
    assert record.inflorescence.length != 11


def test_basal_leaf_inherits_the_leaf_section(build_record):
    assert build_record("family: {leaf: {vein_count: 9}}").basal_leaf.vein_count == 9


@pytest.mark.parametrize(("shape", "expected"), [("lanceolate", "lanceolate"), ("heart", "ovate")])
def test_template_selects_only_a_leaf_shape_that_the_species_has(build_record, shape, expected):
    assert build_record(f"family: {{leaf: {{shape: {shape}}}}}").leaf.shape == expected


def test_width_ratio_is_clamped_to_the_leaf_shape(build_record):
    record = build_record("family: {leaf: {width_ratio: 1.0}}", leaf_shape=["linear"])
    assert record.leaf.get_outline(record).width_ratio < 0.2


def test_tint_of_another_color_leaves_the_flower_color_unchanged(build_record):
    record = build_record('family: {tints: {blue: "#3050c0"}}')
    assert record.flower_color.tolist() == build_record().flower_color.tolist()


def test_json_includes_fields_of_the_concrete_organ_type(build_record):
    changed = build_record("family: {leaf: {vein_count: 9}}")
    assert changed.model_dump_json() != build_record().model_dump_json()


def test_record_survives_pickling(build_record):
    record = build_record()
    assert pickle.loads(pickle.dumps(record)).model_dump_json() == record.model_dump_json()


@pytest.mark.parametrize(
    ("template", "expected"),
    [
        ("family: {leaf: {vein_count: 99}}", "family.leaf.vein_count = 99"),
        ("genera: {Planta: {leaf: {veins: 3}}}", "genera.Planta.leaf.veins = 3: unknown field"),
        ("family: {flower: {type: cube}}", "family.flower.type = 'cube'"),
        ('family: {tints: {blue: "#ffcc00"}}', "#ffcc00 is not a shade of blue"),
        ("family: {views: {insets: [cube]}}", "unknown figures ['cube']"),
        ("family: {flower: {involucre_hairs: hariy}}", "family.flower.involucre_hairs = 'hariy'"),
        ("family: {flower: {type: clawed, tube_length: 0}}", "family.flower.tube_length = 0"),
        ("family: [", "invalid YAML"),
    ],
)
def test_template_error_names_file_field_and_value(build_record, template, expected):
    with pytest.raises(DrawingTemplateError) as error:
        build_record(template)
    assert "plantaceae.yaml" in str(error.value)
    assert expected in str(error.value)


def test_records_module_does_not_import_matplotlib():
    script = "import sys, florula_content.drawings.records; print('matplotlib' in sys.modules)"
    output = subprocess.check_output([sys.executable, "-c", script], text=True)
    assert output.strip() == "False"
