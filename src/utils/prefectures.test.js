import { searchPrefectures } from './prefectures';

function searchCodes(query) {
  return searchPrefectures(query).flatMap((region) => region.prefectures);
}

test('an empty query returns the 47 codes in JIS order', () => {
  const expectedCodes = Array.from({ length: 47 }, (_, index) =>
    String(index + 1).padStart(2, '0'),
  );

  expect(searchCodes('')).toEqual(expectedCodes);
});

test.each([
  '東京',
  'とうきょう',
  'トウキョウ',
  'ﾄｳｷｮｳ',
  ' tokyo ',
  'ＴＯＫＹＯ',
  'Toukyou',
  'Tōkyō',
])('"%s" finds Tokyo', (query) => {
  expect(searchCodes(query)).toEqual(['13']);
});

test('omits regions without a match', () => {
  expect(searchPrefectures('chiba')).toEqual([{ id: 'kanto', prefectures: ['12'] }]);
});
