"""The male flower of a catkin: stamens in the axil of a bract."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.hairs import build_margin_hairs
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.solids import build_ellipsoid, build_tube
from florula_content.drawings.engine.transforms import FRONT, place
from florula_content.drawings.flowers.floral_parts import (
    FILAMENT_COLOR,
    STAMEN_COUNTS,
    build_pistil,
)
from florula_content.drawings.inflorescences.catkin import Catkin
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import ANTHER_COLOR, PISTIL_COLOR, HexColor
from florula_content.drawings.traits import Traits


class CatkinFlower(Flower):
    figures: ClassVar[tuple[str, ...]] = ("flowering_twig", "inflorescence_detail", "flower_detail")

    type: str = "catkin_flower"
    anther_color: HexColor | None = None
    has_bract: bool = True
    has_fused_stamens: bool = False
    stamen_length: float = Field(default=0.55, gt=0, le=1.5)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "catkin")

    @override
    def get_display_direction(self, plant: DrawingRecord) -> tuple[float, float, float]:
        return (0.15, 1.0, -0.1)

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        catkin = plant.inflorescence if isinstance(plant.inflorescence, Catkin) else Catkin()
        random = plant.create_random("catkin flower")
        bract = build_blade(
            BladeShape(0.6, 0.55, 1, 0.6, venation="none"),
            size * 0.55,
            BladePaint(PISTIL_COLOR, tip_color=catkin.scale_color),
        )
        if catkin.texture == "silky":
            bract += build_margin_hairs(bract, 70, size * 0.12, random)
        if not self.has_bract:
            bract = build_pistil(2, size * 0.3, size * 0.3)
        count = min(plant.traits.look_up("stamen_count", STAMEN_COUNTS, 4), 12)
        if plant.traits.is_typically("stamen_count", "one_to_three"):
            count = 1 if self.has_fused_stamens else 2
        paths = trace_arcs(
            FRONT * size * 0.05,
            np.linspace(-1, 1, count) * min(9 * count, 42),
            size * self.stamen_length * (1 - 0.25 * (np.arange(count) % 2) * (count > 4)),
            0,
            4,
        )
        anther = build_ellipsoid(
            size * 0.15,
            size * 0.1,
            self.anther_color or catkin.anther_color or ANTHER_COLOR,
            rib_count=2,
        )
        return stack_layers(
            bract + build_tube(paths, size / 110, FILAMENT_COLOR) + place(anther, paths[:, -1])
        )
