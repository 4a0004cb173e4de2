"""Colour arithmetic on RGB arrays with channels from 0 to 1."""

import numpy as np
from numpy.typing import ArrayLike

from florula_content.drawings.engine.model import Array, as_array

Color = str | Array

WHITE = np.ones(3)


def parse_color(color: Color) -> Array:
    """Convert `#rrggbb` to an array. Arrays pass through."""
    return as_array(list(bytes.fromhex(color[1:]))) / 255 if isinstance(color, str) else color


def mix_colors(start: Color, end: Color, weight: ArrayLike) -> Array:
    """Interpolate linearly. An array `weight` of shape S gives colours of shape (*S, 3)."""
    factor = np.clip(as_array(weight), 0, 1)[..., None]
    return as_array(parse_color(start) * (1 - factor) + parse_color(end) * factor)


def deepen_color(color: Color, tone: ArrayLike) -> Array:
    """Change the pigment density: a positive `tone` is darker and more saturated."""
    return as_array(parse_color(color) ** np.exp(as_array(tone))[..., None])
