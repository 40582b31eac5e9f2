from datetime import timedelta

from tests.support.fakes import TODAY
from tests.support.matches import create_match
from tests.support.responses import fetch_json

ROUND_DAY = TODAY + timedelta(days=3)


def propose_round(client, proposer, match_id, day=ROUND_DAY, **fields):
    proposal = {"day": day.isoformat(), "teeTime": "08:24", "course": "Hiyori Hills"} | fields
    return client.post(f"/matches/{match_id}/rounds", json=proposal, headers=proposer.headers)


def change_round(client, member, round_id, action, body=None):
    return client.post(f"/rounds/{round_id}/{action}", json=body, headers=member.headers)


def get_round(client, member, round_id):
    return fetch_json(client, member, f"/rounds/{round_id}")


def create_proposed_round(client, proposer, invitee, **fields):
    """Match two accounts if necessary, propose a round and return its id."""
    response = propose_round(client, proposer, create_match(proposer, invitee), **fields)
    return response.raise_for_status().json()["id"]


def create_accepted_round(client, proposer, invitee, **fields):
    round_id = create_proposed_round(client, proposer, invitee, **fields)
    change_round(client, invitee, round_id, "accept", {"confirmSameDay": True}).raise_for_status()
    return round_id
