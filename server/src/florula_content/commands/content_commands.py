"""`florula content`."""

from pathlib import Path
from typing import Annotated

import typer

from florula_content.commands.garbage_collection import reduce_garbage_collection
from florula_content.commands.options import DEFAULT_CONTENT_DIRECTORY, ContentDirectoryOption
from florula_content.commands.reporting import report_problems

content_app = typer.Typer(
    help="Check and maintain the species content.",
    no_args_is_help=True,
    callback=reduce_garbage_collection,
)


@content_app.command("validate")
def validate_content(content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY) -> None:
    """List every problem of the content, or print its quality figures if it is valid."""
    from florula_content.pack.drawing_source import load_drawing_source
    from florula_content.validation.quality_figures import measure_quality
    from florula_content.validation.validated_corpus import load_corpus

    with report_problems():
        corpus = load_corpus(content_directory)
        load_drawing_source(corpus, content_directory)
    typer.echo(
        f"Valid: {len(corpus.species)} species, {len(corpus.genera)} genera, "
        f"{len(corpus.families)} families, {len(corpus.lookalikes)} look-alike pairs, "
        f"{len(corpus.glossary)} glossary terms."
    )
    for label, share in measure_quality(corpus).items():
        typer.echo(f"{label}: {share}")


@content_app.command("export-database")
def export_content_database(
    output: Annotated[Path, typer.Argument(dir_okay=False, help="The SQLite file to write.")],
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
) -> None:
    """Write the content.db of a pack without an image library. Nothing is rendered."""
    from florula_content.pack.database_export import export_database
    from florula_content.validation.validated_corpus import load_corpus

    with report_problems():
        export_database(load_corpus(content_directory), output)
    typer.echo(f"Wrote {output}.")


@content_app.command("set-level")
def set_level(
    level: Annotated[str, typer.Argument(help="A level code from levels.yaml, such as BRONZE.")],
    file: Annotated[Path, typer.Argument(help="A CSV or .xlsx file with one species a row.")],
    sheet: Annotated[str | None, typer.Option(help="The workbook sheet to read.")] = None,
    column: Annotated[
        int | None, typer.Option(min=1, help="The column of the names, counted from 1.")
    ] = None,
    skip_unmatched: Annotated[
        bool, typer.Option(help="Leave out unmatched rows, and mark the level approximate.")
    ] = False,
    dry_run: Annotated[bool, typer.Option(help="Print the changes without writing them.")] = False,
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
) -> None:
    """Replace the species of a level with an official list."""
    from florula_content.errors import ContentError
    from florula_content.levels.level_update import plan_level_update, write_level_update
    from florula_content.levels.species_list import read_species_list
    from florula_content.species_matcher import SpeciesMatcher
    from florula_content.validation.validated_corpus import load_corpus

    with report_problems():
        corpus = load_corpus(content_directory)
        species_list = read_species_list(file, SpeciesMatcher(corpus), sheet, column)
        if species_list.problems and not skip_unmatched:
            raise ContentError(
                *species_list.problems,
                advice="Nothing was changed. Correct these rows or pass --skip-unmatched.",
            )
        update = plan_level_update(
            corpus, level.upper(), species_list.species_ids, bool(species_list.problems)
        )
        if not dry_run:
            write_level_update(update, corpus, content_directory)
    for problem in species_list.problems:
        typer.echo(f"Skipped {problem}")
    for line in update.describe_changes(corpus):
        typer.echo(line)
    if dry_run:
        typer.echo("Dry run: nothing was changed.")
