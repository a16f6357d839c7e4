"""Membership lookups that every gym module uses."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from roundbook.errors import ApiError
from roundbook.gyms.models import Gym, Membership
from roundbook.records.registry import RECORD_TYPES

PROFILES = RECORD_TYPES["profile"].table
# For a member whose profile has not synced yet.
DEFAULT_DISPLAY_NAME = "New member"


def select_display_name(user_id: SQLColumnExpression[UUID] | UUID) -> ColumnElement[str]:
    name = select(PROFILES.c.display_name).where(PROFILES.c.user_id == user_id).limit(1)
    return func.coalesce(name.scalar_subquery(), DEFAULT_DISPLAY_NAME)


def read_display_name(session: Session, user_id: UUID) -> str:
    return session.scalars(select(select_display_name(user_id))).one()


def find_membership(
    session: Session, user_id: UUID, *, for_write: bool = False
) -> Membership | None:
    """With `for_write`, the membership cannot be deleted until the transaction ends."""
    query = select(Membership).where(Membership.user_id == user_id)
    return session.scalar(query.with_for_update(read=True, key_share=True) if for_write else query)


def require_membership(session: Session, user_id: UUID, *, for_write: bool = False) -> Membership:
    membership = find_membership(session, user_id, for_write=for_write)
    if membership is None:
        raise ApiError(403, "not_a_member", "The user is not a member of a gym.")
    return membership


def lock_gym(session: Session, user_id: UUID) -> Gym | None:
    """Serialise changes to the user's gym. Read the membership afterwards: it may have ended."""
    gym_id = select(Membership.gym_id).where(Membership.user_id == user_id).scalar_subquery()
    return session.scalar(select(Gym).where(Gym.id == gym_id).with_for_update())


def lock_gym_as_creator(session: Session, user_id: UUID) -> Gym:
    gym = lock_gym(session, user_id)
    require_membership(session, user_id)
    if gym is None or gym.creator_id != user_id:
        raise ApiError(403, "not_the_creator", "The user is not the gym's creator.")
    return gym
