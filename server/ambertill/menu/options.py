"""The rules that tie an item's options to its option groups."""

from collections import Counter
from collections.abc import Sequence

from ambertill.errors import InvalidFieldError
from ambertill.menu.schemas import MAX_OPTION_GROUP_COUNT, OptionGroupWrite
from ambertill.models.base import JsonObject


def find_duplicate_index(keys: Sequence[object]) -> int | None:
    return next((index for index, key in enumerate(keys) if key in keys[:index]), None)


def check_options(options: list[JsonObject]) -> None:
    index = find_duplicate_index([(option["group"], option["choice"]) for option in options])
    if index is not None:
        raise InvalidFieldError(
            f"options.{index}.choice", "duplicate", "The group already has this choice"
        )


def check_option_groups(groups: list[JsonObject], choice_counts: Counter[str]) -> None:
    duplicate_index = find_duplicate_index([group["name"] for group in groups])
    if duplicate_index is not None:
        raise InvalidFieldError(
            f"optionGroups.{duplicate_index}.name", "duplicate", "Another group has this name"
        )
    for index, group in enumerate(groups):
        choice_count = choice_counts[group["name"]]
        if choice_count == 0:
            raise InvalidFieldError(
                f"optionGroups.{index}.name", "invalid", "options has no choice in this group"
            )
        limit = min(group["max_selections"], choice_count)
        if group["min_selections"] > limit:
            raise InvalidFieldError(
                f"optionGroups.{index}.minSelections",
                "too_large",
                "minSelections exceeds maxSelections or the group's choice count",
                limit=limit,
            )


def resolve_option_groups(options: list[JsonObject], groups: list[JsonObject]) -> list[JsonObject]:
    """Validate both lists, and return `groups` plus default limits for each group it omits."""
    choice_counts = Counter(option["group"] for option in options)
    if len(choice_counts) > MAX_OPTION_GROUP_COUNT:
        raise InvalidFieldError(
            "optionGroups", "too_long", "options has too many groups", limit=MAX_OPTION_GROUP_COUNT
        )
    check_options(options)
    check_option_groups(groups, choice_counts)
    group_names = {group["name"] for group in groups}
    omitted_names = [name for name in choice_counts if name not in group_names]
    return groups + [OptionGroupWrite(name=name).model_dump() for name in omitted_names]


def filter_used_groups(options: list[JsonObject], groups: list[JsonObject]) -> list[JsonObject]:
    used_names = {option["group"] for option in options}
    return [group for group in groups if group["name"] in used_names]
