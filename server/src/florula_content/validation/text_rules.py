"""Rules for the texts of species and families."""

import re
from collections.abc import Iterator, Sequence

from florula_content.models.base import LANGUAGES, KeyFeature, LocalizedText
from florula_content.models.species import Species
from florula_content.models.taxon import Family

MORPHOLOGY_WORD_RANGE = (40, 80)
FACTS_WORD_RANGE = (25, 60)
KEY_FEATURE_COUNTS = (2, 3)


def check_species_texts(species: Species) -> Iterator[str]:
    """Yields the problems of the portrait texts, key features and warning of species."""
    yield from check_word_count("morphology", species.morphology, *MORPHOLOGY_WORD_RANGE)
    yield from check_word_count("facts", species.facts, *FACTS_WORD_RANGE)
    if len(species.key_features) not in KEY_FEATURE_COUNTS:
        yield f"key_features has {len(species.key_features)} entries; expected 2 or 3"
    common_names = species.common_names
    names = [species.genus_name, common_names.de, common_names.de_ch, common_names.en]
    yield from check_hints("key_features", species.key_features, names)
    if species.is_toxic and species.warning is None:
        yield "warning is missing although is_toxic is true"
    if species.is_toxic and species.toxicity_rejection:
        yield "toxicity_rejection is set although is_toxic is true"


def check_family_texts(family: Family) -> Iterator[str]:
    """Yields a problem for each feature that names the family, since features are questions."""
    names = [family.scientific_name, family.common_names.de, family.common_names.en]
    yield from check_hints("features", family.features, names)


def check_word_count(field: str, text: LocalizedText, minimum: int, maximum: int) -> Iterator[str]:
    for language in LANGUAGES:
        word_count = len(text.get_text(language).split())
        if not minimum <= word_count <= maximum:
            yield f"{field}.{language} has {word_count} words; expected {minimum} to {maximum}"


def check_hints(
    field: str, features: Sequence[KeyFeature], names: Sequence[str | None]
) -> Iterator[str]:
    for index, feature in enumerate(features):
        for language in LANGUAGES:
            text = feature.get_text(language)
            for name in dict.fromkeys(names):
                if name and contains_phrase(text, name):
                    yield f"{field}.{index}.{language} contains the name {name!r}: {text!r}"


def contains_phrase(text: str, phrase: str) -> bool:
    """Returns whether phrase occurs in text as whole words, ignoring case and punctuation."""
    return join_words(phrase) in join_words(text)


def join_words(text: str) -> str:
    words = re.findall(r"\w+", text.casefold())
    return f" {' '.join(words)} "
