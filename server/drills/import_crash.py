"""Kills the server in the middle of an import, and checks that nothing of it remains.

Usage: python -m drills.import_crash
"""

import tempfile
from datetime import datetime, timedelta
from pathlib import Path

import psycopg
from psycopg import sql

from ambertill.imports.runner import STARTED_PERCENT
from benchmarks.harness import create_scratch_database, start_server
from benchmarks.import_client import connect_client
from drills.checks import check_equal

ORDER_COUNT = 30_000
ORDER_TOTAL = 450
# While the rows are staged, and after the first batch of orders is written.
KILL_PERCENTS = (STARTED_PERCENT, STARTED_PERCENT + 1)
WRITTEN_TABLES = (
    *("orders", "order_lines", "tenders", "members", "menu_items", "categories"),
    *("day_rollups", "import_file_chunks"),
)


def write_sales_file(path: Path) -> None:
    start_time = datetime.fromisoformat("2024-01-01 08:00")
    rows = (
        f"{index},{start_time + timedelta(minutes=index)},Tea {index % 40},4.50,555{index % 900:04}"
        for index in range(ORDER_COUNT)
    )
    path.write_text("\n".join(["Order,Date,Item,Total,Phone", *rows]))


def find_nonempty_tables(database_url: str) -> list[str]:
    query = sql.SQL("SELECT FROM {} LIMIT 1")
    with psycopg.connect(database_url) as connection:
        return [
            name
            for name in WRITTEN_TABLES
            if connection.execute(query.format(sql.Identifier(name))).rowcount
        ]


def run_drill(database_url: str, path: Path) -> None:
    process, base_url = start_server(database_url)
    try:
        client = connect_client(base_url)
        client.create_brand()
        for percent in KILL_PERCENTS:
            record = client.upload(path)
            client.commit(record)
            record = client.wait_until(record, lambda r, p=percent: r["progressPercent"] >= p)
            check_equal(f"status at {record['progressPercent']}%", record["status"], "running")
            process.kill()
            process.wait()

            process, client.http.base_url = start_server(database_url)
            check_equal("status after the kill", client.wait_until(record)["status"], "failed")
            check_equal("tables with rows", find_nonempty_tables(database_url), [])

        record = client.upload(path)
        client.commit(record)
        check_equal("status of the retry", client.wait_until(record)["status"], "completed")
        query = {"brandId": client.brand_id, "from": "2024-01-01", "to": "2024-12-31"}
        overview = client.send("GET", "/reports/overview", params=query)
        check_equal("reported revenue", overview["revenue"], ORDER_COUNT * ORDER_TOTAL)
    finally:
        process.kill()
        process.wait()


def main() -> None:
    with create_scratch_database() as database_url, tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "sales.csv"
        write_sales_file(path)
        run_drill(database_url, path)


if __name__ == "__main__":
    main()
