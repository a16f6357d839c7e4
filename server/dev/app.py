"""The application with stand-ins for its external services."""

from ipaddress import ip_address

from fastapi import FastAPI, HTTPException, Request
from pydantic import SecretStr

from dev.console_mailer import ConsoleMailer
from dev.fake_language_model import FakeLanguageModel
from roundbook.app import create_app
from roundbook.auth.router import get_client_address
from roundbook.settings import Settings


def create_dev_app(database_url: str) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        cors_origins=["*"],
        code_requests_per_email=1_000,
        code_requests_per_address=100_000,
        code_attempts_per_address=100_000,
    )
    mailer = ConsoleMailer()
    app = create_app(settings, mailer, FakeLanguageModel())

    @app.get("/dev/sign-in-codes", include_in_schema=False)
    def list_sign_in_codes(request: Request) -> dict[str, str]:
        # The dev server also listens on the local network, for phones.
        if not ip_address(get_client_address(request)).is_loopback:
            raise HTTPException(404)
        return mailer.codes_by_email

    return app
