import pytest


@pytest.fixture
def member(create_member):
    return create_member(nickname="Misaki")


@pytest.fixture
def target(create_member):
    """The member whom `member` reports or blocks."""
    return create_member(nickname="Saki")
