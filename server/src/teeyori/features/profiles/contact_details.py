"""Detection of contact details in public text, where solicitors use them to leave the app."""

import re
import unicodedata

from teeyori.core.text import normalize_width

KANJI_DIGITS = str.maketrans("〇零一二三四五六七八九", "00123456789")
FORMAT_CHARACTER_CATEGORY = "Cf"

# Includes the hyphen variants and the long vowel mark that a Japanese keyboard produces.
DIGIT_SEPARATOR = r"[-\u2010-\u2015\u2212ー・./_() ]"
PHONE_NUMBER_GROUPS = (
    (r"0\d{2}", r"\d{3,4}", r"\d{4}"),  # 090-1234-5678, 045-123-4567
    (r"0\d", r"\d{4}", r"\d{4}"),  # 03-1234-5678
    (r"0\d{3}", r"\d{2}", r"\d{4}"),  # 0467-12-3456
    (r"0\d{3}", r"\d{3}", r"\d{3}"),  # 0120-123-456
    (r"\+\d{1,3}", r"\d{1,4}", r"\d{3,4}", r"\d{4}"),  # +81 90 1234 5678
)
PHONE_NUMBER_PATTERNS = (
    *(
        r"(?<!\d)" + f"{DIGIT_SEPARATOR}{{0,3}}".join(groups) + r"(?!\d)"
        for groups in PHONE_NUMBER_GROUPS
    ),
    # 0 9 0 1 2 3 4 5 6 7 8
    rf"0{DIGIT_SEPARATOR}[5789]{DIGIT_SEPARATOR}0({DIGIT_SEPARATOR}\d){{8}}",
)

ADDRESS_PATTERNS = (
    r"@[a-z_][\w.-]{2,}",  # an e-mail domain or a handle
    r"(\bat|@|アット)\W{0,4}(gmail|icloud|hotmail|ezweb)\b",
    r"\w \(?dot\)? (com|net|jp)\b",
    r"ttps?://|\bwww\.[a-z0-9]",
    r"[a-z][\w-]*\.(com|net|org|jp|info|biz|io|xyz)\b",
    # Top-level domains that are also words count only with a path.
    r"[a-z]\.(me|ee|ly|be|co|gg|to|gl|app|link|site|shop|club|golf|tokyo)/\w",
)

MESSENGER = (
    r"(\b(line|insta(gram)?|ig|twitter|facebook|tiktok|kakao(talk)?|telegram|wechat|whatsapp"
    r"|discord|snapchat|skype|id)(?=id|\b)"
    r"|(?<![ァ-ー])ライン|らいん|インスタ(グラム)?|いんすた|ツイッター|フェイスブック"
    r"|ティックトック|カカオ(トーク)?|テレグラム|ディスコード)"
)
ID_LABEL = r"\s*の?(id|アイディー?|アカウント)"
ID_MARKER = r"\s*[:=→⇒は「『【]"
ID_SEPARATOR = r"(\s+is)?[-\s:=>→⇒は「『【(\"']*"
# "Line" is also the path of a putt or a shot.
NO_GOLF_TERM_BEFORE = r"(?<!putting )(?<!putt )(?<!target )(?<!bottom )(?<!the )"
NO_GOLF_TERM_AFTER = r"(?!(left|right|straight|uphill|downhill|hook|slice|(par|hole|no)\d+)\b)"
MESSENGER_ID_PATTERNS = (
    # LINE ID taro
    rf"{MESSENGER}{ID_LABEL}{ID_SEPARATOR}\b\w{{4,}}",
    # line taro_90: a digit or an underscore distinguishes an ID from a word.
    rf"{MESSENGER}{ID_SEPARATOR}{NO_GOLF_TERM_AFTER}[a-z][a-z.]+[\d_]",
    # LINE: taro, unless the word starts a phrase.
    rf"{NO_GOLF_TERM_BEFORE}{MESSENGER}{ID_MARKER}{ID_SEPARATOR}{NO_GOLF_TERM_AFTER}"
    r"[a-z]{4,}\b(?!,? [a-z])",
)

CONTACT_DETAILS_PATTERN = re.compile(
    "|".join((*PHONE_NUMBER_PATTERNS, *ADDRESS_PATTERNS, *MESSENGER_ID_PATTERNS)),
    # With ASCII word boundaries, "line" is a word also between Japanese characters.
    re.ASCII | re.IGNORECASE,
)


def contains_contact_details(text: str) -> bool:
    """Return whether `text` has a phone number, e-mail address, URL or messenger ID."""
    visible_text = "".join(
        character
        for character in normalize_width(text)
        if unicodedata.category(character) != FORMAT_CHARACTER_CATEGORY
    )
    return CONTACT_DETAILS_PATTERN.search(visible_text.translate(KANJI_DIGITS)) is not None
