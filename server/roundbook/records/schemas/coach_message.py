from typing import Literal

from roundbook.schema import ApiModel, Notes, Timestamp


class CoachMessage(ApiModel):
    role: Literal["user", "coach"]
    text: Notes
    created_at: Timestamp
