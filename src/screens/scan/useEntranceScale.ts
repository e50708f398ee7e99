import { useLayoutEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const INITIAL_SCALE = 0.94;
const DURATION_MS = 150;

/** Restarts for each `resultId`, so that two equal outcomes in a row are distinct. */
export function useEntranceScale(resultId: string): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  useLayoutEffect(() => {
    if (isMotionReduced) {
      return;
    }
    scale.setValue(INITIAL_SCALE);
    Animated.timing(scale, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, resultId, scale]);

  return scale;
}
