"""Lobed leaves whose outline is listed point by point in a template."""

from typing import ClassVar

from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.curves import sample_spline
from florula_content.drawings.engine.model import Model
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord

SPLINE_STEPS = 4
MIN_LENGTH_FOR_SPLINE = 60
PALMATE_SPREAD = 95


class TracedLeaf(BladeLeaf):
    """`outline` lists the right half from the base (0, 0) to the apex near (0, 1).

    `vein_tips` holds the indices of the points in which lateral veins end. Every point must be
    visible from the midrib along `vein_angle`, or from the base if the venation is palmate.
    """

    petiole_ratios: ClassVar[tuple[float, float]] = (0.28, 0.4)

    type: str = "traced"
    outline: tuple[tuple[float, float], ...] = Field(
        default=((0, 0), (0.3, 0.4), (0, 1)), min_length=3
    )
    vein_tips: tuple[int, ...] = Field(default=(1,), min_length=1)
    is_rounded: bool = False

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        steps = SPLINE_STEPS if self.is_rounded and length > MIN_LENGTH_FOR_SPLINE else 1
        points = sample_spline(self.outline, (len(self.outline) - 1) * steps + 1)
        is_palmate = plant.traits.is_typically("leaf_venation", "palmate")
        shape = BladeShape(
            traced_outline=tuple((max(x, 0.0), y) for x, y in points.tolist()),
            traced_vein_tips=tuple(index * steps for index in self.vein_tips),
            margin=self.margin,
            tooth_count=self.tooth_count,
            tooth_depth=self.tooth_depth,
            tooth_start=self.tooth_start or 0.1,
            lobe_count=2 * len(self.vein_tips) + 1,
            palmate_spread=PALMATE_SPREAD * is_palmate,
            venation="palmate" if is_palmate else "pinnate",
            vein_angle=self.vein_angle or 48,
        )
        return self.build_blade(plant, shape, length / max(1, float(points[:, 0].max()) * 1.6))
