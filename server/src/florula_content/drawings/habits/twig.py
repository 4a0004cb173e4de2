"""Trees and shrubs, shown as a leafy twig beside a silhouette."""

from typing import ClassVar

import numpy as np
from numpy.typing import ArrayLike
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.curves import interpolate_path, resample_path
from florula_content.drawings.engine.model import Array, Model, as_array, stack_points
from florula_content.drawings.engine.transforms import UP, place
from florula_content.drawings.habits.silhouette import Crown, build_silhouette
from florula_content.drawings.habits.stems import trace_stem
from florula_content.drawings.habits.woody import FLOWER_LAYER, WoodyHabit
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.palette import LEAF_COLORS
from florula_content.drawings.traits import Traits

PLATE_HEIGHT = 830
SILHOUETTE_POSITION = (150, -25, 60)
SILHOUETTE_HEIGHT = 165
BARK_COLORS = {"white": "#f1eee4", "smooth": "#98958a"}
MAX_LEAF_SIZE_FOR_BRANCHES = 195
# Fraction of the main twig, heading and length of each side branch.
SIDE_BRANCHES = ((0.3, -44, 290), (0.47, 42, 250), (0.7, -38, 170))


class TwigHabit(WoodyHabit):
    insets: ClassVar[tuple[str, ...]] = ("flower", "leaf")

    type: str = "twig"
    crown: Crown = "round"
    zigzag: float = Field(default=4, ge=0, le=20)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "woody") and traits.is_typically(
            "growth_form", "tree", "shrub"
        )

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return super().derive_defaults(traits) | {
            "fruit_position": 0.55
            if traits.is_typically("flowering_stage", "before_leaves")
            else 0.33,
            "crown": "round" if traits.is_typically("growth_form", "tree") else "bush",
        }

    @override
    def build(self, plant: DrawingRecord) -> Model:
        is_terminal = self.flower_position == "terminal" or plant.inflorescence.type == "axillary"
        is_bare = self.flower_position == "bare_twig" and not is_terminal
        headroom = (
            plant.inflorescence.length * self.flower_scale + 20
            if is_terminal
            else self.leaf_size * 0.8
        )
        path = self.trace_twig(
            plant, (-45, 20, 0), (70 if is_bare else 10, PLATE_HEIGHT - headroom, 0)
        )
        branches = self._trace_branches(plant, path, is_bare=is_bare)
        first_node = 0.55 if branches and not is_bare else 0.38 if is_bare else 0.3
        shoots = [
            (path, self.compute_node_fractions(path, first_node, 0.9 if is_terminal else 0.99))
        ]
        shoots += [(branch, self.compute_node_fractions(branch, 0.35, 1)) for branch in branches]
        model = self.build_wood(plant, path, 6.5) + self.build_foliage(
            plant, shoots, has_end_leaf=not is_terminal
        )
        for branch in branches:
            model += self.build_wood(plant, branch, 4)
        if is_terminal:
            model += place(
                plant.inflorescence.build(plant, self.flower_scale), path[-1] + FLOWER_LAYER * 0.5
            )
        elif is_bare:
            model += self.build_bare_twig(
                plant, self.trace_twig(plant, path[2], (-170, PLATE_HEIGHT - 90, 30), (-0.9, 1, 0))
            )
        else:
            model += self.build_lateral_flowers(
                plant, path, np.linspace(0.93, 0.58, self.cluster_count)
            )
        if self.fruit_count:
            model += self.build_fruits(
                plant, interpolate_path(path, self.fruit_position), 1 if is_bare else -1
            )
        bark_color = plant.traits.look_up("bark", BARK_COLORS, "#7d6a55")
        leaf_color = plant.leaf.color if isinstance(plant.leaf, BladeLeaf) else LEAF_COLORS["green"]
        silhouette = build_silhouette(
            self.crown, SILHOUETTE_HEIGHT, leaf_color, bark_color, plant.create_random("crown")
        )
        return model + place(
            silhouette, as_array(SILHOUETTE_POSITION) - UP * max(0, self.leaf_size - 250) * 0.6
        )

    def trace_twig(
        self,
        plant: DrawingRecord,
        start: ArrayLike,
        end: ArrayLike,
        direction: ArrayLike = (0.2, 1, 0),
    ) -> Array:
        path = resample_path(trace_stem(start, end, direction, plant.create_random("twig")), 21)
        return path + stack_points(np.sin(np.arange(len(path)) * np.pi / 3) * self.zigzag, 0)

    def build_bare_twig(self, plant: DrawingRecord, path: Array) -> Model:
        """Build a leafless twig in flower."""
        fractions = np.linspace(0.97, 0.42, self.cluster_count)
        thorns = interpolate_path(path, [0.3, 0.5, 0.7, 0.85])
        return (
            self.build_wood(plant, path, 4.6)
            + self.build_buds(plant, path, np.array([0.2, 0.33]), 8)
            + self.build_thorns(thorns, alternate_signs(len(thorns)))
            + self.build_lateral_flowers(plant, path, fractions)
        )

    def _trace_branches(self, plant: DrawingRecord, path: Array, *, is_bare: bool) -> list[Array]:
        if self.leaf_size > MAX_LEAF_SIZE_FOR_BRANCHES:
            return []
        reach = min(1, (310 - self.leaf_size) / 210)
        rows = SIDE_BRANCHES[1:2] if is_bare else SIDE_BRANCHES[: 3 if self.leaf_size < 100 else 2]
        turn = plant.create_random("branches").uniform(0.3, 0.5)
        fractions, headings, lengths = as_array(rows).T
        return list(
            trace_arcs(
                interpolate_path(path, fractions), headings, lengths * reach, -headings * turn
            )
        )
