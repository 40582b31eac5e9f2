import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import failOnConsole from 'jest-fail-on-console';

// Each mock is the one that its library publishes.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup runs after failOnConsole has restored the console, and yields to the
// event loop first. A running animation would then print act() warnings.
afterEach(cleanupAsync);

// A call of console.error or console.warn fails the test, except for React's act() warning. Tests
// use real timers, so that warning depends on whether a library's timer fires between two steps.
failOnConsole({ silenceMessage: (message) => message.includes('was not wrapped in act(') });
