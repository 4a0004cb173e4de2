"""Clubmosses: forking shoots that are densely clothed in small leaves."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.curves import interpolate_path, sample_spline
from florula_content.drawings.engine.model import Model, as_array, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.transforms import FRONT, place
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.habits.creeping import RUNNER_KNOTS
from florula_content.drawings.habits.fern import SPORANGIUM_COLOR
from florula_content.drawings.habits.roots import build_root_fibers
from florula_content.drawings.leaves.needle import get_needle
from florula_content.drawings.organs import DrawingRecord, Habit
from florula_content.drawings.traits import Traits

CLUBMOSS_HEIGHTS = (0.72, 1.0, 0.62, 0.88, 0.5)


class ClubmossHabit(Habit):
    insets: ClassVar[tuple[str, ...]] = ("sessile_fruit", "needle")

    type: str = "clubmoss"
    shoot_count: int = Field(default=4, ge=1, le=len(CLUBMOSS_HEIGHTS))
    fork_count: int = Field(default=1, ge=0, le=2)
    height: float = Field(default=560, ge=200, le=800)
    cone_length: float = Field(default=110, ge=0, le=300)
    fertile_zone: float = Field(default=0, ge=0, le=1)  # a loose, leafy spike, per shoot length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "clubmoss")

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("clubmoss")
        is_creeping = plant.traits.is_typically("growth_form", "creeping")
        runner = sample_spline(
            as_array(RUNNER_KNOTS) * ((1, 0.6, 1) if is_creeping else (0.12, 0.1, 1)), 10
        )
        starts = interpolate_path(runner, np.linspace(0.15, 0.82, self.shoot_count))
        shares = (
            as_array(CLUBMOSS_HEIGHTS[: self.shoot_count])
            if is_creeping
            else random.uniform(0.92, 1, self.shoot_count)
        )
        lengths = shares * self.height / (self.fork_count + 1)
        headings = np.linspace(-1, 1, self.shoot_count) * (8 if is_creeping else 38)
        paths = trace_arcs(starts, headings, lengths, -headings * 0.9)
        shoots = list(paths)
        for level in range(self.fork_count):
            sides = alternate_signs(2 * len(paths))
            lengths = lengths.repeat(2) * random.uniform(0.8, 1.1, len(sides))
            paths = trace_arcs(
                paths[:, -1].repeat(2, axis=0) + FRONT * sides[:, None] * 8,
                sides * 17 / (level + 1),
                lengths,
                -sides * 17 / (level + 1),
            )
            shoots += list(paths)
        model = get_needle(plant).build_shoots(plant, [*shoots, runner] if is_creeping else shoots)
        model += build_root_fibers(runner[1:9], 80, 40, random)
        if self.fertile_zone:
            spikes = trace_arcs(paths[1::2, -1], 0, self.height * self.fertile_zone, 3)
            model += (
                get_needle(plant)
                .model_copy(update={"color": "#bfc25c", "spacing": 11})
                .build_shoots(plant, list(spikes), 1.35)
            )
            model += place(
                build_disc(6, SPORANGIUM_COLOR, MEMBRANE_COLOR),
                spikes[:, :8].reshape(-1, 3)
                + stack_points(alternate_signs(8 * len(spikes)) * 8, 0, 30),
            )
        if self.cone_length:
            model += place(
                plant.flower.build(plant, self.cone_length),
                paths[:: self.fork_count + 1, -1] + FRONT * 20,
            )
        return model
