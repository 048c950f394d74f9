"""FastAPI dependencies that need no signed-in user."""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from contextlib import aclosing
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.clock import Clock
from ambertill.config import Settings
from ambertill.database import SessionFactory

# A sign-in holds a connection while it waits for its hash, so a burst would fill the pool.
MAX_CONCURRENT_SIGN_INS = 2


@dataclass(frozen=True)
class Resources:
    """What one process shares between its requests, background tasks and scheduled jobs."""

    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    sign_in_semaphore: Semaphore = field(default_factory=lambda: Semaphore(MAX_CONCURRENT_SIGN_INS))


@dataclass(frozen=True)
class PublicContext:
    """One request's transaction and time."""

    resources: Resources
    session: AsyncSession
    now: datetime

    async def release_connection(self) -> None:
        """End the transaction before slow work, and before the request's first lock or change."""
        await self.session.commit()

    async def begin_snapshot(self) -> None:
        """Make the remaining queries of a read-only request see one state of the database."""
        await self.release_connection()
        await self.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


async def open_public_context(request: Request) -> AsyncIterator[PublicContext]:
    resources: Resources = request.app.state.resources
    # The session's own context manager closes it in a new task, which delays the response.
    async with aclosing(resources.session_factory()) as session:
        yield PublicContext(resources, session, resources.clock())
        await session.commit()


# The "function" scope commits before the response is sent, so a failed commit is not a 200.
PublicContextDep = Annotated[PublicContext, Depends(open_public_context, scope="function")]


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""
