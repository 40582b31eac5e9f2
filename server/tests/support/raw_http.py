"""HTTP requests whose body the test sends in parts, or not at all."""

from contextlib import closing, contextmanager
from http.client import HTTPConnection
from urllib.parse import urlsplit

from tests.support.waiting import TIMEOUT_SECONDS


@contextmanager
def start_post(server_url, path, headers):
    """Send the headers of a request, and yield its connection."""
    with closing(
        HTTPConnection(urlsplit(server_url).netloc, timeout=TIMEOUT_SECONDS)
    ) as connection:
        connection.putrequest("POST", path)
        for name, value in headers.items():
            connection.putheader(name, value)
        connection.endheaders()
        yield connection


def send_chunk(connection, content):
    connection.send(b"%x\r\n%b\r\n" % (len(content), content))
