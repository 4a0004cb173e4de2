"""Nuts with a cupule, a leafy husk, a spiny case or a wing."""

from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.model import Model, merge_outlines, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import (
    build_body,
    build_ellipsoid,
    build_lines,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    place,
    stretch,
    warp,
)
from florula_content.drawings.fruits.seeds import build_seed
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, HexColor
from florula_content.drawings.traits import Traits

CUPULE_COLOR = "#97895a"
HUSK_GREEN = "#9ab35c"
HILUM_COLOR = "#d8c49a"


class Nut(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("fruiting_twig", "fruit", "seed")

    type: str = "nut"
    husk: Literal["none", "cupule", "leafy", "spiny", "wing"] = "none"
    color: HexColor = "#a9783f"
    kernel_color: HexColor | None = None
    husk_color: HexColor = HUSK_GREEN
    width_ratio: float = Field(default=0.8, gt=0, le=1.4)
    rib_count: int = Field(default=0, ge=0, le=12)
    is_wrinkled: bool = False
    husk_ratio: float = Field(default=0.35, gt=0, le=1.2)
    spine_length: float = Field(default=0.2, gt=0, le=0.6)
    spine_count: int = Field(default=200, ge=1, le=600)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("fruit_type", "nut") and traits.is_typically(
            "plant_group", "woody"
        )

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        if self.husk == "spiny":
            return self._build_spiny_case(plant, size)
        if self.husk == "wing":
            paint = BladePaint(self.husk_color)
            lobe = build_blade(BladeShape(0.28, 0.5, 0.6, 0.6), size, paint)
            wing = merge_outlines(
                place(lobe, direction=compute_directions(0, [-42, 42, 0]), scale=[0.5, 0.5, 1])
            )
            return stack_layers(wing) + stack_layers(
                place(self._build_kernel(size * 0.24, self.color), FRONT * size * 0.1)
            )
        nut = self._build_kernel(size, self.color)
        if self.husk == "cupule":
            return stack_layers(nut) + stack_layers(
                self._build_cupule(size), (0, size / 2, size * 0.2)
            )
        if self.husk == "leafy":
            shape = BladeShape(
                0.62,
                0.7,
                0.8,
                0.5,
                margin="toothed",
                tooth_count=7,
                tooth_depth=0.22,
                tooth_start=0.5,
                venation="fan",
                vein_angle=18,
            )
            bract = build_blade(shape, size * 1.1, BladePaint(self.husk_color))
            return stack_layers(
                place(bract, -UP * size * 0.1, compute_directions(0, [-24, 24]))
                + nut
                + place(
                    bract,
                    -UP * size * 0.1,
                    compute_directions(0, [-34, 34, 0]),
                    scale=[0.8, 0.8, 0.62],
                )
            )
        return nut

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        kernel = self._build_kernel(size, self.kernel_color or self.color)
        if self.is_wrinkled:
            random = plant.create_random("wrinkles")
            starts = (
                distribute_on_ellipsoid(60, size * self.width_ratio * 0.85, size * 0.75)[0]
                + UP * size * 0.42
            )
            furrows = trace_arcs(
                starts, random.normal(0, 35, 60), size * 0.16, random.normal(0, 70, 60), 5
            )
            seam = build_lines(stack_points(0, [0, size]), SEED_COLOR, size / 70)
            return stack_layers(kernel + build_lines(furrows, SEED_COLOR, size / 130, 0.55) + seam)
        if self.husk == "none":
            return build_seed(size)
        if self.rib_count == 3:
            shape = BladeShape(0.58, 0.3, 0.5, 1.0, base_width=0.4, venation="midrib_only")
            paint = BladePaint(self.kernel_color or self.color, relief=3, gloss=0.4)
            return warp(build_blade(shape, size, paint), size, fold=-0.7)
        if self.rib_count:
            return kernel
        hilum = stretch(build_disc(size * self.width_ratio * 0.28, HILUM_COLOR), y=0.4)
        return stack_layers(kernel + place(hilum, UP * size * 0.09))

    def _build_kernel(self, size: float, color: Color) -> Model:
        body = build_ellipsoid(
            size,
            size * self.width_ratio,
            deepen_color(color, -0.2),
            tip_color=color,
            taper=0.1,
            rib_count=self.rib_count,
            groove_depth=0.1 * bool(self.rib_count),
            gloss=0.4,
        )
        return body + build_lines(
            stack_points(0, [size * 0.98, size * 1.06]), deepen_color(color, 0.7), max(1, size / 30)
        )

    def _build_cupule(self, size: float) -> Model:
        radius, depth = self.width_ratio * 0.55, self.husk_ratio
        cup = build_body(
            [(-0.06, 0.03), (0, radius * 0.62), (depth * 0.5, radius * 0.96), (depth, radius)],
            size,
            CUPULE_COLOR,
        )
        rows, columns = np.divmod(np.arange(32), 8)
        across = np.sin((columns + rows % 2 * 0.5 - 3.75) * 0.36)
        positions = (
            stack_points(
                across * radius * np.array([0.97, 0.92, 0.78, 0.5])[rows],
                depth * (0.68 - rows * 0.25),
            )
            * size
        )
        return cup + place(
            build_lens(
                size * depth * 0.36, size * radius * 0.26, CUPULE_COLOR, HILUM_COLOR, ink=0.5
            ),
            positions,
        )

    def _build_spiny_case(self, plant: DrawingRecord, size: float) -> Model:
        width = size * max(self.width_ratio, 0.8)
        positions, normals = distribute_on_ellipsoid(self.spine_count, width, size)
        is_near = normals[:, 2] > -0.25
        directions = (normals + plant.create_random("spines").normal(0, 0.2, normals.shape))[
            is_near
        ]
        spine = build_lens(
            size * self.spine_length,
            size * 0.6 / self.spine_count**0.5,
            self.husk_color,
            deepen_color(self.husk_color, 0.5),
            widest_at=0.1,
        )
        cleft = build_lens(size * 0.62, width * 0.36, self.color, deepen_color(self.color, 0.4))
        case = build_ellipsoid(size, width, self.husk_color)
        return stack_layers(
            case
            + place(spine, positions[is_near] + UP * size / 2, directions)
            + place(cleft, (0, size * 0.38, size * 0.6))
        )
