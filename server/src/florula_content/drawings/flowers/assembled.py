"""Flowers that a template or a subclass assembles from floral parts."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.flowers.floral_parts import build_bud
from florula_content.drawings.flowers.part_shapes import FloralPart, PartColor, build_parts
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import HexColor


class AssembledFlower(Flower):
    """For shapes that occur in one genus, such as a helmet, a spathe or a corona."""

    figures: ClassVar[tuple[str, ...]] = ("flower", "flower_front", "inflorescence")
    # Slender flowers are enlarged, so that they are as conspicuous as a round one of equal size.
    enlargement: ClassVar[float] = 1.0

    type: str = "assembled"
    parts: tuple[FloralPart, ...] = ()
    accent_color: HexColor | None = None
    display_direction: tuple[float, float, float] = (1.0, 0.15, 0.5)
    bud_elongation: float = Field(default=2.0, gt=0, le=6)

    def list_parts(self, plant: DrawingRecord) -> list[FloralPart]:  # noqa: ARG002
        """Return the parts that the type adds to the template's `parts`."""
        return []

    @override
    def get_display_direction(self, plant: DrawingRecord) -> tuple[float, float, float]:
        return self.display_direction

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        if stage == "bud":
            return build_bud(plant, size * 0.9, self.bud_elongation)
        parts = [*self.list_parts(plant), *self.parts]
        return build_parts(plant, parts, size * self.enlargement, self.accent_color)


class CalyxTubeFlower(AssembledFlower):
    """The base of flowers whose corolla emerges from a five-toothed calyx tube."""

    calyx_length: float = Field(default=0.36, gt=0, le=1.5)
    calyx_radius: float = Field(default=0.11, gt=0, le=0.5)
    calyx_teeth: float = Field(default=0.38, ge=0, le=0.9)  # share of the calyx length
    calyx_flare: float = Field(default=1.15, gt=0, le=3)  # mouth radius per calyx_radius
    calyx_flattening: float = Field(default=1.0, gt=0, le=2)
    calyx_color: PartColor = "stem"
    calyx_hair_count: int = Field(default=0, ge=0, le=300)

    def create_calyx(self) -> FloralPart:
        length, radius = self.calyx_length, self.calyx_radius
        profile = (
            (0, 0.02),
            (length * 0.18, radius * 0.8),
            (length * 0.55, radius),
            (length, radius * self.calyx_flare),
        )
        return FloralPart(
            form="cup",
            path=profile,
            count=5,
            notch=self.calyx_teeth,
            apex=1.5,
            color=self.calyx_color,
            flattening=self.calyx_flattening,
            hair_count=self.calyx_hair_count,
        )


def create_spur(
    origin: tuple[float, float], length: float, radius: float, curve: float, color: PartColor
) -> FloralPart:
    """Return a spur that points backwards from `origin`. A positive `curve` lowers its tip."""
    path = (
        (0, 0),
        (-length * 0.5, -length * curve * 0.3),
        (-length * (1 - abs(curve) * 0.25), -length * curve),
    )
    return FloralPart(
        form="shell",
        origin=origin,
        path=path,
        radii=(radius * 1.2, radius, radius * 0.85, radius * 0.7, radius * 0.15),
        color=color,
    )
