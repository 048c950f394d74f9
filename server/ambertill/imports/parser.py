"""Runs the parser in a worker process: in a thread, it would hold the GIL that checkout needs."""

import os
from contextlib import suppress
from functools import cache
from pathlib import Path

from anyio import BrokenWorkerProcess, to_process
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.clock import get_local_date
from ambertill.errors import InvalidFieldError, ServerBusyError
from ambertill.imports.parsing.job import ParsedFile, ParseJob, TargetStore
from ambertill.imports.parsing.problems import FileError
from ambertill.imports.parsing.worker import parse_file_in_worker
from ambertill.models.brands import Brand
from ambertill.models.imports import Import
from ambertill.models.stores import Store

STDERR_DESCRIPTOR = 2


async def build_parse_job(session: AsyncSession, record: Import, directory: Path) -> ParseJob:
    brand = await session.get_one(Brand, record.brand_id)
    target_store = None
    if record.store_id:
        store = await session.get_one(Store, record.store_id)
        today = get_local_date(record.created_at, store.timezone)
        target_store = TargetStore(store.name, store.timezone, today)
    return ParseJob(
        directory,
        record.kind,
        brand.currency,
        target_store,
        record.column_mapping,
        record.date_order,
        record.decimal_separator,
    )


@cache
def disable_descriptor_inheritance() -> None:
    """Keep uvicorn's listening socket from the worker, which would hold the port after a crash."""
    for path in Path("/dev/fd").glob("*"):
        if int(path.name) > STDERR_DESCRIPTOR:
            with suppress(OSError):
                os.set_inheritable(int(path.name), False)


async def run_parse_job(job: ParseJob) -> ParsedFile:
    disable_descriptor_inheritance()
    try:
        return await to_process.run_sync(parse_file_in_worker, job, cancellable=True)
    except FileError as error:
        raise InvalidFieldError("file", error.code, error.message, **error.params) from error
    except BrokenWorkerProcess as error:
        raise ServerBusyError from error
