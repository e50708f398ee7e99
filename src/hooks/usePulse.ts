import { useEffect, useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const PULSE_PERIOD_MS = 1800;

/** Oscillates between 1 and `peakValue`; stays at 1 when motion is reduced. */
export function usePulse(
  peakValue: number,
): Animated.AnimatedInterpolation<number> {
  const isRunning = !useReducedMotion() && peakValue !== 1;
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_PERIOD_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      phase.setValue(0);
    };
  }, [isRunning, phase]);

  return useMemo(
    () =>
      phase.interpolate({
        inputRange: [0, 0.5, 1],
        outputRange: [1, peakValue, 1],
      }),
    [peakValue, phase],
  );
}
