import os
import signal
import subprocess

import pytest

from tests.support.processes import find_free_port, is_port_open
from tests.support.waiting import wait_until

REDIS_URL = os.environ.get("TEEYORI_TEST_REDIS_URL")

requires_redis = pytest.mark.skipif(not REDIS_URL, reason="TEEYORI_TEST_REDIS_URL is not set")


class RedisServer:
    """A Redis process that belongs to one test, so that the test can stop it."""

    def __init__(self):
        self._port = find_free_port()
        self._process = None
        self.url = f"redis://127.0.0.1:{self._port}"

    def start(self):
        options = ["--bind", "127.0.0.1", "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(["redis-server", *options], stdout=subprocess.DEVNULL)
        wait_until(lambda: is_port_open(self._port), "Redis to start")

    def suspend(self):
        """Keep the port open, but answer nothing."""
        self._process.send_signal(signal.SIGSTOP)

    def stop(self):
        self._process.kill()
        self._process.wait()
