import subprocess
import sys

from sqlalchemy import select

from ambertill.models.stores import Store
from ambertill.prepared_query import PreparedQuery
from dev.databases import SERVER_DIRECTORY


def test_the_api_does_not_load_the_libraries_of_its_child_processes():
    command = [sys.executable, "-c", "import sys, ambertill.main; print(*sys.modules)"]

    modules = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True).split()

    assert {"PIL", "openpyxl", "charset_normalizer"} & set(modules) == set()


def test_a_result_with_an_array_is_freed_with_its_cursor(server):
    async def fetch_result():
        async with server.resources.session_factory() as session:
            connection = await (await session.connection()).get_raw_connection()
            cursor = await connection.driver_connection.execute("SELECT ARRAY[1]")
            await cursor.fetchall()
            return cursor.pgresult

    assert server.run(fetch_result).pgresult_ptr is None


def test_a_prepared_query_keeps_no_result(server):
    query = PreparedQuery(select(Store.name))

    async def fetch_result():
        async with server.resources.session_factory() as session:
            await query.fetch_rows(session, {})
            return (await session.connection()).info[query].pgresult

    assert server.run(fetch_result).pgresult_ptr is None
