"""Papilionaceous flowers: standard, two wings and a keel."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.flowers.assembled import CalyxTubeFlower
from florula_content.drawings.flowers.part_shapes import FloralPart, PartColor
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

MIN_SIZE_FOR_KEEL = 24


class PeaFlower(CalyxTubeFlower):
    """`standard_bend` is about 20 in a clover floret and 90 in a broom flower."""

    type: str = "pea"
    display_direction: tuple[float, float, float] = (-1.0, 0.15, 0.62)
    standard_length: float = Field(default=0.8, gt=0, le=1.5)
    standard_width: float = Field(default=0.85, gt=0, le=1.5)
    standard_bend: float = Field(default=70, ge=-40, le=140)
    standard_color: PartColor = "light"
    vein_opacity: float = Field(default=0.2, ge=0, le=1)
    vein_color: PartColor = "dark"
    wing_length: float = Field(default=0.68, gt=0, le=1.2)
    wing_color: PartColor = "flower"
    keel_length: float = Field(default=0.66, gt=0, le=1.2)
    keel_depth: float = Field(default=0.1, gt=0, le=0.3)
    keel_color: PartColor = "pale"
    keel_tip_color: PartColor = "flower"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("flower_shape", "pea")

    @override
    def list_parts(self, plant: DrawingRecord) -> list[FloralPart]:
        base, keel, depth = 0.24, self.keel_length, self.keel_depth
        wing_base = max(base, self.calyx_length * 0.8)
        return [
            self.create_calyx(),
            FloralPart(
                origin=(base, 0.05),
                length=self.standard_length,
                width=self.standard_width,
                widest_at=0.64,
                notch=0.07,
                inclination=6 + self.standard_bend * 0.2,
                bend=self.standard_bend,
                fold=0.5,
                cup=0,
                color=self.standard_color,
                vein_opacity=self.vein_opacity,
                mark_color=self.vein_color,
            ),
            FloralPart(
                form="shell",
                origin=(base, -0.02),
                path=((0, 0), (keel * 0.45, -depth), (keel * 0.82, -depth * 1.15), (keel, 0.02)),
                radii=(0.05, depth * 0.85, depth, depth * 0.7, 0.005),
                flattening=0.35,
                color=self.keel_color,
                tip_color=self.keel_tip_color,
                min_size=MIN_SIZE_FOR_KEEL,
            ),
            FloralPart(
                origin=(wing_base, 0.1),
                azimuths=(-98, 98),
                length=max(self.wing_length + base - wing_base, 0.2),
                width=0.4,
                widest_at=0.68,
                inclination=12,
                bend=-4,
                cup=1.6,
                color=self.wing_color,
            ),
        ]
