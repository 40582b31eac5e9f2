export * from './factories';
export { buildHttpError, buildTimeoutError, fakeApi } from './fakeApi';
export { fakeNetwork } from './fakeNetwork';
export { buildPlatform } from './fakePlatform';
export { fakeSocket } from './fakeSocket';
export { enterText, pressButton } from './interactions';
export { getCurrentRoute, navigateTo, renderScreen } from './renderScreen';
export { quitApp } from './session';
