from uuid import UUID


def send_like(client, sender, recipient):
    return client.put(f"/likes/{recipient.id}", headers=sender.headers)


def skip_member(client, viewer, member):
    return client.put(f"/skips/{member.id}", headers=viewer.headers)


def undo_skip(client, viewer, member):
    return client.delete(f"/skips/{member.id}", headers=viewer.headers)


def get_like_list_ids(client, viewer, direction):
    response = client.get("/likes", params={"direction": direction}, headers=viewer.headers)
    return [UUID(item["userId"]) for item in response.raise_for_status().json()["items"]]


def get_like_summary(client, viewer):
    return client.get("/likes/summary", headers=viewer.headers).raise_for_status().json()
