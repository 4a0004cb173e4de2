import pytest

from florula_content.species_matcher import SpeciesMatcher


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("bellis  perennis ", "Bellis perennis"),
        ("Bellis\u00a0perennis L., 1753", "Bellis perennis"),
        ("Ficaria verna Huds.", "Ranunculus ficaria"),
        ("Ficaria ranunculoides", "Ranunculus ficaria"),
        ("Ranunculus ficaria subsp. bulbilifer", "Ranunculus ficaria"),
        ("Ranunculus montanus agg.", "Ranunculus montanus aggr."),
        ("Ranunculus montanus Willd.", "Ranunculus montanus aggr."),
        ("Athyrium filix femina (L.) Roth", "Athyrium filix-femina"),
        ("Pinus mugo Turra ssp. uncinata (DC.) Domin", "Pinus mugo subsp. uncinata"),
        ("Pinus mugo uncinata", "Pinus mugo subsp. uncinata"),
        ("Pinus mugo", "Pinus mugo subsp. mugo"),
        ("Gaensebluemchen", "Bellis perennis"),
        ("B\ufffdrlauch", "Allium ursinum"),
        ("daisy", "Bellis perennis"),
    ],
)
def test_matches_a_name_as_lists_spell_it(corpus, name, expected):
    assert SpeciesMatcher(corpus).match_name(name).scientific_name == expected


@pytest.mark.parametrize(
    "name",
    ["", "Bellis", "Belis perennis", "Pinus mugo subsp. rotundata", "Bellis perennis x sylvestris"],
)
def test_does_not_guess(corpus, name):
    assert SpeciesMatcher(corpus).match_name(name) is None


def test_suggests_the_species_for_a_misspelling(corpus):
    assert "did you mean Bellis perennis?" in SpeciesMatcher(corpus).describe_mismatch(
        "Belis perennis L."
    )
