"""Menu edits call `mark_catalog_changed` first: its lock on the brand row serializes them."""

from ambertill.auth.context import Context
from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import NotFoundError
from ambertill.models.menu import Category, MenuItem


async def begin_menu_edit(context: Context, record: Category | MenuItem) -> None:
    """Lock the brand's menu, and reload `record`, which a concurrent edit may have changed."""
    await mark_catalog_changed(context.session, record.brand_id)
    await context.session.refresh(record)
    if record.deleted_at:
        raise NotFoundError(type(record).__name__, record.id)
