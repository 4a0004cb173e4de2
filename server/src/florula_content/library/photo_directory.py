"""Describes a directory of the owner's photos as rows in the library's format."""

from pathlib import Path
from typing import get_args

from florula_content.library.library_csv import ImageRow
from florula_content.models.trait import ImageOrgan
from florula_content.species_matcher import SpeciesMatcher, split_words

# Formats that cannot be imported are listed too, so that they are reported instead of ignored.
PHOTO_SUFFIXES = {
    *(".jpg", ".jpeg", ".png", ".webp", ".tif", ".tiff"),
    *(".heic", ".heif", ".avif", ".gif", ".bmp"),
}


def list_photo_rows(directory: Path, matcher: SpeciesMatcher) -> list[ImageRow]:
    """Returns a row for each photo below directory, without a credit.

    The file name gives the species, or else the name of the nearest directory that matches one.
    """
    rows = []
    for path in sorted(directory.rglob("*")):
        file = path.relative_to(directory)
        if path.suffix.lower() not in PHOTO_SUFFIXES or any(
            part.startswith(".") for part in file.parts
        ):
            continue
        names = [path.stem, *reversed(file.parent.parts), directory.resolve().name]
        organs = [word for word in split_words(path.stem) if word in get_args(ImageOrgan)]
        cells = {
            "scientific_name": next((name for name in names if matcher.match_name(name)), names[0]),
            "file": file.as_posix(),
            "organ": organs[-1] if organs else "",
        }
        rows.append(ImageRow(str(path), cells))
    return rows
