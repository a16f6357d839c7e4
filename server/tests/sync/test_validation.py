import json

import pytest

from roundbook.body_limit import MAX_BODY_BYTES
from tests.factories import build_route_write, build_session_write


def test_validation_error_names_the_index_of_the_invalid_write(user):
    response = user.push(build_session_write(), build_session_write(intensity=11))
    assert response.status_code == 422
    [issue] = response.json()["issues"]
    assert issue["path"] == ["writes", 1, "session", "data", "intensity"]


def test_invalid_batch_stores_nothing(user):
    user.push(build_session_write(), build_session_write(durationMin=0))
    assert user.pull()["changes"] == []


@pytest.mark.parametrize(
    "overrides",
    [
        {"notes": "a\0b"},
        {"notes": "\ud800"},
        {"tags": ["\0"]},
        {"\ud800": 1},
        {"discipline": "\ud800"},
        {"notes": "a" * 10_001},
        {"routineName": ""},
        {"load": float("nan")},
        {"distanceM": float("inf")},
        {"startAt": "0001-01-01T00:00:00+14:00"},
        {"startAt": "2027-01-07T18:30:00"},
        {"unknownField": 1},
    ],
    ids=lambda overrides: ascii(overrides)[:40],
)
def test_unstorable_value_is_rejected(user, overrides):
    body = json.dumps({"writes": [build_session_write(**overrides)]})
    assert user.request("POST", "/sync", content=body).status_code == 422


@pytest.mark.parametrize(
    "body",
    ["{", "[" * 100_000, b"\xff\xfe\xfd", '{"writes": [{"type": "\\ud800"}]}'],
    ids=["truncated", "deeply nested", "not UTF-8", "surrogate type"],
)
def test_malformed_body_is_a_client_error(user, body):
    assert user.request("POST", "/sync", content=body).status_code in (400, 422)


def test_nul_character_is_named_in_the_message(user):
    [issue] = user.push(build_session_write(notes="a\0b")).json()["issues"]
    assert issue["message"] == "String should not contain a NUL character"


def test_json_syntax_error_gives_its_position(user):
    [issue] = user.request("POST", "/sync", content='{"writes": [').json()["issues"]
    assert issue == {"path": [], "message": "Invalid JSON at character 12: Expecting value"}


@pytest.mark.parametrize("limit", [0, 501])
def test_pull_limit_outside_1_to_500_is_rejected(user, limit):
    assert user.request("GET", "/sync", params={"limit": limit}).status_code == 422


def test_batch_over_500_records_is_rejected(user):
    assert user.push(*(build_session_write() for _ in range(501))).status_code == 422


def test_route_over_50000_points_is_rejected(user):
    assert user.push(build_route_write(50_001)).status_code == 422


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_byte_limit_is_rejected(user, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)
    response = user.request("POST", "/sync", content=iter([body]) if is_chunked else body)
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
