from typing import Literal

from pydantic import Field

from roundbook.schema import ApiModel, CatalogKey, LocalDate, Name, Notes


class PainEntry(ApiModel):
    date: LocalDate
    pain: int = Field(ge=0, le=10)


class Injury(ApiModel):
    body_part: Name
    region: CatalogKey | None = Field(description="The body map region, such as head or knee.")
    side: Literal["left", "right", "both"] | None
    started_at: LocalDate
    resolved_at: LocalDate | None
    pain_history: list[PainEntry] = Field(min_length=1, max_length=2_000)
    notes: Notes
