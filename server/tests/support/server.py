"""The running app, and users who call it."""

import secrets
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache, partialmethod

from fastapi.encoders import jsonable_encoder
from sqlalchemy import create_engine, update
from sqlalchemy.orm import sessionmaker
from starlette.testclient import TestClient

from ambertill.auth.hashing import hasher
from ambertill.auth.sessions import encode_token
from ambertill.config import Settings
from ambertill.database import build_driver_url
from ambertill.main import create_app
from ambertill.models.accounts import User, UserSession
from tests.support.clock import FakeClock

PASSWORD = "correct horse battery"
# Factory sessions outlive any date to which a test sets the clock.
SESSION_EXPIRY = datetime(2200, 1, 1, tzinfo=UTC)


@cache
def get_password_hash():
    return hasher.hash(PASSWORD)


def generate_email():
    return f"user-{secrets.token_hex(6)}@example.com"


@dataclass
class ApiClient:
    """Sends requests as one user. Each gets a new idempotency key unless `key` is given."""

    http: TestClient
    token: str | None = None
    user: User | None = None

    def request(self, method, url, json=None, *, key=None, headers=None, **options):
        all_headers = {"Idempotency-Key": key or secrets.token_hex(8), **(headers or {})}
        if self.token:
            all_headers["Authorization"] = f"Bearer {self.token}"
        body = jsonable_encoder(json)
        return self.http.request(method, url, json=body, headers=all_headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


@dataclass
class Server:
    http: TestClient
    clock: FakeClock
    session_factory: sessionmaker

    @property
    def resources(self):
        return self.http.app.state.resources

    @property
    def anonymous(self):
        return ApiClient(self.http)

    def use_token(self, token):
        return ApiClient(self.http, token)

    def run(self, coroutine_function, *arguments):
        """Run a coroutine function, such as a scheduled job, on the app's event loop."""
        return self.http.portal.call(coroutine_function, *arguments)

    def insert(self, record):
        with self.session_factory.begin() as session:
            session.add(record)
        return record

    def update(self, record, **values):
        model = type(record)
        with self.session_factory.begin() as session:
            session.execute(update(model).where(model.id == record.id).values(values))

    def query(self, statement):
        """Return all rows of a SELECT."""
        with self.session_factory() as session:
            return session.execute(statement).all()

    def add_user(self, name="Mara Okafor", email=None):
        user = self.insert(
            User(
                email=email or generate_email(),
                name=name,
                password_hash=get_password_hash(),
                created_at=self.clock(),
            )
        )
        session = self.insert(UserSession(user_id=user.id, expires_at=SESSION_EXPIRY))
        token = encode_token(self.resources.settings, session.id, SESSION_EXPIRY)
        return ApiClient(self.http, token, user)


@contextmanager
def open_server(database_url):
    clock = FakeClock()
    settings = Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(),
        smtp_host=None,
        database_pool_size=8,
    )
    engine = create_engine(build_driver_url(database_url))
    with TestClient(create_app(settings, clock)) as http:
        # Tests run the jobs themselves.
        http.app.state.scheduler.pause()
        yield Server(http, clock, sessionmaker(engine, expire_on_commit=False))
    engine.dispose()
