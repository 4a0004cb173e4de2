"""Small flowers without petals, whose spreading sepals take their place."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.flowers.radial import RadialFlower
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits


class PetaloidCalyx(RadialFlower):
    type: str = "petaloid_calyx"
    sepal_count: int = Field(default=4, ge=2, le=6)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return False

    @override
    def get_petal_count(self, plant: DrawingRecord) -> int:
        return self.sepal_count
