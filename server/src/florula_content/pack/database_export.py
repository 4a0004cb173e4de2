"""Writes content.db without building a pack."""

from pathlib import Path

from florula_content.atomic_files import write_file_atomically
from florula_content.models.corpus import Corpus
from florula_content.pack.database import serialize_database
from florula_content.pack.galleries import plan_galleries
from florula_content.pack.image_properties import DRAWING_PROPERTIES


def export_database(corpus: Corpus, output_path: Path) -> None:
    """Writes the content.db of a pack without an image library. Nothing is rendered."""
    galleries = plan_galleries(corpus, library_directory=None)
    properties = {image.id: DRAWING_PROPERTIES for images in galleries.values() for image in images}
    write_file_atomically(output_path, serialize_database(corpus, galleries, properties))
