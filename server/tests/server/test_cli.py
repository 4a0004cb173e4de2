import subprocess
import sys

import httpx
import pytest
from sqlalchemy import text
from tests.support.server_process import ServerProcess
from typer.testing import CliRunner

from florula_server.app import render_openapi
from florula_server.cli import app
from florula_server.database import create_database_engine
from florula_server.services.owner_accounts import find_owner_by_password

PASSWORD = "a long passphrase"


@pytest.fixture
def run_command(database_url, session_factory):
    def run(*arguments, stdin=None, **variables):
        environment = {"DATABASE_URL": database_url} | variables
        return CliRunner().invoke(app, arguments, input=stdin, env=environment)

    return run


def test_migrate_prepares_an_empty_database(run_command, create_client, empty_database_url):
    assert run_command("migrate", DATABASE_URL=empty_database_url).exit_code == 0
    assert create_client(database_url=empty_database_url).get("/health").json()["isDatabaseReady"]


def test_migrate_names_an_unreachable_database(run_command, unreachable_database_url):
    result = run_command("migrate", DATABASE_URL=unreachable_database_url)
    assert result.exit_code == 1
    assert "DATABASE_URL" in result.stderr
    assert "hidden" not in result.stderr


def test_migrate_names_a_revision_of_a_newer_release(run_command, empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)
    engine = create_database_engine(empty_database_url)
    with engine.begin() as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))
    engine.dispose()
    assert "'9999'" in run_command("migrate", DATABASE_URL=empty_database_url).stderr


def test_create_owner_asks_for_the_migrations(run_command, empty_database_url):
    arguments = ("create-owner", "owner", "--password-stdin")
    result = run_command(*arguments, stdin=PASSWORD, DATABASE_URL=empty_database_url)
    assert "run `florula migrate`" in result.stderr


@pytest.mark.parametrize("line_end", ["", "\n", "\r\n"])
def test_create_owner_reads_the_password_from_stdin(run_command, session_factory, line_end):
    run_command("create-owner", "owner", "--password-stdin", stdin=PASSWORD + line_end)
    with session_factory() as session:
        assert find_owner_by_password(session, "owner", PASSWORD) is not None


def test_create_owner_prompts_for_the_password(run_command, session_factory):
    run_command("create-owner", "owner", stdin=f"{PASSWORD}\n{PASSWORD}\n")
    with session_factory() as session:
        assert find_owner_by_password(session, "owner", PASSWORD) is not None


@pytest.mark.parametrize(
    ("username", "password", "expected_error"),
    [("owner", "short", "password has 5 characters"), ("the owner", PASSWORD, "username")],
)
def test_create_owner_refuses_invalid_input(run_command, username, password, expected_error):
    result = run_command("create-owner", username, "--password-stdin", stdin=password)
    assert result.exit_code == 1
    assert expected_error in result.stderr


def test_openapi_writes_the_document(run_command, tmp_path):
    run_command("openapi", "--output", str(tmp_path / "openapi.json"))
    assert (tmp_path / "openapi.json").read_text() == render_openapi()


def test_openapi_names_a_missing_output_directory(run_command):
    assert (
        "missing/openapi.json" in run_command("openapi", "--output", "missing/openapi.json").stderr
    )


def test_serve_refuses_a_placeholder_secret(run_command):
    result = run_command("serve", TOKEN_SECRET="changeme")
    assert result.exit_code == 1
    assert "TOKEN_SECRET is a placeholder" in result.stderr


def test_serve_starts_without_a_database(
    tmp_path, publish_pack, unreachable_database_url, exit_stack
):
    manifest = publish_pack()
    variables = {"DATABASE_URL": unreachable_database_url, "PACK_DIRECTORY": "pack"}
    server = ServerProcess(tmp_path, variables)
    exit_stack.callback(server.kill)
    server.start()
    assert httpx.get(f"{server.url}/content/manifest.json", trust_env=False).json() == manifest


def test_the_api_process_imports_no_drawing_library():
    script = "import sys, florula_server.app, florula_server.cli; print(*sys.modules)"
    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()
    assert {"PIL", "matplotlib", "numpy"}.isdisjoint(module_names)


@pytest.mark.parametrize("group_name", ["content", "images", "pack"])
def test_mounts_the_content_commands(run_command, group_name):
    assert run_command(group_name, "--help").exit_code == 0
