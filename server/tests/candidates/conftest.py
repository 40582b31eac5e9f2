import pytest


@pytest.fixture
def viewer(create_member):
    """An intermediate player in Tokyo, as every member is by default."""
    return create_member()
