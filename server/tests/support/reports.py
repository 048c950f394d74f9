"""Requests for reports and exports. The range is the fake clock's first day by default."""

import csv
import io

from sqlalchemy import select

from ambertill.rollups.definitions import DEFINITIONS
from ambertill.rollups.service import rebuild_brand_rollups
from tests.support.responses import read_json

TODAY = "2026-03-10"


def request_report(cafe, path, start=TODAY, end=None, client=None, **params):
    query = {"brandId": cafe.brand_id, "from": start, "to": end or start, **params}
    return (client or cafe.owner).get(path, params=query)


def get_report(cafe, name, *dates, **options):
    return read_json(request_report(cafe, f"/reports/{name}", *dates, **options))


def get_export_text(cafe, name, *dates, **options):
    response = request_report(cafe, f"/exports/{name}", *dates, **options)
    assert response.is_success, response.text
    return response.content.decode("utf-8-sig")


def get_export_rows(cafe, name, *dates, **options):
    text = get_export_text(cafe, name, *dates, **options)
    return list(csv.DictReader(io.StringIO(text, newline="")))


def select_fields(records, *names):
    return [tuple(record[name] for name in names) for record in records]


def run_in_transaction(server, function, *arguments):
    """Call the service `function` with a session and `arguments`, and commit."""

    async def run():
        async with server.resources.session_factory.begin() as session:
            await function(session, *arguments)

    server.run(run)


def load_rollups(cafe):
    """Return the brand's rows of every rollup table."""
    return {
        model.__tablename__: set(
            cafe.server.query(select(model.__table__).where(model.brand_id == cafe.brand_id))
        )
        for model in DEFINITIONS
    }


def rebuild_rollups(cafe):
    """Recompute the brand's rollups from its orders, and return them as `load_rollups` does."""
    run_in_transaction(cafe.server, rebuild_brand_rollups, cafe.brand_id)
    return load_rollups(cafe)
