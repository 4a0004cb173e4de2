"""A PostgreSQL database that exists for the duration of a `with` block."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from sqlalchemy import text

from florula_server.database import create_alembic_config, create_database_engine

# Read at import, because the tests clear the server's environment variables.
SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql://florula:florula@127.0.0.1:5432/florula"


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the plain postgresql:// URL of a new, empty database on the server at DATABASE_URL."""
    name = f"florula_test_{uuid4().hex}"
    engine = create_database_engine(SERVER_URL).execution_options(isolation_level="AUTOCOMMIT")
    url = engine.url.set(drivername="postgresql", database=name)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield url.render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()


def upgrade_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")
    engine.dispose()
