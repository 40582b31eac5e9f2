"""Cleaning of typed text. The app applies the same rules, so that its counters agree."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator

# The characters that JavaScript's `String.prototype.trim` removes; Python's default set differs.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

# Whitespace, control characters, Unicode's default ignorable code points and the blank Braille.
INVISIBLE_TEXT_PATTERN = re.compile(
    r"[\s\x00-\x1f\x7f-\x9f\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f"
    r"\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8"
    r"\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff]*"
)

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def is_storable(text: str) -> bool:
    return UNSTORABLE_CHARACTER_PATTERN.search(text) is None


def trim_text(text: str) -> str:
    """Remove surrounding whitespace. Text without a visible character becomes empty."""
    return "" if INVISIBLE_TEXT_PATTERN.fullmatch(text) else text.strip(WHITESPACE)


def normalize_width(text: str) -> str:
    """Apply NFKC, which maps the full-width characters of a Japanese keyboard to ASCII."""
    return unicodedata.normalize("NFKC", text)


# Text that members write. In `Annotated[Text, Field(min_length=2, max_length=20)]` the limits
# count code points after trimming.
Text = Annotated[str, AfterValidator(trim_text)]
