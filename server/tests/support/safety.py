"""Requests that report, block, moderate and delete members."""


def send_report(client, reporter, target, reason="fake", **fields):
    body = {"targetUserId": target.id, "reason": reason} | fields
    json_body = {name: str(value) for name, value in body.items()}
    return client.post("/reports", json=json_body, headers=reporter.headers)


def create_report(client, reporter, target, reason="fake", **fields):
    """Report `target` and return the id of the report."""
    return send_report(client, reporter, target, reason, **fields).raise_for_status().json()["id"]


def block_member(client, blocker, member):
    return client.put(f"/blocks/{member.id}", headers=blocker.headers)


def delete_account(client, member):
    client.delete("/me", headers=member.headers).raise_for_status()


def fetch_json(client, account, path, **parameters):
    return client.get(path, params=parameters, headers=account.headers).raise_for_status().json()


def fetch_items(client, account, path, **parameters):
    return fetch_json(client, account, path, **parameters)["items"]


def fetch_reports(client, moderator, target, **parameters):
    return fetch_items(client, moderator, f"/moderation/members/{target.id}/reports", **parameters)


def resolve_report(client, moderator, report_id, action):
    path = f"/moderation/reports/{report_id}/resolve"
    return client.post(path, json={"action": action}, headers=moderator.headers)


def suspend_member(client, moderator, member):
    return client.post(f"/moderation/members/{member.id}/suspend", headers=moderator.headers)


def reinstate_member(client, moderator, member):
    return client.post(f"/moderation/members/{member.id}/reinstate", headers=moderator.headers)
