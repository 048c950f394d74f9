"""The exports that are recognised without a mapping.

Column names are written as `fold_keyword` returns them, best first. `*` matches any text.
"""

from dataclasses import dataclass

from ambertill.models.imports import ImportKind


@dataclass(frozen=True)
class FileFormat:
    name: str
    kind: ImportKind
    # A header with all of these columns is in this format.
    signature: str
    field_columns: dict[str, str]


FILE_FORMATS = [
    FileFormat(
        "ambertill_menu",
        ImportKind.MENU,
        "category, name, price, option group, option choice, option price change",
        {
            "category": "category",
            "name": "name",
            "price": "price",
            "cost": "cost",
            "listed": "listed",
            "featured": "featured",
            "optionGroup": "option group",
            "optionChoice": "option choice",
            "optionPriceDelta": "option price change",
            "minSelections": "minimum selections",
            "maxSelections": "maximum selections",
        },
    ),
    FileFormat(
        "square_items",
        ImportKind.MENU,
        "token, item name, variation name",
        {
            "category": "reporting category, categories, category",
            "name": "item name",
            "price": "price",
            "cost": "default unit cost",
            "archived": "archived",
            "variation": "variation name",
            "variationGroup": "option name 1",
        },
    ),
    FileFormat(
        "loyverse_items",
        ImportKind.MENU,
        "handle, name, option 1 name",
        {
            "category": "category",
            "name": "name",
            "price": "default price, price, price *",
            "cost": "cost",
            "listed": "available for sale, available for sale *",
            "handle": "handle",
            "variation": "option 1 value",
            "variation2": "option 2 value",
            "variation3": "option 3 value",
            "variationGroup": "option 1 name",
        },
    ),
    FileFormat(
        "loyverse_items",
        ImportKind.MENU,
        "handle, nombre",
        {
            "category": "categoria",
            "name": "nombre",
            "price": "precio por defecto, precio, precio *",
            "cost": "coste, costo",
            "listed": "disponible para la venta*, disponibles para la venta*",
            "handle": "handle",
            "variation": "opcion 1 valor, valor de la opcion 1, *opcion 1*valor*, valor*opcion 1",
            "variation2": "opcion 2 valor, valor de la opcion 2, *opcion 2*valor*, valor*opcion 2",
            "variation3": "opcion 3 valor, valor de la opcion 3, *opcion 3*valor*, valor*opcion 3",
            "variationGroup": "opcion 1 nombre, nombre*opcion 1",
        },
    ),
    FileFormat(
        "ambertill_members",
        ImportKind.MEMBERS,
        "name, phone, points, visits, total spend",
        {"name": "name", "phone": "phone", "points": "points"},
    ),
    FileFormat(
        "ambertill_sales",
        ImportKind.SALES,
        "order number, item, line subtotal, line total",
        {
            "orderKey": "order number",
            "date": "date",
            "time": "time",
            "itemName": "item",
            "category": "category",
            "qty": "quantity",
            "lineSubtotal": "line subtotal",
            "lineTotal": "line total",
            "lineCost": "line cost",
            "memberName": "member name",
            "memberPhone": "member phone",
            "paymentMethod": "payment method",
            "orderType": "order type",
            "storeName": "store",
        },
    ),
    FileFormat(
        "square_sales",
        ImportKind.SALES,
        "item, price point name, net sales, transaction id",
        {
            "orderKey": "transaction id",
            "date": "date",
            "time": "time",
            "itemName": "item",
            "category": "category",
            "qty": "qty",
            "lineSubtotal": "gross sales",
            "lineTotal": "net sales",
            "paymentMethod": "card brand",
            "orderType": "dining option",
            "transactionType": "event type",
            "storeName": "location",
        },
    ),
    FileFormat(
        "loyverse_sales",
        ImportKind.SALES,
        "receipt number, receipt type, item, net sales",
        {
            "orderKey": "receipt number",
            "date": "date",
            "itemName": "item",
            "category": "category",
            "qty": "quantity",
            "lineSubtotal": "gross sales",
            "lineTotal": "net sales",
            "lineCost": "cost of goods",
            "memberName": "customer name",
            "memberPhone": "customer contacts",
            "orderType": "dining option",
            "status": "status",
            "transactionType": "receipt type",
            "storeName": "store",
        },
    ),
    FileFormat(
        "toast_sales",
        ImportKind.SALES,
        "order #, menu item, net price",
        {
            # Spreadsheets round Toast's 18-digit order id, so the daily number is the key.
            "orderKey": "order #",
            "date": "order date, sent date",
            "itemName": "menu item",
            "category": "menu group, sales category",
            "qty": "qty",
            "lineSubtotal": "gross price",
            "lineTotal": "net price",
            "orderType": "dining option",
            "status": "void",
            "storeName": "location",
        },
    ),
]
