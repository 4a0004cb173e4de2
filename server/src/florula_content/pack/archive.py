"""Writes and verifies the three files of a content pack, format 1."""

import hashlib
import zipfile
from collections.abc import Iterable
from pathlib import Path

from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

FORMAT_VERSION = 1
MANIFEST_FILE_NAME = "manifest.json"
INDEX_FILE_NAME = "index.json"
ARCHIVE_FILE_NAME = "pack.zip"
VERSION_LENGTH = 12
MEMBER_PERMISSIONS = 0o644


class PackModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, frozen=True)

    def encode_json(self) -> bytes:
        return self.model_dump_json(by_alias=True).encode()


class IndexEntry(PackModel):
    path: str
    offset: int
    size_bytes: int
    sha256: str


class PackIndex(PackModel):
    files: list[IndexEntry]


class Manifest(PackModel):
    version: str
    file_count: int
    sha256: str
    total_bytes: int
    format_version: int


def write_archive(directory: Path, members: Iterable[tuple[str, bytes]]) -> PackIndex:
    """Writes pack.zip from (path, data) members, and returns the index of their data."""
    entries = []
    with (directory / ARCHIVE_FILE_NAME).open("wb") as file, zipfile.ZipFile(file, "w") as archive:
        for path, data in members:
            # A ZipInfo defaults to STORED and to a constant timestamp, which keeps builds equal.
            member = zipfile.ZipInfo(path)
            member.external_attr = MEMBER_PERMISSIONS << 16
            archive.writestr(member, data)
            entries.append(
                IndexEntry(
                    path=path,
                    offset=file.tell() - len(data),
                    size_bytes=len(data),
                    sha256=hashlib.sha256(data).hexdigest(),
                )
            )
    return PackIndex(files=entries)


def write_index_and_manifest(directory: Path, index: PackIndex) -> Manifest:
    index_data = index.encode_json()
    index_digest = hashlib.sha256(index_data).hexdigest()
    manifest = Manifest(
        version=index_digest[:VERSION_LENGTH],
        file_count=len(index.files),
        sha256=index_digest,
        total_bytes=sum(entry.size_bytes for entry in index.files),
        format_version=FORMAT_VERSION,
    )
    (directory / INDEX_FILE_NAME).write_bytes(index_data)
    (directory / MANIFEST_FILE_NAME).write_bytes(manifest.encode_json())
    return manifest


def read_intact_manifest(directory: Path) -> Manifest | None:
    """Returns the manifest if the index and every member of the archive match their checksums."""
    try:
        manifest = Manifest.model_validate_json((directory / MANIFEST_FILE_NAME).read_bytes())
        index_data = (directory / INDEX_FILE_NAME).read_bytes()
        if hashlib.sha256(index_data).hexdigest() != manifest.sha256:
            return None
        with zipfile.ZipFile(directory / ARCHIVE_FILE_NAME) as archive:
            is_complete = len(archive.infolist()) == manifest.file_count
            return manifest if is_complete and archive.testzip() is None else None
    except (FileNotFoundError, ValidationError, zipfile.BadZipFile):
        return None
