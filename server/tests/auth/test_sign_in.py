from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from roundbook.auth.models import SignInCode

EMAIL = "ana@example.com"


@pytest.fixture
def verify_code(client):
    return lambda code: client.post("/auth/verify", json={"email": EMAIL, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def advance_time(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_email_case_does_not_create_a_second_account(sign_in):
    assert sign_in("Ana@Example.com").id == sign_in(EMAIL).id


def test_code_works_once(request_code, verify_code):
    code = request_code(EMAIL)
    assert verify_code(code).status_code == 200
    assert verify_code(code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code(EMAIL)
    with advance_time(minutes=10, seconds=1):
        assert verify_code(code).json()["code"] == "code_expired"


def test_code_is_stored_hashed(request_code, database):
    code = request_code(EMAIL)
    with database() as session:
        stored_hash = session.scalars(select(SignInCode.code_hash)).one()
    assert len(stored_hash) == 64
    assert stored_hash != code


def test_concurrent_guesses_get_five_attempts(request_code, verify_code):
    code = request_code(EMAIL)
    with ThreadPoolExecutor(12) as executor:
        responses = list(executor.map(verify_code, [build_incorrect_code(code)] * 12))
    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5
    assert verify_code(code).json()["code"] == "code_expired"


def test_expired_codes_are_deleted_by_the_next_request(request_code, database):
    request_code(EMAIL)
    with advance_time(minutes=11):
        request_code("ben@example.com")
    with database() as session:
        assert session.scalars(select(SignInCode.email)).all() == ["ben@example.com"]


def test_requests_are_rate_limited_per_email(client, request_code):
    for _ in range(5):
        request_code(EMAIL)
    response = client.post("/auth/request-code", json={"email": EMAIL})
    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3_600


def test_rate_limit_resets_after_its_window(client, request_code):
    for _ in range(5):
        request_code(EMAIL)
    with advance_time(minutes=61):
        assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 204


def test_requests_are_rate_limited_per_address(client, request_code, settings):
    settings.code_requests_per_address = 1
    request_code("ben@example.com")
    assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 429


@pytest.mark.parametrize("email", ["ana", "ana@example.com\nBcc: ben@example.com", "a\0@b.com"])
def test_invalid_email_is_rejected(client, email):
    assert client.post("/auth/request-code", json={"email": email}).status_code == 422


def test_sign_out_revokes_only_its_own_token(sign_in):
    first_phone, second_phone = sign_in(EMAIL), sign_in(EMAIL)
    first_phone.request("POST", "/auth/sign-out")
    assert first_phone.request("GET", "/sync").status_code == 401
    assert second_phone.request("GET", "/sync").status_code == 200


def test_expired_token_is_rejected(user):
    with advance_time(days=366):
        assert user.request("GET", "/sync").json()["code"] == "unauthorized"


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_request_without_a_valid_token_is_rejected(client, headers):
    response = client.get("/sync", headers=headers)
    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
