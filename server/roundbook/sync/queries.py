"""Set-based SQL, so the query count does not grow with the batch."""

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

RecordKey = tuple[str, UUID]


def match_any_id(id_column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def serialize_row(row: dict[str, Any]) -> bytes:
    # Embedded lists are stored with the API's field names, so a pull sends them unchanged.
    return to_json(row, by_alias=True)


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
