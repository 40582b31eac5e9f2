from datetime import date
from typing import Annotated, Self

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from teeyori.core.schemas import RequestModel, ResponseModel
from teeyori.core.text import normalize_width, trim_text


def normalize_email(text: str) -> str:
    address = trim_text(normalize_width(text)).lower()
    local_part, _, _ = address.rpartition("@")
    # Japanese carriers issued such addresses until 2009, and many mail servers refuse them.
    if local_part.endswith(".") or ".." in local_part:
        raise PydanticCustomError(
            "nonstandard_email", "Address should have no repeated period and none before the @"
        )
    try:
        result = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from error
    return f"{result.local_part}@{result.ascii_domain}"


def normalize_code(text: str) -> str:
    return "".join(normalize_width(text).split())


Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Code = Annotated[str, AfterValidator(normalize_code), Field(pattern=r"^[0-9]{6}$")]
Password = Annotated[str, AfterValidator(normalize_width), Field(max_length=128)]
NewPassword = Annotated[Password, Field(min_length=8)]


class CodeRequest(RequestModel):
    email: Email


class Credentials(RequestModel):
    email: Email
    password: NewPassword


class SignUpRequest(Credentials):
    birth_date: date
    code: Code


class PasswordResetRequest(Credentials):
    code: Code


class SignInRequest(RequestModel):
    email: Email
    password: Password | None = None
    code: Code | None = None

    @model_validator(mode="after")
    def require_password_or_code(self) -> Self:
        if self.password is None and self.code is None:
            raise ValueError("password or code is required")
        return self


class RefreshTokenRequest(RequestModel):
    refresh_token: str


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str
