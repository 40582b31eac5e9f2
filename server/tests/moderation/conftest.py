import pytest

from tests.support.safety import create_report


@pytest.fixture
def member(create_member):
    return create_member(nickname="Saki")


@pytest.fixture
def report_member(client, clock, create_member):
    """Report a member as a new reporter, one minute later. Returns the id of the report."""

    def report(target, reason="fake", **fields):
        clock.advance(minutes=1)
        return create_report(client, create_member(), target, reason, **fields)

    return report
