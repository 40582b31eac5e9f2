from tests.support.auth import get_account, refresh_tokens


def test_tokens_are_not_cacheable(client, create_user):
    response = refresh_tokens(client, create_user().refresh_token).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"


def test_member_data_is_not_cacheable(client, create_user):
    response = get_account(client, create_user().access_token).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"
