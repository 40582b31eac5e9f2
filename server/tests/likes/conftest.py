import pytest


@pytest.fixture
def sender(create_member):
    return create_member(nickname="Haruka")


@pytest.fixture
def recipient(create_member):
    return create_member()
