"""A grey-green wash behind white organs, which have little contrast with the paper."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

BACKDROP_COLOR = "#b4c2b4"
# A white pixel is light, less yellow than the paper, and not greenish as water is.
MIN_WHITE_BLUE = 200
MAX_WHITE_RED_EXCESS = 12
SAMPLE_STEP = 3
BLUR_RADIUS = 2.7  # in samples
COVERAGE_GAIN = 13.0
MAX_OPACITY = 0.54


def paint_backdrop(
    image: Image.Image, pixels: NDArray[np.uint8], is_paper: NDArray[np.bool_]
) -> None:
    """Tint the `is_paper` pixels of `image` that are near white RGBA `pixels`, in place."""
    samples = pixels[::SAMPLE_STEP, ::SAMPLE_STEP].astype(np.int16)
    red, green, blue = samples[..., 0], samples[..., 1], samples[..., 2]
    is_white = (blue >= MIN_WHITE_BLUE) & (green - red <= 1) & (red - blue <= MAX_WHITE_RED_EXCESS)
    coverage = Image.fromarray(is_white * np.uint8(255)).filter(
        ImageFilter.GaussianBlur(BLUR_RADIUS)
    )
    levels = np.tanh(np.linspace(0, COVERAGE_GAIN, 256)) * MAX_OPACITY * 255
    opacity = coverage.point(levels.astype(int).tolist()).resize(
        image.size, Image.Resampling.BILINEAR
    )
    image.paste(BACKDROP_COLOR, mask=Image.fromarray(np.asarray(opacity) * is_paper))
