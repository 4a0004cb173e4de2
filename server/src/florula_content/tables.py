"""Reads and writes the CSV files and Excel workbooks that owners exchange with spreadsheets."""

import csv
import io
import zipfile
from collections.abc import Iterable, Sequence
from pathlib import Path

import openpyxl

from florula_content.atomic_files import write_file_atomically
from florula_content.errors import ContentError

Table = list[list[str]]

REPLACEMENT_CHARACTER = "\ufffd"
CSV_DELIMITERS = (",", ";", "\t", "|")
MAX_TABLE_BYTES = 20_000_000
MAX_WORKBOOK_CELL_COUNT = 1_000_000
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


def read_workbook_sheets(path: Path) -> dict[str, Table]:
    """Returns the visible sheets of an .xlsx file by name."""
    try:
        workbook = openpyxl.load_workbook(io.BytesIO(read_table_bytes(path)), data_only=True)
    except (zipfile.BadZipFile, KeyError, OSError, SyntaxError) as error:
        raise ContentError(f"{path}: not a readable .xlsx workbook: {error}") from error
    sheets = {}
    for sheet in workbook.worksheets:
        if sheet.sheet_state != "visible":
            continue
        if sheet.max_row * sheet.max_column > MAX_WORKBOOK_CELL_COUNT:
            raise ContentError(
                f"{path}: sheet {sheet.title!r} spans {sheet.dimensions}; "
                f"the limit is {MAX_WORKBOOK_CELL_COUNT} cells"
            )
        rows = [
            ["" if value is None else clean_cell(str(value)) for value in row]
            for row in sheet.iter_rows(min_row=1, min_col=1, values_only=True)
        ]
        for row_number, row in enumerate(rows, start=1):
            if any(row) and sheet.row_dimensions[row_number].hidden:
                raise ContentError(
                    f"{path}: sheet {sheet.title!r} has hidden or filtered row {row_number}; "
                    "show all rows, or copy the visible rows to a new workbook"
                )
        sheets[sheet.title] = rows
    return sheets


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
