"""The `florula` command. Each command imports what it needs, so that the others start quickly."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from florula_content.commands import content_app, images_app, pack_app
from florula_content.commands.reporting import report_problems
from florula_content.errors import ContentError

if TYPE_CHECKING:
    from sqlalchemy import Connection

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SHUTDOWN_TIMEOUT_SECONDS = 10

app = typer.Typer(
    help="Run Florula's server and build its content.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_show_locals=False,
)
app.add_typer(content_app, name="content")
app.add_typer(images_app, name="images")
app.add_typer(pack_app, name="pack")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
    access_log: Annotated[bool, typer.Option(help="Log each request.")] = True,
) -> None:
    """Serve the content pack and the feedback API, and relay feedback by mail."""
    import uvicorn

    from florula_content.directory_settings import load_settings
    from florula_server.settings import Settings

    # Reports invalid settings once, before any worker starts.
    with report_problems():
        load_settings(Settings)
    log_config = uvicorn.config.LOGGING_CONFIG | {"root": {"handlers": ["default"]}}
    uvicorn.run(
        "florula_server.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=access_log,
        log_config=log_config,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from alembic import command
    from alembic.util import CommandError

    from florula_server.database import create_alembic_config

    with report_problems(), open_transaction() as connection:
        try:
            command.upgrade(create_alembic_config(connection), "head")
        except CommandError as error:
            advice = "A newer release of Florula may have migrated this database."
            raise ContentError(str(error), advice=advice) from error
    typer.echo("The database schema is up to date.")


@app.command("create-owner")
def create_owner(
    username: str,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create the owner's account, or replace its password and revoke its tokens."""
    from sqlalchemy.orm import Session

    from florula_server.services.owner_accounts import save_owner_account

    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    with report_problems(), open_transaction() as connection, Session(connection) as session:
        try:
            save_owner_account(session, username, password)
        except ValueError as error:
            raise ContentError(str(error)) from error
        session.commit()
    typer.echo(f"Saved the account {username}.")


@app.command("openapi")
def write_openapi(
    output: Annotated[
        Path, typer.Option(dir_okay=False, show_default="server/openapi.json")
    ] = OPENAPI_PATH,
) -> None:
    """Write the OpenAPI document from which the app's API types are generated."""
    from florula_server.app import render_openapi

    with report_problems():
        output.write_text(render_openapi(), encoding="utf-8", newline="\n")
    typer.echo(f"Wrote {output}.")


@contextmanager
def open_transaction() -> Iterator["Connection"]:
    """Yield a connection to DATABASE_URL in a transaction. A database error is a ContentError."""
    from sqlalchemy.exc import SQLAlchemyError

    from florula_content.directory_settings import load_settings
    from florula_server.database import create_database_engine, describe_database_error
    from florula_server.settings import Settings

    engine = create_database_engine(load_settings(Settings).database_url.get_secret_value())
    try:
        with engine.begin() as connection:
            yield connection
    except SQLAlchemyError as error:
        raise ContentError(
            f"DATABASE_URL ({engine.url.host}, database {engine.url.database}): "
            f"{describe_database_error(error)}"
        ) from error
    finally:
        engine.dispose()
