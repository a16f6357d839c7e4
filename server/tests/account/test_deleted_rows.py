"""Walks the SQLAlchemy metadata, so deletion cannot miss a table that is added later."""

from datetime import UTC, date, datetime
from uuid import UUID, uuid4

import pytest
from sqlalchemy import JSON, event, select
from sqlalchemy.exc import OperationalError

from roundbook.auth.models import User
from roundbook.database import Base
from roundbook.rate_limit.models import RateLimitCounter
from roundbook.records.registry import RECORD_TYPES
from tests.gym_member import GymMember

# Holds keyed hashes only. It outlives the account, so deletion cannot reset a rate limit.
ANONYMOUS_TABLES = {RateLimitCounter.__tablename__}

SAMPLE_VALUES = {
    bool: True,
    int: 1,
    float: 1.0,
    str: "sample",
    date: date(2027, 1, 7),
    datetime: datetime(2027, 1, 7, tzinfo=UTC),
    UUID: uuid4(),
}


def build_sample_row(table, user_id):
    row = {
        column.name: [] if isinstance(column.type, JSON) else SAMPLE_VALUES[column.type.python_type]
        for column in table.c
    }
    return row | {"user_id": user_id}


def read_rows_by_table(database):
    with database() as session:
        return {
            name: {repr(row) for row in session.execute(select(table))}
            for name, table in Base.metadata.tables.items()
            if name not in ANONYMOUS_TABLES
        }


@pytest.fixture
def create_populated_user(sign_in, request_code, database):
    """Creates a user with a row in every table. Extend it when adding a table."""

    def create_user():
        user = sign_in()
        request_code(user.email)
        member = GymMember(user, "Ana").create_gym()
        member.share_session()
        member.react()
        member.set_challenge()
        member.join_challenges()
        with database.begin() as session:
            for record_type in RECORD_TYPES.values():
                table = record_type.table
                session.execute(table.insert().values(build_sample_row(table, user.id)))
        return user

    return create_user


def test_populated_user_has_a_row_in_every_table(create_populated_user, database):
    create_populated_user()
    empty_tables = [name for name, rows in read_rows_by_table(database).items() if not rows]
    assert empty_tables == [], "create_populated_user must insert a row into these tables"


def test_deletion_leaves_no_row_in_any_table(create_populated_user, database):
    create_populated_user().request("DELETE", "/account").raise_for_status()
    assert [name for name, rows in read_rows_by_table(database).items() if rows] == []


def test_deletion_keeps_the_rows_of_other_users(create_populated_user, database):
    create_populated_user()
    expected_rows = read_rows_by_table(database)
    create_populated_user().request("DELETE", "/account").raise_for_status()
    assert read_rows_by_table(database) == expected_rows


def test_anonymous_tables_hold_no_email_or_user_id(create_populated_user, database):
    user = create_populated_user()
    with database() as session:
        for name in ANONYMOUS_TABLES:
            content = repr(session.execute(select(Base.metadata.tables[name])).all())
            assert user.email not in content
            assert str(user.id) not in content


def test_failed_deletion_rolls_back_every_table(create_populated_user, database):
    user = create_populated_user()
    expected_rows = read_rows_by_table(database)

    def raise_database_error(*_):
        raise OperationalError("DELETE", None, ConnectionError())

    event.listen(User, "after_delete", raise_database_error)
    try:
        assert user.request("DELETE", "/account").status_code == 503
    finally:
        event.remove(User, "after_delete", raise_database_error)
    assert read_rows_by_table(database) == expected_rows
