"""What the app needs to lay out an image before it has loaded."""

from pydantic import BaseModel, ConfigDict

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH, PAPER_COLOR


class ImageProperties(BaseModel):
    model_config = ConfigDict(frozen=True)

    width: int
    height: int
    placeholder_color: str


DRAWING_PROPERTIES = ImageProperties(
    width=DRAWING_WIDTH, height=DRAWING_HEIGHT, placeholder_color=PAPER_COLOR
)
