import { generateUuid } from './uuid';

test('has the version 4 format', () => {
  expect(generateUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test('differs on each call', () => {
  expect(generateUuid()).not.toBe(generateUuid());
});
