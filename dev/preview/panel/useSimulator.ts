import { type RefObject, useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Simulator, SimulatorState } from '../simulator';

const POLL_INTERVAL_MS = 200;

export interface SimulatorConnection {
  /** Undefined until the app's page has loaded. */
  state: SimulatorState | undefined;
  runCommand(command: (simulator: Simulator) => void): void;
}

/** Polls the frame, because a subscription would not survive its reloads. */
export function useSimulator(
  frameRef: RefObject<HTMLIFrameElement | null>,
): SimulatorConnection {
  const [state, setState] = useState<SimulatorState>();

  const runCommand = useCallback(
    (command?: (simulator: Simulator) => void) => {
      const simulator = frameRef.current?.contentWindow?.simulator;
      if (simulator) {
        command?.(simulator);
        const next = simulator.getState();
        setState(current => (shallowEqual(current, next) ? current : next));
      }
    },
    [frameRef],
  );

  useEffect(() => {
    const intervalId = setInterval(() => runCommand(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [runCommand]);

  return { state, runCommand };
}
