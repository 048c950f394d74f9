"""Drives imports through the API, and builds their files."""

import io

from openpyxl import Workbook
from sqlalchemy import select

from ambertill.models.members import Member
from ambertill.models.orders import Order
from tests.support.responses import read_json

MENU_FILE = "Category,Name,Price,Cost\nDrinks,Latte,4.50,1.20\nBakery,Croissant,3.75,0.90\n"
MEMBER_FILE = "Name,Phone,Points\nAna Ruiz,555-0001,120\nBen Cole,555-0002,0\n"
SALES_HEADER = "Order,Date,Time,Category,Item,Qty,Total,Phone\n"
SALES_FILE = SALES_HEADER + (
    "A1,2026-03-01,08:05,Drinks,Latte,2,9.00,555-0001\n"
    "A1,2026-03-01,08:05,Bakery,Croissant,1,3.75,555-0001\n"
    "A2,2026-03-02,12:30,Drinks,Latte,1,4.50,\n"
)


def build_workbook(*sheets):
    workbook = Workbook()
    for index, rows in enumerate(sheets):
        sheet = workbook.create_sheet() if index else workbook.active
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_upload(cafe, kind, content, store=None):
    content = content.encode() if isinstance(content, str) else content
    data = {"kind": kind}
    if kind == "sales":
        data["storeId"] = str((store or cafe.store).id)
    return {"data": data, "files": {"file": ("export.csv", content)}}


def post_file(cafe, kind, content, store=None):
    upload = build_upload(cafe, kind, content, store)
    return cafe.owner.post(f"/brands/{cafe.brand_id}/imports", **upload)


def preview_file(cafe, kind, content, store=None):
    return read_json(post_file(cafe, kind, content, store))


def patch_import(cafe, record, **body):
    return cafe.owner.patch(f"/imports/{record['id']}", body)


def get_import(cafe, record):
    return read_json(cafe.owner.get(f"/imports/{record['id']}"))


def post_commit(cafe, record):
    return cafe.owner.post(f"/imports/{record['id']}/commit")


def post_undo(cafe, record):
    return cafe.owner.post(f"/imports/{record['id']}/undo")


def commit_import(cafe, record):
    """Return the ended import. The test client waits for the background task."""
    read_json(post_commit(cafe, record))
    return get_import(cafe, record)


def import_file(cafe, kind, content, store=None):
    record = commit_import(cafe, preview_file(cafe, kind, content, store))
    assert record["status"] == "completed", record
    return record


def list_problems(problems):
    return [(problem["row"], problem["code"]) for problem in problems]


def get_menu(cafe):
    return read_json(cafe.owner.get(f"/brands/{cafe.brand_id}/menu"))


def get_items(cafe):
    """Return the menu's items by name, each with the name of its `category`."""
    menu = get_menu(cafe)
    names = {category["id"]: category["name"] for category in menu["categories"]}
    return {item["name"]: {**item, "category": names[item["categoryId"]]} for item in menu["items"]}


def load_members(cafe):
    statement = select(Member).where(Member.brand_id == cafe.brand_id)
    return {member.phone_digits: member for (member,) in cafe.server.query(statement)}


def load_orders(cafe):
    statement = select(Order).where(Order.brand_id == cafe.brand_id)
    return [order for (order,) in cafe.server.query(statement.order_by(Order.created_at, Order.id))]
