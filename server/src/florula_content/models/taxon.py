"""Family and genus portraits."""

from pydantic import Field

from florula_content.models.base import ContentRecord, KeyFeature, LocalizedText, Text


class Taxon(ContentRecord):
    scientific_name: Text
    common_names: LocalizedText
    intro: LocalizedText
    features: tuple[KeyFeature, ...] = Field(min_length=2)


class Family(Taxon):
    synonyms: tuple[Text, ...] = ()


class Genus(Taxon):
    family: Text
