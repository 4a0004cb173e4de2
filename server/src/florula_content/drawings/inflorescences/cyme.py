"""Repeatedly forked branches that each end in a flower."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.transforms import ORIGIN, compute_directions, place
from florula_content.drawings.inflorescences.stalked import (
    MIN_FRUIT_MATURITY,
    Skeleton,
    StalkedInflorescence,
    sample_maturities,
)
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

SEGMENT_DECAY = 0.68


class Cyme(StalkedInflorescence):
    typical_length: ClassVar[float] = 240
    count_factor: ClassVar[float] = 0.8

    type: str = "cyme"
    fork_angle: float = Field(default=24, ge=5, le=70)
    fruit_count: int = Field(default=0, ge=0, le=20)  # the oldest flowers are in fruit

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("inflorescence", "cyme")

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        level_count = max(1, int(np.ceil(np.log2(max(count, 2)))))
        segment = length / sum(SEGMENT_DECAY**level for level in range(level_count)) * 1.08
        nodes, headings, counts = ORIGIN[None], np.zeros(1), np.array([count])
        axes, starts, ends = [], [], []
        for level in range(level_count):
            sides = np.tile([-1, 1], len(nodes))
            counts = (counts.repeat(2) + (sides * random.choice([-1, 1]) > 0)) // 2
            headings = headings.repeat(2) * 0.7 + sides * self.fork_angle * random.uniform(
                0.6, 1.2, len(sides)
            )
            bases = nodes.repeat(2, axis=0)
            steps = compute_directions(random.uniform(-35, 35, len(sides)), headings)
            tips = bases + steps * segment * SEGMENT_DECAY**level * random.uniform(
                0.55, 1.3, (len(sides), 1)
            )
            starts.append(bases[counts == 1])
            ends.append(tips[counts == 1])
            is_fork = counts > 1
            middles = bases + (tips - bases) * (0.68, 0.45, 0.5)
            axes.append(sample_bezier(bases[is_fork], middles[is_fork], tips[is_fork], count=5))
            nodes, headings, counts = tips[is_fork], headings[is_fork], counts[is_fork]
        forks = np.concatenate([ORIGIN[None], axes[0][:, -1]]).repeat(2, axis=0)
        bract = build_blade(BladeShape(0.2), length * 0.13, BladePaint(plant.stem_color))
        step = 1 if plant.traits.has_any("leaf_arrangement", "opposite", "whorled") else 3
        directions = compute_directions(np.arange(len(forks)) * 180, 62)
        bracts = place(bract, forks[::step], directions[::step])
        maturities = sample_maturities(count, random)
        maturities[: min(self.fruit_count, count - 1)] = MIN_FRUIT_MATURITY
        return Skeleton(
            axes,
            np.concatenate(starts),
            np.concatenate(ends),
            maturities,
            bracts,
        )
