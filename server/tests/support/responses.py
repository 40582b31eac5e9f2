def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")
