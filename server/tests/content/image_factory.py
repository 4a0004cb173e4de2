"""Generates small distinct images and CSV files in the library's format."""

import csv
import io
import random

from PIL import Image

from florula_content.library.library_image import COLUMNS

DEFAULT_CELLS = {
    "species_id": 1,
    "scientific_name": "Bellis perennis",
    "kind": "photo",
    "author": "Test Author",
    "license": "CC-BY-4.0",
}


def create_image(seed, size=(60, 40)):
    blocks = Image.frombytes("RGB", (4, 4), random.Random(seed).randbytes(4 * 4 * 3))
    return blocks.resize(size, Image.Resampling.NEAREST)


def encode_image(image, image_format="WEBP", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def write_image_csv(directory, rows):
    """Writes images.csv, and a generated image for each row's file that does not exist yet."""
    directory.mkdir(parents=True, exist_ok=True)
    for file in (row["file"] for row in rows if "file" in row):
        if not (directory / file).exists():
            create_image(seed=file).save(directory / file)
    with (directory / "images.csv").open("w", encoding="utf-8", newline="") as output:
        writer = csv.DictWriter(output, COLUMNS)
        writer.writeheader()
        writer.writerows(DEFAULT_CELLS | row for row in rows)
    return directory / "images.csv"
