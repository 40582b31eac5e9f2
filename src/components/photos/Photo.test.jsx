import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderComponent } from '../testing';
import { Photo } from './Photo';

test("resolves the server's relative URL against the API URL", async () => {
  const { platform } = await renderComponent(<Photo url="/media/abc?signature=1" />);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    `${platform.config.apiUrl}/media/abc?signature=1`,
  );
});

test('leaves a local URI unchanged', async () => {
  await renderComponent(<Photo url="file:///photos/swing.jpg" />);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe('file:///photos/swing.jpg');
});
