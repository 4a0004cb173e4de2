"""Figures that describe how well the content serves the key and the trainer."""

import re
from collections import defaultdict
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from florula_content.models.base import LANGUAGES
from florula_content.models.corpus import Corpus
from florula_content.trait_values import meets_conditions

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
    used_codes = {code for species in corpus.species for code in corpus.get_trait_values(species)}
    return Share(len(used_codes), len(corpus.traits))


def measure_filled_cells(corpus: Corpus) -> Share:
    filled_count = applicable_count = 0
    for species in corpus.species:
        values = corpus.get_trait_values(species)
        filled_count += len(values)
        applicable_count += sum(
            meets_conditions(values, trait.applies_when) for trait in corpus.traits
        )
    return Share(filled_count, applicable_count)


def find_distractors(corpus: Corpus) -> dict[str, list[str]]:
    """Returns each species' distractors as the trainer picks them over all species.

    They are the most similar by Jaccard index; ties go to the same genus, family and lower id.
    """
    names = [species.scientific_name for species in corpus.species]
    genus_names = np.array([species.genus_name for species in corpus.species])
    family_names = np.array([corpus.get_family_name(species) for species in corpus.species])
    distractors = {}
    for index, similarities in enumerate(measure_similarities(corpus)):
        # lexsort orders by its last key first, and keeps the species' order by id on a tie.
        ranking = np.lexsort(
            (family_names != family_names[index], genus_names != genus_names[index], -similarities)
        )
        nearest_indexes = ranking[ranking != index][:DISTRACTOR_COUNT]
        distractors[names[index]] = [names[other_index] for other_index in nearest_indexes]
    return distractors


def measure_similarities(corpus: Corpus) -> NDArray[np.float64]:
    """Returns the Jaccard index of the trait values of each two species."""
    value_keys = [(trait.code, value) for trait in corpus.traits for value in trait.values]
    column_indexes = {key: index for index, key in enumerate(value_keys)}
    has_value = np.zeros((len(corpus.species), len(value_keys)))
    for row, species in zip(has_value, corpus.species, strict=True):
        for code, values in corpus.get_trait_values(species).items():
            row[[column_indexes[code, value] for value in values]] = 1
    shared_counts = has_value @ has_value.T
    value_counts = has_value.sum(axis=1)
    union_counts: NDArray[np.float64] = np.add.outer(value_counts, value_counts) - shared_counts
    return shared_counts / union_counts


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
