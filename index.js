import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';
import { unavailableBilling, unavailablePush } from './src/platform/unavailableServices';

const platform = {
  ...createNativePlatform(appConfig),
  billing: unavailableBilling,
  push: unavailablePush,
};

AppRegistry.registerComponent(appConfig.name, () => () => createElement(App, { platform }));
