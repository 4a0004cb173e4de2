"""Rules for values that no two records may share."""

from collections.abc import Iterable, Iterator

from florula_content.models.base import LANGUAGES, ContentRecord
from florula_content.models.corpus import Corpus


def check_uniqueness(corpus: Corpus) -> Iterator[str]:
    """Yields a problem for each repeated id, code, display name, pair or set of trait values."""
    yield from find_duplicates("code", ((trait, trait.code) for trait in corpus.traits))
    yield from find_duplicates("code", ((level, level.code) for level in corpus.levels))
    yield from find_duplicates("code", ((term, term.code) for term in corpus.glossary))
    yield from find_duplicates(
        "level_code", ((exam, exam.level_code) for exam in corpus.exam_formats)
    )
    yield from find_duplicates(
        "species", ((pair, " | ".join(sorted(pair.species))) for pair in corpus.lookalikes)
    )
    for taxa in (corpus.families, corpus.genera):
        yield from find_duplicates(
            "scientific_name", ((taxon, taxon.scientific_name) for taxon in taxa)
        )
    for language in LANGUAGES:
        yield from find_duplicates(
            f"common_names.{language}",
            ((family, family.common_names.get_text(language)) for family in corpus.families),
        )
    yield from check_species_names(corpus)
    yield from check_trait_sets(corpus)


def check_species_names(corpus: Corpus) -> Iterator[str]:
    yield from find_duplicates("id", ((species, str(species.id)) for species in corpus.species))
    yield from find_duplicates(
        "scientific_name", ((species, species.scientific_name) for species in corpus.species)
    )
    # Both regions' names are accepted as answers, so they share one namespace.
    yield from find_duplicates(
        "common_names.de or de_ch",
        (
            (species, name)
            for species in corpus.species
            for name in dict.fromkeys([species.common_names.de, species.common_names.de_ch])
        ),
    )
    yield from find_duplicates(
        "common_names.en",
        ((species, name) for species in corpus.species if (name := species.common_names.en)),
    )


def check_trait_sets(corpus: Corpus) -> Iterator[str]:
    first_locations: dict[frozenset[tuple[str, str]], str] = {}
    for species in corpus.species:
        values = corpus.get_trait_values(species)
        value_set = frozenset((code, value) for code in values for value in values[code])
        first_location = first_locations.setdefault(value_set, species.location)
        if first_location != species.location:
            yield f"{species.location}: traits has the same set of values as {first_location}"


def find_duplicates(field: str, entries: Iterable[tuple[ContentRecord, str]]) -> Iterator[str]:
    """Yields a problem for each value that an earlier, different record has, ignoring case."""
    first_records: dict[str, ContentRecord] = {}
    for record, value in entries:
        first_record = first_records.setdefault(value.casefold(), record)
        if first_record is not record:
            yield f"{record.location}: {field} has value {value!r}, as does {first_record.location}"
