import pytest
from tests.content.image_factory import write_image_csv

from florula_content.errors import ContentError
from florula_content.pack.captions import create_drawing_caption
from florula_content.pack.galleries import plan_galleries
from florula_content.pack.illustrations import select_taxon_images
from florula_content.pack.pack_rules import check_galleries
from florula_content.pack.thumbnail_selection import get_thumbnail_source


@pytest.fixture
def plan_with_rows(corpus, tmp_path):
    return lambda *rows: plan_galleries(corpus, write_image_csv(tmp_path, rows).parent)


def test_photos_come_first_then_plates_then_drawings(plan_with_rows):
    gallery = plan_with_rows({"file": "a.webp", "kind": "plate"}, {"file": "b.webp"})[1]
    assert [image.kind for image in gallery] == ["photo", "plate", *["drawing"] * 4]


@pytest.mark.parametrize(
    ("quiz_cells", "expected"),
    [(["", 0], ["habit", "flower"]), ([1, 0], ["habit", "flower"]), ([1, 1], [])],
)
def test_drawings_join_fewer_than_two_quiz_images(plan_with_rows, quiz_cells, expected):
    rows = [
        {"file": f"{index}.webp", "is_quiz_image": cell} for index, cell in enumerate(quiz_cells)
    ]
    drawings = [image for image in plan_with_rows(*rows)[1] if image.kind == "drawing"]
    assert [image.organ for image in drawings if image.is_quiz_image] == expected


def test_ids_and_paths_survive_the_insertion_of_an_image(plan_with_rows):
    before = plan_with_rows({"file": "b.webp"})[1]
    after = plan_with_rows({"file": "a.webp"}, {"file": "b.webp"})[1]
    assert [(image.id, image.member_path) for image in after[1:]] == [
        (image.id, image.member_path) for image in before
    ]


def test_the_id_of_a_drawing_never_changes(corpus):
    assert plan_galleries(corpus, None)[1][0].id == 0x90B63761662B


def test_an_image_without_an_author_credits_its_source(plan_with_rows):
    row = {"file": "a.webp", "author": "", "license": "CC0", "source_url": "https://example.org/a"}
    assert plan_with_rows(row)[1][0].credit == "example.org"


def test_the_leaf_of_a_fern_is_captioned_as_a_schematic_frond(corpus):
    assert plan_galleries(corpus, None)[5][1].caption.en == "Frond, schematic drawing"


@pytest.mark.parametrize(
    ("plant_group", "view", "expected"),
    [
        ("woody", "habit", "Habit"),
        ("conifer", "flower", "Shoot with pollen cones"),
        ("grass", "leaf", "Stem and leaf sheath"),
        ("sedge", "flower", "Inflorescence"),
        ("horsetail", "leaf", "Stem and leaf sheath"),
    ],
)
def test_a_caption_names_what_the_view_shows(plant_group, view, expected):
    assert create_drawing_caption(view, plant_group).en == f"{expected}, schematic drawing"


@pytest.mark.parametrize(("kind", "expected"), [("photo", "photo"), ("plate", "drawing")])
def test_a_thumbnail_is_never_cropped_from_a_plate(corpus, plan_with_rows, kind, expected):
    gallery = plan_with_rows({"file": "a.webp", "kind": kind})[1]
    assert get_thumbnail_source(corpus.species[0], gallery).kind == expected


def test_the_thumbnail_of_a_herb_without_photos_shows_the_flower(corpus):
    gallery = plan_galleries(corpus, None)[1]
    assert get_thumbnail_source(corpus.species[0], gallery).source == "flower"


def test_the_thumbnail_of_a_grass_without_photos_shows_the_ripe_inflorescence(corpus):
    grass = corpus.species[0].model_copy(update={"traits": {"plant_group": ("grass",)}})
    assert get_thumbnail_source(grass, plan_galleries(corpus, None)[1]).source == "fruit"


@pytest.mark.parametrize(
    ("cells", "expected"),
    [({"species_id": 2}, "no species has species_id 2"), ({"license": "CC-BY-NC"}, "row 2")],
)
def test_refuses_an_invalid_library_row(plan_with_rows, cells, expected):
    with pytest.raises(ContentError, match=expected):
        plan_with_rows({"file": "a.webp"} | cells)


def test_a_gallery_needs_four_images(corpus):
    galleries = plan_galleries(corpus, None)
    galleries[1].pop()
    assert "3 images; expected 4" in next(check_galleries(corpus, galleries))


def test_a_gallery_needs_a_quiz_image(corpus):
    galleries = plan_galleries(corpus, None)
    galleries[1] = [image for image in galleries[1] + galleries[2] if not image.is_quiz_image]
    assert "no quiz image" in next(check_galleries(corpus, galleries))


def test_a_file_may_be_listed_only_once(corpus, plan_with_rows):
    galleries = plan_with_rows({"file": "a.webp"}, {"file": "a.webp"})
    assert "listed twice" in next(check_galleries(corpus, galleries))


def test_a_taxon_shows_three_different_species(corpus, plan_with_rows):
    galleries = plan_with_rows({"file": "a.webp"}, {"file": "b.webp"}, {"file": "c.webp"})
    images = select_taxon_images(corpus.species[:4], galleries)
    assert [image.species_id for image in images] == [1, 2, 3]


def test_a_taxon_of_one_species_shows_three_different_images(corpus):
    images = select_taxon_images(corpus.species[:1], plan_galleries(corpus, None))
    assert len({image.id for image in images}) == 3
