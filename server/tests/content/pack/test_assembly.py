import hashlib
import io
import json
import shutil
import sqlite3
import zipfile
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import replace

import pytest
from PIL import Image
from tests.content.fake_drawings import FakeRenderer
from tests.content.image_factory import write_image_csv

from florula_content.errors import ContentError
from florula_content.pack.assembly import assemble_pack
from florula_content.pack.galleries import plan_galleries
from florula_content.pack.image_cache import ImageCache


class PackFixture:
    """Assembles a pack of two species with a fake renderer."""

    def __init__(self, directory, corpus):
        self.directory = directory
        self.library_directory = directory / "library"
        self.renderer = FakeRenderer()
        genera = [genus for genus in corpus.genera if genus.scientific_name in ("Allium", "Bellis")]
        self.corpus = replace(
            corpus, species=corpus.species[:2], genera=genera, families=corpus.families[:2]
        )
        write_image_csv(self.library_directory, [{"file": "a.webp"}, {"file": "b.png"}])

    def assemble(self, max_size_mb=400):
        self.renderer.rendered_species_ids.clear()
        with ThreadPoolExecutor(1) as executor:
            assemble_pack(
                self.directory,
                self.corpus,
                plan_galleries(self.corpus, self.library_directory),
                self.renderer.create_source(self.corpus),
                ImageCache(self.directory / "cache", executor),
                max_size_mb,
            )

    def read_json(self, name):
        return json.loads((self.directory / name).read_bytes())

    def read_members(self):
        with zipfile.ZipFile(self.directory / "pack.zip") as archive:
            return {name: archive.read(name) for name in archive.namelist()}

    def select_rows(self, query):
        with closing(sqlite3.connect(":memory:")) as connection:
            connection.deserialize(self.read_members()["content.db"])
            return connection.execute(query).fetchall()


@pytest.fixture
def pack(tmp_path, corpus):
    return PackFixture(tmp_path, corpus)


@pytest.fixture(scope="module")
def assembled_pack(tmp_path_factory, corpus):
    pack = PackFixture(tmp_path_factory.mktemp("pack"), corpus)
    pack.assemble()
    return pack


def test_the_manifest_describes_the_index(assembled_pack):
    index_digest = hashlib.sha256(
        (assembled_pack.directory / "index.json").read_bytes()
    ).hexdigest()
    members = assembled_pack.read_members()
    assert assembled_pack.read_json("manifest.json") == {
        "version": index_digest[:12],
        "fileCount": len(members),
        "sha256": index_digest,
        "totalBytes": sum(map(len, members.values())),
        "formatVersion": 1,
    }


def test_each_index_entry_is_the_byte_range_of_its_member(assembled_pack):
    archive_data = (assembled_pack.directory / "pack.zip").read_bytes()
    assert {
        entry["path"]: (archive_data[entry["offset"] :][: entry["sizeBytes"]], entry["sha256"])
        for entry in assembled_pack.read_json("index.json")["files"]
    } == {
        path: (data, hashlib.sha256(data).hexdigest())
        for path, data in assembled_pack.read_members().items()
    }


def test_the_members_are_the_files_that_the_database_names(assembled_pack):
    rows = assembled_pack.select_rows(
        "SELECT file FROM image UNION SELECT thumbnail_file FROM species"
    )
    assert set(assembled_pack.read_members()) == {"content.db", *(file for (file,) in rows)}


def test_every_image_is_a_webp_of_its_recorded_size(assembled_pack):
    members = assembled_pack.read_members()
    for file, width, height in assembled_pack.select_rows("SELECT file, width, height FROM image"):
        image = Image.open(io.BytesIO(members[file]))
        assert (image.format, image.size) == ("WEBP", (width, height))


@pytest.mark.parametrize("path", ["thumbnails/1.webp", "thumbnails/2.webp"])
def test_thumbnails_are_square(assembled_pack, path):
    assert Image.open(io.BytesIO(assembled_pack.read_members()[path])).size == (192, 192)


def test_the_placeholder_is_the_mean_color_of_a_photo(pack):
    Image.new("RGB", (20, 20), "#336699").save(pack.library_directory / "a.webp", lossless=True)
    pack.assemble()
    query = "SELECT placeholder_color FROM image WHERE species_id = 1 AND position = 0"
    assert pack.select_rows(query) == [("#336699",)]


def test_a_changed_record_renders_only_that_species(pack):
    pack.assemble()
    first, second = pack.corpus.species
    changed_species = second.model_copy(update={"height_cm": (20, 50)})
    pack.corpus = replace(pack.corpus, species=(first, changed_species))
    pack.assemble()
    assert pack.renderer.rendered_species_ids == [2] * 4


def test_a_changed_renderer_renders_every_species(pack):
    pack.assemble()
    pack.renderer.digest = "second"
    pack.assemble()
    assert len(pack.renderer.rendered_species_ids) == 8


def test_refuses_identical_files(pack):
    shutil.copy(pack.library_directory / "a.webp", pack.library_directory / "copy.webp")
    write_image_csv(pack.library_directory, [{"file": "a.webp"}, {"file": "copy.webp"}])
    with pytest.raises(ContentError, match=r"copy\.webp is identical to .*a\.webp"):
        pack.assemble()


def test_refuses_a_pack_over_the_size_limit(pack):
    with pytest.raises(ContentError, match=r"the limit is 0\.01 MB"):
        pack.assemble(max_size_mb=0.01)


def test_names_every_broken_library_file(pack):
    for file in ("a.webp", "b.png"):
        (pack.library_directory / file).write_text(file)
    with pytest.raises(
        ContentError, match=r"a\.webp: image is broken.*\n.*b\.png: image is broken"
    ):
        pack.assemble()
