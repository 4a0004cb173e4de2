"""Reads the species of an official list, whatever the layout of its spreadsheet."""

import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from florula_content.errors import ContentError
from florula_content.levels.workbook import read_workbook_sheets
from florula_content.species_matcher import SpeciesMatcher
from florula_content.tables import Table, read_csv_candidates

WORKBOOK_SUFFIXES = (".xlsx", ".xlsm")
UNSUPPORTED_SUFFIXES = (".xls", ".xlsb", ".ods", ".numbers", ".pdf")
MAX_ROW_COUNT = 20_000
# A search for similar names takes milliseconds, and a national checklist has thousands of rows.
MAX_SUGGESTED_ROW_COUNT = 100
HEADING = re.compile(
    r"(name|namen|liste|list)\b|\b(art|arten|gattung|genus|taxon|taxa|species|sippe|nom|espèce)\b"
    r"|\b(latein|latin|wissenschaftlich|botanisch|scientific)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class SpeciesList:
    species_ids: set[int]
    problems: list[str]
    """One line per row that names no species of the content."""


@dataclass(frozen=True)
class NameColumn:
    """One column, or two adjacent ones that hold the genus and the epithet."""

    table: Table
    start_index: int
    width: int

    def get_name(self, row: list[str]) -> str:
        return " ".join(row[self.start_index : self.start_index + self.width]).strip()


def read_species_list(
    path: Path, matcher: SpeciesMatcher, sheet_name: str | None, column_number: int | None
) -> SpeciesList:
    """Reads the names in column_number, or else in the column that matches the most species."""
    if path.suffix.lower() in UNSUPPORTED_SUFFIXES:
        raise ContentError(f"{path}: {path.suffix} is not supported; save the list as .xlsx or CSV")
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        tables = [select_sheet(path, matcher, sheet_name)]
    else:
        tables = read_csv_candidates(path)
    if (row_count := sum(any(row) for row in tables[0])) > MAX_ROW_COUNT:
        raise ContentError(f"{path}: {row_count} rows; the limit is {MAX_ROW_COUNT}")
    column = find_name_column(tables, matcher, column_number)
    if column is None:
        raise ContentError(f"{path}: no column holds the name of a known species")
    species_list = match_rows(path, column, matcher)
    if column_number is None:
        check_other_columns(path, column, species_list, matcher)
    return species_list


def select_sheet(path: Path, matcher: SpeciesMatcher, sheet_name: str | None) -> Table:
    sheets = read_workbook_sheets(path)
    if sheet_name is not None:
        if sheet_name not in sheets:
            raise ContentError(f"{path}: no sheet {sheet_name!r}; expected one of {list(sheets)}")
        return sheets[sheet_name]
    names = [name for name, table in sheets.items() if find_name_column([table], matcher, None)]
    if len(names) > 1:
        raise ContentError(f"{path}: the sheets {names} list species; choose one with --sheet")
    return sheets[names[0]] if names else []


def find_name_column(
    tables: list[Table], matcher: SpeciesMatcher, column_number: int | None
) -> NameColumn | None:
    """Returns the column with the most scientific names, or else with the most common names."""
    # On a tie the table with the most cells wins: its delimiter is the one that the file uses.
    columns = [
        NameColumn(table, index, width)
        for width in (1, 2)
        for table in sorted(tables, key=lambda table: -sum(map(len, table)))
        for index in sorted({index for row in table for index, cell in enumerate(row) if cell})
        if column_number in (None, index + 1)
    ]
    # Cached, because the tables of the other delimiters mostly hold the same cells.
    for match_name in (cache(matcher.match_scientific_name), cache(matcher.match_common_name)):
        match_counts = [
            sum(match_name(column.get_name(row)) is not None for row in column.table)
            for column in columns
        ]
        if any(match_counts):
            return columns[match_counts.index(max(match_counts))]
    return None


def match_rows(path: Path, column: NameColumn, matcher: SpeciesMatcher) -> SpeciesList:
    family_names = {family.scientific_name.lower() for family in matcher.corpus.families}
    species_ids: set[int] = set()
    problems: list[str] = []
    header: list[str] = []
    for row_number, row in enumerate(column.table, start=1):
        cells = [cell for cell in row if cell]
        name = column.get_name(row)
        # A row without a name in the name column may still give a common name in another.
        species = next(filter(None, map(matcher.match_name, [name] if name else cells)), None)
        description = name or " ".join(cells)
        if species:
            species_ids.add(species.id)
        elif not species_ids and HEADING.search(description.replace("_", " ")):
            # Everything above the header is a title.
            problems.clear()
            header = row
        elif row != header and any(cell.lower() not in family_names for cell in cells):
            has_suggestions = len(problems) < MAX_SUGGESTED_ROW_COUNT
            mismatch = matcher.describe_mismatch(description, has_suggestions=has_suggestions)
            problems.append(f"{path}, row {row_number}: {mismatch}")
    return SpeciesList(species_ids, problems)


def check_other_columns(
    path: Path, column: NameColumn, species_list: SpeciesList, matcher: SpeciesMatcher
) -> None:
    """Refuses a table that names further species beside the name column, as two lists would."""
    for row_number, row in enumerate(column.table, start=1):
        if not matcher.match_name(column.get_name(row)):
            continue
        for index, cell in enumerate(row):
            species = matcher.match_scientific_name(cell)
            is_name_cell = 0 <= index - column.start_index < column.width
            if species and not is_name_cell and species.id not in species_list.species_ids:
                raise ContentError(
                    f"{path}, row {row_number}: columns {column.start_index + 1} and {index + 1} "
                    "name different species; move all names into one column or pass --column"
                )
