"""The female flower of a sedge with its glume."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Array, Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_lens
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, compute_directions, place, warp
from florula_content.drawings.flowers.spikelet import MEMBRANE_COLOR, SPIKELET_GREEN
from florula_content.drawings.fruits.utricle import STIGMA_COLOR, Utricle
from florula_content.drawings.organs import DrawingRecord, Flower, FlowerStage
from florula_content.drawings.traits import Traits

GLUME_COLORS = {"pale": "#cfd3a0", "brown": "#96643c", "blackish": "#3b2f30"}


def get_glume_color(plant: DrawingRecord) -> Array:
    names = plant.traits.get_values("glume_color") or ("brown",)
    return mix_colors(GLUME_COLORS[names[0]], GLUME_COLORS[names[-1]], 0.25)


def build_glume(plant: DrawingRecord, length: float) -> Model:
    """Build a glume with a green keel."""
    flower = plant.flower if isinstance(plant.flower, SedgeFlower) else SedgeFlower()
    glume = build_lens(
        length,
        length * 0.42,
        get_glume_color(plant),
        edge_color=mix_colors(get_glume_color(plant), MEMBRANE_COLOR, flower.margin_pallor)
        if length > 40
        else None,
        bluntness=flower.bluntness,
    )
    if length < 40:
        return glume
    return stack_layers(
        glume
        + build_lines(
            stack_points(0, [0, length * (1 + flower.awn_length)]), SPIKELET_GREEN, length / 22
        )
    )


class SedgeFlower(Flower):
    figures: ClassVar[tuple[str, ...]] = ("inflorescence", "flower_detail")

    type: str = "sedge_flower"
    margin_pallor: float = Field(default=0.2, ge=0, le=1)  # 1 is a white, papery glume margin
    bluntness: float = Field(default=0, ge=0, le=1)
    awn_length: float = Field(default=0, ge=0, le=1)  # of the glume's length

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "sedge")

    @override
    def build(self, plant: DrawingRecord, size: float, stage: FlowerStage = "open") -> Model:
        headings = np.linspace(
            -32, 32, 2 if plant.traits.is_typically("stigma_count", "two") else 3
        )
        paths = trace_arcs(UP * size * 0.97, headings, size * 0.36, headings * 2 + 8, 8)
        stigmas = build_tube(paths, (size / 70 + 0.6, 0.5), STIGMA_COLOR)
        stigmas += build_hairs(
            stigmas, 70, size / 40, plant.create_random("stigmas"), color=STIGMA_COLOR
        )
        style: Model = []
        if isinstance(plant.fruit, Utricle):
            stigmas = warp(stigmas, size, sway=plant.fruit.beak_curve)
        else:
            style = build_tube(stack_points(0, [size * 0.1, size]), size / 110, STIGMA_COLOR)
        glume = place(
            build_glume(plant, size * 0.72), (-size * 0.12, 0, 0), compute_directions(0, -20)
        )
        return stack_layers(style + stigmas + plant.fruit.build(plant, size) + glume)
