"""`teeyori serve` in a process of its own."""

import os
import socket
import subprocess
import sysconfig
from contextlib import contextmanager
from pathlib import Path

import httpx2

from tests.support.waiting import TIMEOUT_SECONDS, wait_until

EXECUTABLE_PATH = Path(sysconfig.get_path("scripts"), "teeyori")
STARTUP_TIMEOUT_SECONDS = 90


def build_environment(settings):
    """Return the environment variables that select the data of `settings`."""
    return {
        "TEEYORI_SECRET_KEY": settings.secret_key.get_secret_value(),
        "TEEYORI_DATA_DIRECTORY": str(settings.data_directory),
        "TEEYORI_DATABASE_URL": settings.database_url,
        "TEEYORI_DATABASE_TIMEOUT_SECONDS": str(settings.database_timeout_seconds),
        "TEEYORI_REDIS_URL": settings.redis_url or "",
    }


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class ServerProcess:
    def __init__(self, process, port, client, log_path):
        self.process = process
        self.port = port
        self.client = client
        self.url = str(client.base_url)
        self._log_path = log_path

    def read_log(self):
        return self._log_path.read_text()

    def wait_for_log_line(self, text):
        """Return the first line of the log that contains `text`."""

        def find_line():
            return next((line for line in self.read_log().splitlines() if text in line), None)

        return wait_until(find_line, f"a log line with {text}")

    def wait_until_listening(self):
        def is_listening():
            assert self.process.poll() is None, self.read_log()
            return is_port_open(self.port)

        wait_until(is_listening, "the server to start", STARTUP_TIMEOUT_SECONDS)


@contextmanager
def run_server_process(settings, **variables):
    port = find_free_port()
    log_path = settings.data_directory / f"server-{port}.log"
    environment = os.environ | build_environment(settings) | variables
    command = [EXECUTABLE_PATH, "serve", "--port", str(port)]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        try:
            server = ServerProcess(process, port, client, log_path)
            server.wait_until_listening()
            yield server
        finally:
            process.kill()
