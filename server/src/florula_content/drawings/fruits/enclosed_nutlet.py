"""A glossy nutlet inside the persistent tepals of a small flower."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import ORIGIN, UP, place, place_whorl, stretch, warp
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS, anchor_whorl
from florula_content.drawings.fruits.fleshy import FLESH_COLOR
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import STRAW_COLOR, HexColor


class EnclosedNutlet(Fruit):
    """The nutlet is three-sided or lens-shaped, as the fruit_shape trait says."""

    type: str = "enclosed_nutlet"
    size_ratio: float = Field(default=1.0, gt=0, le=8)
    color: HexColor = "#43302a"
    width_ratio: float = Field(default=0.65, gt=0, le=1.2)
    tepal_count: int = Field(default=5, ge=2, le=6)
    tepal_ratio: float = Field(default=0.8, gt=0, le=1.6)  # tepal length per nutlet length
    tepal_width: float = Field(default=0.55, gt=0, le=1)

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        color = mix_colors(plant.flower_color, STRAW_COLOR, 0.25)
        if size < MIN_SIZE_FOR_STAMENS:
            return build_lens(size, size * 0.75, color, bluntness=0.8, ink=0.5)
        length = size * self.tepal_ratio
        paint = BladePaint(color, base_color=plant.stem_color, vein_color=deepen_color(color, 0.6))
        tepal = build_blade(
            BladeShape(self.tepal_width, 0.5, 0.7, 0.65, vein_count=3), length, paint
        )
        tepal = warp(tepal, length, bend=-75 * self.width_ratio - 20, cup=1.2)
        tepals = place_whorl(tepal, self.tepal_count, 30 + 48 * self.width_ratio, phase=55)
        return stack_layers(self._build_nutlet(plant, size), ORIGIN) + anchor_whorl(
            tepals, 0, size * 0.1
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        """Build the bare nutlet above its cross-section."""
        angles = np.linspace(0, 2 * np.pi, 48, endpoint=False)
        radius = size * self.width_ratio / 2
        if plant.traits.is_typically("fruit_shape", "three_sided"):
            section = build_disc(
                radius * 0.55 / np.cos(angles % (2 * np.pi / 3) - np.pi / 3),
                self.color,
                FLESH_COLOR,
            )
        else:
            section = stretch(build_disc(radius, self.color, FLESH_COLOR), y=0.45)
        return self._build_nutlet(plant, size) + place(section, -UP * size * 0.48)

    def _build_nutlet(self, plant: DrawingRecord, size: float) -> Model:
        if not plant.traits.is_typically("fruit_shape", "three_sided"):
            return stretch(
                build_ellipsoid(size, size * self.width_ratio, self.color, taper=0.15, gloss=0.5),
                z=0.5,
            )
        shape = BladeShape(self.width_ratio, 0.4, 0.7, 1.0, venation="midrib_only")
        return warp(
            build_blade(shape, size, BladePaint(self.color, relief=3, gloss=0.4)), size, fold=-0.7
        )
