"""A response that arrives before the body has ended shows that the body was not buffered."""

import re
import sys
from pathlib import Path

import pytest
import websocket
from PIL import Image

from tests.support.media import SMALL_JPEG, encode_image, send_upload, upload_image
from tests.support.raw_http import send_chunk, start_post
from tests.support.responses import get_error
from tests.support.waiting import TIMEOUT_SECONDS

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
CHUNKED_HEADERS = {"Transfer-Encoding": "chunked"}
FILE_PART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'

requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")


def read_peak_memory_bytes(server):
    status = Path(f"/proc/{server.process.pid}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status).group(1)) * 1024


@pytest.mark.parametrize("is_signed_in", [True, False])
@pytest.mark.parametrize("path", ["/auth/login", "/billing/events", "/posts", "/media"])
def test_oversized_content_length_is_refused_before_the_body(
    server_url, create_member, path, is_signed_in
):
    headers = MULTIPART_HEADERS if path == "/media" else JSON_HEADERS
    if is_signed_in:
        headers = headers | create_member().headers

    with start_post(server_url, path, headers | {"Content-Length": 10**10}) as connection:
        assert connection.getresponse().status == 413


@pytest.mark.parametrize("path", ["/auth/login", "/billing/events", "/posts"])
def test_chunked_body_is_refused_at_the_limit(server_url, path):
    with start_post(server_url, path, JSON_HEADERS | CHUNKED_HEADERS) as connection:
        send_chunk(connection, bytes(65 * 1024))

        assert connection.getresponse().status == 413


def test_body_sent_to_the_socket_path_is_refused_at_the_limit(server_url):
    path = "/socket.io/?EIO=4&transport=polling"
    with start_post(server_url, path, CHUNKED_HEADERS) as connection:
        send_chunk(connection, bytes(65 * 1024))

        assert connection.getresponse().status in {400, 413}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer forged-é"}])
def test_upload_without_a_valid_token_is_refused_before_the_body(server_url, headers):
    headers = headers | MULTIPART_HEADERS | CHUNKED_HEADERS

    with start_post(server_url, "/media", headers) as connection:
        assert connection.getresponse().status == 401


def test_upload_with_a_second_file_is_refused(client, create_member):
    files = [("file", ("photo.jpg", SMALL_JPEG))] * 2

    response = client.post(
        "/media", files=files, data={"uploadType": "post"}, headers=create_member().headers
    )

    assert get_error(response) == (400, "bad_request")


def test_oversized_socket_message_is_refused_from_its_frame_header(start_server):
    url = start_server().url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    socket = websocket.create_connection(url, timeout=TIMEOUT_SECONDS)
    socket.recv()
    frame = websocket.ABNF.create_frame("a" * MEGABYTE, websocket.ABNF.OPCODE_TEXT)

    socket.sock.sendall(frame.format()[:100])

    close_code = int.from_bytes(socket.recv_frame().data[:2])
    socket.shutdown()
    assert close_code == websocket.STATUS_MESSAGE_TOO_BIG


@requires_linux
def test_chunked_upload_is_refused_within_bounded_memory(start_server, create_member):
    server, member = start_server(), create_member()
    upload_image(server.client, member)
    initial_peak_bytes = read_peak_memory_bytes(server)
    headers = member.headers | MULTIPART_HEADERS | CHUNKED_HEADERS

    with start_post(server.url, "/media", headers) as connection:
        send_chunk(connection, FILE_PART_START)
        for _ in range(26):
            send_chunk(connection, bytes(MEGABYTE))

        assert connection.getresponse().status == 413
    assert read_peak_memory_bytes(server) - initial_peak_bytes < 15 * MEGABYTE


@requires_linux
def test_decompression_bomb_is_refused_within_bounded_memory(start_server, create_member):
    server, member = start_server(), create_member()
    upload_image(server.client, member)
    initial_peak_bytes = read_peak_memory_bytes(server)
    content = encode_image(Image.new("1", (10_000, 10_000)), "PNG")

    response = send_upload(server.client, member, content=content)

    assert get_error(response) == (413, "image_too_large")
    assert read_peak_memory_bytes(server) - initial_peak_bytes < 15 * MEGABYTE
