"""Ratios, which are None when their denominator is zero."""


def calculate_ratio(numerator: int, denominator: int) -> float | None:
    return numerator / denominator if denominator else None


def calculate_average_order_value(revenue: int, order_count: int) -> int | None:
    """Return `revenue` / `order_count`, rounded half up to the minor unit."""
    return (2 * revenue + order_count) // (2 * order_count) if order_count else None
