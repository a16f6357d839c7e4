"""Weekly challenges. The phone names the week, because weeks follow local dates."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Integer, cast, delete, func, select, update
from sqlalchemy.orm import Session

from roundbook.gyms.events import GymEvent, Notification, publish_event
from roundbook.gyms.models import Challenge, Membership
from roundbook.gyms.queries import (
    lock_gym_as_creator,
    read_display_name,
    require_membership,
    select_display_name,
)
from roundbook.gyms.schemas import (
    ChallengeMetric,
    ChallengeRequest,
    ChallengeWeeks,
    Leaderboard,
    Standing,
)
from roundbook.records.registry import SESSIONS

WEEK = timedelta(weeks=1)

AGGREGATES_BY_METRIC = {
    ChallengeMetric.SESSIONS: func.count(),
    ChallengeMetric.MINUTES: func.sum(SESSIONS.c.duration_min),
    ChallengeMetric.LOAD: func.sum(SESSIONS.c.load),
}


def replace_challenge(session: Session, user_id: UUID, request: ChallengeRequest) -> None:
    gym = lock_gym_as_creator(session, user_id)
    session.execute(
        delete(Challenge).where(
            Challenge.gym_id == gym.id, Challenge.week_start >= request.week_start
        )
    )
    session.add(Challenge(gym_id=gym.id, **request.model_dump()))
    actor_name = read_display_name(session, user_id)
    event = GymEvent(
        gym_id=gym.id,
        topics=["challenge"],
        actor_id=user_id,
        notification=Notification(kind="challenge_set", actor_name=actor_name),
    )
    publish_event(session, event)


def update_challenge_entry(session: Session, user_id: UUID, week_start: date | None) -> None:
    """Opt in from `week_start`, keeping an earlier opt-in. None opts out."""
    membership = require_membership(session, user_id, for_write=True)
    first_week = week_start and (membership.first_challenge_week or week_start)
    session.execute(
        update(Membership)
        .where(Membership.id == membership.id)
        .values(first_challenge_week=first_week)
    )
    publish_event(session, GymEvent(gym_id=membership.gym_id, topics=["gym", "challenge"]))


def read_leaderboard(session: Session, gym_id: UUID, week_start: date) -> Leaderboard | None:
    challenge = session.scalar(
        select(Challenge)
        .where(Challenge.gym_id == gym_id, Challenge.week_start <= week_start)
        .order_by(Challenge.week_start.desc())
        .limit(1)
    )
    if challenge is None:
        return None
    metric = ChallengeMetric(challenge.metric)
    total = (
        select(cast(func.coalesce(AGGREGATES_BY_METRIC[metric], 0), Integer))
        .where(
            SESSIONS.c.user_id == Membership.user_id,
            SESSIONS.c.local_date >= week_start,
            SESSIONS.c.local_date < week_start + WEEK,
        )
        .scalar_subquery()
    )
    totals = (
        select(
            Membership.id.label("membership_id"),
            select_display_name(Membership.user_id).label("display_name"),
            total.label("total"),
        )
        .where(Membership.gym_id == gym_id, Membership.first_challenge_week <= week_start)
        .subquery()
    )
    rank = func.rank().over(order_by=totals.c.total.desc()).label("rank")
    rows = session.execute(
        select(totals, rank).order_by(rank, totals.c.display_name, totals.c.membership_id)
    )
    return Leaderboard(
        week_start=week_start,
        metric=metric,
        target=challenge.target,
        standings=[Standing.model_validate(dict(row)) for row in rows.mappings()],
    )


def read_challenge_weeks(session: Session, gym_id: UUID, week_start: date) -> ChallengeWeeks:
    return ChallengeWeeks(
        current=read_leaderboard(session, gym_id, week_start),
        previous=read_leaderboard(session, gym_id, week_start - WEEK),
    )
