"""Sporangia and spores, which stand in for the fruit and seed of spore plants."""

from typing import ClassVar

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    GOLDEN_ANGLE,
    ORIGIN,
    UP,
    compute_directions,
    place,
    stretch,
)
from florula_content.drawings.flowers.sori import SORUS_COLOR
from florula_content.drawings.fruits.seeds import build_seed_group
from florula_content.drawings.habits.fern import SPORANGIUM_COLOR
from florula_content.drawings.leaves.needle import get_needle
from florula_content.drawings.organs import DrawingRecord, Fruit
from florula_content.drawings.palette import LEAF_COLORS, PISTIL_COLOR, SEED_COLOR, STRAW_COLOR
from florula_content.drawings.traits import Traits

SPORE_COLOR = "#b8924c"


class Sporangium(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("sessile_fruit", "seed", "flower_detail")

    type: str = "sporangium"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "fern", "horsetail", "clubmoss")

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        if plant.traits.is_typically("plant_group", "horsetail"):
            sacs = place(
                build_ellipsoid(size * 0.5, size * 0.2, "#e3d9a0"),
                stack_points(np.array([-0.34, 0.34, -0.15, 0.15]) * size, size * 0.3),
            )
            shield = place(
                stretch(build_disc(np.full(6, size * 0.52), "#a5804c", "#cdb07a"), y=0.4),
                UP * size * 0.82,
            )
            return stack_layers(
                build_tube(stack_points(0, [0, size * 0.8]), size / 22, STRAW_COLOR) + sacs + shield
            )
        if plant.traits.is_typically("plant_group", "clubmoss") or plant.traits.is_typically(
            "sori", "separate_part"
        ):
            case = place(
                stretch(
                    build_ellipsoid(size * 0.3, size * 0.3, SPORANGIUM_COLOR, gloss=0.3), x=1.35
                ),
                UP * size * 0.08,
            )
            slit = build_lines(
                trace_arcs((-size * 0.19, size * 0.25, 0), 62, size * 0.4, 75),
                SEED_COLOR,
                size / 110,
            )
            if plant.traits.is_typically("plant_group", "fern"):
                return stack_layers(
                    build_tube(
                        stack_points(0, [-size * 0.1, size * 0.1]), size / 25, plant.stem_color
                    )
                    + case
                    + slit
                )
            shape = BladeShape(
                0.5, 0.25, 0.5, 1.4, margin=get_needle(plant).edge, venation="midrib_only"
            )
            return stack_layers(build_blade(shape, size, BladePaint("#a9b85e")) + case + slit)
        centre = UP * size * 0.68
        spokes = compute_directions(0, np.linspace(-165, 70, 17))
        annulus = place(
            build_lens(size * 0.09, size * 0.075, SORUS_COLOR, bluntness=1),
            centre + spokes * size * (0.22, 0.25, 0),
            spokes,
        )
        case = place(
            build_ellipsoid(size * 0.56, size * 0.5, "#dcc888", gloss=0.3), UP * size * 0.4
        )
        spores = place(
            build_disc(size * 0.03, SPORE_COLOR, ink=0.4),
            centre
            + compute_directions(0, np.arange(18) * GOLDEN_ANGLE)
            * np.sqrt(np.arange(18))[:, None]
            * size
            * 0.04,
        )
        return stack_layers(
            build_tube(trace_arcs(ORIGIN, 6, size * 0.43, -14), size / 50, "#c9c58a", rib_count=4)
            + case
            + spores
            + annulus
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        if plant.traits.is_typically("plant_group", "horsetail"):
            elaters = trace_arcs(
                ORIGIN, [30, 120, 210, 300], size * 0.75, [190, -170, 200, 160], 18
            )
            return stack_layers(
                build_tube(elaters, (1, 1, 1, size / 50), STRAW_COLOR)
                + build_disc(size * 0.14, LEAF_COLORS["green"], PISTIL_COLOR)
            )
        return build_seed_group(plant, size, SPORE_COLOR, 0.72)
