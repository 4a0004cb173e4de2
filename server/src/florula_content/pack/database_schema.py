"""The schema of content.db. docs/pack-format.md describes its columns."""

SCHEMA_VERSION = 1

SCHEMA = """
CREATE TABLE level (
  code TEXT PRIMARY KEY, certificate_name TEXT NOT NULL, species_count INTEGER NOT NULL,
  is_approximate INTEGER NOT NULL
);
CREATE TABLE exam_format (
  level_code TEXT PRIMARY KEY REFERENCES level, question_count INTEGER NOT NULL,
  time_limit_seconds INTEGER NOT NULL, species_points REAL NOT NULL, genus_points REAL NOT NULL,
  family_points REAL NOT NULL, pass_percent INTEGER NOT NULL, distinction_percent INTEGER NOT NULL,
  accepts_german_names INTEGER NOT NULL, is_practice INTEGER NOT NULL
);

CREATE TABLE family (id INTEGER PRIMARY KEY, sci_name TEXT NOT NULL);
CREATE TABLE family_synonym (family_id INTEGER NOT NULL REFERENCES family, name TEXT NOT NULL);
CREATE TABLE family_text (
  family_id INTEGER NOT NULL REFERENCES family, language TEXT NOT NULL, common_name TEXT NOT NULL,
  intro TEXT NOT NULL, features TEXT NOT NULL,
  PRIMARY KEY (family_id, language)
);
CREATE TABLE genus (
  id INTEGER PRIMARY KEY, sci_name TEXT NOT NULL, family_id INTEGER NOT NULL REFERENCES family
);
CREATE TABLE genus_text (
  genus_id INTEGER NOT NULL REFERENCES genus, language TEXT NOT NULL, common_name TEXT NOT NULL,
  intro TEXT NOT NULL, features TEXT NOT NULL,
  PRIMARY KEY (genus_id, language)
);

CREATE TABLE species (
  id INTEGER PRIMARY KEY, sci_name TEXT NOT NULL, author TEXT, german_checklist_name TEXT,
  common_name_de TEXT NOT NULL, common_name_de_ch TEXT NOT NULL, common_name_en TEXT,
  family_id INTEGER NOT NULL REFERENCES family, genus_id INTEGER NOT NULL REFERENCES genus,
  height_min_cm INTEGER NOT NULL, height_max_cm INTEGER NOT NULL,
  flowering_first_month INTEGER NOT NULL, flowering_last_month INTEGER NOT NULL,
  is_toxic INTEGER NOT NULL, red_list_ch TEXT, red_list_de TEXT, origin_ch TEXT, origin_de TEXT,
  thumbnail_file TEXT NOT NULL
);
CREATE TABLE species_synonym (
  species_id INTEGER NOT NULL REFERENCES species, position INTEGER NOT NULL, name TEXT NOT NULL,
  PRIMARY KEY (species_id, position)
) WITHOUT ROWID;
CREATE TABLE species_level (
  species_id INTEGER NOT NULL REFERENCES species, level_code TEXT NOT NULL REFERENCES level,
  PRIMARY KEY (species_id, level_code)
) WITHOUT ROWID;
CREATE TABLE species_text (
  species_id INTEGER NOT NULL REFERENCES species, language TEXT NOT NULL,
  key_features TEXT NOT NULL, morphology TEXT NOT NULL, facts TEXT NOT NULL, warning TEXT,
  PRIMARY KEY (species_id, language)
);

CREATE TABLE image (
  id INTEGER PRIMARY KEY, species_id INTEGER NOT NULL REFERENCES species,
  position INTEGER NOT NULL, file TEXT NOT NULL, kind TEXT NOT NULL, organ TEXT,
  caption_de TEXT NOT NULL, caption_en TEXT NOT NULL, credit TEXT NOT NULL, license TEXT NOT NULL,
  source_url TEXT, is_quiz_image INTEGER NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL,
  placeholder_color TEXT NOT NULL,
  UNIQUE (species_id, position)
);
CREATE TABLE family_image (
  family_id INTEGER NOT NULL REFERENCES family, position INTEGER NOT NULL,
  image_id INTEGER NOT NULL REFERENCES image,
  PRIMARY KEY (family_id, position)
) WITHOUT ROWID;
CREATE TABLE genus_image (
  genus_id INTEGER NOT NULL REFERENCES genus, position INTEGER NOT NULL,
  image_id INTEGER NOT NULL REFERENCES image,
  PRIMARY KEY (genus_id, position)
) WITHOUT ROWID;

CREATE TABLE trait (
  id INTEGER PRIMARY KEY, code TEXT NOT NULL, category TEXT NOT NULL, is_multi INTEGER NOT NULL
);
CREATE TABLE trait_text (
  trait_id INTEGER NOT NULL REFERENCES trait, language TEXT NOT NULL, label TEXT NOT NULL,
  help TEXT NOT NULL,
  PRIMARY KEY (trait_id, language)
);
CREATE TABLE trait_value (
  id INTEGER PRIMARY KEY, trait_id INTEGER NOT NULL REFERENCES trait, code TEXT NOT NULL,
  UNIQUE (trait_id, code)
);
CREATE TABLE trait_value_text (
  trait_value_id INTEGER NOT NULL REFERENCES trait_value, language TEXT NOT NULL,
  label TEXT NOT NULL,
  PRIMARY KEY (trait_value_id, language)
) WITHOUT ROWID;
CREATE TABLE trait_condition (
  trait_id INTEGER NOT NULL REFERENCES trait,
  trait_value_id INTEGER NOT NULL REFERENCES trait_value,
  PRIMARY KEY (trait_id, trait_value_id)
) WITHOUT ROWID;
CREATE TABLE trait_example (
  trait_value_id INTEGER PRIMARY KEY REFERENCES trait_value,
  image_id INTEGER NOT NULL REFERENCES image
);
CREATE TABLE species_trait (
  species_id INTEGER NOT NULL REFERENCES species,
  trait_value_id INTEGER NOT NULL REFERENCES trait_value,
  PRIMARY KEY (species_id, trait_value_id)
) WITHOUT ROWID;
CREATE TABLE species_inapplicable_trait (
  species_id INTEGER NOT NULL REFERENCES species, trait_id INTEGER NOT NULL REFERENCES trait,
  PRIMARY KEY (species_id, trait_id)
) WITHOUT ROWID;

CREATE TABLE lookalike (
  id INTEGER PRIMARY KEY, first_species_id INTEGER NOT NULL REFERENCES species,
  second_species_id INTEGER NOT NULL REFERENCES species, is_dangerous INTEGER NOT NULL
);
CREATE TABLE lookalike_difference (
  lookalike_id INTEGER NOT NULL REFERENCES lookalike, position INTEGER NOT NULL,
  language TEXT NOT NULL, character TEXT NOT NULL, first_text TEXT NOT NULL,
  second_text TEXT NOT NULL,
  PRIMARY KEY (lookalike_id, position, language)
) WITHOUT ROWID;
CREATE TABLE glossary_term (
  code TEXT NOT NULL, language TEXT NOT NULL, term TEXT NOT NULL, forms TEXT NOT NULL,
  definition TEXT NOT NULL,
  PRIMARY KEY (code, language)
);
"""
