"""Composites, umbellifers and herbs with radial flowers."""

from florula_content.drawings.groups.organ_group import OrganGroup

GROUP = OrganGroup(
    organ_types=(),
    figures={},
)
