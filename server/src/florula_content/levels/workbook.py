"""Reads the cells of an Excel workbook as text."""

import io
import zipfile
import zlib
from pathlib import Path

import openpyxl

from florula_content.errors import ContentError
from florula_content.tables import Table, clean_cell, read_table_bytes

MAX_WORKBOOK_CELL_COUNT = 1_000_000
MAX_UNCOMPRESSED_BYTES = 50_000_000


def read_workbook_sheets(path: Path) -> dict[str, Table]:
    """Returns the visible sheets of an .xlsx file by name."""
    file = io.BytesIO(read_table_bytes(path))
    try:
        check_uncompressed_size(path, file)
        workbook = openpyxl.load_workbook(file, data_only=True)
    except (zipfile.BadZipFile, zlib.error, KeyError, OSError, SyntaxError, ValueError) as error:
        cause = error.__cause__ or error
        raise ContentError(f"{path}: not a readable .xlsx workbook: {cause}") from error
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


def check_uncompressed_size(path: Path, file: io.BytesIO) -> None:
    """Refuses a workbook before openpyxl would spend minutes on loading it."""
    with zipfile.ZipFile(file) as archive:
        size_bytes = sum(member.file_size for member in archive.infolist())
    if size_bytes > MAX_UNCOMPRESSED_BYTES:
        raise ContentError(
            f"{path}: {size_bytes} bytes uncompressed; the limit is {MAX_UNCOMPRESSED_BYTES}"
        )
