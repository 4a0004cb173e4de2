import numpy as np
import pytest
from PIL import ImageColor

from florula_content.drawings.canvas_format import (
    DRAWING_HEIGHT,
    DRAWING_VIEWS,
    DRAWING_WIDTH,
    PAPER_COLOR,
)
from florula_content.drawings.engine.model import collect_points
from florula_content.drawings.layout import lay_out_details
from florula_content.drawings.registry import ORGAN_TYPES
from florula_content.drawings.render import render_view
from florula_content.drawings.scale_cue import format_height


@pytest.mark.parametrize("view", DRAWING_VIEWS)
def test_view_is_an_rgb_page_with_a_bare_border(build_record, view):
    image = render_view(build_record(), view)
    assert (image.mode, image.size) == ("RGB", (DRAWING_WIDTH, DRAWING_HEIGHT))
    pixels = np.asarray(image)
    border = np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])
    assert (border == ImageColor.getrgb(PAPER_COLOR)).all()


def test_equal_records_give_equal_pixels(build_record):
    first, second = (render_view(build_record(), "habit") for _ in range(2))
    assert first.tobytes() == second.tobytes()


def test_species_with_equal_traits_give_different_pixels(build_record):
    first, second = (render_view(build_record(name=name), "fruit") for name in ("A a", "A b"))
    assert first.tobytes() != second.tobytes()


@pytest.mark.parametrize(("color", "expected_channel"), [("red", 0), ("blue", 2)])
def test_flower_view_shows_the_flower_color_trait(build_record, color, expected_channel):
    pixels = np.asarray(render_view(build_record(flower_color=[color]), "flower"))
    painted = pixels[(pixels != ImageColor.getrgb(PAPER_COLOR)).any(axis=2)]
    assert np.median(painted, axis=0).argmax() == expected_channel


@pytest.mark.parametrize(
    ("height_cm", "expected"),
    [
        ((5, 25), "5–25 cm"),
        ((1, 1), "1 cm"),
        ((1500, 4000), "15–40 m"),
        ((50, 400), "50–400 cm"),
        ((150, 400), "150–400 cm"),
    ],
)
def test_format_height_uses_metres_only_for_whole_metres(height_cm, expected):
    assert format_height(height_cm) == expected


@pytest.mark.parametrize(
    ("section", "organ_type"),
    [
        (section, name)
        for section in ("inflorescence", "flower", "fruit")
        for name in ORGAN_TYPES[section]
    ],
)
def test_organ_type_builds_finite_geometry_from_its_defaults(build_record, section, organ_type):
    record = build_record(f"family: {{{section}: {{type: {organ_type}}}}}")

    page = lay_out_details(record, (section,))

    assert np.isfinite(collect_points(page)).all()
