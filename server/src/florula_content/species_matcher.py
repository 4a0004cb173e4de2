"""Finds the species that a name in a list or a file name refers to."""

import difflib
import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise

from florula_content.models.corpus import Corpus
from florula_content.models.species import Species

RANK_WORDS = {"subsp", "ssp", "subspec", "var"}
HYBRID_FORMULA = re.compile(r"^\W*\w+\s+[\w-]{2,}.*(\sx\s|×)")
MISAPPLIED_NAME = re.compile(r"\bauct\b.*\bnon\b")
UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue", "ß": "ss"})
MIN_SUGGESTION_SIMILARITY = 0.8


@dataclass(frozen=True)
class IndexedName:
    species: Species
    infraspecific_epithet: str | None
    is_synonym: bool


def split_words(name: str) -> list[str]:
    """Returns the lower-case ASCII words of a scientific name, without a hybrid sign."""
    unaccented = re.sub(r"[\u0300-\u036f\u00ad]", "", unicodedata.normalize("NFKD", name))
    return [word for word in re.findall(r"[a-z]+", unaccented.lower()) if word != "x"]


def find_infraspecific_epithet(words: list[str]) -> str | None:
    return next((epithet for word, epithet in pairwise(words) if word in RANK_WORDS), None)


def get_common_name_keys(name: str) -> set[str]:
    """Returns name with umlauts spelt out, and with them dropped as a wrong encoding drops them."""
    lower_name = unicodedata.normalize("NFC", name).lower()
    spellings = (lower_name.translate(UMLAUT_SPELLINGS), lower_name)
    return {re.sub(r"[^a-z]", "", spelling) for spelling in spellings}


def find_similar_names(name: str, known_names: Iterable[str], max_count: int) -> list[str]:
    return difflib.get_close_matches(name, known_names, max_count, MIN_SUGGESTION_SIMILARITY)


class SpeciesMatcher:
    """Ignores case, punctuation, authors and aggregate marks, and never guesses a spelling."""

    def __init__(self, corpus: Corpus) -> None:
        self.corpus = corpus
        self.names_by_binomial: defaultdict[str, list[IndexedName]] = defaultdict(list)
        self.species_by_common_name: defaultdict[str, set[str]] = defaultdict(set)
        """Scientific names by common name key."""
        for species in corpus.species:
            for name in (species.scientific_name, species.german_checklist_name, *species.synonyms):
                if name:
                    self._index_scientific_name(species, name)
        self._index_common_names()

    def match_name(self, name: str) -> Species | None:
        return self.match_scientific_name(name) or self.match_common_name(name)

    def match_scientific_name(self, name: str) -> Species | None:
        """Returns the one species that name denotes. An accepted name wins over a synonym."""
        entries, later_words = self._look_up_binomial(name)
        if not entries or HYBRID_FORMULA.match(name) or MISAPPLIED_NAME.search(name):
            return None
        matches = [entry for entry in entries if entry.infraspecific_epithet in later_words]
        if not matches:
            # An unlisted subspecies belongs to a whole species, but not to another subspecies.
            has_rank = find_infraspecific_epithet(later_words) is not None
            matches = [
                entry
                for entry in entries
                if entry.infraspecific_epithet is None
                and not (has_rank and RANK_WORDS & set(split_words(entry.species.scientific_name)))
            ]
        preferred_matches = [entry for entry in matches if not entry.is_synonym] or matches
        species_ids = {entry.species.id for entry in preferred_matches}
        if len(species_ids) != 1:
            return None
        match = preferred_matches[0]
        # An autonym, as in "Pinus mugo subsp. mugo", repeats the epithet and names nothing new.
        genus, epithet, *_ = split_words(name)
        own_epithets = (epithet, match.infraspecific_epithet)
        other_words = [word for word in later_words if word not in own_epithets]
        other_species = self._find_later_species(genus, other_words)
        return match.species if other_species <= {match.species.scientific_name} else None

    def match_common_name(self, name: str) -> Species | None:
        matches = self._look_up_common_name(name)
        return self.corpus.species_by_name[matches.pop()] if len(matches) == 1 else None

    def describe_mismatch(self, name: str, *, has_suggestions: bool = True) -> str:
        """Returns the message for an unmatched name, with the species that it may denote."""
        suggestions = sorted(self._suggest_species(name)) if has_suggestions else []
        hint = f"; did you mean {' or '.join(suggestions)}?" if suggestions else ""
        return f"{name!r} matches no single species{hint}"

    def _suggest_species(self, name: str) -> set[str]:
        entries, later_words = self._look_up_binomial(name)
        if entries:
            later_species = self._find_later_species(split_words(name)[0], later_words)
            return {entry.species.scientific_name for entry in entries} | later_species
        binomial = " ".join(name.split()[:2])
        if similar_names := find_similar_names(binomial, self.corpus.species_by_name, 1):
            return set(similar_names)
        return {
            scientific_name
            for key in get_common_name_keys(name)
            for similar_key in find_similar_names(key, self.species_by_common_name, 3)
            for scientific_name in self.species_by_common_name[similar_key]
        }

    def _index_common_names(self) -> None:
        """An English name that is also the noun of a German one (Alpenrose) denotes both."""
        species_by_german_noun: defaultdict[str, set[str]] = defaultdict(set)
        for species in self.corpus.species:
            for name in (species.common_names.de, species.common_names.de_ch):
                for key in get_common_name_keys(name):
                    self.species_by_common_name[key].add(species.scientific_name)
                for key in get_common_name_keys(name.split()[-1]):
                    species_by_german_noun[key].add(species.scientific_name)
        for species in self.corpus.species:
            if species.common_names.en:
                for key in get_common_name_keys(species.common_names.en):
                    self.species_by_common_name[key].add(species.scientific_name)
                    self.species_by_common_name[key] |= species_by_german_noun[key]

    def _look_up_common_name(self, name: str) -> set[str]:
        return {
            scientific_name
            for key in get_common_name_keys(name)
            for scientific_name in self.species_by_common_name.get(key, ())
        }

    def _index_scientific_name(self, species: Species, name: str) -> None:
        words = split_words(name.replace("-", ""))
        entry = IndexedName(
            species, find_infraspecific_epithet(words), name != species.scientific_name
        )
        self.names_by_binomial[" ".join(words[:2])].append(entry)

    def _find_later_species(self, genus: str, later_words: list[str]) -> set[str]:
        """Returns the species that follow a binomial, as in "Quercus robur / petraea"."""
        binomials = [
            *(f"{genus} {word}" for word in later_words),
            *(" ".join(words) for words in pairwise(later_words)),
        ]
        return {
            entry.species.scientific_name
            for binomial in binomials
            for entry in self.names_by_binomial.get(binomial, ())
            if entry.infraspecific_epithet in (None, binomial.split()[1])
        }

    def _look_up_binomial(self, name: str) -> tuple[list[IndexedName], list[str]]:
        """Returns the entries of the binomial that name starts with, and the words after it."""
        words = split_words(name)
        # A hyphenated epithet, such as filix-femina, spans two words.
        for word_count in (3, 2):
            binomial = " ".join([*words[:1], "".join(words[1:word_count])])
            if binomial in self.names_by_binomial:
                return self.names_by_binomial[binomial], words[word_count:]
        return [], []
