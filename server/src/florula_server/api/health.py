"""Reports whether the process runs and which of its parts work."""

from typing import Literal

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from florula_server.api.dependencies import AppSettings, SessionFactory
from florula_server.camel_model import CamelModel
from florula_server.models import Feedback
from florula_server.services.published_pack import PackUnavailableError, load_published_pack

router = APIRouter(tags=["health"])


class Health(CamelModel):
    status: Literal["ok", "degraded"]
    is_database_ready: bool
    pack_version: str | None


@router.get("/health")
async def get_health(session_factory: SessionFactory, settings: AppSettings) -> Health:
    """Always 200, because content and feedback each work without the other."""
    is_database_ready = await run_in_threadpool(check_database, session_factory)
    try:
        pack_version = (await load_published_pack(settings.pack_directory)).manifest.version
    except PackUnavailableError:
        pack_version = None
    return Health(
        status="ok" if is_database_ready and pack_version is not None else "degraded",
        is_database_ready=is_database_ready,
        pack_version=pack_version,
    )


def check_database(session_factory: sessionmaker[Session]) -> bool:
    """Return whether the database is reachable and has every feedback column."""
    try:
        with session_factory() as session:
            session.execute(select(Feedback).limit(0))
    except SQLAlchemyError:
        return False
    return True
