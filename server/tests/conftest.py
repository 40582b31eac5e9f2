"""The application under test. Each test has its own database, data directory and clock."""

from contextlib import ExitStack
from datetime import UTC, datetime
from functools import partial

import pytest
from fastapi.testclient import TestClient

from teeyori.adapters.bundle import Adapters
from teeyori.adapters.media_storage import FileMediaStorage
from teeyori.features.auth.passwords import password_context
from teeyori.main import create_app
from tests.support.databases import open_test_databases
from tests.support.fakes import ManualClock, RecordingMailSender, RecordingPushSender
from tests.support.processes import run_server_process
from tests.support.publisher import RecordingPublisher
from tests.support.settings import build_settings
from tests.support.sockets import SocketClient, serve_in_thread

pytest_plugins = ["tests.support.account_fixtures"]


@pytest.fixture(scope="session", autouse=True)
def _minimize_password_cost():
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def test_databases(tmp_path_factory):
    with open_test_databases(tmp_path_factory.mktemp("template")) as databases:
        yield databases


@pytest.fixture
def settings(tmp_path, test_databases):
    data_directory = tmp_path / "data"
    data_directory.mkdir()
    database_url = test_databases.prepare_database(data_directory)
    return build_settings(data_directory=data_directory, database_url=database_url)


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def start_server(settings, clock):
    """Return a function that runs `teeyori serve` on this test's data, with the system clock."""
    clock.set(datetime.now(UTC))
    with ExitStack() as stack:
        yield lambda **variables: stack.enter_context(run_server_process(settings, **variables))


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def billing_provider():
    """No provider, as in production. Billing tests override this fixture."""


@pytest.fixture
def adapters(settings, clock, mail_sender, push_sender, billing_provider):
    return Adapters(
        clock=clock,
        mail_sender=mail_sender,
        media_storage=FileMediaStorage(settings.data_directory / "media"),
        billing_provider=billing_provider,
        push_sender=push_sender,
    )


@pytest.fixture
def app(settings, adapters):
    app = create_app(settings, adapters)
    yield app
    app.state.context.database.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def database(context):
    return context.database


@pytest.fixture
def client(app):
    """An HTTP client. It leaves the lifespan to `server_url`, whose sockets receive its events."""
    return TestClient(app)


@pytest.fixture
def publisher(database):
    """Records the socket events of committed transactions, without a socket."""
    database.publisher = RecordingPublisher(database.publisher)
    return database.publisher


@pytest.fixture
def insert_rows(database):
    def insert(*rows):
        with database.begin_write() as session:
            for row in rows:
                session.add(row)
                session.flush()

    return insert


@pytest.fixture
def server_url(app):
    """The address of `app`, served by Uvicorn on a free loopback port."""
    with serve_in_thread(app) as url:
        yield url


@pytest.fixture
def connect_socket_to():
    socket_clients = []

    def connect(server_url, access_token):
        socket_client = SocketClient(server_url, access_token)
        socket_clients.append(socket_client)
        return socket_client

    yield connect
    for socket_client in socket_clients:
        socket_client.disconnect()


@pytest.fixture
def connect_socket(server_url, connect_socket_to):
    return partial(connect_socket_to, server_url)
