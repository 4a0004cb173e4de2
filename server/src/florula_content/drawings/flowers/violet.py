"""Violets and pansies: two upper petals, two lateral ones and a spurred lower one."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.flowers.assembled import AssembledFlower, create_spur
from florula_content.drawings.flowers.part_shapes import FloralPart, PartColor
from florula_content.drawings.organs import DrawingRecord

VIOLET_EYE_COLOR = "#f0b030"


class VioletFlower(AssembledFlower):
    """`lateral_azimuth` is below 90 in a pansy and above 90 in a violet."""

    figures: ClassVar[tuple[str, ...]] = ("flower", "flower_oblique")

    type: str = "violet"
    display_direction: tuple[float, float, float] = (-0.6, -0.05, 1.0)
    petal_width: float = Field(default=0.6, gt=0, le=1.3)
    lateral_azimuth: float = Field(default=112, ge=45, le=140)
    lateral_color: PartColor = "flower"
    lower_color: PartColor = "flower"
    throat_color: PartColor = "#f6f2f0"
    spur_length: float = Field(default=0.36, gt=0, le=1.2)
    spur_radius: float = Field(default=0.06, gt=0, le=0.15)
    spur_color: PartColor = "flower"
    sepal_length: float = Field(default=0.28, gt=0, le=0.8)

    @override
    def list_parts(self, plant: DrawingRecord) -> list[FloralPart]:
        width = self.petal_width
        return [
            create_spur((0.13, -0.06), self.spur_length, self.spur_radius, -0.1, self.spur_color),
            FloralPart(
                origin=(-0.04, 0.02),
                count=5,
                length=self.sepal_length,
                width=0.3,
                widest_at=0.3,
                apex=1.1,
                inclination=60 + 40 * self.sepal_length,
                color="stem",
            ),
            FloralPart(
                origin=(0.08, 0),
                azimuths=(-28, 28),
                width=width,
                widest_at=0.66,
                inclination=72,
                bend=25,
            ),
            FloralPart(
                origin=(0.1, 0),
                azimuths=(-self.lateral_azimuth, self.lateral_azimuth),
                length=0.48,
                width=width,
                widest_at=0.66,
                inclination=62,
                bend=20,
                color=self.lateral_color,
                vein_opacity=0.25,
            ),
            FloralPart(
                origin=(0.11, 0),
                azimuths=(180,),
                length=0.52,
                width=width * 1.25,
                widest_at=0.7,
                notch=0.06,
                inclination=56,
                bend=25,
                color=self.lower_color,
                base_color=self.throat_color,
                mark_color="#3d2560",
                vein_opacity=0.6,
            ),
            FloralPart(
                form="shell",
                path=((0.24, 0), (0.32, 0)),
                radii=(0, 0.035, 0.04, 0.03, 0),
                color=VIOLET_EYE_COLOR,
            ),
        ]
