"""Cones of conifers, and the cone-like fruiting catkins of the birch family."""

from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.fruits.seeds import build_seed
from florula_content.drawings.organs import Defaults, DrawingRecord, Fruit
from florula_content.drawings.palette import STRAW_COLOR, HexColor
from florula_content.drawings.traits import Traits


class Cone(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("sessile_fruit", "seed")

    type: str = "cone"
    color: HexColor = "#a5744a"
    width_ratio: float = Field(default=0.4, gt=0, le=1.2)
    taper: float = Field(default=0.15, ge=0, le=0.8)
    row_count: int = Field(default=12, ge=3, le=26)
    column_count: int = Field(default=4, ge=2, le=7)
    scale_form: Literal["rounded", "pointed", "shield", "hooked"] = "rounded"
    bract_length: float = Field(default=0.0, ge=0, le=3)  # in multiples of a scale's length
    bract_prong_count: int = Field(default=1, ge=1, le=3)
    lateral_wing_ratio: float = Field(default=0.22, gt=0, le=1)
    seed_wing: Literal["terminal", "lateral", "none"] = "terminal"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "cone")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {"is_pendent": traits.is_typically("cone_posture", "hanging")}

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        rows, columns = np.divmod(
            np.arange(self.row_count * self.column_count)[::-1], self.column_count
        )
        heights = (rows + 0.4) / self.row_count
        radii = (
            np.sin(np.pi * heights) ** min(0.62, self.width_ratio * 1.3)
            * (1 + self.taper * (0.35 - heights) * 1.5)
            * self.width_ratio
            * size
            / 2
        )
        angles = (
            (columns + rows % 2 * 0.5 - (self.column_count - 0.5) / 2) * 165 / self.column_count
        )
        order = np.lexsort((-np.abs(angles), -rows))
        across = np.sin(np.radians(angles))[order]
        length, width = (
            size / self.row_count * 2.5,
            size * self.width_ratio / self.column_count * 1.4,
        )
        positions = stack_points(
            across * radii[order] * 0.72, heights[order] * size * 0.92 - length * 0.3
        )
        scale = build_lens(
            length,
            width,
            deepen_color(self.color, 0.9),
            deepen_color(self.color, -0.2),
            widest_at=0.62,
            bluntness=1 if self.scale_form == "rounded" else 0.1,
        )
        scales = 0.55 + 0.45 * radii[order] / radii.max()
        directions = compute_directions(0, across * (42 if self.scale_form == "hooked" else 20))
        model = build_ellipsoid(
            size * 0.85,
            size * self.width_ratio * 0.7,
            deepen_color(self.color, 0.8),
            taper=self.taper,
        ) + place(scale, positions, directions, scale=scales)
        if self.scale_form in ("shield", "hooked"):
            umbo = build_lens(
                length * (0.42 if self.scale_form == "hooked" else 0.18),
                width * 0.3,
                deepen_color(self.color, 0.8),
            )
            model += place(
                umbo,
                positions + directions * length * 0.76 * scales[:, None],
                directions * (1, -1, 1),
            )
        if self.bract_length:
            prong = build_lens(
                length * self.bract_length,
                width * 0.2,
                STRAW_COLOR,
                deepen_color(self.color, -0.3),
                widest_at=0.3,
            )
            fan = np.array([0, -20, 20][: self.bract_prong_count])
            bract = place(prong, direction=compute_directions(0, fan), scale=np.where(fan, 0.65, 1))
            model += place(
                bract,
                (positions + directions * length * 0.6)[::2],
                compute_directions(0, across * 45)[::2],
            )
        return stack_layers(model)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        seed = build_seed(size * (0.8 if self.seed_wing == "none" else 0.32))
        if self.seed_wing == "none":
            return seed
        is_lateral = self.seed_wing == "lateral"
        wing = build_blade(
            BladeShape(0.95 if is_lateral else 0.38, 0.68, 0.7, 0.5, venation="fan", vein_angle=20),
            size * (self.lateral_wing_ratio if is_lateral else 1),
            BladePaint("#dcc08c", vein_color="#a98652"),
        )
        if is_lateral:
            wing = place(wing, UP * size * 0.14, compute_directions(0, [-78, 78]))
        return stack_layers(wing + seed)
