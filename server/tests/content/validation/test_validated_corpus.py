import pytest
from tests.content.content_factory import (
    FEATURES,
    create_exam_format,
    create_lookalike,
    create_taxon,
    create_text,
)

from florula_content.errors import ContentError
from florula_content.validation.validated_corpus import load_corpus


def get_problems(content):
    with pytest.raises(ContentError) as error:
        load_corpus(content.directory)
    return error.value.problems


def get_only_problem(content):
    (problem,) = get_problems(content)
    return problem


def test_names_the_file_field_and_value(content):
    content.update_traits(1, flower_color=["magenta"])
    assert "species/1.yaml: traits.flower_color has unknown value 'magenta'" in get_only_problem(
        content
    )


def test_lists_the_problems_of_all_files_at_once(content):
    content.update_species(1, flowering_months=[3, 13])
    content.update_traits(2, flower_color=["magenta"])
    (content.directory / "genera/pinus.yaml").write_text("intro: [")
    assert len(get_problems(content)) == 3


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"height_cm": [30, 10]}, "height_cm has invalid value [30, 10]"),
        ({"facts": {"de": "Text"}}, "facts.en is missing"),
        ({"colour": "red"}, "colour is not a known field"),
        ({"morphology": create_text(40, 4) | {"de": "Zu kurz."}}, "morphology.de has 2 words"),
        ({"facts": create_text(25, 4) | {"en": "word " * 61}}, "facts.en has 61 words"),
        ({"key_features": FEATURES[:1]}, "key_features has 1 entries"),
        (
            {"key_features": [FEATURES[0] | {"en": "A small Ranunculus"}, FEATURES[1]]},
            "key_features.0.en contains the name 'Ranunculus'",
        ),
        ({"is_toxic": True}, "warning is missing"),
        ({"levels": ["GOLD"]}, "levels has unknown value 'GOLD'"),
        ({"levels": ["L2"]}, "species_count is 3, but 4 species have level L2"),
        ({"id": 2**63}, "id has invalid value"),
        ({"id": 1}, "id has value '1'"),
        ({"common_names": {"de": "massliebchen", "de_ch": "Anders"}}, "has value 'massliebchen'"),
        ({"scientific_name": "Carex flacca"}, "genus 'Carex', which has no file"),
        ({"traits": {"height": ["under_10_cm"]}}, "traits.plant_group is missing"),
    ],
)
def test_rejects_an_invalid_species_field(content, fields, expected):
    content.update_species(4, **fields)
    assert expected in get_only_problem(content)


@pytest.mark.parametrize(
    ("traits", "expected"),
    [
        ({"smell": ["none"]}, "unknown trait 'smell'"),
        ({"scent": []}, "traits.scent is empty"),
        ({"scent": ["none", "garlic"]}, "expected a single value"),
        ({"flower_color": ["red", "red"]}, "repeats a value"),
        ({"height": ["under_10_cm"]}, "is derived"),
        ({"ligule": ["long"]}, "applies only when plant_group is one of ['grass']"),
        ({"flower_color": ["yellow"]}, "traits has the same set of values as"),
    ],
)
def test_rejects_an_invalid_trait(content, traits, expected):
    content.update_traits(4, **traits)
    assert expected in get_only_problem(content)


def test_rejects_a_species_outside_the_containing_level(content):
    content.update_species(1, levels=["L1"])
    assert "levels has 'L1' but not 'L2'" in get_problems(content)[0]


def test_rejects_a_repeated_key(content):
    with (content.directory / "species/1.yaml").open("a") as file:
        file.write("is_toxic: true\n")
    assert "repeated key 'is_toxic'" in get_only_problem(content)


def test_rejects_a_file_that_is_not_utf_8(content):
    path = content.directory / "species/1.yaml"
    path.write_bytes(path.read_text(encoding="utf-8").encode("cp1252"))
    assert "species/1.yaml: invalid UTF-8 YAML" in get_only_problem(content)


def test_reads_a_file_with_a_byte_order_mark_and_crlf(content):
    path = content.directory / "species/1.yaml"
    path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")
    assert load_corpus(content.directory).species[0].common_names.de == "Gänseblümchen"


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (("Allium ursinum", "Bellis perennis"), "as does"),
        (("Allium ursinum", "Allium ursinum"), "twice"),
        (("Allium ursinum", "Colchicum autumnale"), "unknown value 'Colchicum autumnale'"),
    ],
)
def test_rejects_an_invalid_lookalike(content, names, expected):
    content.write_file("lookalikes/second.yaml", [create_lookalike(*names)])
    assert expected in get_only_problem(content)


def test_rejects_a_genus_without_its_family(content):
    (content.directory / "families/pinaceae.yaml").unlink()
    assert "family has value 'Pinaceae'" in get_only_problem(content)


def test_rejects_a_genus_without_species(content):
    content.write_file("genera/abies.yaml", create_taxon("Abies") | {"family": "Pinaceae"})
    assert "'Abies' has no species" in get_only_problem(content)


def test_rejects_a_family_feature_that_names_the_family(content):
    features = [FEATURES[0] | {"de": "Wie alle Pinaceae"}, FEATURES[1]]
    content.update_file("families/pinaceae.yaml", features=features)
    assert "features.0.de contains the name 'Pinaceae'" in get_only_problem(content)


def test_rejects_a_level_without_an_exam_format(content):
    content.write_file("exams.yaml", [create_exam_format("L1")])
    assert "'L2' has no entry in exams.yaml" in get_only_problem(content)


def test_rejects_a_condition_on_an_unknown_value(content):
    traits = content.read_file("traits/stem.yaml")
    traits[0]["applies_when"] = {"plant_group": ["moss"]}
    content.write_file("traits/stem.yaml", traits)
    assert "applies_when.plant_group has unknown value 'moss'" in get_only_problem(content)


def test_reports_a_missing_trait_file_without_its_consequences(content):
    (content.directory / "traits/flower.yaml").unlink()
    assert "traits/flower.yaml" in get_only_problem(content)


def test_rejects_a_value_that_yaml_reads_as_an_invalid_date(content):
    path = content.directory / "species/1.yaml"
    path.write_bytes(path.read_bytes().replace(b"author: L.", b"author: 2027-13-01"))
    assert "species/1.yaml: invalid date" in get_only_problem(content)


@pytest.mark.parametrize(
    ("file", "expected"),
    [
        ("species/8.yml", "species/8.yml: the extension must be .yaml"),
        ("traits/root.yaml", "traits/root.yaml: unknown trait category"),
    ],
)
def test_rejects_a_file_that_would_not_be_read(content, file, expected):
    content.write_file(file, [])
    assert expected in get_only_problem(content)
