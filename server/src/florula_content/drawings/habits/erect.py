"""Upright herbs. Also the habit type of any plant that no other type matches."""

from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import ORIGIN
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.roots import build_roots
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.traits import Traits

SHOOT_SPACING = 135


class ErectHabit(HerbHabit):
    type: str = "erect"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return True

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        top = (random.normal(0, 18), self.height, 0)
        model = build_roots(plant) + self.build_basal_leaves(plant)
        model += self.build_shoot(
            plant, ORIGIN, top, (random.normal(0, 0.09), 1, 0), 0, 1.0, self.branch_count
        )
        for index in range(1, self.shoot_count):
            side, tier = (1 if index % 2 else -1), (index + 1) // 2
            height = self.height * random.uniform(0.68, 0.86) * 0.78 ** (tier - 1)
            top = (side * SHOOT_SPACING * tier**0.6, height, -40)
            model += self.build_shoot(plant, ORIGIN, top, (side * 0.6 * tier, 1, 0), index, 0.68)
        return model
