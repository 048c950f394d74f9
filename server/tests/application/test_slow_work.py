"""Slow work must not hold the connections or the locks that checkout needs."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

from anyio import to_thread
from sqlalchemy import text

from ambertill.auth import router as auth_router
from ambertill.auth import service as auth_service
from ambertill.menu import photos
from tests.support.menu import encode_image, put_photo
from tests.support.responses import read_json
from tests.support.server import PASSWORD, generate_email


def test_a_burst_of_sign_ins_leaves_connections_for_other_requests(server, monkeypatch):
    request_count = server.resources.settings.database_pool_size
    arrivals, can_verify = Semaphore(0), Event()

    def count_arrival(request):
        arrivals.release()
        return "client"

    async def verify_when_allowed(password_hash, password):
        await to_thread.run_sync(can_verify.wait)
        return False

    monkeypatch.setattr(auth_router, "get_client_address", count_arrival)
    monkeypatch.setattr(auth_service, "verify_password", verify_when_allowed)
    with ThreadPoolExecutor(request_count) as executor:
        for _ in range(request_count):
            body = {"email": generate_email(), "password": PASSWORD}
            executor.submit(server.anonymous.post, "/auth/login", body)
            arrivals.acquire()

        response = server.anonymous.get("/health")
        can_verify.set()

    assert response.status_code == 204


def test_a_photo_is_encoded_without_a_connection(server, cafe, monkeypatch):
    pool = server.resources.session_factory.kw["bind"].pool
    connection_counts = []
    encode_photo = photos.encode_photo

    async def count_connections_then_encode(upload):
        connection_counts.append(pool.checkedout())
        return await encode_photo(upload)

    monkeypatch.setattr(photos, "encode_photo", count_connections_then_encode)

    read_json(put_photo(cafe, cafe.latte, encode_image()))

    assert connection_counts == [0]


def test_the_database_ends_the_transaction_of_an_unreachable_process(server):
    async def get_timeout():
        async with server.resources.session_factory() as session:
            return await session.scalar(text("SHOW idle_in_transaction_session_timeout"))

    assert server.run(get_timeout) == "1min"
