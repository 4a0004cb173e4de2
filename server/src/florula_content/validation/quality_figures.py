"""Figures that describe how well the content serves the key and the trainer."""

import heapq
import re
from collections import defaultdict
from dataclasses import dataclass

from florula_content.models.base import LANGUAGES
from florula_content.models.corpus import Corpus
from florula_content.models.species import Species
from florula_content.trait_values import get_trait_values, meets_conditions

DISTRACTOR_COUNT = 4
SENTENCE_BOUNDARY = re.compile(r"(?<=\w\w[.!?])\s+(?=[A-ZÄÖÜ])")


@dataclass(frozen=True)
class Share:
    count: int
    total_count: int

    def __str__(self) -> str:
        percentage = f" ({self.count / self.total_count:.1%})" if self.total_count else ""
        return f"{self.count} of {self.total_count}{percentage}"


def measure_quality(corpus: Corpus) -> dict[str, Share]:
    """Returns the figures by their printed label."""
    pair_share, direction_share = measure_lookalike_recall(corpus)
    return {
        "Traits in use": measure_trait_usage(corpus),
        "Applicable trait cells filled": measure_filled_cells(corpus),
        "Look-alike pairs among the distractors, in either direction": pair_share,
        "Look-alike pairs among the distractors, each direction counted": direction_share,
        "Sentences that recur across species": measure_recurring_sentences(corpus),
    }


def measure_trait_usage(corpus: Corpus) -> Share:
    used_codes = {
        code for species in corpus.species for code in get_trait_values(species, corpus.traits)
    }
    return Share(len(used_codes), len(corpus.traits))


def measure_filled_cells(corpus: Corpus) -> Share:
    filled_count = applicable_count = 0
    for species in corpus.species:
        values = get_trait_values(species, corpus.traits)
        filled_count += len(values)
        applicable_count += sum(
            meets_conditions(values, trait.applies_when) for trait in corpus.traits
        )
    return Share(filled_count, applicable_count)


def find_distractors(corpus: Corpus) -> dict[str, list[str]]:
    """Returns each species' distractors as the trainer picks them over all species.

    They are the most similar by Jaccard index; ties go to the same genus, family and lower id.
    """
    bit_indexes: dict[tuple[str, str], int] = {}
    bit_sets = {
        species.id: sum(
            1 << bit_indexes.setdefault((code, value), len(bit_indexes))
            for code, values in get_trait_values(species, corpus.traits).items()
            for value in values
        )
        for species in corpus.species
    }
    genus_names = {species.id: species.genus_name for species in corpus.species}
    family_names = {species.id: corpus.get_family_name(species) for species in corpus.species}

    def find_nearest_species(target: Species) -> list[Species]:
        target_bits = bit_sets[target.id]
        return heapq.nlargest(
            DISTRACTOR_COUNT,
            (species for species in corpus.species if species is not target),
            key=lambda species: (
                (target_bits & bit_sets[species.id]).bit_count()
                / (target_bits | bit_sets[species.id]).bit_count(),
                genus_names[species.id] == genus_names[target.id],
                family_names[species.id] == family_names[target.id],
                -species.id,
            ),
        )

    return {
        target.scientific_name: [other.scientific_name for other in find_nearest_species(target)]
        for target in corpus.species
    }


def measure_lookalike_recall(corpus: Corpus) -> tuple[Share, Share]:
    """Returns the share of pairs found in at least one direction, and that of all directions."""
    distractors = find_distractors(corpus)
    direction_counts = [
        (second in distractors[first]) + (first in distractors[second])
        for first, second in (pair.species for pair in corpus.lookalikes)
    ]
    pair_count = len(direction_counts)
    return (
        Share(sum(count > 0 for count in direction_counts), pair_count),
        Share(sum(direction_counts), 2 * pair_count),
    )


def measure_recurring_sentences(corpus: Corpus) -> Share:
    """Returns the share of morphology and facts sentences that another species also has."""
    species_ids_by_sentence: defaultdict[str, list[int]] = defaultdict(list)
    for species in corpus.species:
        for text in (species.morphology, species.facts):
            for language in LANGUAGES:
                for sentence in SENTENCE_BOUNDARY.split(text.get_text(language)):
                    species_ids_by_sentence[sentence.casefold()].append(species.id)
    occurrences = species_ids_by_sentence.values()
    return Share(
        sum(len(species_ids) for species_ids in occurrences if len(set(species_ids)) > 1),
        sum(len(species_ids) for species_ids in occurrences),
    )
