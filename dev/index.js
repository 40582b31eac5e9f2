import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';

import appConfig from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native';
import { createPhoneServices } from './fakes/phoneServices';

const API_PORT = 8000;

// `npm run dev` starts Metro and the API on one machine, so the bundle's host is the API's host.
const metroHostname = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const apiUrl = `http://${metroHostname}:${API_PORT}`;

const platform = {
  ...createNativePlatform({ ...appConfig, apiUrl, sentryDsn: null }),
  ...createPhoneServices(),
};

AppRegistry.registerComponent(appConfig.name, () => () => createElement(App, { platform }));
