"""A pair of species that learners confuse."""

from pydantic import Field

from florula_content.models.base import ContentModel, ContentRecord, LocalizedText, Text


class Difference(ContentModel):
    character: LocalizedText
    first: LocalizedText
    second: LocalizedText


class Lookalike(ContentRecord):
    species: tuple[Text, Text]
    is_dangerous: bool = False
    differences: tuple[Difference, ...] = Field(min_length=1)
