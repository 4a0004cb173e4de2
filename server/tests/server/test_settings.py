import re
import secrets
from pathlib import Path

import pytest
from pydantic import ValidationError

from florula_server.settings import Settings

ENV_EXAMPLE_PATH = Path(__file__).parents[3] / ".env.example"


@pytest.mark.parametrize(
    "secret",
    ["secret", "changeme", "x" * 64, "CHANGE-ME-to-a-long-random-value-1234567890"],
)
def test_refuses_a_placeholder_secret(secret):
    with pytest.raises(ValidationError, match="TOKEN_SECRET"):
        Settings(token_secret=secret)


def test_accepts_a_random_secret():
    secret = secrets.token_hex(32)
    assert Settings(token_secret=secret).token_secret.get_secret_value() == secret


def test_an_empty_variable_means_the_default(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "")
    assert Settings().token_secret is None


def test_splits_cors_origins_at_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")
    assert Settings().cors_origins == ["https://a.example", "https://b.example"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_reads_an_env_file_with_windows_line_ends(tmp_path, encoding):
    (tmp_path / ".env").write_bytes("SMTP_PORT=465\r\nUNRELATED=1\r\n".encode(encoding))
    assert Settings().smtp_port == 465


@pytest.mark.parametrize(
    ("values", "expected_name"),
    [
        ({"database_url": "sqlite:///florula.db"}, "DATABASE_URL"),
        ({"database_url": "postgresql://127.0.0.1:port/florula"}, "DATABASE_URL"),
        ({"database_url": "postgresql://127.0.0.1/florula?port=x"}, "DATABASE_URL"),
        ({"smtp_host": "127.0.0.1"}, "FEEDBACK_RECIPIENT"),
        ({"smtp_host": "smtp.example.org:587"}, "not a host name"),
        ({"smtp_host": "smtp..example.org"}, "not a host name"),
        ({"smtp_username": "relay"}, "SMTP_PASSWORD"),
        ({"smtp_username": "a", "smtp_password": "b", "smtp_security": "none"}, "unencrypted"),
        ({"smtp_username": "a", "smtp_password": "ä"}, "ASCII"),
        ({"feedback_sender": "Florula <florula@example.org>"}, "feedback_sender"),
    ],
)
def test_names_an_invalid_setting(values, expected_name):
    with pytest.raises(ValidationError, match=expected_name):
        Settings(**values)


def test_an_error_does_not_show_the_value():
    with pytest.raises(ValidationError) as raised:
        Settings(database_url="mysql://florula:hidden@127.0.0.1/florula")
    assert "hidden" not in str(raised.value)


def test_env_example_lists_every_setting():
    listed_names = re.findall(r"^# ([A-Z_]+)=", ENV_EXAMPLE_PATH.read_text(), re.MULTILINE)
    assert {name.upper() for name in Settings.model_fields} <= set(listed_names)
