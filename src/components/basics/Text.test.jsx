import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { renderComponent } from '../testing';
import { Text } from './Text';

async function renderAtFontScale(fontScale) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await renderComponent(<Text variant="display">16</Text>);
}

test('keeps its lineHeight up to maxFontSizeMultiplier', async () => {
  await renderAtFontScale(1.3);

  expect(screen.getByText('16')).toHaveStyle({ lineHeight: 40 });
});

test('omits its lineHeight above maxFontSizeMultiplier only on Android', async () => {
  await renderAtFontScale(2);

  expect(screen.getByText('16')).toHaveStyle({
    lineHeight: Platform.select({ ios: 40, android: undefined }),
  });
});
