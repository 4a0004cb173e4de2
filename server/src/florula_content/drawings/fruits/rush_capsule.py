"""The capsule of a rush between its persistent tepals."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.model import Model, as_array, stack_layers
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import UP
from florula_content.drawings.flowers.rush_flower import RushFlower
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits


class RushCapsule(Fruit):
    """The flower's fields describe the capsule and the tepals."""

    figures: ClassVar[tuple[str, ...]] = ("sessile_fruit", "inflorescence", "seed")

    type: str = "rush_capsule"
    seed_color: HexColor = "#b07c44"
    seed_width_ratio: float = Field(default=0.42, gt=0, le=1)
    seed_rib_count: int = Field(default=14, ge=0, le=24)
    appendage_length: float = Field(default=0, ge=0, le=1.5)  # of the seed's length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "rush")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        flower = plant.flower if isinstance(plant.flower, RushFlower) else RushFlower()
        return flower.build_in_fruit(plant, size)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        width = size * self.seed_width_ratio
        seed = build_ellipsoid(
            size, width, self.seed_color, rib_count=self.seed_rib_count, gloss=0.3
        )
        if not self.appendage_length:
            return seed
        length = self.appendage_length
        path = trace_arcs(UP * size * 0.9, 0, size * (length + 0.1), 100 * length**2)
        appendage = build_tube(path, as_array([0.26, 0.22, 0.03]) * width, MEMBRANE_COLOR)
        return stack_layers(appendage + seed)
