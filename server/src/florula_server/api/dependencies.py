"""What routes receive by injection."""

from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session, sessionmaker

from florula_server.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.state.settings
    return settings


async def get_session_factory(request: Request) -> sessionmaker[Session]:
    """Return the factory, not a session, so that a route commits before it answers."""
    session_factory: sessionmaker[Session] = request.state.session_factory
    return session_factory


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
ClientAddress = Annotated[str, Depends(get_client_address)]
