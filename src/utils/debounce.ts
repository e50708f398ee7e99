interface DebouncedTask {
  schedule(): void;
  cancel(): void;
}

/** Runs `task` once, `delayMs` after the last call of `schedule`. */
export function createDebouncedTask(
  task: () => void,
  delayMs: number,
): DebouncedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(task, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
