import pytest

from florula_content.library.photo_directory import find_species_name
from florula_content.species_matcher import SpeciesMatcher


@pytest.mark.parametrize(
    ("file_stem", "expected"),
    [
        ("IMG_0412", "Gänseblümchen"),
        ("Bellis garden", "Gänseblümchen"),
        ("Bärlauch leaf 2", "Bärlauch"),
        ("Allium ursinm", "Allium ursinm"),
    ],
)
def test_the_directory_names_the_species_unless_the_file_names_another(corpus, file_stem, expected):
    assert find_species_name(file_stem, ["Gänseblümchen"], SpeciesMatcher(corpus)) == expected
