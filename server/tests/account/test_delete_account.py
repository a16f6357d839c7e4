from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select, text
from tenacity import retry, stop_after_delay, wait_fixed

from roundbook.account.service import delete_user_rows
from roundbook.auth.tokens import TOKEN_LIFETIME
from roundbook.records.registry import RECORD_TYPES
from roundbook.sync.models import RecordVersion
from roundbook.sync.push import push_writes
from roundbook.sync.schemas import PushRequest
from tests.factories import build_session_write


def delete_account(user):
    return user.request("DELETE", "/account")


def get_error(response):
    return response.status_code, response.json()["code"]


def travel_past_token_expiry():
    return time_machine.travel(datetime.now(UTC) + TOKEN_LIFETIME + timedelta(days=1))


def count_record_rows(database):
    tables = [RecordVersion.__table__, RECORD_TYPES["session"].table]
    with database() as session:
        return sum(session.scalar(select(func.count()).select_from(table)) for table in tables)


@retry(stop=stop_after_delay(30), wait=wait_fixed(0.01), reraise=True)
def wait_for_blocked_query(database):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with database() as session:
        assert session.scalar(query) > 0


def test_deletion_responds_with_no_content(user):
    assert delete_account(user).status_code == 204


def test_deletion_requires_a_token(client):
    assert client.delete("/account").status_code == 401


def test_expired_token_deletes_nothing(user):
    user.push(build_session_write())
    with travel_past_token_expiry():
        assert get_error(delete_account(user)) == (401, "unauthorized")
    assert len(user.pull()["changes"]) == 1


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/account"), ("GET", "/sync"), ("POST", "/auth/sign-out")]
)
def test_token_of_a_deleted_account_gets_account_deleted(user, method, path):
    delete_account(user)
    assert get_error(user.request(method, path)) == (401, "account_deleted")


def test_expired_token_of_a_deleted_account_gets_account_deleted(user):
    delete_account(user)
    with travel_past_token_expiry():
        assert get_error(delete_account(user)) == (401, "account_deleted")


def test_token_of_a_second_phone_gets_account_deleted(user, sign_in):
    second_phone = sign_in(user.email)
    delete_account(user)
    assert get_error(second_phone.push(build_session_write())) == (401, "account_deleted")


def test_code_issued_before_deletion_no_longer_signs_in(user, client, request_code):
    code = request_code(user.email)
    delete_account(user)
    response = client.post("/auth/verify", json={"email": user.email, "code": code})
    assert get_error(response) == (400, "code_expired")


def test_signing_up_again_starts_an_empty_account(user, sign_in):
    user.push(build_session_write())
    delete_account(user)
    new_user = sign_in(user.email)
    assert new_user.id != user.id
    assert new_user.pull()["changes"] == []


def test_old_token_cannot_delete_the_new_account(user, sign_in):
    delete_account(user)
    new_user = sign_in(user.email)
    assert get_error(delete_account(user)) == (401, "account_deleted")
    assert new_user.push(build_session_write()).status_code == 200


def test_push_that_waits_for_a_deletion_leaves_no_row(user, database):
    with ThreadPoolExecutor(1) as executor, database.begin() as session:
        delete_user_rows(session, user.id)
        push = executor.submit(user.push, build_session_write())
        wait_for_blocked_query(database)
    assert get_error(push.result()) == (401, "account_deleted")
    assert count_record_rows(database) == 0


def test_deletion_that_waits_for_a_push_leaves_no_row(user, database):
    request = PushRequest.model_validate({"writes": [build_session_write()]})
    with ThreadPoolExecutor(1) as executor, database.begin() as session:
        push_writes(session, user.id, request.writes)
        deletion = executor.submit(delete_account, user)
        wait_for_blocked_query(database)
    assert deletion.result().status_code == 204
    assert count_record_rows(database) == 0


def test_deletion_that_waits_for_another_gets_account_deleted(user, database):
    with ThreadPoolExecutor(1) as executor, database.begin() as session:
        delete_user_rows(session, user.id)
        deletion = executor.submit(delete_account, user)
        wait_for_blocked_query(database)
    assert get_error(deletion.result()) == (401, "account_deleted")
