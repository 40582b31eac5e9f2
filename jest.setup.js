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

// The library's own cleanup yields to the event loop first. A pending timer could then update a
// component outside act(), and the warning would fail a test that has already passed.
afterEach(cleanupAsync);

// FlashList's layout, ActionSheet's closing and the toast's slide on Android run in timers and
// animation frames, which can fall between a test's steps.
const LIBRARY_ACT_WARNING =
  /^An update to (ForwardRef\(FlashList\)|ViewHolderCollection|ScrollAnchor|ForwardRef\(ActionSheet\)|SheetHost|Animated\(View\)) inside a test/;

// Any other call of console.error or console.warn fails the test.
failOnConsole({ silenceMessage: (message) => LIBRARY_ACT_WARNING.test(message) });
