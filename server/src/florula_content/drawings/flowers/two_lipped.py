"""Two-lipped flowers. The upper_lip trait selects the form of the upper lip."""

from typing import ClassVar

import numpy as np
from pydantic import Field
from typing_extensions import override

from florula_content.drawings.flowers.assembled import CalyxTubeFlower, create_spur
from florula_content.drawings.flowers.floral_parts import MIN_SIZE_FOR_STAMENS, STAMEN_COUNTS
from florula_content.drawings.flowers.part_shapes import FloralPart, PartColor
from florula_content.drawings.organs import Defaults, DrawingRecord
from florula_content.drawings.traits import Traits

SPUR_LENGTHS = {"short": 0.22, "long": 0.6}
STAMEN_TIP_COLOR = "#6b4a55"


class TwoLippedFlower(CalyxTubeFlower):
    """Angles are degrees from the flower's axis, away from the throat."""

    enlargement: ClassVar[float] = 1.3

    type: str = "two_lipped"
    display_direction: tuple[float, float, float] = (-1.0, 0.15, 0.62)
    tube_length: float = Field(default=0.6, gt=0, le=1.5)
    tube_radius: float = Field(default=0.085, gt=0, le=0.4)
    tube_rise: float = Field(default=0.08, ge=-0.3, le=0.6)
    tube_color: PartColor = "flower"
    hood_length: float = Field(default=0.45, gt=0, le=1.2)
    hood_radius: float = Field(default=0.11, gt=0, le=0.4)
    hood_angle: float = Field(default=50, ge=-20, le=120)
    hood_curve: float = Field(default=85, ge=0, le=200)
    hood_flattening: float = Field(default=1.0, gt=0, le=2)
    hood_color: PartColor = "flower"
    hood_hair_count: int = Field(default=0, ge=0, le=300)
    upper_lobe_count: int = Field(default=2, ge=1, le=4)
    lip_length: float = Field(default=0.4, gt=0, le=1.2)
    lip_width: float = Field(default=0.85, gt=0, le=1.6)
    lip_angle: float = Field(default=42, ge=-20, le=120)
    lip_notch: float = Field(default=0.1, ge=0, le=0.5)
    lip_lobe_count: int = Field(default=3, ge=1, le=5)
    side_lobe_scale: float = Field(default=0.68, gt=0, le=1.2)
    lip_color: PartColor = "flower"
    throat_color: PartColor | None = None
    mark_color: PartColor = "dark"
    spot_count: int = Field(default=0, ge=0, le=60)
    vein_opacity: float = Field(default=0.14, ge=0, le=1)
    stamen_length: float = Field(default=0.0, ge=0, le=1.2)
    spur_length: float = Field(default=0.0, ge=0, le=1.5)

    @classmethod
    @override
    def matches(cls, traits: Traits) -> bool:
        return traits.is_typically("flower_shape", "two_lipped")

    @classmethod
    @override
    def derive_defaults(cls, traits: Traits) -> Defaults:
        defaults: Defaults = {
            "spur_length": traits.look_up("spur", SPUR_LENGTHS, 0.0),
            "spot_count": 12 * traits.has_any("flower_markings", "spotted"),
            "vein_opacity": 0.6 if traits.has_any("flower_markings", "veined") else 0.14,
        }
        if traits.is_typically("upper_lip", "absent"):
            defaults |= {"stamen_length": 0.28, "lip_length": 0.52}
        if traits.is_typically("upper_lip", "flat", "closed_throat"):
            defaults |= {"hood_length": 0.3}
        return defaults

    @override
    def list_parts(self, plant: DrawingRecord) -> list[FloralPart]:
        length, radius, rise = self.tube_length, self.tube_radius, self.tube_rise
        mouth_angle = float(np.arctan2(rise * 0.7, length * 0.32))
        lip_origin = (
            length - 0.07 + radius * np.sin(mouth_angle),
            radius * 0.7 * np.cos(mouth_angle) - rise,
        )
        parts = [
            self.create_calyx(),
            FloralPart(
                form="shell",
                path=(
                    (min(self.calyx_length * 0.4, length * 0.4), 0),
                    (length * 0.68, rise * 0.3),
                    (length, rise),
                ),
                radii=(radius * 0.55, radius * 0.75, radius * 1.1),
                color=self.tube_color,
                base_color="pale",
                wrap=-360,
            ),
            FloralPart(
                origin=lip_origin,
                azimuths=(180,),
                length=self.lip_length,
                width=self.lip_width,
                base_width=min(2 * radius / (self.lip_length * self.lip_width), 0.7),
                widest_at=0.7,
                notch=self.lip_notch,
                inclination=self.lip_angle,
                bend=40,
                cup=0,
                fold=-0.45,
                lobe_count=self.lip_lobe_count,
                lobe_spread=52,
                lobe_scale=self.side_lobe_scale,
                color=self.lip_color,
                base_color=self.throat_color,
                mark_color=self.mark_color,
                spot_count=self.spot_count,
                vein_opacity=self.vein_opacity,
            ),
            *self._list_upper_lip_parts(plant.traits.get_typical("upper_lip", "hooded")),
        ]
        if self.stamen_length:
            parts.append(
                FloralPart(
                    form="stamens",
                    origin=(length, rise + radius * 0.5),
                    count=plant.traits.look_up("stamen_count", STAMEN_COUNTS, 4),
                    length=self.stamen_length,
                    inclination=16,
                    width=0.3,
                    color=STAMEN_TIP_COLOR,
                    base_color="pale",
                    min_size=MIN_SIZE_FOR_STAMENS,
                )
            )
        if self.spur_length:
            parts.append(
                create_spur(
                    (length * 0.45, -radius * 0.7), self.spur_length, 0.05, 0.35, self.tube_color
                )
            )
        return parts

    def _list_upper_lip_parts(self, form: str) -> list[FloralPart]:
        length, radius, rise = self.tube_length, self.tube_radius, self.tube_rise
        if form == "absent":
            return []
        if form in ("hooded", "beaked"):
            return [self._create_hood(has_beak=form == "beaked")]
        lip = FloralPart(
            origin=(length - 0.04, rise + radius * 0.7),
            length=self.hood_length,
            width=0.8,
            inclination=self.hood_angle,
            bend=25,
            cup=0,
            fold=-0.35,
            lobe_count=self.upper_lobe_count,
            lobe_spread=10 * self.upper_lobe_count,
            lobe_scale=1,
            color=self.hood_color,
            vein_opacity=self.vein_opacity,
            mark_color=self.mark_color,
        )
        if form == "flat":
            return [lip]
        palate = FloralPart(
            form="shell",
            path=((length - 0.06, rise), (length + 0.17, rise - 0.04)),
            radii=(0.07, 0.095, 0.09, 0.07, 0),
            flattening=1.2,
            color="accent",
        )
        return [lip, palate]

    def _create_hood(self, *, has_beak: bool) -> FloralPart:
        headings = np.radians(self.hood_angle - self.hood_curve * np.linspace(0, 1, 5) ** 1.3)
        steps = np.column_stack([np.cos(headings), np.sin(headings)]) * self.hood_length / 5
        path = np.vstack([(0, 0), steps.cumsum(axis=0)])
        profile = (0.9, 1, 1, 0.45, 0.2, 0.12) if has_beak else (0.8, 0.85, 1, 1.05, 0.8, 0.08)
        return FloralPart(
            form="shell",
            origin=(self.tube_length - 0.05, self.tube_rise),
            path=tuple(map(tuple, path)),
            radii=tuple(self.hood_radius * share for share in profile),
            wrap=235,
            flattening=self.hood_flattening,
            color=self.hood_color,
            hair_count=self.hood_hair_count,
        )
