from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BindParameter, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.brands.service import mark_catalog_changed
from ambertill.menu.locking import begin_menu_edit
from ambertill.menu.options import filter_used_groups, resolve_option_groups
from ambertill.menu.photos import get_photo_content, replace_photo
from ambertill.menu.schemas import MenuItemCreate, MenuItemUpdate
from ambertill.models.menu import Category, MenuItem


def select_items(brand_id: UUID | BindParameter[UUID]) -> Select[MenuItem]:
    return (
        select(MenuItem)
        .where(MenuItem.brand_id == brand_id, MenuItem.deleted_at.is_(None))
        .order_by(func.lower(MenuItem.name), MenuItem.id)
    )


async def list_items(session: AsyncSession, brand_id: UUID) -> Sequence[MenuItem]:
    return (await session.scalars(select_items(brand_id))).all()


async def create_item(context: Context, brand_id: UUID, body: MenuItemCreate) -> MenuItem:
    await mark_catalog_changed(context.session, brand_id)
    await context.get_in_brand(Category, body.category_id, brand_id)
    item = MenuItem(brand_id=brand_id, updated_at=context.now, **body.model_dump())
    item.option_groups = resolve_option_groups(item.options, item.option_groups)
    context.session.add(item)
    await context.session.flush()
    return item


async def update_item(context: Context, item: MenuItem, body: MenuItemUpdate) -> None:
    """Apply `body`. When it has options but no groups, the groups that remain keep their limits."""
    await begin_menu_edit(context, item)
    if body.category_id:
        await context.get_in_brand(Category, body.category_id, item.brand_id)
    body.apply_to(item)
    if body.option_groups is None:
        item.option_groups = filter_used_groups(item.options, item.option_groups)
    item.option_groups = resolve_option_groups(item.options, item.option_groups)
    item.updated_at = context.now
    await context.session.flush()


async def duplicate_item(context: Context, item: MenuItem, name: str) -> MenuItem:
    """Copy `item`, with its photo. The copy is not featured."""
    await begin_menu_edit(context, item)
    copy = MenuItem(
        brand_id=item.brand_id,
        category_id=item.category_id,
        name=name,
        price=item.price,
        cost=item.cost,
        listed=item.listed,
        options=item.options,
        option_groups=item.option_groups,
        updated_at=context.now,
    )
    context.session.add(copy)
    await context.session.flush()
    if item.photo_id:
        await replace_photo(context, copy, await get_photo_content(context.session, item.photo_id))
    return copy


async def delete_item(context: Context, item: MenuItem) -> None:
    await begin_menu_edit(context, item)
    await replace_photo(context, item, None)
    item.deleted_at = context.now
    await context.session.flush()
