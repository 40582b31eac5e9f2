from uuid import UUID

from tests.support.responses import fetch_items, fetch_json


def send_like(client, sender, recipient):
    return client.put(f"/likes/{recipient.id}", headers=sender.headers)


def skip_member(client, viewer, member):
    return client.put(f"/skips/{member.id}", headers=viewer.headers)


def undo_skip(client, viewer, member):
    return client.delete(f"/skips/{member.id}", headers=viewer.headers)


def get_like_list_ids(client, viewer, direction):
    profiles = fetch_items(client, viewer, "/likes", direction=direction)
    return [UUID(profile["userId"]) for profile in profiles]


def get_like_summary(client, viewer):
    return fetch_json(client, viewer, "/likes/summary")
