"""Applies a menu file."""

from collections import Counter
from datetime import datetime
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlalchemy import Select, any_, select

from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.imports.catalog import Catalog, load_catalog
from ambertill.imports.importer import Importer, ReportProgress
from ambertill.imports.parsing.records import ItemRecord, read_menu_records, validate_options
from ambertill.imports.parsing.text import fold_name
from ambertill.imports.schemas import ImportSummary
from ambertill.models.imports import Import
from ambertill.models.menu import MenuItem

ItemChanges = dict[MenuItem, dict[str, Any]]


def select_unpriced_item_ids(brand_id: UUID) -> Select[UUID]:
    """Select the items that an import created delisted, and that nobody has edited since."""
    return select(MenuItem.id).where(
        Import.brand_id == brand_id,
        MenuItem.id == any_(Import.unpriced_item_ids),
        MenuItem.updated_at == Import.started_at,
        MenuItem.listed.is_(False),
    )


def merge_options(item: MenuItem, record: ItemRecord) -> dict[str, Any]:
    """Replace the groups that the file names, and keep the item's other groups."""
    replaced_names = {fold_name(group["name"]) for group in record.option_groups}
    options = record.options + [
        option for option in item.options if fold_name(option["group"]) not in replaced_names
    ]
    groups = record.option_groups + [
        group for group in item.option_groups if fold_name(group["name"]) not in replaced_names
    ]
    if all(option in item.options for option in options) and len(options) == len(item.options):
        options = item.options
    if all(group in item.option_groups for group in groups):
        groups = item.option_groups
    try:
        validate_options(options, groups)
    except InvalidFieldError as error:
        message = f"The item {item.name!r} would have too many options or option groups"
        raise ConflictError("too_many_options", message, name=item.name) from error
    return {"options": options, "option_groups": groups}


def compute_changes(item: MenuItem, record: ItemRecord, was_unpriced: bool) -> dict[str, Any]:
    """Return the columns of `item` that the file sets to another value."""
    values: dict[str, Any] = {"cost": record.cost, "featured": record.featured}
    if record.is_unpriced:
        # The owner may have set a price since the last import.
        values["listed"] = False if record.listed is False else None
    else:
        listed = True if record.listed is None and was_unpriced else record.listed
        values |= {"price": record.price, "listed": listed, **merge_options(item, record)}
    return {
        name: value
        for name, value in values.items()
        if value is not None and value != getattr(item, name)
    }


class MenuImporter(Importer):
    async def plan_changes(self) -> tuple[Catalog, ItemChanges, ImportSummary]:
        records = await to_thread.run_sync(read_menu_records, self.directory)
        catalog = await load_catalog(self.session, self.record.brand_id)
        unpriced_ids = set(await self.session.scalars(select_unpriced_item_ids(catalog.brand_id)))
        for name in records.categories:
            catalog.ensure_category(name)

        changes: ItemChanges = {}
        # A name may repeat in a category. Its nth item in the file is its nth item in the menu.
        occurrences: Counter[tuple[str, str]] = Counter()
        for record in records.items:
            key = (fold_name(record.category), fold_name(record.name))
            matches = catalog.find_items(record.category, record.name)[occurrences[key] :]
            occurrences[key] += 1
            if not matches:
                catalog.add_item(record)
            elif values := compute_changes(matches[0], record, matches[0].id in unpriced_ids):
                changes[matches[0]] = values

        summary = ImportSummary(
            added_count=len(catalog.new_items),
            updated_count=len(changes),
            unchanged_count=len(records.items) - len(catalog.new_items) - len(changes),
            new_category_count=len(catalog.new_categories),
        )
        return catalog, changes, summary

    async def preview(self) -> ImportSummary:
        _, _, summary = await self.plan_changes()
        return summary

    async def apply(self, now: datetime, report_progress: ReportProgress) -> ImportSummary:
        await mark_catalog_changed(self.session, self.record.brand_id)
        catalog, changes, summary = await self.plan_changes()
        for item, values in changes.items():
            for name, value in {**values, "updated_at": now}.items():
                setattr(item, name, value)
        await catalog.save_additions(self.session, self.record, now)
        return summary
