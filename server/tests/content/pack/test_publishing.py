import pytest

from florula_content.errors import ContentError
from florula_content.pack.publishing import PackPublisher


def publish_version(pack_directory, fingerprint, error=None):
    publisher = PackPublisher(pack_directory)
    with publisher.hold_lock(), publisher.stage_version(fingerprint) as directory:
        (directory / "manifest.json").write_text(fingerprint)
        if error:
            raise error


def read_stored_versions(directory):
    return [path.read_text() for path in directory.glob(".pack-versions/*/manifest.json")]


def test_readers_see_the_previous_version_during_a_build(tmp_path):
    publish_version(tmp_path / "pack", "first")
    with PackPublisher(tmp_path / "pack").stage_version("second") as directory:
        (directory / "manifest.json").write_text("second")
        assert (tmp_path / "pack/manifest.json").read_text() == "first"
    assert (tmp_path / "pack/manifest.json").read_text() == "second"


def test_removes_the_previous_version(tmp_path):
    publish_version(tmp_path / "pack", "first")
    publish_version(tmp_path / "pack", "second")
    assert read_stored_versions(tmp_path) == ["second"]


def test_an_interrupted_build_leaves_only_the_previous_version(tmp_path):
    publish_version(tmp_path / "pack", "first")
    with pytest.raises(KeyboardInterrupt):
        publish_version(tmp_path / "pack", "second", KeyboardInterrupt())
    assert read_stored_versions(tmp_path) == ["first"]


def test_the_link_survives_a_move_of_its_parent(tmp_path):
    publish_version(tmp_path / "before/pack", "first")
    (tmp_path / "before").rename(tmp_path / "after")
    assert (tmp_path / "after/pack/manifest.json").read_text() == "first"


def test_replaces_an_empty_directory(tmp_path):
    (tmp_path / "pack").mkdir()
    publish_version(tmp_path / "pack", "first")
    assert (tmp_path / "pack").is_symlink()


def test_refuses_to_replace_a_directory_with_other_files(tmp_path):
    (tmp_path / "pack").mkdir()
    (tmp_path / "pack/notes.txt").write_text("notes")
    with pytest.raises(ContentError, match="was not created by this command"):
        publish_version(tmp_path / "pack", "first")
    assert (tmp_path / "pack/notes.txt").exists()
