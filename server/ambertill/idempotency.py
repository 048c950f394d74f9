"""Idempotency keys: a repeated request returns the first result and changes nothing."""

import hashlib
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Header
from pydantic import BaseModel, Field
from sqlalchemy.dialects.postgresql import insert

from ambertill.auth.context import Context
from ambertill.database import fetch_rows
from ambertill.errors import ConflictError
from ambertill.models.base import generate_id
from ambertill.models.idempotency import IdempotencyRecord

IdempotencyKey = Annotated[str, Field(min_length=1, max_length=200, pattern=r"^[ -~]+$")]
IdempotencyKeyHeader = Annotated[IdempotencyKey, Header(alias="Idempotency-Key")]

INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)


@dataclass(frozen=True)
class Claim:
    """`resource_id` is the first result's id if `is_replay`, or else the id for the new record."""

    resource_id: UUID
    is_replay: bool


async def insert_record(
    context: Context, scope_id: UUID, key: str, request_hash: bytes | None, resource_id: UUID | None
) -> IdempotencyRecord | None:
    """Record `key`, or return the record that already has it.

    A concurrent request with the same key waits here until the first one commits or rolls back.
    """
    values = {
        "scope_id": scope_id,
        "key": key,
        "request_hash": request_hash,
        "resource_id": resource_id,
        "created_at": context.now,
    }
    if await fetch_rows(context.session, INSERT_RECORD, values):
        return None
    return await context.session.get_one(IdempotencyRecord, (scope_id, key))


async def claim_key(context: Context, scope_id: UUID, key: str, body: BaseModel) -> Claim:
    """Claim `key` within `scope_id`: the store, order, member or shift that the request is for.

    Call it after authorization and before any lock or other check. The claim is part of the
    request's transaction, so only a successful request keeps it.
    """
    request_hash = hashlib.sha256(
        f"{type(body).__name__}{body.model_dump_json()}".encode()
    ).digest()
    resource_id = generate_id()
    existing = await insert_record(context, scope_id, key, request_hash, resource_id)
    if existing is None:
        return Claim(resource_id, is_replay=False)
    if existing.resource_id is None:
        raise ConflictError("idempotency_key_discarded", f"Idempotency key {key} was discarded")
    if existing.request_hash != request_hash:
        raise ConflictError(
            "idempotency_key_reused", f"Idempotency key {key} was used with another body"
        )
    return Claim(existing.resource_id, is_replay=True)


async def discard_key(context: Context, scope_id: UUID, key: str) -> UUID | None:
    """Return the id of the result of `key`. If there is none, make sure that there never is."""
    existing = await insert_record(context, scope_id, key, request_hash=None, resource_id=None)
    return existing.resource_id if existing else None
