from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.schemas import Collection
from ambertill.stores import service
from ambertill.stores.schemas import StoreCreate, StoreRead, StoreUpdate
from ambertill.stores.time_zones import get_time_zone_names

router = APIRouter(tags=["stores"])


@router.post("/brands/{brand_id}/stores", status_code=201)
async def create_store(context: ContextDep, brand_id: UUID, body: StoreCreate) -> StoreRead:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    return StoreRead.model_validate(await service.create_store(context, brand_id, body))


@router.patch("/stores/{store_id}")
async def update_store(context: ContextDep, store_id: UUID, body: StoreUpdate) -> StoreRead:
    context.caller.authorize_store(store_id, Permission.MANAGE_STORE)
    return StoreRead.model_validate(await service.update_store(context, store_id, body))


@router.get("/time-zones")
async def list_time_zones(context: ContextDep) -> Collection[str]:
    return Collection(items=sorted(get_time_zone_names()))
