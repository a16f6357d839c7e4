from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from roundbook.records.schemas.fields import BodyWeightKg
from roundbook.schema import ApiModel, CatalogKey, LocalDate, Name


class ChecklistItem(ApiModel):
    id: UUID
    text: Name
    is_done: bool


class Camp(ApiModel):
    name: Name
    art: CatalogKey
    start_date: LocalDate
    event_date: LocalDate
    target_weight_kg: BodyWeightKg | None
    weigh_in_lead_days: int = Field(
        ge=0, le=6, description="Days before eventDate on which targetWeightKg is due."
    )
    competition_id: UUID | None
    checklist: list[ChecklistItem] = Field(max_length=50)

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.event_date <= self.start_date:
            raise ValueError("eventDate must be after startDate")
        return self


class WeighIn(ApiModel):
    camp_id: UUID
    date: LocalDate
    weight_kg: BodyWeightKg
