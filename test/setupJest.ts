import { SAMPLE_NOW_MS } from '../dev/sampleClock';
import { captureSystemListeners } from './systemEvents';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Storybook reads `navigator` when it loads, and Node 20 has none.
Object.defineProperty(globalThis, 'navigator', { value: {}, configurable: true });

captureSystemListeners();

beforeEach(() => {
  jest.useFakeTimers({
    now: SAMPLE_NOW_MS,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});
