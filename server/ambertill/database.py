"""The connection pool.

Transactions take their row locks in this order, so that they cannot deadlock: idempotency key,
store, coupon, coupon issue, member, rollups, brand. Several rows of one table are locked in
primary key order. The store lock also guards the store's tables, orders and shifts. State that
a decision depends on is read after the lock that guards it.
"""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from ambertill.config import Settings

SessionFactory = async_sessionmaker[AsyncSession]

# Both timeouts are below the app's request timeout of 15 s, so that it receives the 503.
POOL_TIMEOUT_SECONDS = 10
LOCK_TIMEOUT_SECONDS = 10
# JIT compilation takes longer than the report queries that would trigger it.
CONNECTION_OPTIONS = f"-c lock_timeout={LOCK_TIMEOUT_SECONDS}s -c timezone=UTC -c jit=off"


def build_driver_url(database_url: str) -> URL:
    """Turn a plain `postgresql://` URL into one that selects the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": CONNECTION_OPTIONS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
