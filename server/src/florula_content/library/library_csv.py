"""Reads and writes CSV files in the image library's format."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from florula_content.errors import ContentError
from florula_content.library.library_image import (
    COLUMNS,
    LibraryImage,
    parse_library_image,
    resolve_image_path,
)
from florula_content.tables import read_csv_candidates, write_csv

CSV_FILE_NAME = "images.csv"
NAME_COLUMN = "scientific_name"


@dataclass(frozen=True)
class ImageRow:
    """The unvalidated cells of a row by column name, and its location for error messages."""

    location: str
    cells: dict[str, str]
    has_surplus_cells: bool = False
    """Whether the row is longer than the header, as an unquoted delimiter makes it."""


def read_image_rows(path: Path) -> list[ImageRow]:
    """Returns the non-empty rows below the header, which may follow title rows."""
    for table in read_csv_candidates(path):
        for header_index, row in enumerate(table):
            columns = [re.sub(r"[\s-]+", "_", cell.lower()) for cell in row]
            if NAME_COLUMN not in columns:
                continue
            for column in filter(None, columns):
                if columns.count(column) > 1:
                    raise ContentError(f"{path}: the header repeats column {column!r}")
            return [
                ImageRow(
                    f"{path}, row {index + 1}",
                    name_cells(columns, cells),
                    any(cells[len(columns) :]),
                )
                for index, cells in enumerate(table)
                if index > header_index and any(cells) and cells != row
            ]
    raise ContentError(f"{path}: no header row with the column {NAME_COLUMN!r}")


def name_cells(columns: Sequence[str], cells: Sequence[str]) -> dict[str, str]:
    names = dict(enumerate(columns))
    return {names.get(index) or f"column_{index + 1}": cell for index, cell in enumerate(cells)}


def read_library(library_directory: Path) -> list[LibraryImage]:
    """Returns the library's images, or raises a ContentError that lists every invalid row."""
    images, problems = [], []
    for row in read_image_rows(library_directory / CSV_FILE_NAME):
        try:
            image = parse_library_image(row.cells)
            resolve_image_path(library_directory, image.file)
        except ContentError as error:
            problems += [f"{row.location}: {problem}" for problem in error.problems]
        else:
            images.append(image)
    if problems:
        raise ContentError(*problems)
    return images


def write_library(library_directory: Path, images: Sequence[LibraryImage]) -> None:
    """Replaces the library's index. The images of a species keep their order."""
    rows = [image.get_cells() for image in sorted(images, key=lambda image: image.species_id)]
    columns = list(dict.fromkeys([*COLUMNS, *(column for row in rows for column in row)]))
    write_csv(
        library_directory / CSV_FILE_NAME,
        [columns, *([row.get(column, "") for column in columns] for row in rows)],
    )
