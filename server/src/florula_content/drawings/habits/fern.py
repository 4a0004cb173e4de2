"""Ferns: fronds in a tuft or along a creeping rhizome."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import alternate_signs, trace_arcs
from florula_content.drawings.engine.colors import mix_colors
from florula_content.drawings.engine.curves import sample_spline
from florula_content.drawings.engine.hairs import build_hairs
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import FRONT, UP, compute_directions, place, warp
from florula_content.drawings.habits.roots import build_root_fibers, build_roots
from florula_content.drawings.leaves.frond import STALK_SCALE_COLOR, get_frond
from florula_content.drawings.organs import DrawingRecord, Habit
from florula_content.drawings.traits import Traits

# Heading, sway, share of the height and depth of each frond.
FROND_POSES = (
    (-3, 10, 1.0, 40),
    (-18, -24, 0.6, -70),
    (21, 26, 0.54, -60),
    (-7, -18, 0.9, -20),
    (8, 22, 0.84, -10),
    (-44, -36, 0.33, 10),
    (46, 38, 0.32, 20),
    (-30, -30, 0.43, 25),
    (32, 30, 0.4, 30),
)
FERN_RHIZOME_COLOR = "#7a5a3c"
SPORANGIUM_COLOR = "#c9a548"
FROND_LENGTH = 780


def build_crozier(plant: DrawingRecord, size: float) -> Model:
    """Build a young frond that is still coiled."""
    t = np.linspace(0, 1, 46)
    steps = (
        compute_directions(0, 760 * np.clip((t - 0.25) / 0.75, 0, 1) ** 1.6)
        * (1.15 - t[:, None])
        * size
        / 19
    )
    frond = get_frond(plant)
    coil = build_tube(
        steps.cumsum(axis=0),
        (size / 36, size / 24, size / 30),
        mix_colors(frond.stalk_color, frond.color, t * 0.7),
    )
    return coil + build_hairs(
        coil,
        int(size * frond.scale_count / 35),
        size / 20,
        plant.create_random("crozier"),
        lean=1,
        color=STALK_SCALE_COLOR,
        opacity=0.9,
    )


def build_fertile_panicle(plant: DrawingRecord, length: float) -> Model:
    """Build the branched, sporangium-bearing part of a moonwort leaf."""
    heights = np.linspace(0.4, 0.9, 7).repeat(2) * length
    branches = trace_arcs(
        stack_points(0, heights),
        alternate_signs(14) * 42,
        (length - heights) * 0.45,
        alternate_signs(14) * -16,
        6,
    )
    sporangium_positions = np.concatenate(
        [branches[:8, 1:].reshape(-1, 3), branches[8:, 2::3].reshape(-1, 3)]
    ).repeat(2, axis=0)
    sporangium_positions += stack_points(
        alternate_signs(len(sporangium_positions)) * length / 70, 0, 5
    )
    color = get_frond(plant).rachis_color
    return (
        build_tube(stack_points(0, np.linspace(0, length * 0.95, 6)), (length / 80, 1), color)
        + build_lines(branches, color, 2)
        + place(build_disc(length / 56, SPORANGIUM_COLOR, "#ead98a"), sporangium_positions)
    )


class FernHabit(Habit):
    insets: ClassVar[tuple[str, ...]] = ("sori", "pinna")

    type: str = "fern"
    frond_count: int = Field(default=3, ge=1, le=len(FROND_POSES))
    has_fertile_fronds: bool = False  # narrower, and upright above the sterile ones

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("plant_group", "fern")

    @override
    def build(self, plant: DrawingRecord) -> Model:
        random = plant.create_random("rhizome")
        frond = get_frond(plant)
        if plant.traits.is_typically("sori", "separate_part"):
            stalk = build_tube(stack_points(0, np.linspace(0, 290, 8)), (8, 6), frond.rachis_color)
            return (
                stalk
                + build_roots(plant)
                + place(frond.build(plant, 360), (0, 275, 20), (-0.42, 1, 0))
                + place(build_fertile_panicle(plant, 440), UP * 280, (0.16, 1, 0))
            )
        is_tufted = plant.traits.is_typically("growth_form", "tuft")
        model: Model = []
        for index, (heading, sway, share, depth) in enumerate(FROND_POSES[: self.frond_count]):
            is_fertile = self.has_fertile_fronds and index in (0, 3)
            length = (
                FROND_LENGTH * share * (0.75 if self.has_fertile_fronds and not is_fertile else 1)
            )
            leaf = frond.model_copy(update={"tone": depth / 220})
            if is_fertile:
                leaf = leaf.model_copy(
                    update={
                        "segment_width": 0.09,
                        "width_ratio": 0.15,
                        "stalk_ratio": 0.3,
                        "segment_counts": (24,),
                        "wing_width": 0,
                    }
                )
            factor = 0.3 if is_fertile else 1 if is_tufted else 0.55
            start = (heading * (0.4 if is_tufted else 4.2), 0, depth)
            model += place(
                warp(leaf.build(plant, length), length, sway=sway * factor, bend=14),
                start,
                compute_directions(0, heading * factor),
            )
        rhizome = sample_spline(
            [(0, 12, 60), (-4, -14, 60), (-30, -36, 60)]
            if is_tufted
            else [(-150, -14, 60), (-50, 0, 60), (60, 0, 60), (160, -8, 60)],
            12,
        )
        rhizome_tube = build_tube(
            rhizome, (11, 15, 6) if is_tufted else (4, 7, 7, 5), FERN_RHIZOME_COLOR
        )
        model += (
            rhizome_tube
            + build_hairs(
                rhizome_tube, 160, 9, random, lean=-1, color=STALK_SCALE_COLOR, opacity=0.9
            )
            + build_root_fibers(rhizome - FRONT * 20, 52, 65, random, 0.9)
        )
        return model + place(
            build_crozier(plant, 120), (10 if is_tufted else 135, 0, 55), (0.45, 1, 0)
        )
