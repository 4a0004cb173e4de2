"""Herbs whose shoots leave the base sideways and curve upwards."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import ORIGIN
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.roots import build_roots
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

SHOOT_TOPS = ((25, 1.0), (-135, 0.78), (160, 0.62), (-190, 0.46), (100, 0.84), (-60, 0.92))


class AscendingHabit(HerbHabit):
    type: str = "ascending"
    shoot_count: int = Field(default=3, ge=1, le=len(SHOOT_TOPS))

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("growth_form", "ascending")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        has_large_leaves = traits.is_typically("leaf_length", "5_to_15_cm", "over_15_cm")
        return super().derive_defaults(traits) | {
            "shoot_count": 2 if has_large_leaves else 3,
            "branch_count": 0,
            "height": 730,
        }

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        mirror = random.choice([-1, 1])
        model = build_roots(plant) + self.build_basal_leaves(plant)
        for index, (offset, share) in enumerate(SHOOT_TOPS[: self.shoot_count]):
            x = mirror * offset * random.uniform(0.9, 1.2)
            top = (x, self.height * share, -25 * index)
            model += self.build_shoot(
                plant,
                ORIGIN,
                top,
                (x / 110, 0.8, 0),
                index,
                0.76 if index else 1.0,
                0 if index else self.branch_count,
            )
        return model
