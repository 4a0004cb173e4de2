"""Rules for the traits and levels of one species."""

from collections.abc import Iterator

from florula_content.models.corpus import Corpus
from florula_content.models.species import Species
from florula_content.trait_values import DERIVED_TRAIT_VALUES
from florula_content.validation.vocabulary_rules import check_trait_references


def check_species_traits(species: Species, corpus: Corpus) -> Iterator[str]:
    """Yields a problem for each unknown, derived, inapplicable or overfilled trait."""
    yield from check_trait_references("traits", species.traits, corpus.traits_by_code)
    if "plant_group" not in species.traits:
        yield "traits.plant_group is missing"
        return
    applicable_values = corpus.get_trait_values(species)
    for code, values in species.traits.items():
        trait = corpus.traits_by_code.get(code)
        if trait is None:
            continue
        description = f"traits.{code} has value {list(values)}"
        if code in DERIVED_TRAIT_VALUES:
            yield f"{description}, but is derived from height_cm or flowering_months; remove it"
        elif code not in applicable_values:
            conditions = " and ".join(
                f"{condition_code} is one of {list(accepted_values)}"
                for condition_code, accepted_values in trait.applies_when.items()
            )
            yield f"{description}, but applies only when {conditions}"
        elif len(values) > 1 and not trait.is_multi:
            yield f"{description}; expected a single value"
        elif len(set(values)) < len(values):
            yield f"{description}, which repeats a value"


def check_species_levels(species: Species, corpus: Corpus) -> Iterator[str]:
    """Yields a problem for each unknown or repeated level, and each breach of the nesting."""
    levels_by_code = {level.code: level for level in corpus.levels}
    if len(set(species.levels)) < len(species.levels):
        yield f"levels has value {list(species.levels)}, which repeats a level"
    for code in species.levels:
        level = levels_by_code.get(code)
        if level is None:
            yield f"levels has unknown value {code!r}; expected one of {list(levels_by_code)}"
        elif level.contained_in and level.contained_in not in species.levels:
            yield f"levels has {code!r} but not {level.contained_in!r}, which contains it"
