from uuid import UUID

from roundbook.schema import ApiModel


class SessionShare(ApiModel):
    """Makes the session with the same id visible to one gym."""

    gym_id: UUID
