import pytest
import typer
from tests.content.content_factory import create_content
from tests.content.image_server import run_image_server
from typer.testing import CliRunner

from florula_content.commands import content_app, images_app, pack_app
from florula_content.validation.validated_corpus import load_corpus


@pytest.fixture
def content(tmp_path):
    return create_content(tmp_path / "content")


@pytest.fixture(scope="session")
def corpus(tmp_path_factory):
    return load_corpus(create_content(tmp_path_factory.mktemp("content")).directory)


@pytest.fixture
def run_command(tmp_path, content, monkeypatch):
    """Runs `florula` in a directory that has the generated content and no settings."""
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("PACK_DIRECTORY", raising=False)
    monkeypatch.delenv("IMAGE_LIBRARY_DIRECTORY", raising=False)
    app = typer.Typer()
    app.add_typer(content_app, name="content")
    app.add_typer(images_app, name="images")
    app.add_typer(pack_app, name="pack")
    return lambda *arguments: CliRunner().invoke(
        app, [str(argument) for argument in arguments], catch_exceptions=False
    )


@pytest.fixture
def image_server(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with run_image_server() as server:
        yield server
