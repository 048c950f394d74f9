"""Every router of the API. Requests are matched in this order, so the busiest come first."""

from ambertill.auth.router import router as auth_router
from ambertill.brands.router import router as brands_router
from ambertill.coupons.router import router as coupons_router
from ambertill.exports.router import router as exports_router
from ambertill.health import router as health_router
from ambertill.home.router import router as home_router
from ambertill.imports.router import router as imports_router
from ambertill.insights.router import router as insights_router
from ambertill.levels.router import router as levels_router
from ambertill.members.router import router as members_router
from ambertill.menu.router import router as menu_router
from ambertill.orders.router import router as orders_router
from ambertill.passwords.router import router as passwords_router
from ambertill.refunds.router import router as refunds_router
from ambertill.reports.router import router as reports_router
from ambertill.shifts.router import router as shifts_router
from ambertill.staff.router import router as staff_router
from ambertill.stores.router import router as stores_router
from ambertill.tables.router import router as tables_router

ROUTERS = [
    orders_router,
    health_router,
    home_router,
    reports_router,
    auth_router,
    menu_router,
    tables_router,
    members_router,
    brands_router,
    stores_router,
    staff_router,
    passwords_router,
    levels_router,
    coupons_router,
    refunds_router,
    shifts_router,
    insights_router,
    exports_router,
    imports_router,
]
