import { SAMPLE_NOW_MS } from '../dev/sampleClock';
import { captureSystemListeners } from './systemEvents';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns about a list without a handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });

// Storybook reads `navigator` when it loads, and Node 20 has none.
Object.defineProperty(globalThis, 'navigator', { value: {}, configurable: true });

// React records a stack for each element, which is slow at Jest's depth of 100 frames.
Error.stackTraceLimit = 10;

captureSystemListeners();

beforeEach(() => {
  jest.spyOn(console, 'warn').mockClear();
  jest.spyOn(console, 'error').mockClear();
  jest.useFakeTimers({
    now: SAMPLE_NOW_MS,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

// This also catches render errors, which React logs and the app's error boundary hides.
afterEach(() => {
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
