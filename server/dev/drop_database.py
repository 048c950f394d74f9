"""Drops the DATABASE_URL database."""

import os

from dev.databases import drop_database

if __name__ == "__main__":
    drop_database(os.environ["DATABASE_URL"])
