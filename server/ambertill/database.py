"""The connection pool.

Transactions take their locks in this order, so that they cannot deadlock: idempotency key, a
brand's erasures, a store's periods, store, coupon, coupon issue, member, rollups, brand. Several
rows of one table are locked in primary key order. The store lock also guards the store's tables,
orders and shifts. State that a decision depends on is read after the lock that guards it.

A currency change locks coupons after the brand, which no transaction that holds a coupon needs.
"""

import time
import weakref
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

import psycopg
from psycopg.errors import UniqueViolation
from pydantic_core import from_json
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    Engine,
    Executable,
    Row,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    cast,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError, IntegrityError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

from ambertill.config import Settings
from ambertill.errors import ApiError

SessionFactory = async_sessionmaker[AsyncSession]
AnyRow = Row[*tuple[Any, ...]]

# Both timeouts are below the app's request timeout of 15 s, so that it receives the 503.
POOL_TIMEOUT_SECONDS = 10
LOCK_TIMEOUT_SECONDS = 10
PING_AFTER_IDLE_SECONDS = 0.5
# Without it, an API machine that loses power keeps its store locks until TCP gives up, for hours.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 60
# JIT compilation takes longer than the report queries that would trigger it.
CONNECTION_OPTIONS = (
    f"-c lock_timeout={LOCK_TIMEOUT_SECONDS}s"
    f" -c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_SECONDS}s"
    " -c timezone=UTC -c jit=off"
)


class ResultFreeingCursor(psycopg.AsyncCursor[Any]):
    """Frees its result together with itself.

    A query with an array leaves its result in a reference cycle of psycopg's adapters. The
    collector does not know the result's size, so many large ones could wait for it.
    """

    async def fetchall(self) -> list[Any]:
        if self.pgresult:
            weakref.finalize(self, self.pgresult.clear)
        return await super().fetchall()


def build_driver_url(database_url: str) -> URL:
    """Turn a plain `postgresql://` URL into one that selects the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def ping_idle_connections(engine: Engine) -> None:
    """Do what `pool_pre_ping` does, but spare the round trip for a connection in steady use."""

    @event.listens_for(engine, "checkin")
    def record_release_time(connection: DBAPIConnection, entry: ConnectionPoolEntry) -> None:
        entry.info["release_time"] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: DBAPIConnection, entry: ConnectionPoolEntry, proxy: Any) -> None:
        now = time.monotonic()
        if now - entry.info.get("release_time", now) > PING_AFTER_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.OperationalError as error:
                raise DisconnectionError from error


def create_database_engine(settings: Settings) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "options": CONNECTION_OPTIONS,
            "application_name": "ambertill",
            "cursor_factory": ResultFreeingCursor,
        },
    )
    ping_idle_connections(engine.sync_engine)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_connection(session: AsyncSession) -> AsyncConnection:
    """Like `session.connection()`, but faster once the transaction has its connection."""
    connection: AsyncConnection | None = session.info.get("connection")
    # The session closes the connection with the transaction, and begins a savepoint lazily.
    if connection is None or connection.closed or session.in_nested_transaction():
        connection = session.info["connection"] = await session.connection()
    return connection


async def fetch_rows(
    session: AsyncSession, query: Executable, parameters: Mapping[str, Any] | None = None
) -> Sequence[AnyRow]:
    """Run `query` without the ORM layer, which is faster and does not flush."""
    connection = await get_connection(session)
    return (await connection.execute(query, parameters)).all()


def build_id_condition(
    column: SQLColumnExpression[UUID], parameter_name: str
) -> ColumnElement[bool]:
    """Return the condition that `column` is in the list parameter `parameter_name`.

    The subquery hides the list's length, for which PostgreSQL would plan each execution again.
    """
    ids = select(bindparam(parameter_name, type_=ARRAY(Uuid))).scalar_subquery()
    return column == any_(cast(ids, ARRAY(Uuid)))


def build_advisory_key(lock_name: str) -> ColumnElement[int]:
    return func.hashtextextended(lock_name, 0)


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """Hold the lock `lock_name` until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(build_advisory_key(lock_name))))


async def try_acquire_advisory_lock(session: AsyncSession, lock_name: str) -> bool:
    """Like `acquire_advisory_lock`, but return False at once if another transaction holds it."""
    is_acquired = func.pg_try_advisory_xact_lock(build_advisory_key(lock_name))
    return bool(await session.scalar(select(is_acquired)))


async def flush_unique(session: AsyncSession, duplicate_error: ApiError) -> None:
    """Flush `session`, and raise `duplicate_error` if that violates a unique index."""
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise duplicate_error from error
