"""Alembic's entry point: migrates the connection handed in, or else `DATABASE_URL`."""

from alembic import context
from sqlalchemy import Connection

from florula_server.database import create_database_engine
from florula_server.models import Base
from florula_server.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_database_engine(Settings().database_url.get_secret_value())
    with engine.begin() as new_connection:
        run_migrations(new_connection)
