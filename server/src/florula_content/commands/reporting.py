"""Turns expected failures into messages and an exit status."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer

from florula_content.errors import ContentError


@contextmanager
def report_problems() -> Iterator[None]:
    """Prints each problem of a ContentError, or a file system error, and exits with status 1."""
    try:
        yield
    except ContentError as error:
        for problem in error.problems:
            typer.echo(f"Error: {problem}", err=True)
        if len(error.problems) > 1:
            typer.echo(f"{len(error.problems)} problems.", err=True)
        if error.advice:
            typer.echo(error.advice, err=True)
        raise typer.Exit(1) from error
    except OSError as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error
