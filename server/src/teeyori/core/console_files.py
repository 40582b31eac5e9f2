from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

CONSOLE_DIRECTORY = Path(__file__).parents[1] / "console"

CONSOLE_HEADERS = {
    # ID images are fetched with a bearer token and shown through blob URLs. Trusted Types without
    # a policy make `innerHTML` and similar properties throw, so no text is parsed as markup.
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self' blob:; connect-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'; require-trusted-types-for 'script'; trusted-types 'none'"
    ),
    # File names have no content hash, so browsers must revalidate them.
    "Cache-Control": "no-cache",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class ConsoleFiles(StaticFiles):
    """Serves the moderator console with its security headers."""

    def __init__(self) -> None:
        super().__init__(directory=CONSOLE_DIRECTORY, html=True)

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers.update(CONSOLE_HEADERS)
        return response
