import pytest
from PIL import Image

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH, PAPER_COLOR
from florula_content.pack.image_jobs import frame_drawing


@pytest.mark.parametrize("inset_box", [(500, 100, 650, 250), (100, 600, 250, 750)])
def test_the_thumbnail_of_a_drawing_is_its_main_figure(inset_box):
    drawing = Image.new("RGB", (DRAWING_WIDTH, DRAWING_HEIGHT), PAPER_COLOR)
    drawing.paste("green", (50, 50, 450, 450))
    drawing.paste("red", inset_box)
    assert frame_drawing(drawing).crop((8, 8, 184, 184)).getcolors() == [(176 * 176, (0, 128, 0))]
