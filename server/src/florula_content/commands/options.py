"""Options and settings that several commands share."""

from pathlib import Path
from typing import Annotated

import typer

DEFAULT_CONTENT_DIRECTORY = Path("content")
DEFAULT_CACHE_DIRECTORY = Path("build/cache")

ContentDirectoryOption = Annotated[Path, typer.Option(help="Directory of the YAML content.")]
CacheDirectoryOption = Annotated[Path, typer.Option(help="Directory of cached images.")]
LibraryDirectoryOption = Annotated[
    Path | None,
    typer.Option(help="Directory of the image library.", show_default="IMAGE_LIBRARY_DIRECTORY"),
]
WorkerCountOption = Annotated[
    int | None,
    typer.Option("--workers", min=1, help="Number of processes.", show_default="one per core"),
]


def get_pack_directory(option_value: Path | None) -> Path:
    from florula_content.directory_settings import DirectorySettings, load_settings

    return option_value or load_settings(DirectorySettings).pack_directory


def get_library_directory(option_value: Path | None) -> Path | None:
    from florula_content.directory_settings import DirectorySettings, load_settings

    return option_value or load_settings(DirectorySettings).image_library_directory


def require_library_directory(option_value: Path | None) -> Path:
    library_directory = get_library_directory(option_value)
    if library_directory is None:
        raise typer.BadParameter("pass --library-directory or set IMAGE_LIBRARY_DIRECTORY")
    return library_directory
