from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.models.stores import DiningTable
from ambertill.schemas import Collection
from ambertill.tables import service
from ambertill.tables.schemas import TableCreate, TableRead, TableUpdate

router = APIRouter(tags=["tables"])


@router.get("/stores/{store_id}/tables")
async def list_tables(context: ContextDep, store_id: UUID) -> Collection[TableRead]:
    context.caller.authorize_store(store_id, Permission.VIEW_ORDERS)
    return Collection(items=await service.list_tables(context.session, store_id))


@router.post("/stores/{store_id}/tables", status_code=201)
async def create_table(context: ContextDep, store_id: UUID, body: TableCreate) -> TableRead:
    context.caller.authorize_store(store_id, Permission.MANAGE_STORE)
    return await service.create_table(context, store_id, body)


@router.patch("/tables/{table_id}")
async def update_table(context: ContextDep, table_id: UUID, body: TableUpdate) -> TableRead:
    table, _ = await context.get_authorized(DiningTable, table_id, Permission.MANAGE_STORE)
    return await service.update_table(context, table, body)


@router.delete("/tables/{table_id}", status_code=204)
async def delete_table(context: ContextDep, table_id: UUID) -> None:
    table, _ = await context.get_authorized(DiningTable, table_id, Permission.MANAGE_STORE)
    await service.delete_table(context, table)
