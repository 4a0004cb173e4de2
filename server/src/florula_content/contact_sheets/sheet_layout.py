"""Lays out labelled images in numbered sheets for review."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont, ImageOps

from florula_content.errors import ContentError
from florula_content.progress import track_progress

COLUMN_COUNT = 6
TILES_PER_SHEET = 24
IMAGE_SIZE = (320, 400)
GAP_PIXELS = 8
LABEL_HEIGHT_PIXELS = 44
FONT_SIZE = 16
CELL_WIDTH = IMAGE_SIZE[0] + GAP_PIXELS
CELL_HEIGHT = IMAGE_SIZE[1] + LABEL_HEIGHT_PIXELS + GAP_PIXELS


@dataclass(frozen=True)
class Tile:
    path: Path
    title: str
    detail: str


def write_contact_sheets(tiles: Sequence[Tile], output_directory: Path, name: str) -> list[Path]:
    """Writes `<name>-001.jpg` and so on, replacing the earlier sheets of that name."""
    if not tiles:
        raise ContentError(f"the selection contains no {name} images")
    output_directory.mkdir(parents=True, exist_ok=True)
    for stale_path in output_directory.glob(f"{name}-[0-9][0-9][0-9].jpg"):
        stale_path.unlink()
    start_indexes = range(0, len(tiles), TILES_PER_SHEET)
    paths: list[Path] = []
    for start_index in track_progress(start_indexes, len(start_indexes), "Sheets"):
        path = output_directory / f"{name}-{len(paths) + 1:03}.jpg"
        draw_sheet(tiles[start_index : start_index + TILES_PER_SHEET]).save(path, quality=90)
        paths.append(path)
    return paths


def draw_sheet(tiles: Sequence[Tile]) -> Image.Image:
    row_count = ceil(len(tiles) / COLUMN_COUNT)
    size = (COLUMN_COUNT * CELL_WIDTH + GAP_PIXELS, row_count * CELL_HEIGHT + GAP_PIXELS)
    sheet = Image.new("RGB", size, "white")
    draw, font = ImageDraw.Draw(sheet), ImageFont.load_default(FONT_SIZE)
    for index, tile in enumerate(tiles):
        row_index, column_index = divmod(index, COLUMN_COUNT)
        left, top = GAP_PIXELS + column_index * CELL_WIDTH, GAP_PIXELS + row_index * CELL_HEIGHT
        with Image.open(tile.path) as image:
            sheet.paste(
                ImageOps.pad(image.convert("RGB"), IMAGE_SIZE, color="gainsboro"), (left, top)
            )
        draw.text((left, top + IMAGE_SIZE[1]), f"{tile.title}\n{tile.detail}", "black", font)
    return sheet
