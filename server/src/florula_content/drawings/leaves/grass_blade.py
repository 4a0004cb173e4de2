"""Linear blades of grasses, sedges, rushes and bulrushes."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.arcs import trace_arcs
from florula_content.drawings.engine.colors import Color, deepen_color, mix_colors, parse_color
from florula_content.drawings.engine.hairs import build_margin_hairs
from florula_content.drawings.engine.model import Array, Model, Strokes, as_array
from florula_content.drawings.engine.patches import build_ribbons
from florula_content.drawings.engine.solids import build_lines
from florula_content.drawings.engine.transforms import FRONT, ORIGIN
from florula_content.drawings.organs import Defaults, DrawingRecord, Leaf
from florula_content.drawings.palette import LEAF_COLORS, HexColor
from florula_content.drawings.traits import Traits

GRAMINOID_GROUPS = ("grass", "sedge", "rush")
BLADE_WIDTHS = {"under_2_mm": 3.4, "2_to_5_mm": 8.0, "5_to_10_mm": 13.0, "over_10_mm": 20.0}
BRISTLE_WIDTH = 2.2
STRAP_PROFILE = (0.65, 0.95, 1, 1, 0.9, 0.7, 0.42, 0.02)
HOODED_PROFILE = (0.8, 1, 1, 1, 1, 1, 0.95, 0.9, 0.75, 0.05)
CUT_PROFILE = (0.7, 1, 1, 1, 1)
BLADE_BASE_COLOR = "#c3cf8a"
MIN_RIBBON_WIDTH = 2.6


def is_graminoid(traits: Traits) -> bool:
    return traits.is_typically("plant_group", *GRAMINOID_GROUPS)


class GrassBlade(Leaf):
    figures: ClassVar[tuple[str, ...]] = ("leaf_sheath", "blade_section", "shoot_base")

    type: str = "grass_blade"
    color: HexColor = LEAF_COLORS["green"]
    width: float = Field(default=14, gt=0, le=40)  # in the habit view
    has_hooded_tip: bool = False
    midrib_color: HexColor | None = None

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return is_graminoid(traits)

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_bristle = traits.is_typically("blade_form", "bristle")
        return {
            "color": traits.look_up("leaf_color", LEAF_COLORS, LEAF_COLORS["green"]),
            "width": BRISTLE_WIDTH
            if is_bristle
            else traits.look_up_mean("blade_width", BLADE_WIDTHS, 14),
        }

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        return self.build_blades(plant, trace_arcs(ORIGIN, 0, size, 12))

    def build_blades(
        self,
        plant: DrawingRecord,
        paths: Array,
        scale: float = 1.0,
        color: Color | None = None,
        *,
        is_cut: bool = False,
    ) -> Model:
        """Build one blade along each of `paths`, `scale` times as wide as in the habit view."""
        if not len(paths):
            return []
        random = plant.create_random("blades", len(paths))
        width, pigment = self.width * scale, self.color if color is None else color
        if width < MIN_RIBBON_WIDTH:
            return build_lines(paths[::2], deepen_color(pigment, 0.35), width * 0.9) + build_lines(
                paths[1::2], pigment, width * 0.9
            )
        along = mix_colors(BLADE_BASE_COLOR, pigment, np.linspace(0.45, 3, paths.shape[1]))
        tones = random.normal(0, 0.14, (len(paths), 1, 1)) + np.array([-0.1, 0.12, 0.0])
        colors = deepen_color(along[:, None], tones)
        profile = as_array(
            CUT_PROFILE if is_cut else HOODED_PROFILE if self.has_hooded_tip else STRAP_PROFILE
        )
        ribbons = build_ribbons(paths, profile * width, colors, 0.8 if width > 5 else 0.5)
        model = list(ribbons)
        if self.midrib_color is not None:
            model.append(
                Strokes(
                    paths[:, :-1],
                    parse_color(self.midrib_color),
                    max(1.2, width / 9),
                    anchors=paths.mean(axis=1),
                )
            )
        if plant.traits.is_typically("blade_form", "cross_walled"):
            model.append(
                Strokes(
                    ribbons[0].points[:, 1:-1, ::2].reshape(-1, 2, 3) + FRONT * 30,
                    deepen_color(pigment, 0.9),
                    1.6,
                )
            )
        if plant.traits.is_typically("leaf_hairs", "soft", "ciliate", "sparse"):
            is_ciliate = plant.traits.is_typically("leaf_hairs", "ciliate")
            model += build_margin_hairs(
                ribbons,
                int(min(len(paths) * 30 * scale, 320)),
                (9 if is_ciliate else 4.5) * scale**0.5,
                random,
            )
        return model
