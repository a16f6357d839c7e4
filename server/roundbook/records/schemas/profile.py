from enum import StrEnum
from typing import Literal

from pydantic import Field

from roundbook.records.schemas.fields import Discipline
from roundbook.schema import ApiModel, StorableText, Timestamp


class ImportSource(StrEnum):
    STRAVA = "strava"
    HEVY = "hevy"
    STRONG = "strong"
    FITBOD = "fitbod"
    GARMIN = "garmin"


class Profile(ApiModel):
    display_name: StorableText = Field(min_length=1, max_length=40)
    birth_year: int | None = Field(ge=1900, le=2100)
    max_hr: int | None = Field(ge=100, le=250)
    resting_hr: int | None = Field(ge=20, le=120)
    unit_system: Literal["metric", "imperial"]
    disciplines: list[Discipline] = Field(max_length=len(Discipline))
    import_sources: list[ImportSource] = Field(max_length=len(ImportSource))
    created_at: Timestamp
