from fastapi import APIRouter

router = APIRouter(prefix="/gyms", tags=["gyms"])
