"""Idempotency keys: a repeated request returns the first result and changes nothing."""

import hashlib
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Header
from pydantic import BaseModel, Field
from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from ambertill.auth.context import Context
from ambertill.database import fetch_rows
from ambertill.errors import ConflictError
from ambertill.models.base import generate_id
from ambertill.models.idempotency import IdempotencyRecord

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=200, pattern=r"^[ -~]+$")]
IdempotencyKeyHeader = Annotated[IdempotencyKey, Header(alias="Idempotency-Key")]

# Returns no row if the key is taken. A concurrent request with the same key waits here until the
# first one commits or rolls back.
INSERT_RECORD = (
    insert(IdempotencyRecord)
    .values({column: bindparam(column.name) for column in IdempotencyRecord.__table__.columns})
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.key)
)


@dataclass(frozen=True)
class Claim:
    """`resource_id` is the first result's id if `is_replay`, or else the id for the new record."""

    resource_id: UUID
    is_replay: bool


def build_record(
    context: Context, scope_id: UUID, key: str, body: BaseModel | None
) -> dict[str, Any]:
    """Return the parameters of `INSERT_RECORD`. A record without a `body` discards its key."""
    record = {"scope_id": scope_id, "key": key, "created_at": context.now}
    if body is None:
        return {**record, "request_hash": None, "resource_id": None}
    request_hash = hashlib.sha256(f"{type(body).__name__}{body.model_dump_json()}".encode())
    return {**record, "request_hash": request_hash.digest(), "resource_id": generate_id()}


async def get_first_result_id(context: Context, record: dict[str, Any]) -> UUID:
    """Return the result of the request that already has the key of `record`."""
    key = record["key"]
    existing = await context.session.get_one(IdempotencyRecord, (record["scope_id"], key))
    if existing.resource_id is None:
        raise ConflictError("idempotency_key_discarded", f"Idempotency key {key} was discarded")
    if existing.request_hash != record["request_hash"]:
        raise ConflictError(
            "idempotency_key_reused", f"Idempotency key {key} was used with another body"
        )
    return existing.resource_id


async def claim_key(context: Context, scope_id: UUID, key: str, body: BaseModel) -> Claim:
    """Claim `key` within `scope_id`: the store, order, member or shift that the request is for.

    Call it after authorization and before any lock or other check. The claim is part of the
    request's transaction, so only a successful request keeps it.
    """
    record = build_record(context, scope_id, key, body)
    if await fetch_rows(context.session, INSERT_RECORD, record):
        return Claim(record["resource_id"], is_replay=False)
    return Claim(await get_first_result_id(context, record), is_replay=True)


async def discard_key(context: Context, scope_id: UUID, key: str) -> UUID | None:
    """Return the id of the result of `key`. If there is none, make sure that there never is."""
    await fetch_rows(context.session, INSERT_RECORD, build_record(context, scope_id, key, None))
    return (await context.session.get_one(IdempotencyRecord, (scope_id, key))).resource_id
