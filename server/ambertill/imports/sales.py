"""Applies a sales file.

It never takes the store lock. The rows that live orders also write (members, rollups, the
brand) are locked last, so that checkout and completion barely wait.
"""

from datetime import datetime
from typing import Any

from anyio import to_thread

from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import ConflictError
from ambertill.imports import sales_sql
from ambertill.imports.catalog import Catalog, load_catalog
from ambertill.imports.importer import Importer, ReportProgress
from ambertill.imports.members import INSERT_MEMBERS
from ambertill.imports.parsing.records import ItemRecord, read_menu_records
from ambertill.imports.parsing.text import fold_name
from ambertill.imports.schemas import ImportSummary
from ambertill.imports.staging import STAGING_TABLES, stage_records
from ambertill.imports.totals import add_order_totals
from ambertill.menu.categories import list_categories
from ambertill.models.menu import MenuItem

BATCH_ORDER_COUNT = 5000
# The part of the writing that is done when only members and rollups remain.
BATCHES_PROGRESS = 0.8


def resolve_item(catalog: Catalog, record: ItemRecord) -> MenuItem:
    """Return the sold item. Without a category, a name that the menu has once is that item."""
    matches = catalog.find_items(record.category, record.name)
    same_name_items = catalog.items_by_name[fold_name(record.name)]
    if not matches and not record.category and len(same_name_items) == 1:
        matches = same_name_items
    return matches[0] if matches else catalog.add_item(record)


class SalesImporter(Importer):
    @property
    def parameters(self) -> dict[str, Any]:
        record = self.record
        return {
            "import_id": record.id,
            "brand_id": record.brand_id,
            "store_id": record.store_id,
            "user_id": record.created_by,
        }

    async def stage_new_orders(self) -> tuple[Catalog, dict[int, MenuItem], ImportSummary]:
        """Stage the orders that the store lacks, and resolve the items that they sell."""
        session = self.session
        for table_name in STAGING_TABLES:
            await stage_records(session, table_name, self.directory)
        known_order_count = await session.scalar(sales_sql.DELETE_KNOWN_ORDERS, self.parameters)
        await session.execute(sales_sql.DELETE_UNNEEDED_MEMBERS, self.parameters)

        records = await to_thread.run_sync(read_menu_records, self.directory)
        catalog = await load_catalog(session, self.record.brand_id)
        items = {
            index: resolve_item(catalog, records.items[index])
            for index in await session.scalars(sales_sql.SELECT_SOLD_ITEM_INDEXES)
        }
        summary = ImportSummary(
            **(await session.execute(sales_sql.SUMMARIZE_ORDERS)).mappings().one(),
            unchanged_count=known_order_count,
            new_item_count=len(catalog.new_items),
            new_category_count=len(catalog.new_categories),
        )
        return catalog, items, summary

    async def preview(self) -> ImportSummary:
        _, _, summary = await self.stage_new_orders()
        return summary

    async def apply(self, now: datetime, report_progress: ReportProgress) -> ImportSummary:
        session = self.session
        catalog, items, summary = await self.stage_new_orders()
        await catalog.save_additions(session, self.record, now)
        await self.stage_items(items)
        await session.execute(INSERT_MEMBERS, {**self.parameters, "now": now})
        await self.insert_orders(report_progress)

        await add_order_totals(session, self.record, now)
        if catalog.new_items:
            await mark_catalog_changed(session, self.record.brand_id)
            await self.check_categories(catalog)
        return summary

    async def stage_items(self, items: dict[int, MenuItem]) -> None:
        await self.session.execute(sales_sql.CREATE_STAGED_ITEMS)
        columns = {
            "indexes": list(items),
            "ids": [item.id for item in items.values()],
            "category_ids": [item.category_id for item in items.values()],
            "names": [item.name for item in items.values()],
        }
        await self.session.execute(sales_sql.INSERT_STAGED_ITEMS, columns)

    async def insert_orders(self, report_progress: ReportProgress) -> None:
        for statement in sales_sql.PREPARE_BATCHES:
            await self.session.execute(statement)
        position_limit = await self.session.scalar(sales_sql.SELECT_POSITION_LIMIT)
        for start in range(0, position_limit, BATCH_ORDER_COUNT):
            stop = min(start + BATCH_ORDER_COUNT, position_limit)
            parameters = {**self.parameters, "start": start, "stop": stop}
            for statement in sales_sql.INSERT_BATCH:
                await self.session.execute(statement, parameters)
            await report_progress(BATCHES_PROGRESS * stop / position_limit)

    async def check_categories(self, catalog: Catalog) -> None:
        """Fail if an edit made before the menu was locked conflicts with the new items."""
        categories = await list_categories(self.session, catalog.brand_id)
        category_ids = {category.id for category in categories}
        has_repeated_name = len({row.name.casefold() for row in categories}) < len(categories)
        if has_repeated_name or any(i.category_id not in category_ids for i in catalog.new_items):
            raise ConflictError("menu_changed", "A category was edited during the import")
