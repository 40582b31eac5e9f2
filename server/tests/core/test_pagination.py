from uuid import uuid4

import pytest
from sqlalchemy import select

from teeyori.core.errors import InvalidInputError
from teeyori.core.pagination import PageRequest, encode_cursor, load_page
from teeyori.models.users import User


def load_user_ids(database, cursor=None, *, ascending=False):
    with database.begin_read() as session:
        return load_page(
            session,
            select(User.id),
            [User.created_at, User.id],
            PageRequest(cursor, limit=2),
            ascending=ascending,
        )


@pytest.mark.parametrize("ascending", [True, False])
def test_pages_split_rows_that_have_equal_timestamps(database, create_user, ascending):
    expected_ids = sorted((create_user().id for _ in range(3)), reverse=not ascending)

    first_page, cursor = load_user_ids(database, ascending=ascending)
    second_page, _ = load_user_ids(database, cursor, ascending=ascending)

    assert [first_page, second_page] == [expected_ids[:2], expected_ids[2:]]


@pytest.mark.parametrize("row_count", [0, 1, 2])
def test_last_page_has_no_cursor(database, create_user, row_count):
    for _ in range(row_count):
        create_user()

    user_ids, cursor = load_user_ids(database)

    assert (len(user_ids), cursor) == (row_count, None)


def test_new_row_does_not_shift_the_next_page(database, create_user, clock):
    oldest_user = create_user()
    clock.advance(microseconds=1)
    create_user()
    create_user()
    _, cursor = load_user_ids(database)
    clock.advance(microseconds=1)
    create_user()

    second_page, _ = load_user_ids(database, cursor)

    assert second_page == [oldest_user.id]


@pytest.mark.parametrize(
    "cursor",
    [
        pytest.param("カーソル", id="not base64"),
        pytest.param("AAAA", id="not JSON"),
        pytest.param(encode_cursor(7), id="not a list"),
        pytest.param(encode_cursor(["2027-01-13T03:00:00Z"]), id="too short"),
        pytest.param(encode_cursor(["2027-01-13T03:00:00", uuid4()]), id="no offset"),
        pytest.param(encode_cursor(["0001-01-01T00:00:00+09:00", uuid4()]), id="out of range"),
    ],
)
def test_malformed_cursor_is_refused(database, cursor):
    with pytest.raises(InvalidInputError, match="cursor"):
        load_user_ids(database, cursor)
