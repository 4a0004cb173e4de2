"""Builds with the real renderer and process pool, for a single species."""

import pytest
from tests.content.image_factory import write_image_csv

BUILD_COMMAND = ("pack", "build", "--workers", "1")


@pytest.fixture(autouse=True)
def reduce_content_to_one_species(content):
    content.keep_first_species_only()


@pytest.fixture
def build_pack(run_command, tmp_path_factory):
    cache_directory = tmp_path_factory.getbasetemp() / "pack-command-cache"
    return lambda: run_command(*BUILD_COMMAND, "--cache-directory", cache_directory)


def read_pack(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


def test_two_cold_builds_give_the_same_bytes(run_command, tmp_path):
    for name in ("first", "second"):
        run_command(*BUILD_COMMAND, "--pack-directory", name, "--cache-directory", f"{name}-cache")
    assert sorted(read_pack(tmp_path / "first")) == ["index.json", "manifest.json", "pack.zip"]
    assert read_pack(tmp_path / "first") == read_pack(tmp_path / "second")


def test_recognises_an_unchanged_pack(build_pack):
    build_pack()
    assert "is up to date" in build_pack().stdout


def test_rebuilds_after_a_content_change(build_pack, content):
    build_pack()
    content.update_species(1, author="Mill.")
    assert "is published" in build_pack().stdout


def test_rebuilds_after_a_library_file_changes(build_pack, tmp_path, monkeypatch):
    write_image_csv(tmp_path / "library", [{"file": "a.webp"}])
    write_image_csv(tmp_path / "other", [{"file": "b.webp"}])
    monkeypatch.setenv("IMAGE_LIBRARY_DIRECTORY", "library")
    build_pack()
    (tmp_path / "other/b.webp").replace(tmp_path / "library/a.webp")
    assert "is published" in build_pack().stdout


def test_rebuilds_a_truncated_pack(build_pack, tmp_path):
    build_pack()
    expected = read_pack(tmp_path / "build/pack")
    (tmp_path / "build/pack/pack.zip").write_bytes(expected["pack.zip"][:1000])
    build_pack()
    assert read_pack(tmp_path / "build/pack") == expected


def test_a_failed_build_leaves_the_previous_pack(build_pack, content, tmp_path):
    build_pack()
    expected = read_pack(tmp_path / "build/pack")
    content.update_traits(1, flower_color=["magenta"])
    assert build_pack().exit_code == 1
    assert read_pack(tmp_path / "build/pack") == expected


def test_reads_the_pack_directory_from_the_env_file(build_pack, tmp_path):
    (tmp_path / ".env").write_text("PACK_DIRECTORY=served\n")
    build_pack()
    assert (tmp_path / "served/manifest.json").exists()


def test_refuses_a_library_directory_without_an_index(build_pack, monkeypatch):
    monkeypatch.setenv("IMAGE_LIBRARY_DIRECTORY", "missing")
    assert "missing/images.csv: file does not exist" in build_pack().stderr


def test_renders_a_contact_sheet_of_drawings(run_command, tmp_path):
    run_command("images", "render-contact-sheet", "--view", "leaf", "--workers", "1")
    assert (tmp_path / "build/contact-sheets/drawings-001.jpg").exists()
