from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.levels import service
from ambertill.levels.schemas import LevelCreate, LevelRead, LevelUpdate, LevelWithCountRead
from ambertill.models.members import Level
from ambertill.schemas import Collection

router = APIRouter(tags=["levels"])


@router.get("/brands/{brand_id}/levels")
async def list_levels(context: ContextDep, brand_id: UUID) -> Collection[LevelWithCountRead]:
    context.caller.authorize_brand(brand_id, Permission.LOOK_UP_MEMBERS)
    return Collection(items=await service.list_levels(context.session, brand_id))


@router.post("/brands/{brand_id}/levels", status_code=201)
async def create_level(context: ContextDep, brand_id: UUID, body: LevelCreate) -> LevelRead:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    return LevelRead.model_validate(await service.create_level(context.session, brand_id, body))


@router.patch("/levels/{level_id}")
async def update_level(context: ContextDep, level_id: UUID, body: LevelUpdate) -> LevelRead:
    level, _ = await context.get_authorized(Level, level_id, Permission.MANAGE_BRAND)
    await service.update_level(context, level, body)
    return LevelRead.model_validate(level)


@router.delete("/levels/{level_id}", status_code=204)
async def delete_level(context: ContextDep, level_id: UUID) -> None:
    level, _ = await context.get_authorized(Level, level_id, Permission.MANAGE_BRAND)
    await service.delete_level(context, level)
