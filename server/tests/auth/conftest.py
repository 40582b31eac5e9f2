import pytest


@pytest.fixture
def request_code(client, mail_sender):
    """Return a function that requests a code for an address and returns the mailed code."""

    def request(email):
        client.post("/auth/code", json={"email": email}).raise_for_status()
        return mail_sender.get_last_code()

    return request
