"""Flat fruits with a wing around the seed: mericarps, silicles and the valves of a dock."""

from dataclasses import replace

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape, compute_rows
from florula_content.drawings.engine.colors import deepen_color, parse_color
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, compute_directions, place, stretch
from florula_content.drawings.engine.venation import trace_vein_network
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import SEED_COLOR, HexColor

MIN_SIZE_FOR_VEIN_NETWORK = 100


class WingedDisc(Fruit):
    """`body_ratio` is the share of the width inside the wing. Paired discs sit side by side."""

    type: str = "winged_disc"
    color: HexColor = "#b5b06a"
    wing_color: HexColor = "#d9d3a0"
    seed_color: HexColor = SEED_COLOR
    width_ratio: float = Field(default=0.78, gt=0, le=1.5)
    widest_at: float = Field(default=0.5, gt=0, lt=1)
    apex_exponent: float = Field(default=0.5, gt=0, le=2)
    notch: float = Field(default=0.05, ge=0, le=0.4)
    body_ratio: float = Field(default=0.72, ge=0, le=1)
    duct_count: int = Field(default=0, ge=0, le=8)
    duct_length: float = Field(default=0.5, gt=0, le=0.8)
    visible_seed_count: int = Field(default=0, ge=0, le=8)
    tooth_depth: float = Field(default=0.0, ge=0, le=0.3)
    tubercle_ratio: float = Field(default=0.0, ge=0, le=0.8)
    tubercle_color: HexColor = "#d9a06a"
    style_ratio: float = Field(default=0.08, ge=0, le=1)
    is_paired: bool = False
    is_three_sided: bool = False

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        disc = self._build_disc(size)
        if size < MIN_SIZE_FOR_STAMENS and not self.is_paired:
            return disc
        if self.is_paired:
            disc = place(disc, UP * size * 0.3, compute_directions([0, 180], 84), scale=0.8)
        if self.is_three_sided:
            rear_valves = stretch(disc, x=0.45)
            disc = place(rear_valves, direction=compute_directions([0, 180], 24)) + disc
        if self.style_ratio:
            start = 0.0 if self.is_paired else 1 - self.notch
            disc += build_tube(
                stack_points(0, np.array([start, start + self.style_ratio]) * size),
                (size / 45, size / 90),
                plant.stem_color,
            )
        return stack_layers(disc)

    def _build_disc(self, size: float) -> Model:
        if size < MIN_SIZE_FOR_STAMENS:
            return build_lens(
                size,
                size * self.width_ratio,
                self.color,
                self.wing_color,
                widest_at=self.widest_at,
                bluntness=1,
            )
        shape = BladeShape(
            self.width_ratio,
            self.widest_at,
            0.5,
            self.apex_exponent,
            notch=self.notch,
            base_lobe=0.3 * self.is_three_sided,
            margin="spiny" if self.tooth_depth else "entire",
            tooth_count=7,
            tooth_depth=self.tooth_depth,
            venation="none",
        )
        paint = BladePaint(self.wing_color, base_color=self.color, relief=0.3)
        model = build_blade(shape, size, paint)
        if self.is_three_sided:
            model += self._build_valve_veins(shape, size)
        if self.body_ratio:
            length = size * (0.5 + self.body_ratio / 2 - self.notch) * 0.97
            model += place(
                build_lens(
                    length,
                    size * self.width_ratio * self.body_ratio,
                    self.color,
                    widest_at=0.5,
                    bluntness=1,
                    ink=0.4,
                ),
                UP * size * 0.04,
            )
        if self.duct_count:
            offsets = (
                np.linspace(-1, 1, self.duct_count) * self.width_ratio * self.body_ratio * 0.36
            )
            top = 0.86 - self.notch
            ducts = sample_bezier(
                stack_points(offsets * 0.3, top),
                stack_points(offsets * 1.3, top - self.duct_length / 2),
                stack_points(offsets, top - self.duct_length),
                count=7,
            )
            model += build_tube(
                ducts * size, np.array([0.4, 0.8, 1.2, 0.7]) * size / 60, self.seed_color, ink=0.2
            )
        if self.visible_seed_count:
            count = self.visible_seed_count
            positions = (
                stack_points(
                    alternate_signs(count) * self.width_ratio * 0.16 * (count > 1),
                    np.linspace(0.3, 0.7, count) if count > 1 else [0.45],
                )
                * size
            )
            model += place(build_disc(size * 0.2 / count**0.5, self.seed_color, ink=0.3), positions)
        if self.tubercle_ratio:
            length = size * self.tubercle_ratio
            model += place(
                build_ellipsoid(length, length * 0.55, self.tubercle_color, taper=0.25),
                UP * size * 0.04,
            )
        return stack_layers(model)

    def _build_valve_veins(self, shape: BladeShape, size: float) -> Model:
        color = deepen_color(parse_color(self.wing_color) * 0.75, 0.6)
        midrib = build_lines(stack_points(0, [0, size * 0.95]), color, 1 + size / 300, 0.7)
        if size < MIN_SIZE_FOR_VEIN_NETWORK:
            return midrib
        rows = compute_rows(replace(shape, margin="entire"), size)
        margin = (
            rows.origins + rows.spans * (1 - 1.45 * self.tooth_depth / self.width_ratio)
        ) * size
        network = trace_vein_network(margin, size * self.width_ratio)
        return midrib + build_lines(network, color, opacity=0.55)

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        if self.is_three_sided:
            return build_ellipsoid(
                size,
                size * 0.62,
                self.seed_color,
                taper=0.25,
                rib_count=3,
                groove_depth=0.4,
                gloss=0.6,
            )
        if self.duct_count > 1:
            half = build_ellipsoid(size, size * 0.13, self.color, rib_count=6)
            return place(half, UP * size, compute_directions([0, 180], 170)) + build_tube(
                stack_points(0, np.array([-0.2, 1]) * size), size / 110, plant.stem_color
            )
        return build_seed_group(plant, size, self.seed_color, 0.85)
