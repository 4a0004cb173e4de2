"""Winged fruits of maples, ashes, elms and the tree of heaven."""

from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, Surface, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, HexColor
from florula_content.drawings.traits import Traits


class Samara(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("fruit", "fruiting_twig", "seed")

    type: str = "samara"
    is_pendent: bool = True
    form: Literal["paired", "strap", "disc"] = "strap"
    color: HexColor = "#bcc273"
    tip_color: HexColor = "#c9b878"
    wing_angle: float = Field(default=90, ge=10, le=200)  # between the wings of a pair
    width_ratio: float = Field(default=0.22, gt=0, le=1.1)
    seed_position: float = Field(default=0.25, ge=0.1, le=0.9)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "samara")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        if self.form != "paired":
            return self.build_detail(plant, size)
        halves = [
            place(
                self._build_half(size * 0.7, side),
                direction=compute_directions(0, side * self.wing_angle / 2),
            )
            for side in (1, -1)
        ]
        return stack_layers(halves[0] + halves[1])

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        if self.form == "paired":
            return self._build_half(size, 1)
        is_disc = self.form == "disc"
        shape = BladeShape(
            self.width_ratio,
            0.56,
            0.7,
            0.5 if is_disc else 0.7,
            notch=0.14 * is_disc,
            venation="fan",
            vein_angle=40 if is_disc else 14,
        )
        wing = build_blade(
            shape,
            size,
            BladePaint(
                self.color,
                tip_color=self.tip_color,
                vein_color=deepen_color(self.color, 0.7),
                vein_opacity=0.35,
            ),
        )
        seed = build_lens(
            size * 0.3,
            size * min(0.24, self.width_ratio * 0.65),
            mix_colors(self.tip_color, SEED_COLOR, 0.4),
            bluntness=1,
        )
        return stack_layers(wing + place(seed, UP * size * (self.seed_position - 0.15)))

    def _build_half(self, size: float, side: int) -> Model:
        """Build one nutlet whose wing widens towards the other half."""
        t = np.sin(np.linspace(0, np.pi / 2, 14))[:, None]
        width = np.interp(
            t, (0, 0.28, 0.5, 0.75, 0.9, 0.97, 1), (0.17, 0.19, 0.3, 0.36, 0.3, 0.18, 0.02)
        )
        across = np.linspace(0, 1, 9)
        grid = stack_points(side * (0.09 - 0.1 * t**3 - width * across), t + 0 * across) * size
        wing = Surface(
            grid[None], mix_colors(self.color, self.tip_color, t + 0 * across), rib_step=1
        )
        nutlet = build_lens(size * 0.32, size * 0.24, deepen_color(self.color, 0.35), bluntness=1)
        return stack_layers([wing, *nutlet])
