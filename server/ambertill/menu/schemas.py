from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ambertill.schemas import (
    MAX_PRICE,
    Name,
    PatchSchema,
    Price,
    RequestSchema,
    Restricted,
    Schema,
)

MAX_OPTION_COUNT = 200
MAX_OPTION_GROUP_COUNT = 20
MAX_CATEGORY_ORDER_LENGTH = 10_000

PriceDelta = Annotated[int, Field(strict=True, ge=-MAX_PRICE, le=MAX_PRICE)]


class CategoryWrite(RequestSchema):
    name: Name


class CategoryOrder(RequestSchema):
    category_ids: Annotated[list[UUID], Field(max_length=MAX_CATEGORY_ORDER_LENGTH)]


class CategoryRead(Schema):
    id: UUID
    brand_id: UUID
    name: str
    sort: int


class OptionWrite(RequestSchema):
    group: Name
    choice: Name
    price_delta: PriceDelta = 0


class OptionGroupWrite(RequestSchema):
    name: Name
    min_selections: Annotated[int, Field(strict=True, ge=0, le=MAX_OPTION_COUNT)] = 0
    max_selections: Annotated[int, Field(strict=True, ge=1, le=MAX_OPTION_COUNT)] = 1


OptionList = Annotated[list[OptionWrite], Field(max_length=MAX_OPTION_COUNT)]
OptionGroupList = Annotated[list[OptionGroupWrite], Field(max_length=MAX_OPTION_GROUP_COUNT)]


class MenuItemCreate(RequestSchema):
    category_id: UUID
    name: Name
    price: Price
    cost: Price = 0
    listed: bool = True
    featured: bool = False
    options: OptionList = []
    option_groups: OptionGroupList = []


class MenuItemUpdate(PatchSchema):
    category_id: UUID | None = None
    name: Name | None = None
    price: Price | None = None
    cost: Price | None = None
    listed: bool | None = None
    featured: bool | None = None
    options: OptionList | None = None
    option_groups: OptionGroupList | None = None


class MenuItemDuplicate(RequestSchema):
    name: Name


class OptionRead(Schema):
    group: str
    choice: str
    price_delta: int


class OptionGroupRead(Schema):
    name: str
    min_selections: int
    max_selections: int


class MenuItemRead(Schema):
    id: UUID
    category_id: UUID
    name: str
    price: int
    cost: Restricted[int] = None
    photo_url: str | None
    listed: bool
    featured: bool
    options: list[OptionRead]
    option_groups: list[OptionGroupRead]
    updated_at: datetime
    # Present in a menu that was requested for a store.
    sold_out: Restricted[bool] = None


class MenuRead(Schema):
    categories: list[CategoryRead]
    items: list[MenuItemRead]
