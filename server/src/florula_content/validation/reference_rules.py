"""Rules that hold only over the complete corpus: references and counts."""

from collections import Counter
from collections.abc import Iterator

from florula_content.models.corpus import Corpus


def check_references(corpus: Corpus) -> Iterator[str]:
    """Yields a problem for each unresolvable reference, empty taxon and wrong count."""
    yield from check_taxonomy(corpus)
    yield from check_lookalikes(corpus)
    yield from check_level_counts(corpus)
    yield from check_exam_formats(corpus)


def check_taxonomy(corpus: Corpus) -> Iterator[str]:
    for species in corpus.species:
        if species.genus_name not in corpus.genera_by_name:
            yield (
                f"{species.location}: scientific_name has genus {species.genus_name!r}, "
                "which has no file in genera/"
            )
    family_names = {family.scientific_name for family in corpus.families}
    used_genus_names = {species.genus_name for species in corpus.species}
    for genus in corpus.genera:
        if genus.family not in family_names:
            yield f"{genus.location}: family has value {genus.family!r}, which is not in families/"
        if genus.scientific_name not in used_genus_names:
            yield f"{genus.location}: scientific_name {genus.scientific_name!r} has no species"
    used_family_names = {genus.family for genus in corpus.genera}
    for family in corpus.families:
        if family.scientific_name not in used_family_names:
            yield f"{family.location}: scientific_name {family.scientific_name!r} has no genus"


def check_lookalikes(corpus: Corpus) -> Iterator[str]:
    for pair in corpus.lookalikes:
        if pair.species[0] == pair.species[1]:
            yield f"{pair.location}: species has value {pair.species[0]!r} twice"
        for name in pair.species:
            if name not in corpus.species_by_name:
                yield f"{pair.location}: species has unknown value {name!r}"


def check_level_counts(corpus: Corpus) -> Iterator[str]:
    species_counts = Counter(code for species in corpus.species for code in set(species.levels))
    for level in corpus.levels:
        if species_counts[level.code] != level.species_count:
            yield (
                f"{level.location}: species_count is {level.species_count}, "
                f"but {species_counts[level.code]} species have level {level.code}"
            )


def check_exam_formats(corpus: Corpus) -> Iterator[str]:
    level_codes = {level.code for level in corpus.levels}
    for exam in corpus.exam_formats:
        if exam.level_code not in level_codes:
            yield f"{exam.location}: level_code has unknown value {exam.level_code!r}"
        if exam.distinction_percent < exam.pass_percent:
            yield (
                f"{exam.location}: distinction_percent {exam.distinction_percent} "
                f"is below pass_percent {exam.pass_percent}"
            )
    examined_codes = {exam.level_code for exam in corpus.exam_formats}
    for level in corpus.levels:
        if level.code not in examined_codes:
            yield f"{level.location}: code {level.code!r} has no entry in exams.yaml"
