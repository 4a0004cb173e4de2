"""Seeds in a fleshy aril: the cup of a yew and the lobed capsule of a spindle."""

from typing import ClassVar

import numpy as np
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc, build_lens
from florula_content.drawings.engine.solids import build_body, build_ellipsoid
from florula_content.drawings.engine.transforms import UP, compute_directions, place, stretch
from florula_content.drawings.fruits.seeds import build_seed
from florula_content.drawings.organs import DrawingRecord, Fruit

ARIL_PROFILE = ((0, 0.05), (0.12, 0.34), (0.5, 0.48), (0.85, 0.42), (0.96, 0.3))
CAPSULE_COLOR = "#dc5c84"
ARIL_COLOR = "#f08a24"


class CupAril(Fruit):
    figures: ClassVar[tuple[str, ...]] = ("sessile_fruit", "seed")

    type: str = "cup_aril"

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        color = plant.get_tint(plant.traits.get_typical("fruit_color", "red"))
        mouth = stretch(build_disc(size * 0.3, deepen_color(color, 0.9)), y=0.6)
        seed = build_lens(size * 0.3, size * 0.32, "#55583a", bluntness=1)
        return stack_layers(
            build_body(ARIL_PROFILE, size, color, gloss=0.35)
            + place(mouth, UP * size * 0.82)
            + place(seed, UP * size * 0.7)
        )

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed(size, "#66603c")


class LobedCapsule(Fruit):
    type: str = "lobed_capsule"
    is_pendent: bool = True

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        lobe = build_ellipsoid(size * 0.72, size * 0.5, CAPSULE_COLOR, taper=-0.2, gloss=0.2)
        seeds = place(
            self.build_detail(plant, size * 0.45),
            stack_points(np.array([-0.16, 0.16]) * size, size * 0.52),
        )
        return stack_layers(seeds + place(lobe, direction=compute_directions(0, [-42, 42, 0])))

    @override
    def build_detail(self, plant: DrawingRecord, size: float) -> Model:
        return build_seed(size, ARIL_COLOR)
