/** Cleaning of typed text, by the same rules as the server's `core/text.py`. */

// U+2800 is the blank Braille pattern.
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Control}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Remove surrounding whitespace. Text without a visible character becomes empty. */
export function trimText(text) {
  return INVISIBLE_TEXT_PATTERN.test(text) ? '' : text.trim();
}

/** Count the Unicode code points of `text` after trimming. */
export function getTextLength(text) {
  return Array.from(trimText(text)).length;
}

/** Convert full-width characters to ASCII (NFKC) and trim, for addresses, codes and numbers. */
export function normalizeInput(text) {
  return text.normalize('NFKC').trim();
}
