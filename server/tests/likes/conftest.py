import pytest


@pytest.fixture
def sender(create_member):
    return create_member(nickname="Haruka")
