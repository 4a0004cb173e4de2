"""Wheel-shaped flowers with four unequal lobes and two diverging stamens."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.flowers.assembled import AssembledFlower
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS
from florula_content.drawings.flowers.part_shapes import FloralPart, PartColor
from florula_content.drawings.organs import DrawingRecord


class SpeedwellFlower(AssembledFlower):
    figures: ClassVar[tuple[str, ...]] = ("flower", "flower_oblique", "inflorescence")

    type: str = "speedwell"
    display_direction: tuple[float, float, float] = (0.15, 0.2, 1.0)
    bud_elongation: float = Field(default=1.4, gt=0, le=6)
    eye_color: PartColor = "#f8f7ee"
    vein_color: PartColor = "dark"
    lower_color: PartColor = "flower"
    sepal_length: float = Field(default=0.36, gt=0, le=1)
    sepal_width: float = Field(default=0.4, gt=0, le=1.2)

    @override
    def list_parts(self, plant: DrawingRecord) -> list[FloralPart]:
        lobe = FloralPart(
            origin=(0.08, 0),
            width=0.92,
            inclination=72,
            bend=15,
            base_color=self.eye_color,
            mark_color=self.vein_color,
            vein_opacity=0.55,
        )
        return [
            FloralPart(
                origin=(-0.05, 0),
                count=4,
                azimuths=(45,),
                length=self.sepal_length,
                width=self.sepal_width,
                widest_at=0.4,
                apex=1.0,
                color="stem",
            ),
            lobe.model_copy(update={"width": 1.05}),
            lobe.model_copy(
                update={
                    "azimuths": (180,),
                    "width": 0.62,
                    "length": 0.44,
                    "color": self.lower_color,
                }
            ),
            lobe.model_copy(update={"azimuths": (-96, 96), "origin": (0.11, 0)}),
            FloralPart(
                form="stamens",
                origin=(0.16, 0),
                count=2,
                length=0.4,
                inclination=32,
                color="dark",
                base_color="#ffffff",
                min_size=MIN_SIZE_FOR_STAMENS,
            ),
        ]
