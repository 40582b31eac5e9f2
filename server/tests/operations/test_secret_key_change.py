import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from teeyori.main import create_app
from tests.support.accounts import create_moderator
from tests.support.auth import EMAIL, PASSWORD, refresh_tokens, sign_in
from tests.support.media import upload_image
from tests.support.responses import get_error


@pytest.fixture
def new_key_client(settings, adapters):
    new_settings = settings.model_copy(update={"secret_key": SecretStr("n" * 32)})
    app = create_app(new_settings, adapters)
    yield TestClient(app)
    app.state.context.database.engine.dispose()


def test_earlier_token_is_refused(new_key_client, create_member):
    response = refresh_tokens(new_key_client, create_member().refresh_token)

    assert get_error(response) == (401, "invalid_token")


def test_password_stays_valid(new_key_client, create_member):
    create_member(email=EMAIL, password=PASSWORD)

    assert sign_in(new_key_client, password=PASSWORD).status_code == 200


def test_earlier_id_image_is_reported_as_missing(client, new_key_client, create_member):
    document = upload_image(client, create_member(), "document")
    moderator = create_moderator(new_key_client.app.state.context)

    response = new_key_client.get(document["url"], headers=moderator.headers)

    assert get_error(response) == (404, "image_not_found")
