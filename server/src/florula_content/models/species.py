"""A species, subspecies or aggregate."""

from typing import Annotated

from pydantic import Field, NonNegativeInt, PositiveInt, field_validator

from florula_content.models.base import (
    ContentModel,
    ContentRecord,
    KeyFeature,
    LocalizedText,
    Text,
)
from florula_content.models.trait import TraitValues

SpeciesId = Annotated[int, Field(ge=1, lt=2**31)]
Month = Annotated[int, Field(ge=1, le=12)]
ScientificName = Annotated[Text, Field(pattern=r"^[A-Z][a-z]+ \S")]


class CommonNames(ContentModel):
    de: Text
    de_ch: Text
    en: Text | None = None


class CountryStatus(ContentModel):
    ch: Text | None = None
    de: Text | None = None


class Species(ContentRecord):
    id: SpeciesId
    scientific_name: ScientificName
    author: Text | None
    german_checklist_name: Text | None = None
    synonyms: tuple[Text, ...]
    common_names: CommonNames
    levels: tuple[Text, ...]
    height_cm: tuple[NonNegativeInt, PositiveInt]
    flowering_months: tuple[Month, Month]
    red_list: CountryStatus
    origin: CountryStatus
    is_toxic: bool
    toxicity_rejection: Text | None = None
    warning: LocalizedText | None = None
    key_features: tuple[KeyFeature, ...]
    morphology: LocalizedText
    facts: LocalizedText
    traits: TraitValues

    @field_validator("height_cm")
    @classmethod
    def check_height_order(cls, height_cm: tuple[int, int]) -> tuple[int, int]:
        if height_cm[0] > height_cm[1]:
            raise ValueError("expected [minimum, maximum]")
        return height_cm

    @property
    def genus_name(self) -> str:
        return self.scientific_name.split()[0]

    @property
    def plant_group(self) -> str:
        return self.traits["plant_group"][0]
