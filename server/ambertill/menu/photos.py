from typing import IO
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.errors import NotFoundError
from ambertill.menu.images import encode_photo
from ambertill.menu.locking import begin_menu_edit
from ambertill.models.menu import MenuItem, MenuPhoto


async def get_photo_content(session: AsyncSession, photo_id: UUID) -> bytes:
    content = await session.scalar(select(MenuPhoto.content).where(MenuPhoto.id == photo_id))
    if content is None:
        raise NotFoundError("MenuPhoto", photo_id)
    return content


async def replace_photo(context: Context, item: MenuItem, content: bytes | None) -> None:
    """Give `item` an encoded photo, or none, and delete its previous one. Needs the menu lock."""
    session, previous_photo_id = context.session, item.photo_id
    item.photo_id = None
    if content:
        photo = MenuPhoto(brand_id=item.brand_id, content=content)
        session.add(photo)
        await session.flush()
        item.photo_id = photo.id
    item.updated_at = context.now
    await session.flush()
    if previous_photo_id:
        await session.execute(delete(MenuPhoto).where(MenuPhoto.id == previous_photo_id))


async def set_item_photo(context: Context, item: MenuItem, upload: IO[bytes]) -> None:
    await context.release_connection()
    content = await encode_photo(upload)
    await begin_menu_edit(context, item)
    await replace_photo(context, item, content)


async def remove_item_photo(context: Context, item: MenuItem) -> None:
    await begin_menu_edit(context, item)
    await replace_photo(context, item, None)
