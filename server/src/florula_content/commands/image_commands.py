"""`florula images`."""

from enum import StrEnum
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
    require_library_directory,
)
from florula_content.commands.reporting import report_problems
from florula_content.drawings.canvas_format import DRAWING_VIEWS, DrawingView
from florula_content.errors import ContentError

DEFAULT_SHEET_DIRECTORY = Path("build/contact-sheets")

QuizOption = Annotated[
    bool | None,
    typer.Option("--quiz/--no-quiz", help="Whether the trainer may ask with these images."),
]
ReviewCodesArgument = Annotated[
    list[str] | None, typer.Argument(help="Codes from the contact sheets of pending images.")
]
AllPendingOption = Annotated[bool, typer.Option("--all", help="Select every pending image.")]

images_app = typer.Typer(
    help="Grow and review the image library.",
    no_args_is_help=True,
    callback=reduce_garbage_collection,
)


class SheetSource(StrEnum):
    DRAWINGS = "drawings"
    LIBRARY = "library"
    PENDING = "pending"


@images_app.command("import")
def import_images(
    source: Annotated[
        Path, typer.Argument(help="A directory of photos, or a CSV file in the library's format.")
    ],
    author: Annotated[str, typer.Option(help="Credit of images that have none.")] = "",
    license_name: Annotated[
        str, typer.Option("--license", help="Licence of images that have none, such as CC-BY-4.0.")
    ] = "",
    is_quiz_image: QuizOption = None,
    interval_seconds: Annotated[
        float, typer.Option(min=0, help="Minimum time between two download requests.")
    ] = 1,
    contact: Annotated[
        str | None, typer.Option(help="Your mail or web address, sent in the User-Agent header.")
    ] = None,
    library_directory: LibraryDirectoryOption = None,
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
) -> None:
    """Add images to the library. Rows with a url are downloaded and wait for review."""
    from florula_content.library.downloader import Downloader, create_http_client
    from florula_content.library.image_library import edit_library
    from florula_content.library.importer import ImageImporter
    from florula_content.species_matcher import SpeciesMatcher
    from florula_content.validation.validated_corpus import load_corpus

    default_cells = {
        "author": author.strip(),
        "license": license_name,
        "is_quiz_image": "" if is_quiz_image is None else str(int(is_quiz_image)),
    }
    with (
        report_problems(),
        edit_library(require_library_directory(library_directory), create=True) as library,
        create_http_client(contact) as client,
    ):
        matcher = SpeciesMatcher(load_corpus(content_directory))
        downloader = Downloader(client, library.partial_download_directory, interval_seconds)
        report = ImageImporter(library, matcher, downloader).import_source(source, default_cells)
        typer.echo(
            f"Added {report.added_count}, downloaded for review {report.downloaded_count}, "
            f"already known {report.duplicate_count}, refused {len(report.problems)}."
        )
        if report.downloaded_count:
            typer.echo("Review the downloads with: florula images render-contact-sheet pending")
        if report.problems:
            raise ContentError(*report.problems)


@images_app.command("accept")
def accept_images(
    codes: ReviewCodesArgument = None,
    is_all_selected: AllPendingOption = False,
    is_quiz_image: QuizOption = None,
    library_directory: LibraryDirectoryOption = None,
) -> None:
    """Move downloaded images into the library, and so into the next pack."""
    from florula_content.library.image_library import edit_library
    from florula_content.progress import track_progress

    check_selection(codes, is_all_selected)
    with report_problems(), edit_library(require_library_directory(library_directory)) as library:
        images = library.find_pending_images(None if is_all_selected else codes)
        for image in track_progress(images, len(images), "Accepting"):
            library.accept_image(image, is_quiz_image)
    typer.echo(f"Accepted {len(images)}; {len(library.pending.images)} still pending.")


@images_app.command("reject")
def reject_images(
    codes: ReviewCodesArgument = None,
    is_all_selected: AllPendingOption = False,
    library_directory: LibraryDirectoryOption = None,
) -> None:
    """Delete downloaded images, and skip their addresses in later imports."""
    from florula_content.library.image_library import edit_library

    check_selection(codes, is_all_selected)
    with report_problems(), edit_library(require_library_directory(library_directory)) as library:
        images = library.find_pending_images(None if is_all_selected else codes)
        for image in images:
            library.reject_image(image)
    typer.echo(f"Rejected {len(images)}; {len(library.pending.images)} still pending.")


def check_selection(codes: list[str] | None, is_all_selected: bool) -> None:
    if bool(codes) == is_all_selected:
        raise typer.BadParameter("pass either review codes or --all")


@images_app.command("render-contact-sheet")
def render_contact_sheet(
    source: Annotated[SheetSource, typer.Argument(help="What to show.")] = SheetSource.DRAWINGS,
    taxon_names: Annotated[
        list[str] | None,
        typer.Option("--taxon", help="Only this family, genus or species. Repeatable."),
    ] = None,
    view: Annotated[DrawingView | None, typer.Option(help="Only this drawing view.")] = None,
    without_quiz_image: Annotated[
        bool,
        typer.Option("--without-quiz-image", help="Only species with no library quiz image."),
    ] = False,
    output_directory: Annotated[
        Path, typer.Option(help="Where to write the sheets.")
    ] = DEFAULT_SHEET_DIRECTORY,
    library_directory: LibraryDirectoryOption = None,
    content_directory: ContentDirectoryOption = DEFAULT_CONTENT_DIRECTORY,
    cache_directory: CacheDirectoryOption = DEFAULT_CACHE_DIRECTORY,
    worker_count: WorkerCountOption = None,
) -> None:
    """Write sheets of drawings beside their historic plates, of the library or of downloads."""
    from florula_content.contact_sheets import sheet_tiles
    from florula_content.contact_sheets.sheet_layout import write_contact_sheets
    from florula_content.library.image_library import ImageLibrary
    from florula_content.pack.drawing_source import load_drawing_source
    from florula_content.pack.galleries import plan_galleries
    from florula_content.pack.image_cache import ImageCache
    from florula_content.pack.worker_pool import create_worker_pool
    from florula_content.validation.validated_corpus import load_corpus

    with report_problems():
        corpus = load_corpus(content_directory)
        galleries = plan_galleries(corpus, get_library_directory(library_directory))
        selection = [
            species
            for species in sheet_tiles.select_species(corpus, taxon_names or [])
            if not (without_quiz_image and sheet_tiles.has_library_quiz_image(species, galleries))
        ]
        if source is SheetSource.DRAWINGS:
            drawings = load_drawing_source(corpus, content_directory)
            with create_worker_pool(worker_count) as pool:
                tiles = sheet_tiles.render_drawing_tiles(
                    selection,
                    [view] if view else DRAWING_VIEWS,
                    galleries,
                    drawings,
                    ImageCache(cache_directory, pool),
                )
        else:
            library = ImageLibrary(require_library_directory(library_directory))
            is_pending = source is SheetSource.PENDING
            store = library.pending if is_pending else library.accepted
            tiles = sheet_tiles.list_store_tiles(selection, store, is_pending)
        paths = write_contact_sheets(tiles, output_directory, source.value)
    typer.echo(f"Wrote {len(tiles)} images on {len(paths)} sheets to {output_directory}.")
