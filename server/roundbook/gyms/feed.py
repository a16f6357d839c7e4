"""Reads the feed, newest session date first."""

from collections import defaultdict
from datetime import date

from sqlalchemy import case, func, select, true, tuple_
from sqlalchemy.orm import Session

from roundbook.errors import ApiError
from roundbook.gyms.models import FeedItem, Membership, Reaction
from roundbook.gyms.queries import select_display_name
from roundbook.gyms.schemas import FeedEntry, FeedPage, ReactionCount, ReactionEmoji, SharedSession
from roundbook.records.registry import SESSIONS
from roundbook.records.schemas.fields import Discipline

PAGE_SIZE = 20
CURSOR_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}_[0-9]{1,18}$"

# The only session columns that a gym can read.
SHARED_COLUMNS = [
    SESSIONS.c.discipline,
    case((SESSIONS.c.discipline == Discipline.OTHER, SESSIONS.c.activity_name)).label(
        "activity_name"
    ),
    SESSIONS.c.routine_name,
    SESSIONS.c.local_date,
    SESSIONS.c.duration_min,
    SESSIONS.c.distance_m,
    func.json_array_length(SESSIONS.c.rounds).label("round_count"),
    SESSIONS.c.techniques,
    SESSIONS.c.intensity,
    SESSIONS.c.load,
]


def parse_cursor(cursor: str) -> tuple[date, int]:
    local_date, item_id = cursor.split("_")
    try:
        return date.fromisoformat(local_date), int(item_id)
    except ValueError as error:
        raise ApiError(422, "validation_failed", f"Invalid cursor: {cursor}") from error


def count_reactions(
    session: Session, viewer: Membership, item_ids: list[int]
) -> dict[int, list[ReactionCount]]:
    rows = session.execute(
        select(
            Reaction.feed_item_id,
            Reaction.emoji,
            func.count(),
            func.bool_or(Reaction.membership_id == viewer.id),
        )
        .where(Reaction.feed_item_id.in_(item_ids))
        .group_by(Reaction.feed_item_id, Reaction.emoji)
        .order_by(func.min(Reaction.created_at))
    )
    counts_by_item: dict[int, list[ReactionCount]] = defaultdict(list)
    for item_id, emoji, count, is_own in rows:
        reaction = ReactionCount(emoji=ReactionEmoji(emoji), count=count, is_own=is_own)
        counts_by_item[item_id].append(reaction)
    return counts_by_item


def read_feed_page(session: Session, viewer: Membership, cursor: str | None) -> FeedPage:
    sort_key = tuple_(FeedItem.local_date, FeedItem.id)
    is_after_cursor = sort_key < parse_cursor(cursor) if cursor else true()
    rows = session.execute(
        select(
            FeedItem.id,
            FeedItem.user_id,
            FeedItem.session_id,
            select_display_name(FeedItem.user_id).label("display_name"),
            *SHARED_COLUMNS,
        )
        .join_from(FeedItem, SESSIONS)
        .where(FeedItem.gym_id == viewer.gym_id, is_after_cursor)
        .order_by(FeedItem.local_date.desc(), FeedItem.id.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    page = rows[:PAGE_SIZE]
    counts_by_item = count_reactions(session, viewer, [row.id for row in page])
    return FeedPage(
        items=[
            FeedEntry(
                id=row.id,
                display_name=row.display_name,
                own_session_id=row.session_id if row.user_id == viewer.user_id else None,
                session=SharedSession.model_validate(row, from_attributes=True),
                reactions=counts_by_item[row.id],
            )
            for row in page
        ],
        next_cursor=f"{page[-1].local_date}_{page[-1].id}" if len(rows) > PAGE_SIZE else None,
    )
