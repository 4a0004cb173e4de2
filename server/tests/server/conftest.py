import hashlib
import json
import socket
from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import sessionmaker
from tests.support.smtp_sink import SmtpSink
from tests.support.temporary_database import create_temporary_database, upgrade_database

from florula_server.app import create_app
from florula_server.database import create_database_engine
from florula_server.models import Base, Feedback
from florula_server.settings import Settings


@pytest.fixture(autouse=True)
def isolate_settings(monkeypatch, tmp_path):
    """Keep the developer's variables and .env file, and so a real mailbox, out of the tests."""
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def unreachable_database_url():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://florula:hidden@127.0.0.1:{reserved_socket.getsockname()[1]}/florula"


@pytest.fixture
def session_factory(database_url):
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())
    yield sessionmaker(engine, expire_on_commit=False)
    engine.dispose()


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(database_url, session_factory, exit_stack, tmp_path):
    def create(client_address="192.0.2.1", **overrides):
        defaults = {"database_url": database_url, "pack_directory": tmp_path / "pack"}
        app = create_app(Settings(**defaults | overrides))
        return exit_stack.enter_context(TestClient(app, client=(client_address, 50000)))

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def publish_pack(tmp_path):
    """Publish a pack as the builder does, by replacing a symbolic link."""

    def publish(version="1.0.0", archive=b"0123456789"):
        directory = tmp_path / f"pack-{version}"
        directory.mkdir()
        entry = {
            "path": "content.db",
            "offset": 0,
            "sizeBytes": len(archive),
            "sha256": hashlib.sha256(archive).hexdigest(),
        }
        index = json.dumps({"files": [entry]}, indent=1).encode()
        manifest = {
            "version": version,
            "fileCount": 1,
            "sha256": hashlib.sha256(index).hexdigest(),
            "totalBytes": len(archive),
            "formatVersion": 1,
        }
        (directory / "pack.zip").write_bytes(archive)
        (directory / "index.json").write_bytes(index)
        (directory / "manifest.json").write_text(json.dumps(manifest))
        (tmp_path / "pack.next").symlink_to(directory.name)
        (tmp_path / "pack.next").replace(tmp_path / "pack")
        return manifest

    return publish


@pytest.fixture
def create_body():
    return lambda **overrides: {"id": str(uuid4()), "message": "A valid message."} | overrides


@pytest.fixture
def insert_feedback(session_factory):
    def insert(**overrides):
        feedback = Feedback(**{"id": uuid4(), "message": "A valid message."} | overrides)
        with session_factory.begin() as session:
            session.add(feedback)
        return feedback.id

    return insert


@pytest.fixture
def get_stored_feedback(session_factory):
    def get():
        with session_factory() as session:
            return session.scalars(select(Feedback).order_by(Feedback.received_at)).all()

    return get


@pytest.fixture
def stopped_sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture
def sink():
    with SmtpSink().start() as sink:
        yield sink


@pytest.fixture
def get_smtp_settings():
    return lambda sink: {
        "smtp_host": "127.0.0.1",
        "smtp_port": sink.port,
        "smtp_security": "none",
        "feedback_sender": "florula@example.org",
        "feedback_recipient": "owner@example.org",
    }
