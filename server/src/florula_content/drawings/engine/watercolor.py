"""The final pass that makes flat colour look like uneven pigment on paper."""

from functools import cache

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH

TEXTURE_SEED = 7
# Cell size in pixels and standard deviation of the pigment density, per noise octave.
NOISE_OCTAVES = ((70, 0.045), (22, 0.028), (6, 0.016), (2, 0.014))
POOLING_STRENGTH = 0.022


@cache
def _build_density_texture() -> NDArray[np.float32]:
    random = np.random.default_rng(TEXTURE_SEED)
    octaves = []
    for cell_size, deviation in NOISE_OCTAVES:
        shape = (DRAWING_HEIGHT // cell_size, DRAWING_WIDTH // cell_size)
        coarse = Image.fromarray(random.normal(0, deviation, shape).astype(np.float32))
        size = (DRAWING_WIDTH, DRAWING_HEIGHT)
        octaves.append(np.asarray(coarse.resize(size, Image.Resampling.BICUBIC)))
    # A soft threshold on the coarse octaves gives the dried edges of overlapping washes.
    pooling = POOLING_STRENGTH * np.tanh((octaves[0] + octaves[1]) * 150)
    return np.asarray(1 + sum(octaves) + pooling, dtype=np.float32).ravel()


def apply_watercolor(pixels: NDArray[np.uint8], paper: NDArray[np.uint8], seed: int) -> None:
    """Vary the pigment density of the RGBA `pixels` in place. Bare `paper` stays constant."""
    packed = pixels.reshape(-1).view(np.uint32)
    painted = np.flatnonzero(packed != paper.view(np.uint32)[0])
    density = _build_density_texture()
    factors = density[(painted + seed) % len(density), None]
    colors = packed[painted].view(np.uint8).reshape(-1, 4)
    varied = paper + (colors.astype(np.float32) - paper) * factors + 0.5
    packed[painted] = np.clip(varied, 0, 255).astype(np.uint8).view(np.uint32).ravel()
