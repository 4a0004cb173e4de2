import pytest

from florula_content.errors import ContentError
from florula_content.levels.level_update import plan_level_update, replace_value


def test_a_containing_level_gains_the_new_species(corpus):
    update = plan_level_update(corpus, "L1", {5}, is_approximate=False)
    assert update.species_ids_by_level == {"L1": {5}, "L2": {1, 2, 3, 5}}


def test_a_contained_level_loses_the_removed_species(corpus):
    update = plan_level_update(corpus, "L2", {2, 5}, is_approximate=False)
    assert update.species_ids_by_level == {"L1": {2}, "L2": {2, 5}}


def test_refuses_an_unknown_level(corpus):
    with pytest.raises(ContentError, match="level 'GOLD' is unknown"):
        plan_level_update(corpus, "GOLD", {1}, is_approximate=False)


@pytest.mark.parametrize("previous_value", [" [L1, L2]", "\n  - L1\n  - L2", " []"])
def test_replacing_a_value_keeps_the_surrounding_text(previous_value):
    text = f"name: Föhre\nlevels:{previous_value}\n# A comment.\nid: 1\n"
    assert (
        replace_value(text, "levels", "[L2]") == "name: Föhre\nlevels: [L2]\n# A comment.\nid: 1\n"
    )
