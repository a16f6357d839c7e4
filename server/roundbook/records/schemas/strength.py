from enum import StrEnum
from typing import Annotated

from pydantic import Field

from roundbook.records.schemas.fields import DistanceM, DurationSec
from roundbook.schema import ApiModel, CatalogKey, Name, Notes

RepCount = Annotated[int, Field(ge=1, le=100)]


class ExerciseKind(StrEnum):
    WEIGHTED = "weighted"
    BODYWEIGHT = "bodyweight"
    ASSISTED = "assisted"
    TIMED = "timed"
    DISTANCE = "distance"


class StrengthSet(ApiModel):
    reps: RepCount | None
    weight_kg: float = Field(ge=0, le=500, description="The assistance, for assisted exercises.")
    rpe: float | None = Field(ge=1, le=10, multiple_of=0.5)
    is_warmup: bool
    duration_sec: DurationSec | None
    distance_m: DistanceM | None


class SessionExercise(ApiModel):
    exercise_id: CatalogKey
    name: Name = Field(description="Shown when the exercise is missing from the catalogue.")
    kind: ExerciseKind
    notes: Notes
    sets: list[StrengthSet] = Field(max_length=200)


class Exercise(ApiModel):
    """A custom exercise. The built-in catalogue ships with the app."""

    name: Name
    muscle_group: CatalogKey
    equipment: CatalogKey
    kind: ExerciseKind
    instructions: Notes


class TemplateItem(ApiModel):
    exercise_id: CatalogKey
    sets: int = Field(ge=1, le=200)
    reps: RepCount | None


class Template(ApiModel):
    name: Name
    items: list[TemplateItem] = Field(max_length=100)
