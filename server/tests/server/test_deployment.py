"""Runs `florula serve --workers 2` on a pack that `florula pack build` published."""

import hashlib

import httpx
import pytest
from tests.content.content_factory import create_content
from tests.support.polling import wait_until
from tests.support.server_process import ServerProcess
from typer.testing import CliRunner

from florula_server.cli import app

MESSAGE_COUNT = 20


@pytest.fixture
def content(tmp_path):
    content = create_content(tmp_path / "content")
    content.keep_first_species_only()
    return content


@pytest.fixture
def build_pack(content, monkeypatch):
    monkeypatch.delenv("IMAGE_LIBRARY_DIRECTORY", raising=False)

    def build():
        result = CliRunner().invoke(app, ["pack", "build", "--workers", "1"])
        assert result.exit_code == 0, result.output

    return build


@pytest.fixture
def http_client(tmp_path, database_url, session_factory, sink, get_smtp_settings, exit_stack):
    settings = get_smtp_settings(sink) | {
        "database_url": database_url,
        "relay_interval_seconds": 0.1,
    }
    variables = {name.upper(): str(value) for name, value in settings.items()}
    server = ServerProcess(tmp_path, variables, worker_count=2)
    exit_stack.callback(server.stop)
    server.start()
    log_path = tmp_path / "server.log"
    wait_until(lambda: log_path.read_text().count("startup complete") == 2, timeout_seconds=60)
    # Without keep-alive, requests spread over both workers.
    client = httpx.Client(base_url=server.url, headers={"Connection": "close"}, trust_env=False)
    return exit_stack.enter_context(client)


def download_members(http_client):
    """Fetch each member by Range as the app does, verify it, and return the checksums by path."""
    manifest = http_client.get("/content/manifest.json").json()
    index_response = http_client.get("/content/index.json")
    assert hashlib.sha256(index_response.content).hexdigest() == manifest["sha256"]
    checksums = {}
    for entry in index_response.json()["files"]:
        byte_range = f"bytes={entry['offset']}-{entry['offset'] + entry['sizeBytes'] - 1}"
        headers = {"Range": byte_range, "If-Range": f'"{manifest["sha256"]}"'}
        response = http_client.get("/content/pack.zip", headers=headers)
        assert response.status_code == 206
        assert hashlib.sha256(response.content).hexdigest() == entry["sha256"]
        checksums[entry["path"]] = entry["sha256"]
    assert len(checksums) == manifest["fileCount"]
    return checksums


def test_serves_each_published_pack_without_a_restart(http_client, build_pack, content):
    build_pack()
    before = download_members(http_client)
    content.update_species(1, author="Mill.")
    build_pack()
    after = download_members(http_client)
    assert [path for path in after if after[path] != before[path]] == ["content.db"]


def test_two_workers_relay_each_message_once(http_client, create_body, sink, get_stored_feedback):
    for _ in range(MESSAGE_COUNT):
        http_client.post("/feedback", json=create_body()).raise_for_status()
    wait_until(lambda: all(feedback.sent_at for feedback in get_stored_feedback()))
    message_ids = [mail.message["Message-ID"] for mail in sink.mails]
    assert len(message_ids) == len(set(message_ids)) == MESSAGE_COUNT
