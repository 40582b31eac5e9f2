import { en } from './en';
import { ja } from './ja';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

/** Return `[path, text]` for every string in `node`. */
function flattenStrings(node, path = []) {
  if (typeof node === 'string') {
    return [[path.join('.'), node]];
  }
  return Object.entries(node).flatMap(([key, child]) => flattenStrings(child, [...path, key]));
}

function listKeys(resources) {
  return flattenStrings(resources).map(([key]) => key);
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Return "key {{name}}" for every placeholder in `resources`. */
function listPlaceholders(resources) {
  return flattenStrings(resources).flatMap(([key, text]) =>
    (text.match(/{{.+?}}/g) ?? []).map(
      (placeholder) => `${removePluralSuffix(key)} ${placeholder}`,
    ),
  );
}

function findMissingItems(expectedItems, actualItems) {
  return expectedItems.filter((item) => !actualItems.includes(item));
}

describe.each([
  { language: 'English', resources: en, otherResources: ja, pluralForms: ['one', 'other'] },
  { language: 'Japanese', resources: ja, otherResources: en, pluralForms: ['other'] },
])('$language', ({ resources, otherResources, pluralForms }) => {
  test('has every key of the other language', () => {
    const expectedKeys = listKeys(otherResources).map(removePluralSuffix);

    expect(findMissingItems(expectedKeys, listKeys(resources).map(removePluralSuffix))).toEqual([]);
  });

  test('has its plural forms for every plural key', () => {
    const expectedKeys = [...listKeys(resources), ...listKeys(otherResources)]
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap((key) => pluralForms.map((form) => `${removePluralSuffix(key)}_${form}`));

    expect(findMissingItems(expectedKeys, listKeys(resources))).toEqual([]);
  });

  test('has every placeholder of the other language', () => {
    const expectedPlaceholders = listPlaceholders(otherResources);

    expect(findMissingItems(expectedPlaceholders, listPlaceholders(resources))).toEqual([]);
  });
});
