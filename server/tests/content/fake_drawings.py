"""A drawing source that is quick and records what it renders."""

from pydantic import BaseModel
from tests.content.image_factory import create_image

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH
from florula_content.pack.drawing_source import DrawingSource


class FakeRecord(BaseModel):
    species_id: int
    height_cm: tuple[int, int]


class FakeRenderer:
    def __init__(self):
        self.digest = "first"
        self.rendered_species_ids = []

    def render_view(self, record, view):
        self.rendered_species_ids.append(record.species_id)
        return create_image(f"{record}{view}", (DRAWING_WIDTH, DRAWING_HEIGHT))

    def create_source(self, corpus):
        records = {
            species.id: FakeRecord(species_id=species.id, height_cm=species.height_cm)
            for species in corpus.species
        }
        return DrawingSource(records, self.render_view, self.digest)
