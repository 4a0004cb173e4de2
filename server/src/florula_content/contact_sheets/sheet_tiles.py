"""Selects the species and images that a contact sheet shows."""

from collections.abc import Sequence
from pathlib import Path

from florula_content.contact_sheets.sheet_layout import Tile
from florula_content.drawings.canvas_format import DrawingView
from florula_content.errors import ContentError
from florula_content.library.image_library import get_review_code
from florula_content.library.image_store import ImageStore
from florula_content.models.corpus import Corpus
from florula_content.models.species import Species
from florula_content.pack.drawing_source import DrawingSource, Record
from florula_content.pack.galleries import Galleries
from florula_content.pack.image_cache import ImageCache


def select_species(corpus: Corpus, taxon_names: Sequence[str]) -> list[Species]:
    """Returns the species of the named families, genera and species, or all; ordered by family."""
    selected_names = {name.casefold() for name in taxon_names}
    unmatched_names = set(selected_names)
    selection = []
    for species in sorted(corpus.species, key=corpus.get_family_name):
        lineage = (corpus.get_family_name(species), species.genus_name, species.scientific_name)
        names = {name.casefold() for name in lineage}
        unmatched_names -= names
        if not selected_names or names & selected_names:
            selection.append(species)
    if unmatched_names:
        raise ContentError(f"no family, genus or species is named {sorted(unmatched_names)}")
    return selection


def has_library_quiz_image(species: Species, galleries: Galleries) -> bool:
    return any(image.is_quiz_image and image.kind != "drawing" for image in galleries[species.id])


def list_store_tiles(
    selection: Sequence[Species], store: ImageStore, is_pending: bool
) -> list[Tile]:
    """Returns tiles labelled with their review code if is_pending, otherwise with their file."""
    return [
        Tile(
            store.get_path(image),
            species.scientific_name,
            get_review_code(image) if is_pending else Path(image.file).name,
        )
        for species in selection
        for image in store.images
        if image.species_id == species.id
    ]


def render_drawing_tiles(
    selection: Sequence[Species],
    views: Sequence[DrawingView],
    galleries: Galleries,
    drawings: DrawingSource[Record],
    cache: ImageCache,
) -> list[Tile]:
    """Returns each species' drawings of views, after its first historic plate if it has one."""
    tiles, jobs = [], []
    for species in selection:
        gallery = galleries[species.id]
        plates = [image for image in gallery if image.kind == "plate"]
        for image in [*plates[:1], *(image for image in gallery if image.source in views)]:
            job = cache.create_gallery_job(image, drawings)
            jobs.append(job)
            tiles.append(Tile(job.output_path, species.scientific_name, image.caption.en))
    cache.run_jobs(jobs, "Drawings")
    return tiles
