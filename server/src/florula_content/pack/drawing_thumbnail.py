"""Crops a drawing to its main figure."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageChops

from florula_content.drawings.canvas_format import PAPER_COLOR

MIN_INK_CONTRAST = 30
MIN_FIGURE_GAP_PIXELS = 8
MARGIN_FRACTION = 0.05
MAX_WHOLE_FIGURE_ASPECT_RATIO = 1.8
SLENDER_FIGURE_HEIGHT_FRACTION = 0.62
MIN_SOLID_INK_FRACTION = 0.55

InkMask = NDArray[np.bool_]


class Box(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top


def crop_main_figure(drawing: Image.Image) -> Image.Image:
    """Returns a square of paper with the main figure, or with the top of a slender one."""
    contrast = ImageChops.difference(drawing, Image.new("RGB", drawing.size, PAPER_COLOR))
    ink = np.asarray(contrast.convert("L")) >= MIN_INK_CONTRAST
    box = find_main_figure(ink)
    shown_height = get_shown_height(ink[box.top : box.bottom, box.left : box.right])
    edge = round(max(box.width, shown_height) * (1 + 2 * MARGIN_FRACTION))
    square = Image.new("RGB", (edge, edge), PAPER_COLOR)
    figure = drawing.crop(box)
    square.paste(figure, ((edge - box.width) // 2, (edge - shown_height) // 2))
    return square


def get_shown_height(figure_ink: InkMask) -> int:
    """Returns how many rows to show. A solid figure, such as a leaf, needs its whole outline."""
    height, width = map(int, figure_ink.shape)
    top_height = round(height * SLENDER_FIGURE_HEIGHT_FRACTION)
    is_slender = height > MAX_WHOLE_FIGURE_ASPECT_RATIO * width
    is_solid = figure_ink.mean() >= MIN_SOLID_INK_FRACTION
    is_mostly_at_top = figure_ink[:top_height].sum() > figure_ink[top_height:].sum()
    return top_height if is_slender and is_mostly_at_top and not is_solid else height


def find_main_figure(ink: InkMask) -> Box:
    """Returns the figure with the longest edge. Blank paper separates it from its insets."""
    boxes = [
        Box(
            columns.start, rows.start + inner_rows.start, columns.stop, rows.start + inner_rows.stop
        )
        for rows in find_inked_rows(ink)
        for columns in find_inked_rows(ink[rows].T)
        for inner_rows in find_inked_rows(ink[np.ix_(rows, columns)])
    ]
    page = Box(0, 0, ink.shape[1], ink.shape[0])
    return max(boxes, key=lambda box: max(box.width, box.height), default=page)


def find_inked_rows(ink: InkMask) -> list[range]:
    """Returns the runs of rows with ink, joined across small gaps."""
    indexes = np.flatnonzero(ink.any(axis=1))
    runs = np.split(indexes, np.flatnonzero(np.diff(indexes) > MIN_FIGURE_GAP_PIXELS) + 1)
    return [range(run[0], run[-1] + 1) for run in runs if run.size]
