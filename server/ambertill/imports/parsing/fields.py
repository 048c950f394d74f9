"""The fields that columns map to, and the words that their cells may hold.

Column names and words are written as `fold_keyword` returns them.
"""

from ambertill.imports.parsing.problems import SkipReason
from ambertill.models.imports import ImportKind
from ambertill.models.orders import OrderType
from ambertill.models.stores import PaymentMethod


def split_names(names: str) -> list[str]:
    return names.split(", ")


def index_words(words_by_meaning: dict[str, str]) -> dict[str, str]:
    """Turn `{"cash": "cash, efectivo"}` into `{"cash": "cash", "efectivo": "cash"}`."""
    return {
        word: meaning for meaning, words in words_by_meaning.items() for word in split_names(words)
    }


ITEM_COLUMNS = "item name, item, menu item, product name, product, articulo, producto, name, nombre"
CATEGORY_COLUMNS = "category, categories, category name, product category, categoria, group, type"
PHONE_COLUMNS = "phone, phone number, mobile, mobile phone, telephone, telefono, movil, celular"

# Kind -> field -> the column names that suggest it, best first. `*` matches any text.
FIELD_COLUMNS: dict[ImportKind, dict[str, str]] = {
    ImportKind.MENU: {
        "category": CATEGORY_COLUMNS,
        "name": ITEM_COLUMNS,
        "price": "price, unit price, selling price, precio, precio de venta, pvp, price *",
        "cost": "cost, unit cost, coste, costo, cost *",
        "listed": "listed, available, active, disponible, activo",
        "archived": "archived, archivado",
        "featured": "featured, destacado",
        "handle": "handle",
        "variation": "variation, variation name, variant, size, variante, tamano",
        "variation2": "option 2 value",
        "variation3": "option 3 value",
        "variationGroup": "option 1 name",
        "optionGroup": "option group",
        "optionChoice": "option choice",
        "optionPriceDelta": "option price change",
        "minSelections": "minimum selections",
        "maxSelections": "maximum selections",
    },
    ImportKind.MEMBERS: {
        "lastName": "last name, surname, family name, apellido, apellidos",
        "name": "name, full name, customer name, member name, first name, given name, customer, "
        "nombre, nombre del cliente, cliente",
        "phone": PHONE_COLUMNS,
        "points": "points, points balance, loyalty points, puntos, saldo de puntos",
    },
    ImportKind.SALES: {
        "orderKey": "order number, order #, order no, order id, order, receipt number, receipt, "
        "transaction id, ticket, numero de recibo, pedido, id",
        "date": "date, order date, transaction date, fecha, datetime, date time, timestamp",
        "time": "time, order time, transaction time, hora, datetime, date time, timestamp",
        "memberName": "member name, customer name, member, customer, nombre del cliente, cliente",
        "memberPhone": f"member phone, customer phone, {PHONE_COLUMNS}",
        "category": CATEGORY_COLUMNS,
        "itemName": f"{ITEM_COLUMNS}, * name",
        "qty": "qty, quantity, units, transaction qty, cantidad, unidades",
        "unitPrice": "unit price, price, precio unitario, precio",
        "lineSubtotal": "line subtotal, subtotal, gross sales, gross, ventas brutas",
        "lineTotal": "line total, net sales, total, total price, amount, net, money, importe, "
        "ventas netas",
        "lineCost": "line cost, cost of goods, total cost, costo de los bienes",
        "paymentMethod": "payment method, payment type, payment, cash type, forma de pago",
        "orderType": "order type, dining option, tipo de pedido",
        "status": "status, order status, estado, void, voided, cancelled, refunded",
        "transactionType": "transaction type, receipt type, event type, tipo de recibo",
        "storeName": "store, store name, location, store location, tienda",
    },
}

# A mapping needs at least one field of each group.
REQUIRED_FIELDS: dict[ImportKind, list[list[str]]] = {
    ImportKind.MENU: [["name"]],
    ImportKind.MEMBERS: [["phone"]],
    ImportKind.SALES: [["date"], ["itemName"], ["lineTotal", "unitPrice", "lineSubtotal"]],
}

NUMBER_FIELDS = frozenset(
    {"price", "cost", "optionPriceDelta", "points"}
    | {"qty", "unitPrice", "lineSubtotal", "lineTotal", "lineCost"}
)

# `None` is a real value in these fields, as in `Milk: None`.
LITERAL_FIELDS = frozenset({"optionGroup", "optionChoice"})

TRUE_WORDS = frozenset(split_names("y, yes, true, 1, s, si, verdadero, x"))
FALSE_WORDS = frozenset(split_names("n, no, false, 0, falso"))
VARIABLE_PRICE_WORDS = frozenset(split_names("variable, varies, open, market price"))
TOTAL_ROW_WORDS = frozenset(split_names("total, totals, grand total, sum, totales, total general"))

SALE_WORDS = frozenset(
    split_names(
        "sale, sold, payment, paid, closed, completed, complete, settled, approved, success, ok, "
        "delivered, venta, pago, pagado, cerrado, completado"
    )
)
NON_SALE_WORDS = index_words(
    {
        SkipReason.VOID: "void, voided, anulado",
        SkipReason.CANCELLED: "cancelled, canceled, cancel, cancelado",
        SkipReason.REFUND: "refund, refunded, return, returned, reembolso, devolucion",
        SkipReason.UNFINISHED: "pending, in progress, open, unpaid, pendiente, abierto",
    }
)
PAYMENT_METHOD_WORDS = index_words(
    {
        PaymentMethod.CASH: "cash, efectivo",
        PaymentMethod.CARD_TERMINAL: "card terminal, card, credit, debit, credit card, debit card, "
        "visa, mastercard, amex, american express, discover, tarjeta",
        PaymentMethod.QR_WALLET: "qr wallet, qr, wallet, e wallet",
    }
)
ORDER_TYPE_WORDS = index_words(
    {
        OrderType.DINE_IN: "dine in, for here, eat in, comer aqui, para comer aqui",
        OrderType.PICKUP: "pickup, pick up, para recoger",
    }
)
