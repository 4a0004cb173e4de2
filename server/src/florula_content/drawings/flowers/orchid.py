"""Orchid flowers: five tepals, a lip, a column and an inferior ovary."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.flowers.assembled import AssembledFlower, create_spur
from florula_content.drawings.flowers.part_shapes import MIN_SIZE_FOR_MARKS, FloralPart, PartColor
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

LIP_LOBE_COUNTS = {"two_lobed": 2, "three_lobed": 3}
ORCHID_SPUR_LENGTHS = {"short": 0.3, "long": 0.7}
COLUMN_COLOR = "#ece2a8"
OVARY_LENGTH = 0.3


class OrchidFlower(AssembledFlower):
    """A pouch or insect-like lip is given in `parts`, with a `lip_length` of 0."""

    figures: ClassVar[tuple[str, ...]] = ("flower", "flower_side", "inflorescence")
    enlargement: ClassVar[float] = 1.15

    type: str = "orchid"
    display_direction: tuple[float, float, float] = (-0.55, 0.1, 1.0)
    sepal_length: float = Field(default=0.45, gt=0, le=1.2)
    sepal_width: float = Field(default=0.45, gt=0, le=1)
    sepal_azimuth: float = Field(default=62, ge=0, le=180)
    sepal_inclination: float = Field(default=78, ge=0, le=120)
    sepal_color: PartColor = "light"
    hood_inclination: float = Field(default=52, ge=0, le=120)
    petal_length: float = Field(default=0.35, gt=0, le=1.2)
    petal_width: float = Field(default=0.55, gt=0, le=1)
    petal_azimuth: float = Field(default=26, ge=0, le=180)
    petal_twist: float = Field(default=0, ge=0, le=720)
    petal_color: PartColor = "flower"
    lip_length: float = Field(default=0.52, ge=0, le=1.4)
    lip_width: float = Field(default=0.6, gt=0, le=1.4)
    lip_apex: float = Field(default=0.55, ge=0.3, le=2)
    lip_notch: float = Field(default=0.0, ge=0, le=0.7)
    lip_inclination: float = Field(default=62, ge=0, le=120)
    lip_azimuth: float = Field(default=180, ge=0, le=180)
    lobe_spread: float = Field(default=42, ge=0, le=90)
    side_lobe_scale: float = Field(default=0.88, gt=0, le=1.5)
    lip_color: PartColor = "flower"
    lip_base_color: PartColor | None = None
    mark_color: PartColor = "dark"
    spot_count: int = Field(default=0, ge=0, le=60)
    spur_length: float = Field(default=0.0, ge=0, le=2)
    spur_radius: float = Field(default=0.055, gt=0, le=0.2)
    spur_curve: float = Field(default=0.5, ge=-1, le=1)
    ovary_color: PartColor = "stem"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("flower_shape", "orchid")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {
            "spur_length": traits.look_up("spur", ORCHID_SPUR_LENGTHS, 0.0),
            "spot_count": 18 * traits.has_any("flower_markings", "spotted"),
        }

    @override
    def list_parts(self, plant: DrawingRecord) -> list[FloralPart]:
        origin = (OVARY_LENGTH, 0.02)
        sepal = FloralPart(
            origin=origin,
            length=self.sepal_length,
            width=self.sepal_width,
            widest_at=0.42,
            apex=0.9,
            bend=-18,
            cup=1.2,
            color=self.sepal_color,
        )
        parts = [
            FloralPart(
                form="shell",
                path=((0, 0), (OVARY_LENGTH, 0)),
                radii=(0.025, 0.055, 0.04),
                color=self.ovary_color,
            ),
            sepal.model_copy(update={"inclination": self.hood_inclination, "bend": -35}),
            sepal.model_copy(
                update={
                    "azimuths": (-self.sepal_azimuth, self.sepal_azimuth),
                    "inclination": self.sepal_inclination,
                }
            ),
            FloralPart(
                origin=(OVARY_LENGTH + 0.03, 0.02),
                azimuths=(-self.petal_azimuth, self.petal_azimuth),
                length=self.petal_length,
                width=self.petal_width,
                widest_at=0.42,
                apex=0.85,
                inclination=self.hood_inclination,
                bend=-30,
                twist=self.petal_twist,
                color=self.petal_color,
            ),
            FloralPart(
                form="shell",
                origin=(OVARY_LENGTH + 0.06, 0),
                path=((0, 0), (0.14, 0.07)),
                radii=(0.02, 0.045, 0.05, 0.04, 0),
                color=COLUMN_COLOR,
                min_size=MIN_SIZE_FOR_MARKS,
            ),
        ]
        if self.lip_length:
            parts.append(
                FloralPart(
                    origin=(OVARY_LENGTH + 0.05, 0),
                    azimuths=(self.lip_azimuth,),
                    length=self.lip_length,
                    width=self.lip_width,
                    widest_at=0.62 if self.lip_apex < 0.8 else 0.4,
                    apex=self.lip_apex,
                    notch=self.lip_notch,
                    inclination=self.lip_inclination,
                    bend=24,
                    cup=-0.4,
                    lobe_count=plant.traits.look_up("orchid_lip", LIP_LOBE_COUNTS, 1),
                    lobe_spread=self.lobe_spread,
                    lobe_scale=self.side_lobe_scale,
                    color=self.lip_color,
                    base_color=self.lip_base_color,
                    mark_color=self.mark_color,
                    spot_count=self.spot_count,
                )
            )
        if self.spur_length:
            parts.append(
                create_spur(
                    (OVARY_LENGTH + 0.03, -0.09),
                    self.spur_length,
                    self.spur_radius,
                    self.spur_curve,
                    self.lip_color,
                )
            )
        return parts
