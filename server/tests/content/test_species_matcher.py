import pytest

from florula_content.species_matcher import SpeciesMatcher
from florula_content.validation.validated_corpus import load_corpus


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("bellis  perennis ", "Bellis perennis"),
        ("Bellis\u00a0perennis L., 1753", "Bellis perennis"),
        ("Ficaria verna Huds.", "Ranunculus ficaria"),
        ("Ficaria verna (Ranunculus ficaria)", "Ranunculus ficaria"),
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
    [
        "",
        "Bellis",
        "Bellis perennis auct. non L.",
        "Belis perennis",
        "Pinus mugo subsp. rotundata",
        "Bellis perennis x sylvestris",
    ],
)
def test_does_not_guess(corpus, name):
    assert SpeciesMatcher(corpus).match_name(name) is None


@pytest.mark.parametrize(
    "name",
    [
        "Ranunculus ficaria / montanus",
        "Ranunculus ficaria L. und R. montanus Willd.",
        "Bellis perennis, Allium ursinum",
    ],
)
def test_refuses_a_name_of_two_species(corpus, name):
    assert SpeciesMatcher(corpus).match_name(name) is None


def test_suggests_the_species_for_a_misspelling(corpus):
    assert "did you mean Bellis perennis?" in SpeciesMatcher(corpus).describe_mismatch(
        "Belis perennis L."
    )


def test_suggests_the_species_for_a_misspelt_common_name(corpus):
    assert "did you mean Allium ursinum?" in SpeciesMatcher(corpus).describe_mismatch("Berlauch")


@pytest.fixture
def alpenrose_matcher(content):
    for species_id, german, english in [
        (1, "Rostblättrige Alpenrose", "Alpenrose"),
        (2, "Bewimperte Alpenrose", "Hairy Alpenrose"),
        (3, "Alpen-Hagrose", "Alpine Rose"),
    ]:
        names = {"de": german, "de_ch": german, "en": english}
        content.update_species(species_id, common_names=names)
    return SpeciesMatcher(load_corpus(content.directory))


def test_an_english_name_that_is_a_german_noun_is_ambiguous(alpenrose_matcher):
    assert alpenrose_matcher.match_name("Alpen-Rose") is None


def test_lists_the_candidates_for_an_ambiguous_common_name(alpenrose_matcher):
    expected = "Allium ursinum or Bellis perennis or Ranunculus ficaria?"
    assert expected in alpenrose_matcher.describe_mismatch("Alpen-Rose")
