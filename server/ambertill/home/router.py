from uuid import UUID

from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.home import service
from ambertill.home.schemas import HomeRead

router = APIRouter(tags=["home"])


@router.get("/stores/{store_id}/home")
async def get_home(context: ContextDep, store_id: UUID) -> HomeRead:
    return await service.get_home(context, store_id)
