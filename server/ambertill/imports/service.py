"""The steps of an import up to its confirmation, and its history."""

from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path
from urllib.parse import unquote
from uuid import UUID

from anyio import TemporaryDirectory
from fastapi import UploadFile
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import defer

from ambertill.auth.context import Context
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.imports.files import load_files, store_files, write_upload
from ambertill.imports.lifecycle import (
    delete_excess_previews,
    fail_dead_import,
    require_idle_brand,
)
from ambertill.imports.parser import build_parse_job, run_parse_job
from ambertill.imports.parsing.fields import FIELD_COLUMNS
from ambertill.imports.parsing.job import FileReport, ParsedFile, ParseJob
from ambertill.imports.parsing.records import RECORD_FILE_NAMES, UPLOAD_FILE_NAME
from ambertill.imports.parsing.text import clean_text
from ambertill.imports.runner import IMPORTERS
from ambertill.imports.schemas import ImportUpdate
from ambertill.models.imports import Import, ImportKind, ImportStatus
from ambertill.pagination import PageQuery, decode_cursor, split_page

MAX_FILE_NAME_LENGTH = 200
CURSOR_TYPE = TypeAdapter(tuple[UUID])


async def parse_upload(context: Context, job: ParseJob) -> ParsedFile:
    await context.release_connection()
    return await run_parse_job(job)


async def save_preview(context: Context, record: Import, job: ParseJob, parsed: ParsedFile) -> None:
    """Save the settings with the records that they produced, which are what a commit imports."""
    record.currency = job.currency
    record.timezone = job.store.timezone if job.store else None
    record.date_order = job.date_order
    record.decimal_separator = job.decimal_separator
    record.column_mapping = parsed.column_mapping
    record.report = parsed.report.model_dump(mode="json")
    record.summary = None
    if parsed.report.has_records:
        summary = await IMPORTERS[record.kind](context.session, record, job.directory).preview()
        record.summary = summary.model_dump(mode="json")
    context.session.add(record)
    await context.session.flush()
    await store_files(context.session, record, job.directory, RECORD_FILE_NAMES)


async def create_import(
    context: Context, brand_id: UUID, kind: ImportKind, store_id: UUID | None, file: UploadFile
) -> Import:
    if kind is ImportKind.SALES and store_id is None:
        raise InvalidFieldError("storeId", "required", "storeId is required for sales")
    record = Import(
        brand_id=brand_id,
        kind=kind,
        store_id=store_id if kind is ImportKind.SALES else None,
        status=ImportStatus.PREVIEW,
        # React Native percent-encodes the file name of a form part.
        file_name=clean_text(unquote(file.filename or ""))[-MAX_FILE_NAME_LENGTH:],
        created_by=context.caller.user_id,
        created_at=context.now,
    )
    async with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        await write_upload(directory, file)
        job = await build_parse_job(context.session, record, directory)
        await save_preview(context, record, job, await parse_upload(context, job))
        await store_files(context.session, record, directory, [UPLOAD_FILE_NAME])
    await delete_excess_previews(context.session, brand_id)
    return record


def require_preview(record: Import) -> None:
    if record.status is not ImportStatus.PREVIEW:
        raise ConflictError("import_not_in_preview", f"Import {record.id} is {record.status}")


def check_mapping(record: Import, mapping: dict[str, str]) -> None:
    for field_name, column in mapping.items():
        if field_name not in FIELD_COLUMNS[record.kind]:
            message = f"{field_name!r} is not a field of a {record.kind} import"
            raise InvalidFieldError("columnMapping", "invalid", message)
        if column not in record.report["columns"]:
            message = f"The file has no column {column!r}"
            raise InvalidFieldError(f"columnMapping.{field_name}", "invalid", message)


async def update_import(context: Context, record: Import, body: ImportUpdate) -> None:
    require_preview(record)
    check_mapping(record, body.column_mapping or {})
    async with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        await load_files(context.session, record.id, directory, [UPLOAD_FILE_NAME])
        job = await build_parse_job(context.session, record, directory)
        job = replace(job, **body.model_dump(exclude_unset=True))
        parsed = await parse_upload(context, job)
        await context.lock(record)
        require_preview(record)
        await save_preview(context, record, job, parsed)


async def discard_import(context: Context, record: Import) -> None:
    await context.lock(record)
    require_preview(record)
    await context.session.delete(record)


async def start_import(context: Context, record: Import) -> bool:
    """Mark `record` as running. Return False if an earlier request already started it."""
    if record.status is ImportStatus.PREVIEW:
        await context.lock(record)
    if record.status in (ImportStatus.RUNNING, ImportStatus.COMPLETED):
        return False
    require_preview(record)
    report = FileReport.model_validate(record.report)
    if report.missing_fields:
        message = f"columnMapping lacks {', '.join(report.missing_fields)}"
        raise InvalidFieldError("columnMapping", "required", message)
    if question := report.question:
        message = f"Row {question.row} has the ambiguous value {question.value!r}"
        raise InvalidFieldError(question.name, "required", message)
    await require_idle_brand(context.session, record.brand_id, context.now)
    record.status = ImportStatus.RUNNING
    record.started_at = context.now
    await context.session.flush()
    return True


async def list_imports(
    context: Context, brand_id: UUID, query: PageQuery
) -> tuple[Sequence[Import], str | None]:
    """Return a page of the confirmed imports, newest first."""
    await fail_dead_import(context.session, brand_id, context.now)
    statement = (
        select(Import)
        .options(defer(Import.report))
        .where(Import.brand_id == brand_id, Import.status != ImportStatus.PREVIEW)
        .order_by(Import.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(Import.id < decode_cursor(query.cursor, CURSOR_TYPE)[0])
    records = (await context.session.scalars(statement)).all()
    return split_page(records, query.limit, lambda record: (record.id,))
