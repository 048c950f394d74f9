"""The application factory: `uvicorn ambertill.main:create_app --factory`."""

import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.middleware.errors import ServerErrorMiddleware

from ambertill.clock import Clock, get_system_time
from ambertill.config import Settings
from ambertill.database import create_database_engine, create_session_factory
from ambertill.dependencies import Resources
from ambertill.exception_handlers import handle_unexpected_error, register_exception_handlers
from ambertill.middleware import BodyLimitMiddleware, RequestLogMiddleware
from ambertill.routers import ROUTERS
from ambertill.scheduler import create_scheduler
from ambertill.schemas import ErrorRead


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("ambertill").setLevel(logging.INFO)
    # Uvicorn's access log has query strings, which hold members' names and phone numbers.
    logging.getLogger("uvicorn.access").disabled = True


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_app(settings: Settings | None = None, clock: Clock = get_system_time) -> FastAPI:
    settings = settings or Settings()  # type: ignore[call-arg]  # read from the environment
    configure_logging()
    engine = create_database_engine(settings)
    resources = Resources(settings, clock, create_session_factory(engine))

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        scheduler = app.state.scheduler = create_scheduler(resources)
        scheduler.start()
        # Without this, each full collection walks every imported module and stalls a request.
        gc.freeze()
        yield
        scheduler.shutdown(wait=False)
        await engine.dispose()

    app = FastAPI(
        title="Ambertill API",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorRead, "description": "An error"}},
        # Spans would hold query strings, like the access log.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        docs_url=None,
        redoc_url=None,
    )
    app.state.resources = resources
    app.add_middleware(BodyLimitMiddleware)
    # Inside the request log, unlike the default one, so that a 500 has its request id.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(RequestLogMiddleware, clock=clock)
    register_exception_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
