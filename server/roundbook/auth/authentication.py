"""Resolves a bearer token to its user."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from roundbook.auth.models import AuthSession, User
from roundbook.auth.tokens import TokenClaims, decode_token
from roundbook.database import Database, DatabaseDependency
from roundbook.errors import ApiError
from roundbook.settings import Settings, SettingsDependency


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "The token's account has been deleted.")


def authenticate_token(database: Database, settings: Settings, token: str) -> TokenClaims:
    claims = decode_token(settings.secret_key, token)
    with database() as session:
        user_exists, auth_session_exists = session.execute(
            select(
                exists().where(User.id == claims.user_id),
                exists().where(AuthSession.id == claims.auth_session_id),
            )
        ).one()
    if not user_exists:
        raise AccountDeletedError
    if not auth_session_exists or claims.expires_at <= datetime.now(UTC):
        raise ApiError(401, "unauthorized", "The bearer token has expired or been revoked.")
    return claims


def authenticate_request(
    database: DatabaseDependency,
    settings: SettingsDependency,
    bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> TokenClaims:
    return authenticate_token(database, settings, bearer.credentials)


def lock_user(session: Session, user_id: UUID) -> User:
    """Serialise the user's writes. Raises if account deletion committed first."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise AccountDeletedError
    return user


ClaimsDependency = Annotated[TokenClaims, Depends(authenticate_request)]
