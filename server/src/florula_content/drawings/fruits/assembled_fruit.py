"""Fruits that a template assembles from floral parts, such as a poppy capsule."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import warp
from florula_content.drawings.flowers.part_shapes import FloralPart, build_parts
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR, HexColor


class AssembledFruit(Fruit):
    type: str = "assembled"
    parts: tuple[FloralPart, ...] = (FloralPart(form="shell", color=STRAW_COLOR),)
    accent_color: HexColor | None = None
    seed_color: HexColor = SEED_COLOR
    twist: float = Field(default=0, ge=0, le=360)  # degrees about the axis

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        return warp(build_parts(plant, self.parts, size, self.accent_color), size, twist=self.twist)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, self.seed_color)
