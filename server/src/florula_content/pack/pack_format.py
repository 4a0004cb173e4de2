"""The file names and JSON documents of a content pack, shared by the builder and the server."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

FORMAT_VERSION = 1
MANIFEST_FILE_NAME = "manifest.json"
INDEX_FILE_NAME = "index.json"
ARCHIVE_FILE_NAME = "pack.zip"

Sha256 = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class PackModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)

    def encode_json(self) -> bytes:
        return self.model_dump_json(by_alias=True).encode()


class Manifest(PackModel):
    version: str
    file_count: int
    sha256: Sha256 = Field(description="SHA-256 of the bytes of index.json.")
    total_bytes: int
    format_version: int


class PackIndexEntry(PackModel):
    path: str
    offset: int = Field(description="Offset of the member's first data byte in pack.zip.")
    size_bytes: int
    sha256: Sha256


class PackIndex(PackModel):
    files: list[PackIndexEntry]
