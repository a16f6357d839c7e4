import subprocess
import sys

import pytest
from fastapi.testclient import TestClient

from dev.databases import replace_database_name


def test_health_check_succeeds(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_path_uses_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_production_entry_requires_its_secret(database_url):
    result = subprocess.run(
        [sys.executable, "-c", "import roundbook.main"],
        env={"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )
    assert result.returncode == 1
    assert "secret_key" in result.stderr


class TestUnreachableDatabase:
    @pytest.fixture
    def settings(self, settings):
        missing_url = replace_database_name(settings.database_url, "roundbook_missing")
        return settings.model_copy(update={"database_url": missing_url})

    def test_health_check_responds_503(self, app):
        response = TestClient(app).get("/health")
        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
