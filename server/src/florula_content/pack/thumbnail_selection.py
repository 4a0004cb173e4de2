"""Selects the image that represents a species at a small size."""

from collections.abc import Sequence

from florula_content.drawings.canvas_format import DrawingView
from florula_content.models.species import Species
from florula_content.pack.galleries import GalleryImage

THUMBNAIL_VIEWS: dict[str, DrawingView] = {
    "conifer": "fruit",
    # The flower plate of a grass shows one spikelet, the fruit plate the whole inflorescence.
    "grass": "fruit",
    "fern": "leaf",
    "horsetail": "habit",
    "clubmoss": "habit",
}
BROADLEAF_GROUPS = ("herb", "woody")


def get_thumbnail_path(species_id: int) -> str:
    return f"thumbnails/{species_id}.webp"


def get_thumbnail_view(species: Species) -> DrawingView:
    """Returns the drawing view by which the species is easiest to recognise at a small size."""
    has_inconspicuous_flowers = species.traits.get("flower_shape") == ("inconspicuous",)
    if species.plant_group in BROADLEAF_GROUPS and has_inconspicuous_flowers:
        return "leaf"
    return THUMBNAIL_VIEWS.get(species.plant_group, "flower")


def get_thumbnail_source(species: Species, gallery: Sequence[GalleryImage]) -> GalleryImage:
    """Returns the first photo, or else a drawing. A plate's lines are too fine for a thumbnail."""
    view = get_thumbnail_view(species)
    return next(image for image in gallery if image.kind == "photo" or image.source == view)
