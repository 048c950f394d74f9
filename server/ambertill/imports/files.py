"""Moves an upload between the request, the database and a parser's temporary directory."""

from collections.abc import AsyncIterator
from itertools import count
from pathlib import Path
from typing import Protocol
from uuid import UUID

import anyio
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.body_limits import BYTES_PER_MEGABYTE
from ambertill.imports.parsing.job import UPLOAD_FILE_NAME
from ambertill.models.imports import Import, ImportFileChunk

CHUNK_SIZE = BYTES_PER_MEGABYTE


class Readable(Protocol):
    async def read(self, size: int, /) -> bytes: ...


async def read_chunks(source: Readable) -> AsyncIterator[bytes]:
    while chunk := await source.read(CHUNK_SIZE):
        yield chunk


async def write_upload(directory: Path, chunks: AsyncIterator[bytes]) -> None:
    async with await anyio.open_file(directory / UPLOAD_FILE_NAME, "wb") as file:
        async for chunk in chunks:
            await file.write(chunk)


async def store_upload(session: AsyncSession, record: Import, directory: Path) -> None:
    positions = count()
    statement = insert(ImportFileChunk).values(import_id=record.id, brand_id=record.brand_id)
    async with await anyio.open_file(directory / UPLOAD_FILE_NAME, "rb") as file:
        async for chunk in read_chunks(file):
            await session.execute(statement.values(position=next(positions), content=chunk))


async def load_upload(session: AsyncSession, import_id: UUID) -> AsyncIterator[bytes]:
    contents = await session.stream_scalars(
        select(ImportFileChunk.content)
        .where(ImportFileChunk.import_id == import_id)
        .order_by(ImportFileChunk.position)
        .execution_options(yield_per=1)
    )
    async for content in contents:
        yield content


async def delete_upload(session: AsyncSession, import_id: UUID) -> None:
    await session.execute(delete(ImportFileChunk).where(ImportFileChunk.import_id == import_id))
