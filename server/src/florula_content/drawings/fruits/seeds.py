"""Seeds, and the dry remains of the flower below a fruit."""

from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid
from florula_content.drawings.engine.transforms import compute_directions, place, warp
from florula_content.drawings.flowers.floral_parts import build_sepals, get_petal_count
from florula_content.drawings.organs import DrawingRecord
from florula_content.drawings.palette import SEED_COLOR, STRAW_COLOR


def build_seed(size: float, color: Color = SEED_COLOR, width_ratio: float = 0.66) -> Model:
    """Build one glossy, slightly curved seed."""
    seed = build_ellipsoid(
        size,
        size * width_ratio,
        color,
        taper=0.22,
        tip_color=deepen_color(color, -0.25),
        gloss=0.35,
    )
    return warp(seed, size, sway=22)


def build_seed_group(
    plant: DrawingRecord, size: float, color: Color = SEED_COLOR, width_ratio: float = 0.66
) -> Model:
    """Build three seeds that lie side by side."""
    turns = plant.create_random("seeds").uniform(-50, 50, 3)
    positions = stack_points([-0.3, 0.3, 0.0], [0.0, 0.05, 0.52]) * size
    return place(
        build_seed(size * 0.42, color, width_ratio), positions, compute_directions(0, turns)
    )


def build_persistent_calyx(plant: DrawingRecord, length: float, inclination: float = 62) -> Model:
    """Build the sepals below a fruit, or nothing if the flower has none."""
    if length < 6 or plant.traits.get_typical("calyx", "absent") == "absent":
        return []
    count = min(get_petal_count(plant.traits), 5)
    color = mix_colors(plant.stem_color, STRAW_COLOR, 0.3)
    return build_sepals(count, length, color, inclination, bend=-35)
