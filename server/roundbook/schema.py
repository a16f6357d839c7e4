"""The base model and field types shared by every API schema."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        # An unknown field would be dropped silently, which loses data from a newer app.
        extra="forbid",
    )


def format_timestamp(value: datetime) -> str:
    """Match JavaScript's `toISOString`, so the app can compare timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# PostgreSQL cannot store NUL. Matching a pattern also rejects lone surrogates.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"
StorableText = Annotated[str, Field(pattern=STORABLE_TEXT_PATTERN)]
Name = Annotated[StorableText, Field(min_length=1, max_length=120)]
OptionalName = Annotated[StorableText, Field(max_length=120)]
Notes = Annotated[StorableText, Field(max_length=10_000)]
Link = Annotated[StorableText, Field(max_length=2_000)]
# A key into one of the app's catalogues, or the UUID of a custom entry.
CatalogKey = Annotated[StorableText, Field(min_length=1, max_length=64)]

LocalDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
