import { createSerialExecutor } from './serial-executor';

export type CoalescingExecutor<Result> = (
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Runs equivalent tasks one at a time. Calls that arrive before a run has
 * started share it, so every caller gets a result that is newer than its call.
 */
export function createCoalescingExecutor<Result>(): CoalescingExecutor<Result> {
  const runSerially = createSerialExecutor();
  let nextRun: Promise<Result> | null = null;
  return task => {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
