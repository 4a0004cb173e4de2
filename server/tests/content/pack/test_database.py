import json
import sqlite3
from collections import defaultdict
from contextlib import closing

import pytest
from tests.content.image_factory import write_image_csv

from florula_content.pack.database import serialize_database
from florula_content.pack.galleries import plan_galleries
from florula_content.pack.image_properties import DRAWING_PROPERTIES

VALUE_JOIN = "JOIN trait_value ON trait_value.id = trait_value_id"


@pytest.fixture(scope="module")
def select_rows(corpus, tmp_path_factory):
    rows = [
        {"file": "flower.webp", "organ": "flower"},
        {"file": "leaf.webp", "organ": "leaf"},
        {
            "file": "two-colours.webp",
            "organ": "flower",
            "species_id": 4,
            "scientific_name": "Ranunculus montanus aggr.",
        },
    ]
    library_directory = write_image_csv(tmp_path_factory.mktemp("library"), rows).parent
    galleries = plan_galleries(corpus, library_directory)
    data = serialize_database(corpus, galleries, defaultdict(lambda: DRAWING_PROPERTIES))
    with closing(sqlite3.connect(":memory:")) as connection:
        connection.deserialize(data)
        yield lambda query, *parameters: connection.execute(query, parameters).fetchall()


def select_example(select_rows, trait_code, value_code):
    return select_rows(
        f"""SELECT species_id, kind, organ FROM trait_example {VALUE_JOIN}
        JOIN trait ON trait.id = trait_id JOIN image ON image.id = image_id
        WHERE trait.code = ? AND trait_value.code = ?""",
        trait_code,
        value_code,
    )


def test_has_schema_version_1(select_rows):
    assert select_rows("PRAGMA user_version") == [(1,)]


def test_every_reference_resolves(select_rows):
    assert select_rows("PRAGMA foreign_key_check") == []


def test_stores_the_fields_of_a_species(select_rows):
    assert select_rows(
        """SELECT species.sci_name, author, common_name_de, common_name_de_ch, common_name_en,
        family.sci_name, genus.sci_name, height_min_cm, height_max_cm, flowering_first_month,
        flowering_last_month, is_toxic, red_list_ch, red_list_de, origin_ch, origin_de
        FROM species JOIN family ON family.id = species.family_id
        JOIN genus ON genus.id = genus_id WHERE species.id = 1"""
    ) == [
        (
            *("Bellis perennis", "L.", "Gänseblümchen", "Massliebchen", "Daisy"),
            *("Asteraceae", "Bellis", 5, 25, 3, 5, 0, "LC", "3", "I", None),
        )
    ]


def test_stores_key_features_as_json(select_rows):
    (row,) = select_rows(
        "SELECT key_features FROM species_text WHERE species_id = 1 AND language = 'de'"
    )
    assert json.loads(row[0])[0] == {"organ": "leaf", "text": "Blätter weich"}


def test_species_traits_include_the_derived_values(select_rows):
    rows = select_rows(f"SELECT code FROM species_trait {VALUE_JOIN} WHERE species_id = 1")
    assert {"under_10_cm", "10_to_30_cm", "3", "4", "5"} <= {code for (code,) in rows}


def test_flower_color_is_inapplicable_to_ferns_and_conifers(select_rows):
    assert select_rows(
        """SELECT species_id FROM species_inapplicable_trait JOIN trait ON trait.id = trait_id
        WHERE code = 'flower_color' ORDER BY species_id"""
    ) == [(5,), (6,), (7,)]


def test_stores_the_values_of_every_condition(select_rows):
    assert select_rows(
        f"""SELECT trait_value.code FROM trait_condition {VALUE_JOIN}
        JOIN trait ON trait.id = trait_condition.trait_id
        WHERE trait.code = 'bud_color' ORDER BY trait_value.id"""
    ) == [("woody",), ("tree",), ("shrub",)]


def test_trait_ids_follow_the_display_order(select_rows):
    rows = select_rows("SELECT category FROM trait GROUP BY category ORDER BY min(id)")
    assert [name for (name,) in rows] == ["habit", "flower", "leaf", "stem", "fruit", "habitat"]


def test_the_example_of_a_color_is_a_flower_photo(select_rows):
    assert select_example(select_rows, "flower_color", "white") == [(1, "photo", "flower")]


def test_an_example_prefers_a_species_that_has_only_that_value(select_rows):
    assert select_example(select_rows, "flower_color", "yellow") == [(3, "drawing", "flower")]


def test_the_example_of_a_leaf_character_is_the_leaf_drawing(select_rows):
    assert select_example(select_rows, "leaf_division", "simple") == [(1, "drawing", "leaf")]


def test_a_value_that_no_species_has_gets_no_example(select_rows):
    assert select_example(select_rows, "flower_color", "blue") == []


@pytest.mark.parametrize("rank", ["family", "genus"])
def test_every_taxon_has_three_images(select_rows, rank):
    assert select_rows(f"SELECT count(*) FROM {rank}_image GROUP BY {rank}_id") == [(3,)] * 5


def test_stores_the_sides_of_a_difference_with_their_species(select_rows):
    assert select_rows(
        """SELECT first_species_id, first_text, second_species_id, second_text FROM lookalike
        JOIN lookalike_difference ON lookalike_id = id WHERE language = 'en'"""
    ) == [(1, "none", 2, "garlic")]


def test_stores_glossary_forms_as_json(select_rows):
    assert select_rows("SELECT term, forms FROM glossary_term WHERE language = 'de'") == [
        ("Sporn", '["Sporne"]')
    ]
