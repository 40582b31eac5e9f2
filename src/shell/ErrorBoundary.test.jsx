import { render, screen, userEvent } from '@testing-library/react-native';

import { Text } from '../components';
import { buildPlatform } from '../testing';
import { AppProviders } from './AppProviders';

const renderError = new Error('profile.photos is undefined');

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const platform = buildPlatform();
  const Content = jest.fn(() => {
    throw renderError;
  });
  render(
    <AppProviders platform={platform}>
      <Content />
    </AppProviders>,
  );
  const reloadButton = await screen.findByRole('button', { name: 'Reload Teeyori' });
  return { platform, Content, reloadButton };
}

test('reports a rendering error', async () => {
  const { platform } = await renderCrashedApp();

  expect(platform.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('mounts the app again at Reload', async () => {
  const { Content, reloadButton } = await renderCrashedApp();
  Content.mockReturnValue(<Text>Discover</Text>);

  await userEvent.press(reloadButton);

  expect(screen.getByText('Discover')).toBeOnTheScreen();
});
