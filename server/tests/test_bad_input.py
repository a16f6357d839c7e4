import json
import re
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.fake_language_model import FakeLanguageModel
from tests.factories import build_session_write

EDGE_VALUES = [
    "\0",
    "\ud800",
    "",
    2**63,
    -(2**63),
    1e308,
    "0001-01-01",
    "9999-12-31T23:59:59-23:59",
]
json_values = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text()
    | st.sampled_from(EDGE_VALUES),
    lambda children: (
        st.lists(children, max_size=5) | st.dictionaries(st.text(), children, max_size=3)
    ),
    max_leaves=8,
)


@pytest.fixture
def language_model():
    return FakeLanguageModel()


@settings(
    max_examples=200,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=list(HealthCheck),
)
@given(field=st.sampled_from(list(build_session_write()["data"])), value=json_values)
def test_any_field_value_is_stored_and_readable_or_rejected(user, field, value):
    body = json.dumps({"writes": [build_session_write(**{field: value})]})
    assert user.request("POST", "/sync", content=body).status_code in (200, 422)
    assert user.request("GET", "/sync").status_code == 200


@pytest.mark.parametrize(
    "body",
    ["", "null", "[]", "NaN", '{"a":' * 50_000, b"\xff\x00", "1" * 5_000],
    ids=["empty", "null", "array", "NaN", "deeply nested", "binary", "huge integer"],
)
def test_no_route_responds_500_to_a_malformed_body(app, user, body):
    statuses = {
        (method, path): user.request(
            method, re.sub(r"{\w+}", str(uuid4()), path), content=body
        ).status_code
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "requestBody" in operation
    }
    assert statuses
    assert {route: status for route, status in statuses.items() if not 400 <= status < 500} == {}
