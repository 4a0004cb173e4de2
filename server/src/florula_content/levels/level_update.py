"""Replaces the members of a level and keeps the levels nested."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import yaml

from florula_content.atomic_files import write_file_atomically
from florula_content.errors import ContentError
from florula_content.loading import LEVELS_FILE_NAME
from florula_content.models.corpus import Corpus


@dataclass(frozen=True)
class LevelUpdate:
    level_code: str
    is_approximate: bool
    species_ids_by_level: dict[str, set[int]]

    def describe_changes(self, corpus: Corpus) -> Iterator[str]:
        names = {species.id: species.scientific_name for species in corpus.species}
        for code, old_ids in get_species_ids_by_level(corpus).items():
            new_ids = self.species_ids_by_level[code]
            if new_ids == old_ids and code != self.level_code:
                continue
            yield f"{code}: {len(new_ids)} species (was {len(old_ids)})"
            yield from (f"  + {names[species_id]}" for species_id in sorted(new_ids - old_ids))
            yield from (f"  - {names[species_id]}" for species_id in sorted(old_ids - new_ids))


def get_species_ids_by_level(corpus: Corpus) -> dict[str, set[int]]:
    return {
        level.code: {species.id for species in corpus.species if level.code in species.levels}
        for level in corpus.levels
    }


def plan_level_update(
    corpus: Corpus, level_code: str, species_ids: set[int], is_approximate: bool
) -> LevelUpdate:
    """Levels that contain level_code gain its species, and levels inside it lose all others."""
    members = get_species_ids_by_level(corpus)
    if level_code not in members:
        raise ContentError(f"level {level_code!r} is unknown; expected one of {list(members)}")
    members[level_code] = set(species_ids)
    # Validation guarantees that a level is listed before the level that contains it.
    outer_codes = {level_code}
    for level in corpus.levels:
        if level.contained_in and level.code in outer_codes:
            outer_codes.add(level.contained_in)
            members[level.contained_in] |= species_ids
    for level in reversed(corpus.levels):
        if level.contained_in:
            members[level.code] &= members[level.contained_in]
    return LevelUpdate(level_code, is_approximate, members)


def write_level_update(update: LevelUpdate, corpus: Corpus, content_directory: Path) -> None:
    """Rewrites only the affected values, so that comments and layout survive."""
    texts: dict[Path, str] = {}
    for species in corpus.species:
        codes = [code for code, ids in update.species_ids_by_level.items() if species.id in ids]
        if set(codes) != set(species.levels):
            path = Path(species.location)
            texts[path] = replace_value(read_yaml_text(path), "levels", f"[{', '.join(codes)}]")

    levels_path = content_directory / LEVELS_FILE_NAME
    text = read_yaml_text(levels_path)
    for index, (code, species_ids) in enumerate(update.species_ids_by_level.items()):
        text = replace_value(text, "species_count", str(len(species_ids)), index)
        if code == update.level_code:
            text = replace_value(text, "is_approximate", str(update.is_approximate).lower(), index)
    texts[levels_path] = text

    for path, text in texts.items():
        write_file_atomically(path, text.encode())


def read_yaml_text(path: Path) -> str:
    return path.read_text(encoding="utf-8-sig")


def replace_value(text: str, key: str, value: str, entry_index: int | None = None) -> str:
    """Replaces the value of key in the top-level mapping, or in entry_index of a top-level list."""
    root = yaml.compose(text, yaml.CSafeLoader)
    mapping = root if entry_index is None else root.value[entry_index]
    key_node, value_node = next(pair for pair in mapping.value if pair[0].value == key)
    # A block sequence's own end mark lies beyond the line break and comments that follow it.
    is_block_sequence = isinstance(value_node, yaml.SequenceNode) and not value_node.flow_style
    last_node = value_node.value[-1] if is_block_sequence else value_node
    return f"{text[: key_node.end_mark.index]}: {value}{text[last_node.end_mark.index :]}"
