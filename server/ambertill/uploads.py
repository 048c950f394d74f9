"""Limits on upload forms, which FastAPI parses before it authorizes the request."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

MAX_FIELD_COUNT = 10
MAX_FIELD_BYTES = 1024


class UploadRequest(Request):
    def form(self, **default_limits: Any) -> Any:
        """Accept one file and a few short fields. The defaults can hold a whole body in memory."""
        return super().form(max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES)


class UploadRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload_request(request: Request) -> Response:
            return await handle_request(UploadRequest(request.scope, request.receive))

        return handle_upload_request
