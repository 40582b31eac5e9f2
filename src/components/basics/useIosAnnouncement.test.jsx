import { NavigationContext } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '../display/Notice';
import { OfflineBar } from '../states/OfflineBar';
import { renderComponent } from '../testing';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function getAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

beforeEach(() => announce.mockClear());

test('announces the Offline bar only on iOS', async () => {
  await renderComponent(<OfflineBar />);

  expect(getAnnouncements()).toEqual(Platform.select({ ios: ['Offline'], android: [] }));
});

test('announces the title and message of a notice only on iOS', async () => {
  await renderComponent(<Notice title="Paused" message="Nobody sees you." />);

  expect(getAnnouncements()).toEqual(
    Platform.select({ ios: ['Paused\nNobody sees you.'], android: [] }),
  );
});

test('does not repeat an unchanged notice', async () => {
  await renderComponent(<Notice title="Paused" />);
  announce.mockClear();

  await screen.rerenderAsync(<Notice title="Paused" tone="warning" />);

  expect(getAnnouncements()).toEqual([]);
});

test('does not announce a notice of an unfocused screen', async () => {
  await renderComponent(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice title="Paused" />
    </NavigationContext>,
  );

  expect(getAnnouncements()).toEqual([]);
});
