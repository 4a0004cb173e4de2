"""Loading and validation of the family template files."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

import yaml
from pydantic import BaseModel, ValidationError, field_validator

from florula_content.drawings.organs import Parameters, Stem, Views
from florula_content.drawings.palette import HexColor, is_tint_of
from florula_content.drawings.registry import FIGURES, ORGAN_TYPES

Section = dict[str, Any]


class DrawingTemplateError(ValueError):
    """A template file is malformed. The message names the file, field and value."""


class TemplateBlock(BaseModel):
    """Parameters for a family, a genus or a species."""

    model_config = Parameters.model_config

    seed: int | None = None
    tints: dict[str, HexColor] = {}
    stem: Section = {}
    views: dict[str, tuple[str, ...]] = {}
    habit: Section = {}
    leaf: Section = {}
    basal_leaf: Section = {}
    inflorescence: Section = {}
    flower: Section = {}
    fruit: Section = {}

    @field_validator("tints")
    @classmethod
    def check_tints(cls, tints: dict[str, str]) -> dict[str, str]:
        for color_name, tint in tints.items():
            if not is_tint_of(color_name, tint):
                raise ValueError(f"{tint} is not a shade of {color_name}")
        return tints

    @field_validator("views")
    @classmethod
    def check_figures(cls, views: dict[str, tuple[str, ...]]) -> dict[str, tuple[str, ...]]:
        unknown_names = {name for names in views.values() for name in names} - FIGURES.keys()
        if unknown_names:
            raise ValueError(f"unknown figures {sorted(unknown_names)}")
        return views


class FamilyTemplate(BaseModel):
    model_config = Parameters.model_config

    family: TemplateBlock = TemplateBlock()
    genera: dict[str, TemplateBlock] = {}
    species: dict[str, TemplateBlock] = {}

    def get_blocks(self, scientific_name: str) -> list[TemplateBlock]:
        """Return the blocks that apply to a species or genus, the most general first."""
        genus = self.genera.get(scientific_name.split(maxsplit=1)[0])
        return [block for block in (self.family, genus, self.species.get(scientific_name)) if block]


# Keyed by the family name in lower case, which is the stem of the file name.
DrawingTemplates = Mapping[str, FamilyTemplate]


def merge_sections(sections: list[Section]) -> Section:
    """Merge `sections` in order. A section that changes `type` discards inherited fields."""
    merged: Section = {}
    for section in sections:
        if "type" in merged and section.get("type", merged["type"]) != merged["type"]:
            merged = {}
        merged = merged | section
    return merged


def load_drawing_templates(directory: Path) -> DrawingTemplates:
    """Load every `<family>.yaml` in `directory`."""
    return {path.stem: load_family_template(path) for path in sorted(directory.glob("*.yaml"))}


def load_family_template(path: Path) -> FamilyTemplate:
    try:
        template = FamilyTemplate.model_validate(yaml.load(path.read_bytes(), yaml.CSafeLoader))
    except yaml.YAMLError as error:
        raise DrawingTemplateError(f"{path}: invalid YAML: {error}") from error
    except ValidationError as error:
        raise DrawingTemplateError(f"{path}: {_describe_error(error)}") from error
    chains = {"family": [template.family]}
    chains |= {f"genera.{name}": template.get_blocks(name) for name in template.genera}
    chains |= {f"species.{name}": template.get_blocks(name) for name in template.species}
    for location, blocks in chains.items():
        for section in ("stem", "views", *ORGAN_TYPES):
            if problem := _find_section_problem(section, blocks):
                raise DrawingTemplateError(f"{path}: {location}.{section}.{problem}")
    return template


def _find_section_problem(section: str, blocks: list[TemplateBlock]) -> str | None:
    """Check the last of `blocks` against its named type, or else against any type."""
    values: Section = getattr(blocks[-1], section)
    if not values:
        return None
    type_name = merge_sections([getattr(block, section) for block in blocks]).get("type")
    candidates: list[type[Parameters]]
    if section not in ORGAN_TYPES:
        candidates = [Stem if section == "stem" else Views]
    elif type_name is None:
        candidates = list(ORGAN_TYPES[section].values())
    elif str(type_name) in ORGAN_TYPES[section]:
        candidates = [ORGAN_TYPES[section][type_name]]
    else:
        return f"type = {type_name!r}: expected one of {sorted(ORGAN_TYPES[section])}"
    for name, value in values.items():
        owners = [candidate for candidate in candidates if name in candidate.model_fields]
        problems = [_find_value_problem(owner, name, value) for owner in owners]
        if all(problems):
            return problems[0] if problems else f"{name} = {value!r}: unknown field"
    return None


def _find_value_problem(owner: type[Parameters], name: str, value: object) -> str | None:
    try:
        owner.model_validate({name: value})
    except ValidationError as error:
        return _describe_error(error)
    return None


def _describe_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))} = {detail['input']!r}: {detail['msg']}"
        for detail in error.errors()
    )
