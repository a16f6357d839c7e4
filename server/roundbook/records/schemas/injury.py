from typing import Literal

from pydantic import Field

from roundbook.schema import ApiModel, CatalogKey, LocalDate, Name, Notes


class PainEntry(ApiModel):
    date: LocalDate
    pain: int = Field(ge=0, le=10)


class PastResolution(ApiModel):
    """The injury was inactive from `resolved_at` until the day before `reopened_at`."""

    resolved_at: LocalDate
    reopened_at: LocalDate


class Injury(ApiModel):
    body_part: Name
    region: CatalogKey | None = Field(description="The body map region, such as head or knee.")
    side: Literal["left", "right", "both"] | None
    started_at: LocalDate
    resolved_at: LocalDate | None
    past_resolutions: list[PastResolution] = Field(max_length=500)
    pain_history: list[PainEntry] = Field(min_length=1, max_length=2_000)
    notes: Notes
