"""Organ types and figures that apply to any flowering plant."""

from florula_content.drawings.groups.organ_group import OrganGroup

GROUP = OrganGroup(
    organ_types=(),
    figures={},
)
