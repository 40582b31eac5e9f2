"""Routes that the preview's panel, the app's fakes and the browser tests call."""

from http import HTTPStatus

from fastapi import APIRouter

from dev.logins import TEST_LOGINS, TestLogin
from dev.mail_sink import MailSink, ReceivedMail
from dev.push import FakePushSender, build_test_messages
from teeyori.adapters.push import PushMessage
from teeyori.core.dependencies import AppContext
from teeyori.features.auth.dependencies import CurrentUser


def create_development_router(mail_sink: MailSink, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, lifespan=lambda _app: mail_sink.run()
    )

    @router.get("/logins")
    async def list_test_logins() -> list[TestLogin]:
        return TEST_LOGINS

    @router.get("/mail")
    async def list_mails(to: str | None = None) -> list[ReceivedMail]:
        return mail_sink.list_mails(to)

    @router.get("/push/{token}")
    async def pop_push_messages(token: str) -> list[PushMessage]:
        return push_sender.pop_messages(token)

    @router.post("/push/test-messages", status_code=HTTPStatus.NO_CONTENT)
    def send_test_messages(current_user: CurrentUser, context: AppContext) -> None:
        with context.database.begin_read() as session:
            for message in build_test_messages(session, current_user.id):
                push_sender.enqueue(message)

    return router
