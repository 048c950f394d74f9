"""Interrupts concurrent checkouts that their clients retry, and checks that nothing is lost.

It kills the API, or with --restart-postgres runs COMMAND, which restarts the PostgreSQL server
of DATABASE_URL. Use a server that nothing else depends on.

Usage: python -m drills.checkout_crash [--restart-postgres COMMAND]
"""

import argparse
import asyncio
import secrets
import shlex
import subprocess
import time
from collections import Counter
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from uuid import UUID

import httpx2
import psycopg
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from ambertill.database import build_driver_url
from ambertill.rollups.definitions import DEFINITIONS
from ambertill.rollups.service import rebuild_brand_rollups
from benchmarks.harness import (
    BenchmarkApi,
    create_scratch_database,
    open_client,
    sign_in_as_owner,
    start_server,
)
from benchmarks.till import Json, generate_checkouts
from dev.demo.seed import seed_demo
from drills.checks import check_equal

CLIENT_COUNT = 8
ORDERS_PER_CLIENT = 60
FAULT_COUNT = 5
RETRY_DELAY_SECONDS = 0.05
RETRY_TIMEOUT_SECONDS = 60


@dataclass
class Traffic:
    api: BenchmarkApi
    order_ids: list[str] = field(default_factory=list)
    failures: Counter[str] = field(default_factory=Counter)

    def post_until_answered(self, path: str, body: Json) -> httpx2.Response:
        """Repeat the request, with one idempotency key, while its outcome is unknown."""
        headers = {"Idempotency-Key": secrets.token_hex()}
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self.api.client.post(path, json=body, headers=headers)
            except httpx2.TransportError as error:
                self.failures[type(error).__name__] += 1
            else:
                if not response.is_server_error:
                    return response
                self.failures[str(response.status_code)] += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"POST {path} had no answer in {RETRY_TIMEOUT_SECONDS} s")

    def sell_orders(self, bodies: Iterator[Json]) -> None:
        for _ in range(ORDERS_PER_CLIENT):
            order = self.post_until_answered("/orders", next(bodies)).raise_for_status().json()
            self.order_ids.append(order["id"])
            # A 409 here means that an earlier attempt committed and its reply was lost.
            for expected, status in [("pending", "in_progress"), ("in_progress", "completed")]:
                body = {"status": status, "expectedStatus": expected}
                self.post_until_answered(f"/orders/{order['id']}/status", body)

    def run(self, cause_fault: Callable[[], object]) -> None:
        store_ids = self.api.store_ids
        sources = [
            generate_checkouts(self.api, store_ids[index % len(store_ids)])
            for index in range(CLIENT_COUNT)
        ]
        with ThreadPoolExecutor(CLIENT_COUNT) as executor:
            clients = [executor.submit(self.sell_orders, bodies) for bodies in sources]
            for index in range(1, FAULT_COUNT + 1):
                order_count = CLIENT_COUNT * ORDERS_PER_CLIENT * index // (FAULT_COUNT + 1)
                while len(self.order_ids) < order_count and not all(c.done() for c in clients):
                    time.sleep(RETRY_DELAY_SECONDS)
                cause_fault()
            for client in clients:
                client.result()


def load_statuses(database_url: str) -> dict[str, str]:
    with psycopg.connect(database_url) as connection:
        return dict(connection.execute("SELECT id::text, status FROM orders").fetchall())


def find_days_with_gaps(database_url: str) -> list[tuple[object, ...]]:
    with psycopg.connect(database_url) as connection:
        return connection.execute(
            """SELECT store_id, local_date FROM orders GROUP BY 1, 2
            HAVING max(daily_sequence) <> count(*)
                OR bool_or(pickup_number <> (daily_sequence - 1) % 999 + 1)"""
        ).fetchall()


async def find_rollups_unlike_a_rebuild(database_url: str, brand_id: UUID) -> list[str]:
    engine = create_async_engine(build_driver_url(database_url))
    async with AsyncSession(engine) as session:
        stored = {
            model: set(await session.execute(select(model.__table__))) for model in DEFINITIONS
        }
        await rebuild_brand_rollups(session, brand_id)
        table_names = [
            model.__tablename__
            for model, rows in stored.items()
            if rows != set(await session.execute(select(model.__table__)))
        ]
    await engine.dispose()
    return table_names


def check_outcome(database_url: str, traffic: Traffic, earlier_ids: set[str]) -> None:
    print(f"{len(traffic.order_ids)} orders; failed attempts: {dict(traffic.failures)}")
    statuses = load_statuses(database_url)
    new_ids = sorted(statuses.keys() - earlier_ids)
    brand_id = UUID(traffic.api.brand_id)
    check_equal("the faults interrupted requests", bool(traffic.failures), True)
    check_equal("no attempt got a 500", traffic.failures["500"], 0)
    check_equal("each acknowledged order exists once", new_ids, sorted(traffic.order_ids))
    check_equal("each is completed", {statuses[order_id] for order_id in new_ids}, {"completed"})
    check_equal("pickup numbers have no gaps", find_days_with_gaps(database_url), [])
    differing_tables = asyncio.run(find_rollups_unlike_a_rebuild(database_url, brand_id))
    check_equal("the rollups equal a rebuild", differing_tables, [])


def run_drill(database_url: str, restart_command: str | None) -> None:
    earlier_ids = set(load_statuses(database_url))
    process, base_url = start_server(database_url)

    def kill_and_restart_api() -> None:
        nonlocal process
        process.kill()
        process.wait()
        process, client.base_url = start_server(database_url)

    def restart_postgres() -> None:
        subprocess.run(shlex.split(restart_command), check=True)

    try:
        with open_client(base_url) as client:
            traffic = Traffic(sign_in_as_owner(client, database_url))
            traffic.run(restart_postgres if restart_command else kill_and_restart_api)
    finally:
        process.terminate()
        process.wait()
    check_outcome(database_url, traffic, earlier_ids)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--restart-postgres", metavar="COMMAND")
    arguments = parser.parse_args()
    with create_scratch_database() as database_url:
        asyncio.run(seed_demo(database_url))
        run_drill(database_url, arguments.restart_postgres)


if __name__ == "__main__":
    main()
