import pytest
from tests.content.image_factory import write_image_csv

from florula_content.library.image_library import ImageLibrary, edit_library


@pytest.fixture
def library_directory(tmp_path):
    write_image_csv(tmp_path, [])
    write_image_csv(tmp_path / "pending", [{"file": "a.webp"}, {"file": "b.webp"}])
    return tmp_path


def accept_first_image(library):
    library.accept_image(library.pending.images[0], is_quiz_image=None)


def count_stored_images(library_directory):
    library = ImageLibrary(library_directory)
    return {"accepted": len(library.accepted.images), "pending": len(library.pending.images)}


def test_an_interrupted_command_keeps_its_changes(library_directory):
    def accept_and_interrupt():
        with edit_library(library_directory) as library:
            accept_first_image(library)
            raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        accept_and_interrupt()
    assert count_stored_images(library_directory) == {"accepted": 1, "pending": 1}


def test_the_library_stays_intact_if_changes_are_never_saved(library_directory):
    accept_first_image(ImageLibrary(library_directory))
    assert count_stored_images(library_directory) == {"accepted": 0, "pending": 2}


def test_accepting_an_image_deletes_its_pending_file(library_directory):
    with edit_library(library_directory) as library:
        accept_first_image(library)
    assert not (library_directory / "pending/a.webp").exists()
