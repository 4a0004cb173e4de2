"""The PostgreSQL engine and the schema migrations."""

from alembic.config import Config
from psycopg.errors import UndefinedTable
from sqlalchemy import Connection, Engine, create_engine, make_url
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    """Return an engine for `database_url`. It opens no connection until first use."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=10,
        max_overflow=5,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Keeps feedback text and password hashes out of exceptions and logs.
        hide_parameters=True,
    )


def create_alembic_config(connection: Connection) -> Config:
    """Return an Alembic configuration that runs the packaged migrations on `connection`."""
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "florula_server:migrations")
    return config


def describe_database_error(error: SQLAlchemyError) -> str:
    """Return the first line of the driver's message; later lines can quote row values."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    description = str(cause).partition("\n")[0]
    if isinstance(cause, UndefinedTable):
        return f"{description}; run `florula migrate`"
    return description
