export interface CooldownTracker {
  /**
   * Returns whether the read is inside the cool-down of the UID's previous
   * read. Every read restarts it, because some phones report a stationary card
   * repeatedly.
   */
  registerRead(uid: string, cooldownSeconds: number): { isIgnored: boolean };
  clearRead(uid: string): void;
}

export function createCooldownTracker(): CooldownTracker {
  const lastReadTimes = new Map<string, number>();
  return {
    registerRead(uid, cooldownSeconds) {
      const readTime = performance.now();
      const elapsedMs = readTime - (lastReadTimes.get(uid) ?? -Infinity);
      lastReadTimes.set(uid, readTime);
      return { isIgnored: elapsedMs < cooldownSeconds * 1000 };
    },
    clearRead(uid) {
      lastReadTimes.delete(uid);
    },
  };
}
