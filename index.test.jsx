import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import './src/platform/native/testing/nativeModules';

test('the production entry opens Welcome with the native adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const getRootComponent = new Map(registerComponent.mock.calls).get(appConfig.name);
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
