import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one runs, as after a double tap. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
) {
  const isRunningRef = useRef(false);

  return async (...args: Args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
