from tests.content.image_factory import create_image

from florula_content.contact_sheets.sheet_layout import TILES_PER_SHEET, Tile, write_contact_sheets


def create_tiles(tmp_path, tile_count):
    create_image(1).save(tmp_path / "image.png")
    return [Tile(tmp_path / "image.png", "Bellis perennis", "1a2b3c4d")] * tile_count


def test_starts_a_new_sheet_when_one_is_full(tmp_path):
    paths = write_contact_sheets(create_tiles(tmp_path, TILES_PER_SHEET + 1), tmp_path, "pending")
    assert [path.name for path in paths] == ["pending-001.jpg", "pending-002.jpg"]


def test_removes_the_sheets_of_an_earlier_run(tmp_path):
    write_contact_sheets(create_tiles(tmp_path, TILES_PER_SHEET + 1), tmp_path, "pending")
    write_contact_sheets(create_tiles(tmp_path, 1), tmp_path, "pending")
    assert not (tmp_path / "pending-002.jpg").exists()
