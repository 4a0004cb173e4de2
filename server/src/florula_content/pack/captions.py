"""The captions of gallery images."""

from florula_content.drawings.canvas_format import DrawingView
from florula_content.library.library_image import LibraryImage
from florula_content.models.base import LocalizedText
from florula_content.models.trait import ImageOrgan

Label = tuple[str, str]
"""German and English."""

ORGAN_LABELS: dict[ImageOrgan, Label] = {
    "habit": ("Ganze Pflanze", "Whole plant"),
    "leaf": ("Blatt", "Leaf"),
    "flower": ("Blüte", "Flower"),
    "fruit": ("Frucht", "Fruit"),
    "bark": ("Rinde", "Bark"),
    "twig": ("Zweig", "Twig"),
}
SPORE_CONE_LABELS: dict[ImageOrgan, Label] = {
    "leaf": ("Spross", "Shoot"),
    "flower": ("Fruchtbarer Spross", "Fertile shoot"),
    "fruit": ("Sporenbehälter", "Spore cases"),
}
GROUP_ORGAN_LABELS: dict[str, dict[ImageOrgan, Label]] = {
    "fern": {
        "leaf": ("Wedel", "Frond"),
        "flower": ("Wedel im Detail", "Frond in detail"),
        "fruit": ("Sporenbehälter", "Spore cases"),
    },
    "horsetail": SPORE_CONE_LABELS,
    "clubmoss": SPORE_CONE_LABELS,
    "conifer": {
        "leaf": ("Nadeln", "Needles"),
        "flower": ("Blühender Zweig", "Flowering shoot"),
        "fruit": ("Zapfen oder Samen", "Cone or seed"),
    },
}


def get_organ_label(organ: ImageOrgan, plant_group: str) -> Label:
    return (ORGAN_LABELS | GROUP_ORGAN_LABELS.get(plant_group, {}))[organ]


def create_drawing_caption(view: DrawingView, plant_group: str) -> LocalizedText:
    german, english = get_organ_label(view, plant_group)
    return LocalizedText(de=f"{german}, schematische Zeichnung", en=f"{english}, schematic drawing")


def create_library_caption(image: LibraryImage, plant_group: str) -> LocalizedText:
    if image.kind == "plate":
        return LocalizedText(de="Historische Tafel", en="Historic plate")
    if image.organ is None:
        return LocalizedText(de="Foto", en="Photo")
    german, english = get_organ_label(image.organ, plant_group)
    return LocalizedText(de=german, en=english)
