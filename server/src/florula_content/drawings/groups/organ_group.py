"""The table type that lists what one botanical group contributes."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from florula_content.drawings.organs import Figure, Organ


@dataclass(frozen=True)
class OrganGroup:
    """Organ types of all kinds, in order of precedence, and figures by name."""

    organ_types: tuple[type[Organ], ...] = ()
    figures: Mapping[str, Figure] = field(default_factory=dict)
