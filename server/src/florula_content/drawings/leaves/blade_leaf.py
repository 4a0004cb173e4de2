"""What all broad leaves share: outline, paint, hairs, petiole and stipules."""

from abc import abstractmethod
from dataclasses import replace
from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade import BladePaint, build_blade
from florula_content.drawings.engine.blade_shape import BladeShape, Margin
from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.curves import count_samples
from florula_content.drawings.engine.hairs import build_hairs, build_margin_hairs, build_spots
from florula_content.drawings.engine.model import Model, stack_layers, stack_points
from florula_content.drawings.engine.solids import build_ellipsoid, build_lines, build_tube
from florula_content.drawings.engine.transforms import UP, compute_directions, place
from florula_content.drawings.leaves.outlines import (
    TOOTH_COUNTS,
    TOOTH_DEPTHS,
    WIDTH_TOLERANCE,
    derive_outline,
)
from florula_content.drawings.organs import Defaults, DrawingRecord, Leaf
from florula_content.drawings.palette import LEAF_COLORS, HexColor
from florula_content.drawings.traits import Traits

UNDERSIDE_COLORS = {
    "blue_green": "#a9c2b2",
    "white_hairy": "#dde2d3",
    "rusty": "#b0804f",
    "purple": "#96687f",
}
PALE_UNDERSIDE_COLOR = "#d3dfb8"
SUNLIT_COLOR = "#b3c260"
FELT_COLOR = "#d5dccb"
PETIOLE_GLAND_COLOR = "#b5382c"
SPOT_COLOR = "#d9e5c8"
# Hair length in multiples of the square root of the blade length, and hairs per unit of length.
LEAF_HAIRS = {
    "sparse": (0.4, 0.15),
    "soft": (0.42, 0.55),
    "rough": (0.5, 0.4),
    "ciliate": (0.6, 0.4),
    "glandular": (0.36, 0.5),
    "felted": (0.3, 0.7),
}
MIN_LENGTH_FOR_HAIRS = 38
MIN_LENGTH_FOR_SURFACE_HAIRS = 110
STIPULE_RATIOS = {"small": 0.06, "leaf_like": 0.19}
PINNATIFID_STIPULE = BladeShape(
    0.5, 0.4, 0.7, 0.7, lobe_depth=0.85, lobe_gap=0.45, terminal_lobe=0.35, vein_angle=42
)
LONG_STALKED_SHAPES = ("round", "heart", "kidney", "arrow", "triangular")


def _derive_stipule_ratio(traits: Traits) -> float:
    """Return 0 for stipules that form part of a whorl, or that a woody plant sheds early."""
    is_shed = traits.is_typically("plant_group", "woody") and traits.is_typically(
        "stipules", "small"
    )
    if is_shed or traits.is_typically("leaf_arrangement", "whorled"):
        return 0.0
    return traits.look_up("stipules", STIPULE_RATIOS, 0.0)


class BladeLeaf(Leaf):
    """`division`, `shape` and `margin` select among the species' own trait values.

    In a compound leaf, the outline fields describe a leaflet.
    """

    # Petiole share of a stalked stem leaf and of a basal leaf.
    petiole_ratios: ClassVar[tuple[float, float]] = (0.18, 0.28)

    division: str = "simple"
    shape: str = "elliptic"
    margin: Margin = "entire"
    color: HexColor = LEAF_COLORS["green"]
    spot_color: HexColor = SPOT_COLOR
    petiole_ratio: float = Field(default=0.0, ge=0, le=0.85)
    width_ratio: float | None = Field(default=None, gt=0)
    widest_at: float | None = Field(default=None, gt=0, lt=1)
    apex_exponent: float | None = Field(default=None, gt=0, le=3)
    base_exponent: float | None = Field(default=None, gt=0, le=3)
    vein_angle: float | None = Field(default=None, ge=10, le=90)
    base_lobe: float | None = Field(default=None, ge=0, le=1)
    tooth_count: int = Field(default=14, ge=0, le=60)
    tooth_depth: float = Field(default=0.03, ge=0, le=0.3)
    vein_count: int | None = Field(default=None, ge=1, le=24)
    tooth_start: float | None = Field(default=None, ge=0, lt=1)
    asymmetry: float | None = Field(default=None, ge=0, le=1)
    has_sunken_veins: bool = False
    has_petiole_glands: bool = False
    margin_color: HexColor | None = None
    axil_tuft_color: HexColor | None = None  # hair tufts in the vein axils of the underside
    long_hair_ratio: float = Field(default=0.0, ge=0, le=0.3)  # hair length per blade length
    sheath_ratio: float = Field(default=0.0, ge=0, le=0.4)  # an inflated petiole base
    stipule_ratio: float = Field(default=0.0, ge=0, le=0.6)
    stipule_lobe_count: int = Field(default=0, ge=0, le=8)  # lobe pairs of a pinnatifid stipule

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        shape = traits.get_typical("leaf_shape", "elliptic")
        petiole_ratio = cls.petiole_ratios[0] * (1.6 if shape in LONG_STALKED_SHAPES else 1)
        is_stalked = traits.is_typically("leaf_attachment", "stalked", "sheathing")
        return {
            "division": traits.get_typical("leaf_division", "simple"),
            "shape": shape,
            "margin": traits.get_typical("leaf_margin", "entire"),
            "color": traits.look_up("leaf_color", LEAF_COLORS, LEAF_COLORS["green"]),
            "petiole_ratio": min(petiole_ratio, 0.42) if is_stalked and shape != "linear" else 0.0,
            "tooth_count": traits.look_up("leaf_margin", TOOTH_COUNTS, 0),
            "tooth_depth": traits.look_up("leaf_margin", TOOTH_DEPTHS, 0.0),
            "stipule_ratio": _derive_stipule_ratio(traits),
        }

    @classmethod
    @override
    def derive_basal_defaults(cls, traits: Traits) -> Defaults:
        defaults = cls.derive_defaults(traits)
        if defaults["shape"] in LONG_STALKED_SHAPES:
            return defaults | {"petiole_ratio": max(cls.petiole_ratios[1], 0.52)}
        if defaults["petiole_ratio"] or traits.has_any("leaf_attachment", "stalked"):
            return defaults | {"petiole_ratio": cls.petiole_ratios[1]}
        return defaults

    @abstractmethod
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        """Build the leaf above the petiole, `length` long."""

    @override
    def build(self, plant: DrawingRecord, size: float) -> Model:
        petiole_length = size * self.petiole_ratio
        model = place(self.build_lamina(plant, size - petiole_length), UP * petiole_length)
        if petiole_length:
            stalk = self.build_axis(plant, petiole_length + 1, size, taper=0.75)
            is_hairy = plant.traits.is_typically("stem_hairs", "spreading", "bristly", "glandular")
            if is_hairy and size > 2 * MIN_LENGTH_FOR_SURFACE_HAIRS:
                stalk += build_hairs(
                    stalk, int(petiole_length), size**0.5 / 2.5, plant.create_random("petiole")
                )
            if self.has_petiole_glands:
                gland = build_ellipsoid(size / 42, size / 42, PETIOLE_GLAND_COLOR)
                stalk += place(
                    gland, stack_points(np.array([-1, 1]) * size / 65, petiole_length * 0.8)
                )
            model = stalk + model
        if self.sheath_ratio:
            length = size * self.sheath_ratio
            color = mix_colors(plant.stem_color, PALE_UNDERSIDE_COLOR, 0.45)
            model += build_ellipsoid(length, length * 0.48, color, taper=0.2, rib_count=10)
        if self.stipule_ratio:
            shape = BladeShape(min(0.1 + 2 * self.stipule_ratio, 0.6), 0.3, 0.6, 1.2)
            if self.stipule_lobe_count:
                shape = replace(PINNATIFID_STIPULE, lobe_count=self.stipule_lobe_count)
            stipule = build_blade(shape, size * self.stipule_ratio, self.get_paint(plant))
            model = place(stipule, direction=compute_directions([0, 180], 38)) + model
        return stack_layers(model)

    def build_axis(
        self, plant: DrawingRecord, length: float, leaf_size: float, taper: float = 0.5
    ) -> Model:
        """Build a petiole or rachis along +y whose thickness suits a leaf of `leaf_size`."""
        radius = leaf_size**0.75 / 30
        path = stack_points(0, np.linspace(0, length, count_samples(length, 16, 3, 12)))
        return build_tube(
            path, (radius, radius * taper), mix_colors(plant.stem_color, self.color, 0.3)
        )

    def get_outline(self, plant: DrawingRecord) -> BladeShape:
        shape = derive_outline(self.shape, plant.traits)
        low, high = (shape.width_ratio * factor for factor in WIDTH_TOLERANCE)
        width_ratio = min(max(self.width_ratio or shape.width_ratio, low), high)
        return replace(
            shape,
            width_ratio=width_ratio,
            widest_at=self.widest_at or shape.widest_at,
            apex_exponent=self.apex_exponent or shape.apex_exponent,
            base_exponent=self.base_exponent or shape.base_exponent,
            vein_angle=self.vein_angle or shape.vein_angle,
            base_lobe=shape.base_lobe if self.base_lobe is None else self.base_lobe,
            vein_count=self.vein_count or shape.vein_count,
            margin=self.margin,
            tooth_count=self.tooth_count,
            tooth_start=shape.tooth_start if self.tooth_start is None else self.tooth_start,
            asymmetry=self.asymmetry or shape.asymmetry,
            tooth_depth=self.tooth_depth * min(1.3, (width_ratio / 0.5) ** 0.5),
        )

    def get_paint(self, plant: DrawingRecord) -> BladePaint:
        traits = plant.traits
        color = mix_colors(
            self.color, FELT_COLOR, 0.25 * traits.is_typically("leaf_hairs", "felted")
        )
        underside = traits.look_up("leaf_underside", UNDERSIDE_COLORS, "")
        texture = traits.get_typical("leaf_texture")
        is_glossy = traits.is_typically("leaf_color", "dark_glossy") or texture == "fleshy"
        return BladePaint(
            color,
            tip_color=mix_colors(color, SUNLIT_COLOR, 0.22),
            back_color=underside or mix_colors(color, PALE_UNDERSIDE_COLOR, 0.42),
            vein_color=deepen_color(color, 0.75) if self.has_sunken_veins else None,
            vein_opacity=0.2 if texture == "fleshy" else 0.62,
            relief=1.8 if texture == "wrinkled" or self.has_sunken_veins else 1.0,
            has_vein_network=texture != "fleshy",
            gloss=0.3 if is_glossy else 0.0,
        )

    def build_blade(self, plant: DrawingRecord, shape: BladeShape, length: float) -> Model:
        """Build one blade or leaflet with the species' paint, spots and hairs."""
        undulation = (0.1 if self.margin == "wavy" else 0.04) * plant.traits.has_any(
            "leaf_margin", "wavy"
        )
        model = build_blade(shape, length, self.get_paint(plant), undulation)
        if length < MIN_LENGTH_FOR_HAIRS:
            return model
        if self.margin_color is not None:
            model += build_lines(
                model[0].points[:, :, -1] * (0.93, 0.99, 1),
                self.margin_color,
                max(1.2, length / 45),
            )
        random = plant.create_random("leaf surface")
        if plant.traits.is_typically("leaf_color", "spotted"):
            model += build_spots(
                model, 26, length * shape.width_ratio * 0.05, self.spot_color, random
            )
        if self.long_hair_ratio:
            hair_length = length * self.long_hair_ratio
            model += build_margin_hairs(model, int(length * 0.5), hair_length, random, opacity=0.75)
        hair_type = plant.traits.get_typical("leaf_hairs")
        if hair_type in LEAF_HAIRS:
            length_factor, density = LEAF_HAIRS[hair_type]
            hair_length, count = length_factor * length**0.5, int(density * length)
            model += build_margin_hairs(model, count, hair_length, random)
            if hair_type != "ciliate" and length > MIN_LENGTH_FOR_SURFACE_HAIRS:
                model += build_hairs(
                    model,
                    count,
                    hair_length * 1.4,
                    random,
                    lean=1.2,
                    color=FELT_COLOR,
                    opacity=0.45,
                )
        return stack_layers(model)
