"""Parses a content directory into typed records."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar, get_args

import yaml
from pydantic import ValidationError

from florula_content.errors import ContentError, describe_validation_error
from florula_content.models.base import ContentRecord
from florula_content.models.corpus import Corpus
from florula_content.models.glossary import GlossaryTerm
from florula_content.models.level import ExamFormat, Level
from florula_content.models.lookalike import Lookalike
from florula_content.models.species import Species
from florula_content.models.taxon import Family, Genus
from florula_content.models.trait import Trait, TraitCategory

Record = TypeVar("Record", bound=ContentRecord)

LEVELS_FILE_NAME = "levels.yaml"


@dataclass(frozen=True)
class ParsedCorpus:
    """The records that could be parsed, and a problem for each that could not."""

    corpus: Corpus
    problems: list[str]
    is_vocabulary_complete: bool


class UniqueKeyLoader(yaml.CSafeLoader):  # type: ignore[misc]
    """Rejects a repeated mapping key, for which PyYAML would silently keep the last value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[object, object]:
        mapping: dict[object, object] = super().construct_mapping(node, deep)
        if len(mapping) != len(node.value):
            key = Counter(key_node.value for key_node, _ in node.value).most_common(1)[0][0]
            raise yaml.MarkedYAMLError(
                problem=f"repeated key {key!r}", problem_mark=node.start_mark
            )
        return mapping


class RecordReader:
    """Reads records from YAML files and collects problems instead of raising them."""

    def __init__(self) -> None:
        self.problems: list[str] = []

    def read_single_records(self, model: type[Record], paths: Iterable[Path]) -> tuple[Record, ...]:
        """Reads files that hold one record each."""
        records: list[Record] = []
        for path in sorted(paths):
            for document in self._read_documents(path):
                records += self._parse_record(model, document, location=str(path))
        return tuple(records)

    def read_record_lists(
        self, model: type[Record], paths: Iterable[Path], **shared_fields: str
    ) -> tuple[Record, ...]:
        """Reads files that hold a list of records each, adding shared_fields to every record."""
        records: list[Record] = []
        for path in sorted(paths):
            for document in self._read_documents(path):
                if not isinstance(document, list):
                    self.problems.append(f"{path}: expected a list of entries")
                    continue
                for number, entry in enumerate(document, start=1):
                    location = f"{path}, entry {number}"
                    records += self._parse_record(model, entry, location, **shared_fields)
        return tuple(records)

    def _read_documents(self, path: Path) -> list[object]:
        """Returns the file's one document, or no document if the file is unreadable."""
        try:
            with path.open("rb") as file:
                return [yaml.load(file, UniqueKeyLoader)]  # noqa: S506 (a safe loader's subclass)
        except OSError as error:
            self.problems.append(f"{path}: {error.strerror}")
        except yaml.YAMLError as error:
            self.problems.append(f"{path}: invalid UTF-8 YAML: {' '.join(str(error).split())}")
        except ValueError as error:
            # PyYAML raises it for a scalar that looks like a date and is none, such as 2027-13-01.
            self.problems.append(f"{path}: invalid date or number: {error}; quote it if it is text")
        return []

    def _parse_record(
        self, model: type[Record], fields: object, location: str, **shared_fields: str
    ) -> list[Record]:
        """Returns the one record that fields describe, or no record if they are invalid."""
        if not isinstance(fields, dict):
            self.problems.append(f"{location}: expected a mapping of fields, found {fields!r}")
            return []
        try:
            return [model.model_validate({**fields, **shared_fields, "location": location})]
        except ValidationError as error:
            self.problems += [f"{location}: {line}" for line in describe_validation_error(error)]
            return []


def parse_corpus(content_directory: Path) -> ParsedCorpus:
    """Parses every content file, without checking rules that span fields or records."""
    if not content_directory.is_dir():
        raise ContentError(f"content directory {content_directory} does not exist")

    def find_files(subdirectory: str) -> Iterable[Path]:
        return (content_directory / subdirectory).rglob("[!.]*.yaml")

    reader = RecordReader()
    traits = tuple(
        trait
        for category in get_args(TraitCategory)
        for trait in reader.read_record_lists(
            Trait, [content_directory / "traits" / f"{category}.yaml"], category=category
        )
    )
    levels = reader.read_record_lists(Level, [content_directory / LEVELS_FILE_NAME])
    is_vocabulary_complete = not reader.problems
    all_species = reader.read_single_records(Species, find_files("species"))
    corpus = Corpus(
        traits=traits,
        levels=levels,
        exam_formats=reader.read_record_lists(ExamFormat, [content_directory / "exams.yaml"]),
        species=tuple(sorted(all_species, key=lambda species: species.id)),
        genera=reader.read_single_records(Genus, find_files("genera")),
        families=reader.read_single_records(Family, find_files("families")),
        lookalikes=reader.read_record_lists(Lookalike, find_files("lookalikes")),
        glossary=reader.read_record_lists(GlossaryTerm, find_files("glossary")),
    )
    problems = [*reader.problems, *check_file_names(content_directory)]
    return ParsedCorpus(corpus, problems, is_vocabulary_complete)


def check_file_names(content_directory: Path) -> Iterator[str]:
    """Yields a problem for each file whose records would be left out because of its name."""
    for path in sorted(content_directory.rglob("[!.]*.yml")):
        yield f"{path}: the extension must be .yaml"
    categories = get_args(TraitCategory)
    for path in sorted(content_directory.glob("traits/[!.]*.yaml")):
        if path.stem not in categories:
            yield f"{path}: unknown trait category; expected one of {list(categories)}"
