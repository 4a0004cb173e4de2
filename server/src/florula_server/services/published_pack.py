"""Locates the content pack that the builder last published."""

from dataclasses import dataclass
from pathlib import Path

import aiofiles
import aiofiles.os
from pydantic import ValidationError

from florula_content.pack.pack_format import (
    ARCHIVE_FILE_NAME,
    INDEX_FILE_NAME,
    MANIFEST_FILE_NAME,
    Manifest,
)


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
        async with aiofiles.open(directory / MANIFEST_FILE_NAME, "rb") as manifest_file:
            manifest = Manifest.model_validate_json(await manifest_file.read())
        await aiofiles.os.stat(directory / INDEX_FILE_NAME)
        await aiofiles.os.stat(directory / ARCHIVE_FILE_NAME)
    except (OSError, ValidationError) as error:
        raise PackUnavailableError(f"no complete pack in {pack_directory}: {error}") from error
    return PublishedPack(directory, manifest)
