"""Requests to the authentication routes."""

from tests.support.accounts import build_bearer_headers

EMAIL = "aoi@example.com"
PASSWORD = "eagle on eighteen"


def sign_up(client, **fields):
    defaults = {"email": EMAIL, "password": PASSWORD, "birthDate": "1990-04-01"}
    return client.post("/auth/signup", json=defaults | fields)


def sign_in(client, **fields):
    return client.post("/auth/login", json={"email": EMAIL} | fields)


def reset_password(client, **fields):
    return client.post("/auth/password-reset", json={"email": EMAIL} | fields)


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def sign_out(client, refresh_token):
    return client.post("/auth/logout", json={"refreshToken": refresh_token})


def get_account(client, access_token):
    return client.get("/me", headers=build_bearer_headers(access_token))


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def convert_to_full_width(text):
    return "".join("\u3000" if letter == " " else chr(ord(letter) + 0xFEE0) for letter in text)
