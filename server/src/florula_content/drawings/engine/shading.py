"""Lighting as pigment density, and the ink colour that follows from a pigment."""

import numpy as np

from florula_content.drawings.canvas_format import PAPER_COLOR
from florula_content.drawings.engine.colors import parse_color
from florula_content.drawings.engine.model import Array, as_array
from florula_content.drawings.engine.transforms import normalize

LIGHT_DIRECTION = normalize([-0.5, 0.6, 0.65])
HIGHLIGHT_DIRECTION = normalize([-0.3, 0.38, 0.88])
HIGHLIGHT_EXPONENT = 36
NEUTRAL_ILLUMINATION = 0.62
PIGMENT_CONTRAST = 0.62
MAX_SHADOW = 0.7
# Offsets the mean dilution of the watercolour pass.
BASE_DENSITY = 0.1
# Pigment density cannot darken white, so shadows also absorb this share of each channel.
SHADOW_ABSORPTION = np.array([0.19, 0.18, 0.16])
INK_BRIGHTNESS = 0.38
INK_BASE = np.array([0.03, 0.025, 0.01])
MAX_DISTANCE_FADE = 0.2
FADE_DEPTH = 170.0
PAPER = parse_color(PAPER_COLOR)


def shade_colors(colors: Array, normals: Array, gloss: Array) -> Array:
    """Light `colors` from the upper left. `normals` are unit vectors on the visible side."""
    shadow = np.minimum(NEUTRAL_ILLUMINATION - normals @ LIGHT_DIRECTION, MAX_SHADOW)[:, None]
    shaded = np.clip(colors, 0.01, 1) ** np.exp(PIGMENT_CONTRAST * shadow + BASE_DENSITY)
    shaded *= 1 - SHADOW_ABSORPTION * np.maximum(shadow + 0.08, 0)
    highlight = gloss * np.maximum(normals @ HIGHLIGHT_DIRECTION, 0) ** HIGHLIGHT_EXPONENT
    return as_array(shaded + (1 - shaded) * highlight[:, None])


def compute_ink_colors(colors: Array) -> Array:
    return as_array(colors * INK_BRIGHTNESS + INK_BASE)


def fade_with_distance(colors: Array, depths: Array) -> Array:
    """Blend colours behind the plane z = 0 towards the paper."""
    weight = np.clip(-depths / FADE_DEPTH, 0, 1)[:, None] * MAX_DISTANCE_FADE
    return as_array(colors + (PAPER - colors) * weight)
