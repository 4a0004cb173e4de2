from tests.content.content_factory import create_lookalike, create_text

from florula_content.validation.quality_figures import (
    Share,
    find_distractors,
    measure_filled_cells,
    measure_lookalike_recall,
    measure_recurring_sentences,
    measure_trait_usage,
)
from florula_content.validation.validated_corpus import load_corpus


def test_counts_written_and_derived_traits_as_used(corpus):
    assert measure_trait_usage(corpus).count == 8


def test_a_written_value_fills_one_more_applicable_cell(content, corpus):
    content.update_traits(1, light=["sun"])
    before = measure_filled_cells(corpus)
    after = measure_filled_cells(load_corpus(content.directory))
    assert after == Share(before.count + 1, before.total_count)


def test_the_first_distractor_is_the_most_similar_species(corpus):
    assert find_distractors(corpus)["Ranunculus ficaria"][0] == "Ranunculus montanus aggr."


def test_recall_counts_only_pairs_among_the_distractors(content):
    pair = create_lookalike("Pinus mugo subsp. uncinata", "Ranunculus montanus aggr.")
    content.write_file("lookalikes/dissimilar.yaml", [pair])
    assert measure_lookalike_recall(load_corpus(content.directory)) == (Share(1, 2), Share(2, 4))


def test_counts_every_occurrence_of_a_sentence_that_two_species_share(content):
    content.update_species(2, facts=create_text(25, 1))
    assert measure_recurring_sentences(load_corpus(content.directory)) == Share(4, 28)
