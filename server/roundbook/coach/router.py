from datetime import timedelta

from fastapi import APIRouter, Depends

from roundbook.auth.authentication import ClaimsDependency
from roundbook.coach.language_model import LanguageModelDependency
from roundbook.coach.schemas import CoachReply, CoachRequest, DraftRequest, SpokenSession
from roundbook.coach.service import extract_session, generate_reply
from roundbook.rate_limit.service import RateLimiterDependency
from roundbook.settings import SettingsDependency


def count_coach_request(
    claims: ClaimsDependency, settings: SettingsDependency, rate_limiter: RateLimiterDependency
) -> None:
    """Authenticates and counts. Its database connections are returned before the model call."""
    limit = settings.coach_requests_per_user
    rate_limiter.count_request("coach", str(claims.user_id), limit, timedelta(hours=1))


router = APIRouter(prefix="/coach", tags=["coach"], dependencies=[Depends(count_coach_request)])


@router.post("")
async def ask_coach(body: CoachRequest, language_model: LanguageModelDependency) -> CoachReply:
    """Returns the coach's reply. The server stores nothing of the request."""
    return await generate_reply(language_model, body)


@router.post("/draft")
async def draft_session(
    body: DraftRequest, language_model: LanguageModelDependency
) -> SpokenSession:
    """Extracts a session from a transcript, for the athlete to confirm."""
    return await extract_session(language_model, body)
