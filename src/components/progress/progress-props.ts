import type { AccessibilityProps } from 'react-native';

export interface ProgressProps {
  'aria-label': string;
  value: number;
  total: number;
  /** Drawn in amber after `value`. */
  pendingValue?: number;
}

/** `value / total`, limited to 1. A `total` of 0 gives 0. */
export function calculateFraction(value: number, total: number): number {
  return total > 0 ? Math.min(value / total, 1) : 0;
}

export function getProgressAccessibilityProps({
  value,
  total,
  'aria-label': ariaLabel,
}: ProgressProps): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': ariaLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // The native accessibility value is an integer.
    'aria-valuenow': Math.round(100 * calculateFraction(value, total)),
  };
}
