"""The captions of gallery images."""

from florula_content.drawings.canvas_format import DrawingView
from florula_content.library.library_image import LibraryImage
from florula_content.models.base import LocalizedText
from florula_content.models.trait import ImageOrgan

Label = tuple[str, str]
"""German and English."""
OrganLabels = dict[ImageOrgan, Label]

ORGAN_LABELS: OrganLabels = {
    "habit": ("Ganze Pflanze", "Whole plant"),
    "leaf": ("Blatt", "Leaf"),
    "flower": ("Blüte", "Flower"),
    "fruit": ("Frucht", "Fruit"),
    "bark": ("Rinde", "Bark"),
    "twig": ("Zweig", "Twig"),
}
GROWTH_FORM_LABEL = ("Wuchsform", "Habit")
INFLORESCENCE_LABEL = ("Blütenstand", "Inflorescence")
SHEATH_LABEL = ("Stängel und Blattscheide", "Stem and leaf sheath")
SPORE_BEARING_SHOOT_LABELS: OrganLabels = {
    "leaf": ("Spross", "Shoot"),
    "flower": ("Sporentragender Spross", "Spore-bearing shoot"),
    "fruit": ("Sporenbehälter", "Spore cases"),
}
GROUP_ORGAN_LABELS: dict[str, OrganLabels] = {
    "woody": {"habit": GROWTH_FORM_LABEL},
    "conifer": {
        "habit": GROWTH_FORM_LABEL,
        "leaf": ("Nadeln", "Needles"),
        "flower": ("Blühender Zweig", "Flowering shoot"),
        "fruit": ("Zapfen oder Samen", "Cone or seed"),
    },
    "grass": {"flower": INFLORESCENCE_LABEL},
    "sedge": {"flower": INFLORESCENCE_LABEL},
    "rush": {"flower": INFLORESCENCE_LABEL},
    "fern": {
        "leaf": ("Wedel", "Frond"),
        "flower": ("Sporentragender Wedelteil", "Spore-bearing part of the frond"),
        "fruit": ("Sporenbehälter", "Spore cases"),
    },
    "horsetail": SPORE_BEARING_SHOOT_LABELS,
    "clubmoss": SPORE_BEARING_SHOOT_LABELS,
}
SPORE_LABEL = ("Sporenbehälter und Sporen", "Spore case and spores")
GROUP_DRAWING_LABELS: dict[str, OrganLabels] = {
    "conifer": {
        "leaf": ("Beblätterter Zweig", "Leafy shoot"),
        "flower": ("Zweig mit Pollenzapfen", "Shoot with pollen cones"),
    },
    "grass": {
        "leaf": SHEATH_LABEL,
        "flower": ("Blütenstand und Ährchen", "Inflorescence and spikelet"),
    },
    "sedge": {"leaf": SHEATH_LABEL},
    "rush": {"leaf": SHEATH_LABEL},
    "fern": {"fruit": SPORE_LABEL},
    "horsetail": {"leaf": SHEATH_LABEL, "fruit": SPORE_LABEL},
    "clubmoss": {"leaf": ("Spross und Blätter", "Shoot and leaves"), "fruit": SPORE_LABEL},
}
"""Views that show something more specific than any photo of the organ does."""


def get_organ_labels(plant_group: str) -> OrganLabels:
    return ORGAN_LABELS | GROUP_ORGAN_LABELS.get(plant_group, {})


def create_drawing_caption(view: DrawingView, plant_group: str) -> LocalizedText:
    labels = get_organ_labels(plant_group) | GROUP_DRAWING_LABELS.get(plant_group, {})
    german, english = labels[view]
    return LocalizedText(de=f"{german}, schematische Zeichnung", en=f"{english}, schematic drawing")


def create_library_caption(image: LibraryImage, plant_group: str) -> LocalizedText:
    if image.kind == "plate":
        return LocalizedText(de="Historische Tafel", en="Historic plate")
    if image.organ is None:
        return LocalizedText(de="Foto", en="Photo")
    german, english = get_organ_labels(plant_group)[image.organ]
    return LocalizedText(de=german, en=english)
