/** Returns 2^`failureCount` seconds in milliseconds, at most `maxDelayMs`. */
export function getBackoffDelayMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  return Math.min(2 ** failureCount * 1000, maxDelayMs);
}
