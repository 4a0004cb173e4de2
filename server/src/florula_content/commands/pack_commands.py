"""`florula pack`."""

from pathlib import Path
from typing import Annotated

import typer

from florula_content.commands.garbage_collection import reduce_garbage_collection
from florula_content.commands.options import (
    DEFAULT_CACHE_DIRECTORY,
    DEFAULT_CONTENT_DIRECTORY,
    CacheDirectoryOption,
    ContentDirectoryOption,
    LibraryDirectoryOption,
    WorkerCountOption,
    get_library_directory,
    get_pack_directory,
)
from florula_content.commands.reporting import report_problems

pack_app = typer.Typer(
    help="Build the content pack that phones download.",
    no_args_is_help=True,
    callback=reduce_garbage_collection,
)


@pack_app.command("build")
def build_content_pack(
    pack_directory: Annotated[
        Path | None,
        typer.Option(help="Where to publish.", show_default="PACK_DIRECTORY, or build/pack"),
    ] = None,
    library_directory: LibraryDirectoryOption = None,
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    cache_directory: CacheDirectoryOption = DEFAULT_CACHE_DIRECTORY,
    max_size_mb: Annotated[float, typer.Option(min=0, help="Size limit of pack.zip.")] = 400,
    worker_count: WorkerCountOption = None,
) -> None:
    """Validate the content, render its images and publish the pack, unless it is up to date."""
    from florula_content.pack.builder import BuildOptions, build_pack

    with report_problems():
        options = BuildOptions(
            content_directory=content_directory,
            library_directory=get_library_directory(library_directory),
            pack_directory=get_pack_directory(pack_directory),
            cache_directory=cache_directory,
            max_size_mb=max_size_mb,
            worker_count=worker_count,
        )
        result = build_pack(options)
    manifest = result.manifest
    typer.echo(
        f"{options.pack_directory} is {'published' if result.is_rebuilt else 'up to date'}: "
        f"version {manifest.version}, {manifest.file_count} files, "
        f"{manifest.total_bytes / 1e6:.1f} MB."
    )
