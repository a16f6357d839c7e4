"""Set-based reads and writes, so the query count does not grow with the batch."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Table,
    Uuid,
    any_,
    cast,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.orm import Session

from roundbook.records.registry import RECORD_TYPES
from roundbook.sync.models import RecordVersion
from roundbook.sync.schemas import ENVELOPE_MODELS, RecordEnvelope

RecordKey = tuple[str, UUID]


def match_any_id(id_column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def serialize_row(row: dict[str, Any]) -> bytes:
    return to_json(row, by_alias=False)


def upsert_rows(session: Session, table: Table, user_id: UUID, rows: Sequence[bytes]) -> None:
    """Insert or replace JSON-encoded `rows`, sent to PostgreSQL as one parameter."""
    columns = [column(item.name, item.type) for item in table.c if item.name != "user_id"]
    document = (b"[" + b",".join(rows) + b"]").decode()
    source = (
        func.json_to_recordset(cast(literal(document), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(
        ["user_id", *source.c.keys()], select(literal(user_id), *source.c)
    )
    replacements = {
        item.name: statement.excluded[item.name] for item in table.c if not item.primary_key
    }
    session.execute(
        statement.on_conflict_do_update(constraint=table.primary_key, set_=replacements)
    )


def read_records(
    session: Session, user_id: UUID, versions: Sequence[RecordVersion]
) -> list[RecordEnvelope]:
    ids_by_type: dict[str, list[UUID]] = defaultdict(list)
    for version in versions:
        if version.deleted_at is None:
            ids_by_type[version.type].append(version.id)

    data_by_key: dict[RecordKey, dict[str, Any]] = {}
    for type_name, ids in ids_by_type.items():
        table = RECORD_TYPES[type_name].table
        field_names = list(RECORD_TYPES[type_name].schema.model_fields)
        query = select(table.c.id, *(table.c[name] for name in field_names)).where(
            table.c.user_id == user_id, match_any_id(table.c.id, ids)
        )
        for record_id, *values in session.execute(query):
            data_by_key[type_name, record_id] = dict(zip(field_names, values, strict=True))

    return [
        ENVELOPE_MODELS[version.type].model_validate(
            {
                "type": version.type,
                "id": version.id,
                "updated_at": version.updated_at,
                "data": None if version.deleted_at else data_by_key[version.type, version.id],
            }
        )
        for version in versions
    ]
