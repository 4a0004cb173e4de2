"""Converts an image file to the form that the library and the pack store."""

import io
import warnings
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from florula_content.errors import ContentError

MAX_SOURCE_BYTES = 50_000_000
MAX_SOURCE_PIXELS = 80_000_000
MAX_EDGE_PIXELS = 1000
SOURCE_FORMATS = ("JPEG", "PNG", "WEBP", "TIFF")
WEBP_QUALITY = 80
# A quarter faster than the default of 4, for files about 4% larger.
WEBP_METHOD = 2
METADATA_KEYS = {"exif", "xmp", "icc_profile"}


@dataclass(frozen=True)
class NormalizedImage:
    data: bytes
    pixels: Image.Image


def read_image_bytes(path: Path) -> bytes:
    size_bytes = path.stat().st_size
    if size_bytes > MAX_SOURCE_BYTES:
        raise ContentError(f"image has {size_bytes} bytes; the limit is {MAX_SOURCE_BYTES}")
    return path.read_bytes()


def normalize_image(data: bytes) -> NormalizedImage:
    """Returns an upright sRGB WebP of at most MAX_EDGE_PIXELS, without metadata.

    Data already in that form is returned unchanged, so that it loses no quality.
    """
    try:
        with (
            warnings.catch_warnings(action="error", category=Image.DecompressionBombWarning),
            Image.open(io.BytesIO(data), formats=SOURCE_FORMATS) as source,
        ):
            if source.width * source.height > MAX_SOURCE_PIXELS:
                raise Image.DecompressionBombError
            # Decodes a large JPEG at a fraction of its size, and does nothing for other formats.
            source.draft(None, (MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            source.load()
            if is_normalized(source):
                return NormalizedImage(data, source.copy())
            image = convert_to_srgb(ImageOps.exif_transpose(source))
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ContentError(f"image exceeds the limit of {MAX_SOURCE_PIXELS} pixels") from error
    except UnidentifiedImageError as error:
        raise ContentError(f"image is broken or not one of {list(SOURCE_FORMATS)}") from error
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError) as error:
        raise ContentError(f"image is broken: {error}") from error
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), Image.Resampling.LANCZOS)
    return NormalizedImage(encode_webp(image), image)


def is_normalized(image: Image.Image) -> bool:
    return (
        image.format == "WEBP"
        and image.mode == "RGB"
        and max(image.size) <= MAX_EDGE_PIXELS
        and not getattr(image, "is_animated", False)
        and METADATA_KEYS.isdisjoint(image.info)
    )


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Returns image in sRGB, with transparent areas on white."""
    if image.mode.startswith(("I", "F")):
        raise ContentError(f"image has pixel mode {image.mode}; export it with 8 bits a channel")
    if image.mode in ("RGB", "RGBA") and (profile := image.info.get("icc_profile")):
        ImageCms.profileToProfile(
            image, io.BytesIO(profile), ImageCms.createProfile("sRGB"), inPlace=True
        )
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def encode_webp(image: Image.Image) -> bytes:
    """Encodes the pixels only: Pillow writes WebP metadata only when it is passed to save."""
    output = io.BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
    return output.getvalue()
