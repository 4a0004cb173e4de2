"""The error that content tools raise for invalid input."""

from typing import TYPE_CHECKING

if TYPE_CHECKING:
    # Every command imports this module at start-up, and pydantic is slow to import.
    from pydantic import ValidationError

MAX_QUOTED_VALUE_LENGTH = 80


class ContentError(Exception):
    """One or more problems that the owner can fix, each described in a single line."""

    def __init__(self, *problems: str, advice: str | None = None) -> None:
        super().__init__(*problems)
        self.problems = problems
        self.advice = advice

    def __str__(self) -> str:
        return "\n".join(self.problems)


def describe_validation_error(error: "ValidationError") -> list[str]:
    """Returns one line per invalid field, naming the field and its value."""
    descriptions = []
    for detail in error.errors():
        field = ".".join(str(part) for part in detail["loc"]) or "record"
        message = detail["msg"].removeprefix("Value error, ")
        if detail["type"] == "missing":
            descriptions.append(f"{field} is missing")
        elif detail["type"] == "extra_forbidden":
            descriptions.append(f"{field} is not a known field")
        else:
            value = repr(detail["input"])[:MAX_QUOTED_VALUE_LENGTH]
            descriptions.append(f"{field} has invalid value {value}: {message}")
    return descriptions
