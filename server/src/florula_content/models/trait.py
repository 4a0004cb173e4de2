"""A characteristic of the identification key."""

from typing import Literal

from pydantic import Field

from florula_content.models.base import Code, ContentModel, ContentRecord, LocalizedText

TraitCategory = Literal["habit", "flower", "leaf", "stem", "fruit", "habitat"]
ImageOrgan = Literal["flower", "leaf", "fruit", "habit", "bark", "twig"]

TraitValues = dict[Code, tuple[Code, ...]]
"""Value codes by trait code."""


class TraitExampleRule(ContentModel):
    """Describes the image that illustrates each value of a trait."""

    organ: ImageOrgan
    kind: Literal["photo", "drawing"]
    prefer: TraitValues = Field(default_factory=dict)


class Trait(ContentRecord):
    code: Code
    category: TraitCategory
    is_multi: bool
    applies_when: TraitValues = Field(default_factory=dict)
    example: TraitExampleRule
    label: LocalizedText
    help: LocalizedText
    values: dict[Code, LocalizedText] = Field(min_length=2)
