import io

import pytest
from PIL import ExifTags, Image, ImageCms
from tests.content.image_factory import create_image, encode_image

from florula_content.errors import ContentError
from florula_content.library.normalization import (
    MAX_SOURCE_BYTES,
    normalize_image,
    read_image_bytes,
)


def open_normalized(data):
    return Image.open(io.BytesIO(normalize_image(data).data))


def test_applies_the_exif_rotation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    data = encode_image(create_image(1, (60, 40)), "JPEG", exif=exif)
    assert open_normalized(data).size == (40, 60)


@pytest.mark.parametrize("image_format", ["JPEG", "WEBP", "PNG"])
def test_strips_the_gps_position(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (47.0, 22.0, 0.0)}
    data = encode_image(create_image(1), image_format, exif=exif)
    assert Image.open(io.BytesIO(data)).getexif()
    assert not open_normalized(data).getexif()


def test_strips_xmp():
    assert (
        b"Latitude" not in normalize_image(encode_image(create_image(1), xmp=b"<Latitude/>")).data
    )


def test_converts_and_strips_a_color_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    data = encode_image(create_image(1), "JPEG", icc_profile=profile)
    assert "icc_profile" not in open_normalized(data).info


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_scales_a_large_image_down(image_format):
    data = encode_image(create_image(1, (4200, 2100)), image_format)
    assert open_normalized(data).size == (1000, 500)


def test_puts_transparent_areas_on_white():
    data = encode_image(Image.new("RGBA", (20, 20), (0, 0, 0, 0)), "PNG")
    assert open_normalized(data).getpixel((0, 0)) == (255, 255, 255)


def test_does_not_reencode_a_normalized_image():
    data = encode_image(create_image(1), quality=50)
    assert normalize_image(data).data == data


@pytest.mark.parametrize("image_format", ["JPEG", "WEBP", "PNG"])
def test_refuses_a_truncated_image(image_format):
    data = encode_image(create_image(1, (400, 400)), image_format)
    with pytest.raises(ContentError, match="broken"):
        normalize_image(data[: len(data) // 2])


@pytest.mark.parametrize("edge_pixels", [9_000, 10_000])
def test_refuses_too_many_pixels(edge_pixels):
    data = encode_image(Image.new("1", (edge_pixels, edge_pixels)), "PNG", compress_level=1)
    with pytest.raises(ContentError, match="pixels"):
        normalize_image(data)


def test_refuses_an_oversized_file(tmp_path):
    with (tmp_path / "large.jpg").open("wb") as file:
        file.truncate(MAX_SOURCE_BYTES + 1)
    with pytest.raises(ContentError, match="the limit is"):
        read_image_bytes(tmp_path / "large.jpg")
