from datetime import UTC, datetime, timedelta

START_TIME = datetime(2026, 3, 10, 12, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def reset(self):
        self.now = START_TIME

    def set(self, iso_time):
        self.now = datetime.fromisoformat(iso_time).astimezone(UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)
