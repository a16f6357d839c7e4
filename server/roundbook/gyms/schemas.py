from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from roundbook.records.schemas.fields import Discipline
from roundbook.schema import ApiModel, LocalDate, StorableText, Timestamp

JOIN_CODE_LENGTH = 6


def require_monday(value: date) -> date:
    # Overlapping windows would reveal a member's total for a single day.
    if value.weekday() != 0:
        raise ValueError(f"weekStart must be a Monday, got {value}")
    return value


WeekStart = Annotated[LocalDate, AfterValidator(require_monday)]


class ReactionEmoji(StrEnum):
    FIRE = "🔥"
    FIST = "👊"
    APPLAUSE = "👏"
    BICEPS = "💪"
    UNIFORM = "🥋"


class ChallengeMetric(StrEnum):
    SESSIONS = "sessions"
    MINUTES = "minutes"
    LOAD = "load"


class GymNameRequest(ApiModel):
    name: Annotated[
        StorableText, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)
    ]


class JoinRequest(ApiModel):
    code: StorableText = Field(min_length=JOIN_CODE_LENGTH, max_length=JOIN_CODE_LENGTH)


class GymMember(ApiModel):
    membership_id: UUID
    display_name: str
    is_creator: bool


class OwnMembership(ApiModel):
    id: UUID
    joined_at: Timestamp
    is_creator: bool
    first_challenge_week: date | None = Field(description="Null unless opted in to challenges.")


class GymDetails(ApiModel):
    id: UUID
    name: str
    join_code: str
    membership: OwnMembership
    members: list[GymMember] = Field(description="Longest-standing first.")


class CurrentGymResponse(ApiModel):
    gym: GymDetails | None


class SharedSession(ApiModel):
    """Everything that a gym sees of a session."""

    discipline: Discipline
    activity_name: str | None = Field(description="Only for `other`, which it names.")
    routine_name: str | None
    local_date: date
    duration_min: int
    distance_m: float | None
    round_count: int
    techniques: list[str]
    intensity: int | None
    load: float


class ReactionCount(ApiModel):
    emoji: ReactionEmoji
    count: int
    is_own: bool


class FeedEntry(ApiModel):
    id: int
    display_name: str
    own_session_id: UUID | None = Field(description="Null for another member's session.")
    session: SharedSession
    reactions: list[ReactionCount]


class FeedPage(ApiModel):
    items: list[FeedEntry]
    next_cursor: str | None


class ReactionRequest(ApiModel):
    emoji: ReactionEmoji


class OwnReaction(ApiModel):
    feed_item_id: int
    session_date: date
    emoji: ReactionEmoji
    created_at: Timestamp


class ChallengeEntryRequest(ApiModel):
    week_start: WeekStart


class ChallengeRequest(ApiModel):
    week_start: WeekStart
    metric: ChallengeMetric
    target: int = Field(ge=1, le=20_000)


class Standing(ApiModel):
    membership_id: UUID
    display_name: str
    rank: int = Field(description="Equal totals share a rank.")
    total: int


class Leaderboard(ApiModel):
    week_start: date
    metric: ChallengeMetric
    target: int
    standings: list[Standing]


class ChallengeWeeks(ApiModel):
    current: Leaderboard | None
    previous: Leaderboard | None
