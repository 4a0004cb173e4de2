"""A directory of normalised images and their index."""

import hashlib
import io
import re
from pathlib import Path

from PIL import Image, ImageChops, ImageStat

from florula_content.atomic_files import write_file_atomically
from florula_content.library.library_csv import CSV_FILE_NAME, read_library, write_library
from florula_content.library.library_image import LibraryImage, get_image_path

FILE_DIGEST_LENGTH = 8
SIGNATURE_SIZE = (32, 32)
MAX_DUPLICATE_DIFFERENCE = 2.5
"""Mean difference of two signatures, on a scale of 0 to 255."""


def create_signature(data: bytes) -> Image.Image:
    """Returns a miniature that rescaling and re-encoding an image hardly change."""
    with Image.open(io.BytesIO(data)) as image:
        return image.convert("RGB").resize(SIGNATURE_SIZE, Image.Resampling.BILINEAR)


def are_signatures_similar(first: Image.Image, second: Image.Image) -> bool:
    return max(ImageStat.Stat(ImageChops.difference(first, second)).mean) < MAX_DUPLICATE_DIFFERENCE


class ImageStore:
    """Until save_index, the index on disk and the files that it lists stay as they were."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.images = read_library(directory) if (directory / CSV_FILE_NAME).exists() else []
        self._has_unsaved_changes = False
        self._removed_paths: list[Path] = []
        self._digests: dict[str, str] = {}
        self._signatures: dict[str, Image.Image] = {}

    def get_path(self, image: LibraryImage) -> Path:
        return get_image_path(self.directory, image.file)

    def find_duplicate(self, species_id: int, data: bytes) -> LibraryImage | None:
        """Returns an image with the same bytes, or one of species_id that looks the same."""
        digest, signature = hashlib.sha256(data).hexdigest(), create_signature(data)
        for image in self.images:
            if self._get_digest(image) == digest or (
                image.species_id == species_id
                and are_signatures_similar(self._get_signature(image), signature)
            ):
                return image
        return None

    def add_image(self, image: LibraryImage, data: bytes) -> None:
        """Stores normalised data under a name derived from the species and the bytes."""
        slug = re.sub(r"[^a-z]+", "-", image.scientific_name.lower()).strip("-")
        file = f"files/{slug}-{hashlib.sha256(data).hexdigest()[:FILE_DIGEST_LENGTH]}.webp"
        write_file_atomically(self.directory / file, data)
        self.images.append(image.model_copy(update={"file": file}))
        self._has_unsaved_changes = True

    def remove_image(self, image: LibraryImage) -> None:
        self.images.remove(image)
        self._removed_paths.append(self.get_path(image))
        self._has_unsaved_changes = True

    def save_index(self) -> None:
        """Writes the index, and then deletes the files of removed images."""
        if self._has_unsaved_changes:
            write_library(self.directory, self.images)
            self._has_unsaved_changes = False
        while self._removed_paths:
            self._removed_paths.pop().unlink()

    def _get_digest(self, image: LibraryImage) -> str:
        if image.file not in self._digests:
            data = self.get_path(image).read_bytes()
            self._digests[image.file] = hashlib.sha256(data).hexdigest()
        return self._digests[image.file]

    def _get_signature(self, image: LibraryImage) -> Image.Image:
        if image.file not in self._signatures:
            self._signatures[image.file] = create_signature(self.get_path(image).read_bytes())
        return self._signatures[image.file]
