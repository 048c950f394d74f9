"""The context of a signed-in request, and the lookup that scopes records to its caller."""

from dataclasses import dataclass
from functools import cache
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer
from sqlalchemy import Select, any_, bindparam, select

from ambertill.auth.caller import Caller, Membership
from ambertill.auth.permissions import Permission
from ambertill.auth.sessions import load_caller
from ambertill.dependencies import PublicContext, PublicContextDep
from ambertill.errors import NotFoundError
from ambertill.models.base import BrandRecord, StoreRecord

RecordT = TypeVar("RecordT", bound=BrandRecord)

read_bearer_token = OAuth2PasswordBearer(tokenUrl="auth/login")


@cache
def build_record_query(model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(
        model.id == bindparam("record_id"), model.brand_id == any_(bindparam("brand_ids"))
    )


@dataclass(frozen=True)
class Context(PublicContext):
    caller: Caller

    async def get_authorized(
        self, model: type[RecordT], record_id: UUID, permission: Permission
    ) -> tuple[RecordT, Membership]:
        """Load the record that a request's path names, if the caller has `permission` on it."""
        record = await self._get_in_brands(model, record_id, list(self.caller.memberships))
        if isinstance(record, StoreRecord):
            return record, self.caller.authorize_store(record.store_id, permission)
        return record, self.caller.authorize_brand(record.brand_id, permission)

    async def get_in_brand(self, model: type[RecordT], record_id: UUID, brand_id: UUID) -> RecordT:
        """Load a record that a request's body or query names, within an authorized brand."""
        return await self._get_in_brands(model, record_id, [brand_id])

    async def lock(self, record: BrandRecord) -> None:
        """Lock the row of `record` until the transaction ends, and reload its columns."""
        await self.session.flush()
        model = type(record)
        locked = await self.session.get(
            model, record.id, with_for_update={"key_share": True}, populate_existing=True
        )
        if locked is None:
            raise NotFoundError(model.__name__, record.id)

    async def _get_in_brands(
        self, model: type[RecordT], record_id: UUID, brand_ids: list[UUID]
    ) -> RecordT:
        record: RecordT | None = await self.session.scalar(
            build_record_query(model), {"record_id": record_id, "brand_ids": brand_ids}
        )
        if record is None or getattr(record, "deleted_at", None):
            raise NotFoundError(model.__name__, record_id)
        return record


async def build_context(
    token: Annotated[str, Depends(read_bearer_token)], public: PublicContextDep
) -> Context:
    return Context(public.resources, public.session, public.now, await load_caller(public, token))


ContextDep = Annotated[Context, Depends(build_context)]
