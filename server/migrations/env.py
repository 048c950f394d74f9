"""Runs migrations on the `database_url` attribute of the Alembic config, or on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from ambertill.config import DatabaseSettings
from ambertill.database import build_driver_url
from ambertill.models.base import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
