"""Ground leaves with leafless or nearly leafless flower stalks."""

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import ORIGIN
from florula_content.drawings.habits.herb import HerbHabit
from florula_content.drawings.habits.roots import build_roots
from florula_content.drawings.leaves.blade_leaf import LONG_STALKED_SHAPES
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

SCAPE_TOPS = ((0, 1.0), (-125, 0.8), (130, 0.68), (-190, 0.55), (70, 0.88), (200, 0.5))


class RosetteHabit(HerbHabit):
    type: str = "rosette"
    shoot_count: int = Field(default=1, ge=1, le=len(SCAPE_TOPS))

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("growth_form", "rosette", "tuft")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_simple = traits.is_typically("leaf_division", "simple", "pinnately_lobed", "")
        is_stalked = traits.is_typically("leaf_shape", *LONG_STALKED_SHAPES)
        is_narrow = traits.is_typically("leaf_shape", "linear", "thread")
        return super().derive_defaults(traits) | {
            "height": 680,
            "basal_leaf_count": 11 if is_simple and not is_stalked else 6,
            "basal_leaf_scale": 1.5,
            "basal_spread": 42 if is_narrow else 76,
            "leaf_scale": 0.5,
            "shoot_count": 3
            if traits.is_typically("inflorescence", "solitary", "head", "spike")
            else 1,
        }

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("habit")
        mirror = random.choice([-1, 1])
        model = build_roots(plant) + self.build_basal_leaves(plant)
        for index, (offset, share) in enumerate(SCAPE_TOPS[: self.shoot_count]):
            x = mirror * offset + random.normal(0, 14)
            top = (x, self.height * share / plant.magnification**0.4, 30)
            model += self.build_shoot(
                plant,
                ORIGIN,
                top,
                (x / 260, 1, 0),
                index,
                0.8 if index else 1.0,
                0 if index else self.branch_count,
            )
        return model
