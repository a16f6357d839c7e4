from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.console_mailer import ConsoleMailer
from dev.databases import create_temporary_database
from roundbook.app import create_app
from roundbook.database import Base
from roundbook.settings import Settings
from tests.api_user import ApiUser


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, secret_key="test-secret-key-" * 3)


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def language_model():
    return None


@pytest.fixture
def app(settings, mailer, language_model):
    return create_app(settings, mailer, language_model)


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def client(app, database):
    with database.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def request_code(client, mailer):
    def request(email):
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        return mailer.codes_by_email[email.lower()]

    return request


@pytest.fixture
def sign_in(client, request_code):
    def create_user(email=None):
        email = email or f"{uuid4().hex}@example.com"
        response = client.post("/auth/verify", json={"email": email, "code": request_code(email)})
        return ApiUser(client, response.raise_for_status().json())

    return create_user


@pytest.fixture
def user(sign_in):
    return sign_in()
