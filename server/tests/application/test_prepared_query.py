import psycopg
import pytest
from sqlalchemy import Text, bindparam, func, literal_column, select, text, update

from ambertill.database import fetch_rows
from ambertill.models.staff import Role, StaffMember
from ambertill.models.stores import Store
from ambertill.prepared_query import PreparedQuery, PreparedStatement

SELECT_STORE = select(Store.__table__).where(Store.id == bindparam("store_id"))
SELECT_TEXT = select(bindparam("text", type_=Text))


def run_in_session(server, coroutine_function):
    async def open_session():
        async with server.resources.session_factory() as session:
            return await coroutine_function(session)

    return server.run(open_session)


def fetch_prepared_rows(server, query, **parameters):
    return run_in_session(
        server, lambda session: PreparedQuery(query).fetch_rows(session, parameters)
    )


def list_typed_values(row):
    return [(name, type(value), value) for name, value in row._asdict().items()]


def test_a_row_has_the_values_and_types_that_sqlalchemy_gives(server, cafe):
    parameters = {"store_id": cafe.store.id}
    [expected] = run_in_session(
        server, lambda session: fetch_rows(session, SELECT_STORE, parameters)
    )

    [row] = fetch_prepared_rows(server, SELECT_STORE, **parameters)

    assert list_typed_values(row) == list_typed_values(expected)


def test_an_enum_constant_matches_its_stored_value(server, cafe):
    query = select(StaffMember.role).where(
        StaffMember.brand_id == cafe.brand_id, StaffMember.role == Role.OWNER
    )

    assert fetch_prepared_rows(server, query) == [(Role.OWNER,)]


def test_a_percent_sign_in_the_sql_is_not_a_placeholder(server):
    assert fetch_prepared_rows(server, select(literal_column("7 % 4"))) == [(3,)]


def test_a_parameter_stays_text(server):
    note = "'; DROP TABLE orders; -- %(text)s"

    assert fetch_prepared_rows(server, SELECT_TEXT, text=note) == [(note,)]


def test_a_missing_parameter_is_an_error(server):
    with pytest.raises(psycopg.ProgrammingError, match="missing: text"):
        fetch_prepared_rows(server, SELECT_TEXT)


def test_a_query_sees_the_uncommitted_changes_of_its_session(server, cafe):
    async def rename_and_fetch(session):
        await session.execute(update(Store).where(Store.id == cafe.store.id).values(name="Pier"))
        return await PreparedQuery(SELECT_STORE).fetch_rows(session, {"store_id": cafe.store.id})

    [row] = run_in_session(server, rename_and_fetch)

    assert row.name == "Pier"


def test_a_query_after_a_commit_runs_in_the_next_transaction(server):
    query = PreparedQuery(select(func.txid_current()))

    async def fetch_transaction_ids(session):
        await query.fetch_rows(session, {})
        await session.commit()
        [(prepared_id,)] = await query.fetch_rows(session, {})
        return prepared_id, await session.scalar(select(func.txid_current()))

    prepared_id, session_id = run_in_session(server, fetch_transaction_ids)

    assert prepared_id == session_id


def test_a_savepoint_undoes_a_prepared_statement(server, cafe):
    query = PreparedQuery(SELECT_STORE)
    rename = PreparedStatement(text("UPDATE stores SET name = 'Pier' WHERE id = :store_id"))
    parameters = {"store_id": cafe.store.id}

    async def rename_and_undo(session):
        await query.fetch_rows(session, parameters)
        savepoint = await session.begin_nested()
        await rename.execute(session, parameters)
        await savepoint.rollback()
        return await query.fetch_rows(session, parameters)

    [row] = run_in_session(server, rename_and_undo)

    assert row.name == cafe.store.name
