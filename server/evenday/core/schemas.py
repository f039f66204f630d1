"""The base schema and the field types that all request and response schemas share."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    GetPydanticSchema,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import core_schema

DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
DATE_TIME_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}T.+")
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_unstorable_characters(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("Text must not contain NUL or unpaired surrogates")
    return text


def bounded_text(min_length: int = 0, max_length: int | None = None) -> GetPydanticSchema:
    """Return the annotation for client-supplied text: `Annotated[str, bounded_text(1, 40)]`.

    Lengths count Unicode code points. Text that PostgreSQL cannot store is rejected.
    """
    return GetPydanticSchema(
        lambda _source, _handler: core_schema.no_info_after_validator_function(
            reject_unstorable_characters,
            core_schema.str_schema(min_length=min_length, max_length=max_length),
        )
    )


Text = Annotated[str, bounded_text()]


def require_format(pattern: re.Pattern[str], example: str) -> BeforeValidator:
    """Return a validator that stops Pydantic from reading a number as a Unix time."""

    def validate_format(value: object) -> object:
        if not (isinstance(value, str) and pattern.fullmatch(value)):
            raise ValueError(f"Input should have the format {example}")
        return value

    return BeforeValidator(validate_format)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Return `instant` in UTC at JavaScript's precision, so both sides order it alike."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's `toISOString` does, so the results sort as strings."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds")[:-6] + "Z"


DateInput = Annotated[date, require_format(DATE_PATTERN, "2026-03-10")]

InstantInput = Annotated[
    AwareDatetime,
    # The bounds keep conversion to UTC within the range of `datetime`.
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    require_format(DATE_TIME_PATTERN, "2026-03-10T09:30:00.000Z"),
    AfterValidator(truncate_to_milliseconds),
]

Instant = Annotated[
    datetime,
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
