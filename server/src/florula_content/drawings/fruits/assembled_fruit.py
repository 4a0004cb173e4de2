"""Fruits that a template assembles from floral parts, such as a poppy capsule."""

from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.flowers.part_shapes import FloralPart, build_parts
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR, HexColor


class AssembledFruit(Fruit):
    type: str = "assembled"
    parts: tuple[FloralPart, ...] = (FloralPart(form="shell", color=STRAW_COLOR),)
    accent_color: HexColor | None = None
    seed_color: HexColor = SEED_COLOR

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        return build_parts(plant, self.parts, size, self.accent_color)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed_group(plant, size, self.seed_color)
