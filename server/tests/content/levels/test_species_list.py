import zipfile

import openpyxl
import pytest

from florula_content.errors import ContentError
from florula_content.levels.species_list import MAX_SUGGESTED_ROW_COUNT, read_species_list
from florula_content.levels.workbook import MAX_UNCOMPRESSED_BYTES
from florula_content.species_matcher import SpeciesMatcher


@pytest.fixture
def read_csv(tmp_path, corpus):
    def read_text(text, encoding="utf-8", column_number=None):
        path = tmp_path / "list.csv"
        path.write_bytes(text.encode(encoding))
        return read_species_list(path, SpeciesMatcher(corpus), None, column_number)

    return read_text


@pytest.fixture
def read_workbook(tmp_path, corpus):
    def read_sheets(rows_by_sheet, sheet_name=None, hidden_row_number=None):
        workbook = openpyxl.Workbook()
        for title, rows in rows_by_sheet.items():
            sheet = workbook.create_sheet(title)
            for row in rows:
                sheet.append(row)
            if hidden_row_number:
                sheet.row_dimensions[hidden_row_number].hidden = True
        workbook.save(tmp_path / "list.xlsx")
        return read_species_list(tmp_path / "list.xlsx", SpeciesMatcher(corpus), sheet_name, None)

    return read_sheets


@pytest.mark.parametrize(
    "text",
    [
        "Bellis perennis\nAllium ursinum",
        "Bellis perennis\rAllium ursinum\rBellis perennis\r",
        'id,scientific_name\n1,"Bellis perennis L., 1753"\n2,Allium ursinum\n',
        "sep=;\nNr.;Art\n1;Bellis perennis L., 1753\n2;Allium ursinum L., 1753\n",
        "Prüfung 2027\n\nNr\tWissenschaftlicher Name\n1\tBellis perennis\n\n2\tAllium ursinum\n",
        "Gattung;Art\nBellis;perennis\nAllium;ursinum\n",
        "Name\nAsteraceae\nBellis perennis\nName\nAmaryllidaceae\nAllium ursinum\n",
        "Deutscher Name\nGänseblümchen\nBärlauch\n",
    ],
)
def test_reads_a_usual_layout(read_csv, text):
    species_list = read_csv(text)
    assert (species_list.species_ids, species_list.problems) == ({1, 2}, [])


@pytest.mark.parametrize("encoding", ["utf-8-sig", "cp1252"])
def test_reads_a_german_spreadsheet_export(read_csv, encoding):
    text = "Art;Name\r\nBellis perennis L.;Gänseblümchen\r\n;Bärlauch\r\nFoo bar;\r\n;\r\n"
    species_list = read_csv(text, encoding)
    (problem,) = species_list.problems
    assert species_list.species_ids == {1, 2}
    assert "row 4: 'Foo bar' matches no single species" in problem


def test_an_unknown_species_in_the_first_row_is_not_a_header(read_csv):
    (problem,) = read_csv("Artemisia vulgaris\nBellis perennis\n").problems
    assert "row 1: 'Artemisia vulgaris'" in problem


def test_suggests_species_for_the_first_unmatched_rows_only(read_csv):
    text = "Allium ursinum\n" + "Belis perennis\n" * (MAX_SUGGESTED_ROW_COUNT + 1)
    has_suggestion = ["did you mean" in problem for problem in read_csv(text).problems]
    assert has_suggestion == [True] * MAX_SUGGESTED_ROW_COUNT + [False]


def test_a_common_name_does_not_override_an_unknown_scientific_name(read_csv):
    assert read_csv("Bellis perennis;Daisy\nAllium victorialis;Bärlauch\n").species_ids == {1}


def test_refuses_two_lists_side_by_side(read_csv):
    with pytest.raises(ContentError, match="columns 1 and 2 name different species"):
        read_csv("Bellis perennis;Allium ursinum\n")


def test_reads_the_selected_column(read_csv):
    assert read_csv("Bellis perennis;Allium ursinum\n", column_number=2).species_ids == {2}


def test_names_the_cause_for_utf_16(read_csv):
    with pytest.raises(ContentError, match="UTF-16"):
        read_csv("Bellis perennis\n", "utf-16")


def test_refuses_an_empty_file(read_csv):
    with pytest.raises(ContentError, match="no column holds"):
        read_csv("")


def test_finds_the_sheet_that_lists_species(read_workbook):
    sheets = {"Notes": [["Read me"]], "List": [["Title"], [], ["Nr", "Art"], [1, "Ficaria verna"]]}
    assert read_workbook(sheets).species_ids == {3}


def test_refuses_to_choose_between_sheets(read_workbook):
    with pytest.raises(ContentError, match="--sheet"):
        read_workbook({"Bronze": [["Bellis perennis"]], "Silber": [["Allium ursinum"]]})


def test_reads_the_selected_sheet(read_workbook):
    sheets = {"Bronze": [["Bellis perennis"]], "Silber": [["Allium ursinum"]]}
    assert read_workbook(sheets, sheet_name="Silber").species_ids == {2}


def test_refuses_a_filtered_sheet(read_workbook):
    with pytest.raises(ContentError, match="hidden or filtered row 2"):
        read_workbook({"List": [["Bellis perennis"], ["Allium ursinum"]]}, hidden_row_number=2)


def test_refuses_a_broken_workbook(tmp_path, corpus):
    (tmp_path / "list.xlsx").write_text("Bellis perennis")
    with pytest.raises(ContentError, match="not a readable"):
        read_species_list(tmp_path / "list.xlsx", SpeciesMatcher(corpus), None, None)


def test_refuses_a_workbook_with_damaged_compressed_data(read_workbook, tmp_path, corpus):
    read_workbook({"List": [["Bellis perennis"]]})
    path = tmp_path / "list.xlsx"
    data = bytearray(path.read_bytes())
    data_offset = data.index(b"sheet2.xml") + len(b"sheet2.xml")
    data[data_offset] = 0xFF
    path.write_bytes(data)
    with pytest.raises(ContentError, match="not a readable"):
        read_species_list(path, SpeciesMatcher(corpus), None, None)


def test_refuses_a_workbook_that_expands_past_the_limit(tmp_path, corpus):
    with zipfile.ZipFile(tmp_path / "list.xlsx", "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))
    with pytest.raises(ContentError, match="bytes uncompressed; the limit is"):
        read_species_list(tmp_path / "list.xlsx", SpeciesMatcher(corpus), None, None)
