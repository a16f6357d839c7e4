import pytest

from roundbook.sync.schemas import ENVELOPE_MODELS
from tests.factories import build_write
from tests.schema_samples import SampleBuilder

CUSTOM_OPTIONS = "-c TimeZone=Pacific/Chatham -c DateStyle=SQL,DMY -c extra_float_digits=0"


@pytest.fixture(autouse=True, params=["", CUSTOM_OPTIONS], ids=["default", "custom"])
def set_database_options(request, monkeypatch):
    monkeypatch.setenv("PGOPTIONS", request.param)


@pytest.fixture(params=[False, True], ids=["populated", "null"])
def writes(request, app):
    """One write of each record type."""
    builder = SampleBuilder(app.openapi(), prefers_null=request.param)
    data_schemas = {
        type_name: builder.definitions[model.__name__]["properties"]["data"]["anyOf"][0]
        for type_name, model in ENVELOPE_MODELS.items()
    }
    return [build_write(name, builder.build_value(schema)) for name, schema in data_schemas.items()]


def test_pull_returns_every_record_type_as_pushed(user, writes):
    user.push(*writes).raise_for_status()
    assert user.pull()["changes"] == writes


def test_stale_result_holds_every_record_type_as_pushed(user, writes):
    user.push(*writes).raise_for_status()
    assert [result["current"] for result in user.push(*writes).json()["results"]] == writes
