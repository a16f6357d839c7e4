import json
import re

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.fake_language_model import FakeLanguageModel
from tests.factories import build_session_write
from tests.schema_samples import SampleBuilder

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


def list_operations(app):
    return [
        (method, path, operation)
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
    ]


def fill_path_parameters(path, value):
    return re.sub(r"{\w+}", value, path)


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
            method, fill_path_parameters(path, "1"), content=body
        ).status_code
        for method, path, operation in list_operations(app)
        if "requestBody" in operation
    }
    assert statuses
    assert {route: status for route, status in statuses.items() if not 400 <= status < 500} == {}


@pytest.mark.parametrize("value", ["a\0b", "\ud800", float("nan"), float("inf")], ids=ascii)
def test_every_body_field_rejects_an_unstorable_value_by_name(app, user, value):
    for method, path, operation in list_operations(app):
        if "requestBody" not in operation:
            continue
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        body = SampleBuilder(app.openapi()).build_value(schema)
        for field in body:
            content = json.dumps(body | {field: value})
            response = user.request(method, fill_path_parameters(path, "1"), content=content)
            assert response.status_code == 422, (method, path, field)
            assert [issue["path"] for issue in response.json()["issues"]] == [[field]]


@pytest.mark.parametrize("value", ["%00", "%ED%A0%80", "NaN", "-1", "9" * 30])
def test_every_url_parameter_rejects_an_invalid_value_by_name(app, user, value):
    for method, path, operation in list_operations(app):
        for name in (parameter["name"] for parameter in operation.get("parameters", [])):
            response = user.request(method, f"{fill_path_parameters(path, value)}?{name}={value}")
            assert response.status_code == 422, (method, path, name)
            assert [name] in [issue["path"] for issue in response.json()["issues"]]
