import sqlite3
import subprocess
import sys
from contextlib import closing

from florula_content.validation.validated_corpus import load_corpus


def write_list(tmp_path, text):
    (tmp_path / "list.csv").write_text(text, encoding="utf-8")
    return tmp_path / "list.csv"


def test_importing_the_commands_loads_no_heavy_library():
    code = "import sys, florula_content.commands; print(*sys.modules)"
    module_names = subprocess.check_output([sys.executable, "-c", code], text=True).split()
    assert {"matplotlib", "numpy", "PIL", "openpyxl", "httpx", "pydantic"}.isdisjoint(module_names)


def test_validate_prints_the_quality_figures(run_command):
    assert "Traits in use: 8 of" in run_command("content", "validate").stdout


def test_validate_fails_for_invalid_content(run_command, content):
    content.update_traits(1, flower_color=["magenta"])
    result = run_command("content", "validate")
    assert result.exit_code == 1
    assert "'magenta'" in result.stderr


def test_validate_reports_an_invalid_drawing_template(run_command, content):
    content.write_file("drawings/pinaceae.yaml", {"family": {"habit": {"type": "unknown"}}})
    assert "pinaceae.yaml" in run_command("content", "validate").stderr


def test_export_database_has_four_drawings_for_each_species(run_command, tmp_path):
    run_command("content", "export-database", "output/content.db")
    with closing(sqlite3.connect(tmp_path / "output/content.db")) as connection:
        rows = connection.execute("SELECT kind, count(*) FROM image GROUP BY kind").fetchall()
    assert rows == [("drawing", 28)]


def test_set_level_leaves_valid_content_with_the_listed_species(run_command, content, tmp_path):
    run_command("content", "set-level", "L1", write_list(tmp_path, "Ficaria verna\nPinus mugo\n"))
    corpus = load_corpus(content.directory)
    assert [species.id for species in corpus.species if "L1" in species.levels] == [3, 6]


def test_set_level_marks_only_that_level_as_exact(run_command, content, tmp_path):
    run_command("content", "set-level", "L1", write_list(tmp_path, "Bellis perennis\n"))
    assert [level["is_approximate"] for level in content.read_file("levels.yaml")] == [False, True]


def test_set_level_changes_nothing_if_a_row_is_unmatched(run_command, content, tmp_path):
    files_before = content.read_all_bytes()
    path = write_list(tmp_path, "Bellis perennis\nFoo bar\n")
    result = run_command("content", "set-level", "L1", path)
    assert result.exit_code == 1
    assert "row 2: 'Foo bar'" in result.stderr
    assert content.read_all_bytes() == files_before


def test_set_level_stays_approximate_when_rows_are_skipped(run_command, content, tmp_path):
    path = write_list(tmp_path, "Bellis perennis\nFoo bar\n")
    run_command("content", "set-level", "L1", path, "--skip-unmatched")
    level = content.read_file("levels.yaml")[0]
    assert (level["species_count"], level["is_approximate"]) == (1, True)


def test_set_level_dry_run_only_prints_the_changes(run_command, content, tmp_path):
    files_before = content.read_all_bytes()
    path = write_list(tmp_path, "Bellis perennis\n")
    result = run_command("content", "set-level", "L1", path, "--dry-run")
    assert "- Allium ursinum" in result.stdout
    assert content.read_all_bytes() == files_before
