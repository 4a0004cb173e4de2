"""Locates the content pack that the builder last published."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import aiofiles
import aiofiles.os
from pydantic import Field, ValidationError

from florula_server.camel_model import CamelModel

MANIFEST_NAME = "manifest.json"
INDEX_NAME = "index.json"
ARCHIVE_NAME = "pack.zip"

Sha256 = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class Manifest(CamelModel):
    version: str
    file_count: int
    sha256: Sha256 = Field(description="SHA-256 of the bytes of index.json.")
    total_bytes: int
    format_version: int


class PackIndexEntry(CamelModel):
    path: str
    offset: int = Field(description="Offset of the member's first data byte in pack.zip.")
    size_bytes: int
    sha256: Sha256


class PackIndex(CamelModel):
    files: list[PackIndexEntry]


@dataclass(frozen=True)
class PublishedPack:
    directory: Path
    manifest: Manifest


class PackUnavailableError(Exception):
    """The pack directory holds no complete pack."""


async def load_published_pack(pack_directory: Path) -> PublishedPack:
    """Return the pack in `pack_directory`, which may be a symbolic link.

    The link is resolved once, so the manifest and the files stay of one version when the builder
    replaces the link during a request.
    """
    directory: Path = await aiofiles.os.wrap(pack_directory.resolve)()
    try:
        async with aiofiles.open(directory / MANIFEST_NAME, "rb") as manifest_file:
            manifest = Manifest.model_validate_json(await manifest_file.read())
        await aiofiles.os.stat(directory / INDEX_NAME)
        await aiofiles.os.stat(directory / ARCHIVE_NAME)
    except (OSError, ValidationError) as error:
        raise PackUnavailableError(f"no complete pack in {pack_directory}: {error}") from error
    return PublishedPack(directory, manifest)
