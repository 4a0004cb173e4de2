"""Flowers or heads crowded on a ruff of leaves or coloured bracts."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model, as_array
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    normalize,
    place,
    place_whorl,
    tilt,
    warp,
)
from florula_content.drawings.flowers.floral_parts import anchor_whorl
from florula_content.drawings.inflorescences.stalked import (
    OPEN_MATURITY,
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.palette import HexColor


class BractedCluster(StalkedInflorescence):
    """Without `bract_color`, the ruff consists of stem leaves. Lengths are layout units."""

    typical_length: ClassVar[float] = 50

    type: str = "bracted_cluster"
    length: float = Field(default=50, gt=0)
    packing: float = Field(default=0.36, gt=0, le=2)
    view_tilt: float = Field(default=25, ge=0, le=85)
    divergence: float = Field(default=0.6, ge=0, le=3)
    bract_count: int = Field(default=7, ge=0, le=24)
    bract_length: float = Field(default=100, gt=0)
    bract_width: float = Field(default=0.28, gt=0, le=1.2)
    bract_inclination: float = Field(default=70, ge=5, le=130)
    bract_variation: float = Field(default=0.15, ge=0, le=0.5)
    bract_color: HexColor | None = None
    bract_tip_color: HexColor | None = None
    leaf_tint: HexColor | None = None

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        count = max(count, round(self.flower_count * 0.7))
        distances = np.sqrt((np.arange(count) + 0.2) / count)[:, None]
        spokes = compute_directions(np.arange(count) * GOLDEN_ANGLE, 90) * distances
        radius = flower_size * self.packing * count**0.5
        ends = spokes * radius + UP * (radius * 0.55 * (1 - distances**2) + flower_size * 0.15)
        sine, cosine = np.sin(np.radians(self.view_tilt)), np.cos(np.radians(self.view_tilt))
        rotation = as_array([(1, 0, 0), (0, cosine, sine), (0, -sine, cosine)])
        scale = length / self.length
        bract_length = self.bract_length * max(scale, scale**0.5)
        # A ruff that faces the viewer lies in front of its stalk.
        hub = UP * length + FRONT * bract_length * 0.15 * sine
        ruff = tilt(self._build_ruff(plant, bract_length, random), self.view_tilt)
        return Skeleton(
            [build_straight_axis(length)],
            np.tile(hub, (count, 1)),
            hub + ends @ rotation,
            np.full(count, OPEN_MATURITY),
            place(ruff, hub),
            normalize(UP + spokes * self.divergence) @ rotation,
        )

    def _build_ruff(
        self, plant: DrawingRecord, length: float, random: np.random.Generator
    ) -> Model:
        if not self.bract_count:
            return []
        if self.bract_color:
            paint = BladePaint(
                self.bract_color,
                tip_color=self.bract_tip_color,
                vein_color=plant.stem_color,
                vein_opacity=0.3,
            )
            bract = build_blade(
                BladeShape(self.bract_width, 0.45, base_width=0.4, venation="parallel"),
                length,
                paint,
            )
        else:
            changes: Defaults = {"petiole_ratio": 0.0} | (
                {"color": self.leaf_tint} if self.leaf_tint else {}
            )
            bract = plant.leaf.model_copy(update=changes).build(plant, length)
        scales = 1 - self.bract_variation * random.uniform(0, 2, self.bract_count)
        whorl = place_whorl(
            warp(bract, length, bend=14),
            self.bract_count,
            self.bract_inclination,
            scale=scales,
            phase=20,
        )
        return anchor_whorl(whorl, -length * 0.1, length * 0.05)
