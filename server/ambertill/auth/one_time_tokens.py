"""The single-use tokens of invitations and password resets."""

import hashlib
import secrets
from typing import Annotated

from pydantic import Field

from ambertill.schemas import TrimmedText

TOKEN_BYTES = 24

OneTimeToken = Annotated[TrimmedText, Field(min_length=1, max_length=200)]


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def hash_token(token: str) -> str:
    """Return the stored form of `token`. 192 random bits need no salt and no slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()
