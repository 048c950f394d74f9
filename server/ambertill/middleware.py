"""ASGI middleware: request logging and body size limits."""

import logging
import secrets
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ambertill.body_limits import BYTES_PER_MEGABYTE, get_body_limit_megabytes
from ambertill.clock import Clock
from ambertill.errors import PayloadTooLargeError
from ambertill.exception_handlers import build_error_response

logger = logging.getLogger("ambertill.requests")


class RequestLogMiddleware:
    """Add `X-Request-Id` and `X-Server-Time` to each response, and log one line per request.

    The line has no query string, header or body, since those hold tokens and personal data.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                headers.append("X-Server-Time", self.clock().isoformat(timespec="milliseconds"))
                headers.append("X-Content-Type-Options", "nosniff")
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            logger.info(
                "request_id=%s method=%s path=%r status=%d duration_ms=%.1f",
                request_id,
                scope["method"],
                scope["path"],
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )


class BodyLimitMiddleware:
    """Apply the path's body limit, with a JSON error in place of Starlette's plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_megabytes = get_body_limit_megabytes(scope["path"])
        limit_bytes = limit_megabytes * BYTES_PER_MEGABYTE
        if int(Headers(scope=scope).get("content-length", 0)) > limit_bytes:
            await build_error_response(PayloadTooLargeError(limit_megabytes))(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, limit_bytes)(scope, receive, send)
