"""The pack builder's interface to the drawing code."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Generic, TypeVar

from PIL import Image
from pydantic import BaseModel

from florula_content.drawings.canvas_format import DrawingView
from florula_content.drawings.records import (
    DrawingRecord,
    DrawingTemplateError,
    build_drawing_record,
    load_drawing_templates,
)
from florula_content.drawings.render import render_view
from florula_content.errors import ContentError
from florula_content.models.corpus import Corpus
from florula_content.pack.fingerprints import hash_drawing_renderer

Record = TypeVar("Record", bound=BaseModel)


@dataclass(frozen=True)
class DrawingSource(Generic[Record]):
    """A record and renderer_digest together determine the pixels of a species' drawings."""

    records_by_species_id: Mapping[int, Record]
    render_view: Callable[[Record, DrawingView], Image.Image]
    renderer_digest: str


def load_drawing_source(corpus: Corpus, content_directory: Path) -> DrawingSource[DrawingRecord]:
    """Combines each species with its templates, or raises a ContentError for invalid ones."""
    try:
        templates = load_drawing_templates(content_directory / "drawings")
    except DrawingTemplateError as error:
        raise ContentError(str(error)) from error
    records, problems = {}, []
    for species in corpus.species:
        try:
            records[species.id] = build_drawing_record(
                templates,
                species.scientific_name,
                corpus.get_family_name(species),
                species.height_cm,
                corpus.get_trait_values(species),
            )
        except DrawingTemplateError as error:
            problems.append(str(error))
    if problems:
        raise ContentError(*problems)
    return DrawingSource(records, render_view, hash_drawing_renderer())
