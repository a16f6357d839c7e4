from typing import Literal
from uuid import UUID

from pydantic import Field

from roundbook.records.schemas.fields import Attire, BodyWeightKg, DurationSec
from roundbook.schema import ApiModel, CatalogKey, Link, LocalDate, Name, Notes, OptionalName


class CompetitionMatch(ApiModel):
    id: UUID
    opponent: OptionalName
    stage: OptionalName
    outcome: Literal["win", "loss", "draw", "no_contest", "bye", "walkover", "scheduled"]
    method: Name | None
    technique: Name | None = Field(description="The finishing technique.")
    own_score: int | None = Field(ge=-99, le=999)
    opponent_score: int | None = Field(ge=-99, le=999)
    end_round: int | None = Field(ge=1, le=20)
    end_time_sec: DurationSec | None
    notes: Notes
    video_url: Link | None


class CompetitionEntry(ApiModel):
    id: UUID
    division: OptionalName
    attire: Attire | None
    age_group: OptionalName
    rank: OptionalName
    weight_class: OptionalName
    weight_limit_kg: BodyWeightKg | None
    weigh_in_kg: BodyWeightKg | None
    placement: int | None = Field(ge=1, le=999)
    result: OptionalName
    matches: list[CompetitionMatch] = Field(max_length=30)


class Competition(ApiModel):
    name: Name
    date: LocalDate
    location: OptionalName
    art: CatalogKey
    ruleset: Name
    notes: Notes
    entries: list[CompetitionEntry] = Field(max_length=10)
