"""The image work that runs in worker processes. Each job returns an encoded pack member."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageOps, ImageStat

from florula_content.errors import ContentError
from florula_content.library.normalization import encode_webp, normalize_image, read_image_bytes
from florula_content.pack.drawing_thumbnail import crop_main_figure
from florula_content.pack.image_properties import DRAWING_PROPERTIES, ImageProperties

THUMBNAIL_SIZE = (192, 192)
PLATE_BORDER_PIXELS = 8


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


def encode_library_image(path: Path, is_plate: bool) -> EncodedImage:
    image = normalize_image(read_image_bytes(path))
    # The app fills the space beside a plate with its placeholder colour.
    color = measure_border_color(image.pixels) if is_plate else measure_mean_color(image.pixels)
    return EncodedImage(image.data, create_properties(image.pixels, color))


def encode_thumbnail(source_path: Path, is_drawing: bool) -> EncodedImage:
    """Returns the central square of a photo, or the main figure of a drawing."""
    with Image.open(source_path) as source:
        subject = crop_main_figure(source) if is_drawing else source
        thumbnail = ImageOps.fit(subject, THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
    properties = create_properties(thumbnail, measure_mean_color(thumbnail))
    return EncodedImage(encode_webp(thumbnail), properties)


def measure_mean_color(image: Image.Image) -> bytes:
    return bytes(round(channel) for channel in ImageStat.Stat(image).mean)


def measure_border_color(image: Image.Image) -> bytes:
    """Returns the median, which figures and shadows that touch the border do not shift."""
    mask = Image.new("L", image.size, 255)
    inset = PLATE_BORDER_PIXELS
    mask.paste(0, (inset, inset, image.width - inset, image.height - inset))
    return bytes(ImageStat.Stat(image, mask).median)


def create_properties(image: Image.Image, placeholder_color: bytes) -> ImageProperties:
    return ImageProperties(
        width=image.width, height=image.height, placeholder_color=f"#{placeholder_color.hex()}"
    )
