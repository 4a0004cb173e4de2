"""The three files of the content pack."""

from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from florula_content.pack.pack_format import (
    ARCHIVE_FILE_NAME,
    INDEX_FILE_NAME,
    MANIFEST_FILE_NAME,
    Manifest,
    PackIndex,
)
from florula_server.api.dependencies import AppSettings
from florula_server.api.errors import describe_errors
from florula_server.services.published_pack import PublishedPack, load_published_pack

ARCHIVE_CONTENT = {"application/zip": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(
    prefix="/content", tags=["content"], responses=describe_errors({503: "No pack is published."})
)


class PackFileResponse(FileResponse):
    """A pack file, with the manifest's checksum as the validator for If-Range."""

    # Each chunk is one read in a worker thread; the default of 64 KiB limits throughput.
    chunk_size = 1024 * 1024

    @classmethod
    def from_pack(cls, pack: PublishedPack, file_name: str, media_type: str) -> FileResponse:
        # Every version has the same URLs, so a cache must revalidate all three files.
        headers = {"ETag": f'"{pack.manifest.sha256}"', "Cache-Control": "no-cache"}
        return cls(pack.directory / file_name, headers=headers, media_type=media_type)


async def get_published_pack(settings: AppSettings) -> PublishedPack:
    return await load_published_pack(settings.pack_directory)


CurrentPack = Annotated[PublishedPack, Depends(get_published_pack)]


@router.head("/manifest.json", include_in_schema=False)
@router.get("/manifest.json", response_model=Manifest)
async def get_manifest(pack: CurrentPack) -> FileResponse:
    """The version and checksum of the published pack."""
    return PackFileResponse.from_pack(pack, MANIFEST_FILE_NAME, "application/json")


@router.head("/index.json", include_in_schema=False)
@router.get("/index.json", response_model=PackIndex)
async def get_index(pack: CurrentPack) -> FileResponse:
    """The offset, size and checksum of each member of pack.zip."""
    return PackFileResponse.from_pack(pack, INDEX_FILE_NAME, "application/json")


@router.head("/pack.zip", include_in_schema=False)
@router.get(
    "/pack.zip",
    response_class=FileResponse,
    responses={
        200: {"description": "The whole pack.", "content": ARCHIVE_CONTENT},
        206: {"description": "The requested range.", "content": ARCHIVE_CONTENT},
        416: {"description": "The range starts past the end of the pack."},
    },
)
async def get_pack(pack: CurrentPack) -> FileResponse:
    """The pack, with Range and If-Range support. Its ETag is the manifest's sha256, quoted."""
    return PackFileResponse.from_pack(pack, ARCHIVE_FILE_NAME, "application/zip")
