"""The development entry point: the API, open to the browser preview's origin."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from ambertill.main import create_app


def create_dev_app() -> ASGIApp:
    return CORSMiddleware(
        create_app(),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "X-Request-Id", "X-Server-Time"],
    )
