from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.auth.models import User
from roundbook.database import Base
from roundbook.records.registry import SESSIONS


class Gym(Base):
    __tablename__ = "gyms"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    # No cascade: the role is transferred before its user is deleted.
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)


class Membership(Base):
    """Rejoining creates a new row, so nothing tied to an earlier membership returns."""

    __tablename__ = "gym_memberships"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    gym_id: Mapped[UUID] = mapped_column(ForeignKey(Gym.id, ondelete="CASCADE"), index=True)
    joined_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    # The first week whose total the gym may see. NULL unless the member has opted in.
    first_challenge_week: Mapped[date | None]


class FeedItem(Base):
    """A session whose share names a current membership. Maintained by `shares.py`."""

    __tablename__ = "gym_feed_items"
    __table_args__ = (
        # Deferred: a push deletes the session first, then finds and deletes its item.
        ForeignKeyConstraint(
            ["user_id", "session_id"],
            [SESSIONS.c.user_id, SESSIONS.c.id],
            deferrable=True,
            initially="DEFERRED",
        ),
        UniqueConstraint("user_id", "session_id"),
        Index(None, "gym_id", "local_date", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey(Membership.id, ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID]
    session_id: Mapped[UUID]
    # Copied from the membership and the session, so that a page is one index range scan.
    gym_id: Mapped[UUID]
    local_date: Mapped[date]


class Reaction(Base):
    __tablename__ = "gym_reactions"

    feed_item_id: Mapped[int] = mapped_column(
        ForeignKey(FeedItem.id, ondelete="CASCADE"), primary_key=True
    )
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey(Membership.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    emoji: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Challenge(Base):
    """Applies from `week_start` until the week of the gym's next row."""

    __tablename__ = "gym_challenges"

    gym_id: Mapped[UUID] = mapped_column(ForeignKey(Gym.id, ondelete="CASCADE"), primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    metric: Mapped[str]
    target: Mapped[int]
