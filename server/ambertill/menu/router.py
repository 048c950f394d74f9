from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from ambertill.auth.context import ContextDep
from ambertill.auth.permissions import Permission
from ambertill.dependencies import PublicContextDep
from ambertill.menu import categories, items, photos, service, sold_out
from ambertill.menu.schemas import (
    CategoryOrder,
    CategoryRead,
    CategoryWrite,
    MenuItemCreate,
    MenuItemDuplicate,
    MenuItemRead,
    MenuItemUpdate,
    MenuRead,
)
from ambertill.models.menu import Category, MenuItem
from ambertill.schemas import Collection
from ambertill.uploads import UploadRoute

router = APIRouter(tags=["menu"], route_class=UploadRoute)


class PhotoResponse(Response):
    media_type = "image/webp"


@router.get("/brands/{brand_id}/menu", response_model=MenuRead)
async def get_menu(
    context: ContextDep,
    brand_id: UUID,
    store_id: Annotated[UUID | None, Query(alias="storeId")] = None,
) -> Response:
    membership = context.caller.authorize_brand(brand_id, Permission.VIEW_ORDERS)
    if store_id:
        membership.require_store(store_id)
    content = await service.build_menu(context, membership, store_id)
    return Response(content, media_type="application/json")


@router.post("/brands/{brand_id}/categories", status_code=201)
async def create_category(context: ContextDep, brand_id: UUID, body: CategoryWrite) -> CategoryRead:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_STORE)
    category = await categories.create_category(context, brand_id, body.name)
    return CategoryRead.model_validate(category)


@router.put("/brands/{brand_id}/category-order")
async def reorder_categories(
    context: ContextDep, brand_id: UUID, body: CategoryOrder
) -> Collection[CategoryRead]:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_STORE)
    ordered = await categories.reorder_categories(context, brand_id, body.category_ids)
    return Collection(items=[CategoryRead.model_validate(category) for category in ordered])


@router.patch("/categories/{category_id}")
async def rename_category(
    context: ContextDep, category_id: UUID, body: CategoryWrite
) -> CategoryRead:
    category, _ = await context.get_authorized(Category, category_id, Permission.MANAGE_STORE)
    await categories.rename_category(context, category, body.name)
    return CategoryRead.model_validate(category)


@router.delete("/categories/{category_id}", status_code=204)
async def delete_category(context: ContextDep, category_id: UUID) -> None:
    category, _ = await context.get_authorized(Category, category_id, Permission.MANAGE_STORE)
    await categories.delete_category(context, category)


@router.post("/brands/{brand_id}/menu-items", status_code=201)
async def create_menu_item(
    context: ContextDep, brand_id: UUID, body: MenuItemCreate
) -> MenuItemRead:
    context.caller.authorize_brand(brand_id, Permission.MANAGE_STORE)
    return MenuItemRead.model_validate(await items.create_item(context, brand_id, body))


@router.patch("/menu-items/{item_id}")
async def update_menu_item(
    context: ContextDep, item_id: UUID, body: MenuItemUpdate
) -> MenuItemRead:
    item, _ = await context.get_authorized(MenuItem, item_id, Permission.MANAGE_STORE)
    await items.update_item(context, item, body)
    return MenuItemRead.model_validate(item)


@router.post("/menu-items/{item_id}/duplicate", status_code=201)
async def duplicate_menu_item(
    context: ContextDep, item_id: UUID, body: MenuItemDuplicate
) -> MenuItemRead:
    item, _ = await context.get_authorized(MenuItem, item_id, Permission.MANAGE_STORE)
    return MenuItemRead.model_validate(await items.duplicate_item(context, item, body.name))


@router.delete("/menu-items/{item_id}", status_code=204)
async def delete_menu_item(context: ContextDep, item_id: UUID) -> None:
    item, _ = await context.get_authorized(MenuItem, item_id, Permission.MANAGE_STORE)
    await items.delete_item(context, item)


@router.put("/menu-items/{item_id}/photo")
async def set_menu_item_photo(context: ContextDep, item_id: UUID, file: UploadFile) -> MenuItemRead:
    item, _ = await context.get_authorized(MenuItem, item_id, Permission.MANAGE_STORE)
    await photos.set_item_photo(context, item, file.file)
    return MenuItemRead.model_validate(item)


@router.delete("/menu-items/{item_id}/photo")
async def remove_menu_item_photo(context: ContextDep, item_id: UUID) -> MenuItemRead:
    item, _ = await context.get_authorized(MenuItem, item_id, Permission.MANAGE_STORE)
    await photos.remove_item_photo(context, item)
    return MenuItemRead.model_validate(item)


@router.get("/photos/{photo_id}.webp", response_class=PhotoResponse)
async def get_photo(context: PublicContextDep, photo_id: UUID) -> PhotoResponse:
    """Needs no token, so that an image view can load it. The id cannot be guessed."""
    content = await photos.get_photo_content(context.session, photo_id)
    return PhotoResponse(content, headers={"Cache-Control": "public, max-age=31536000, immutable"})


@router.put("/stores/{store_id}/sold-out-items/{item_id}", status_code=204)
async def mark_item_sold_out(context: ContextDep, store_id: UUID, item_id: UUID) -> None:
    membership = context.caller.authorize_store(store_id, Permission.VIEW_ORDERS)
    item = await context.get_in_brand(MenuItem, item_id, membership.brand_id)
    await sold_out.mark_sold_out(context, store_id, item)


@router.delete("/stores/{store_id}/sold-out-items/{item_id}", status_code=204)
async def clear_item_sold_out(context: ContextDep, store_id: UUID, item_id: UUID) -> None:
    membership = context.caller.authorize_store(store_id, Permission.VIEW_ORDERS)
    item = await context.get_in_brand(MenuItem, item_id, membership.brand_id)
    await sold_out.clear_sold_out(context, store_id, item)
