"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///ambertill"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_sibling_url(database_url: str, database_name: str) -> str:
    """Return the URL of the database `database_name` on the server of `database_url`."""
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(build_sibling_url(database_url, "postgres"), autocommit=True)


def create_database_if_missing(database_url: str, template_name: str = "template0") -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
            connection.execute(
                statement.format(sql.Identifier(name), sql.Identifier(template_name))
            )


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database_if_missing(database_url)
    migrate_database(database_url)
