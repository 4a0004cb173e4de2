"""The page that models are fitted to and painted on."""

from dataclasses import dataclass

import numpy as np
from matplotlib.backends.backend_agg import RendererAgg
from matplotlib.transforms import IdentityTransform
from PIL import Image

from florula_content.drawings.canvas_format import DRAWING_HEIGHT, DRAWING_WIDTH, PAPER_COLOR
from florula_content.drawings.engine.backdrop import paint_backdrop
from florula_content.drawings.engine.model import Model, collect_points
from florula_content.drawings.engine.tessellation import tessellate
from florula_content.drawings.engine.transforms import map_points
from florula_content.drawings.engine.watercolor import apply_watercolor

PAPER_PIXEL = np.array([*bytes.fromhex(PAPER_COLOR[1:]), 255], dtype=np.uint8)
DOTS_PER_INCH = 72


@dataclass(frozen=True)
class Panel:
    """A rectangle in pixels, measured from the top left corner of the page."""

    left: float
    top: float
    width: float
    height: float


def measure_model(model: Model) -> tuple[float, float]:
    """Return the projected width and height of `model`."""
    points = collect_points(model)
    return max(float(np.ptp(points[:, 0])), 1.0), max(float(np.ptp(points[:, 1])), 1.0)


def fit_model(model: Model, panel: Panel) -> Model:
    """Scale `model` uniformly to fill `panel` and centre it there."""
    x, y, _ = collect_points(model).T
    scale = min(panel.width / max(np.ptp(x), 1), panel.height / max(np.ptp(y), 1))
    centre = np.array([x.min() + x.max(), y.min() + y.max(), 0]) / 2
    target = (panel.left + panel.width / 2, DRAWING_HEIGHT - panel.top - panel.height / 2, 0)
    offset = target - centre * scale
    return map_points(model, lambda points: points * scale + offset)


def paint_page(model: Model, seed: int, *, has_backdrop: bool = False) -> Image.Image:
    """Paint `model`, given in page coordinates with y upwards, as an RGB image."""
    renderer = RendererAgg(DRAWING_WIDTH, DRAWING_HEIGHT, DOTS_PER_INCH)  # type: ignore[no-untyped-call]
    pixels = np.asarray(renderer.buffer_rgba())  # type: ignore[no-untyped-call]
    packed_pixels, packed_paper = pixels.view(np.uint32)[..., 0], PAPER_PIXEL.view(np.uint32)[0]
    packed_pixels[:] = packed_paper
    corners, colors = tessellate(model)
    renderer.draw_gouraud_triangles(renderer.new_gc(), corners, colors, IdentityTransform())
    image = Image.frombytes("RGB", (DRAWING_WIDTH, DRAWING_HEIGHT), pixels.data, "raw", "RGBX")
    if has_backdrop:
        paint_backdrop(image, pixels, packed_pixels == packed_paper)
    apply_watercolor(image, seed)
    return image
