from functools import partial
from uuid import UUID

import pytest
from anyio import to_thread
from sqlalchemy import select

from ambertill.imports import sales
from ambertill.imports.lifecycle import MAX_PREVIEW_COUNT, clean_up_imports
from ambertill.models.imports import Import, ImportFileChunk
from tests.support.cafe import Cafe
from tests.support.imports import (
    MEMBER_FILE,
    MENU_FILE,
    SALES_FILE,
    build_upload,
    commit_import,
    get_import,
    get_items,
    import_file,
    load_members,
    load_orders,
    patch_import,
    post_commit,
    post_file,
    preview_file,
)
from tests.support.responses import read_error, read_field_errors, read_json, run_concurrently

UNKNOWN_COLUMNS_FILE = "Wann,Was,Betrag\n2026-03-01 09:00,Latte,4.50\n"
MAPPING = {"date": "Wann", "itemName": "Was", "lineTotal": "Betrag"}


def count_stored_imports(cafe):
    statement = select(ImportFileChunk.import_id).filter_by(brand_id=cafe.brand_id).distinct()
    return len(cafe.server.query(statement))


def mark_as_running(cafe, record, progress_percent):
    """Leave the import as the death of its process does."""
    cafe.server.update(
        Import(id=UUID(record["id"])),
        status="running",
        started_at=cafe.server.clock(),
        progress_percent=progress_percent,
    )


def import_sales_with_interruption(cafe, monkeypatch, interrupt):
    """Call `interrupt(record)` while the import has written its orders and not committed them."""
    record = preview_file(cafe, "sales", SALES_FILE)
    add_order_totals = sales.add_order_totals

    async def add_totals_then_interrupt(*arguments):
        await add_order_totals(*arguments)
        await to_thread.run_sync(interrupt, record)

    monkeypatch.setattr(sales, "add_order_totals", add_totals_then_interrupt)
    return commit_import(cafe, record)


def test_unknown_columns_ask_for_a_mapping(cafe):
    record = preview_file(cafe, "sales", UNKNOWN_COLUMNS_FILE)

    assert record["sampleValues"] == {"Wann": "2026-03-01 09:00", "Was": "Latte", "Betrag": "4.50"}
    assert record["missingFields"] == ["date", "itemName", "lineTotal"]
    assert read_field_errors(post_commit(cafe, record)) == {"columnMapping": "required"}


def test_a_corrected_mapping_is_imported(cafe):
    record = preview_file(cafe, "sales", UNKNOWN_COLUMNS_FILE)

    commit_import(cafe, read_json(patch_import(cafe, record, columnMapping=MAPPING)))

    assert [order.total for order in load_orders(cafe)] == [450]


def test_a_guessed_item_column_with_too_many_values_can_still_be_corrected(cafe):
    rows = "".join(f"2026-03-01 09:00,Guest {index},Latte,4.50\n" for index in range(5001))

    record = preview_file(cafe, "sales", f"Date,Name,Drink,Total\n{rows}")

    assert record["missingFields"] == ["itemName"]


def test_a_mapping_names_existing_fields_and_columns(cafe):
    record = preview_file(cafe, "sales", UNKNOWN_COLUMNS_FILE)

    unknown_column = patch_import(cafe, record, columnMapping={"date": "When"})
    unknown_field = patch_import(cafe, record, columnMapping={"points": "Wann"})

    assert read_field_errors(unknown_column) == {"columnMapping.date": "invalid"}
    assert read_field_errors(unknown_field) == {"columnMapping": "invalid"}


def test_sales_need_a_store(cafe):
    upload = {"data": {"kind": "sales"}, "files": {"file": ("sales.csv", SALES_FILE.encode())}}

    response = cafe.owner.post(f"/brands/{cafe.brand_id}/imports", **upload)

    assert read_field_errors(response) == {"storeId": "required"}


def test_the_store_of_another_brand_is_not_found(server, cafe):
    response = post_file(cafe, "sales", SALES_FILE, store=Cafe(server).store)

    assert read_error(response) == (404, "not_found")


def test_the_commit_answers_while_the_import_is_running(cafe):
    response = post_commit(cafe, preview_file(cafe, "menu", MENU_FILE))

    assert (response.status_code, response.json()["status"]) == (202, "running")


def test_simultaneous_commits_import_once(cafe):
    commit = partial(post_commit, cafe, preview_file(cafe, "sales", SALES_FILE))

    responses = run_concurrently(commit, commit)

    assert [response.status_code for response in responses] == [202, 202]
    assert len(load_orders(cafe)) == 2


def test_an_ended_import_keeps_neither_its_file_nor_its_cell_values(cafe):
    record = import_file(cafe, "members", f"{MEMBER_FILE}Cara Diaz,555-0001,0\n")

    assert (record["sampleValues"], record["rowErrors"][0]["value"]) == ({}, None)
    assert count_stored_imports(cafe) == 0


def test_an_ended_import_cannot_be_edited(cafe):
    response = patch_import(cafe, import_file(cafe, "menu", MENU_FILE), columnMapping={})

    assert read_error(response) == (409, "import_not_in_preview")


def test_a_failure_at_the_last_step_leaves_no_data(cafe, monkeypatch):
    def raise_error(record):
        raise ConnectionError

    record = import_sales_with_interruption(cafe, monkeypatch, raise_error)

    assert (record["status"], record["failureCode"]) == ("failed", "interrupted")
    assert (load_orders(cafe), load_members(cafe), get_items(cafe)) == ([], {}, {})
    assert count_stored_imports(cafe) == 0


def test_checkout_answers_during_an_import(cafe, monkeypatch):
    items = [(cafe.latte, 1)]

    record = import_sales_with_interruption(cafe, monkeypatch, lambda _: cafe.check_out(items))

    assert (record["status"], len(load_orders(cafe))) == ("completed", 3)


def test_a_running_import_reports_progress_and_excludes_another(cafe, monkeypatch):
    other = preview_file(cafe, "menu", MENU_FILE)
    observations = []

    def observe(record):
        running = get_import(cafe, record)
        observations.extend([running["status"], running["progressPercent"]])
        observations.append(read_error(post_commit(cafe, other)))

    import_sales_with_interruption(cafe, monkeypatch, observe)

    assert observations == ["running", 81, (409, "import_in_progress")]


def test_a_category_created_during_an_import_is_not_duplicated(cafe, monkeypatch):
    def create_category(record):
        read_json(cafe.owner.post(f"/brands/{cafe.brand_id}/categories", {"name": "Bakery"}))

    record = import_sales_with_interruption(cafe, monkeypatch, create_category)

    assert (record["status"], record["failureCode"]) == ("failed", "menu_changed")


def test_a_time_zone_edit_after_the_preview_fails_the_import(cafe):
    record = preview_file(cafe, "sales", SALES_FILE)
    cafe.update_store(timezone="Asia/Tokyo")

    assert commit_import(cafe, record)["failureCode"] == "settings_changed"


def test_an_import_whose_process_died_reads_as_failed(cafe):
    record = preview_file(cafe, "sales", SALES_FILE)
    mark_as_running(cafe, record, progress_percent=40)

    assert get_import(cafe, record)["status"] == "failed"


def test_a_dead_import_does_not_block_the_next_one(cafe):
    mark_as_running(cafe, preview_file(cafe, "sales", SALES_FILE), progress_percent=40)

    assert import_file(cafe, "sales", SALES_FILE)["summary"]["addedCount"] == 2


def test_an_import_that_never_started_fails_after_the_start_timeout(server, cafe, clock):
    record = preview_file(cafe, "sales", SALES_FILE)
    mark_as_running(cafe, record, progress_percent=0)
    assert get_import(cafe, record)["status"] == "running"
    clock.advance(minutes=1)

    server.run(clean_up_imports, server.resources)

    assert count_stored_imports(cafe) == 0
    assert get_import(cafe, record)["status"] == "failed"


def test_an_abandoned_preview_is_deleted(server, cafe, clock):
    abandoned = preview_file(cafe, "menu", MENU_FILE)
    clock.advance(hours=7)
    preview_file(cafe, "menu", MENU_FILE)

    server.run(clean_up_imports, server.resources)

    assert read_error(post_commit(cafe, abandoned)) == (404, "not_found")
    assert count_stored_imports(cafe) == 1


def test_a_discarded_preview_loses_its_file(cafe):
    cafe.owner.delete(f"/imports/{preview_file(cafe, 'menu', MENU_FILE)['id']}")

    assert count_stored_imports(cafe) == 0


def test_a_brand_keeps_a_bounded_number_of_previews(cafe):
    for _ in range(MAX_PREVIEW_COUNT + 1):
        preview_file(cafe, "menu", MENU_FILE)

    assert count_stored_imports(cafe) == MAX_PREVIEW_COUNT


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [("Men%C3%BA%20enero.csv", "Menú enero.csv"), ("100% juice.csv", "100% juice.csv")],
)
def test_a_file_name_from_a_phone_is_percent_decoded(cafe, sent_name, expected_name):
    upload = build_upload(cafe, "menu", MENU_FILE, None)
    upload["files"] = {"file": (sent_name, MENU_FILE.encode())}

    response = cafe.owner.post(f"/brands/{cafe.brand_id}/imports", **upload)

    assert read_json(response)["fileName"] == expected_name
