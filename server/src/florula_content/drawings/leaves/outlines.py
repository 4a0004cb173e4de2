"""Blade proportions for the leaf values of the trait vocabulary."""

from dataclasses import replace

from florula_content.drawings.engine.blade_shape import BladeShape, Venation
from florula_content.drawings.traits import Traits

LEAF_OUTLINES = {
    "needle": BladeShape(0.07, 0.4, 0.3, 0.4, venation="midrib_only"),
    "scale": BladeShape(0.4, 0.25, 0.5, 1.0, base_width=0.6, venation="midrib_only"),
    "thread": BladeShape(0.035, 0.4, 0.3, 0.5, venation="none"),
    "linear": BladeShape(0.09, 0.4, 0.45, 0.65),
    "lanceolate": BladeShape(0.24, 0.38, 0.9, 1.05, vein_count=7, vein_angle=36),
    "elliptic": BladeShape(0.44, 0.5, 0.8, 0.85),
    "ovate": BladeShape(0.58, 0.34, 0.65, 1.0),
    "obovate": BladeShape(0.42, 0.68, 1.25, 0.7, vein_angle=40),
    "round": BladeShape(0.95, 0.48, 0.5, 0.55, vein_count=5),
    "heart": BladeShape(0.92, 0.27, 0.5, 1.0, base_lobe=0.36, vein_count=6),
    "kidney": BladeShape(1.65, 0.36, 0.55, 0.5, base_lobe=0.85, vein_count=5),
    "arrow": BladeShape(0.56, 0.05, 1.0, 0.8, angularity=0.3, base_lobe=0.32),
    "triangular": BladeShape(0.8, 0.12, 0.7, 0.95, angularity=0.7, base_lobe=0.06),
    "diamond": BladeShape(0.64, 0.4, 0.95, 1.0, angularity=0.75),
}
# A template's width_ratio is clamped to these multiples of the outline's own ratio.
WIDTH_TOLERANCE = (0.5, 1.75)
ROUNDED_APEX_EXPONENT = 0.52
LONG_APEX_EXPONENT = 1.6
TOOTH_COUNTS = {"serrate": 17, "double_serrate": 24, "toothed": 13, "crenate": 13, "spiny": 9}
TOOTH_DEPTHS = {
    "serrate": 0.032,
    "double_serrate": 0.055,
    "toothed": 0.036,
    "crenate": 0.034,
    "spiny": 0.085,
}
VENATIONS: dict[str, Venation] = {
    "palmate": "palmate",
    "parallel": "parallel",
    "midrib_only": "midrib_only",
}


def derive_outline(shape_name: str, traits: Traits) -> BladeShape:
    """Return the outline `shape_name` with the tip, base and venation in `traits`."""
    shape = LEAF_OUTLINES[shape_name]
    is_narrow = shape.width_ratio < LEAF_OUTLINES["lanceolate"].width_ratio
    if not is_narrow:
        shape = _apply_base(_apply_tip(shape, traits.get_typical("leaf_tip")), traits)
    elif not traits.is_typically("leaf_attachment", "stalked"):
        shape = replace(shape, base_width=0.55)
    return replace(shape, venation=traits.look_up("leaf_venation", VENATIONS, shape.venation))


def _apply_tip(shape: BladeShape, tip: str) -> BladeShape:
    if tip in ("rounded", "notched"):
        return replace(
            shape, apex_exponent=ROUNDED_APEX_EXPONENT, notch=0.12 if tip == "notched" else 0
        )
    if tip == "long_pointed":
        return replace(shape, apex_exponent=LONG_APEX_EXPONENT)
    return shape


def _apply_base(shape: BladeShape, traits: Traits) -> BladeShape:
    base = traits.get_typical("leaf_base")
    if traits.has_any("leaf_base", "asymmetric"):
        shape = replace(shape, asymmetry=0.3)
    if shape.base_lobe:
        return shape
    if base == "heart":
        return replace(shape, base_exponent=0.42, base_lobe=0.42 * shape.width_ratio)
    if base == "eared":
        return replace(shape, base_width=0.45, base_lobe=0.1)
    if base in ("rounded", "asymmetric"):
        return replace(shape, base_exponent=min(shape.base_exponent, 0.55))
    return replace(shape, base_exponent=max(shape.base_exponent, 0.95))
