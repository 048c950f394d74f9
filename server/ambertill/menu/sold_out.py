"""A sold-out mark applies to one store, and lapses when that store's local date changes."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from ambertill.auth.context import Context
from ambertill.clock import get_local_date
from ambertill.menu.locking import begin_menu_edit
from ambertill.models.menu import MenuItem, SoldOutMark
from ambertill.models.stores import Store


async def get_store_date(context: Context, store_id: UUID) -> date:
    timezones = await context.session.scalars(select(Store.timezone).where(Store.id == store_id))
    return get_local_date(context.now, timezones.one())


async def get_sold_out_item_ids(context: Context, store_id: UUID) -> set[UUID]:
    local_date = await get_store_date(context, store_id)
    item_ids = await context.session.scalars(
        select(SoldOutMark.menu_item_id).where(
            SoldOutMark.store_id == store_id, SoldOutMark.local_date == local_date
        )
    )
    return set(item_ids)


async def mark_sold_out(context: Context, store_id: UUID, item: MenuItem) -> None:
    await begin_menu_edit(context, item)
    await context.session.merge(
        SoldOutMark(
            store_id=store_id,
            menu_item_id=item.id,
            brand_id=item.brand_id,
            local_date=await get_store_date(context, store_id),
        )
    )
    await context.session.flush()


async def clear_sold_out(context: Context, store_id: UUID, item: MenuItem) -> None:
    await begin_menu_edit(context, item)
    await context.session.execute(
        delete(SoldOutMark).where(
            SoldOutMark.store_id == store_id, SoldOutMark.menu_item_id == item.id
        )
    )
