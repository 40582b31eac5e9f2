const BLANK_TEXT_PATTERN = /^[\s\p{Cc}\p{Cf}]*$/u;

export function trimText(text) {
  return BLANK_TEXT_PATTERN.test(text) ? '' : text.trim();
}

export function getTextLength(text) {
  return [...trimText(text)].length;
}

/** Convert full-width characters to their ASCII forms (NFKC) and trim, for codes and numbers. */
export function normalizeInput(text) {
  return text.normalize('NFKC').trim();
}
