import csv

import pytest
from tests.content.image_factory import create_image, encode_image, write_image_csv
from tests.content.image_server import Response

from florula_content.errors import ContentError
from florula_content.library.downloader import Downloader, create_http_client
from florula_content.library.image_library import edit_library
from florula_content.library.importer import ImageImporter
from florula_content.library.library_csv import read_library
from florula_content.species_matcher import SpeciesMatcher


@pytest.fixture
def source_directory(tmp_path):
    (tmp_path / "source").mkdir()
    return tmp_path / "source"


@pytest.fixture
def library_directory(tmp_path):
    return tmp_path / "library"


@pytest.fixture
def import_source(corpus, library_directory):
    def run_importer(source, **default_cells):
        with (
            edit_library(library_directory, create=True) as library,
            create_http_client(None) as client,
        ):
            downloader = Downloader(client, library.partial_download_directory, interval_seconds=0)
            importer = ImageImporter(library, SpeciesMatcher(corpus), downloader)
            return importer.import_source(source, default_cells)

    return run_importer


@pytest.fixture
def import_rows(import_source, source_directory):
    return lambda *rows: import_source(write_image_csv(source_directory, rows))


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"author": ""}, "requires a credit"),
        ({"license": ""}, "license is missing"),
        ({"license": "CC BY-NC 4.0"}, "non-commercial"),
        ({"license": "CC-BY-ND-2.0"}, "no-derivatives"),
        ({"license": "All rights reserved"}, "expected CC-BY"),
        ({"scientific_name": "Foo bar"}, "'Foo bar' matches no single species"),
        ({"species_id": 2}, "species_id is 2, but 'Bellis perennis' has id 1"),
        ({"file": "../outside.png"}, "is outside"),
        ({"organ": "root"}, "organ has invalid value 'root'"),
        ({"source_url": "my camera"}, "source_url has invalid value"),
    ],
)
def test_refuses_an_invalid_row_and_keeps_the_next(import_rows, library_directory, cells, expected):
    (problem,) = import_rows({"file": "invalid.png"} | cells, {"file": "valid.png"}).problems
    assert "row 2" in problem
    assert expected in problem
    assert len(read_library(library_directory)) == 1


def test_refuses_a_symbolic_link_out_of_the_directory(import_rows, source_directory, tmp_path):
    create_image(1).save(tmp_path / "outside.png")
    (source_directory / "link.png").symlink_to(tmp_path / "outside.png")
    assert "is outside" in import_rows({"file": "link.png"}).problems[0]


def test_a_public_domain_image_needs_no_author(import_rows):
    assert import_rows({"file": "a.png", "author": "", "license": "public-domain"}).added_count == 1


@pytest.mark.parametrize("cell", ["1", "1.0", "TRUE", "yes"])
def test_reads_the_usual_spellings_of_true(import_rows, library_directory, cell):
    import_rows({"file": "a.png", "is_quiz_image": cell})
    assert read_library(library_directory)[0].is_quiz_image


def test_a_repeated_import_adds_nothing(import_rows):
    import_rows({"file": "a.png"})
    report = import_rows({"file": "a.png"})
    assert (report.added_count, report.duplicate_count) == (0, 1)


def test_a_rescaled_copy_is_a_duplicate(import_rows, source_directory):
    create_image(1, (800, 600)).save(source_directory / "large.png")
    create_image(1, (400, 300)).save(source_directory / "small.jpg", quality=90)
    assert import_rows({"file": "large.png"}, {"file": "small.jpg"}).duplicate_count == 1


def test_refuses_the_same_image_for_a_second_species(import_rows):
    second_row = {"file": "a.png", "species_id": 2, "scientific_name": "Allium ursinum"}
    (problem,) = import_rows({"file": "a.png"}, second_row).problems
    assert "already in the library as Bellis perennis" in problem


def test_an_author_that_looks_like_a_formula_stays_text(import_rows, library_directory):
    import_rows({"file": "a.png", "author": "=1+1"})
    with (library_directory / "images.csv").open() as file:
        assert next(csv.DictReader(file))["author"] == "'=1+1"
    assert read_library(library_directory)[0].author == "=1+1"


def test_keeps_a_column_that_the_owner_added_to_the_library(import_rows, library_directory):
    path = write_image_csv(library_directory, [{"file": "old.webp"}])
    header, row = path.read_text().splitlines()
    path.write_text(f"{header},notes\n{row},blurred\n")
    import_rows({"file": "new.png"})
    assert read_library(library_directory)[0].get_cells()["notes"] == "blurred"


def test_reads_a_spreadsheet_export(import_source, source_directory, library_directory):
    create_image(1).save(source_directory / "a.png")
    text = "List\r\nFile;Scientific Name;Author;License\r\na.png;Ficaria verna;Zoë;CC0\r\n;;;\r\n"
    (source_directory / "list.csv").write_bytes(text.encode("utf-8-sig"))
    import_source(source_directory / "list.csv")
    (image,) = read_library(library_directory)
    assert (image.species_id, image.author) == (3, "Zoë")


def test_refuses_a_credit_in_another_encoding(import_source, source_directory):
    path = write_image_csv(source_directory, [{"file": "a.png", "author": "Zoë"}])
    path.write_bytes(path.read_text(encoding="utf-8").encode("cp1252"))
    assert "CSV UTF-8" in import_source(path).problems[0]


def test_refuses_a_csv_without_the_header(import_source, source_directory):
    (source_directory / "list.csv").write_text("a.png,Bellis perennis\n")
    with pytest.raises(ContentError, match="no header row"):
        import_source(source_directory / "list.csv")


@pytest.mark.parametrize(
    ("file", "expected"),
    [
        ("Allium_ursinum_leaf_2.JPG", (2, "leaf")),
        ("athyrium-filix-femina-1.png", (5, None)),
        ("Bärlauch/2026/IMG_0001.jpg", (2, None)),
    ],
)
def test_reads_species_and_organ_from_the_path(
    import_source, source_directory, library_directory, file, expected
):
    (source_directory / file).parent.mkdir(parents=True, exist_ok=True)
    create_image(1).save(source_directory / file)
    import_source(source_directory, license="CC0")
    (image,) = read_library(library_directory)
    assert (image.species_id, image.organ) == expected


def test_refuses_a_download_that_is_not_an_image(import_rows, image_server):
    url = image_server.queue_responses("/a", Response(b"<html>Sign in</html>"))
    assert "image is broken" in import_rows({"url": url}).problems[0]


def test_does_not_download_a_refused_row(import_rows, image_server):
    import_rows({"url": image_server.queue_responses("/a"), "license": "CC-BY-NC-4.0"})
    assert image_server.request_headers == []


def test_a_long_retry_after_stops_the_import(import_rows, image_server):
    refusal = Response(status=429, headers={"Retry-After": 7200})
    report = import_rows(
        {"url": image_server.queue_responses("/a", refusal)},
        {"url": image_server.queue_responses("/b", Response(encode_image(create_image(1))))},
    )
    assert "pause of 7200 s" in report.problems[0]
    assert len(image_server.request_headers) == 1


def test_refuses_a_credit_that_an_unquoted_comma_splits(import_source, source_directory):
    create_image(1).save(source_directory / "a.png")
    text = "file,scientific_name,license,author\na.png,Bellis perennis,CC-BY,Author, Test\n"
    (source_directory / "list.csv").write_text(text)
    assert "more cells than the header" in import_source(source_directory / "list.csv").problems[0]


def test_the_default_license_replaces_a_missing_column(import_source, source_directory):
    create_image(1).save(source_directory / "a.png")
    (source_directory / "list.csv").write_text("file,scientific_name\na.png,Bellis perennis\n")
    assert import_source(source_directory / "list.csv", license="CC0").added_count == 1
