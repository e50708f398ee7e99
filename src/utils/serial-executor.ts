export type SerialExecutor = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejection does not stop later tasks. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
