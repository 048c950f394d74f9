from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import ConflictError, InvalidFieldError, NotFoundError
from ambertill.menu.locking import begin_menu_edit
from ambertill.models.menu import Category, MenuItem


async def list_categories(session: AsyncSession, brand_id: UUID) -> Sequence[Category]:
    categories = await session.scalars(
        select(Category)
        .where(Category.brand_id == brand_id, Category.deleted_at.is_(None))
        .order_by(Category.sort, Category.id)
    )
    return categories.all()


def check_name_is_unique(name: str, other_categories: Sequence[Category]) -> None:
    if any(category.name.casefold() == name.casefold() for category in other_categories):
        raise InvalidFieldError("name", "duplicate", "Another category has this name")


async def create_category(context: Context, brand_id: UUID, name: str) -> Category:
    await mark_catalog_changed(context.session, brand_id)
    categories = await list_categories(context.session, brand_id)
    check_name_is_unique(name, categories)
    sort = categories[-1].sort + 1 if categories else 0
    category = Category(brand_id=brand_id, name=name, sort=sort)
    context.session.add(category)
    await context.session.flush()
    return category


async def rename_category(context: Context, category: Category, name: str) -> None:
    await begin_menu_edit(context, category)
    categories = await list_categories(context.session, category.brand_id)
    check_name_is_unique(name, [other for other in categories if other.id != category.id])
    category.name = name
    await context.session.flush()


async def reorder_categories(
    context: Context, brand_id: UUID, category_ids: list[UUID]
) -> list[Category]:
    """Put `category_ids` first. Any other category, added by another device, follows them."""
    await mark_catalog_changed(context.session, brand_id)
    categories = {row.id: row for row in await list_categories(context.session, brand_id)}
    for category_id in category_ids:
        if category_id not in categories:
            raise NotFoundError("Category", category_id)
    ordered_ids = dict.fromkeys([*category_ids, *categories])
    for sort, category_id in enumerate(ordered_ids):
        categories[category_id].sort = sort
    await context.session.flush()
    return [categories[category_id] for category_id in ordered_ids]


async def delete_category(context: Context, category: Category) -> None:
    await begin_menu_edit(context, category)
    item_count = await context.session.scalar(
        select(func.count()).where(
            MenuItem.category_id == category.id, MenuItem.deleted_at.is_(None)
        )
    )
    if item_count:
        raise ConflictError(
            "category_not_empty", f"Category {category.id} has items", count=item_count
        )
    category.deleted_at = context.now
    await context.session.flush()
