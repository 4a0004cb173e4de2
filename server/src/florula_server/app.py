"""Assembles the FastAPI application."""

import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.orm import sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from florula_server.api import admin, content, feedback, health
from florula_server.api.errors import register_error_handlers
from florula_server.database import create_database_engine
from florula_server.services.background_jobs import run_background_jobs
from florula_server.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    """Return the application for `settings`, which default to those of the environment."""
    settings = settings or Settings()

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_database_engine(settings.database_url.get_secret_value())
        session_factory = sessionmaker(engine)
        with run_background_jobs(session_factory, settings):
            yield {"settings": settings, "session_factory": session_factory}
        engine.dispose()

    app = FastAPI(
        title="Florula API",
        version=version("florula-server"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third party's CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_body_bytes)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "HEAD", "POST"],
        allow_headers=["Authorization", "Cache-Control", "Content-Type", "If-Range", "Range"],
        expose_headers=["Accept-Ranges", "Content-Range", "ETag", "Retry-After"],
    )
    register_error_handlers(app)
    for router in (content.router, feedback.router, health.router, admin.router):
        app.include_router(router)
    return app


def render_openapi() -> str:
    """Return the text of openapi.json, which does not depend on the environment."""
    return json.dumps(create_app(Settings.model_construct()).openapi(), indent=2) + "\n"
