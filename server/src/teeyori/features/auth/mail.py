from datetime import timedelta

from teeyori.adapters.mail import Mail
from teeyori.features.auth.codes import CODE_LIFETIME
from teeyori.models.notifications import Language

SUBJECTS = {
    Language.ENGLISH: "Your Teeyori code",
    Language.JAPANESE: "【Teeyori】確認コードのお知らせ",
}

BODIES = {
    Language.ENGLISH: """\
Your Teeyori code is {code}

Enter it within {minutes} minutes. Don't share it: Teeyori staff will never ask for it.

If you didn't request a code, you can ignore this e-mail.
""",
    Language.JAPANESE: """\
Teeyoriの確認コードは {code} です。

{minutes}分以内にご入力ください。
このコードは誰にも教えないでください。運営スタッフがお尋ねすることはありません。

お心当たりのない場合は、このメールを破棄してください。
""",
}


def build_code_mail(email: str, code: str, language: Language) -> Mail:
    body = BODIES[language].format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    return Mail(recipient=email, subject=SUBJECTS[language], body=body)
