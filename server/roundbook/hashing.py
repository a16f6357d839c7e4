import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, *parts: str) -> str:
    message = "\n".join(parts).encode()
    return hmac.new(secret_key.get_secret_value().encode(), message, "sha256").hexdigest()
