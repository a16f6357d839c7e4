"""Reads one page of changes after a cursor."""

from itertools import accumulate
from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from roundbook.body_limit import MAX_BODY_BYTES
from roundbook.sync.documents import RECORD_DOCUMENT, build_json_object
from roundbook.sync.models import RecordVersion

# An upper bound on the type, id and updatedAt around each record's data.
ENVELOPE_BYTES = 128


def find_page_end(session: Session, user_id: UUID, cursor: int, limit: int) -> tuple[int, bool]:
    """Return the last revision that fits the page, and whether later ones exist."""
    versions = session.execute(
        select(RecordVersion.revision, RecordVersion.size_bytes)
        .where(RecordVersion.user_id == user_id, RecordVersion.revision > cursor)
        .order_by(RecordVersion.revision)
        .limit(limit + 1)
    ).all()
    running_sizes = accumulate(version.size_bytes + ENVELOPE_BYTES for version in versions)
    fitting_count = sum(size <= MAX_BODY_BYTES for size in running_sizes)
    page = versions[: min(max(fitting_count, 1), limit)]
    return page[-1].revision if page else cursor, len(page) < len(versions)


def pull_changes(session: Session, user_id: UUID, cursor: int, limit: int) -> str:
    """Return a `PullResponse` as JSON."""
    # One snapshot, so the page's end and its content agree while a push commits.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    last_revision, has_more = find_page_end(session, user_id, cursor, limit)
    changes = func.json_agg(aggregate_order_by(RECORD_DOCUMENT, RecordVersion.revision))
    page = build_json_object(
        changes=func.coalesce(changes, func.json_build_array()),
        cursor=last_revision,
        has_more=has_more,
    )
    query = select(cast(page, Text)).where(
        RecordVersion.user_id == user_id, RecordVersion.revision.between(cursor + 1, last_revision)
    )
    return session.scalars(query).one()
