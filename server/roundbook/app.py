"""The application factory. Entry points pass in the adapters."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker

from roundbook.auth.mailer import Mailer
from roundbook.body_limit import BodyLimitMiddleware
from roundbook.coach.language_model import LanguageModel
from roundbook.database import create_database_engine
from roundbook.errors import register_error_handlers
from roundbook.routes import api_router
from roundbook.settings import Settings

# One sync batch allocates many objects, which Python's default threshold of 700 rescans often.
GC_ALLOCATION_THRESHOLD = 50_000


def create_app(settings: Settings, mailer: Mailer, language_model: LanguageModel | None) -> FastAPI:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Roundbook",
        version="1.0.0",
        lifespan=manage_lifespan,
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.database = sessionmaker(engine, expire_on_commit=False)
    app.state.mailer = mailer
    app.state.language_model = language_model
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    register_error_handlers(app)
    app.include_router(api_router)
    return app
