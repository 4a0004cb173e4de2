"""Balls, discs and cylinders of crowded flowers, as in clovers, scabiouses and plantains."""

import numpy as np
from numpy.typing import NDArray
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.engine.colors import deepen_color, mix_colors
from florula_content.drawings.engine.model import Model, stack_layers
from florula_content.drawings.engine.solids import (
    build_ellipsoid,
    build_tube,
    distribute_on_ellipsoid,
)
from florula_content.drawings.engine.transforms import (
    FRONT,
    UP,
    compute_directions,
    normalize,
    place,
    tilt,
)
from florula_content.drawings.flowers.floral_parts import build_sepals
from florula_content.drawings.habits.foliage import build_stem_leaf
from florula_content.drawings.inflorescences.stalked import (
    Skeleton,
    StalkedInflorescence,
    build_straight_axis,
)
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.palette import HexColor
from florula_content.drawings.traits import Traits

MIN_VISIBLE_DEPTH = -0.35
WITHERED_COLOR = "#9a6d42"


class DenseHead(StalkedInflorescence):
    """Sizes are layout units. Flowers are listed from the apex to the base of the head."""

    type: str = "dense_head"
    width: float = Field(default=50, gt=0, le=300)  # of the receptacle, without the flowers
    height: float = Field(default=50, gt=0, le=600)
    taper: float = Field(default=0.0, ge=0, le=1.5)  # narrows the apex and widens the base
    coverage: float = Field(default=130, ge=30, le=180)  # degrees from the apex
    sweep: float = Field(default=0.4, ge=-2, le=3)  # turns the flowers towards the apex
    view_tilt: float = Field(default=12, ge=0, le=80)
    marginal_scale: float = Field(default=1.0, gt=0, le=3)
    open_range: tuple[float, float] = (0.0, 1.0)  # the other flowers are buds
    withered_share: float = Field(default=0.0, ge=0, le=1)
    withered_color: HexColor = WITHERED_COLOR
    bud_color: HexColor | None = None
    core_color: HexColor | None = None
    bract_count: int = Field(default=0, ge=0, le=24)
    bract_length: float = Field(default=40, gt=0, le=300)
    bract_width: float = Field(default=0.35, gt=0, le=1.2)
    bract_inclination: float = Field(default=85, ge=10, le=170)
    bract_bend: float = Field(default=-20, ge=-140, le=140)
    leaf_size: float = Field(default=0, ge=0, le=300)  # of a leaf pair directly below the head

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        return {"flower_count": 60, "flower_size": 36, "length": 110}

    @override
    def lay_out(
        self,
        plant: DrawingRecord,
        length: float,
        count: int,
        flower_size: float,
        random: np.random.Generator,
    ) -> Skeleton:
        scale = flower_size / self.flower_size
        positions, normals = distribute_on_ellipsoid(
            count, self.width * scale, self.height * scale, (0, self.coverage)
        )
        positions[:, ::2] *= 1 - self.taper * positions[:, 1:2] / (self.height * scale)
        directions = normalize(normals + UP * self.sweep + random.normal(0, 0.07, normals.shape))
        return Skeleton(
            [build_straight_axis(length)],
            positions,
            positions,
            np.linspace(0, 1, count),
            None,
            directions,
        )

    @override
    def build_in_season(
        self, plant: DrawingRecord, scale: float, variant: int, *, is_fruiting: bool
    ) -> Model:
        factor = scale if scale > 1 else scale**0.4
        size, height = self.flower_size * factor, self.height * factor
        stalk_length = max(self.length * scale - height / 2, height * 0.4)
        skeleton = self.lay_out(
            plant,
            stalk_length,
            self.flower_count,
            size,
            plant.create_random("inflorescence", variant),
        )
        core_color = self.core_color or deepen_color(
            mix_colors(plant.stem_color, plant.flower_color, 0.55), 0.25
        )
        if is_fruiting:
            core_color = WITHERED_COLOR
        core = place(
            build_ellipsoid(
                height * 0.92, self.width * factor * 0.92, core_color, taper=self.taper / 2
            ),
            -UP * height * 0.46,
        )
        head = stack_layers(core, -FRONT * self.width * factor * 0.15) + self._build_flowers(
            plant, skeleton, size, is_fruiting=is_fruiting
        )
        if self.bract_count:
            head += place(
                build_sepals(
                    self.bract_count,
                    self.bract_length * factor,
                    plant.stem_color,
                    self.bract_inclination,
                    self.bract_width,
                    self.bract_bend,
                ),
                -UP * height * 0.45,
            )
        if self.leaf_size:
            leaf = build_stem_leaf(plant, self.leaf_size * factor, 1.0)
            head += place(leaf, (0, -height * 0.5, -size), compute_directions([0, 180], [78, 84]))
        stalk = build_tube(
            skeleton.axes[0], plant.stem.get_peduncle_radius(scale), plant.stem_color
        )
        return stack_layers(stalk, -FRONT * size) + place(
            tilt(head, self.view_tilt), UP * stalk_length
        )

    def _build_flowers(
        self, plant: DrawingRecord, skeleton: Skeleton, size: float, *, is_fruiting: bool
    ) -> Model:
        positions, rank = skeleton.ends, skeleton.maturities
        directions = positions if skeleton.directions is None else skeleton.directions
        is_visible = normalize(positions * (1, 0, 1))[:, 2] > MIN_VISIBLE_DEPTH - np.sin(
            np.radians(self.view_tilt)
        ) - (rank < 0.15)
        scales = np.where(rank > 0.72, self.marginal_scale, 1.0)

        def place_selected(
            organ: Model, is_selected: NDArray[np.bool_], droop: float = 0.0
        ) -> Model:
            selected = is_selected & is_visible
            return (
                place(
                    organ,
                    positions[selected],
                    directions[selected] - UP * droop,
                    UP,
                    scales[selected],
                )
                if selected.any()
                else []
            )

        if is_fruiting:
            return place_selected(
                plant.fruit.build(plant, size * min(plant.fruit.size_ratio, 0.8)), is_visible
            )
        is_withered = rank > 1 - self.withered_share
        is_open = (rank >= self.open_range[0]) & (rank <= self.open_range[1]) & ~is_withered
        model = place_selected(plant.flower.build(plant, size), is_open)
        if not is_open.all():
            bud = (
                build_ellipsoid(size * 0.45, size * 0.26, self.bud_color, taper=0.4)
                if self.bud_color
                else plant.flower.build(plant, size, "bud")
            )
            model += place_selected(bud, ~is_open & ~is_withered)
            model += place_selected(
                build_ellipsoid(size * 0.85, size * 0.32, self.withered_color),
                is_withered,
                self.sweep + 1,
            )
        return model
