"""Read access to the identification traits of one species."""

from collections.abc import Mapping
from typing import TypeVar

from pydantic import ConfigDict, RootModel

Value = TypeVar("Value")


class Traits(RootModel[dict[str, tuple[str, ...]]]):
    """Trait values by trait code. The first value of a trait is the typical one."""

    model_config = ConfigDict(frozen=True)

    def get_values(self, code: str) -> tuple[str, ...]:
        return self.root.get(code, ())

    def get_typical(self, code: str, default: str = "") -> str:
        return next(iter(self.get_values(code)), default)

    def is_typically(self, code: str, *values: str) -> bool:
        """Return whether the first value of trait `code` is among `values`."""
        return self.get_typical(code) in values

    def has_any(self, code: str, *values: str) -> bool:
        """Return whether any value of trait `code` is among `values`."""
        return any(value in values for value in self.get_values(code))

    def look_up(self, code: str, table: Mapping[str, Value], default: Value) -> Value:
        """Return the entry of `table` for the typical value of trait `code`."""
        return table.get(self.get_typical(code), default)

    def look_up_mean(self, code: str, table: Mapping[str, float], default: float) -> float:
        """Return the mean entry of `table` over all values of a size or count trait."""
        entries = [table[value] for value in self.get_values(code) if value in table]
        return sum(entries) / len(entries) if entries else default

    def replace(self, **typical_values: str | None) -> "Traits":
        """Return a copy with new single values; None keeps a trait unchanged."""
        changes = {code: (value,) for code, value in typical_values.items() if value}
        return Traits(self.root | changes)
