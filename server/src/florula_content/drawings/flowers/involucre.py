"""The bracts around a composite head."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors
from florula_content.drawings.engine.curves import count_samples, sample_bezier, sample_spline
from florula_content.drawings.engine.hairs import GLAND_SIZE, HAIR_COLOR, HAIR_OPACITY, build_hairs
from florula_content.drawings.engine.model import (
    Array,
    Model,
    Surface,
    as_array,
    stack_layers,
    stack_points,
)
from florula_content.drawings.engine.solids import build_body, build_lines, build_tube
from florula_content.drawings.engine.transforms import ORIGIN, UP, normalize
from florula_content.drawings.flowers.floral_parts import anchor_whorl

InvolucreForm = Literal["bowl", "cylinder", "flask", "globe"]
InvolucreHairs = Literal["hairless", "hairy", "glandular", "woolly"]
PhyllaryTip = Literal["plain", "dark", "spiny", "hooked", "fringed", "papery", "recurved"]

# Relative radius at evenly spaced heights.
INVOLUCRE_PROFILES = {
    "bowl": (0.12, 0.62, 0.86, 0.97, 1.0),
    "cylinder": (0.1, 0.95, 1.0, 0.95, 1.08),
    "flask": (0.1, 1.0, 0.95, 0.68, 0.58),
    "globe": (0.15, 0.88, 1.0, 0.88, 0.5),
}
MIN_RADIUS_FOR_PHYLLARIES = 5.5
MIN_RADIUS_FOR_FRINGES = 22
PHYLLARY_SPINE_COLOR = "#a8954e"
WOOL_COLOR = "#e9ebdf"
INVOLUCRE_GLAND_COLOR = "#38362c"


@dataclass(frozen=True)
class Involucre:
    """`height`, `radius` and `spine_length` are layout units."""

    height: float
    radius: float
    form: InvolucreForm
    row_count: int
    outer_row_ratio: float
    phyllary_count: int  # per row
    tip: PhyllaryTip
    color: Color
    tip_color: Color
    edge_color: Color | None
    spine_length: float
    hair_type: InvolucreHairs
    hair_color: Color | None
    hair_scale: float

    @property
    def rim_radius(self) -> float:
        return self.radius * INVOLUCRE_PROFILES[self.form][-1]

    def build_bracts(self, random: np.random.Generator) -> Model:
        """Build the involucre with its depth key at the origin."""
        profile = np.column_stack(
            [
                np.linspace(0, 1, 5),
                as_array(INVOLUCRE_PROFILES[self.form]) * self.radius / self.height * 0.97,
            ]
        )
        is_plain = self.radius < MIN_RADIUS_FOR_PHYLLARIES
        body = build_body(
            profile,
            self.height,
            self.color,
            tip_color=self.tip_color if is_plain else deepen_color(self.color, 0.3),
        )
        if is_plain:
            return stack_layers(body, ORIGIN)
        phyllaries = self._build_phyllaries()
        model = stack_layers([*body, phyllaries], ORIGIN)
        appendages = self._build_appendages(phyllaries.points) + self._build_indumentum(
            body, random
        )
        return model + anchor_whorl(appendages, 0, self.radius * 0.03)

    def _get_row_spans(self) -> Array:
        """Return the start and end of each row in shares of the height, the innermost first."""
        if self.row_count <= 2:
            return as_array([(0.04, 1.0), (0.02, self.outer_row_ratio)][: self.row_count])
        row_count = min(self.row_count, max(3, int(self.height / 7)))
        ends = np.linspace(1, 1.1 / row_count, row_count)
        return np.column_stack([np.maximum(ends - 2.1 / row_count, 0.01), ends])

    def _build_phyllaries(self) -> Surface:
        spans = self._get_row_spans()
        count = min(self.phyllary_count, max(6, int(self.radius * 0.8)))
        row = np.arange(len(spans)).repeat(count)
        azimuths = (np.arange(len(row)) + row / 2) * 2 * np.pi / count
        along = np.linspace(0, 1, count_samples(self.height, 9, 4, 10))[:, None] ** 0.8
        across = np.linspace(-1, 1, count_samples(self.radius, 7, 3, 7) | 1)
        fractions = spans[row, 0, None, None] + np.diff(spans)[row, :, None] * along
        profile = sample_spline(as_array(INVOLUCRE_PROFILES[self.form])[:, None], 24)[:, 0]
        radii = (
            np.interp(fractions, np.linspace(0, 1, 24), profile) * self.radius * (1 + 0.07 * along)
        )
        bluntness = 0.45 if self.tip == "papery" else 0.85
        angles = (
            azimuths[:, None, None]
            + across * (1.02 - along**3.5) ** bluntness * np.pi / count * 1.08
        )
        points = stack_points(
            radii * np.sin(angles), fractions * self.height, radii * np.cos(angles)
        )
        colors = mix_colors(self.color, self.tip_color, (along - 0.55) * 3 + 0 * across)
        if self.edge_color is not None:
            colors = mix_colors(colors, self.edge_color, np.abs(across) ** 2 * (0.4 + along))
        return Surface(points, colors, is_closed=True)

    def _build_appendages(self, grid: Array) -> Model:
        tips = grid[:, -1, grid.shape[2] // 2]
        outward = normalize(tips * (1, 0, 1))
        width = max(1.0, self.radius / 26)
        if self.tip == "fringed" and self.radius > MIN_RADIUS_FOR_FRINGES:
            margins = grid[:, -4:, [0, -1]]
            directions = normalize(
                normalize(margins - grid[:, -4:, grid.shape[2] // 2, None]) + UP * 0.7
            )
            cilia = np.stack([margins, margins + directions * self.radius * 0.13], axis=-2)
            return build_lines(cilia, self.tip_color, width * 0.8)
        if not self.spine_length:
            return []
        heights = tips[:, 1:2] / self.height
        if self.tip == "recurved" and self.row_count == 2:
            starts = tips[len(tips) // 2 :] * (0.8, 0.25, 0.8)
            spokes = normalize(starts * (1, 0, 1)) * self.spine_length
            paths = sample_bezier(
                starts,
                starts + spokes * 0.7,
                starts + spokes * 0.6 - UP * self.spine_length,
                count=6,
            )
            return build_tube(paths, np.array([0.15, 0.13, 0.02]) * self.radius, self.color)
        lift = heights * 2.4 - 1.3 if self.tip == "hooked" else heights + 0.3
        spines = normalize(outward + UP * lift) * self.spine_length
        ends = tips + spines
        if self.tip == "hooked":
            paths = _trace_hooks(
                tips - spines * 0.2, ends, normalize(UP - outward * 0.7) * self.spine_length * 0.2
            )
            return build_lines(paths, deepen_color(self.tip_color, 0.3), width * 1.1)
        starts = tips - UP * self.height * 0.08
        if self.tip == "recurved":
            ends = tips + (outward - UP * 0.3) * self.spine_length
            paths = sample_bezier(starts, tips + UP * self.spine_length * 0.7, ends, count=6)
            return build_tube(paths, np.array([0.09, 0.06, 0.015]) * self.radius, self.color)
        paths = sample_bezier(starts, tips + spines * 0.3, ends, count=4)
        radius = self.radius * 0.05
        return build_tube(
            paths,
            (radius, radius * 0.1),
            mix_colors(self.tip_color, PHYLLARY_SPINE_COLOR, np.linspace(0, 0.9, 4)),
        )

    def _build_indumentum(self, body: Model, random: np.random.Generator) -> Model:
        count, length = int(self.radius * 3.2), self.radius**0.6 * self.hair_scale
        if self.hair_type == "hairless":
            return []
        if self.hair_type == "woolly":
            wool = build_hairs(
                body, count * 2, length * 1.7, random, lean=0.9, color=WOOL_COLOR, opacity=0.8
            )
            return wool + build_hairs(body, count // 2, length * 1.7, random)
        gland_color = self.hair_color or INVOLUCRE_GLAND_COLOR
        return build_hairs(
            body,
            count,
            length * 1.3,
            random,
            color=self.hair_color or HAIR_COLOR,
            opacity=0.9 if self.hair_color else HAIR_OPACITY,
            gland_color=gland_color if self.hair_type == "glandular" else None,
            gland_size=max(GLAND_SIZE, self.radius / 22),
        )


def _trace_hooks(starts: Array, ends: Array, hooks: Array) -> Array:
    """Return polylines from `starts` to `ends` that turn back along `hooks`."""
    return np.stack([starts, ends, ends + hooks, ends + hooks - (ends - starts) * 0.14], axis=1)
