"""Grasses, sedges, rushes, spore plants, conifers and broadleaf woody plants."""

from florula_content.drawings.groups.organ_group import OrganGroup

GROUP = OrganGroup(
    organ_types=(),
    figures={},
)
