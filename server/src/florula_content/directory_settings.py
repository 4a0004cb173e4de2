"""The settings that the content tools and the server share, and how settings are read."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from florula_content.errors import ContentError

# No shell expands a "~" that is written in .env.
DirectoryPath = Annotated[Path, AfterValidator(Path.expanduser)]


class DirectorySettings(BaseSettings):
    """Read from the environment, then from `.env` in the working directory."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    pack_directory: DirectoryPath = Path("build/pack")
    image_library_directory: DirectoryPath | None = None


SettingsModel = TypeVar("SettingsModel", bound=DirectorySettings)


def load_settings(model: type[SettingsModel]) -> SettingsModel:
    """Returns the settings, or raises a ContentError that names each invalid one."""
    try:
        return model()
    except UnicodeDecodeError as error:
        raise ContentError(".env is not UTF-8; save it with that encoding") from error
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        raise ContentError(
            *(problem.replace("Value error, ", "") for problem in problems)
        ) from error
