from tests.access.route_case import AccountRouteCase, PublicRouteCase

CASES = [
    PublicRouteCase("GET /health"),
    PublicRouteCase("POST /auth/signup"),
    PublicRouteCase("POST /auth/login"),
    AccountRouteCase("POST /auth/logout"),
    AccountRouteCase("GET /auth/me"),
    AccountRouteCase("POST /brands"),
    AccountRouteCase("GET /currencies"),
    AccountRouteCase("GET /time-zones"),
]
