import pytest
from PIL import Image

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH, PAPER_COLOR
from florula_content.pack.drawing_thumbnail import crop_main_figure

MAIN_COLOR = (0, 128, 0)
INSET_COLOR = (255, 0, 0)


def create_drawing(main_box, inset_box=(0, 0, 0, 0)):
    drawing = Image.new("RGB", (DRAWING_WIDTH, DRAWING_HEIGHT), PAPER_COLOR)
    drawing.paste(MAIN_COLOR, main_box)
    drawing.paste(INSET_COLOR, inset_box)
    return drawing


def count_pixels(image):
    return {color: pixel_count for pixel_count, color in image.getcolors()}


@pytest.mark.parametrize("inset_box", [(500, 100, 650, 250), (100, 600, 250, 750)])
def test_shows_the_whole_main_figure_without_insets(inset_box):
    thumbnail = crop_main_figure(create_drawing((50, 50, 450, 450), inset_box))
    assert thumbnail.size == (440, 440)
    assert count_pixels(thumbnail)[MAIN_COLOR] == 400 * 400
    assert INSET_COLOR not in count_pixels(thumbnail)


def test_a_slender_main_figure_wins_over_a_wider_inset():
    thumbnail = crop_main_figure(create_drawing((200, 50, 260, 850), (480, 400, 680, 800)))
    assert INSET_COLOR not in count_pixels(thumbnail)


def test_enlarges_the_top_of_a_slender_figure():
    drawing = create_drawing((200, 50, 400, 250))
    drawing.paste(MAIN_COLOR, (295, 250, 305, 850))
    thumbnail = crop_main_figure(drawing)
    assert thumbnail.height < 600
    assert count_pixels(thumbnail)[MAIN_COLOR] > 200 * 200


def test_shows_a_slender_figure_whole_if_its_bulk_is_at_the_bottom():
    drawing = create_drawing((200, 650, 400, 850))
    drawing.paste(MAIN_COLOR, (295, 50, 305, 650))
    assert count_pixels(crop_main_figure(drawing))[MAIN_COLOR] == 200 * 200 + 10 * 600


def test_shows_a_solid_slender_figure_whole():
    thumbnail = crop_main_figure(create_drawing((200, 50, 300, 850)))
    assert count_pixels(thumbnail)[MAIN_COLOR] == 100 * 800
