import pytest

from florula_content.directory_settings import DirectorySettings, load_settings
from florula_content.errors import ContentError


@pytest.fixture
def env_path(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("IMAGE_LIBRARY_DIRECTORY", raising=False)
    return tmp_path / ".env"


def test_expands_the_home_directory(env_path, tmp_path, monkeypatch):
    monkeypatch.setenv("HOME", str(tmp_path))
    env_path.write_text("IMAGE_LIBRARY_DIRECTORY=~/library\n")
    assert load_settings(DirectorySettings).image_library_directory == tmp_path / "library"


def test_names_an_env_file_in_another_encoding(env_path):
    env_path.write_text("IMAGE_LIBRARY_DIRECTORY=Blüten\n", encoding="cp1252")
    with pytest.raises(ContentError, match=r"\.env is not UTF-8"):
        load_settings(DirectorySettings)
