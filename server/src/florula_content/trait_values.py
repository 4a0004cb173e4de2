"""Derived trait values, and which traits apply to a species."""

import math
from collections.abc import Sequence

from florula_content.models.species import Species
from florula_content.models.trait import Trait, TraitValues

HEIGHT_CLASS_BOUNDS_CM = {
    "under_10_cm": (0, 10),
    "10_to_30_cm": (10, 30),
    "30_to_60_cm": (30, 60),
    "60_to_120_cm": (60, 120),
    "120_to_300_cm": (120, 300),
    "over_300_cm": (300, math.inf),
}
MONTH_COUNT = 12
DERIVED_TRAIT_VALUES = {
    "height": tuple(HEIGHT_CLASS_BOUNDS_CM),
    "flowering_month": tuple(str(month) for month in range(1, MONTH_COUNT + 1)),
}


def get_height_classes(minimum_cm: int, maximum_cm: int) -> tuple[str, ...]:
    """Returns the classes that the range overlaps; touching a class bound is not an overlap."""
    return tuple(
        code
        for code, (lower_cm, upper_cm) in HEIGHT_CLASS_BOUNDS_CM.items()
        if minimum_cm < upper_cm and (maximum_cm > lower_cm or minimum_cm == lower_cm)
    )


def get_flowering_months(first_month: int, last_month: int) -> tuple[str, ...]:
    """Returns the months of an inclusive range, which may wrap around the end of the year."""
    month_count = (last_month - first_month) % MONTH_COUNT + 1
    return tuple(str((first_month - 1 + step) % MONTH_COUNT + 1) for step in range(month_count))


def meets_conditions(values: TraitValues, conditions: TraitValues) -> bool:
    """Returns whether values hold at least one listed value of every trait in conditions."""
    return all(
        not set(accepted_values).isdisjoint(values.get(code, ()))
        for code, accepted_values in conditions.items()
    )


def get_trait_values(species: Species, traits: Sequence[Trait]) -> TraitValues:
    """Returns the written and derived values of the traits that apply to species."""
    values = species.traits | {
        "height": get_height_classes(*species.height_cm),
        "flowering_month": get_flowering_months(*species.flowering_months),
    }
    return {
        trait.code: values[trait.code]
        for trait in traits
        if trait.code in values and meets_conditions(values, trait.applies_when)
    }


def get_inapplicable_traits(values: TraitValues, traits: Sequence[Trait]) -> set[str]:
    """Returns the codes of the traits that values rule out.

    A trait whose condition depends on an unknown value is unknown too, not inapplicable.
    """
    inapplicable_codes: set[str] = set()
    for trait in traits:
        for code, accepted_values in trait.applies_when.items():
            is_contradicted = code in values and set(accepted_values).isdisjoint(values[code])
            if is_contradicted or code in inapplicable_codes:
                inapplicable_codes.add(trait.code)
    return inapplicable_codes
