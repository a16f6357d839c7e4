from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from roundbook.records.schemas.combat import Round, SessionType, SparringNote
from roundbook.records.schemas.endurance import DistanceUnit, IntervalBlock
from roundbook.records.schemas.fields import (
    Attire,
    Discipline,
    DistanceM,
    DurationSec,
    HeartRate,
)
from roundbook.records.schemas.strength import SessionExercise
from roundbook.schema import ApiModel, LocalDate, Name, Notes, StorableText, Timestamp

SessionSource = Literal[
    "manual",
    "voice",
    "watch",
    "health",
    "csv_strava",
    "csv_hevy",
    "csv_strong",
    "csv_fitbod",
    "csv_garmin",
]
Tag = Annotated[StorableText, Field(min_length=1, max_length=40)]
ZoneSec = Annotated[int, Field(ge=0, le=86_400)]


class TrainingSession(ApiModel):
    discipline: Discipline
    source: SessionSource
    external_id: Name | None
    merged_ids: list[UUID] = Field(max_length=50, description="Duplicates merged into this one.")
    start_at: Timestamp
    utc_offset_min: int = Field(ge=-840, le=840, description="Offset where it took place.")
    local_date: LocalDate
    duration_min: int = Field(ge=1, le=1_440)
    intensity: int | None = Field(ge=1, le=10)
    load: float = Field(ge=0, le=14_400)
    routine_name: Name | None
    activity_name: Name | None = Field(description="The sport of a team or other session.")
    notes: Notes
    tags: list[Tag] = Field(max_length=20)

    session_type: SessionType | None
    attire: Attire | None
    rounds: list[Round] = Field(max_length=100)
    techniques: list[Name] = Field(max_length=50)
    sparring_notes: list[SparringNote] = Field(max_length=100)
    competition_id: UUID | None

    exercises: list[SessionExercise] = Field(max_length=100)

    distance_m: DistanceM | None
    distance_unit: DistanceUnit | None
    moving_sec: DurationSec | None = Field(description="Exact time, for pace.")
    intervals: list[IntervalBlock] = Field(max_length=50)
    avg_hr: HeartRate | None
    hr_zone_sec: list[ZoneSec] | None = Field(min_length=5, max_length=5)
