"""Low woody plants with a rooting main stem and several leafy shoots."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, get_headings, trace_arcs
from florula_content.drawings.engine.curves import compute_tangents, interpolate_path, sample_spline
from florula_content.drawings.engine.model import Model, as_array
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.habits.roots import build_root_fibers
from florula_content.drawings.habits.stems import trace_stem
from florula_content.drawings.habits.woody import FLOWER_LAYER, WoodyHabit
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

# Start on the main stem, horizontal position of the tip, and share of the height.
DWARF_SHOOTS = (
    (0.45, 0, 1.0),
    (0.25, -150, 0.74),
    (0.62, 150, 0.8),
    (0.1, -205, 0.36),
    (0.85, 205, 0.4),
)
MAIN_STEM_KNOTS = ((-150, 30, 0), (-80, 4, 0), (0, 0, 0), (80, 14, 0), (150, 8, 0))
FLOWERING_SHOOT_COUNT = 3


class DwarfShrubHabit(WoodyHabit):
    type: str = "dwarf_shrub"
    height: float = Field(default=720, ge=200, le=900)
    shoot_count: int = Field(default=5, ge=1, le=len(DWARF_SHOOTS))
    leaf_start: float = Field(default=0.3, ge=0, le=0.95)
    twig_count: int = Field(default=0, ge=0, le=10)  # on each shoot
    is_prostrate: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "woody") and traits.is_typically(
            "growth_form", "dwarf_shrub"
        )

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_prostrate = traits.has_any("growth_form", "creeping")
        is_narrow = traits.is_typically("leaf_shape", "needle", "scale")
        defaults = super().derive_defaults(traits) | {
            "is_prostrate": is_prostrate,
            "height": 470 if is_prostrate else 720,
            "leaf_size": 36
            if is_narrow
            else traits.look_up_mean("leaf_length", {"under_2_cm": 66, "2_to_5_cm": 100}, 110),
            "fruit_count": 0,
        }
        return defaults | {
            "leaf_spacing": 0.55 if is_narrow or defaults["leaves_per_node"] == 1 else 0.85
        }

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        stem = sample_spline(
            as_array(MAIN_STEM_KNOTS) * (1 if self.is_prostrate else 0.25, 1, 1), 16
        )
        model = self.build_wood(plant, stem, 7) + build_root_fibers(stem[3:12], 70, 50, random)
        is_terminal = self.flower_position == "terminal" or plant.inflorescence.type == "axillary"
        shoots = []
        for index, (fraction, x, share) in enumerate(DWARF_SHOOTS[: self.shoot_count]):
            is_flowering = index < FLOWERING_SHOOT_COUNT and not (self.fruit_count and index == 1)
            scale = self.flower_scale * (0.85 if index else 1)
            headroom = plant.inflorescence.length * scale * is_terminal * is_flowering
            top = (
                x * 0.86,
                max(self.height * share - headroom, self.height * share * 0.35),
                -12 * index,
            )
            path = trace_stem(interpolate_path(stem, fraction), top, (x / 160, 1, 0), random)
            shoots.append((path, self.compute_node_fractions(path, self.leaf_start)))
            model += self.build_wood(plant, path, 3.8 if self.leaf_size > 40 else 2.6)
            forks = np.linspace(0.3, 0.85, self.twig_count)
            sides = alternate_signs(self.twig_count) * (-1) ** index
            twigs = trace_arcs(
                interpolate_path(path, forks),
                get_headings(path, forks) + sides * 42,
                55 + 90 / max(self.twig_count, 1),
                -sides * 25,
                5,
            )
            shoots += [(twig, self.compute_node_fractions(twig, 0.25)) for twig in twigs]
            model += build_tube(twigs, 1.6, self.twig_color)
            if is_flowering and is_terminal:
                model += place(
                    plant.inflorescence.build(plant, scale, index),
                    path[-1] + FLOWER_LAYER * 0.4,
                    compute_tangents(path)[-1] + UP,
                )
            elif is_flowering:
                model += self.build_lateral_flowers(
                    plant, path, np.linspace(0.92, 0.58, self.cluster_count)
                )
            elif self.fruit_count and index in (1, 4):
                model += self.build_fruits(plant, path[-2], -1) + self.build_fruits(
                    plant, interpolate_path(path, 0.62), 1
                )
        return model + self.build_foliage(plant, shoots)
