"""Dimensions, background colour and views shared by all drawings."""

from typing import Literal

DRAWING_WIDTH = 720
DRAWING_HEIGHT = 900
PAPER_COLOR = "#f7f2e3"

DrawingView = Literal["habit", "leaf", "flower", "fruit"]
DRAWING_VIEWS: tuple[DrawingView, ...] = ("habit", "leaf", "flower", "fruit")
