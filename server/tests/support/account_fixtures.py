"""Account factories, and a default account for each common role in a test."""

from functools import partial

import pytest

from tests.support import accounts


@pytest.fixture
def create_user(context):
    return partial(accounts.create_user, context)


@pytest.fixture
def create_member(context):
    return partial(accounts.create_member, context)


@pytest.fixture
def create_moderator(context):
    return partial(accounts.create_moderator, context)


@pytest.fixture
def moderator(create_moderator):
    return create_moderator()


@pytest.fixture
def member(create_member):
    return create_member()


@pytest.fixture
def owner(create_member):
    return create_member()


@pytest.fixture
def viewer(create_member):
    return create_member()


@pytest.fixture
def candidate(create_member):
    return create_member()


@pytest.fixture
def sender(create_member):
    return create_member()


@pytest.fixture
def recipient(create_member):
    return create_member()
