"""Base classes and field types that all content records share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints

Language = Literal["de", "en"]
LANGUAGES: tuple[Language, ...] = ("de", "en")

Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Code = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_-]+$")]


class ContentModel(BaseModel):
    """An immutable value that rejects unknown fields, so that a misspelt field is reported."""

    model_config = ConfigDict(frozen=True, extra="forbid", coerce_numbers_to_str=True)


class ContentRecord(ContentModel):
    """A top-level entry of a content file."""

    location: str
    """The file, with the entry number if it holds a list. Set by the loader."""


class LocalizedText(ContentModel):
    de: Text
    en: Text

    def get_text(self, language: Language) -> str:
        return self.de if language == "de" else self.en


class KeyFeature(LocalizedText):
    organ: Literal["flower", "leaf", "stem", "fruit", "habit", "habitat"]
