"""The engine, the declarative base and the request dependency."""

from datetime import datetime
from typing import Annotated

import psycopg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, event, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5

Database = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


def set_output_formats(connection: psycopg.Connection, _: object) -> None:
    """Override the database's settings: psycopg parses only ISO dates, and floats must be exact."""
    connection.execute("SET DateStyle = ISO; SET extra_float_digits = 1")
    connection.commit()


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        # Bound parameters hold notes and health values, which must stay out of logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", set_output_formats)
    return engine


def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


# A factory, not an open session: a handler holds a connection only inside `database.begin()`.
DatabaseDependency = Annotated[Database, Depends(get_database)]
