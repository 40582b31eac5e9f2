from collections import Counter
from functools import partial

from sqlalchemy import func, select

from teeyori.models.likes import Like
from teeyori.models.matches import Match
from tests.support.likes import send_like
from tests.support.waiting import run_simultaneously


def count_rows(database, model):
    with database.begin_read() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_200_simultaneous_mutual_likes_create_200_matches(client, database, create_member):
    pairs = [(create_member(), create_member()) for _ in range(200)]
    requests = [
        partial(send_like, client, sender, recipient)
        for pair in pairs
        for sender, recipient in (pair, reversed(pair))
    ]

    with client:
        responses = run_simultaneously(requests)

    assert Counter(response.status_code for response in responses) == {200: 400}
    assert count_rows(database, Match) == 200


def test_150_simultaneous_likes_by_one_member_store_100(client, database, create_member, sender):
    requests = [partial(send_like, client, sender, create_member()) for _ in range(150)]

    with client:
        responses = run_simultaneously(requests)

    assert Counter(response.status_code for response in responses) == {200: 100, 429: 50}
    assert count_rows(database, Like) == 100
