"""Gym routes. No path names a gym: `current` is always the caller's own."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request

from roundbook.auth.authentication import ClaimsDependency
from roundbook.auth.router import get_client_address
from roundbook.database import DatabaseDependency
from roundbook.gyms import challenges, feed, live_updates, memberships, reactions
from roundbook.gyms.queries import require_membership
from roundbook.gyms.schemas import (
    ChallengeEntryRequest,
    ChallengeRequest,
    ChallengeWeeks,
    CurrentGymResponse,
    FeedPage,
    GymNameRequest,
    JoinRequest,
    OwnReaction,
    ReactionRequest,
    WeekStart,
)
from roundbook.rate_limit.service import RateLimiterDependency
from roundbook.sync.schemas import MAX_SAFE_INTEGER

JOIN_WINDOW = timedelta(hours=1)
JOIN_ATTEMPTS_PER_USER = 10
# High enough for a whole gym to join over one Wi-Fi network.
JOIN_ATTEMPTS_PER_ADDRESS = 300

FeedItemId = Annotated[int, Path(ge=1, le=MAX_SAFE_INTEGER)]

router = APIRouter(prefix="/gyms", tags=["gyms"])
router.include_router(live_updates.router)


@router.post("", status_code=204)
def create_gym(
    body: GymNameRequest, claims: ClaimsDependency, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        memberships.insert_gym(session, claims.user_id, body.name)


@router.post("/join", status_code=204)
def join_gym(
    body: JoinRequest,
    request: Request,
    claims: ClaimsDependency,
    database: DatabaseDependency,
    rate_limiter: RateLimiterDependency,
) -> None:
    """Accepts the code in any letter case."""
    user_key, address = str(claims.user_id), get_client_address(request)
    rate_limiter.count_request("join-per-user", user_key, JOIN_ATTEMPTS_PER_USER, JOIN_WINDOW)
    rate_limiter.count_request("join-per-address", address, JOIN_ATTEMPTS_PER_ADDRESS, JOIN_WINDOW)
    with database.begin() as session:
        memberships.insert_membership(session, claims.user_id, body.code)


@router.get("/current")
def get_current_gym(claims: ClaimsDependency, database: DatabaseDependency) -> CurrentGymResponse:
    with database() as session:
        return CurrentGymResponse(gym=memberships.read_gym_details(session, claims.user_id))


@router.patch("/current", status_code=204)
def rename_gym(
    body: GymNameRequest, claims: ClaimsDependency, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        memberships.update_gym_name(session, claims.user_id, body.name)


@router.post("/current/code", status_code=204)
def replace_join_code(claims: ClaimsDependency, database: DatabaseDependency) -> None:
    with database.begin() as session:
        memberships.rotate_join_code(session, claims.user_id)


@router.delete("/current/membership", status_code=204)
def leave_gym(claims: ClaimsDependency, database: DatabaseDependency) -> None:
    with database.begin() as session:
        memberships.end_own_membership(session, claims.user_id)


@router.delete("/current/members/{membership_id}", status_code=204)
def remove_member(
    membership_id: UUID, claims: ClaimsDependency, database: DatabaseDependency
) -> None:
    """Also replaces the join code."""
    with database.begin() as session:
        memberships.revoke_membership(session, claims.user_id, membership_id)


@router.get("/current/feed")
def get_feed_page(
    claims: ClaimsDependency,
    database: DatabaseDependency,
    cursor: Annotated[str | None, Query(pattern=feed.CURSOR_PATTERN)] = None,
) -> FeedPage:
    with database() as session:
        return feed.read_feed_page(session, require_membership(session, claims.user_id), cursor)


@router.put("/current/feed/{item_id}/reaction", status_code=204)
def set_reaction(
    item_id: FeedItemId,
    body: ReactionRequest,
    claims: ClaimsDependency,
    database: DatabaseDependency,
) -> None:
    with database.begin() as session:
        reactions.upsert_reaction(session, claims.user_id, item_id, body.emoji)


@router.delete("/current/feed/{item_id}/reaction", status_code=204)
def remove_reaction(
    item_id: FeedItemId, claims: ClaimsDependency, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        reactions.delete_reaction(session, claims.user_id, item_id)


@router.get("/current/reactions")
def list_own_reactions(claims: ClaimsDependency, database: DatabaseDependency) -> list[OwnReaction]:
    """The caller's reactions, for the data export."""
    with database() as session:
        return reactions.read_own_reactions(session, require_membership(session, claims.user_id))


@router.get("/current/challenge")
def get_challenge_weeks(
    week_start: Annotated[WeekStart, Query(alias="weekStart")],
    claims: ClaimsDependency,
    database: DatabaseDependency,
) -> ChallengeWeeks:
    """The leaderboards of the week from `weekStart` and of the week before."""
    with database() as session:
        membership = require_membership(session, claims.user_id)
        return challenges.read_challenge_weeks(session, membership.gym_id, week_start)


@router.put("/current/challenge", status_code=204)
def set_challenge(
    body: ChallengeRequest, claims: ClaimsDependency, database: DatabaseDependency
) -> None:
    """Applies from `weekStart` and repeats every week."""
    with database.begin() as session:
        challenges.replace_challenge(session, claims.user_id, body)


@router.put("/current/challenge/entry", status_code=204)
def join_challenges(
    body: ChallengeEntryRequest, claims: ClaimsDependency, database: DatabaseDependency
) -> None:
    with database.begin() as session:
        challenges.update_challenge_entry(session, claims.user_id, body.week_start)


@router.delete("/current/challenge/entry", status_code=204)
def leave_challenges(claims: ClaimsDependency, database: DatabaseDependency) -> None:
    with database.begin() as session:
        challenges.update_challenge_entry(session, claims.user_id, None)
