"""The panel rules and the height label of the habit view."""

from functools import cache
from pathlib import Path

import matplotlib
from PIL import Image, ImageDraw, ImageFont

from florula_content.drawings.layout import HabitLayout

RULE_COLOR = "#ddd5bd"
LABEL_COLOR = "#6b6450"
LABEL_FONT_SIZE = 23
MIN_HEIGHT_CM_FOR_METRES = 300


@cache
def _load_font() -> ImageFont.FreeTypeFont:
    path = Path(matplotlib.get_data_path()) / "fonts" / "ttf" / "DejaVuSerif.ttf"
    return ImageFont.truetype(path, LABEL_FONT_SIZE)


def format_height(height_cm: tuple[int, int]) -> str:
    """Format a height range in a notation that is the same in every language."""
    low, high = height_cm
    unit = "cm"
    # A fraction would need a decimal separator, which differs between languages.
    if high >= MIN_HEIGHT_CM_FOR_METRES and low % 100 == high % 100 == 0:
        low, high, unit = low // 100, high // 100, "m"
    return f"{high} {unit}" if low == high else f"{low}\N{EN DASH}{high} {unit}"


def draw_scale_cue(image: Image.Image, height_cm: tuple[int, int], layout: HabitLayout) -> None:
    drawing = ImageDraw.Draw(image)
    for rule in layout.rules:
        drawing.line(rule, fill=RULE_COLOR)
    label = f"\N{UP DOWN ARROW} {format_height(height_cm)}"
    drawing.text(layout.label_position, label, fill=LABEL_COLOR, font=_load_font(), anchor="mm")
