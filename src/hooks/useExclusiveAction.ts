import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one runs, as after a double tap. */
export function useExclusiveAction(action: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);

  return async () => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      isRunningRef.current = false;
    }
  };
}
