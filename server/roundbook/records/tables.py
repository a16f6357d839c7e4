"""Derives a record type's table from its schema, so each field is declared once."""

from datetime import date
from enum import StrEnum
from types import NoneType, UnionType
from typing import Annotated, Any, Literal, Union, get_args, get_origin
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import (
    JSON,
    Boolean,
    Column,
    Date,
    DateTime,
    Double,
    ForeignKey,
    Integer,
    Table,
    Text,
    Uuid,
)
from sqlalchemy.types import TypeEngine

from roundbook.auth.models import User
from roundbook.database import Base
from roundbook.schema import ApiModel

COLUMN_TYPES: dict[object, TypeEngine[Any]] = {
    bool: Boolean(),
    int: Integer(),
    float: Double(),
    str: Text(),
    date: Date(),
    AwareDatetime: DateTime(timezone=True),
    UUID: Uuid(),
    # Not JSONB: a list is only written and read whole, so converting it would be wasted.
    list: JSON(),
    Literal: Text(),
}


def get_column_type(annotation: Any) -> TypeEngine[Any]:
    origin = get_origin(annotation)
    if origin in (Annotated, Union, UnionType):
        return get_column_type(get_args(annotation)[0])
    if isinstance(annotation, type) and issubclass(annotation, StrEnum):
        return Text()
    return COLUMN_TYPES[origin or annotation]


def define_record_table(table_name: str, schema: type[ApiModel]) -> Table:
    return Table(
        table_name,
        Base.metadata,
        Column("user_id", Uuid, ForeignKey(User.id, ondelete="CASCADE"), primary_key=True),
        Column("id", Uuid, primary_key=True),
        *(
            Column(
                name,
                get_column_type(field.annotation),
                nullable=NoneType in get_args(field.annotation),
            )
            for name, field in schema.model_fields.items()
        ),
    )
