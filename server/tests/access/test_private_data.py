"""What a stranger, a blocked member and a suspended member cannot read of another member."""

import pytest

from tests.support.matches import create_match, send_message
from tests.support.media import save_profile, upload_image
from tests.support.responses import fetch_json
from tests.support.rounds import create_proposed_round
from tests.support.safety import block_member, suspend_member

REFUSAL_STATUSES = {"stranger": 404, "blocked": 404, "suspended": 403}


@pytest.fixture(params=REFUSAL_STATUSES)
def reader_type(request):
    return request.param


@pytest.fixture
def reader(create_member):
    return create_member()


@pytest.fixture
def restrict_reader(client, create_moderator, reader_type, owner, reader):
    """Hide `owner` from `reader` in the way that `reader_type` names."""
    requests = {
        "stranger": lambda: client.put(
            "/me/visibility", json={"visibility": "paused"}, headers=owner.headers
        ),
        "blocked": lambda: block_member(client, owner, reader),
        "suspended": lambda: suspend_member(client, create_moderator(), reader),
    }
    return lambda: requests[reader_type]().raise_for_status()


def test_id_image_is_refused(client, restrict_reader, reader_type, owner, reader):
    url = upload_image(client, owner, "document")["url"]
    restrict_reader()

    response = client.get(url, headers=reader.headers)

    assert response.status_code == REFUSAL_STATUSES[reader_type]


@pytest.mark.parametrize(
    "path_template", ["/matches/{match_id}", "/matches/{match_id}/messages", "/rounds/{round_id}"]
)
def test_conversation_is_refused(
    client, create_member, restrict_reader, reader_type, owner, reader, path_template
):
    partner = create_member()
    match_id = create_match(owner, partner)
    send_message(owner, match_id)
    round_id = create_proposed_round(client, owner, partner)
    path = path_template.format(match_id=match_id, round_id=round_id)
    restrict_reader()

    assert client.get(path, headers=partner.headers).status_code == 200
    assert client.get(path, headers=reader.headers).status_code == REFUSAL_STATUSES[reader_type]


def test_hidden_photo_is_refused_despite_an_earlier_url(client, restrict_reader, owner, reader):
    save_profile(client, owner)
    url = fetch_json(client, reader, f"/profiles/{owner.id}")["photos"][0]["url"]
    client.get(url).raise_for_status()

    restrict_reader()

    assert client.get(url).status_code == 404
