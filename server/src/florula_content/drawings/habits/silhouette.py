"""The small outline of a whole tree or shrub beside its twig."""

from typing import Literal

import numpy as np

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import Color, deepen_color
from florula_content.drawings.engine.model import Model, Surface, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_lines, build_tube
from florula_content.drawings.engine.transforms import (
    FRONT,
    GOLDEN_ANGLE,
    compute_directions,
    place,
    stretch,
)

Crown = Literal["round", "oval", "weeping", "columnar", "conical", "umbrella", "bush", "mat"]

# Bare trunk share, width per height, and the crown's half-width from bottom to top.
CROWN_FORMS: dict[str, tuple[float, float, tuple[float, ...]]] = {
    "round": (0.3, 0.72, (0.6, 1, 1, 0.75, 0.3)),
    "oval": (0.26, 0.5, (0.6, 1, 0.95, 0.65, 0.2)),
    "weeping": (0.3, 0.46, (0.8, 1, 0.9, 0.6, 0.2)),
    "columnar": (0.1, 0.28, (0.7, 1, 0.9, 0.6, 0.1)),
    "conical": (0.12, 0.44, (1, 0.8, 0.55, 0.28, 0.0)),
    "umbrella": (0.62, 0.5, (0.7, 1, 0.9, 0.5)),
    "bush": (0.25, 1.15, (0.7, 1, 0.95, 0.7, 0.3)),
    "mat": (0.15, 2.3, (1, 0.95, 0.7, 0.3)),
}
CLUMP_COUNT = 60
GROUND_COLOR = "#b9b48c"


def build_silhouette(
    crown: Crown, height: float, leaf_color: Color, bark_color: Color, random: np.random.Generator
) -> Model:
    """Build a tree of `height` at the origin. A bush or mat is lower and has several stems."""
    trunk_share, width_ratio, profile = CROWN_FORMS[crown]
    is_shrub = width_ratio > 1
    height *= min(1, 0.68 / width_ratio)
    half_width = height * width_ratio / 2
    levels = np.linspace(0, 1, CLUMP_COUNT) ** 1.15
    reach = np.interp(levels, np.linspace(0, 1, len(profile)), profile)
    across = np.cos(np.radians(np.arange(CLUMP_COUNT) * GOLDEN_ANGLE))
    positions = stack_points(
        across * reach * half_width * 0.85,
        height * (trunk_share + (1 - trunk_share) * levels),
        random.uniform(1, 9, CLUMP_COUNT),
    )
    clump = stretch(
        build_disc(
            np.tile([1, 0.78], 7)
            * random.uniform(0.85, 1.15, 14)
            * min(half_width * 0.34, height * 0.17),
            "#ffffff",
            ink=0.35,
        ),
        x=0.5 if crown == "weeping" else 1,
        y={"conical": 0.6, "weeping": 1.5}.get(crown, 0.85),
    )
    headings = across * {"conical": 35, "weeping": -12}.get(crown, 0) + random.normal(
        0, 8, CLUMP_COUNT
    )
    (foliage,) = place(clump, positions, compute_directions(0, headings), scale=0.45 + 0.6 * reach)
    tones = across * 0.25 - levels * 0.3 + random.normal(0, 0.09, CLUMP_COUNT)
    shaded = Surface(
        foliage.points,
        deepen_color(leaf_color, tones)[:, None, None],
        anchors=foliage.anchors,
        outline="rim",
        ink=0.35,
    )
    stem_headings = np.linspace(-1, 1, 5) * 40 * width_ratio**0.8 if is_shrub else np.zeros(1)
    stems = build_tube(
        trace_arcs(-FRONT * 6, stem_headings, height * 0.8, -stem_headings * 0.4, 5),
        (1.3, 0.8) if is_shrub else (height / 40, height / 110),
        bark_color,
    )
    ground = build_lines(stack_points([-half_width * 0.8, half_width * 0.8], 0), GROUND_COLOR, 1.5)
    return [*ground, *stems, shaded]
