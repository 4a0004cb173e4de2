"""Runs image jobs in parallel and keeps their results between builds."""

from collections.abc import Callable, Iterable
from concurrent.futures import Executor, as_completed
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from florula_content.atomic_files import write_file_atomically
from florula_content.errors import ContentError
from florula_content.pack.drawing_source import DrawingSource, Record
from florula_content.pack.fingerprints import hash_file, hash_image_encoder, hash_texts
from florula_content.pack.galleries import GalleryImage
from florula_content.pack.image_jobs import (
    EncodedImage,
    encode_drawing,
    encode_library_image,
    encode_thumbnail,
)
from florula_content.pack.image_properties import ImageProperties
from florula_content.progress import track_progress


@dataclass(frozen=True)
class ImageJob:
    description: str
    output_path: Path
    encode: Callable[[], EncodedImage]

    @property
    def properties_path(self) -> Path:
        return self.output_path.with_suffix(".json")

    def is_cached(self) -> bool:
        return self.output_path.exists() and self.properties_path.exists()

    def read_properties(self) -> ImageProperties:
        return ImageProperties.model_validate_json(self.properties_path.read_bytes())

    def write_output(self) -> None:
        try:
            image = self.encode()
        except ContentError as error:
            raise ContentError(f"{self.description}: {error}") from error
        except Exception as error:
            error.add_note(f"while encoding {self.description}")
            raise
        write_file_atomically(self.output_path, image.data)
        write_file_atomically(self.properties_path, image.properties.model_dump_json().encode())


class ImageCache:
    """Names each output by a digest of all its inputs, so an entry is never stale."""

    def __init__(self, cache_directory: Path, executor: Executor) -> None:
        self.image_directory = cache_directory / "images"
        self.executor = executor
        self.encoder_digest = hash_image_encoder()

    def create_gallery_job(self, image: GalleryImage, drawings: DrawingSource[Record]) -> ImageJob:
        if isinstance(image.source, Path):
            return ImageJob(
                str(image.source),
                self._get_output_path(image.kind, hash_file(image.source)),
                partial(encode_library_image, image.source, image.kind == "plate"),
            )
        record = drawings.records_by_species_id[image.species_id]
        return ImageJob(
            f"the {image.source} drawing of species {image.species_id}",
            self._get_output_path(image.source, record.model_dump_json(), drawings.renderer_digest),
            partial(encode_drawing, partial(drawings.render_view, record, image.source)),
        )

    def create_thumbnail_job(self, image: GalleryImage, source_job: ImageJob) -> ImageJob:
        """The returned job reads the output of source_job, which must have run before it."""
        return ImageJob(
            f"the thumbnail of {source_job.description}",
            self._get_output_path("thumbnail", source_job.output_path.name),
            partial(encode_thumbnail, source_job.output_path, image.kind == "drawing"),
        )

    def run_jobs(self, jobs: Iterable[ImageJob], description: str) -> None:
        """Runs the jobs that are not cached, and then reports all invalid images at once."""
        futures = [self.executor.submit(job.write_output) for job in jobs if not job.is_cached()]
        if not futures:
            return
        problems: list[str] = []
        try:
            for future in track_progress(as_completed(futures), len(futures), description):
                try:
                    future.result()
                except ContentError as error:
                    problems += error.problems
        finally:
            for future in futures:
                future.cancel()
        if problems:
            raise ContentError(*sorted(problems))

    def _get_output_path(self, *inputs: str) -> Path:
        digest = hash_texts(self.encoder_digest, *inputs)
        return self.image_directory / digest[:2] / f"{digest}.webp"
