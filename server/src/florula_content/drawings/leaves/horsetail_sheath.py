"""The whorl of fused leaves around each node of a horsetail."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import place
from florula_content.drawings.organs import DrawingRecord, Leaf
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

MIN_DETAILED_SIZE = 40


class HorsetailSheath(Leaf):
    figures: ClassVar[tuple[str, ...]] = ("horsetail_node", "horsetail_section")

    type: str = "horsetail_sheath"
    color: HexColor = "#93ad68"
    tooth_color: HexColor = "#453428"
    tooth_margin_color: HexColor | None = None
    tooth_count: int = Field(default=10, ge=3, le=40)
    tooth_ratio: float = Field(default=0.45, gt=0, le=1)  # of the sheath's length
    ridge_count: int | None = Field(default=None, ge=3, le=40)  # default: one per tooth
    has_dark_band: bool = False
    cavity_ratio: float = Field(default=0.3, gt=0, lt=1)  # of the stem's diameter

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "horsetail")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        """Build a sheath for a stem whose radius is a third of `size`."""
        radius, rim = size * 0.37, size * (1 - self.tooth_ratio)
        colors = mix_colors(
            self.color, self.tooth_color, np.array([1, 0, 0, 0, 0.6]) * self.has_dark_band
        )
        collar = build_tube(
            stack_points(0, np.linspace(0, rim, 5)),
            (radius * 0.92, radius * 1.08),
            colors,
            rib_count=self.tooth_count if size > MIN_DETAILED_SIZE else 0,
        )
        count = min((self.tooth_count + 1) // 2, max(2, int(size / 3.5)))
        across = np.sin((np.arange(count) + 0.5) / count * np.pi - np.pi / 2) * 0.9
        tooth = build_lens(
            size * self.tooth_ratio * 1.2,
            radius * 2.3 / count,
            self.tooth_color,
            widest_at=0.2,
            edge_color=self.tooth_margin_color if size > MIN_DETAILED_SIZE else None,
            ink=0.5,
        )
        return stack_layers(
            collar
            + place(tooth, stack_points(across * radius, rim - size * self.tooth_ratio * 0.2)),
            (0, size / 2, size),
        )
