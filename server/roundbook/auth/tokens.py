"""Signs and reads session tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from roundbook.errors import ApiError

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def encode_token(secret_key: SecretStr, user_id: UUID, auth_session_id: UUID) -> str:
    payload = {
        "sub": str(user_id),
        "sid": str(auth_session_id),
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    return jwt.encode(payload, secret_key.get_secret_value(), ALGORITHM)


def decode_token(secret_key: SecretStr, token: str) -> TokenClaims:
    """Verify the signature only: an expired token must still identify a deleted account."""
    try:
        payload = jwt.decode(
            token,
            secret_key.get_secret_value(),
            [ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(401, "unauthorized", "The bearer token is invalid.") from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
