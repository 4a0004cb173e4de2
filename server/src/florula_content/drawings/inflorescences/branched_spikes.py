"""Many small flowers along an axis and its side branches: plumes, dock panicles and tassels."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.curves import interpolate_path, measure_path
from florula_content.drawings.engine.model import Array, Model, as_array, stack_points
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    UP,
    compute_directions,
    normalize,
    place,
)
from florula_content.drawings.habits.foliage import build_leaves_along
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.stems import build_ochreae
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits


class BranchedSpikes(StalkedInflorescence):
    """Lengths are layout units at scale 1. Branch angles are degrees from the axis."""

    type: str = "branched_spikes"
    length: float = Field(default=320, gt=0)
    flower_count: int = Field(default=200, ge=1, le=400)
    flower_size: float = Field(default=13, gt=0)
    node_count: int = Field(default=8, ge=0, le=24)
    branches_per_node: int = Field(default=1, ge=1, le=4)
    node_range: tuple[float, float] = (0.0, 0.7)
    branch_length: float = Field(default=130, gt=0)
    top_branch_scale: float = Field(default=0.35, gt=0, le=2)
    branch_angle: float = Field(default=35, ge=0, le=170)
    branch_turn: float = Field(default=-10, ge=-90, le=160)
    bare_share: float = Field(default=0.2, ge=0, le=0.95)  # flowerless base of each branch
    terminal_share: float = Field(default=0.3, ge=0, le=1)  # flowering top of the axis
    thickness: float = Field(default=7, ge=0, le=80)  # radius of a spike
    cluster_spacing: float = Field(default=0, ge=0, le=120)
    tip_thickness: float = Field(default=1, gt=0, le=1)  # of the top, per thickness
    has_basal_fruits: bool = False
    is_secund: bool = False
    fruit_share: float = Field(default=0, ge=0, le=1)
    leaf_size: float = Field(default=0, ge=0, le=300)
    top_leaf_scale: float = Field(default=0.4, gt=0, le=1.5)
    leaf_inclination: float = Field(default=62, ge=5, le=120)

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {}

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        scale = length / self.length
        count = max(count, round(self.flower_count * min(scale, 1) ** 1.3))
        node_count = round(self.node_count * min(scale, 1) ** 0.6)
        fractions = np.linspace(*self.node_range, node_count)
        branches = self._trace_branches(fractions, length, random)
        axis = build_straight_axis(length)
        spikes = [interpolate_path(path, np.linspace(self.bare_share, 1, 8)) for path in branches]
        if self.terminal_share:
            spikes.append(interpolate_path(axis[0], np.linspace(1 - self.terminal_share, 1, 8)))
        lengths = np.array([measure_path(spike)[-1] for spike in spikes])
        counts = np.maximum(1, np.round(count * lengths / lengths.sum())).astype(int)
        starts = np.concatenate(
            [
                interpolate_path(spike, self._space_flowers(spike_count, spike_length / scale))
                for spike, spike_count, spike_length in zip(spikes, counts, lengths, strict=True)
            ]
        )
        total = len(starts)
        offsets = compute_directions(
            np.arange(total) * GOLDEN_ANGLE, random.uniform(35, 125, total)
        )
        if self.is_secund:
            offsets = normalize(offsets * (1, 0.3, 1) + UP)
        heights = starts[:, 1] / length
        offsets *= 1 - (1 - self.tip_thickness) * heights[:, None] ** 2
        ends = starts + offsets * (
            self.thickness * scale**0.5 * random.uniform(0.55, 1.1, (total, 1)) + 0.5
        )
        ranks = heights if self.has_basal_fruits else random.random(total)
        maturities = np.where(ranks < self.fruit_share, 1.0, 0.5)
        axes = [axis, branches] if node_count else [axis]
        return Skeleton(
            axes,
            starts,
            ends,
            maturities,
            self._build_leaves(plant, axis[0], fractions, scale, random),
        )

    def _trace_branches(
        self, fractions: Array, length: float, random: np.random.Generator
    ) -> Array:
        heights = fractions.repeat(self.branches_per_node) * length
        count = len(heights)
        taper = np.linspace(1, self.top_branch_scale, len(fractions)).repeat(self.branches_per_node)
        lengths = (
            self.branch_length * length / self.length * taper * random.uniform(0.85, 1.1, count)
        )
        signs = alternate_signs(count)
        angles = self.branch_angle + random.normal(0, 3 * self.branches_per_node, count)
        paths = trace_arcs(
            stack_points(0, heights), signs * angles, lengths, signs * self.branch_turn, 8
        )
        paths[..., 2] = np.abs(paths[..., 0]) * random.uniform(0, 0.6, (count, 1))
        return paths

    def _space_flowers(self, count: int, spike_length: float) -> Array:
        fractions = (np.arange(count) + 1.0) / count
        if not self.cluster_spacing:
            return fractions
        cluster_count = max(1, round(spike_length / self.cluster_spacing))
        return as_array(np.ceil(fractions * cluster_count) / cluster_count)

    def _build_leaves(
        self,
        plant: DrawingRecord,
        axis: Array,
        fractions: Array,
        scale: float,
        random: np.random.Generator,
    ) -> Model:
        if not self.leaf_size:
            return []
        sizes = self.leaf_size * scale**0.7 * np.linspace(1, self.top_leaf_scale, len(fractions))
        per_whorl = plant.habit.leaves_per_whorl if isinstance(plant.habit, HerbHabit) else 4
        leaves = build_leaves_along(
            plant,
            axis,
            fractions,
            sizes,
            random,
            inclination=self.leaf_inclination,
            leaves_per_whorl=per_whorl,
            first_azimuth=0,
        )
        return place(leaves, -FRONT * self.leaf_size * 0.3) + build_ochreae(
            plant, axis, fractions, plant.stem.radius * 0.6
        )
