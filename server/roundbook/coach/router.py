from fastapi import APIRouter

router = APIRouter(prefix="/coach", tags=["coach"])
