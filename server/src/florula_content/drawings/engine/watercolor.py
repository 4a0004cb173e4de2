"""The final pass that makes flat colour look like uneven pigment on paper."""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH, PAPER_COLOR

TEXTURE_SEED = 7
# The texture exceeds the page by this many pixels, so that each seed selects its own window.
TEXTURE_MARGIN = 256
# Cell size in pixels and standard deviation of the pigment density, per noise octave.
NOISE_OCTAVES = ((70, 0.045), (22, 0.028), (6, 0.016), (2, 0.016))
POOLING_STRENGTH = 0.024
POOLING_SHARPNESS = 150
MEAN_DILUTION = 0.06
NOISE_GAIN = 0.6


@cache
def _build_dilution_mask() -> Image.Image:
    """Return the share of paper that shows through the pigment, as an 8-bit mask."""
    random = np.random.default_rng(TEXTURE_SEED)
    width, height = DRAWING_WIDTH + TEXTURE_MARGIN, DRAWING_HEIGHT + TEXTURE_MARGIN
    octaves: list[NDArray[np.float32]] = []
    for cell_size, deviation in NOISE_OCTAVES:
        noise = random.normal(0, deviation, (height // cell_size, width // cell_size))
        coarse = Image.fromarray(noise.astype(np.float32))
        octaves.append(np.asarray(coarse.resize((width, height), Image.Resampling.BICUBIC)))
    # A soft threshold on the coarse octaves gives the dried edges of overlapping washes.
    pooling = POOLING_STRENGTH * np.tanh((octaves[0] + octaves[1]) * POOLING_SHARPNESS)
    dilution = MEAN_DILUTION + (sum(octaves) + pooling) * NOISE_GAIN
    return Image.fromarray((np.clip(dilution, 0, 1) * 255).astype(np.uint8))


def apply_watercolor(image: Image.Image, seed: int) -> None:
    """Dilute the pigment of `image` unevenly, in place. Bare paper stays constant."""
    top, left = divmod(seed % TEXTURE_MARGIN**2, TEXTURE_MARGIN)
    mask = _build_dilution_mask().crop((left, top, left + DRAWING_WIDTH, top + DRAWING_HEIGHT))
    image.paste(PAPER_COLOR, mask=mask)
