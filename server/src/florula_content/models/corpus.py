"""All records of a content directory."""

from dataclasses import dataclass
from functools import cached_property

from florula_content.models.glossary import GlossaryTerm
from florula_content.models.level import ExamFormat, Level
from florula_content.models.lookalike import Lookalike
from florula_content.models.species import Species
from florula_content.models.taxon import Family, Genus
from florula_content.models.trait import Trait, TraitValues
from florula_content.trait_values import get_trait_values


@dataclass(frozen=True)
class Corpus:
    """Traits and levels are in display order, and species are ordered by id."""

    traits: tuple[Trait, ...]
    levels: tuple[Level, ...]
    exam_formats: tuple[ExamFormat, ...]
    species: tuple[Species, ...]
    genera: tuple[Genus, ...]
    families: tuple[Family, ...]
    lookalikes: tuple[Lookalike, ...]
    glossary: tuple[GlossaryTerm, ...]

    @cached_property
    def traits_by_code(self) -> dict[str, Trait]:
        return {trait.code: trait for trait in self.traits}

    @cached_property
    def species_by_name(self) -> dict[str, Species]:
        return {species.scientific_name: species for species in self.species}

    @cached_property
    def genera_by_name(self) -> dict[str, Genus]:
        return {genus.scientific_name: genus for genus in self.genera}

    @cached_property
    def _trait_values_by_location(self) -> dict[str, TraitValues]:
        # Keyed by file, because ids and names may repeat until the corpus is validated.
        return {
            species.location: get_trait_values(species, self.traits) for species in self.species
        }

    def get_trait_values(self, species: Species) -> TraitValues:
        """Returns the written and derived values of the traits that apply to species."""
        return self._trait_values_by_location[species.location]

    def get_family_name(self, species: Species) -> str:
        return self.genera_by_name[species.genus_name].family
