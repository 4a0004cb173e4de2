"""Linear blades of grasses, sedges, rushes and bulrushes."""

from dataclasses import replace
from typing import ClassVar, Literal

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
BLUNT_PROFILE = (0.8, 1, 1, 1, 1, 1, 0.95, 0.9, 0.75, 0.05)
BLADE_BASE_COLOR = "#c3cf8a"
MIN_RIBBON_WIDTH = 2.6
LIGULE_LENGTHS = {"very_short": 0.6, "medium": 2.2, "long": 6.0}
BLADE_SECTIONS = {
    "keeled": "keeled",
    "bristle": "bristle",
    "round": "tubular",
    "cross_walled": "tubular",
    "reduced": "tubular",
}

LiguleShape = Literal[
    "truncate", "rounded", "pointed", "torn", "mucronate", "side_toothed", "two_lobed"
]


def is_graminoid(traits: Traits) -> bool:
    return traits.is_typically("plant_group", *GRAMINOID_GROUPS)


class GrassBlade(Leaf):
    """Fields after `midrib_color` show only in detail figures. Their lengths are millimetres."""

    figures: ClassVar[tuple[str, ...]] = ("graminoid_leaf", "blade_section", "shoot_base")

    type: str = "grass_blade"
    color: HexColor = LEAF_COLORS["green"]
    width: float = Field(default=14, gt=0, le=40)  # in the habit view
    tip: Literal["tapering", "hooded", "blunt"] = "tapering"
    midrib_color: HexColor | None = None
    margin_color: HexColor | None = None
    section: Literal["flat", "keeled", "pleated", "channelled", "bristle", "tubular"] = "flat"
    rib_count: int = Field(default=0, ge=0, le=24)  # of the culm if the blade is reduced
    crimp: Literal["none", "wrinkles", "w_shaped"] = "none"
    has_double_groove: bool = False
    is_glossy: bool = False
    is_folded_in_bud: bool = False
    ligule_length: float = Field(default=0, ge=0, le=12)
    ligule_shape: LiguleShape = "truncate"
    auricle_size: float = Field(default=0.8, gt=0, le=1.5)  # 1 makes the auricles overlap
    auricle_color: HexColor = "#e6e8c0"
    has_fringed_auricles: bool = False
    has_bearded_collar: bool = False
    spur_length: float = Field(default=0, ge=0, le=10)  # a point on the mouth of the sheath
    is_sheath_closed: bool = False
    has_hairy_sheath: bool = False  # for sedges, which lack the sheath_hairs trait
    # "node" shows a culm leaf. The others show a basal leaf with the habit's `sheath_color`.
    sheath_base: Literal["node", "plain", "striped", "netted", "fibrous"] = "node"

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return is_graminoid(traits)

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        is_bristle = traits.is_typically("blade_form", "bristle")
        return {
            "section": traits.look_up("blade_form", BLADE_SECTIONS, "flat"),
            "is_folded_in_bud": is_bristle,
            "ligule_length": traits.look_up("ligule", LIGULE_LENGTHS, 0.0),
            "ligule_shape": "pointed" if traits.is_typically("ligule", "long") else "truncate",
            "is_sheath_closed": traits.is_typically("plant_group", "sedge", "rush"),
            "sheath_base": "node" if traits.is_typically("plant_group", "grass") else "plain",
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
        profile = as_array(STRAP_PROFILE if self.tip == "tapering" else BLUNT_PROFILE)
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
            # build_margin_hairs follows the last column; the reversed grid adds the first.
            grid = ribbons[0].points
            model += build_margin_hairs(
                [replace(ribbons[0], points=np.concatenate([grid, grid[:, :, ::-1]]))],
                int(min(len(paths) * 30 * scale, 320)),
                (9 if is_ciliate else 4.5) * scale**0.5,
                random,
            )
        return model
