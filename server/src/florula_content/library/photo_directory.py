"""Describes a directory of the owner's photos as rows in the library's format."""

import re
from pathlib import Path
from typing import get_args

from florula_content.library.library_csv import ImageRow
from florula_content.models.trait import ImageOrgan
from florula_content.species_matcher import SpeciesMatcher, split_words

ORGANS = get_args(ImageOrgan)
ORGAN_SUFFIX = re.compile(rf"[\W_]({'|'.join(ORGANS)})[\W_\d]*$", re.IGNORECASE)

# Formats that cannot be imported are listed too, so that they are reported instead of ignored.
PHOTO_SUFFIXES = {
    *(".jpg", ".jpeg", ".png", ".webp", ".tif", ".tiff"),
    *(".heic", ".heif", ".avif", ".gif", ".bmp"),
}


def list_photo_rows(directory: Path, matcher: SpeciesMatcher) -> list[ImageRow]:
    """Returns a row for each photo below directory, without a credit."""
    rows = []
    for path in sorted(directory.rglob("*")):
        file = path.relative_to(directory)
        if path.suffix.lower() not in PHOTO_SUFFIXES or any(
            part.startswith(".") for part in file.parts
        ):
            continue
        directory_names = [*reversed(file.parent.parts), directory.resolve().name]
        organs = [word for word in split_words(path.stem) if word in ORGANS]
        cells = {
            "scientific_name": find_species_name(path.stem, directory_names, matcher),
            "file": file.as_posix(),
            "organ": organs[-1] if organs else "",
        }
        rows.append(ImageRow(str(path), cells))
    return rows


def find_species_name(file_stem: str, directory_names: list[str], matcher: SpeciesMatcher) -> str:
    """Returns the first of the names that matches a species, or else file_stem to be refused.

    A directory does not apply to a file whose name starts with another genus.
    """
    first_word = "".join(split_words(file_stem)[:1]).capitalize()
    is_genus = first_word in matcher.corpus.genera_by_name
    for name in (file_stem, ORGAN_SUFFIX.sub("", file_stem)):
        if matcher.match_name(name):
            return name
    for name in directory_names:
        if species := matcher.match_name(name):
            return file_stem if is_genus and first_word != species.genus_name else name
    return file_stem
