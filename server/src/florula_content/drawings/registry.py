"""Lookup of organ types and figures across all groups."""

from florula_content.drawings.groups import (
    bilateral_and_tubular_herbs,
    composites_and_radial_herbs,
    general,
    graminoids_ferns_and_woody_plants,
)
from florula_content.drawings.organs import Flower, Fruit, Habit, Inflorescence, Leaf, Organ
from florula_content.drawings.traits import Traits

# In order of precedence. The general group ends with a type of each kind that matches any plant.
GROUPS = (
    graminoids_ferns_and_woody_plants.GROUP,
    bilateral_and_tubular_herbs.GROUP,
    composites_and_radial_herbs.GROUP,
    general.GROUP,
)
ORGAN_KINDS: dict[str, type[Organ]] = {
    "habit": Habit,
    "leaf": Leaf,
    "basal_leaf": Leaf,
    "inflorescence": Inflorescence,
    "flower": Flower,
    "fruit": Fruit,
}
ORGAN_TYPES: dict[str, dict[str, type[Organ]]] = {
    section: {
        organ_type.model_fields["type"].default: organ_type
        for group in GROUPS
        for organ_type in group.organ_types
        if issubclass(organ_type, kind)
    }
    for section, kind in ORGAN_KINDS.items()
}
FIGURES = {name: figure for group in GROUPS for name, figure in group.figures.items()}


def select_organ_type(section: str, traits: Traits) -> type[Organ]:
    """Return the first organ type of template section `section` that matches `traits`."""
    return next(entry for entry in ORGAN_TYPES[section].values() if entry.matches(traits))
