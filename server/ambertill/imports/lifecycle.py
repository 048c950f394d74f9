"""How imports end: one runs per brand, and a dead or abandoned one is cleaned up."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import acquire_advisory_lock, try_acquire_advisory_lock
from ambertill.dependencies import Resources
from ambertill.errors import ConflictError
from ambertill.imports.files import delete_files
from ambertill.imports.parsing.job import FileReport
from ambertill.models.imports import Import, ImportStatus

PREVIEW_LIFETIME = timedelta(hours=6)
MAX_PREVIEW_COUNT = 10
# The time that a confirmed import has to take its brand's lock.
START_TIMEOUT = timedelta(seconds=15)


def build_lock_name(brand_id: UUID) -> str:
    return f"imports:{brand_id}"


async def lock_brand_imports(session: AsyncSession, brand_id: UUID) -> None:
    """Take the lock that a running import or an undo holds. It dies with their process."""
    await acquire_advisory_lock(session, build_lock_name(brand_id))


async def try_lock_brand_imports(session: AsyncSession, brand_id: UUID) -> bool:
    return await try_acquire_advisory_lock(session, build_lock_name(brand_id))


async def end_import(
    session: AsyncSession, record: Import, now: datetime, failure_code: str | None = None
) -> None:
    """Complete or fail `record`, and delete its files and the cell values that it quotes."""
    report = FileReport.model_validate(record.report)
    report.sample_values = {}
    for problem in [*report.row_errors, *report.row_warnings]:
        problem.value = None
    record.report = report.model_dump(mode="json")
    record.status = ImportStatus.FAILED if failure_code else ImportStatus.COMPLETED
    record.failure_code = failure_code
    record.finished_at = now
    if not failure_code:
        record.progress_percent = 100
    await delete_files(session, record.id)
    await session.flush()


async def find_running_import(session: AsyncSession, brand_id: UUID) -> Import | None:
    return await session.scalar(
        select(Import)
        .where(Import.brand_id == brand_id, Import.status == ImportStatus.RUNNING)
        .execution_options(populate_existing=True)
    )


async def fail_dead_import(session: AsyncSession, brand_id: UUID, now: datetime) -> None:
    """Fail the brand's running import if no process holds its lock."""
    record = await find_running_import(session, brand_id)
    if record is None or record.started_at is None:
        return
    # Progress is first reported under the lock.
    is_starting = record.progress_percent == 0 and now < record.started_at + START_TIMEOUT
    if is_starting or not await try_lock_brand_imports(session, brand_id):
        return
    await session.refresh(record, with_for_update={"key_share": True})
    if record.status is ImportStatus.RUNNING:
        await end_import(session, record, now, "interrupted")


async def require_idle_brand(session: AsyncSession, brand_id: UUID, now: datetime) -> None:
    """Keep other imports and undos of the brand from starting until the transaction ends."""
    await fail_dead_import(session, brand_id, now)
    is_locked = await try_lock_brand_imports(session, brand_id)
    if not is_locked or await find_running_import(session, brand_id):
        raise ConflictError("import_in_progress", f"Brand {brand_id} is running another import")


async def delete_excess_previews(session: AsyncSession, brand_id: UUID) -> None:
    """Keep the brand's newest previews only, which bounds the stored files."""
    is_preview = Import.status == ImportStatus.PREVIEW
    excess_ids = (
        select(Import.id)
        .where(Import.brand_id == brand_id, is_preview)
        .order_by(Import.id.desc())
        .offset(MAX_PREVIEW_COUNT)
    )
    await session.execute(delete(Import).where(is_preview, Import.id.in_(excess_ids)))


async def clean_up_imports(resources: Resources) -> None:
    now = resources.clock()
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(Import).where(
                Import.status == ImportStatus.PREVIEW, Import.created_at < now - PREVIEW_LIFETIME
            )
        )
        running_brand_ids = select(Import.brand_id).where(Import.status == ImportStatus.RUNNING)
        for brand_id in await session.scalars(running_brand_ids):
            await fail_dead_import(session, brand_id, now)
