from unittest.mock import Mock

import pytest
import uvicorn
from fastapi.testclient import TestClient

from teeyori import main
from teeyori.features.auth.rate_limits import CODES_PER_IP_ADDRESS
from tests.support.auth import EMAIL

LIMITED_ADDRESS = "203.0.113.7"
OTHER_ADDRESS = "203.0.113.8"
PROXY_ADDRESS = "192.0.2.1"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"trusted_proxies": "192.0.2.0/24"})


@pytest.fixture
def served_app(app, monkeypatch):
    """`app` inside the middleware that Uvicorn adds for the options of `run_server`."""
    monkeypatch.setattr(main, "JOBS", [])
    monkeypatch.setattr(uvicorn, "run", Mock())
    main.run_server(app, "127.0.0.1", 0)
    config = uvicorn.Config(*uvicorn.run.call_args.args, **uvicorn.run.call_args.kwargs)
    config.load()
    return config.loaded_app


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for", "expected_status"),
    [
        pytest.param(PROXY_ADDRESS, LIMITED_ADDRESS, 429, id="limited-client"),
        pytest.param(PROXY_ADDRESS, OTHER_ADDRESS, 202, id="other-client"),
        pytest.param(PROXY_ADDRESS, f"{OTHER_ADDRESS}, {LIMITED_ADDRESS}", 429, id="false-prefix"),
        pytest.param(LIMITED_ADDRESS, OTHER_ADDRESS, 429, id="untrusted-peer"),
    ],
)
def test_rate_limit_uses_the_address_that_a_trusted_proxy_reports(
    served_app, context, peer_address, forwarded_for, expected_status
):
    for _ in range(CODES_PER_IP_ADDRESS.amount):
        context.rate_limiter.enforce(CODES_PER_IP_ADDRESS, LIMITED_ADDRESS)

    response = TestClient(served_app, client=(peer_address, 50000)).post(
        "/auth/code", json={"email": EMAIL}, headers={"X-Forwarded-For": forwarded_for}
    )

    assert response.status_code == expected_status
