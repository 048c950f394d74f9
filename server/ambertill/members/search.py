"""Matching members by name or phone."""

from sqlalchemy import ColumnElement, String, bindparam, func, or_, select, text

from ambertill.members.phones import get_phone_digits, is_phone_fragment
from ambertill.models.members import FOLD_TEXT_SQL, Member


def fold_text(value: str) -> ColumnElement[str]:
    """Return `value` folded like `Member.folded_name`, evaluated once per statement."""
    parameter = bindparam("value", value, type_=String, unique=True)
    folded = text(FOLD_TEXT_SQL.format(":value")).bindparams(parameter)
    return select(folded).scalar_subquery()


def build_name_filter(search: str) -> ColumnElement[bool]:
    """Return the condition that a member's name contains `search`, ignoring case and accents."""
    return func.strpos(Member.folded_name, fold_text(search)) > 0


def build_search_filter(search: str) -> ColumnElement[bool]:
    if not is_phone_fragment(search):
        return build_name_filter(search)
    has_digits = func.strpos(Member.phone_digits, get_phone_digits(search)) > 0
    return or_(has_digits, build_name_filter(search))


def build_best_match_filter(search: str) -> ColumnElement[bool]:
    """Return the condition for the matches listed first: a phone's end, or a name's start."""
    if is_phone_fragment(search):
        digits = get_phone_digits(search)
        return func.right(Member.phone_digits, len(digits)) == digits
    return func.starts_with(Member.folded_name, fold_text(search))
