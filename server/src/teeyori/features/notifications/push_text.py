from teeyori.adapters.push import PushMessage
from teeyori.features.notifications.schemas import Notification, NotificationEvent
from teeyori.models.notifications import Language

PUSH_TITLE = "Teeyori"

PUSH_BODIES = {
    Language.ENGLISH: {
        NotificationEvent.LIKE: "{name} liked you.",
        NotificationEvent.MATCH: "You matched with {name}.",
        NotificationEvent.MESSAGE: "{name} sent you a message.",
        NotificationEvent.ROUND_PROPOSED: "{name} invited you to a round.",
        NotificationEvent.ROUND_ACCEPTED: "{name} accepted your invitation.",
        NotificationEvent.ROUND_DECLINED: "{name} declined your invitation.",
        # No name: a block, a suspension or an account deletion also cancels a round.
        NotificationEvent.ROUND_WITHDRAWN: "A round invitation was canceled.",
        NotificationEvent.ROUND_CANCELED: "Your round was canceled.",
        NotificationEvent.ROUND_REMINDER: "Your round with {name} is coming up.",
        NotificationEvent.VERIFICATION_APPROVED: "Your identity is verified.",
        NotificationEvent.VERIFICATION_REJECTED: "Please submit your ID again.",
    },
    Language.JAPANESE: {
        NotificationEvent.LIKE: "{name}さんからいいねが届きました。",
        NotificationEvent.MATCH: "{name}さんとマッチしました。",
        NotificationEvent.MESSAGE: "{name}さんからメッセージが届きました。",
        NotificationEvent.ROUND_PROPOSED: "{name}さんからラウンドのお誘いが届きました。",
        NotificationEvent.ROUND_ACCEPTED: "{name}さんとのラウンドが決まりました。",
        NotificationEvent.ROUND_DECLINED: "{name}さんは今回のお誘いを見送りました。",
        NotificationEvent.ROUND_WITHDRAWN: "ラウンドのお誘いが取り消されました。",
        NotificationEvent.ROUND_CANCELED: "ラウンドがキャンセルされました。",
        NotificationEvent.ROUND_REMINDER: "{name}さんとのラウンドが近づいています。",
        NotificationEvent.VERIFICATION_APPROVED: "本人確認が完了しました。",
        NotificationEvent.VERIFICATION_REJECTED: "本人確認書類の再提出をお願いします。",
    },
}


def build_push_message(notification: Notification, token: str, language: Language) -> PushMessage:
    body = PUSH_BODIES[language][notification.event]
    return PushMessage(
        token=token,
        title=PUSH_TITLE,
        body=body.format(name=notification.actor_nickname),
        data=notification.model_dump(mode="json", exclude_none=True),
    )
