from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from roundbook.database import DatabaseDependency
from roundbook.schema import ApiModel

router = APIRouter(tags=["health"])


class HealthCheckResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(database: DatabaseDependency) -> HealthCheckResponse:
    """Responds 200 when the database answers, and 503 otherwise."""
    with database() as session:
        session.execute(select(1))
    return HealthCheckResponse(status="ok")
