"""Writes and verifies the three files of a content pack, format 1."""

import hashlib
import zipfile
from collections.abc import Iterable
from pathlib import Path

from pydantic import ValidationError

from florula_content.pack.pack_format import (
    ARCHIVE_FILE_NAME,
    FORMAT_VERSION,
    INDEX_FILE_NAME,
    MANIFEST_FILE_NAME,
    Manifest,
    PackIndex,
    PackIndexEntry,
)

VERSION_LENGTH = 12
MEMBER_PERMISSIONS = 0o644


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
                PackIndexEntry(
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
