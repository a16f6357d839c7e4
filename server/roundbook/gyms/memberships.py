"""Creates, joins, administers and leaves gyms. Lock order: user, gym, membership."""

import secrets
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from roundbook.auth.authentication import lock_user
from roundbook.errors import ApiError
from roundbook.gyms.events import ALL_TOPICS, GymEvent, publish_event
from roundbook.gyms.models import Gym, Membership
from roundbook.gyms.queries import (
    find_membership,
    lock_gym,
    lock_gym_as_creator,
    select_display_name,
)
from roundbook.gyms.schemas import JOIN_CODE_LENGTH, GymDetails, GymMember, OwnMembership

# Omits 0, O, 1, I and L.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_join_code(session: Session) -> str:
    while True:
        code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not session.scalar(select(exists().where(Gym.join_code == code))):
            return code


def read_gym_details(session: Session, user_id: UUID) -> GymDetails | None:
    row = session.execute(
        select(Gym, Membership).join(Membership).where(Membership.user_id == user_id)
    ).one_or_none()
    if row is None:
        return None
    gym, membership = row
    members = session.execute(
        select(Membership.id, Membership.user_id, select_display_name(Membership.user_id))
        .where(Membership.gym_id == gym.id)
        .order_by(Membership.joined_at)
    )
    return GymDetails(
        id=gym.id,
        name=gym.name,
        join_code=gym.join_code,
        membership=OwnMembership(
            id=membership.id,
            joined_at=membership.joined_at,
            is_creator=gym.creator_id == user_id,
            first_challenge_week=membership.first_challenge_week,
        ),
        members=[
            GymMember(
                membership_id=membership_id,
                display_name=display_name,
                is_creator=member_user_id == gym.creator_id,
            )
            for membership_id, member_user_id, display_name in members
        ],
    )


def lock_user_without_gym(session: Session, user_id: UUID) -> None:
    lock_user(session, user_id)
    if find_membership(session, user_id):
        raise ApiError(409, "already_a_member", "The user is already a member of a gym.")


def insert_gym(session: Session, user_id: UUID, name: str) -> None:
    lock_user_without_gym(session, user_id)
    gym = Gym(name=name, join_code=generate_join_code(session), creator_id=user_id)
    session.add(gym)
    session.flush()
    session.add(Membership(user_id=user_id, gym_id=gym.id))


def insert_membership(session: Session, user_id: UUID, join_code: str) -> None:
    lock_user_without_gym(session, user_id)
    gym = session.scalar(select(Gym).where(Gym.join_code == join_code.upper()).with_for_update())
    if gym is None:
        raise ApiError(404, "unknown_join_code", "No gym has this join code.")
    session.add(Membership(user_id=user_id, gym_id=gym.id))
    publish_event(session, GymEvent(gym_id=gym.id, topics=["gym"]))


def update_gym_name(session: Session, user_id: UUID, name: str) -> None:
    gym = lock_gym_as_creator(session, user_id)
    gym.name = name
    publish_event(session, GymEvent(gym_id=gym.id, topics=["gym"]))


def rotate_join_code(session: Session, user_id: UUID) -> None:
    gym = lock_gym_as_creator(session, user_id)
    gym.join_code = generate_join_code(session)
    publish_event(session, GymEvent(gym_id=gym.id, topics=["gym"]))


def delete_membership(session: Session, membership: Membership) -> None:
    """Cascades to the member's feed items and reactions."""
    session.delete(membership)
    event = GymEvent(
        gym_id=membership.gym_id, topics=ALL_TOPICS, reauthorize_user_id=membership.user_id
    )
    publish_event(session, event)


def revoke_membership(session: Session, user_id: UUID, membership_id: UUID) -> None:
    gym = lock_gym_as_creator(session, user_id)
    membership = session.get(Membership, membership_id)
    if membership is None or membership.gym_id != gym.id or membership.user_id == user_id:
        raise ApiError(404, "unknown_member", f"The gym has no other member {membership_id}.")
    # The removed member knows the code, and could use it from any account.
    gym.join_code = generate_join_code(session)
    delete_membership(session, membership)


def end_own_membership(session: Session, user_id: UUID) -> None:
    """Transfer the creator role, or delete a gym left empty. Does nothing for a non-member."""
    lock_user(session, user_id)
    gym = lock_gym(session, user_id)
    membership = find_membership(session, user_id)
    if gym is None or membership is None:
        return
    delete_membership(session, membership)
    successor_id = session.scalar(
        select(Membership.user_id)
        .where(Membership.gym_id == gym.id)
        .order_by(Membership.joined_at)
        .limit(1)
    )
    if successor_id is None:
        session.delete(gym)
    elif gym.creator_id == user_id:
        gym.creator_id = successor_id
    session.flush()
