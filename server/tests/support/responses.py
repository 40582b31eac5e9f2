def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


def fetch_json(client, account, path, **parameters):
    return client.get(path, params=parameters, headers=account.headers).raise_for_status().json()


def fetch_items(client, account, path, **parameters):
    return fetch_json(client, account, path, **parameters)["items"]
