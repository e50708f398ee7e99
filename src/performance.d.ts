/** React Native provides this monotonic clock, but its types omit the global. */
declare var performance: Performance;

interface Performance {
  now(): number;
}
