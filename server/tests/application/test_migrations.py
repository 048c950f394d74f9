import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect, select

from ambertill.database import build_driver_url
from ambertill.models.refunds import RefundLine
from dev.databases import (
    build_alembic_config,
    build_sibling_url,
    drop_database,
    get_database_name,
    recreate_database,
)
from tests.support.cafe import Cafe
from tests.support.refunds import refund_order
from tests.support.reports import load_rollups
from tests.support.server import open_server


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


def repeat_upgrades(database_url):
    """Return the data to the first schema, then upgrade it."""
    config = build_alembic_config(database_url)
    command.downgrade(config, "0001")
    command.upgrade(config, "head")


def test_upgrading_fills_the_month_rollups(migrated_url):
    with open_server(migrated_url) as server:
        cafe = Cafe(server)
        for day_count in (0, 1, 30):
            server.clock.advance(days=day_count)
            cafe.sell()
        expected = load_rollups(cafe)

        repeat_upgrades(migrated_url)

        assert load_rollups(cafe) == expected


def test_upgrading_copies_the_tax_of_refunded_lines(migrated_url):
    with open_server(migrated_url) as server:
        cafe = Cafe(server)
        cafe.update_store(tax_mode="inclusive", tax_rate=10)
        refund_order(cafe.owner, cafe.sell())

        repeat_upgrades(migrated_url)

        assert server.query(select(RefundLine.tax_mode, RefundLine.tax_rate)) == [("inclusive", 10)]


def test_upgrading_makes_customer_names_searchable_without_accents(migrated_url):
    with open_server(migrated_url) as server:
        cafe = Cafe(server)
        order = cafe.check_out(type="pickup", customerName="José")

        repeat_upgrades(migrated_url)

        assert cafe.list_orders(search="jose")["items"] == [order]
