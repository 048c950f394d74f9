"""Dumps the demo with pg_dump, restores it into an empty database, and compares the two.

Usage: python -m drills.backup_restore
"""

import asyncio
import subprocess
import tempfile
from pathlib import Path

from benchmarks.harness import BenchmarkApi, create_scratch_database, open_benchmark_api
from benchmarks.till import connect_till, generate_checkouts
from dev.databases import create_database_if_missing, drop_database
from dev.demo.seed import seed_demo
from drills.checks import check_equal

REPORT_NAMES = [
    "overview",
    "time-periods",
    "categories",
    "menu-ranking",
    "members",
    "profit",
    "trends",
    "taxes",
]


def download_reports_and_photos(api: BenchmarkApi) -> dict[str, bytes]:
    query = api.build_report_query(365)
    requests = [(f"/reports/{name}", query) for name in REPORT_NAMES]
    items = api.client.get(f"/brands/{api.brand_id}/menu").json()["items"]
    requests += [(item["photoUrl"], None) for item in items]
    return {
        path: api.client.get(path, params=params).raise_for_status().content
        for path, params in requests
    }


def copy_through_dump(source_url: str, target_url: str) -> None:
    """Run the backup and restore commands of the deployment page."""
    drop_database(target_url)
    create_database_if_missing(target_url)
    with tempfile.TemporaryDirectory() as directory:
        dump_path = Path(directory) / "ambertill.dump"
        subprocess.run(
            ["pg_dump", "--format=custom", f"--file={dump_path}", source_url], check=True
        )
        restore_options = ["--no-owner", "--single-transaction", f"--dbname={target_url}"]
        subprocess.run(["pg_restore", *restore_options, dump_path], check=True)


def main() -> None:
    with create_scratch_database() as source_url, create_scratch_database() as target_url:
        asyncio.run(seed_demo(source_url))
        with open_benchmark_api(source_url) as api:
            expected = download_reports_and_photos(api)
        copy_through_dump(source_url, target_url)
        with open_benchmark_api(target_url) as api:
            restored = download_reports_and_photos(api)
            body = next(generate_checkouts(api, api.store_ids[0]))
            order = connect_till(api).send("POST", "/orders", body)

    differing_paths = [path for path in expected if restored.get(path) != expected[path]]
    check_equal(f"{len(expected)} reports and photos are identical", differing_paths, [])
    check_equal("the restored database takes an order", order["status"], "pending")


if __name__ == "__main__":
    main()
