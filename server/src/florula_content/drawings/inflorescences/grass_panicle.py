"""Open, contracted and clustered panicles of grasses."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import (
    alternate_signs,
    compute_headings,
    get_headings,
    trace_arcs,
)
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import interpolate_path
from florula_content.drawings.engine.model import Array, Model
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, place
from florula_content.drawings.flowers.spikelet import get_spikelet
from florula_content.drawings.organs import Defaults, DrawingRecord, Inflorescence
from florula_content.drawings.traits import Traits

SPIKELET_SIZES = {"under_4_mm": 10, "4_to_10_mm": 20, "over_10_mm": 42}
SPIKELETS_PER_BRANCH = {"under_4_mm": 9, "4_to_10_mm": 5, "over_10_mm": 2}


class GrassPanicle(Inflorescence):
    """`branches_per_node` and `spikelets_per_branch` apply to the lowest node."""

    type: str = "grass_panicle"
    length: float = Field(default=330, gt=0)
    spikelet_size: float = Field(default=20, gt=0)
    node_count: int = Field(default=7, ge=1, le=24)
    branches_per_node: int = Field(default=3, ge=1, le=7)
    spikelets_per_branch: int = Field(default=5, ge=1, le=30)
    branch_ratio: float = Field(default=0.42, gt=0, le=1.2)  # of `length`
    branch_angle: float = Field(default=55, ge=0, le=120)
    branch_droop: float = Field(default=12, ge=-40, le=160)
    bare_share: float = Field(default=0.45, ge=0, le=0.95)  # of a branch, below its spikelets
    pedicel_ratio: float = Field(default=0.6, ge=0, le=4)  # of the spikelet size
    nod: float = Field(default=8, ge=0, le=160)
    is_secund: bool = False
    is_wavy: bool = False
    has_pendent_spikelets: bool = False

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically(
            "grass_inflorescence", "open_panicle", "narrow_panicle", "clustered"
        )

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults: Defaults = {
            "spikelet_size": traits.look_up_mean("spikelet_length", SPIKELET_SIZES, 20),
            "spikelets_per_branch": traits.look_up("spikelet_length", SPIKELETS_PER_BRANCH, 5),
        }
        if traits.is_typically("grass_inflorescence", "narrow_panicle"):
            defaults |= {
                "length": 260,
                "branch_angle": 22,
                "branch_ratio": 0.3,
                "branch_droop": 0,
                "bare_share": 0.25,
                "pedicel_ratio": 0.25,
            }
        if traits.is_typically("grass_inflorescence", "clustered"):
            defaults |= {
                "length": 280,
                "branch_angle": 30,
                "branch_ratio": 0.3,
                "branches_per_node": 2,
                "spikelets_per_branch": 18,
                "bare_share": 0.3,
                "pedicel_ratio": 0.15,
            }
        return defaults

    @override
    def build(self, plant: DrawingRecord, scale: float, variant: int = 0) -> Model:
        random = plant.create_random("panicle", variant)
        length, size = (
            self.length * scale,
            self.spikelet_size * (scale if scale > 1 else scale**0.3),
        )
        axis = trace_arcs(ORIGIN, 0, length * 0.93, self.nod * (-1 if variant % 2 else 1), 14)[0]
        branches, vigor = self._trace_branches(axis, scale, -1 if variant % 2 else 1, random)
        if self.is_wavy:
            branches[:, 1:-1, 1] += alternate_signs(branches.shape[1] - 2) * 3 * scale
        counts = np.maximum(1, np.round(self.spikelets_per_branch * vigor * min(scale, 1))).astype(
            int
        )
        branch_indices = np.arange(len(branches)).repeat(counts)
        ranks = np.concatenate([np.arange(count) for count in counts])
        along = (1 - (1 - self.bare_share) * ranks / counts[branch_indices]) * (
            branches.shape[1] - 1
        )
        segments = np.minimum(along.astype(int), branches.shape[1] - 2)
        steps = branches[branch_indices, segments + 1] - branches[branch_indices, segments]
        starts = branches[branch_indices, segments] + steps * (along - segments)[:, None]
        headings = compute_headings(steps)
        headings += (1 - 2 * (ranks % 2)) * (ranks > 0) * random.uniform(12, 42, len(ranks))
        pendent_turns = np.sign(headings) * 172 - headings + random.normal(0, 12, len(ranks))
        pedicels = trace_arcs(
            starts,
            headings,
            size * self.pedicel_ratio * random.uniform(0.5, 1.3, len(ranks)) + 0.5,
            pendent_turns * self.has_pendent_spikelets,
            6 if self.has_pendent_spikelets else 2,
        )
        color = deepen_color(
            mix_colors(plant.stem_color, get_spikelet(plant).get_tip_color(plant), 0.4), 0.45
        )
        return (
            build_tube(axis, (plant.stem.radius * 0.42 * max(scale, 1), 0.5), plant.stem_color)
            + build_lines(branches, color, max(1, scale * 0.8), 0.9)
            + build_lines(pedicels, color, opacity=0.75)
            + place(
                plant.flower.build(plant, size),
                pedicels[:, -1] + FRONT * random.uniform(2, 12, (len(ranks), 1)),
                pedicels[:, -1] - pedicels[:, -2],
                scale=random.uniform(0.88, 1.08, len(ranks)),
            )
        )

    def _trace_branches(
        self, axis: Array, scale: float, lean: int, random: np.random.Generator
    ) -> tuple[Array, Array]:
        """Return the branch paths, and each branch's share of the longest one."""
        levels = np.linspace(0, 1, self.node_count, endpoint=False)
        counts = np.maximum(1, np.round(self.branches_per_node * (1 - 0.5 * levels))).astype(int)
        level = levels.repeat(counts)
        ranks = np.concatenate([np.arange(count) for count in counts])
        sides = alternate_signs(len(level))
        if self.is_secund:
            sides = lean * np.where(np.arange(len(level)) % 4 == 3, -0.3, 1.0)
        vigor = (1 - 0.8 * level) * (1 - 0.13 * ranks) * random.uniform(0.85, 1.05, len(level))
        fractions = 1 - (1 - level) ** 1.25
        divergences = sides * self.branch_angle * (1 - 0.3 * level) * (1 - 0.26 * (ranks // 2))
        headings = get_headings(axis, fractions) + divergences * random.uniform(
            0.8, 1.15, len(level)
        )
        branches = trace_arcs(
            interpolate_path(axis, fractions),
            headings,
            vigor * self.branch_ratio * self.length * scale,
            sides * self.branch_droop,
            7,
        )
        terminal_branch = np.linspace(axis[-2], axis[-1], 7)
        return np.concatenate([branches, terminal_branch[None]]), np.append(vigor, 0.1)
