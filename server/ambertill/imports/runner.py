"""Runs a confirmed import in one transaction, after the response."""

import logging
from pathlib import Path
from uuid import UUID

from anyio import TemporaryDirectory
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.clock import Clock
from ambertill.database import SessionFactory, create_database_engine, create_session_factory
from ambertill.dependencies import Resources
from ambertill.errors import ConflictError
from ambertill.imports.files import load_files
from ambertill.imports.importer import Importer
from ambertill.imports.lifecycle import end_import, lock_brand_imports
from ambertill.imports.members import MembersImporter
from ambertill.imports.menu import MenuImporter
from ambertill.imports.parsing.records import RECORD_FILE_NAMES
from ambertill.imports.sales import SalesImporter
from ambertill.models.brands import Brand
from ambertill.models.imports import Import, ImportKind, ImportStatus
from ambertill.models.stores import Store

logger = logging.getLogger(__name__)

IMPORTERS: dict[ImportKind, type[Importer]] = {
    ImportKind.MENU: MenuImporter,
    ImportKind.MEMBERS: MembersImporter,
    ImportKind.SALES: SalesImporter,
}
STARTED_PERCENT = 5


async def check_settings(session: AsyncSession, record: Import) -> None:
    brand = await session.get_one(Brand, record.brand_id)
    store = await session.get(Store, record.store_id) if record.store_id else None
    if brand.currency != record.currency or (store and store.timezone != record.timezone):
        raise ConflictError("settings_changed", "currency or timezone changed after the preview")


class ImportRun:
    def __init__(self, session_factory: SessionFactory, clock: Clock, import_id: UUID) -> None:
        self.session_factory = session_factory
        self.clock = clock
        self.import_id = import_id

    async def save_progress(self, percent: int) -> None:
        """Commit the progress on another connection, so that polls see it."""
        async with self.session_factory.begin() as session:
            await session.execute(
                update(Import).where(Import.id == self.import_id).values(progress_percent=percent)
            )

    async def report_writing_progress(self, fraction: float) -> None:
        await self.save_progress(STARTED_PERCENT + int(fraction * (100 - STARTED_PERCENT)))

    async def apply(self, session: AsyncSession, directory: Path) -> None:
        record = await session.get_one(Import, self.import_id)
        await lock_brand_imports(session, record.brand_id)
        await session.refresh(record)
        if record.status is not ImportStatus.RUNNING or record.started_at is None:
            return
        await self.save_progress(STARTED_PERCENT)
        await check_settings(session, record)
        await load_files(session, record.id, directory, RECORD_FILE_NAMES)

        # An update of the import's row before the last progress report would block that report.
        session.expunge(record)
        importer = IMPORTERS[record.kind](session, record, directory)
        summary = await importer.apply(record.started_at, self.report_writing_progress)
        session.add(record)
        record.summary = summary.model_dump(mode="json")
        await end_import(session, record, self.clock())

    async def fail(self, failure_code: str) -> None:
        async with self.session_factory.begin() as session:
            record = await session.get_one(Import, self.import_id, with_for_update=True)
            if record.status is ImportStatus.RUNNING:
                await end_import(session, record, self.clock(), failure_code)


async def run_import(resources: Resources, import_id: UUID) -> None:
    # A pool of its own, so that long imports never hold the connections that requests need.
    engine = create_database_engine(resources.settings)
    run = ImportRun(create_session_factory(engine), resources.clock, import_id)
    try:
        async with TemporaryDirectory() as directory, run.session_factory.begin() as session:
            await run.apply(session, Path(directory))
    except ConflictError as error:
        await run.fail(error.code)
    except Exception:
        logger.exception("Import %s failed", import_id)
        await run.fail("interrupted")
    finally:
        await engine.dispose()
