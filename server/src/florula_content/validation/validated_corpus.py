"""Loads the content and applies every rule to it."""

from collections.abc import Iterator
from pathlib import Path

from florula_content.errors import ContentError
from florula_content.loading import ParsedCorpus, parse_corpus
from florula_content.models.corpus import Corpus
from florula_content.validation.reference_rules import check_references
from florula_content.validation.species_rules import check_species_levels, check_species_traits
from florula_content.validation.text_rules import check_family_texts, check_species_texts
from florula_content.validation.uniqueness_rules import check_uniqueness
from florula_content.validation.vocabulary_rules import check_vocabulary


def load_corpus(content_directory: Path) -> Corpus:
    """Returns the validated content, or raises a ContentError that lists all its problems."""
    parsed = parse_corpus(content_directory)
    problems = list(find_problems(parsed))
    if problems:
        raise ContentError(*problems)
    return parsed.corpus


def find_problems(parsed: ParsedCorpus) -> Iterator[str]:
    """Yields all problems, except those that would only be consequences of an unparsed record."""
    yield from parsed.problems
    if not parsed.is_vocabulary_complete:
        return
    corpus = parsed.corpus
    yield from check_vocabulary(corpus)
    for species in corpus.species:
        problems = [
            *check_species_traits(species, corpus),
            *check_species_levels(species, corpus),
            *check_species_texts(species),
        ]
        yield from (f"{species.location}: {problem}" for problem in problems)
    for family in corpus.families:
        yield from (f"{family.location}: {problem}" for problem in check_family_texts(family))
    yield from check_uniqueness(corpus)
    if not parsed.problems:
        yield from check_references(corpus)
