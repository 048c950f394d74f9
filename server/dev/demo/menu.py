"""Creates the demo café's menu and tables through the services that the API uses."""

from io import BytesIO
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy import select

from ambertill.auth.context import Context
from ambertill.menu.categories import create_category
from ambertill.menu.image_converter import convert_to_webp
from ambertill.menu.items import create_item
from ambertill.menu.photos import replace_photo
from ambertill.menu.schemas import MenuItemCreate, OptionGroupWrite, OptionWrite
from ambertill.models.menu import MenuItem
from ambertill.models.stores import Store
from ambertill.tables.schemas import TableCreate, TableRead
from ambertill.tables.service import create_table
from dev.demo.menu_items import MENU, DemoItem

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
# A photo fills its tile, so an illustration needs a transparent margin.
PHOTO_MARGIN_PIXELS = 70

# One per store: each area with the seat counts of its tables.
FLOOR_PLANS = [
    {"Main room": [2, 2, 4, 4, 4, 6], "Terrace": [2, 2, 4], "Window": [2, 2, 3]},
    {"Ground floor": [2, 2, 4, 4, 6], "Mezzanine": [2, 4, 8]},
    {"Hall": [2, 2, 2, 4], "Patio": [4, 4]},
]


def load_photo(name: str) -> bytes:
    output = BytesIO()
    with Image.open(PHOTO_DIRECTORY / f"{name}.webp") as illustration:
        ImageOps.expand(illustration.convert("RGBA"), PHOTO_MARGIN_PIXELS).save(output, "PNG")
    return convert_to_webp(output)


def build_item_body(item: DemoItem, category_id: UUID) -> MenuItemCreate:
    return MenuItemCreate(
        category_id=category_id,
        name=item.name,
        price=item.price,
        cost=item.cost,
        listed=item.listed,
        featured=item.featured,
        options=[
            OptionWrite(group=group.name, choice=choice, price_delta=price_delta)
            for group in item.option_groups
            for choice, price_delta in group.price_deltas.items()
        ],
        option_groups=[
            OptionGroupWrite.model_validate(group._asdict()) for group in item.option_groups
        ],
    )


async def create_menu(context: Context, brand_id: UUID) -> list[MenuItem]:
    items = []
    for category_name, demo_items in MENU.items():
        category = await create_category(context, brand_id, category_name)
        for demo_item in demo_items:
            item = await create_item(context, brand_id, build_item_body(demo_item, category.id))
            await replace_photo(context, item, load_photo(demo_item.photo))
            items.append(item)
    return items


def build_table_bodies(floor_plan: dict[str, list[int]]) -> list[TableCreate]:
    tables = [(area, seats) for area, seat_counts in floor_plan.items() for seats in seat_counts]
    return [
        TableCreate(label=f"T{number}", seats=seats, area=area)
        for number, (area, seats) in enumerate(tables, start=1)
    ]


async def create_tables(context: Context, brand_id: UUID) -> list[TableRead]:
    store_ids = await context.session.scalars(
        select(Store.id).where(Store.brand_id == brand_id).order_by(Store.id)
    )
    return [
        await create_table(context, store_id, body)
        for store_id, floor_plan in zip(store_ids.all(), FLOOR_PLANS, strict=False)
        for body in build_table_bodies(floor_plan)
    ]
