import json
import signal

from tests.support.auth import EMAIL, PASSWORD
from tests.support.processes import is_port_open
from tests.support.raw_http import start_post
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


def test_sigterm_finishes_a_request_in_progress(start_server, create_member):
    server = start_server()
    create_member(email=EMAIL, password=PASSWORD)
    body = json.dumps({"email": EMAIL, "password": PASSWORD}).encode()
    headers = {
        "Content-Type": "application/json",
        "Content-Length": len(body),
        "Expect": "100-continue",
    }

    with start_post(server.url, "/auth/login", headers) as connection:
        # The interim response shows that the server has started on the request.
        assert connection.sock.recv(1024).startswith(b"HTTP/1.1 100")
        server.process.terminate()
        wait_until(lambda: not is_port_open(server.port), "the port to close")
        connection.send(body)

        assert connection.getresponse().status == 200


def test_open_socket_does_not_prevent_the_exit(start_server, create_member, connect_socket_to):
    server = start_server()
    connect_socket_to(server.url, create_member().access_token)

    server.process.terminate()

    assert server.process.wait(TIMEOUT_SECONDS) == -signal.SIGTERM
    assert "ERROR" not in server.read_log()
