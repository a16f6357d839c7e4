"""Brings the feed in line with a sync push, inside the push's transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roundbook.gyms.events import ALL_TOPICS, GymEvent, Notification, publish_event
from roundbook.gyms.models import FeedItem, Membership
from roundbook.gyms.queries import find_membership, read_display_name
from roundbook.records.registry import RECORD_TYPES, SESSIONS
from roundbook.sync.queries import RecordKey, match_any_id

SHARES = RECORD_TYPES["sessionShare"].table


def read_feed_session_ids(session: Session, user_id: UUID, ids: Collection[UUID]) -> set[UUID]:
    query = select(FeedItem.session_id).where(
        FeedItem.user_id == user_id, match_any_id(FeedItem.session_id, ids)
    )
    return set(session.scalars(query))


def upsert_feed_items(session: Session, membership: Membership, ids: Collection[UUID]) -> set[UUID]:
    """Return those of `ids` that have both a session and a share for `membership`."""
    shared_sessions = select(
        literal(membership.id),
        literal(membership.gym_id),
        SESSIONS.c.user_id,
        SESSIONS.c.id,
        SESSIONS.c.local_date,
    ).where(
        SESSIONS.c.user_id == membership.user_id,
        match_any_id(SESSIONS.c.id, ids),
        SHARES.c.user_id == SESSIONS.c.user_id,
        SHARES.c.id == SESSIONS.c.id,
        SHARES.c.membership_id == membership.id,
    )
    statement = insert(FeedItem).from_select(
        ["membership_id", "gym_id", "user_id", "session_id", "local_date"], shared_sessions
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[FeedItem.user_id, FeedItem.session_id],
        set_={"local_date": statement.excluded.local_date},
    )
    return set(session.scalars(upsert.returning(FeedItem.session_id)))


def apply_writes_to_gym(session: Session, user_id: UUID, keys: Collection[RecordKey]) -> None:
    """`keys` names the records that the push has just stored or deleted."""
    written_types = {type_name for type_name, _ in keys}
    if written_types.isdisjoint({"session", "sessionShare", "profile"}):
        return
    membership = find_membership(session, user_id, for_write=True)
    if membership is None:
        return

    ids = {record_id for type_name, record_id in keys if type_name in ("session", "sessionShare")}
    previous_ids = read_feed_session_ids(session, user_id, ids)
    shared_ids = upsert_feed_items(session, membership, ids)
    if unshared_ids := previous_ids - shared_ids:
        session.execute(
            delete(FeedItem).where(
                FeedItem.user_id == user_id, match_any_id(FeedItem.session_id, unshared_ids)
            )
        )

    # A private session of a member outside the challenge causes no event, not even an empty one.
    event = GymEvent(gym_id=membership.gym_id, topics=[], actor_id=user_id)
    if shared_ids or unshared_ids:
        event.topics.append("feed")
    if "session" in written_types and membership.first_challenge_week:
        event.topics.append("challenge")
    if "profile" in written_types:
        event.topics = ALL_TOPICS
    if shared_ids - previous_ids:
        actor_name = read_display_name(session, user_id)
        event.notification = Notification(kind="session_shared", actor_name=actor_name)
    if event.topics:
        publish_event(session, event)
