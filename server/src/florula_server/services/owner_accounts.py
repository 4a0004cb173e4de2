"""Owner accounts with Argon2 passwords, and their expiring bearer tokens."""

import re
from datetime import datetime
from uuid import UUID, uuid4

import jwt
from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.orm import Session

from florula_server.models import OwnerAccount

USERNAME_PATTERN = r"^[A-Za-z0-9._@+-]{1,64}$"
MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256
TOKEN_ALGORITHM = "HS256"  # noqa: S105

password_context = CryptContext(schemes=["argon2"])


def save_owner_account(session: Session, username: str, password: str) -> None:
    """Create the account, or replace its password and revoke its tokens."""
    if not re.fullmatch(USERNAME_PATTERN, username):
        raise ValueError(f"username {username!r} must match {USERNAME_PATTERN}")
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValueError(
            f"password has {len(password)} characters; "
            f"expected {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH}"
        )
    password_hash = password_context.hash(password)
    session.merge(
        OwnerAccount(username=username, password_hash=password_hash, token_subject=uuid4())
    )


def find_owner_by_password(session: Session, username: str, password: str) -> OwnerAccount | None:
    account = session.get(OwnerAccount, username)
    # Given no hash, passlib verifies a dummy one, so timing does not reveal which usernames exist.
    is_valid = password_context.verify(password, account.password_hash if account else None)
    return account if is_valid else None


def create_token(account: OwnerAccount, secret: str, expires_at: datetime) -> str:
    claims = {"sub": str(account.token_subject), "exp": expires_at}
    return jwt.encode(claims, secret, algorithm=TOKEN_ALGORITHM)


def find_owner_by_token(session: Session, token: str, secret: str) -> OwnerAccount | None:
    """Return the account of `token`, or None if the token is invalid, expired or revoked."""
    try:
        claims = jwt.decode(
            token, secret, algorithms=[TOKEN_ALGORITHM], options={"require": ["sub", "exp"]}
        )
        token_subject = UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError):
        return None
    return session.scalar(select(OwnerAccount).filter_by(token_subject=token_subject))
