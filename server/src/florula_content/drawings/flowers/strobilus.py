"""The spore cones of horsetails and clubmosses, and the pollen cones of conifers."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.fruits.cone import Cone
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits


class Strobilus(Flower):
    figures: ClassVar[tuple[str, ...]] = ("strobilus_shoot", "flower_detail")

    type: str = "strobilus"
    color: HexColor = "#cdb565"
    width_ratio: float = Field(default=0.34, gt=0, le=1)
    has_apical_point: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "horsetail", "clubmoss", "conifer")

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        row_count = min(int(4.2 / self.width_ratio), max(4, int(size / 6)))
        if not plant.traits.is_typically("plant_group", "horsetail"):
            return Cone(
                color=self.color,
                width_ratio=self.width_ratio,
                row_count=row_count,
                scale_form="pointed",
            ).build(plant, size)
        width = size * self.width_ratio
        rows, columns = np.divmod(np.arange(row_count * 4), 4)
        heights = (rows + 0.8) / (row_count + 0.7)
        radii = np.sqrt(1 - (2 * heights - 1) ** 2)
        across = np.sin((columns + rows % 2 * 0.5 - 1.75) * 0.62)
        shield = build_disc(np.full(6, width * 0.14), self.color, deepen_color(self.color, 0.9))
        point = build_lens(size * 0.26, width * 0.3, deepen_color(self.color, 0.7), widest_at=0.3)
        return stack_layers(
            (place(point, UP * size * 0.87) if self.has_apical_point else [])
            + build_ellipsoid(size, width, deepen_color(self.color, 0.7))
            + place(
                shield,
                stack_points(across * radii * width * 0.46, heights * size),
                scale=0.4 + 0.6 * radii,
            )
        )
