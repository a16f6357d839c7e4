"""Configuration, read from environment variables."""

from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    # Validation errors must not print secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []
    code_requests_per_email: int = 5
    code_requests_per_address: int = 60
    code_attempts_per_address: int = 200
    coach_requests_per_user: int = 40


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    sender: str
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")


def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
