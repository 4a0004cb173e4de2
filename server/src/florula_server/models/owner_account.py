from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from florula_server.models.base import Base


class OwnerAccount(Base):
    """A login for the admin endpoints."""

    __tablename__ = "owner_account"

    username: Mapped[str] = mapped_column(primary_key=True)
    password_hash: Mapped[str]
    # Replaced with each new password, which revokes the tokens issued before.
    token_subject: Mapped[UUID] = mapped_column(unique=True)
