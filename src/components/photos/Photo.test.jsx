import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { httpClient } from '../../api/httpClient';
import { fakeApi } from '../../testing/fakeApi';
import { renderComponent } from '../testing';
import { Photo } from './Photo';

test("resolves the server's relative URL against the API URL", async () => {
  const { platform } = await renderComponent(<Photo url="/media/abc?signature=1" />);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    `${platform.config.apiUrl}/media/abc?signature=1`,
  );
});

test('loads a failed photo again after the next successful request', async () => {
  fakeApi.on('GET /health', {});
  await renderComponent(<Photo url="/media/abc?signature=1" />);
  const failedImage = screen.UNSAFE_getByType(Image);
  fireEvent(failedImage, 'error');

  await act(() => httpClient.get('/health'));

  expect(screen.UNSAFE_getByType(Image)).not.toBe(failedImage);
});
