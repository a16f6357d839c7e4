"""One reaction per member per feed item."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roundbook.errors import ApiError
from roundbook.gyms.events import GymEvent, Notification, publish_event
from roundbook.gyms.models import FeedItem, Membership, Reaction
from roundbook.gyms.queries import read_display_name, require_membership
from roundbook.gyms.schemas import OwnReaction, ReactionEmoji


def upsert_reaction(session: Session, user_id: UUID, item_id: int, emoji: ReactionEmoji) -> None:
    membership = require_membership(session, user_id, for_write=True)
    author_id = session.scalar(
        select(FeedItem.user_id)
        .where(FeedItem.id == item_id, FeedItem.gym_id == membership.gym_id)
        .with_for_update(read=True, key_share=True)
    )
    if author_id is None:
        raise ApiError(404, "unknown_feed_item", f"The gym's feed has no item {item_id}.")
    is_first_reaction = session.get(Reaction, (item_id, membership.id)) is None
    session.execute(
        insert(Reaction)
        .values(feed_item_id=item_id, membership_id=membership.id, emoji=emoji.value)
        .on_conflict_do_update(
            index_elements=[Reaction.feed_item_id, Reaction.membership_id],
            set_={"emoji": emoji.value},
        )
    )
    event = GymEvent(
        gym_id=membership.gym_id, topics=["feed"], actor_id=user_id, recipient_id=author_id
    )
    if is_first_reaction:
        actor_name = read_display_name(session, user_id)
        event.notification = Notification(kind="reaction_added", actor_name=actor_name, emoji=emoji)
    publish_event(session, event)


def delete_reaction(session: Session, user_id: UUID, item_id: int) -> None:
    membership = require_membership(session, user_id)
    session.execute(
        delete(Reaction).where(
            Reaction.feed_item_id == item_id, Reaction.membership_id == membership.id
        )
    )
    publish_event(session, GymEvent(gym_id=membership.gym_id, topics=["feed"]))


def read_own_reactions(session: Session, membership: Membership) -> list[OwnReaction]:
    # A subquery, because the planner answers a join by scanning the feeds of all gyms.
    session_date = select(FeedItem.local_date).where(FeedItem.id == Reaction.feed_item_id)
    rows = session.execute(
        select(
            Reaction.feed_item_id,
            session_date.label("session_date"),
            Reaction.emoji,
            Reaction.created_at,
        )
        .where(Reaction.membership_id == membership.id)
        .order_by(Reaction.created_at)
    )
    return [OwnReaction.model_validate(dict(row)) for row in rows.mappings()]
