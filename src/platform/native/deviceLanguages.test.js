import { nativeModules } from './testing/nativeModules';
import { getDeviceLanguages } from './deviceLanguages';

test('returns language codes without regions, in order of preference', () => {
  nativeModules.RNLocalize.getLocales.mockReturnValueOnce([
    { languageCode: 'ja', languageTag: 'ja-JP' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ]);

  expect(getDeviceLanguages()).toEqual(['ja', 'en']);
});
