"""Digests that identify the inputs of a build."""

import hashlib
import sqlite3
from collections.abc import Iterable
from importlib.metadata import version
from pathlib import Path

from florula_content.library.library_csv import CSV_FILE_NAME, read_library
from florula_content.library.library_image import get_image_path

PACKAGE_DIRECTORY = Path(__file__).parents[1]


def hash_texts(*texts: str) -> str:
    return hashlib.sha256("\0".join(texts).encode()).hexdigest()


def hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def hash_tree(directory: Path, patterns: Iterable[str]) -> str:
    """Returns a digest of the relative paths and bytes of the files that match patterns."""
    paths = sorted(path for pattern in patterns for path in directory.glob(pattern))
    return hash_texts(*(f"{path.relative_to(directory)} {hash_file(path)}" for path in paths))


def hash_image_encoder() -> str:
    """Returns a digest of the code that turns pixels into a pack member."""
    modules = ["library/normalization.py", "pack/drawing_thumbnail.py", "pack/image_jobs.py"]
    return hash_texts(hash_tree(PACKAGE_DIRECTORY, modules), version("pillow"))


def hash_drawing_renderer() -> str:
    """Returns a digest of the code that turns a drawing record into pixels."""
    source_digest = hash_tree(PACKAGE_DIRECTORY, ["drawings/**/*.py"])
    return hash_texts(source_digest, version("matplotlib"), version("numpy"))


def hash_pack_inputs(content_directory: Path, library_directory: Path | None) -> str:
    """Returns a digest of everything that determines the bytes of a pack."""
    digests = [
        hash_tree(content_directory, ["**/[!.]*.yaml"]),
        hash_tree(PACKAGE_DIRECTORY, ["**/*.py"]),
        hash_image_encoder(),
        hash_drawing_renderer(),
        sqlite3.sqlite_version,
    ]
    if library_directory:
        images = read_library(library_directory)
        digests.append(hash_file(library_directory / CSV_FILE_NAME))
        digests += [hash_file(get_image_path(library_directory, row.file)) for row in images]
    return hash_texts(*digests)
