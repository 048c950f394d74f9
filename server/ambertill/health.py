from fastapi import APIRouter
from sqlalchemy import select

from ambertill.dependencies import PublicContextDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(context: PublicContextDep) -> None:
    await context.session.execute(select(1))
