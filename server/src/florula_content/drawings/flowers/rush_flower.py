"""The flower of a rush: six chaffy tepals around the capsule."""

from typing import ClassVar, Literal

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_body, build_lines, build_tube
from florula_content.drawings.engine.transforms import ORIGIN, UP, compute_directions, place
from florula_content.drawings.flowers.floral_parts import FILAMENT_COLOR
from florula_content.drawings.flowers.sedge_flower import get_glume_color
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.palette import ANTHER_COLOR, PISTIL_COLOR, HexColor
from florula_content.drawings.traits import Traits

MIN_SIZE_FOR_RUSH_STAMENS = 60
# Heights and radii in multiples of the capsule's length.
CAPSULE_PROFILES = {
    "pointed": ((0, 0.01), (0.18, 0.17), (0.45, 0.29), (0.78, 0.18), (1, 0.015)),
    "beaked": ((0, 0.01), (0.14, 0.12), (0.34, 0.18), (0.66, 0.085), (1, 0.01)),
    "mucronate": ((0, 0.01), (0.18, 0.16), (0.5, 0.25), (0.8, 0.17), (0.91, 0.035), (1, 0.015)),
    "truncate": ((0, 0.01), (0.24, 0.2), (0.6, 0.34), (0.9, 0.29), (1, 0.14), (0.96, 0.01)),
    "pear_shaped": ((0, 0.06), (0.12, 0.3), (0.38, 0.37), (0.66, 0.2), (0.9, 0.12), (1, 0.015)),
}


class RushFlower(Flower):
    figures: ClassVar[tuple[str, ...]] = ("inflorescence", "flower_detail")

    type: str = "rush_flower"
    color: HexColor | None = None
    capsule_color: HexColor = "#8a5c34"
    capsule_ratio: float = Field(default=0.8, gt=0, le=1.5)  # of the tepal length
    capsule_shape: Literal["pointed", "beaked", "mucronate", "truncate", "pear_shaped"] = "pointed"
    bluntness: float = Field(default=0.0, ge=0, le=1)
    stamen_count: int = Field(default=6, ge=3, le=6)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "rush")

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        tepal = self._build_tepal(plant, size)
        if size <= MIN_SIZE_FOR_RUSH_STAMENS:
            return stack_layers(place(tepal, direction=compute_directions(0, [-30, 30, 0])))
        length = size * 0.6
        ovary = build_body(CAPSULE_PROFILES["pointed"], length, PISTIL_COLOR, gloss=0.3)
        stigmas = build_tube(
            trace_arcs(UP * length, [-30, 0, 30], size * 0.5, [-50, 20, 50], 6),
            size / 70,
            "#c79a8e",
        )
        stamens = trace_arcs(ORIGIN, np.linspace(-24, 24, self.stamen_count), size * 0.48, 0, 2)
        anthers = place(
            build_lens(size * 0.24, size * 0.06, ANTHER_COLOR, bluntness=1),
            stamens[:, 1],
            stamens[:, 1],
        )
        rear = place(tepal, direction=compute_directions(0, [-9, 9, -25, 25]))
        return stack_layers(
            rear
            + stigmas
            + ovary
            + build_lines(stamens, FILAMENT_COLOR, 1.5)
            + anthers
            + place(tepal, direction=compute_directions(0, [-38, 38]), scale=0.95)
        )

    def build_in_fruit(self, plant: DrawingRecord, size: float) -> Model:
        """Build the ripe capsule between tepals of length `size`."""
        tepal, profile = self._build_tepal(plant, size), CAPSULE_PROFILES[self.capsule_shape]
        capsule = build_body(
            profile, size * self.capsule_ratio, self.capsule_color, rib_count=3, gloss=0.5
        )
        return stack_layers(
            place(tepal, direction=compute_directions(0, [-21, 21, -9, 9]))
            + capsule
            + place(tepal, direction=compute_directions(0, [-29, 29]), scale=0.95)
        )

    def _build_tepal(self, plant: DrawingRecord, size: float) -> Model:
        color = get_glume_color(plant) if self.color is None else parse_color(self.color)
        is_large = size > MIN_SIZE_FOR_RUSH_STAMENS
        return build_lens(
            size,
            size * (0.22 + 0.12 * self.bluntness if is_large else 0.3),
            color,
            deepen_color(color, -0.15),
            bluntness=self.bluntness,
            edge_color=mix_colors(color, MEMBRANE_COLOR, 0.75) if is_large else None,
            ink=0.6,
        )
