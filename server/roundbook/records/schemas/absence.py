from typing import Literal, Self

from pydantic import model_validator

from roundbook.schema import ApiModel, LocalDate


class Absence(ApiModel):
    start_date: LocalDate
    end_date: LocalDate
    reason: Literal["vacation", "planned", "other"]

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self
