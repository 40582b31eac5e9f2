import pytest

from tests.support.matches import create_match


@pytest.fixture
def sender(create_member):
    return create_member()


@pytest.fixture
def recipient(create_member):
    return create_member()


@pytest.fixture
def match_id(sender, recipient):
    return create_match(sender, recipient)
