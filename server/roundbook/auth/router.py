from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Request

from roundbook.auth.authentication import ClaimsDependency
from roundbook.auth.mailer import MailerDependency
from roundbook.auth.schemas import CodeRequest, Credentials, VerifyRequest
from roundbook.auth.service import issue_code, redeem_code, revoke_auth_session
from roundbook.database import DatabaseDependency
from roundbook.rate_limit.service import RateLimiterDependency
from roundbook.settings import SettingsDependency

RATE_LIMIT_WINDOW = timedelta(hours=1)

router = APIRouter(prefix="/auth", tags=["auth"])


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


@router.post("/request-code", status_code=204)
def request_code(
    body: CodeRequest,
    request: Request,
    background_tasks: BackgroundTasks,
    database: DatabaseDependency,
    settings: SettingsDependency,
    mailer: MailerDependency,
    rate_limiter: RateLimiterDependency,
) -> None:
    """Emails a sign-in code. The response is the same whether or not the account exists."""
    address = get_client_address(request)
    rate_limiter.count_request(
        "code-per-address", address, settings.code_requests_per_address, RATE_LIMIT_WINDOW
    )
    rate_limiter.count_request(
        "code-per-email", body.email, settings.code_requests_per_email, RATE_LIMIT_WINDOW
    )
    code = issue_code(database, settings.secret_key, body.email)
    background_tasks.add_task(mailer.send_sign_in_code, body.email, code)


@router.post("/verify")
def verify_code(
    body: VerifyRequest,
    request: Request,
    database: DatabaseDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> Credentials:
    """Exchanges a code for a session token, creating the account on first use."""
    rate_limiter.count_request(
        "verify", get_client_address(request), settings.code_attempts_per_address, RATE_LIMIT_WINDOW
    )
    return redeem_code(database, settings.secret_key, body.email, body.code)


@router.post("/sign-out", status_code=204)
def sign_out(claims: ClaimsDependency, database: DatabaseDependency) -> None:
    """Revokes the bearer token."""
    revoke_auth_session(database, claims)
