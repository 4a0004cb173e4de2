"""Herbs with bilateral or tubular flowers, bulbs, climbers and aquatics."""

from florula_content.drawings.groups.organ_group import OrganGroup

GROUP = OrganGroup(
    organ_types=(),
    figures={},
)
