"""Applies a batch of writes: the last write wins on `updatedAt`."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from roundbook.auth.authentication import lock_user
from roundbook.auth.models import User
from roundbook.database import Base
from roundbook.gyms.shares import apply_writes_to_gym
from roundbook.records.registry import RECORD_TYPES
from roundbook.sync.documents import RECORD_DOCUMENT
from roundbook.sync.models import RecordVersion
from roundbook.sync.queries import RecordKey, match_any_id, serialize_row, upsert_rows
from roundbook.sync.schemas import ENVELOPE_MODELS, RecordEnvelope, WriteResult

MICROSECONDS_PER_SECOND = 1_000_000


def push_writes(
    session: Session, user_id: UUID, writes: Sequence[RecordEnvelope]
) -> list[WriteResult]:
    # Held until commit, so revisions become visible in order and a pull never skips one.
    user = lock_user(session, user_id)
    stored_versions = read_versions(session, user_id, writes)
    winners = select_winning_writes(writes, stored_versions)
    if winners:
        store_writes(session, user, list(winners.values()))
        apply_writes_to_gym(session, user_id, winners.keys())

    stale_keys = stored_versions.keys() - winners.keys()
    current_records = winners | read_records(
        session, user_id, [stored_versions[key].revision for key in stale_keys]
    )
    return [build_result(write, current_records[write.type, write.id]) for write in writes]


def read_versions(
    session: Session, user_id: UUID, writes: Sequence[RecordEnvelope]
) -> dict[RecordKey, RecordVersion]:
    keys = {(write.type, write.id) for write in writes}
    versions = session.scalars(
        select(RecordVersion).where(
            RecordVersion.user_id == user_id,
            match_any_id(RecordVersion.id, (write.id for write in writes)),
        )
    )
    return {(item.type, item.id): item for item in versions if (item.type, item.id) in keys}


def read_records(
    session: Session, user_id: UUID, revisions: Sequence[int]
) -> dict[RecordKey, RecordEnvelope]:
    if not revisions:
        return {}
    documents = session.scalars(
        select(RECORD_DOCUMENT).where(
            RecordVersion.user_id == user_id, RecordVersion.revision.in_(revisions)
        )
    )
    records = (ENVELOPE_MODELS[item["type"]].model_validate(item) for item in documents)
    return {(record.type, record.id): record for record in records}


def select_winning_writes(
    writes: Sequence[RecordEnvelope], stored_versions: dict[RecordKey, RecordVersion]
) -> dict[RecordKey, RecordEnvelope]:
    winners: dict[RecordKey, RecordEnvelope] = {}
    for write in writes:
        key = (write.type, write.id)
        latest = winners.get(key) or stored_versions.get(key)
        if latest is None or write.updated_at > latest.updated_at:
            winners[key] = write
    return winners


def store_writes(session: Session, user: User, writes: Sequence[RecordEnvelope]) -> None:
    now = datetime.now(UTC)
    rows_by_type: dict[str, list[bytes]] = defaultdict(list)
    deleted_ids_by_type: dict[str, list[UUID]] = defaultdict(list)
    version_rows: list[bytes] = []
    # Follows the clock, so after a database restore it still exceeds every phone's cursor.
    first_revision = max(user.revision + 1, int(now.timestamp() * MICROSECONDS_PER_SECOND))
    for revision, write in enumerate(writes, start=first_revision):
        row = b""
        if write.data is None:
            deleted_ids_by_type[write.type].append(write.id)
        else:
            row = serialize_row({"id": write.id, **vars(write.data)})
            rows_by_type[write.type].append(row)
        version = {
            "type": write.type,
            "id": write.id,
            "updated_at": write.updated_at,
            "deleted_at": now if write.data is None else None,
            "revision": revision,
            "size_bytes": len(row),
        }
        version_rows.append(serialize_row(version))

    for type_name, rows in rows_by_type.items():
        upsert_rows(session, RECORD_TYPES[type_name].table, user.id, rows)
    for type_name, ids in deleted_ids_by_type.items():
        table = RECORD_TYPES[type_name].table
        session.execute(
            delete(table).where(table.c.user_id == user.id, match_any_id(table.c.id, ids))
        )
    upsert_rows(session, Base.metadata.tables[RecordVersion.__tablename__], user.id, version_rows)
    user.revision = first_revision + len(writes) - 1


def build_result(write: RecordEnvelope, current: RecordEnvelope) -> WriteResult:
    if current is write:
        return WriteResult(type=write.type, id=write.id, status="applied")
    return WriteResult(type=write.type, id=write.id, status="stale", current=current)
