from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Query, UploadFile

from ambertill.auth.context import Context, ContextDep
from ambertill.auth.permissions import Permission
from ambertill.brands.currencies import load_currency_exponent
from ambertill.exports.csv_writer import CsvResponse, DecimalMark, build_csv_response
from ambertill.imports import exports, service, undo
from ambertill.imports.lifecycle import fail_dead_import
from ambertill.imports.runner import run_import
from ambertill.imports.schemas import ImportListItem, ImportRead, ImportUpdate, build_import_read
from ambertill.models.imports import Import, ImportKind, ImportStatus
from ambertill.pagination import PageQuery
from ambertill.schemas import Page
from ambertill.uploads import UploadRoute

router = APIRouter(tags=["imports"], route_class=UploadRoute)

DecimalMarkQuery = Annotated[DecimalMark, Query(alias="decimalMark")]


async def load_import(context: Context, import_id: UUID) -> Import:
    record, _ = await context.get_authorized(Import, import_id, Permission.MANAGE_BRAND)
    return record


async def load_export_exponent(context: Context, brand_id: UUID) -> int:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    return await load_currency_exponent(context.session, brand_id)


@router.post("/brands/{brand_id}/imports", status_code=201)
async def create_import(
    context: ContextDep,
    brand_id: UUID,
    file: UploadFile,
    kind: Annotated[ImportKind, Form()],
    store_id: Annotated[UUID | None, Form(alias="storeId")] = None,
) -> ImportRead:
    membership = context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    if store_id:
        membership.require_store(store_id)
    return build_import_read(await service.create_import(context, brand_id, kind, store_id, file))


@router.get("/brands/{brand_id}/imports")
async def list_imports(
    context: ContextDep, brand_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[ImportListItem]:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    records, next_cursor = await service.list_imports(context, brand_id, query)
    undoable_ids = await undo.get_undoable_import_ids(context.session, brand_id)
    items = [ImportListItem.model_validate(record) for record in records]
    for item in items:
        item.can_undo = item.id in undoable_ids
    return Page(items=items, next_cursor=next_cursor)


@router.get("/imports/{import_id}")
async def get_import(context: ContextDep, import_id: UUID) -> ImportRead:
    record = await load_import(context, import_id)
    if record.status is ImportStatus.RUNNING:
        await fail_dead_import(context.session, record.brand_id, context.now)
    undoable_ids = await undo.get_undoable_import_ids(context.session, record.brand_id)
    return build_import_read(record, can_undo=record.id in undoable_ids)


@router.patch("/imports/{import_id}")
async def update_import(context: ContextDep, import_id: UUID, body: ImportUpdate) -> ImportRead:
    record = await load_import(context, import_id)
    await service.update_import(context, record, body)
    return build_import_read(record)


@router.delete("/imports/{import_id}", status_code=204)
async def discard_import(context: ContextDep, import_id: UUID) -> None:
    await service.discard_import(context, await load_import(context, import_id))


@router.post("/imports/{import_id}/commit", status_code=202)
async def commit_import(
    context: ContextDep, import_id: UUID, background_tasks: BackgroundTasks
) -> ImportRead:
    record = await load_import(context, import_id)
    if await service.start_import(context, record):
        background_tasks.add_task(run_import, context.resources, record.id)
    return build_import_read(record)


@router.post("/imports/{import_id}/undo")
async def undo_import(context: ContextDep, import_id: UUID) -> ImportRead:
    record = await load_import(context, import_id)
    await undo.undo_import(context, record)
    return build_import_read(record)


@router.get("/brands/{brand_id}/menu-export", response_class=CsvResponse)
async def export_menu(
    context: ContextDep, brand_id: UUID, decimal_mark: DecimalMarkQuery = DecimalMark.POINT
) -> CsvResponse:
    exponent = await load_export_exponent(context, brand_id)
    rows = await exports.build_menu_rows(context.session, brand_id, exponent)
    return build_csv_response("menu.csv", exports.MENU_HEADER, rows, decimal_mark)


@router.get("/brands/{brand_id}/member-export", response_class=CsvResponse)
async def export_members(
    context: ContextDep, brand_id: UUID, decimal_mark: DecimalMarkQuery = DecimalMark.POINT
) -> CsvResponse:
    exponent = await load_export_exponent(context, brand_id)
    rows = exports.stream_member_rows(context.resources.session_factory, brand_id, exponent)
    return build_csv_response("members.csv", exports.MEMBER_HEADER, rows, decimal_mark)
