"""The brand's categories and items, matched by name as imports need them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.imports.parsing.records import ItemRecord
from ambertill.imports.parsing.text import DEFAULT_CATEGORY_NAME, fold_name
from ambertill.menu.categories import list_categories
from ambertill.menu.items import list_items
from ambertill.models.base import generate_id
from ambertill.models.imports import Import
from ambertill.models.menu import Category, MenuItem
from ambertill.schemas import MAX_PRICE


class Catalog:
    """New categories and items stay out of the session until `save_additions`."""

    def __init__(
        self, brand_id: UUID, categories: Sequence[Category], items: Iterable[MenuItem]
    ) -> None:
        self.brand_id = brand_id
        self.categories = {fold_name(category.name): category for category in categories}
        self.next_sort = categories[-1].sort + 1 if categories else 0
        self.items_by_name: dict[str, list[MenuItem]] = defaultdict(list)
        for item in items:
            self.items_by_name[fold_name(item.name)].append(item)
        self.new_categories: list[Category] = []
        self.new_items: list[MenuItem] = []
        self.unpriced_item_ids: list[UUID] = []

    def ensure_category(self, name: str) -> Category:
        key = fold_name(name)
        if key not in self.categories:
            sort = self.next_sort + len(self.new_categories)
            category = Category(id=generate_id(), brand_id=self.brand_id, name=name, sort=sort)
            self.categories[key] = category
            self.new_categories.append(category)
        return self.categories[key]

    def find_items(self, category_name: str, name: str) -> list[MenuItem]:
        """Return the items of that name in the category, oldest first."""
        category = self.categories.get(fold_name(category_name or DEFAULT_CATEGORY_NAME))
        items = self.items_by_name[fold_name(name)]
        matches = [item for item in items if category and item.category_id == category.id]
        return sorted(matches, key=lambda item: item.id)

    def add_item(self, record: ItemRecord) -> MenuItem:
        item = MenuItem(
            id=generate_id(),
            brand_id=self.brand_id,
            category_id=self.ensure_category(record.category or DEFAULT_CATEGORY_NAME).id,
            name=record.name,
            price=min(record.price or 0, MAX_PRICE),
            cost=min(record.cost or 0, MAX_PRICE),
            listed=not record.is_unpriced and record.listed is not False,
            featured=bool(record.featured),
            options=record.options,
            option_groups=record.option_groups,
        )
        self.items_by_name[fold_name(item.name)].append(item)
        self.new_items.append(item)
        if record.is_unpriced:
            self.unpriced_item_ids.append(item.id)
        return item

    async def save_additions(self, session: AsyncSession, record: Import, now: datetime) -> None:
        session.add_all(self.new_categories)
        await session.flush()
        for item in self.new_items:
            item.updated_at = now
        session.add_all(self.new_items)
        await session.flush()
        record.created_category_ids = [category.id for category in self.new_categories]
        record.unpriced_item_ids = self.unpriced_item_ids


async def load_catalog(session: AsyncSession, brand_id: UUID) -> Catalog:
    items = await list_items(session, brand_id)
    return Catalog(brand_id, await list_categories(session, brand_id), items)
