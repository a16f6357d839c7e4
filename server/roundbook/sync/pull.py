"""Reads one page of changes after a cursor."""

from itertools import accumulate
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roundbook.body_limit import MAX_BODY_BYTES
from roundbook.sync.models import RecordVersion
from roundbook.sync.queries import read_records
from roundbook.sync.schemas import MAX_BATCH_RECORDS, PullResponse

# An upper bound on the type, id and updatedAt around each record's data.
ENVELOPE_BYTES = 128


def pull_changes(session: Session, user_id: UUID, cursor: int) -> PullResponse:
    # One snapshot, so versions and content agree while a push commits.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    versions = session.scalars(
        select(RecordVersion)
        .where(RecordVersion.user_id == user_id, RecordVersion.revision > cursor)
        .order_by(RecordVersion.revision)
        .limit(MAX_BATCH_RECORDS + 1)
    ).all()
    running_sizes = accumulate(version.size_bytes + ENVELOPE_BYTES for version in versions)
    fitting_count = sum(size <= MAX_BODY_BYTES for size in running_sizes)
    page = versions[: min(max(fitting_count, 1), MAX_BATCH_RECORDS)]
    return PullResponse(
        changes=read_records(session, user_id, page),
        cursor=page[-1].revision if page else cursor,
        has_more=len(page) < len(versions),
    )
