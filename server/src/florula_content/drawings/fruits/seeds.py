"""Seeds, and the dry remains of the flower below a fruit."""

import numpy as np

from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.patches import build_disc
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import UP, compute_directions, place, warp
from florula_content.drawings.flowers.floral_parts import build_sepals, get_petal_count
from florula_content.drawings.organs import DrawingRecord, SeedForm
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR

# Width per length, taper and curvature in degrees.
SOLID_SEED_SHAPES = {"round": (0.96, 0, 0), "kidney": (0.7, 0, 150), "spindle": (0.28, 0.1, 14)}
WING_COLOR = "#e2cfa0"


def build_seed(
    size: float, color: Color = SEED_COLOR, width_ratio: float = 0.66, form: SeedForm = "ovoid"
) -> Model:
    """Build one seed of length `size`. `width_ratio` applies to the ovoid form."""
    if form in ("flat", "winged"):
        return _build_flat_seed(size, color, has_wing=form == "winged")
    form_width, taper, sway = SOLID_SEED_SHAPES.get(form, (width_ratio, 0.22, 22))
    seed = build_ellipsoid(
        size,
        size * form_width,
        color,
        taper=taper,
        tip_color=deepen_color(color, -0.25),
        gloss=0.35,
    )
    seed = warp(seed, size, sway=sway)
    if form != "kidney":
        return seed
    # Turning by half of the curvature aligns the kidney with the y axis.
    return place(seed, (size * 0.24, size * 0.13, 0), compute_directions(0, -sway / 2))


def _build_flat_seed(size: float, color: Color, *, has_wing: bool) -> Model:
    angles = np.linspace(0, 2 * np.pi, 28, endpoint=False)
    radii = size * (0.46 + 0.03 * np.cos(2 * angles) + 0.025 * np.cos(3 * angles))
    rim_color = mix_colors(color, WING_COLOR, 0.8 if has_wing else 0.2)
    body = build_disc(radii * (0.6 if has_wing else 0.86), color, deepen_color(color, -0.2), 0.4)
    return place(stack_layers(build_disc(radii, rim_color) + body), UP * size / 2)


def build_seed_group(
    plant: DrawingRecord, size: float, color: Color = SEED_COLOR, width_ratio: float = 0.66
) -> Model:
    """Build three seeds that lie side by side."""
    turns = plant.create_random("seeds").uniform(-50, 50, 3)
    positions = stack_points([-0.3, 0.3, 0.0], [0.0, 0.05, 0.52]) * size
    seed = build_seed(size * 0.42, color, width_ratio, plant.fruit.seed_form)
    return place(seed, positions, compute_directions(0, turns))


def build_persistent_calyx(
    plant: DrawingRecord, length: float, inclination: float = 62, width_ratio: float = 0.45
) -> Model:
    """Build the sepals below a fruit, or nothing if the flower has none."""
    if length < 6 or plant.traits.get_typical("calyx", "absent") == "absent":
        return []
    count = min(get_petal_count(plant.traits), 5)
    color = mix_colors(plant.stem_color, STRAW_COLOR, 0.3)
    return build_sepals(count, length, color, inclination, width_ratio, bend=-35)
