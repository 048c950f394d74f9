from tests.access.route_case import OWNER, AccountRouteCase, PublicRouteCase, Request, RouteCase
from tests.support.mail import build_invitation, invite_staff

CASES = [
    RouteCase(
        "GET /brands/{brand_id}/staff",
        OWNER,
        lambda cafe: Request(f"/brands/{cafe.brand_id}/staff"),
    ),
    RouteCase(
        "POST /staff/invite",
        OWNER,
        lambda cafe: Request("/staff/invite", json=build_invitation(cafe)),
    ),
    RouteCase(
        "POST /staff/{staff_id}/resend",
        OWNER,
        lambda cafe: Request(f"/staff/{invite_staff(cafe)['id']}/resend"),
    ),
    RouteCase(
        "PATCH /staff/{staff_id}",
        OWNER,
        lambda cafe: Request(f"/staff/{invite_staff(cafe)['id']}", json={"role": "manager"}),
    ),
    RouteCase(
        "POST /staff/{staff_id}/revoke",
        OWNER,
        lambda cafe: Request(f"/staff/{invite_staff(cafe)['id']}/revoke"),
    ),
    PublicRouteCase("POST /staff/preview-invitation"),
    AccountRouteCase("POST /staff/accept"),
    PublicRouteCase("POST /auth/forgot-password"),
    PublicRouteCase("POST /auth/reset-password"),
    AccountRouteCase("POST /auth/change-password"),
]
