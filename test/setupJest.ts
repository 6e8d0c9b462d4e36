import { SAMPLE_NOW_MS } from '../dev/sampleClock';
import { captureSystemListeners } from './systemEvents';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns about a list without a handle.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });

// Storybook reads `navigator` when it loads, and Node 20 has none.
Object.defineProperty(globalThis, 'navigator', { value: {}, configurable: true });

captureSystemListeners();

beforeEach(() => {
  jest.useFakeTimers({
    now: SAMPLE_NOW_MS,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});
