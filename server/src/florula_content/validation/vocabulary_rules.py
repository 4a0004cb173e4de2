"""Rules for the traits and levels that every other record refers to."""

from collections.abc import Iterator, Mapping

from florula_content.models.corpus import Corpus
from florula_content.models.trait import Trait, TraitValues
from florula_content.trait_values import DERIVED_TRAIT_VALUES


def check_vocabulary(corpus: Corpus) -> Iterator[str]:
    """Yields the problems of trait conditions, derived traits and level nesting."""
    earlier_traits: dict[str, Trait] = {}
    for trait in corpus.traits:
        # Allowing only earlier traits in a condition rules out cycles.
        problems = [
            *check_trait_references("applies_when", trait.applies_when, earlier_traits),
            *check_trait_references("example.prefer", trait.example.prefer, corpus.traits_by_code),
        ]
        derived_values = DERIVED_TRAIT_VALUES.get(trait.code)
        if derived_values and tuple(trait.values) != derived_values:
            problems.append(f"values are {list(trait.values)}; expected {list(derived_values)}")
        yield from (f"{trait.location}: {problem}" for problem in problems)
        earlier_traits[trait.code] = trait

    for index, level in enumerate(corpus.levels):
        later_codes = [later_level.code for later_level in corpus.levels[index + 1 :]]
        if level.contained_in and level.contained_in not in later_codes:
            yield (
                f"{level.location}: contained_in has value {level.contained_in!r}; "
                f"expected one of the later levels {later_codes}"
            )


def check_trait_references(
    field: str, values: TraitValues, known_traits: Mapping[str, Trait]
) -> Iterator[str]:
    """Yields a problem for each trait or value in values that known_traits lacks."""
    for code, value_codes in values.items():
        if code not in known_traits:
            yield f"{field} has unknown trait {code!r}"
            continue
        if not value_codes:
            yield f"{field}.{code} is empty; remove the line if the value is unknown"
        known_values = list(known_traits[code].values)
        for value in value_codes:
            if value not in known_values:
                yield f"{field}.{code} has unknown value {value!r}; expected one of {known_values}"
