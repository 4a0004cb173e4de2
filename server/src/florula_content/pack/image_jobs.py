"""The image work that runs in worker processes. Each job returns an encoded pack member."""

import io
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageOps, ImageStat

from florula_content.drawings.canvas_format import PAPER_COLOR
from florula_content.errors import ContentError
from florula_content.library.normalization import encode_webp, normalize_image, read_image_bytes
from florula_content.pack.image_properties import DRAWING_PROPERTIES, ImageProperties

THUMBNAIL_SIZE = (192, 192)
THUMBNAIL_MARGIN_PIXELS = 8
MIN_INK_CONTRAST = 30
MIN_FIGURE_GAP_PIXELS = 8


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    properties: ImageProperties


def encode_drawing(render: Callable[[], Image.Image]) -> EncodedImage:
    image = render()
    expected_size = (DRAWING_PROPERTIES.width, DRAWING_PROPERTIES.height)
    if image.size != expected_size:
        raise ContentError(f"drawing has size {image.size}; expected {expected_size}")
    return EncodedImage(encode_webp(image), DRAWING_PROPERTIES)


def encode_library_image(path: Path) -> EncodedImage:
    data = normalize_image(read_image_bytes(path))
    with Image.open(io.BytesIO(data)) as image:
        return EncodedImage(data, measure_image(image))


def encode_thumbnail(source_path: Path, is_drawing: bool) -> EncodedImage:
    """Returns the central square of a library image, or the main figure of a drawing."""
    with Image.open(source_path) as source:
        if is_drawing:
            thumbnail = frame_drawing(source)
        else:
            thumbnail = ImageOps.fit(source, THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
    return EncodedImage(encode_webp(thumbnail), measure_image(thumbnail))


def frame_drawing(drawing: Image.Image) -> Image.Image:
    """Returns the drawing's main figure, without its insets, centred on a square of paper."""
    contrast = ImageChops.difference(drawing, Image.new("RGB", drawing.size, PAPER_COLOR))
    ink = np.asarray(contrast.convert("L")) >= MIN_INK_CONTRAST
    # Insets lie below or beside the main figure, separated from it by blank paper.
    top, bottom = find_main_band(ink.sum(axis=1))
    left, right = find_main_band(ink[top:bottom].sum(axis=0))
    inner_top, inner_bottom = find_main_band(ink[top:bottom, left:right].sum(axis=1))
    edge_pixels = THUMBNAIL_SIZE[0] - 2 * THUMBNAIL_MARGIN_PIXELS
    figure = ImageOps.pad(
        drawing.crop((left, top + inner_top, right, top + inner_bottom)),
        (edge_pixels, edge_pixels),
        Image.Resampling.LANCZOS,
        PAPER_COLOR,
    )
    return ImageOps.expand(figure, THUMBNAIL_MARGIN_PIXELS, PAPER_COLOR)


def find_main_band(ink_counts: NDArray[np.int_]) -> tuple[int, int]:
    """Returns the start and end index of the longest run of pixel lines with ink."""
    indexes = np.flatnonzero(ink_counts)
    if indexes.size == 0:
        return 0, len(ink_counts)
    bands = np.split(indexes, np.flatnonzero(np.diff(indexes) > MIN_FIGURE_GAP_PIXELS) + 1)
    main_band = max(bands, key=len)
    return int(main_band[0]), int(main_band[-1]) + 1


def measure_image(image: Image.Image) -> ImageProperties:
    mean_color = bytes(round(channel) for channel in ImageStat.Stat(image).mean)
    return ImageProperties(
        width=image.width, height=image.height, placeholder_color=f"#{mean_color.hex()}"
    )
