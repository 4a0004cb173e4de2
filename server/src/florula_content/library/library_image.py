"""One row of an image library's CSV file."""

from collections.abc import Mapping
from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    ValidationError,
    ValidationInfo,
    field_validator,
)

from florula_content.errors import ContentError, describe_validation_error
from florula_content.library.licenses import LICENSES_WITHOUT_ATTRIBUTION, normalize_license
from florula_content.models.trait import ImageOrgan
from florula_content.tables import REPLACEMENT_CHARACTER

COLUMNS = (
    "species_id",
    "scientific_name",
    "file",
    "url",
    "kind",
    "organ",
    "is_quiz_image",
    "author",
    "license",
    "source_url",
)

WebAddress = Annotated[str, Field(pattern=r"^(https?://[^\s/].*)?$")]


class LibraryImage(BaseModel):
    """Columns that the owner has added are kept as extra fields."""

    model_config = ConfigDict(frozen=True, extra="allow")

    species_id: int
    scientific_name: str
    file: str = ""
    url: WebAddress = ""
    kind: Literal["photo", "plate"] = "photo"
    organ: ImageOrgan | None = None
    is_quiz_image: bool | None = None
    license: Annotated[str, AfterValidator(normalize_license)]
    author: str = Field(default="", validate_default=True)
    source_url: WebAddress = ""

    @field_validator("kind", "organ", mode="before")
    @classmethod
    def convert_to_lower_case(cls, value: str) -> str:
        return value.lower()

    @field_validator("is_quiz_image", mode="before")
    @classmethod
    def remove_decimal_point(cls, value: str) -> str:
        """Data frames export an integer column with empty cells as 1.0 and 0.0."""
        return value.removesuffix(".0")

    @field_validator("author")
    @classmethod
    def check_author(cls, author: str, info: ValidationInfo) -> str:
        license_name = info.data.get("license")
        if not author and license_name and license_name not in LICENSES_WITHOUT_ATTRIBUTION:
            raise ValueError(f"license {license_name} requires a credit")
        return author

    def get_cells(self) -> dict[str, str]:
        """Returns the CSV cells by column name."""
        return {
            column: "" if value is None else str(int(value) if isinstance(value, bool) else value)
            for column, value in self
        }


def parse_library_image(cells: Mapping[str, str]) -> LibraryImage:
    """Returns the image that the cells of a row describe, or raises a ContentError."""
    for column, cell in cells.items():
        if REPLACEMENT_CHARACTER in cell:
            raise ContentError(f'{column} {cell!r} is not UTF-8; save the file as "CSV UTF-8"')
    try:
        return LibraryImage.model_validate({name: cell for name, cell in cells.items() if cell})
    except ValidationError as error:
        raise ContentError(*describe_validation_error(error)) from error


def get_image_path(directory: Path, file: str) -> Path:
    """Returns the path of file without checking it. file may use Windows separators."""
    return directory / file.replace("\\", "/")


def resolve_image_path(directory: Path, file: str) -> Path:
    """Returns the existing file below directory, following symbolic links before the check."""
    path = get_image_path(directory, file).resolve()
    if not path.is_relative_to(directory.resolve()):
        raise ContentError(f"file {file!r} is outside {directory}")
    if not path.is_file():
        raise ContentError(f"file {file!r} does not exist in {directory}")
    return path
