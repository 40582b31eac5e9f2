from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool

from teeyori.core.dependencies import AppContext, RequestLanguage
from teeyori.core.errors import UnavailableError
from teeyori.core.threads import run_in_executor
from teeyori.features.auth import codes, service, sessions
from teeyori.features.auth.mail import build_code_mail
from teeyori.features.auth.rate_limits import CODES_PER_IP_ADDRESS, SIGN_INS_PER_IP_ADDRESS
from teeyori.features.auth.schemas import (
    CodeRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
    TokenPair,
)

router = APIRouter(prefix="/auth", tags=["auth"])
# Bounds the cores that password hashing takes. A waiting request holds no thread.
password_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")


def enforce_sign_in_limit(request: Request, context: AppContext) -> None:
    context.rate_limiter.enforce(SIGN_INS_PER_IP_ADDRESS, get_ip_address(request))


SIGN_IN_LIMIT = Depends(enforce_sign_in_limit)


@router.post("/code", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def send_code(
    body: CodeRequest, request: Request, language: RequestLanguage, context: AppContext
) -> None:
    """Mail a code. The response is the same whether or not the address has an account."""
    # A coroutine, so that a slow SMTP server occupies no worker thread.
    ip_address = get_ip_address(request)
    await run_in_threadpool(context.rate_limiter.enforce, CODES_PER_IP_ADDRESS, ip_address)
    code = await run_in_threadpool(codes.issue_code, context, body.email)
    try:
        await context.adapters.mail_sender.send(build_code_mail(body.email, code, language))
    except UnavailableError:
        # An undelivered code would otherwise block a retry for the resend interval.
        await run_in_threadpool(codes.discard_code, context, body.email)
        raise


@router.post("/signup", status_code=HTTPStatus.CREATED, dependencies=[SIGN_IN_LIMIT])
async def sign_up(body: SignUpRequest, context: AppContext) -> TokenPair:
    """Create an account for an adult who has received the code."""
    return await run_in_executor(password_executor, service.sign_up, context, body)


@router.post("/login", dependencies=[SIGN_IN_LIMIT])
async def sign_in(body: SignInRequest, context: AppContext) -> TokenPair:
    """Sign in with a password or a code. A moderator needs both."""
    if body.password is None:
        return await run_in_threadpool(service.sign_in, context, body)
    return await run_in_executor(password_executor, service.sign_in, context, body)


@router.post("/password-reset", dependencies=[SIGN_IN_LIMIT])
async def reset_password(body: PasswordResetRequest, context: AppContext) -> TokenPair:
    """Replace a member's password, sign out every device, and sign in this one."""
    return await run_in_executor(password_executor, service.reset_password, context, body)


@router.post("/refresh")
def refresh_tokens(body: RefreshTokenRequest, context: AppContext) -> TokenPair:
    """Rotate the refresh token. The request can be repeated until the new token is used."""
    return sessions.refresh_auth_session(context, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(body: RefreshTokenRequest, context: AppContext) -> None:
    """Revoke this device's tokens, delete its push token and close its sockets."""
    sessions.end_auth_session(context, body.refresh_token)


def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"
