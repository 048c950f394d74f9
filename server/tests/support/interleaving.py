"""Runs requests at a chosen point inside another transaction."""

from concurrent.futures import ThreadPoolExecutor, wait

from anyio import to_thread
from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.01
COUNT_LOCK_WAITERS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


class Interleaving:
    """Pauses the first call of an async function when it returns, and sends `requests` in turn.

    Each request runs until it has its response or waits for a lock. The paused transaction then
    continues. `blocked_flags` records which requests were waiting at that point.
    """

    def __init__(self, server, monkeypatch, owner, function_name, *requests):
        self.server = server
        self.requests = requests
        self.futures = []
        self.blocked_flags = []
        function = getattr(owner, function_name)

        async def call_then_pause(*arguments):
            monkeypatch.setattr(owner, function_name, function)
            result = await function(*arguments)
            await to_thread.run_sync(self.send_requests)
            return result

        monkeypatch.setattr(owner, function_name, call_then_pause)

    def count_lock_waiters(self):
        [(waiter_count,)] = self.server.query(COUNT_LOCK_WAITERS)
        return waiter_count

    def send_requests(self):
        executor = ThreadPoolExecutor(len(self.requests))
        for request in self.requests:
            future = executor.submit(request)
            while not future.done() and self.count_lock_waiters() <= sum(self.blocked_flags):
                wait([future], POLL_INTERVAL_SECONDS)
            self.futures.append(future)
            self.blocked_flags.append(not future.done())
        executor.shutdown(wait=False)

    def get_responses(self):
        return [future.result() for future in self.futures]

    def get_status_codes(self):
        return [response.status_code for response in self.get_responses()]
