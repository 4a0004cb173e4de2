import pytest
from tests.content.image_factory import create_image, encode_image, write_image_csv
from tests.content.image_server import Response

from florula_content.library.image_library import ImageLibrary, edit_library, get_review_code
from florula_content.pack.galleries import plan_galleries


@pytest.fixture
def library_directory(tmp_path):
    return tmp_path / "library"


@pytest.fixture
def run_images(run_command, library_directory):
    return lambda *arguments: run_command(
        "images", *arguments, "--library-directory", library_directory
    )


@pytest.fixture
def download_images(run_images, image_server, tmp_path):
    rows = [
        {
            "url": image_server.queue_responses(
                f"/{seed}", Response(encode_image(create_image(seed)))
            )
        }
        for seed in (1, 2)
    ]
    path = write_image_csv(tmp_path / "source", rows)
    return lambda: run_images("import", path, "--interval-seconds", 0)


def get_first_review_code(library_directory):
    return get_review_code(ImageLibrary(library_directory).pending.images[0])


def count_photos(corpus, library_directory):
    return sum(image.kind == "photo" for image in plan_galleries(corpus, library_directory)[1])


def test_imports_own_photos_with_the_given_credit(run_images, tmp_path, library_directory):
    (tmp_path / "photos").mkdir()
    create_image(1).save(tmp_path / "photos/bellis-perennis.jpg")
    run_images("import", "photos", "--author", "Owner", "--license", "cc by-sa 4.0", "--quiz")
    (image,) = ImageLibrary(library_directory).accepted.images
    assert (image.author, image.license, image.is_quiz_image) == ("Owner", "CC-BY-SA-4.0", True)


def test_import_fails_if_a_row_is_refused(run_images, tmp_path):
    path = write_image_csv(tmp_path / "source", [{"file": "a.png", "author": ""}])
    assert run_images("import", path).exit_code == 1


def test_import_needs_a_library_directory(run_command):
    assert "IMAGE_LIBRARY_DIRECTORY" in run_command("images", "import", "photos").stderr


def test_refuses_to_change_a_library_that_is_in_use(run_images, library_directory):
    with edit_library(library_directory, create=True):
        assert "another command" in run_images("accept", "--all").stderr


def test_downloads_stay_out_of_the_pack(download_images, corpus, library_directory):
    assert "downloaded for review 2" in download_images().stdout
    assert count_photos(corpus, library_directory) == 0


def test_an_accepted_download_enters_the_pack(
    download_images, run_images, corpus, library_directory
):
    download_images()
    run_images("accept", get_first_review_code(library_directory))
    assert count_photos(corpus, library_directory) == 1


def test_an_unknown_code_accepts_nothing(download_images, run_images, corpus, library_directory):
    download_images()
    result = run_images("accept", get_first_review_code(library_directory), "unknown")
    assert "'unknown'" in result.stderr
    assert count_photos(corpus, library_directory) == 0


def test_accept_without_a_selection_is_refused(run_images):
    assert run_images("accept").exit_code == 2


@pytest.mark.parametrize("decision", ["accept", "reject"])
def test_a_second_import_requests_nothing(
    download_images, run_images, image_server, library_directory, decision
):
    download_images()
    run_images(decision, get_first_review_code(library_directory))
    download_images()
    assert len(image_server.request_headers) == 2


def test_renders_a_contact_sheet_of_pending_images(download_images, run_images):
    download_images()
    assert "2 images on 1 sheets" in run_images("render-contact-sheet", "pending").stdout


def test_a_contact_sheet_refuses_an_unknown_taxon(run_command):
    result = run_command("images", "render-contact-sheet", "--taxon", "Rosaceae")
    assert "no family, genus or species is named" in result.stderr


def test_accept_does_not_create_a_library(run_command, tmp_path):
    result = run_command("images", "accept", "--all", "--library-directory", "misspelt")
    assert "is not an image library" in result.stderr
    assert not (tmp_path / "misspelt").exists()
