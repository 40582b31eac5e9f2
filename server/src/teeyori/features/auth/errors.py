from teeyori.core.errors import ForbiddenError, UnauthorizedError


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "the token is missing, invalid, expired or revoked")


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "the credentials do not match an account")


class InvalidCodeError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "code is wrong, expired or already used", field="code")


class AccountSuspendedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("account_suspended", "Account suspended")


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "the account of the token is deleted")
