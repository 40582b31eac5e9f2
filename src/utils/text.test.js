import { getTextLength, normalizeInput } from './text';

test.each([
  ['a kanji outside the Basic Multilingual Plane', '𠮷田', 2],
  ['a joined emoji', '👨\u200d👩\u200d👧', 5],
  ['text inside half-width and full-width spaces', ' \u3000ゴルフ\n', 3],
  ['only invisible characters', '\u200b \u3164\u2800\ufe0f\u{e0020}\u0085', 0],
])('counts the code points of %s', (_description, text, expected) => {
  expect(getTextLength(text)).toBe(expected);
});

test('converts full-width input to ASCII', () => {
  expect(normalizeInput('\u3000１２３＠ｅｘａｍｐｌｅ．ｃｏｍ ')).toBe('123@example.com');
});
