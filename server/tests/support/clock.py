from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 13, 10, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
