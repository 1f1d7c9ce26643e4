import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {timeoutManager} from '@tanstack/react-query';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 60}),
}));

// The test environment is never idle, so a tab is preloaded only where a test runs the callback.
global.requestIdleCallback = jest.fn();
global.cancelIdleCallback = jest.fn();

setUpTests();
configure({asyncUtilTimeout: 45_000});

// Testing Library's own cleanup first yields to the event loop, where the app's timers fire outside act().
afterEach(cleanupAsync);

// The query cache's garbage collection timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});
