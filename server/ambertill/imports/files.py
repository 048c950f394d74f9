"""Moves an import's files between the database and a temporary directory."""

import zlib
from collections.abc import AsyncIterator, Collection
from itertools import count
from pathlib import Path
from typing import Protocol
from uuid import UUID

import anyio
from anyio import to_thread
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.body_limits import BYTES_PER_MEGABYTE
from ambertill.imports.parsing.records import UPLOAD_FILE_NAME
from ambertill.models.imports import Import, ImportFileChunk

CHUNK_SIZE = BYTES_PER_MEGABYTE


class Readable(Protocol):
    async def read(self, size: int, /) -> bytes: ...


async def read_chunks(source: Readable) -> AsyncIterator[bytes]:
    while chunk := await source.read(CHUNK_SIZE):
        yield chunk


async def write_upload(directory: Path, upload: Readable) -> None:
    async with await anyio.open_file(directory / UPLOAD_FILE_NAME, "wb") as file:
        async for chunk in read_chunks(upload):
            await file.write(chunk)


async def store_files(
    session: AsyncSession, record: Import, directory: Path, file_names: Collection[str]
) -> None:
    """Replace the stored `file_names` with those of them that `directory` holds."""
    await session.execute(
        delete(ImportFileChunk).where(
            ImportFileChunk.import_id == record.id, ImportFileChunk.file_name.in_(file_names)
        )
    )
    statement = insert(ImportFileChunk).values(import_id=record.id, brand_id=record.brand_id)
    for file_name in file_names:
        path = anyio.Path(directory, file_name)
        if not await path.exists():
            continue
        positions = count()
        async with await path.open("rb") as file:
            async for chunk in read_chunks(file):
                content = await to_thread.run_sync(zlib.compress, chunk, zlib.Z_BEST_SPEED)
                values = {"file_name": file_name, "position": next(positions), "content": content}
                await session.execute(statement, values)


async def load_files(
    session: AsyncSession, import_id: UUID, directory: Path, file_names: Collection[str]
) -> None:
    """Write `file_names` to `directory`. One that has no chunks is empty."""
    for file_name in file_names:
        contents = await session.stream_scalars(
            select(ImportFileChunk.content)
            .where(ImportFileChunk.import_id == import_id, ImportFileChunk.file_name == file_name)
            .order_by(ImportFileChunk.position)
            .execution_options(yield_per=1)
        )
        async with await anyio.open_file(directory / file_name, "wb") as file:
            async for content in contents:
                await file.write(await to_thread.run_sync(zlib.decompress, content))


async def delete_files(session: AsyncSession, import_id: UUID) -> None:
    await session.execute(delete(ImportFileChunk).where(ImportFileChunk.import_id == import_id))
