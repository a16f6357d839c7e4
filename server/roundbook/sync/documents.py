"""Records as the JSON that the API sends. PostgreSQL builds it faster than Pydantic can."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, DateTime, ScalarSelect, Table, case, func, select

from roundbook.records.registry import RECORD_TYPES
from roundbook.sync.models import RecordVersion

# The same format as `format_timestamp`.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column


def select_data(table: Table) -> ScalarSelect[Any]:
    """The content of the enclosing query's `RecordVersion`, or NULL for a tombstone."""
    columns = [column for column in table.c if not column.primary_key]
    row = (
        select(*(format_column(column).label(to_camel(column.name)) for column in columns))
        .where(table.c.user_id == RecordVersion.user_id, table.c.id == RecordVersion.id)
        .correlate(RecordVersion)
        .subquery()
    )
    return select(func.row_to_json(row.table_valued())).scalar_subquery()


def build_json_object(**fields: object) -> ColumnElement[Any]:
    pairs = [(to_camel(name), value) for name, value in fields.items()]
    return func.json_build_object(*(item for pair in pairs for item in pair))


# A `SyncRecord`, for a query on `RecordVersion`.
RECORD_DOCUMENT = build_json_object(
    type=RecordVersion.type,
    id=RecordVersion.id,
    updated_at=RecordVersion.updated_at,
    data=case(
        {name: select_data(record_type.table) for name, record_type in RECORD_TYPES.items()},
        value=RecordVersion.type,
    ),
)
