"""Generates a small valid content directory on the project's trait vocabulary."""

import shutil
from pathlib import Path

import yaml

PROJECT_CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"

HERB_TRAITS = {"plant_group": ["herb"], "flower_shape": ["star"], "leaf_division": ["simple"]}
SPECIES_FIELDS = [
    {
        "scientific_name": "Bellis perennis",
        "common_names": {"de": "Gänseblümchen", "de_ch": "Massliebchen", "en": "Daisy"},
        "levels": ["L1", "L2"],
        "traits": HERB_TRAITS | {"flower_color": ["white"]},
    },
    {
        "scientific_name": "Allium ursinum",
        "common_names": {"de": "Bärlauch", "de_ch": "Bärlauch"},
        "levels": ["L1", "L2"],
        "traits": HERB_TRAITS | {"flower_color": ["white"], "scent": ["garlic"]},
    },
    {
        "scientific_name": "Ranunculus ficaria",
        "german_checklist_name": "Ficaria verna",
        "synonyms": ["Ficaria ranunculoides"],
        "levels": ["L2"],
        "traits": HERB_TRAITS | {"flower_color": ["yellow"]},
    },
    {
        "scientific_name": "Ranunculus montanus aggr.",
        "traits": HERB_TRAITS | {"flower_color": ["yellow", "orange"]},
    },
    {"scientific_name": "Athyrium filix-femina", "traits": {"plant_group": ["fern"]}},
    {
        "scientific_name": "Pinus mugo subsp. mugo",
        "synonyms": ["Pinus mugo"],
        "traits": {"plant_group": ["conifer"], "growth_form": ["shrub"]},
    },
    {
        "scientific_name": "Pinus mugo subsp. uncinata",
        "traits": {"plant_group": ["conifer"], "growth_form": ["tree"]},
    },
]
FAMILY_BY_GENUS = {
    "Bellis": "Asteraceae",
    "Allium": "Amaryllidaceae",
    "Ranunculus": "Ranunculaceae",
    "Athyrium": "Athyriaceae",
    "Pinus": "Pinaceae",
}
FEATURES = [
    {"organ": "leaf", "de": "Blätter weich", "en": "Leaves soft"},
    {"organ": "stem", "de": "Stängel rund", "en": "Stem round"},
]


def create_text(word_count, subject):
    words = " word" * (word_count - 1)
    return {"de": f"De{subject}{words}.", "en": f"En{subject}{words}."}


def create_species(species_id, fields):
    return {
        "id": species_id,
        "author": "L.",
        "synonyms": [],
        "common_names": dict.fromkeys(["de", "de_ch"], f"Kraut {'abcdefgh'[species_id]}"),
        "levels": [],
        "height_cm": [5, 25],
        "flowering_months": [3, 5],
        "red_list": {"ch": "LC", "de": 3},
        "origin": {"ch": "I", "de": None},
        "is_toxic": False,
        "key_features": FEATURES,
        "morphology": create_text(40, species_id),
        "facts": create_text(25, species_id),
    } | fields


def create_taxon(name):
    return {
        "scientific_name": name,
        "common_names": {"de": f"{name} de", "en": f"{name} en"},
        "intro": create_text(25, name),
        "features": FEATURES,
    }


def create_exam_format(level_code):
    return {
        "level_code": level_code,
        "question_count": 20,
        "time_limit_seconds": 1800,
        "species_points": 2,
        "genus_points": 1,
        "family_points": 0.5,
        "pass_percent": 80,
        "distinction_percent": 90,
        "accepts_german_names": False,
        "is_practice": True,
    }


def create_lookalike(first_name, second_name):
    difference = {
        "character": {"de": "Geruch", "en": "Scent"},
        "first": {"de": "keiner", "en": "none"},
        "second": {"de": "Knoblauch", "en": "garlic"},
    }
    return {"species": [first_name, second_name], "differences": [difference]}


class ContentFiles:
    def __init__(self, directory):
        self.directory = directory

    def read_file(self, file):
        return yaml.safe_load((self.directory / file).read_bytes())

    def write_file(self, file, document):
        path = self.directory / file
        path.parent.mkdir(parents=True, exist_ok=True)
        text = yaml.safe_dump(document, allow_unicode=True, sort_keys=False)
        path.write_text(text, encoding="utf-8")

    def update_file(self, file, **fields):
        self.write_file(file, self.read_file(file) | fields)

    def update_species(self, species_id, **fields):
        self.update_file(f"species/{species_id}.yaml", **fields)

    def update_traits(self, species_id, **traits):
        previous_traits = self.read_file(f"species/{species_id}.yaml")["traits"]
        self.update_species(species_id, traits=previous_traits | traits)

    def keep_first_species_only(self):
        kept_stems = {"1", "bellis", "asteraceae"}
        for subdirectory in ("species", "genera", "families", "lookalikes"):
            for path in (self.directory / subdirectory).iterdir():
                if path.stem not in kept_stems:
                    path.unlink()
        levels = self.read_file("levels.yaml")
        self.write_file("levels.yaml", [level | {"species_count": 1} for level in levels])

    def read_all_bytes(self):
        return {path: path.read_bytes() for path in self.directory.rglob("*.yaml")}


def create_content(directory):
    shutil.copytree(PROJECT_CONTENT_DIRECTORY / "traits", directory / "traits")
    content = ContentFiles(directory)
    level = {"certificate_name": "Certificate", "is_approximate": True}
    content.write_file(
        "levels.yaml",
        [
            level | {"code": "L1", "species_count": 2, "contained_in": "L2"},
            level | {"code": "L2", "species_count": 3},
        ],
    )
    content.write_file("exams.yaml", [create_exam_format("L1"), create_exam_format("L2")])
    for species_id, fields in enumerate(SPECIES_FIELDS, start=1):
        content.write_file(f"species/{species_id}.yaml", create_species(species_id, fields))
    for genus, family in FAMILY_BY_GENUS.items():
        content.write_file(f"genera/{genus.lower()}.yaml", create_taxon(genus) | {"family": family})
        content.write_file(f"families/{family.lower()}.yaml", create_taxon(family))
    content.write_file(
        "lookalikes/pairs.yaml", [create_lookalike("Bellis perennis", "Allium ursinum")]
    )
    term = {
        "code": "spur",
        "de": {"term": "Sporn", "forms": ["Sporne"], "definition": "Ein hohler Fortsatz."},
        "en": {"term": "spur", "forms": ["spurs"], "definition": "A hollow projection."},
    }
    content.write_file("glossary/flower.yaml", [term])
    return content
