import { screen } from '@testing-library/react-native';

import { buildPlatform, renderScreen } from '../../../testing';
import { LegalDocumentScreen } from './LegalDocumentScreen';

test.each([
  ['terms', 'en', /^You must be 18 or older/],
  ['terms', 'ja', /^ご利用は18歳以上/],
  ['privacy', 'en', /^ID images are deleted within 72 hours/],
  ['privacy', 'ja', /72時間以内に削除/],
])('shows the paragraphs of %s in %s', async (documentName, language, expectedParagraph) => {
  const platform = buildPlatform({ getDeviceLanguages: () => [language] });

  await renderScreen(LegalDocumentScreen, { params: { document: documentName }, platform });

  expect(await screen.findByText(expectedParagraph)).toBeOnTheScreen();
});
