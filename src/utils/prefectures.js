import englishNames from '../i18n/locales/en/golf.json';
import japaneseNames from '../i18n/locales/ja/golf.json';
import readings from './prefectureReadings.json';
import { normalizeInput } from './text';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** The JIS X 0401 prefecture codes of each region, north to south. */
const REGIONS = [
  { id: 'hokkaido_tohoku', prefectures: ['01', '02', '03', '04', '05', '06', '07'] },
  { id: 'kanto', prefectures: ['08', '09', '10', '11', '12', '13', '14'] },
  { id: 'chubu', prefectures: ['15', '16', '17', '18', '19', '20', '21', '22', '23'] },
  { id: 'kinki', prefectures: ['24', '25', '26', '27', '28', '29', '30'] },
  { id: 'chugoku', prefectures: ['31', '32', '33', '34', '35'] },
  { id: 'shikoku', prefectures: ['36', '37', '38', '39'] },
  { id: 'kyushu_okinawa', prefectures: ['40', '41', '42', '43', '44', '45', '46', '47'] },
];

/** Fold width, case, katakana and the romaji spellings of a long "o" (Tōkyō, Toukyou, Oosaka). */
function buildSearchKey(text) {
  return normalizeInput(text)
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/ō|ou|oo/g, 'o');
}

function matchesPrefecture(code, searchKey) {
  const names = [englishNames.prefectures[code], japaneseNames.prefectures[code], readings[code]];
  return names.some((name) => buildSearchKey(name).includes(searchKey));
}

/** Return the regions with only the prefectures whose kanji, kana or romaji name contains `query`. */
export function searchPrefectures(query) {
  const searchKey = buildSearchKey(query);
  return REGIONS.map((region) => ({
    ...region,
    prefectures: region.prefectures.filter((code) => matchesPrefecture(code, searchKey)),
  })).filter((region) => region.prefectures.length > 0);
}
