"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEV_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///roundbook_dev")


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


def build_alembic_config(database_url: str) -> Config:
    path = Path(__file__).parent.parent / "alembic.ini"
    return Config(path, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the dev database's server."""
    name = f"roundbook_test_{uuid4().hex}"
    database_url = replace_database_name(DEV_DATABASE_URL, name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            # DROP's own FORCE option fails for an ordinary role while autovacuum is connected.
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [name],
            )
            statement = sql.SQL("DROP DATABASE IF EXISTS {}")
            connection.execute(statement.format(sql.Identifier(name)))
