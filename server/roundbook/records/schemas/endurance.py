from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from roundbook.records.schemas.fields import DistanceM, DurationSec
from roundbook.schema import ApiModel, Timestamp

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
ElevationM = Annotated[float, Field(ge=-1_000, le=20_000)]
OffsetSec = Annotated[float, Field(ge=0, le=31_536_000)]


class DistanceUnit(StrEnum):
    KILOMETRES = "km"
    MILES = "mi"
    METRES = "m"
    YARDS = "yd"


class IntervalStep(ApiModel):
    duration_sec: DurationSec | None
    distance_m: DistanceM | None


class IntervalBlock(ApiModel):
    kind: Literal["warmup", "repeat", "cooldown"]
    repeat_count: int = Field(ge=1, le=100)
    work: IntervalStep
    recovery: IntervalStep | None


class Route(ApiModel):
    """The track of the session with the same id."""

    start_at: Timestamp
    points: list[tuple[Latitude, Longitude, ElevationM | None, OffsetSec | None]] = Field(
        min_length=2,
        max_length=50_000,
        description="Latitude, longitude, elevation in metres and seconds since startAt.",
    )
