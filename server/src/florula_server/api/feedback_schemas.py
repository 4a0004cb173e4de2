"""The input rules for feedback. The app applies the same ones before it queues a message."""

import re
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from florula_server.camel_model import CamelModel

MIN_MESSAGE_LENGTH = 10
MAX_MESSAGE_LENGTH = 2000
MAX_REPLY_ADDRESS_LENGTH = 254
REPLY_ADDRESS_PATTERN = (
    r"^[A-Za-z0-9_%+'-]+(\.[A-Za-z0-9_%+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+$"
)

# What JavaScript's String.prototype.trim removes. Python's default set differs: it has
# U+001C to U+001F and U+0085, and lacks U+FEFF.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
TRIMMED_CODE_POINTS = ", ".join(f"U+{ord(character):04X}" for character in TRIMMED_CHARACTERS)

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

ReplyAddress = Annotated[
    str, Field(max_length=MAX_REPLY_ADDRESS_LENGTH, pattern=REPLY_ADDRESS_PATTERN)
]


class FeedbackRequest(CamelModel):
    id: UUID = Field(description="Chosen by the client. A repeated request is stored once.")
    message: str = Field(
        min_length=MIN_MESSAGE_LENGTH,
        max_length=MAX_MESSAGE_LENGTH,
        description=(
            "Trimmed, then counted in Unicode code points. NUL and lone surrogates are refused. "
            f"Trimming removes these characters from both ends: {TRIMMED_CODE_POINTS}."
        ),
    )
    reply_to: ReplyAddress | None = Field(
        default=None, description="Trimmed like message. An empty value means no address."
    )

    @field_validator("message", mode="before")
    @classmethod
    def clean_message(cls, message: object) -> object:
        return clean_text(message) if isinstance(message, str) else message

    @field_validator("reply_to", mode="before")
    @classmethod
    def clean_reply_to(cls, reply_to: object) -> object:
        return (clean_text(reply_to) or None) if isinstance(reply_to, str) else reply_to


class FeedbackReceipt(CamelModel):
    id: UUID


def clean_text(text: str) -> str:
    """Return `text` trimmed, or raise `ValueError` if it cannot be stored."""
    if match := UNSTORABLE_CHARACTER.search(text):
        raise ValueError(f"U+{ord(match[0]):04X} at index {match.start()} is not allowed")
    return text.strip(TRIMMED_CHARACTERS)
