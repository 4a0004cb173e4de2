"""Flowers that occur in hundreds, drawn as single patches while they are small."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.transforms import FRONT, UP, place
from florula_content.drawings.flowers.radial import RadialFlower
from florula_content.drawings.organs import DrawingRecord, FlowerStage
from florula_content.drawings.palette import PISTIL_COLOR, HexColor
from florula_content.drawings.traits import Traits

MAX_PATCH_SIZE = 30


class SmallFlower(RadialFlower):
    """A closed flower is a bead of tepals; an open one is a lobed disc."""

    type: str = "small"
    lobe_count: int | None = Field(default=None, ge=3, le=6)
    is_closed: bool = False
    base_color: HexColor | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return False

    @override
    def get_petal_count(self, plant: DrawingRecord) -> int:
        return self.lobe_count or super().get_petal_count(plant)

    @override
    def get_display_direction(self, plant: DrawingRecord) -> tuple[float, float, float]:
        return (0.2, 0.8, 0.6) if self.is_closed else super().get_display_direction(plant)

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        if size > MAX_PATCH_SIZE:
            return super().build(plant, size, stage)
        color = plant.flower_color
        base_color = self.base_color or mix_colors(color, PISTIL_COLOR, 0.35)
        if self.is_closed or stage == "bud":
            length = size * (0.5 if stage == "bud" else 1)
            return place(
                build_lens(length, length * 0.78, base_color, color, bluntness=0.8, ink=0.5),
                -UP * length * 0.3,
                facing=-FRONT,
            )
        rim = np.tile([0.56, 0.42, 0.17, 0.42], self.get_petal_count(plant)) * size
        return place(build_disc(rim, color, base_color, ink=0.8), UP * size * 0.1, FRONT, UP)
