from typing import Literal, Self

from pydantic import ConfigDict, Field, model_validator

from roundbook.records.schemas.combat import SessionType
from roundbook.records.schemas.fields import Attire, Discipline, DistanceM, DurationSec
from roundbook.records.schemas.strength import RepCount
from roundbook.schema import ApiModel, LocalDate, Name, Notes, OptionalName, StorableText

KG_PER_POUND = 0.45359237
MAX_WEIGHT_KG = 500
TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class CoachTurn(ApiModel):
    role: Literal["user", "coach"]
    text: Notes


class CoachRequest(ApiModel):
    message: StorableText = Field(min_length=1, max_length=2_000)
    history: list[CoachTurn] = Field(max_length=10, description="Earlier turns, oldest first.")
    context: StorableText = Field(max_length=16_000, description="The athlete's training summary.")


class CoachReply(ApiModel):
    text: Notes = Field(min_length=1)


class DraftRequest(ApiModel):
    transcript: StorableText = Field(min_length=1, max_length=6_000)
    spoken_on: LocalDate
    spoken_at: str = Field(pattern=TIME_OF_DAY_PATTERN, description="Local time, as HH:MM.")
    unit_system: Literal["metric", "imperial"]
    disciplines: list[Discipline] = Field(max_length=len(Discipline))


class ModelOutput(ApiModel):
    """Models omit what was not said and may add fields of their own."""

    model_config = ConfigDict(extra="ignore", str_strip_whitespace=True)


class DraftSet(ModelOutput):
    reps: RepCount | None = None
    weight: float | None = Field(None, ge=0, description="In the exercise's weightUnit.")
    rpe: float | None = Field(None, ge=1, le=10, multiple_of=0.5)
    is_warmup: bool | None = None
    duration_sec: DurationSec | None = None
    distance_m: DistanceM | None = None


class DraftExercise(ModelOutput):
    name: Name
    weight_unit: Literal["kg", "lb"]
    sets: list[DraftSet] = Field(max_length=50)

    @model_validator(mode="after")
    def validate_weights(self) -> Self:
        kg_per_unit = KG_PER_POUND if self.weight_unit == "lb" else 1
        if any((item.weight or 0) * kg_per_unit > MAX_WEIGHT_KG for item in self.sets):
            raise ValueError(f"weight must not exceed {MAX_WEIGHT_KG} kg")
        return self


class DraftSparringNote(ModelOutput):
    partner_name: OptionalName | None = None
    round_count: int | None = Field(None, ge=1, le=100)
    text: Notes | None = None
    landed: list[Name] | None = Field(None, max_length=50)
    conceded: list[Name] | None = Field(None, max_length=50)


class SpokenSession(ModelOutput):
    """What the athlete said about one session. A missing or null field was not said."""

    discipline: Discipline | None = None
    date: LocalDate | None = None
    start_time: str | None = Field(None, pattern=TIME_OF_DAY_PATTERN, description="HH:MM")
    duration_min: int | None = Field(None, ge=1, le=1_440)
    intensity: int | None = Field(None, ge=1, le=10)
    activity_name: Name | None = Field(None, description="The sport of a team_sport or other.")
    session_type: SessionType | None = None
    attire: Attire | None = None
    round_count: int | None = Field(None, ge=0, le=100)
    round_sec: int | None = Field(None, ge=1, le=3_600)
    rest_sec: int | None = Field(None, ge=0, le=3_600)
    techniques: list[Name] | None = Field(None, max_length=50)
    sparring_notes: list[DraftSparringNote] | None = Field(None, max_length=30)
    exercises: list[DraftExercise] | None = Field(None, max_length=30)
    distance_m: DistanceM | None = None
    notes: Notes | None = None
