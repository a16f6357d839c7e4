from typing import Annotated

from fastapi import APIRouter, Query, Response

from roundbook.auth.authentication import ClaimsDependency
from roundbook.database import DatabaseDependency
from roundbook.sync.pull import pull_changes
from roundbook.sync.push import push_writes
from roundbook.sync.schemas import (
    MAX_BATCH_RECORDS,
    MAX_SAFE_INTEGER,
    PullResponse,
    PushRequest,
    PushResponse,
)

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("")
def push_records(
    body: PushRequest, claims: ClaimsDependency, database: DatabaseDependency
) -> PushResponse:
    """Applies each write that is newer than the stored record, in one transaction."""
    with database.begin() as session:
        return PushResponse(results=push_writes(session, claims.user_id, body.writes))


@router.get("", response_model=PullResponse)
def pull_records(
    claims: ClaimsDependency,
    database: DatabaseDependency,
    cursor: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_RECORDS)] = MAX_BATCH_RECORDS,
) -> Response:
    """Returns up to `limit` records changed after `cursor`, oldest first."""
    with database.begin() as session:
        page = pull_changes(session, claims.user_id, cursor, limit)
    return Response(page, media_type="application/json")
