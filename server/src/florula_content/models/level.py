"""Certificate levels and the formats of their mock exams."""

from typing import Annotated

from pydantic import Field, NonNegativeFloat, NonNegativeInt, PositiveFloat, PositiveInt

from florula_content.models.base import ContentRecord, Text

Percent = Annotated[int, Field(ge=1, le=100)]


class Level(ContentRecord):
    code: Text
    certificate_name: Text
    species_count: NonNegativeInt
    contained_in: Text | None = None
    is_approximate: bool


class ExamFormat(ContentRecord):
    level_code: Text
    question_count: PositiveInt
    time_limit_seconds: PositiveInt
    species_points: PositiveFloat
    genus_points: NonNegativeFloat
    family_points: NonNegativeFloat
    pass_percent: Percent
    distinction_percent: Percent
    accepts_german_names: bool
    is_practice: bool
