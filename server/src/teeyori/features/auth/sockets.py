import asyncio

import socketio

from teeyori.core.context import Context
from teeyori.core.errors import DomainError
from teeyori.core.socket_server import get_auth_session_room, get_user_room
from teeyori.features.auth.authentication import authenticate_token
from teeyori.features.auth.errors import InvalidTokenError
from teeyori.features.auth.tokens import TokenType, decode_token


def register_socket_handlers(socket_server: socketio.AsyncServer, context: Context) -> None:
    async def handle_connect(socket_id: str, _environ: object, handshake: object) -> None:
        """Accept a valid access token. The message of a refusal is the error's code."""
        try:
            await authenticate_socket(socket_server, context, socket_id, parse_token(handshake))
        except DomainError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error

    socket_server.on("connect", handle_connect)


async def get_socket_token(socket_server: socketio.AsyncServer, socket_id: str) -> str:
    """Return the handshake's token. A socket outlives it, so authenticate it for each event."""
    access_token: str = (await socket_server.get_session(socket_id))["access_token"]
    return access_token


def parse_token(handshake: object) -> str:
    match handshake:
        case {"token": str(token)} if token.isascii():
            return token
    raise InvalidTokenError


async def authenticate_socket(
    socket_server: socketio.AsyncServer, context: Context, socket_id: str, access_token: str
) -> None:
    claims = decode_token(context.settings, TokenType.ACCESS, access_token, context.clock.now())
    await socket_server.save_session(socket_id, {"access_token": access_token})
    # Entering the room before the database read ensures that a revocation is either read or
    # received as the closing of the room.
    auth_session_room = get_auth_session_room(claims.auth_session_id)
    await socket_server.enter_room(socket_id, auth_session_room)
    user = await asyncio.to_thread(authenticate_token, context, access_token)
    if auth_session_room not in socket_server.rooms(socket_id):
        raise InvalidTokenError
    await socket_server.enter_room(socket_id, get_user_room(user.id))
