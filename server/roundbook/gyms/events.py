"""Publishes gym changes with NOTIFY, which PostgreSQL delivers to every worker on commit."""

from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roundbook.gyms.queries import find_membership
from roundbook.schema import ApiModel

CHANNEL = "gym_events"

Topic = Literal["gym", "feed", "challenge"]
ALL_TOPICS: list[Topic] = ["gym", "feed", "challenge"]


class Notification(ApiModel):
    kind: Literal["session_shared", "reaction_added", "challenge_set"]
    actor_name: str
    emoji: str | None = None


class SocketMessage(ApiModel):
    """Names what the app must fetch again. It carries no session data."""

    topics: list[Topic]
    notification: Notification | None


class GymEvent(ApiModel):
    gym_id: UUID
    topics: list[Topic]
    notification: Notification | None = None
    actor_id: UUID | None = None
    # Limits the notification to one user. The actor never receives it.
    recipient_id: UUID | None = None
    # This user's sockets are authorised again before they send anything more.
    reauthorize_user_id: UUID | None = None

    def build_message(self, user_id: UUID) -> SocketMessage:
        is_recipient = user_id != self.actor_id and self.recipient_id in (None, user_id)
        notification = self.notification if is_recipient else None
        return SocketMessage(topics=self.topics, notification=notification)


def publish_event(session: Session, event: GymEvent) -> None:
    session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


def publish_access_change(session: Session, user_id: UUID) -> None:
    """Close those sockets of `user_id` whose token this transaction revokes."""
    if membership := find_membership(session, user_id):
        event = GymEvent(gym_id=membership.gym_id, topics=[], reauthorize_user_id=user_id)
        publish_event(session, event)
