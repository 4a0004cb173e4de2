from PIL import Image

from florula_content.pack.image_jobs import encode_library_image


def test_the_placeholder_of_a_plate_is_its_paper_color(tmp_path):
    plate = Image.new("RGB", (200, 300), "#f0e0c0")
    plate.paste("green", (20, 0, 180, 280))
    plate.save(tmp_path / "plate.png")
    image = encode_library_image(tmp_path / "plate.png", is_plate=True)
    assert image.properties.placeholder_color == "#f0e0c0"
