from fastapi import APIRouter

from ambertill.auth.context import ContextDep
from ambertill.schemas import Collection
from ambertill.stores.time_zones import get_time_zone_names

router = APIRouter(tags=["stores"])


@router.get("/time-zones")
async def list_time_zones(context: ContextDep) -> Collection[str]:
    return Collection(items=sorted(get_time_zone_names()))
