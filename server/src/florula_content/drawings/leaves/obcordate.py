"""Three heart-shaped leaflets that meet at their points."""

from typing_extensions import override

from florula_content.drawings.engine.blade_shape import BladeShape
from florula_content.drawings.engine.model import Model
from florula_content.drawings.engine.transforms import compute_directions, place
from florula_content.drawings.leaves.blade_leaf import BladeLeaf
from florula_content.drawings.organs import DrawingRecord

OBCORDATE_LEAFLET = BladeShape(1.12, 0.7, 1.0, 0.5, angularity=0.25, notch=0.24, vein_count=3)


class ObcordateLeaf(BladeLeaf):
    type: str = "obcordate"

    @override
    def build_lamina(self, plant: DrawingRecord, length: float) -> Model:
        leaflet = self.build_blade(plant, OBCORDATE_LEAFLET, length * 0.75)
        return place(leaflet, direction=compute_directions(0, [-112, 112, 0]))
