"""Reads and writes the CSV files that owners exchange with spreadsheets."""

import csv
import io
from collections.abc import Iterable, Sequence
from pathlib import Path

from florula_content.atomic_files import write_file_atomically
from florula_content.errors import ContentError

Table = list[list[str]]

REPLACEMENT_CHARACTER = "\ufffd"
CSV_DELIMITERS = (",", ";", "\t", "|")
MAX_TABLE_BYTES = 20_000_000
FORMULA_PREFIXES = ("=", "+", "-", "@")


def read_table_bytes(path: Path) -> bytes:
    if not path.is_file():
        raise ContentError(f"{path}: file does not exist")
    if path.stat().st_size > MAX_TABLE_BYTES:
        raise ContentError(f"{path}: {path.stat().st_size} bytes; the limit is {MAX_TABLE_BYTES}")
    return path.read_bytes()


def read_csv_candidates(path: Path) -> list[Table]:
    """Returns the file parsed with each usual delimiter, for the caller to choose by content.

    A byte that is not UTF-8 becomes REPLACEMENT_CHARACTER.
    """
    text = read_table_bytes(path).decode("utf-8-sig", errors="replace")
    if "\0" in text:
        raise ContentError(f'{path}: UTF-16 or binary data; save the file as "CSV UTF-8"')
    try:
        return [
            [
                [clean_cell(cell) for cell in row]
                for row in csv.reader(
                    io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True
                )
            ]
            for delimiter in CSV_DELIMITERS
        ]
    except csv.Error as error:
        raise ContentError(f"{path}: invalid CSV, possibly an unclosed quote: {error}") from error


def write_csv(path: Path, rows: Iterable[Sequence[str]]) -> None:
    """Replaces path with rows, in which a spreadsheet evaluates no cell as a formula."""
    text = io.StringIO()
    csv.writer(text, lineterminator="\n").writerows(
        [f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell for cell in row] for row in rows
    )
    write_file_atomically(path, text.getvalue().encode())


def clean_cell(cell: str) -> str:
    """Returns cell without surrounding spaces and the apostrophe that write_csv may have added."""
    text = cell.strip()
    return text[1:] if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES) else text
