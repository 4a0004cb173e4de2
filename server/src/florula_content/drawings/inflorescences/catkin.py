"""Catkins, and the pollen cones of conifers."""

from typing import Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.colors import deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    build_lines,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    ORIGIN,
    UP,
    compute_directions,
    normalize,
    place,
    warp,
)
from florula_content.drawings.organs import DrawingRecord, Inflorescence
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

SILK_COLOR = "#d9dad0"


class Catkin(Inflorescence):
    """A pendent catkin hangs below the origin."""

    type: str = "catkin"
    length: float = Field(default=150, gt=0)
    width: float = Field(default=17, gt=0)
    catkin_count: int = Field(default=2, ge=1, le=8)
    texture: Literal["scaly", "beaded", "silky", "globose"] = "scaly"
    stalk_ratio: float = Field(default=0.06, ge=0, le=0.8)
    is_pendent: bool = True
    scale_color: HexColor = "#9a7a42"
    anther_color: HexColor | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "catkin")

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        random = plant.create_random("catkin", variant)
        length = self.length * scale
        catkin = self._build_catkin(plant, length, self.width * scale, random)
        offsets = np.arange(self.catkin_count) - (self.catkin_count - 1) / 2
        scales = 1 - 0.16 * (np.arange(self.catkin_count) % 2)
        if not self.is_pendent:
            return place(
                warp(catkin, length, sway=12),
                direction=compute_directions(0, offsets * 26),
                scale=scales,
            )
        ends = stack_points((offsets - 0.4) * self.width * scale * 1.35, -12 * scale, offsets * 9)
        stalks = build_tube(
            sample_bezier(ORIGIN, ends * (1, -0.4, 1), ends, count=5), 1.1 * scale, self.scale_color
        )
        return stalks + place(
            warp(catkin, length, sway=9),
            ends,
            compute_directions(0, 176 - offsets * 5),
            scale=scales,
        )

    def _build_catkin(
        self, plant: DrawingRecord, length: float, width: float, random: np.random.Generator
    ) -> Model:
        color = plant.flower_color if self.anther_color is None else parse_color(self.anther_color)
        axis = build_tube(
            stack_points(0, np.linspace(0, length * 0.95, 8)),
            max(0.8, width / 22),
            plant.stem_color,
        )
        if self.texture == "beaded":
            count = int(length / width * 1.1)
            centres = stack_points(
                alternate_signs(count) * width * 0.15, np.linspace(0.12, 1, count) * length, 3
            )
            bead = build_disc(np.tile([0.5, 0.28], 6) * width, color, deepen_color(color, 0.5))
            return axis + place(bead, centres, scale=random.uniform(0.7, 1.1, count))
        body_length = width if self.texture == "globose" else length * (1 - self.stalk_ratio)
        base = UP * (length - body_length)
        if self.texture == "scaly":
            body = build_tube(
                base + stack_points(0, np.linspace(0, body_length, 10)),
                np.array([0.2, 0.4, 0.42, 0.42, 0.4, 0.36, 0.15]) * width,
                color,
            )
            count = int(body_length / width * 7)
            heights = np.linspace(0, 0.95, count)
            sides = np.resize([-1, 0.3, 1, -0.3], count) * np.interp(
                heights, (0, 0.1, 0.8, 1), (0.5, 1, 1, 0.4)
            )
            bract = build_lens(
                width * 0.5, width * 0.42, color, self.scale_color, bluntness=0.6, ink=0.5
            )
            return (
                axis
                + body
                + place(
                    bract,
                    base + stack_points(sides * width * 0.26, heights * body_length, width * 0.5),
                    compute_directions(0, sides * 40),
                )
            )
        count = min(int(body_length * 2.2), 300)
        positions, normals = distribute_on_ellipsoid(
            count, width * 0.55, body_length - width * 0.3, (0, 160)
        )
        roots = positions + base + UP * body_length / 2
        tips = roots + normalize(
            normals + UP * 0.3 + random.normal(0, 0.12, normals.shape)
        ) * width * random.uniform(0.12, 0.3, (count, 1))
        body = place(
            build_ellipsoid(
                body_length * 0.9, width * 0.62, mix_colors(SILK_COLOR, self.scale_color, 0.4)
            ),
            base,
        )
        is_near = roots[:, 2] > -width * 0.1
        filaments = build_lines(
            np.stack([roots, tips], axis=1)[is_near], mix_colors(color, SILK_COLOR, 0.4), 1.2
        )
        anther = build_lens(
            max(width * 0.095, 4), max(width * 0.07, 3), color, bluntness=1, ink=0.45
        )
        return (
            axis
            + body
            + filaments
            + place(anther, tips[is_near], normals[is_near] * (1, 1, 0) + UP * 0.2)
        )
