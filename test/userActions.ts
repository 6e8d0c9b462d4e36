import { act, fireEvent, screen } from '@testing-library/react-native';
import { emitAppState, emitBackPress } from './systemEvents';

/** One step can lead to another: a write, a query update, a render, a sheet's animation frame. */
const FLUSH_ITERATION_COUNT = 4;
const FRAME_MS = 17;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, effects and animation frames. Every action below ends with it. */
export async function flushUpdates(): Promise<void> {
  for (let iteration = 0; iteration < FLUSH_ITERATION_COUNT; iteration++) {
    await advanceTime(FRAME_MS);
  }
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** `name` is the button's accessibility label, or one of the texts inside it. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pressAndroidBack(): Promise<void> {
  act(emitBackPress);
  await flushUpdates();
}

/** Leaves the app and opens it again, at `nowUtc` when that is given. */
export async function returnToForeground(nowUtc?: string): Promise<void> {
  act(() => emitAppState('background'));
  if (nowUtc !== undefined) {
    jest.setSystemTime(Date.parse(nowUtc));
  }
  act(() => emitAppState('active'));
  await flushUpdates();
}
