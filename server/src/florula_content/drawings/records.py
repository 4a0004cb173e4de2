"""Construction of a species' drawing record from its traits and templates."""

import zlib
from collections.abc import Mapping, Sequence

from pydantic import ValidationError

from florula_content.drawings.organs import DrawingRecord, Leaf, Organ
from florula_content.drawings.registry import ORGAN_TYPES, select_organ_type
from florula_content.drawings.templates import (
    DrawingTemplateError,
    DrawingTemplates,
    FamilyTemplate,
    Section,
    load_drawing_templates,
    merge_sections,
)
from florula_content.drawings.traits import Traits

__all__ = [
    "DrawingRecord",
    "DrawingTemplateError",
    "DrawingTemplates",
    "build_drawing_record",
    "load_drawing_templates",
]

# A leaf section may select which of the species' values of these traits it shows.
LEAF_VARIANT_TRAITS = {"division": "leaf_division", "shape": "leaf_shape", "margin": "leaf_margin"}


def build_drawing_record(
    templates: DrawingTemplates,
    scientific_name: str,
    family: str,
    height_cm: tuple[int, int],
    traits: Mapping[str, Sequence[str]],
) -> DrawingRecord:
    """Combine the defaults that follow from `traits` with the templates of the species."""
    blocks = templates.get(family.lower(), FamilyTemplate()).get_blocks(scientific_name)
    plant_traits = Traits({code: tuple(traits[code]) for code in sorted(traits)})
    sections = {
        name: merge_sections([getattr(block, name) for block in blocks])
        for name in ("tints", "stem", "views", *ORGAN_TYPES)
    }
    sections["basal_leaf"] = merge_sections([sections["leaf"], sections["basal_leaf"]])
    seed_offset = next((block.seed for block in blocks[::-1] if block.seed is not None), 0)
    try:
        organs = {name: _build_organ(name, sections[name], plant_traits) for name in ORGAN_TYPES}
        return DrawingRecord.model_validate(
            {
                **sections,
                **organs,
                "seed": zlib.crc32(f"{scientific_name}/{seed_offset}".encode()),
                "height_cm": height_cm,
                "traits": plant_traits,
            }
        )
    except ValidationError as error:
        raise DrawingTemplateError(f"{family.lower()}.yaml: {scientific_name}: {error}") from error


def _build_organ(section: str, values: Section, traits: Traits) -> Organ:
    if section in ("leaf", "basal_leaf"):
        values, traits = _select_leaf_variant(values, traits)
    if "type" in values:
        organ_type = ORGAN_TYPES[section][values["type"]]
    else:
        organ_type = select_organ_type(section, traits)
    # A block without `type` may hold fields for the other types that occur in its family.
    own_values = {name: value for name, value in values.items() if name in organ_type.model_fields}
    if section == "basal_leaf" and issubclass(organ_type, Leaf):
        return organ_type.model_validate(organ_type.derive_basal_defaults(traits) | own_values)
    return organ_type.model_validate(organ_type.derive_defaults(traits) | own_values)


def _select_leaf_variant(values: Section, traits: Traits) -> tuple[Section, Traits]:
    """Make the leaf variants in `values` typical, and drop those that the species lacks."""
    variants = {
        code: values[name]
        for name, code in LEAF_VARIANT_TRAITS.items()
        if values.get(name) in traits.get_values(code)
    }
    remaining = {name: value for name, value in values.items() if name not in LEAF_VARIANT_TRAITS}
    return remaining, traits.replace(**variants)
