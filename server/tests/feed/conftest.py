import pytest

from tests.support.media import publish_post


@pytest.fixture
def author(create_member):
    return create_member(nickname="Yui")


@pytest.fixture
def post(client, author):
    return publish_post(client, author)
