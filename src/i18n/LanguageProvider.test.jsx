import { renderAsync, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { PlatformProvider } from '../platform';
import { useLanguageStore } from './language';
import { LanguageProvider } from './LanguageProvider';

function SaveLabel() {
  const { t } = useTranslation();
  return <Text>{t('actions.save')}</Text>;
}

function renderOnDevice(deviceLanguages) {
  return renderAsync(
    <PlatformProvider platform={{ getDeviceLanguages: () => deviceLanguages }}>
      <LanguageProvider>
        <SaveLabel />
      </LanguageProvider>
    </PlatformProvider>,
  );
}

beforeEach(() => useLanguageStore.setState(useLanguageStore.getInitialState()));

test("uses the device's first supported language by default", async () => {
  await renderOnDevice(['ko', 'ja', 'en']);

  expect(screen.getByText('保存')).toBeOnTheScreen();
});

test('uses English when the device has no supported language', async () => {
  await renderOnDevice(['ko']);

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test("prefers the chosen language to the device's", async () => {
  useLanguageStore.getState().setPreference('ja');

  await renderOnDevice(['en']);

  expect(screen.getByText('保存')).toBeOnTheScreen();
});
