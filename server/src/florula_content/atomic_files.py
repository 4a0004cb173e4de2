"""File replacement that an interrupted process cannot leave half done."""

import uuid
from pathlib import Path


def write_file_atomically(path: Path, data: bytes) -> None:
    """Writes data to a temporary sibling of path and renames it to path."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{path.name}.{uuid.uuid4().hex}.tmp")
    try:
        temporary_path.write_bytes(data)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
