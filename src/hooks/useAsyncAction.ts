import { useRef, useState } from 'react';

interface AsyncAction {
  runAction(): Promise<void>;
  isRunning: boolean;
}

/** While a promise returned by `action` is pending, `runAction` does nothing. */
export function useAsyncAction(
  action: (() => unknown) | undefined,
): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the state update renders.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    const result = action?.();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
