import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from ambertill.database import build_driver_url
from dev.databases import (
    build_alembic_config,
    build_sibling_url,
    drop_database,
    get_database_name,
    recreate_database,
)


@pytest.fixture
def migrated_url(database_url):
    url = build_sibling_url(database_url, f"{get_database_name(database_url)}_migrations")
    recreate_database(url)
    yield url
    drop_database(url)


def test_downgrading_to_the_base_removes_every_table(migrated_url):
    command.downgrade(build_alembic_config(migrated_url), "base")

    engine = create_engine(build_driver_url(migrated_url), poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
