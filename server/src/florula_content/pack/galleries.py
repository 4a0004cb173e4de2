"""Decides which images each species has, and in which order."""

import hashlib
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import Literal
from urllib.parse import urlsplit

from florula_content.drawings.canvas_format import DRAWING_VIEWS, DrawingView
from florula_content.errors import ContentError
from florula_content.library.library_csv import CSV_FILE_NAME, read_library
from florula_content.library.library_image import LibraryImage, get_image_path
from florula_content.models.base import LocalizedText
from florula_content.models.corpus import Corpus
from florula_content.models.species import Species
from florula_content.models.trait import ImageOrgan
from florula_content.pack.captions import create_drawing_caption, create_library_caption

ImageKind = Literal["photo", "plate", "drawing"]
KIND_ORDER: tuple[ImageKind, ...] = ("photo", "plate", "drawing")

IMAGE_ID_BYTE_COUNT = 6
MIN_LIBRARY_QUIZ_IMAGE_COUNT = 2
QUIZ_VIEWS: tuple[DrawingView, ...] = ("habit", "flower")
DRAWING_CREDIT = "Florula"
DRAWING_LICENSE = "all-rights-reserved"


@dataclass(frozen=True)
class GalleryImage:
    id: int
    species_id: int
    kind: ImageKind
    organ: ImageOrgan | None
    caption: LocalizedText
    credit: str
    license: str
    source_url: str | None
    is_quiz_image: bool
    source: Path | DrawingView
    """The library file, or the view to render."""

    @property
    def member_path(self) -> str:
        return f"images/{self.species_id}-{self.id:012x}.webp"


Galleries = dict[int, list[GalleryImage]]
"""The images of each species id in gallery order: photos, plates, drawings."""


def derive_image_id(species_id: int, name: str) -> int:
    """Returns an id that depends only on the image's identity, because user records store it."""
    digest = hashlib.sha256(f"{species_id}/{name}".encode()).digest()
    return int.from_bytes(digest[:IMAGE_ID_BYTE_COUNT])


def plan_galleries(corpus: Corpus, library_directory: Path | None) -> Galleries:
    """Returns each species' library images, if there is a library, followed by its drawings."""
    library_images = plan_library_images(corpus, library_directory) if library_directory else {}
    galleries = {}
    for species in corpus.species:
        images = library_images.get(species.id, [])
        quiz_image_count = sum(image.is_quiz_image for image in images)
        quiz_views = QUIZ_VIEWS if quiz_image_count < MIN_LIBRARY_QUIZ_IMAGE_COUNT else ()
        galleries[species.id] = [
            *sorted(images, key=lambda image: KIND_ORDER.index(image.kind)),
            *(describe_drawing(species, view, view in quiz_views) for view in DRAWING_VIEWS),
        ]
    return galleries


def plan_library_images(corpus: Corpus, library_directory: Path) -> Galleries:
    species_by_id = {species.id: species for species in corpus.species}
    images: Galleries = defaultdict(list)
    problems = []
    for image in read_library(library_directory):
        species = species_by_id.get(image.species_id)
        # Earlier names stay valid, so that renaming a species does not invalidate its rows.
        if species and image.scientific_name in (species.scientific_name, *species.synonyms):
            images[species.id].append(describe_library_image(species, image, library_directory))
        else:
            problems.append(
                f"{library_directory / CSV_FILE_NAME}: file {image.file!r}: no species has "
                f"species_id {image.species_id} and scientific_name {image.scientific_name!r}"
            )
    if problems:
        raise ContentError(*problems)
    return dict(images)


def describe_library_image(species: Species, image: LibraryImage, directory: Path) -> GalleryImage:
    return GalleryImage(
        id=derive_image_id(species.id, f"library/{image.file}"),
        species_id=species.id,
        kind=image.kind,
        organ=image.organ,
        caption=create_library_caption(image, species.plant_group),
        credit=image.author or urlsplit(image.source_url).hostname or image.license,
        license=image.license,
        source_url=image.source_url or None,
        is_quiz_image=bool(image.is_quiz_image),
        source=get_image_path(directory, image.file),
    )


def describe_drawing(species: Species, view: DrawingView, is_quiz_image: bool) -> GalleryImage:
    return GalleryImage(
        id=derive_image_id(species.id, f"drawing/{view}"),
        species_id=species.id,
        kind="drawing",
        organ=view,
        caption=create_drawing_caption(view, species.plant_group),
        credit=DRAWING_CREDIT,
        license=DRAWING_LICENSE,
        source_url=None,
        is_quiz_image=is_quiz_image,
        source=view,
    )
