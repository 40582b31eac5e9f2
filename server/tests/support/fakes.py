import re
from datetime import UTC, datetime, timedelta

from teeyori.core.clock import get_japan_day

# Noon on a Wednesday in Japan.
NOW = datetime(2027, 1, 13, 3, 0, tzinfo=UTC)
TODAY = get_japan_day(NOW)


class ManualClock:
    """A clock that stays at `NOW` until the test moves it."""

    def __init__(self):
        self._now = NOW

    def now(self):
        return self._now

    def set(self, instant):
        self._now = instant.astimezone(UTC)

    def advance(self, **duration):
        self._now += timedelta(**duration)


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    async def send(self, mail):
        self.mails.append(mail)

    def get_last_code(self):
        return re.search(r"\d{6}", self.mails[-1].body).group()


class RecordingPushSender:
    def __init__(self):
        self.messages = []

    def enqueue(self, message):
        self.messages.append(message)
