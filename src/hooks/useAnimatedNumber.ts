import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

interface AnimatedNumberOptions {
  /** Defaults to `targetValue`, which means no animation on mount. */
  initialValue?: number;
  durationMs?: number;
}

/** Follows `targetValue` on the native driver; jumps when motion is reduced. */
export function useAnimatedNumber(
  targetValue: number,
  { initialValue = targetValue, durationMs = 180 }: AnimatedNumberOptions = {},
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(
    () => new Animated.Value(isMotionReduced ? targetValue : initialValue),
  );
  const restingValue = useRef<number | null>(initialValue);

  useEffect(() => {
    if (restingValue.current === targetValue) {
      return;
    }
    restingValue.current = null;
    if (isMotionReduced) {
      animatedValue.setValue(targetValue);
      return;
    }
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, durationMs, isMotionReduced, targetValue]);

  return animatedValue;
}
