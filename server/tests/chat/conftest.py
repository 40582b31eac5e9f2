import pytest

from tests.support.matches import create_match


@pytest.fixture
def match_id(sender, recipient):
    return create_match(sender, recipient)
