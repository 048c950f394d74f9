"""The declaration of who may call a route. Each area lists its routes in `cases/`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from importlib import import_module
from pathlib import Path

OWNER = ("owner",)
MANAGERS = (*OWNER, "manager")
COUNTER_STAFF = (*MANAGERS, "cashier")
KITCHEN_STAFF = (*MANAGERS, "kitchen")
ALL_STAFF = (*COUNTER_STAFF, "kitchen")


class Request:
    """A URL, and the options of `ApiClient.request`: `json`, `params`, `files` or `data`."""

    def __init__(self, url, **options):
        self.url = url
        self.options = options


@dataclass
class RouteCase:
    """`build_request(cafe)` sets up and returns a request that succeeds for `allowed_roles`.

    `route` is the method and the OpenAPI path. `store_scoped` says that staff of the brand's
    other stores are refused.
    """

    route: str
    allowed_roles: tuple[str, ...]
    build_request: Callable
    store_scoped: bool = field(default=False, kw_only=True)


@dataclass
class AccountRouteCase:
    """A route that needs a token and concerns no existing brand."""

    route: str


@dataclass
class PublicRouteCase:
    """A route that needs no token."""

    route: str


def load_cases():
    paths = sorted((Path(__file__).parent / "cases").glob("*.py"))
    return [
        case for path in paths for case in import_module(f"tests.access.cases.{path.stem}").CASES
    ]


def get_test_id(value):
    return getattr(value, "route", value)
