"""Creates the DATABASE_URL database if it is missing, and migrates it."""

import argparse
import asyncio
import sys

import psycopg

from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    migrate_database,
)
from dev.demo.seed import seed_demo


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--demo", action="store_true", help="seed the demo brand, once")
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    parser.add_argument("--template", default="template0", help="the database to copy")
    arguments = parser.parse_args()

    database_url = get_database_url()
    try:
        if arguments.recreate:
            drop_database(database_url)
        create_database_if_missing(database_url, arguments.template)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, and set DATABASE_URL to a role that has CREATEDB ({cause})")
    migrate_database(database_url)
    if arguments.demo:
        asyncio.run(seed_demo(database_url))


if __name__ == "__main__":
    main()
