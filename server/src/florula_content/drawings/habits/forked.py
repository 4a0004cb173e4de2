"""A repeatedly forked hemiparasite on the branch of its host."""

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.curves import sample_bezier
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.solids import build_tube
from florula_content.drawings.engine.transforms import FRONT, ORIGIN, UP, compute_directions, place
from florula_content.drawings.habits.foliage import pose_leaves
from florula_content.drawings.organs import DrawingRecord, Habit

HOST_BARK_COLOR = "#85735c"
FORK_LEVEL_COUNT = 3


class ForkedHabit(Habit):
    type: str = "forked"
    segment_length: float = Field(default=150, gt=0, le=300)
    leaf_size: float = Field(default=125, gt=0, le=300)
    fruit_size: float = Field(default=24, gt=0, le=80)

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        model = build_tube(
            sample_bezier((-190, -35, 0), (0, 5, 0), (190, -5, 0)),
            (20, 22, 27, 19, 17),
            HOST_BARK_COLOR,
        )
        nodes, headings = UP[None] * self.segment_length, np.zeros(1)
        model += build_tube(sample_bezier(ORIGIN, nodes[0]), 9, plant.stem_color)
        forks = []
        for level in range(FORK_LEVEL_COUNT):
            headings = (
                headings.repeat(2) * 0.75
                + np.tile([-24, 24], len(nodes))
                + random.normal(0, 5, 2 * len(nodes))
            )
            starts = nodes.repeat(2, axis=0)
            nodes = starts + compute_directions(
                random.uniform(-35, 35, len(starts)), headings
            ) * self.segment_length * 0.88**level * random.uniform(0.65, 1.25, (len(starts), 1))
            model += build_tube(
                sample_bezier(starts, nodes, count=7),
                np.array([1.25, 0.95, 0.95, 1.3]) * 7 * 0.75**level,
                plant.stem_color,
            )
            forks.append(nodes)
        directions = compute_directions(0, headings.repeat(2) + np.tile([-36, 36], len(nodes)))
        model += pose_leaves(
            plant.leaf.build(plant, self.leaf_size),
            self.leaf_size,
            nodes.repeat(2, axis=0),
            directions,
            random.uniform(0.8, 1.05, len(directions)),
            random,
        )
        berries = place(
            plant.fruit.build(plant, self.fruit_size),
            direction=compute_directions(0, [-70, 10, 85]),
        )
        return model + place(berries, np.concatenate(forks[:-1]) + FRONT * 45)
