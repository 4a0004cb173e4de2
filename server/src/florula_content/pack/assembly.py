"""Assembles the files of a pack from validated content."""

from itertools import chain
from pathlib import Path

from florula_content.errors import ContentError
from florula_content.models.corpus import Corpus
from florula_content.pack.archive import write_archive, write_index_and_manifest
from florula_content.pack.database import serialize_database
from florula_content.pack.drawing_source import DrawingSource, Record
from florula_content.pack.galleries import Galleries
from florula_content.pack.image_cache import ImageCache
from florula_content.pack.pack_format import ARCHIVE_FILE_NAME, Manifest
from florula_content.pack.pack_rules import (
    check_archive_size,
    check_distinct_members,
    check_galleries,
)
from florula_content.pack.thumbnail_selection import get_thumbnail_path, get_thumbnail_source

DATABASE_MEMBER_PATH = "content.db"


def assemble_pack(
    output_directory: Path,
    corpus: Corpus,
    galleries: Galleries,
    drawings: DrawingSource[Record],
    cache: ImageCache,
    max_size_mb: float,
) -> Manifest:
    """Writes a pack into output_directory, or raises a ContentError if it breaks a rule."""
    if problems := list(check_galleries(corpus, galleries)):
        raise ContentError(*problems)

    images = [image for gallery in galleries.values() for image in gallery]
    image_jobs = {image.member_path: cache.create_gallery_job(image, drawings) for image in images}
    cache.run_jobs(image_jobs.values(), "Images")

    thumbnail_sources = [
        get_thumbnail_source(species, galleries[species.id]) for species in corpus.species
    ]
    thumbnail_jobs = {
        get_thumbnail_path(image.species_id): cache.create_thumbnail_job(
            image, image_jobs[image.member_path]
        )
        for image in thumbnail_sources
    }
    cache.run_jobs(thumbnail_jobs.values(), "Thumbnails")

    properties = {image.id: image_jobs[image.member_path].read_properties() for image in images}
    jobs = thumbnail_jobs | image_jobs
    members = chain(
        [(DATABASE_MEMBER_PATH, serialize_database(corpus, galleries, properties))],
        ((path, job.output_path.read_bytes()) for path, job in jobs.items()),
    )
    index = write_archive(output_directory, members)
    problems = [
        *check_distinct_members(index, {path: job.description for path, job in jobs.items()}),
        *check_archive_size((output_directory / ARCHIVE_FILE_NAME).stat().st_size, max_size_mb),
    ]
    if problems:
        raise ContentError(*problems)
    return write_index_and_manifest(output_directory, index)
