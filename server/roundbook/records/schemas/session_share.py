from uuid import UUID

from pydantic import Field

from roundbook.schema import ApiModel


class SessionShare(ApiModel):
    """Makes the session with the same id visible to one gym."""

    membership_id: UUID = Field(description="The share has no effect once this membership ends.")
