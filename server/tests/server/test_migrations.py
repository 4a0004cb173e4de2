import pytest
from alembic import command
from sqlalchemy import inspect

from florula_server.database import create_alembic_config, create_database_engine
from florula_server.models import Base


@pytest.fixture
def connection(empty_database_url):
    engine = create_database_engine(empty_database_url)
    with engine.begin() as connection:
        yield connection
    engine.dispose()


def test_upgrade_creates_the_schema_of_the_models(connection):
    config = create_alembic_config(connection)
    command.upgrade(config, "head")
    command.check(config)
    assert set(inspect(connection).get_table_names()) == {"alembic_version", *Base.metadata.tables}


def test_downgrade_removes_every_table_and_type(connection):
    config = create_alembic_config(connection)
    command.upgrade(config, "head")
    command.downgrade(config, "base")
    assert inspect(connection).get_table_names() == ["alembic_version"]
    assert inspect(connection).get_enums() == []
