from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from roundbook.records.schemas.fields import HeartRate
from roundbook.schema import ApiModel, CatalogKey, Link, LocalDate, Name, Notes, OptionalName


class SessionType(StrEnum):
    CLASS = "class"
    DRILLING = "drilling"
    SPARRING = "sparring"
    PADS = "pads"
    BAG = "bag"
    OPEN_MAT = "open_mat"
    COMPETITION = "competition"


class Round(ApiModel):
    work_sec: int = Field(ge=1, le=3_600)
    rest_sec: int = Field(ge=0, le=3_600)
    avg_hr: HeartRate | None


class SparringNote(ApiModel):
    id: UUID
    partner_id: UUID | None
    partner_name: OptionalName = Field(description="Shown when the partner record is missing.")
    round_count: int = Field(ge=1, le=100)
    text: Notes
    landed: list[Name] = Field(max_length=50, description="One item for each time it landed.")
    conceded: list[Name] = Field(max_length=50)
    trouble_positions: list[Name] = Field(max_length=20)
    contact_level: Literal["light", "medium", "hard"] | None


class Partner(ApiModel):
    name: Name
    rank_system: CatalogKey | None
    rank: CatalogKey | None
    note: Notes
    merged_ids: list[UUID] = Field(
        max_length=100, description="Partners merged into this one. Notes keep those ids."
    )


class SkillLevelChange(ApiModel):
    date: LocalDate
    level: int = Field(ge=1, le=5)


class Skill(ApiModel):
    art: CatalogKey
    name: Name
    former_names: list[Name] = Field(
        max_length=100, description="Earlier names, which sessions and matches still hold."
    )
    category: CatalogKey
    level_history: list[SkillLevelChange] = Field(max_length=500)
    notes: Notes
    video_url: Link | None
    is_focus: bool
