"""Pigments for the colour values of the trait vocabulary."""

import colorsys
from typing import Annotated

from pydantic import StringConstraints

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")]

DEFAULT_TINTS = {
    "white": "#fefdf9",
    "yellow": "#f7d230",
    "orange": "#f09a2c",
    "red": "#cf3430",
    "pink": "#eb9cc0",
    "purple": "#9763bd",
    "blue": "#6583d8",
    "green": "#aec070",
    "brown": "#8f6543",
    "black": "#2f2b3a",
}
LEAF_COLORS = {
    "green": "#67954c",
    "dark_glossy": "#3f7040",
    "blue_green": "#73a08a",
    "gray": "#97ab8e",
    "yellow_green": "#93b04e",
    "spotted": "#5c8c4c",
    "not_green": "#c4a377",
}
ANTHER_COLOR = "#efc03a"
PISTIL_COLOR = "#b4c86c"
STRAW_COLOR = "#c9ab6e"
SEED_COLOR = "#7a5638"
ROOT_COLOR = "#b08e68"

# Start and end hue in degrees, read in ascending order around the colour circle.
HUE_RANGES = {
    "yellow": (38, 75),
    "orange": (12, 45),
    "red": (325, 25),
    "pink": (285, 25),
    "purple": (232, 350),
    "blue": (190, 265),
    "green": (52, 170),
    "brown": (325, 55),
}
MIN_WHITE_LIGHTNESS = 0.85
MAX_BLACK_LIGHTNESS = 0.3


def is_tint_of(color_name: str, tint: str) -> bool:
    """Return whether the hex colour `tint` is a shade of the trait value `color_name`."""
    hue, lightness, _ = colorsys.rgb_to_hls(*(byte / 255 for byte in bytes.fromhex(tint[1:])))
    if color_name == "white":
        return lightness >= MIN_WHITE_LIGHTNESS
    if color_name == "black":
        return lightness <= MAX_BLACK_LIGHTNESS
    if color_name not in HUE_RANGES:
        return False
    start, end = HUE_RANGES[color_name]
    return (hue * 360 - start) % 360 <= (end - start) % 360
