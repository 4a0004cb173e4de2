"""Serialises the content as the SQLite file that the app reads."""

import json
import sqlite3
from collections import defaultdict
from collections.abc import Mapping, Sequence
from contextlib import closing

from florula_content.models.base import LANGUAGES, KeyFeature, Language
from florula_content.models.corpus import Corpus
from florula_content.models.species import Species
from florula_content.models.taxon import Taxon
from florula_content.pack.database_schema import SCHEMA, SCHEMA_VERSION
from florula_content.pack.galleries import Galleries
from florula_content.pack.illustrations import select_taxon_images, select_trait_examples
from florula_content.pack.image_properties import ImageProperties
from florula_content.pack.thumbnail_selection import get_thumbnail_path
from florula_content.trait_values import get_inapplicable_traits


def serialize_database(
    corpus: Corpus, galleries: Galleries, properties_by_image_id: Mapping[int, ImageProperties]
) -> bytes:
    """Returns the bytes of content.db."""
    with closing(sqlite3.connect(":memory:")) as connection:
        connection.executescript(SCHEMA)
        connection.execute(f"PRAGMA user_version = {SCHEMA_VERSION}")
        writer = DatabaseWriter(connection, corpus, galleries)
        writer.insert_levels()
        writer.insert_taxa()
        for species in corpus.species:
            writer.insert_species(species)
        writer.insert_images(properties_by_image_id)
        writer.insert_traits()
        writer.insert_species_traits()
        writer.insert_lookalikes()
        writer.insert_glossary()
        connection.commit()
        connection.execute("VACUUM")
        return connection.serialize()


def assign_taxon_ids(taxa: Sequence[Taxon]) -> dict[str, int]:
    names = sorted(taxon.scientific_name for taxon in taxa)
    return {name: taxon_id for taxon_id, name in enumerate(names, start=1)}


def encode_features(features: Sequence[KeyFeature], language: Language) -> str:
    entries = [{"organ": feature.organ, "text": feature.get_text(language)} for feature in features]
    return json.dumps(entries, ensure_ascii=False)


class DatabaseWriter:
    """Inserts rows whose values are in the column order of SCHEMA."""

    def __init__(
        self, connection: sqlite3.Connection, corpus: Corpus, galleries: Galleries
    ) -> None:
        self.connection = connection
        self.corpus = corpus
        self.galleries = galleries
        self.family_ids = assign_taxon_ids(corpus.families)
        self.genus_ids = assign_taxon_ids(corpus.genera)
        self.trait_ids = {trait.code: number for number, trait in enumerate(corpus.traits, 1)}
        value_keys = [(trait.code, value) for trait in corpus.traits for value in trait.values]
        self.value_ids = {key: number for number, key in enumerate(value_keys, 1)}

    def insert_row(self, table: str, *values: str | float | None) -> None:
        placeholders = ",".join("?" * len(values))
        statement = f"INSERT INTO {table} VALUES ({placeholders})"  # noqa: S608 (constant names)
        self.connection.execute(statement, values)

    def insert_levels(self) -> None:
        for level in self.corpus.levels:
            self.insert_row(
                "level",
                level.code,
                level.certificate_name,
                level.species_count,
                level.is_approximate,
            )
        for exam in self.corpus.exam_formats:
            self.insert_row(
                "exam_format",
                exam.level_code,
                exam.question_count,
                exam.time_limit_seconds,
                exam.species_points,
                exam.genus_points,
                exam.family_points,
                exam.pass_percent,
                exam.distinction_percent,
                exam.accepts_german_names,
                exam.is_practice,
            )

    def insert_taxa(self) -> None:
        members: defaultdict[str, list[Species]] = defaultdict(list)
        for species in self.corpus.species:
            members[self.corpus.get_family_name(species)].append(species)
            members[species.genus_name].append(species)
        for family in self.corpus.families:
            name = family.scientific_name
            self.insert_row("family", self.family_ids[name], name)
            for synonym in family.synonyms:
                self.insert_row("family_synonym", self.family_ids[name], synonym)
            self.insert_portrait("family", self.family_ids[name], family, members[name])
        for genus in self.corpus.genera:
            name = genus.scientific_name
            self.insert_row("genus", self.genus_ids[name], name, self.family_ids[genus.family])
            self.insert_portrait("genus", self.genus_ids[name], genus, members[name])

    def insert_portrait(
        self, rank: str, taxon_id: int, taxon: Taxon, members: Sequence[Species]
    ) -> None:
        for language in LANGUAGES:
            self.insert_row(
                f"{rank}_text",
                taxon_id,
                language,
                taxon.common_names.get_text(language),
                taxon.intro.get_text(language),
                encode_features(taxon.features, language),
            )
        for position, image in enumerate(select_taxon_images(members, self.galleries)):
            self.insert_row(f"{rank}_image", taxon_id, position, image.id)

    def insert_species(self, species: Species) -> None:
        self.insert_row(
            "species",
            species.id,
            species.scientific_name,
            species.author,
            species.german_checklist_name,
            species.common_names.de,
            species.common_names.de_ch,
            species.common_names.en,
            self.family_ids[self.corpus.get_family_name(species)],
            self.genus_ids[species.genus_name],
            *species.height_cm,
            *species.flowering_months,
            species.is_toxic,
            species.red_list.ch,
            species.red_list.de,
            species.origin.ch,
            species.origin.de,
            get_thumbnail_path(species.id),
        )
        for position, synonym in enumerate(species.synonyms):
            self.insert_row("species_synonym", species.id, position, synonym)
        for level_code in species.levels:
            self.insert_row("species_level", species.id, level_code)
        for language in LANGUAGES:
            self.insert_row(
                "species_text",
                species.id,
                language,
                encode_features(species.key_features, language),
                species.morphology.get_text(language),
                species.facts.get_text(language),
                species.warning.get_text(language) if species.warning else None,
            )

    def insert_images(self, properties_by_image_id: Mapping[int, ImageProperties]) -> None:
        for gallery in self.galleries.values():
            for position, image in enumerate(gallery):
                properties = properties_by_image_id[image.id]
                self.insert_row(
                    "image",
                    image.id,
                    image.species_id,
                    position,
                    image.member_path,
                    image.kind,
                    image.organ,
                    image.caption.de,
                    image.caption.en,
                    image.credit,
                    image.license,
                    image.source_url,
                    image.is_quiz_image,
                    properties.width,
                    properties.height,
                    properties.placeholder_color,
                )

    def insert_traits(self) -> None:
        for trait in self.corpus.traits:
            trait_id = self.trait_ids[trait.code]
            self.insert_row("trait", trait_id, trait.code, trait.category, trait.is_multi)
            for language in LANGUAGES:
                texts = (trait.label.get_text(language), trait.help.get_text(language))
                self.insert_row("trait_text", trait_id, language, *texts)
            for code, values in trait.applies_when.items():
                for value in dict.fromkeys(values):
                    self.insert_row("trait_condition", trait_id, self.value_ids[code, value])
            for value, label in trait.values.items():
                value_id = self.value_ids[trait.code, value]
                self.insert_row("trait_value", value_id, trait_id, value)
                for language in LANGUAGES:
                    self.insert_row(
                        "trait_value_text", value_id, language, label.get_text(language)
                    )

    def insert_species_traits(self) -> None:
        traits, all_species = self.corpus.traits, self.corpus.species
        values_by_id = {
            species.id: self.corpus.get_trait_values(species) for species in all_species
        }
        for species_id, trait_values in values_by_id.items():
            for code, values in trait_values.items():
                for value in values:
                    self.insert_row("species_trait", species_id, self.value_ids[code, value])
            for code in sorted(get_inapplicable_traits(trait_values, traits)):
                self.insert_row("species_inapplicable_trait", species_id, self.trait_ids[code])
        for trait in traits:
            examples = select_trait_examples(trait, all_species, values_by_id, self.galleries)
            for value, image in examples.items():
                self.insert_row("trait_example", self.value_ids[trait.code, value], image.id)

    def insert_lookalikes(self) -> None:
        for pair_id, pair in enumerate(self.corpus.lookalikes, start=1):
            species_ids = [self.corpus.species_by_name[name].id for name in pair.species]
            self.insert_row("lookalike", pair_id, *species_ids, pair.is_dangerous)
            for position, difference in enumerate(pair.differences):
                for language in LANGUAGES:
                    self.insert_row(
                        "lookalike_difference",
                        pair_id,
                        position,
                        language,
                        difference.character.get_text(language),
                        difference.first.get_text(language),
                        difference.second.get_text(language),
                    )

    def insert_glossary(self) -> None:
        for term in self.corpus.glossary:
            for language in LANGUAGES:
                text = term.get_text(language)
                forms = json.dumps(text.forms, ensure_ascii=False)
                self.insert_row(
                    "glossary_term", term.code, language, text.term, forms, text.definition
                )
