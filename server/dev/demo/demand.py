"""When the demo café's customers come, and what they order."""

import math
from dataclasses import dataclass
from datetime import date
from random import Random

from ambertill.models.base import JsonObject
from ambertill.models.menu import MenuItem

# Relative order counts, from Monday and from 6:00.
WEEKDAY_FACTORS = [0.82, 0.88, 0.92, 0.98, 1.12, 1.32, 1.16]
OPENING_HOUR = 6
HOUR_WEIGHTS = [2, 7, 11, 9, 6, 8, 13, 11, 6, 6, 6, 5, 5, 4, 2, 1.5]
YEARLY_GROWTH = 0.18

# Relative demand before 11:00, from 11:00 to 14:00, from 14:00 to 17:00, and later.
CATEGORY_WEIGHTS = {
    "Coffee": (46, 20, 32, 10),
    "Tea": (10, 9, 20, 14),
    "Juices": (8, 10, 9, 10),
    "Bakery": (20, 7, 16, 6),
    "Breakfast": (16, 6, 1, 0),
    "Lunch": (0, 42, 5, 44),
    "Desserts": (0, 6, 17, 16),
}
DAY_PART_END_HOURS = (11, 14, 17)
COMPANION_ITEMS = {
    "Latte": "Croissant",
    "Cheeseburger": "Lemonade",
    "Pancakes": "Orange juice",
    "Earl Grey": "Shortcake",
}
COMPANION_PROBABILITY = 0.35
# Relative demand over the last `RECENT_DAY_COUNT` days, which gives the insights a trend to find.
RECENT_DEMAND_FACTORS = {"Espresso": 0.4, "Cold brew": 3.5}
RECENT_DAY_COUNT = 14


@dataclass(frozen=True)
class BasketLine:
    item: MenuItem
    qty: int
    options: list[JsonObject]


def draw_order_minutes(generator: Random, daily_mean: int, day: date, age_days: int) -> list[int]:
    """Return the minutes of the day at which one store takes its orders, in sequence."""
    season_factor = 1 + 0.08 * math.sin((day.timetuple().tm_yday - 100) / 365 * math.tau)
    growth_factor = (1 + YEARLY_GROWTH) ** (-age_days / 365)
    mean = daily_mean * WEEKDAY_FACTORS[day.weekday()] * season_factor * growth_factor
    hours = range(OPENING_HOUR, OPENING_HOUR + len(HOUR_WEIGHTS))
    order_hours = generator.choices(
        hours, HOUR_WEIGHTS, k=round(generator.gauss(mean, mean * 0.07))
    )
    return sorted(hour * 60 + generator.randrange(60) for hour in order_hours)


class BasketGenerator:
    def __init__(self, generator: Random, items_by_category: dict[str, list[MenuItem]]) -> None:
        self.generator = generator
        self.items = [item for items in items_by_category.values() for item in items]
        self.items_by_name = {item.name: item for item in self.items}
        # Within a category, each item sells less than the one before it.
        self.weights_by_day_part = [
            [
                CATEGORY_WEIGHTS[category][day_part] * 0.7**rank
                for category, items in items_by_category.items()
                for rank in range(len(items))
            ]
            for day_part in range(len(DAY_PART_END_HOURS) + 1)
        ]

    def draw_basket(self, minute: int, age_days: int = 0) -> list[BasketLine]:
        generator = self.generator
        day_part = sum(minute // 60 >= end_hour for end_hour in DAY_PART_END_HOURS)
        [item_count] = generator.choices([1, 2, 3], [50, 38, 12])
        weights = self.weights_by_day_part[day_part]
        if age_days <= RECENT_DAY_COUNT:
            weights = [
                weight * RECENT_DEMAND_FACTORS.get(item.name, 1)
                for item, weight in zip(self.items, weights, strict=True)
            ]
        items = generator.choices(self.items, weights, k=item_count)
        if items[0].name in COMPANION_ITEMS and generator.random() < COMPANION_PROBABILITY:
            items.append(self.items_by_name[COMPANION_ITEMS[items[0].name]])
        return [
            BasketLine(item, 2 if generator.random() < 0.14 else 1, self.draw_options(item))
            for item in dict.fromkeys(items)
        ]

    def draw_options(self, item: MenuItem) -> list[JsonObject]:
        return [
            self.generator.choice([each for each in item.options if each["group"] == group["name"]])
            for group in item.option_groups
            if group["min_selections"] or self.generator.random() < 0.3
        ]
