"""Typed settings, read from the environment and from `.env` in the working directory."""

from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    FilePath,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import NoDecode
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from florula_content.directory_settings import DirectorySettings
from florula_server.database import create_database_engine

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("changeme", "changethis", "example", "placeholder", "replaceme", "yoursecret")
POSTGRESQL_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg")

MailAddress = Annotated[str, Field(pattern=r"^[A-Za-z0-9._%+'=-]+@[A-Za-z0-9.-]+$")]


class Settings(DirectorySettings):
    database_url: SecretStr = SecretStr("postgresql://127.0.0.1:5432/florula")
    cors_origins: Annotated[list[str], NoDecode] = Field(default_factory=list)

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_ca_file: FilePath | None = None
    smtp_timeout_seconds: PositiveFloat = 30
    feedback_sender: MailAddress | None = None
    feedback_recipient: MailAddress | None = None
    relay_interval_seconds: PositiveFloat = 10
    relay_retry_seconds: PositiveFloat = 60
    relay_max_attempts: int = Field(default=20, ge=1, le=1000)

    # A message of 2,000 code points takes up to 24,000 bytes as JSON escapes.
    max_body_bytes: PositiveInt = 32768
    feedback_rate_limit: PositiveInt = 60
    feedback_rate_window_seconds: PositiveInt = 3600
    login_rate_limit: PositiveInt = 5
    login_rate_window_seconds: PositiveInt = 900

    token_secret: SecretStr | None = None
    token_lifetime_seconds: PositiveInt = 3600

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        try:
            is_valid = make_url(database_url.get_secret_value()).drivername in POSTGRESQL_SCHEMES
            # Only the engine checks the URL's query parameters. It opens no connection.
            create_database_engine(database_url.get_secret_value())
        except (ArgumentError, ValueError):
            is_valid = False
        if not is_valid:
            raise ValueError("DATABASE_URL must have the form postgresql://user:password@host/name")
        return database_url

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, origins: object) -> object:
        if isinstance(origins, str):
            return origins.replace(",", " ").split()
        return origins

    @field_validator("smtp_host")
    @classmethod
    def validate_smtp_host(cls, smtp_host: str | None) -> str | None:
        if smtp_host is not None and not is_host_name(smtp_host):
            raise ValueError(f"{smtp_host!r} is not a host name; the port belongs in SMTP_PORT")
        return smtp_host

    @field_validator("token_secret")
    @classmethod
    def validate_token_secret(cls, token_secret: SecretStr | None) -> SecretStr | None:
        if token_secret is not None and is_placeholder_secret(token_secret.get_secret_value()):
            raise ValueError(
                f"TOKEN_SECRET is a placeholder or shorter than {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return token_secret

    @model_validator(mode="after")
    def validate_smtp_settings(self) -> Self:
        password = self.smtp_password.get_secret_value()
        if self.smtp_host and not (self.feedback_sender and self.feedback_recipient):
            raise ValueError("SMTP_HOST requires FEEDBACK_SENDER and FEEDBACK_RECIPIENT")
        if bool(self.smtp_username) != bool(password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if password and self.smtp_security == "none":
            raise ValueError("SMTP_SECURITY=none would send SMTP_PASSWORD unencrypted")
        if not (self.smtp_username + password).isascii():
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be ASCII")
        return self


def is_host_name(host: str) -> bool:
    """Return whether `host` is a name or an IP address, without a scheme or a port."""
    try:
        host.encode("idna")
    except UnicodeError:
        return False
    # An IPv6 address has several colons.
    return "/" not in host and host.count(":") != 1


def is_placeholder_secret(secret: str) -> bool:
    """Return whether `secret` is too short, too repetitive or a known placeholder."""
    letters = "".join(filter(str.isalpha, secret.lower()))
    return (
        len(secret) < MIN_SECRET_LENGTH
        or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(word in letters for word in PLACEHOLDER_WORDS)
    )
