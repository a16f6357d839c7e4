"""Issues and redeems sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roundbook.auth.models import AuthSession, SignInCode, User
from roundbook.auth.schemas import Credentials
from roundbook.auth.tokens import TokenClaims, encode_token
from roundbook.database import Database
from roundbook.errors import ApiError
from roundbook.gyms.events import publish_access_change
from roundbook.hashing import compute_keyed_hash

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5


def issue_code(database: Database, secret_key: SecretStr, email: str) -> str:
    """Store and return a new code for `email`, replacing any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    now = datetime.now(UTC)
    values = {
        "code_hash": compute_keyed_hash(secret_key, email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    expired_emails = (
        select(SignInCode.email)
        .where(SignInCode.expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    with database.begin() as session:
        session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
        session.execute(delete(SignInCode).where(SignInCode.email.in_(expired_emails)))
    return code


def redeem_code(database: Database, secret_key: SecretStr, email: str, code: str) -> Credentials:
    with database.begin() as session:
        # The row lock makes concurrent attempts count one by one.
        stored = session.get(SignInCode, email, with_for_update=True)
        if (
            stored is None
            or stored.expires_at <= datetime.now(UTC)
            or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        ):
            raise ApiError(400, "code_expired", "No valid code exists for this email address.")
        if hmac.compare_digest(stored.code_hash, compute_keyed_hash(secret_key, email, code)):
            session.delete(stored)
            return create_auth_session(session, secret_key, email)
        stored.failed_attempt_count += 1
    # Raised after the commit, so the failed attempt is counted.
    raise ApiError(400, "code_incorrect", "The code is incorrect.")


def create_auth_session(session: Session, secret_key: SecretStr, email: str) -> Credentials:
    user_id = session.execute(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    ).scalar_one()
    auth_session_id = session.execute(
        insert(AuthSession).values(user_id=user_id).returning(AuthSession.id)
    ).scalar_one()
    token = encode_token(secret_key, user_id, auth_session_id)
    return Credentials(token=token, user_id=user_id, email=email)


def revoke_auth_session(database: Database, claims: TokenClaims) -> None:
    with database.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
        publish_access_change(session, claims.user_id)
