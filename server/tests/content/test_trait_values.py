import pytest

from florula_content.trait_values import (
    get_flowering_months,
    get_height_classes,
    get_inapplicable_traits,
    get_trait_values,
)


@pytest.mark.parametrize(
    ("height_cm", "expected"),
    [
        ((10, 30), ("10_to_30_cm",)),
        ((5, 40), ("under_10_cm", "10_to_30_cm", "30_to_60_cm")),
        ((30, 30), ("30_to_60_cm",)),
        ((2000, 5000), ("over_300_cm",)),
    ],
)
def test_height_classes_are_those_that_the_range_overlaps(height_cm, expected):
    assert get_height_classes(*height_cm) == expected


def test_flowering_months_wrap_around_the_year():
    assert get_flowering_months(11, 2) == ("11", "12", "1", "2")


def test_a_fern_has_no_flowering_month(corpus):
    fern = corpus.species_by_name["Athyrium filix-femina"]
    assert "flowering_month" not in get_trait_values(fern, corpus.traits)


def test_a_trait_that_depends_on_an_inapplicable_trait_is_inapplicable(corpus):
    assert "ray_count" in get_inapplicable_traits({"plant_group": ("fern",)}, corpus.traits)


def test_a_trait_that_depends_on_an_unknown_trait_is_not_inapplicable(corpus):
    assert "petal_count" not in get_inapplicable_traits({"plant_group": ("herb",)}, corpus.traits)


def test_one_failed_condition_of_several_makes_a_trait_inapplicable(corpus):
    values = {"plant_group": ("conifer",), "growth_form": ("tree",)}
    assert "bud_color" in get_inapplicable_traits(values, corpus.traits)
