import pytest


@pytest.fixture
def proposer(create_member):
    return create_member(nickname="Misaki")


@pytest.fixture
def invitee(create_member):
    return create_member(nickname="Saki")
