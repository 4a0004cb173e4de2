"""Adds rows to the image library one at a time, keeping the valid ones."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path

from florula_content.errors import ContentError
from florula_content.library.downloader import Downloader, DownloadsSuspendedError
from florula_content.library.image_library import ImageLibrary
from florula_content.library.library_csv import ImageRow, read_image_rows
from florula_content.library.library_image import (
    COLUMNS,
    LibraryImage,
    parse_library_image,
    resolve_image_path,
)
from florula_content.library.normalization import normalize_image, read_image_bytes
from florula_content.library.photo_directory import list_photo_rows
from florula_content.progress import track_progress
from florula_content.species_matcher import SpeciesMatcher


@dataclass
class ImportReport:
    added_count: int = 0
    downloaded_count: int = 0
    duplicate_count: int = 0
    problems: list[str] = field(default_factory=list)


class ImageImporter:
    def __init__(
        self, library: ImageLibrary, matcher: SpeciesMatcher, downloader: Downloader
    ) -> None:
        self.library = library
        self.matcher = matcher
        self.downloader = downloader
        self.known_urls = library.read_known_urls()

    def import_source(self, source: Path, default_cells: Mapping[str, str]) -> ImportReport:
        """Imports a directory of photos or a CSV file. default_cells fill a row's empty cells."""
        if source.is_dir():
            rows, source_directory = list_photo_rows(source, self.matcher), source
        else:
            rows, source_directory = read_image_rows(source), source.parent
        if not rows:
            raise ContentError(f"{source}: no images to import")

        report = ImportReport()
        for row in track_progress(rows, len(rows), "Importing"):
            try:
                image = self._parse_row(row, default_cells)
                if image.file:
                    self._import_file(image, source_directory, report)
                else:
                    self._import_url(image, report)
            except (ContentError, PermissionError) as error:
                report.problems.append(f"{row.location}: {'; '.join(str(error).splitlines())}")
            except DownloadsSuspendedError as error:
                report.problems.append(f"{row.location}: {error}")
                break
        return report

    def _parse_row(self, row: ImageRow, default_cells: Mapping[str, str]) -> LibraryImage:
        if row.has_surplus_cells:
            raise ContentError("more cells than the header; quote a cell that has the delimiter")
        cells = {
            column: row.cells.get(column) or default_cells.get(column, "") for column in COLUMNS
        }
        name = cells["scientific_name"]
        species = self.matcher.match_name(name)
        if species is None:
            raise ContentError(f"scientific_name {self.matcher.describe_mismatch(name)}")
        species_id = cells["species_id"] or str(species.id)
        image = parse_library_image(
            cells | {"species_id": species_id, "scientific_name": species.scientific_name}
        )
        if image.species_id != species.id:
            raise ContentError(f"species_id is {species_id}, but {name!r} has id {species.id}")
        if not image.file and not image.url:
            raise ContentError("file and url are both empty")
        return image

    def _import_file(self, image: LibraryImage, directory: Path, report: ImportReport) -> None:
        data = normalize_image(read_image_bytes(resolve_image_path(directory, image.file))).data
        if duplicate := self.library.accepted.find_duplicate(image.species_id, data):
            check_same_species(image, duplicate)
            report.duplicate_count += 1
        else:
            self.library.accepted.add_image(image, data)
            report.added_count += 1

    def _import_url(self, image: LibraryImage, report: ImportReport) -> None:
        if image.url in self.known_urls:
            report.duplicate_count += 1
            return
        data = normalize_image(self.downloader.download_file(image.url)).data
        self.known_urls.add(image.url)
        stores = (self.library.accepted, self.library.pending)
        if any(store.find_duplicate(image.species_id, data) for store in stores):
            self.library.record_rejected_url(image.url)
            report.duplicate_count += 1
        else:
            self.library.pending.add_image(image, data)
            # Saved at once, so that even a killed import does not repeat a download.
            self.library.save_indexes()
            report.downloaded_count += 1


def check_same_species(image: LibraryImage, duplicate: LibraryImage) -> None:
    if duplicate.species_id != image.species_id:
        raise ContentError(
            f"file {image.file!r} is already in the library as {duplicate.scientific_name}"
        )
