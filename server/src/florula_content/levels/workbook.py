"""Reads the cells of an Excel workbook as text."""

import io
import zipfile
from pathlib import Path

import openpyxl

from florula_content.errors import ContentError
from florula_content.tables import Table, clean_cell, read_table_bytes

MAX_WORKBOOK_CELL_COUNT = 1_000_000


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
