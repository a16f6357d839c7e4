"""Collects each feature's router."""

from fastapi import APIRouter

from roundbook.account.router import router as account_router
from roundbook.auth.router import router as auth_router
from roundbook.coach.router import router as coach_router
from roundbook.errors import ErrorResponse
from roundbook.gyms.router import router as gyms_router
from roundbook.health.router import router as health_router
from roundbook.sync.router import router as sync_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(account_router)
api_router.include_router(auth_router)
api_router.include_router(coach_router)
api_router.include_router(gyms_router)
api_router.include_router(health_router)
api_router.include_router(sync_router)
